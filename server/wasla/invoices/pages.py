from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy import select

from wasla.database import db
from wasla.errors import NotFoundError
from wasla.invoices.downloads import send_attachment
from wasla.invoices.models import Invoice
from wasla.invoices.queries import fetch_attachment
from wasla.payables.models import PayableState

blueprint = Blueprint("invoice_pages", __name__)


@blueprint.get("/p/<token>/attachments/<uuid:attachment_id>")
def download_attachment(token: str, attachment_id: UUID) -> Response:
    """Serve a file to whoever holds the invoice's token, while its page is available."""
    if not token.isprintable():  # PostgreSQL refuses NUL in a parameter.
        raise NotFoundError
    invoice = db.session.scalar(select(Invoice).filter_by(token=token))
    if not invoice or invoice.state is PayableState.VOID or not invoice.merchant.can_take_payments:
        raise NotFoundError
    return send_attachment(fetch_attachment(invoice, attachment_id))
