import math
from uuid import UUID

from flask import Blueprint, Response

from wasla.errors import NotFoundError
from wasla.i18n import _
from wasla.invoices.downloads import send_attachment
from wasla.invoices.models import Invoice
from wasla.invoices.queries import fetch_attachment
from wasla.limits import MEGABYTE
from wasla.payables.models import PayableState
from wasla.payables.queries import fetch_payable_by_token

blueprint = Blueprint("invoice_pages", __name__)


@blueprint.app_template_global()
def format_file_size(byte_count: int) -> str:
    if byte_count >= MEGABYTE:
        return _("%(size)s MB", size=f"{byte_count / MEGABYTE:.1f}")
    return _("%(size)s KB", size=math.ceil(byte_count / 1024))


@blueprint.get("/p/<token>/attachments/<uuid:attachment_id>")
def download_attachment(token: str, attachment_id: UUID) -> Response:
    """Serve a file to whoever holds the invoice's token, while its page is available."""
    payable = fetch_payable_by_token(token)
    is_available = payable.state is not PayableState.VOID and payable.merchant.can_take_payments
    if not (isinstance(payable, Invoice) and is_available):
        raise NotFoundError
    return send_attachment(fetch_attachment(payable, attachment_id))
