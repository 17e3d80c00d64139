from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import func, select, update

from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError
from wasla.fetching import Page, fetch_one, fetch_page
from wasla.i18n import _
from wasla.invoices.models import Attachment, Invoice
from wasla.limits import MAX_PAGE_SIZE
from wasla.mail.models import OutboxEmail
from wasla.payables.models import PayableState
from wasla.payables.queries import IS_LISTED, select_payables
from wasla.search import match_search
from wasla.team.models import Member

INVOICE_EMAIL = "invoice"
REMINDER_EMAIL = "invoice_reminder"


def fetch_invoice(member: Member, invoice_id: UUID) -> Invoice:
    """The base query excludes invoices for staff, so no further permission check is needed."""
    return fetch_one(select_payables(member, Invoice), invoice_id)


def fetch_invoice_page(member: Member, query: dict[str, Any]) -> Page[Invoice]:
    """Return one page, newest first. `query` is a loaded InvoiceQuerySchema."""
    filters = {
        name: query[name] for name in ("state", "customer_id", "parent_invoice_id") if query[name]
    }
    statement = (
        select_payables(member, Invoice)
        .filter_by(**filters)
        .where(IS_LISTED, match_search(Invoice, query["q"]))
    )
    return fetch_page(statement, Invoice.created_at, query)


def fetch_attachment(invoice: Invoice, attachment_id: UUID) -> Attachment:
    return fetch_one(select(Attachment).filter_by(invoice_id=invoice.id), attachment_id)


def lock_draft(invoice: Invoice) -> None:
    """Lock `invoice`, and raise unless it is a draft. Send takes the same lock."""
    lock_row(invoice)
    if invoice.state is not PayableState.DRAFT:
        message = _("Only a draft can be changed. Duplicate this invoice to make changes.")
        raise ConflictError("not_a_draft", message)


def lock_attachments(member: Member, attachment_ids: list[UUID]) -> list[Attachment]:
    """Return the attachments in `member`'s scope, locked so that their files stay on disk."""
    is_visible = select_payables(member, Invoice).where(Invoice.id == Attachment.invoice_id)
    attachments = db.session.scalars(
        update(Attachment)
        .where(Attachment.id.in_(attachment_ids), is_visible.exists())
        .values(position=Attachment.position)
        .returning(Attachment),
        execution_options={"synchronize_session": False},
    ).all()
    if len(attachments) != len(set(attachment_ids)):
        message = _("One of these attachments no longer exists. Remove it and save again.")
        raise FieldError("attachmentIds", message)
    return sorted(attachments, key=lambda attachment: attachment_ids.index(attachment.id))


def count_children(template: Invoice) -> int:
    statement = select(func.count(Invoice.id)).where(Invoice.parent_invoice_id == template.id)
    return db.session.scalars(statement).one()


def list_latest_children(template: Invoice) -> Sequence[Invoice]:
    return db.session.scalars(
        select(Invoice)
        .where(Invoice.parent_invoice_id == template.id)
        .order_by(Invoice.period_index.desc())
        .limit(MAX_PAGE_SIZE)
    ).all()


def list_invoice_emails(invoice: Invoice) -> Sequence[OutboxEmail]:
    """Return the email of Send, followed by those of each resend."""
    return db.session.scalars(
        select(OutboxEmail)
        .filter_by(resource_id=invoice.id, kind=INVOICE_EMAIL)
        .order_by(OutboxEmail.created_at)
    ).all()
