from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import PageQuerySchema, fetch_one, fetch_page
from wasla.payments.queries import select_transactions
from wasla.receipts import service
from wasla.receipts.models import Receipt
from wasla.receipts.queries import select_receipts
from wasla.receipts.schemas import ReceiptCreateSchema, ReceiptPageSchema, ReceiptSchema
from wasla.receipts.urls import build_receipt_url

blueprint = Blueprint(
    "receipts", __name__, url_prefix="/transactions/<uuid:transaction_id>/receipts"
)


@blueprint.get("")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ReceiptPageSchema)
def list_receipts(page_query: dict[str, Any], transaction_id: UUID) -> dict[str, Any]:
    """List a payment's emailed receipts, newest first, with the URL of its receipt page."""
    transaction = fetch_one(select_transactions(get_current_member()), transaction_id)
    page = fetch_page(select_receipts(transaction), Receipt.created_at, page_query)
    url = build_receipt_url(transaction) if transaction.is_captured else None
    return {"items": page.items, "next_cursor": page.next_cursor, "url": url}


@blueprint.post("")
@require_member
@blueprint.arguments(ReceiptCreateSchema)
@blueprint.response(201, ReceiptSchema)
def send_receipt(body: dict[str, Any], transaction_id: UUID) -> Receipt:
    """Email the receipt of a captured payment, or email it again."""
    transaction = fetch_one(select_transactions(get_current_member()), transaction_id)
    return service.send_receipt(transaction, body["to_email"])
