from typing import Any
from uuid import UUID

from flask import Response
from sqlalchemy import or_

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.errors import FieldError
from wasla.fetching import Page, build_page_schema, fetch_one, fetch_page
from wasla.i18n import _
from wasla.payments.queries import select_transactions
from wasla.tax_documents.models import TaxDocument
from wasla.tax_documents.pdf import send_pdf
from wasla.tax_documents.queries import find_payment_document, select_documents
from wasla.tax_documents.schemas import TaxDocumentQuerySchema, TaxDocumentSchema

PDF_BODY = {"type": "string", "format": "binary"}

blueprint = Blueprint("tax_documents", __name__, url_prefix="/tax-documents")


@blueprint.get("")
@require_member
@blueprint.arguments(TaxDocumentQuerySchema, location="query")
@blueprint.response(200, build_page_schema(TaxDocumentSchema))
def list_tax_documents(query: dict[str, Any]) -> Page[TaxDocument]:
    """List the documents of one payable or one transaction, oldest first."""
    member = get_current_member()
    if query["transaction_id"]:
        transaction = fetch_one(select_transactions(member), query["transaction_id"])
        condition = TaxDocument.transaction_id == transaction.id
        if document := find_payment_document(transaction):
            condition = or_(condition, TaxDocument.id == document.id)
    elif query["payable_id"]:
        condition = TaxDocument.payable_id == query["payable_id"]
    else:
        raise FieldError("payableId", _("This field is required."))
    statement = select_documents(member).where(condition)
    return fetch_page(statement, TaxDocument.created_at, query, descending=False)


@blueprint.get("/<uuid:document_id>/pdf")
@require_member
@blueprint.response(200, PDF_BODY, content_type="application/pdf")
def download_tax_document(document_id: UUID) -> Response:
    """Download a document as a PDF."""
    return send_pdf(fetch_one(select_documents(get_current_member()), document_id))
