from flask import Response, send_file

from wasla.invoices.models import Attachment
from wasla.storage import get_file_path


def send_attachment(attachment: Attachment) -> Response:
    """Respond with the file under its original name, as a download that no browser executes."""
    response = send_file(
        get_file_path(attachment.storage_key),
        mimetype=attachment.mime,
        as_attachment=True,
        download_name=attachment.file_name,
        conditional=False,
    )
    response.headers["Cache-Control"] = "private, no-store"
    return response
