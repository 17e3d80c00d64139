from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from wasla.database import db


def test_migrations_produce_the_models_schema(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []
