"""The shareable receipt page."""

from flask import Blueprint, Response

from wasla.checkout.rendering import render_public_page
from wasla.checkout.summary import build_summary_rows
from wasla.receipts.content import build_payment_rows, build_receipt_heading, build_refund_rows
from wasla.receipts.urls import find_transaction_by_receipt_token
from wasla.tax_documents.queries import find_payment_document, list_credit_notes

blueprint = Blueprint("receipt_pages", __name__)


@blueprint.get("/r/<token>")
def show_receipt(token: str) -> Response:
    transaction = find_transaction_by_receipt_token(token)
    if transaction is None or not transaction.is_captured:
        return render_public_page("checkout/templates/not_found.html", status=404)
    return render_public_page(
        "receipts/templates/receipt.html",
        merchant=transaction.merchant,
        transaction=transaction,
        heading=build_receipt_heading(transaction),
        summary_rows=build_summary_rows(transaction.source, transaction),
        refund_rows=build_refund_rows(transaction),
        payment_rows=build_payment_rows(transaction),
        document=find_payment_document(transaction),
        credit_notes=list_credit_notes(transaction),
    )
