"""The SQLAlchemy session, the model base class and the locking primitives.

Both databases behave as READ COMMITTED: a read takes no lock and sees the latest commit.
To decide a race, call `lock_row` first and check afterwards. On SQLite that takes the lock on the
whole database, and a savepoint does not; use `build_insert` with ON CONFLICT instead of one.
"""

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
    select,
    text,
)
from sqlalchemy.dialects import postgresql, sqlite
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Mapped, mapped_column

from wasla.clock import get_utc_now
from wasla.column_types import DecimalText, UtcDateTime
from wasla.sqlite_connections import init_sqlite_engine

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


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


def guard_updates(column: Mapped[Any]) -> dict[str, Any]:
    """Mapper arguments: a flush raises StaleDataError if `column` has changed since the load."""
    return {"version_id_col": column, "version_id_generator": False}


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
            init_sqlite_engine(db.engine)


@cache
def build_lock_statement(model: type[Entity]) -> Executable:
    """Cached per model, because building a statement takes longer than running it."""
    return (
        select(model)
        .where(model.id == bindparam("row_id"))
        .with_for_update(of=model, key_share=True)
        .execution_options(populate_existing=True, locks_rows=True)
    )


def lock_row(row: Entity) -> None:
    """Hold the write lock on `row` until the transaction ends, and reload it."""
    db.session.scalars(build_lock_statement(type(row)), {"row_id": row.id}).one()


def build_insert(model: type[Base]) -> postgresql.Insert | sqlite.Insert:
    """Return an INSERT for `model` that supports ON CONFLICT on the connected database."""
    return sqlite.insert(model) if is_sqlite() else postgresql.insert(model)
