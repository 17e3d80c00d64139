"""The SQLAlchemy session, the model base class and the locking primitives.

Both databases behave as READ COMMITTED: a read takes no lock and sees the latest commit.
On SQLite the driver emits BEGIN IMMEDIATE before the first write of a transaction, so writers
queue on the busy timeout. To decide a race, call `lock_row` first and check afterwards.
Savepoints do not start that transaction; use `build_insert` with ON CONFLICT instead.
"""

import sqlite3
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from functools import cache
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    BigInteger,
    Enum,
    Executable,
    ForeignKey,
    Index,
    MetaData,
    Text,
    bindparam,
    event,
    text,
    update,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Mapped, mapped_column

from wasla.clock import get_utc_now
from wasla.column_types import DecimalText, UtcDateTime

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
# Below the app's 15 s request timeout, so that the client receives the error response.
SQLITE_BUSY_TIMEOUT_MS = 10_000


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {
        int: BigInteger,
        str: Text,
        datetime: UtcDateTime,
        Decimal: DecimalText,
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Entity(Base):
    """A row with a UUID primary key and a creation time."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    created_at: Mapped[datetime] = mapped_column(default=get_utc_now, sort_order=-1)


class MerchantEntity(Entity):
    """A row that belongs to one merchant and is deleted with it."""

    __abstract__ = True

    merchant_id: Mapped[UUID] = mapped_column(
        ForeignKey("merchants.id", ondelete="CASCADE"), sort_order=-1
    )


def build_partial_index(
    name: str, *columns: str | InstrumentedAttribute[Any], where: str, unique: bool = False
) -> Index:
    condition = text(where)
    return Index(name, *columns, unique=unique, sqlite_where=condition, postgresql_where=condition)


# Without expiry, reading an attribute after a commit opens no new transaction.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def is_sqlite() -> bool:
    return db.engine.dialect.name == "sqlite"


def init_database(app: Flask) -> None:
    # Parameters hold personal data, so they stay out of exception messages and logs.
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {"hide_parameters": True}
    db.init_app(app)
    with app.app_context():
        if is_sqlite():
            event.listen(db.engine, "connect", configure_sqlite_connection)


def configure_sqlite_connection(connection: sqlite3.Connection, _record: Any) -> None:
    connection.isolation_level = "IMMEDIATE"
    connection.execute(f"PRAGMA busy_timeout = {SQLITE_BUSY_TIMEOUT_MS}")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")


@cache
def build_lock_statement(model: type[Entity]) -> Executable:
    """Cached per model, because building a statement takes longer than running it."""
    return (
        update(model)
        .where(model.id == bindparam("row_id"))
        .values(created_at=model.created_at)
        .returning(model)
        .execution_options(populate_existing=True, synchronize_session=False)
    )


def lock_row(row: Entity) -> None:
    """Hold the write lock on `row` until the transaction ends, and reload it."""
    db.session.scalars(build_lock_statement(type(row)), {"row_id": row.id}).one()


def build_insert(model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT for `model` that supports ON CONFLICT on the connected database."""
    return sqlite.insert(model) if is_sqlite() else postgresql.insert(model)
