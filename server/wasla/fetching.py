"""Runs a scoped base query for one row or for one keyset page, `{items, nextCursor}`."""

import base64
import json
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, datetime
from operator import attrgetter
from typing import Any, Generic, TypeVar
from uuid import UUID

from marshmallow import Schema, fields
from sqlalchemy import Date, Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from wasla.column_types import UtcDateTime
from wasla.database import Entity, db
from wasla.errors import FieldError, NotFoundError
from wasla.i18n import _
from wasla.limits import MAX_PAGE_SIZE
from wasla.schemas import CONTROL_CHARACTERS, ApiSchema, Between

EntityT = TypeVar("EntityT", bound=Entity)


@dataclass(frozen=True)
class Page(Generic[EntityT]):
    items: Sequence[EntityT]
    next_cursor: str | None


class PageQuerySchema(ApiSchema):
    cursor = fields.String(load_default=None)
    limit = fields.Integer(load_default=50, validate=Between(1, MAX_PAGE_SIZE))


def build_page_schema(item_schema: type[Schema]) -> type[Schema]:
    return ApiSchema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True),
        },
        name=item_schema.__name__.removesuffix("Schema") + "Page",
    )


def encode_cursor(sort_value: date | str, row_id: UUID) -> str:
    return base64.urlsafe_b64encode(json.dumps([str(sort_value), str(row_id)]).encode()).decode()


def decode_cursor(cursor: str, sort_column: InstrumentedAttribute[Any]) -> tuple[Any, UUID]:
    try:
        sort_text, row_id = json.loads(base64.urlsafe_b64decode(cursor))
        if isinstance(sort_column.type, UtcDateTime):
            return datetime.fromisoformat(sort_text).astimezone(UTC), UUID(row_id)
        if isinstance(sort_column.type, Date):
            return date.fromisoformat(sort_text), UUID(row_id)
        return CONTROL_CHARACTERS.sub("", sort_text), UUID(row_id)
    except (ValueError, TypeError, AttributeError, OverflowError, RecursionError) as error:
        raise FieldError("cursor", _("This list has changed. Refresh it.")) from error


def fetch_page(
    statement: Select[EntityT],
    sort_column: InstrumentedAttribute[Any],
    page_query: dict[str, Any],
    *,
    descending: bool = True,
) -> Page[EntityT]:
    """Return one page of `statement`, ordered by (`sort_column`, id).

    `sort_column` is a non-null datetime, date or text column; `page_query` is a loaded
    PageQuerySchema.
    """
    id_column = statement.column_descriptions[0]["entity"].id
    if page_query["cursor"]:
        sort_value, row_id = decode_cursor(page_query["cursor"], sort_column)
        key = tuple_(sort_column, id_column)
        boundary = tuple_(literal(sort_value, sort_column.type), literal(row_id, id_column.type))
        statement = statement.where(key < boundary if descending else key > boundary)

    ordering = (sort_column.desc(), id_column.desc()) if descending else (sort_column, id_column)
    limit = page_query["limit"]
    rows = db.session.scalars(statement.order_by(*ordering).limit(limit + 1)).all()
    if len(rows) <= limit:
        return Page(rows, None)
    last_row = rows[limit - 1]
    return Page(rows[:limit], encode_cursor(getattr(last_row, sort_column.key), last_row.id))


def fetch_merged_page(
    statements: Sequence[Select[EntityT]],
    sort_column: InstrumentedAttribute[datetime],
    page_query: dict[str, Any],
) -> Page[EntityT]:
    """Return one descending page of the disjoint `statements`, each of which uses its own index."""
    pages = [fetch_page(statement, sort_column, page_query) for statement in statements]
    if len(pages) == 1:
        return pages[0]
    get_key, limit = attrgetter(sort_column.key, "id"), page_query["limit"]
    rows = sorted((row for page in pages for row in page.items), key=get_key, reverse=True)
    if len(rows) <= limit and not any(page.next_cursor for page in pages):
        return Page(rows, None)
    return Page(rows[:limit], encode_cursor(*get_key(rows[limit - 1])))


def fetch_one(statement: Select[EntityT], row_id: UUID) -> EntityT:
    """Return the row of `statement` whose id is `row_id`, or raise NotFoundError."""
    id_column = statement.column_descriptions[0]["entity"].id
    row = db.session.scalar(statement.where(id_column == row_id))
    if row is None:
        raise NotFoundError
    return row
