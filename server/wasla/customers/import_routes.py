from os import SEEK_END
from typing import Any

from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.customers.contacts import Contact
from wasla.customers.csv_file import read_contacts
from wasla.customers.importing import ImportReport, import_contacts
from wasla.customers.schemas import ContactImportSchema, ImportFileSchema, ImportReportSchema
from wasla.limits import MAX_IMPORT_BYTES
from wasla.team.permissions import Permission, require_permission
from wasla.uploads import allow_upload

blueprint = Blueprint("customer_import", __name__, url_prefix="/customers")


@blueprint.post("/import")
@require_member
@allow_upload(MAX_IMPORT_BYTES)
@blueprint.arguments(ImportFileSchema, location="files")
@blueprint.response(200, ImportReportSchema)
def import_file(files: dict[str, FileStorage]) -> ImportReport:
    """Add or merge the rows of a UTF-8 CSV file of up to 10 MB and 50,000 rows."""
    member = get_current_member()
    require_permission(member, Permission.MANAGE_CUSTOMERS)
    stream = files["file"].stream
    if stream.seek(0, SEEK_END) > MAX_IMPORT_BYTES:
        raise RequestEntityTooLarge
    return import_contacts(member, read_contacts(stream))


@blueprint.post("/import-contacts")
@require_member
@blueprint.arguments(ContactImportSchema)
@blueprint.response(200, ImportReportSchema)
def import_device_contacts(body: dict[str, Any]) -> ImportReport:
    """Add or merge device contacts. A skipped row's number is its position, from 1."""
    member = get_current_member()
    require_permission(member, Permission.MANAGE_CUSTOMERS)
    contacts = (
        Contact(row_number=row_number, **contact)
        for row_number, contact in enumerate(body["contacts"], start=1)
    )
    return import_contacts(member, contacts)
