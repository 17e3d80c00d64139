from typing import Any
from uuid import UUID

import msgspec
from flask import Response
from sqlalchemy.orm import Bundle

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page
from wasla.payments.models import Transaction
from wasla.reports import queries
from wasla.reports.filters import TransactionFilter
from wasla.reports.schemas import (
    TransactionDetailSchema,
    TransactionListQuerySchema,
    TransactionRowPageSchema,
    TransactionRowSchema,
)

blueprint = Blueprint("transactions", __name__, url_prefix="/transactions")

ROW_FIELDS = TransactionRowSchema().fields
ROW_KEYS = [field.data_key for field in ROW_FIELDS.values()]
ROW_COLUMNS: Bundle[Any] = Bundle("row", *(getattr(Transaction, name) for name in ROW_FIELDS))


def encode_page(page: Page[Any]) -> Response:
    """Encode rows of ROW_COLUMNS directly: dumping them with the schema took half the request."""
    items = [dict(zip(ROW_KEYS, row, strict=True)) for row in page.items]
    body = msgspec.json.encode({"items": items, "nextCursor": page.next_cursor})
    return Response(body, mimetype="application/json")


@blueprint.get("")
@require_member
@blueprint.arguments(TransactionListQuerySchema, location="query")
@blueprint.response(200, TransactionRowPageSchema)
def list_transactions(query: dict[str, Any]) -> Response:
    """List the transactions of a filter, newest first."""
    page_query = {"cursor": query.pop("cursor"), "limit": query.pop("limit")}
    filters = TransactionFilter(**query)
    page = queries.fetch_transaction_rows(get_current_member(), filters, ROW_COLUMNS, page_query)
    return encode_page(page)


@blueprint.get("/<uuid:transaction_id>")
@require_member
@blueprint.response(200, TransactionDetailSchema)
def get_transaction(transaction_id: UUID) -> Transaction:
    """Return a transaction with what was paid for."""
    return queries.fetch_transaction_detail(get_current_member(), transaction_id)
