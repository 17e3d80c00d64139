from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy.orm import Bundle

from wasla.auth.guards import get_current_member, require_member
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

LIST_COLUMNS: Bundle[Any] = Bundle(
    "row", *(getattr(Transaction, name) for name in TransactionRowSchema().fields)
)


@blueprint.get("")
@require_member
@blueprint.arguments(TransactionListQuerySchema, location="query")
@blueprint.response(200, TransactionRowPageSchema)
def list_transactions(query: dict[str, Any]) -> Page[Any]:
    """List the transactions of a filter, newest first."""
    page_query = {"cursor": query.pop("cursor"), "limit": query.pop("limit")}
    filters = TransactionFilter(**query)
    return queries.fetch_transaction_rows(get_current_member(), filters, LIST_COLUMNS, page_query)


@blueprint.get("/<uuid:transaction_id>")
@require_member
@blueprint.response(200, TransactionDetailSchema)
def get_transaction(transaction_id: UUID) -> Transaction:
    """Return a transaction with what was paid for."""
    return queries.fetch_transaction_detail(get_current_member(), transaction_id)
