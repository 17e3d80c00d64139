from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from wasla.database import db
from wasla.search import is_model_object


def test_migrations_produce_the_models_schema(app):
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_name": is_model_object}
    )

    assert compare_metadata(context, db.metadata) == []
