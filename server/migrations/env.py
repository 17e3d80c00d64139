"""Alembic's entry, run by `flask db`."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import TypeDecorator

from wasla.database import db
from wasla.search import is_model_object


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Write a custom column type as its storage type, so that migrations import no app code."""
    if item_type == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


with db.engine.connect() as connection:
    if connection.dialect.name == "sqlite":
        # A batch migration drops and recreates a table, which would cascade to its child rows.
        connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
        # The driver starts no transaction for DDL, and a failed migration must leave no trace.
        connection.exec_driver_sql("BEGIN IMMEDIATE")
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        render_as_batch=True,
        render_item=render_item,
        include_name=is_model_object,
    )
    with context.begin_transaction():
        context.run_migrations()
    connection.commit()
# No pooled connection may keep the setting above.
db.engine.dispose()
