from typing import Any
from urllib.parse import unquote
from uuid import UUID, uuid4

from flask import Response

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.invoices import attachments
from wasla.invoices.downloads import send_attachment
from wasla.invoices.models import Attachment
from wasla.invoices.queries import fetch_attachment, fetch_invoice
from wasla.invoices.schemas import AttachmentSchema, AttachmentUploadSchema, ClientIdSchema
from wasla.limits import MAX_ATTACHMENT_BYTES
from wasla.uploads import allow_upload

blueprint = Blueprint("attachments", __name__, url_prefix="/invoices/<uuid:invoice_id>/attachments")


@blueprint.post("")
@require_member
@allow_upload(MAX_ATTACHMENT_BYTES)
@blueprint.arguments(ClientIdSchema, location="query")
@blueprint.arguments(AttachmentUploadSchema, location="files")
@blueprint.response(201, AttachmentSchema)
def upload_attachment(query: dict[str, Any], files: dict[str, Any], invoice_id: UUID) -> Attachment:
    """Attach a PDF, JPEG, PNG or WebP of up to 10 MB to a draft, which holds up to 5."""
    invoice, file = fetch_invoice(get_current_member(), invoice_id), files["file"]
    # React Native's FormData percent-encodes the name.
    file_name = unquote(file.filename)
    return attachments.add_attachment(invoice, query["id"] or uuid4(), file_name, file.read())


@blueprint.get("/<uuid:attachment_id>")
@require_member
@blueprint.doc(
    responses={
        200: {
            "description": "The file, under its original name.",
            "content": {
                file_type.mime: {"schema": {"type": "string", "format": "binary"}}
                for file_type in attachments.FILE_TYPES
            },
        }
    }
)
def download_attachment(invoice_id: UUID, attachment_id: UUID) -> Response:
    invoice = fetch_invoice(get_current_member(), invoice_id)
    return send_attachment(fetch_attachment(invoice, attachment_id))


@blueprint.delete("/<uuid:attachment_id>")
@require_member
@blueprint.response(204)
def delete_attachment(invoice_id: UUID, attachment_id: UUID) -> None:
    """Remove an attachment from a draft. Removing it again succeeds."""
    attachments.remove_attachment(fetch_invoice(get_current_member(), invoice_id), attachment_id)
