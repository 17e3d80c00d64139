from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy import select

from wasla.fetching import fetch_one
from wasla.limits import limiter
from wasla.tax_documents import presentation
from wasla.tax_documents.models import TaxDocument
from wasla.tax_documents.pdf import send_pdf
from wasla.tax_documents.zatca import build_zatca_qr

blueprint = Blueprint("tax_document_pages", __name__)

for template_function in (
    presentation.list_titles,
    presentation.list_reference_rows,
    presentation.list_local_tax_rows,
    presentation.list_party_lines,
    build_zatca_qr,
):
    blueprint.add_app_template_global(template_function)


@blueprint.get("/d/<uuid:document_id>.pdf")
@limiter.limit("30 per minute")
def download_public_pdf(document_id: UUID) -> Response:
    return send_pdf(fetch_one(select(TaxDocument), document_id))
