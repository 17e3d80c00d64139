import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import select

from tests.support.factories import create_customer, create_transaction
from wasla.customers.models import Customer
from wasla.database import db
from wasla.search import is_model_object, match_search

FIRST_RELEASED_REVISION = "0002"


def migrate_from_first_release():
    """Put the stored rows in the first release's schema and index format, then upgrade."""
    db.session.commit()
    flask_migrate.downgrade(revision=FIRST_RELEASED_REVISION)
    flask_migrate.upgrade()


def read_all_rows():
    rows = {
        table.name: db.session.execute(select(table)).all() for table in db.metadata.sorted_tables
    }
    db.session.commit()
    return rows


def test_migrations_produce_the_models_schema(app):
    context = MigrationContext.configure(
        db.session.connection(), opts={"include_name": is_model_object}
    )

    assert compare_metadata(context, db.metadata) == []


def test_upgrade_keeps_every_row_of_the_first_release(owner, sandbox):
    create_transaction(sandbox, owner, customer=create_customer(owner))
    expected_rows = read_all_rows()

    migrate_from_first_release()

    assert read_all_rows() == expected_rows


@pytest.mark.parametrize("query", ["layla", "h"])
def test_upgrade_indexes_the_text_of_the_first_release(owner, query):
    customer = create_customer(owner, "Layla H", None)

    migrate_from_first_release()

    assert db.session.scalars(select(Customer).where(match_search(Customer, query))).all() == [
        customer
    ]
