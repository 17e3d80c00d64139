"""Creating, editing, duplicating and deleting drafts."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from wasla.customers.queries import lock_customer
from wasla.database import db
from wasla.errors import FieldError
from wasla.i18n import _, get_language
from wasla.invoices.attachments import delete_unreferenced_files, set_attachments
from wasla.invoices.dates import MAX_DATE, get_local_today
from wasla.invoices.issuing import copy_recipient, update_search_text
from wasla.invoices.models import Invoice
from wasla.invoices.queries import lock_draft
from wasla.merchants.onboarding import require_payments_enabled
from wasla.payables.documents import create_document_once, set_document_fields
from wasla.payables.models import PayableState
from wasla.rates.service import get_rates
from wasla.team.models import Member

DEFAULT_PAYMENT_TERM = timedelta(days=14)
DUPLICATED_FIELDS = (
    "customer_id",
    "store_id",
    "currency",
    "discount_type",
    "discount_value",
    "tax_pct",
    "note",
    "tips_enabled",
    "shipping_required",
    "reminders_on",
    "language",
    "recurrence",
    "recurrence_count",
)


def set_dates(invoice: Invoice, member: Member, body: dict[str, Any]) -> None:
    invoice.issue_date = body["issue_date"] or get_local_today(member.merchant.time_zone)
    invoice.due_date = body["due_date"] or min(invoice.issue_date + DEFAULT_PAYMENT_TERM, MAX_DATE)
    if invoice.due_date < invoice.issue_date:
        raise FieldError("dueDate", _("The due date can't be before the issue date."))

    invoice.recurrence = body["recurrence"]
    invoice.recurrence_end = body["recurrence_end"] if invoice.is_template else None
    invoice.recurrence_count = body["recurrence_count"] if invoice.is_template else None
    if invoice.recurrence_end and invoice.recurrence_end < invoice.issue_date:
        raise FieldError("recurrenceEnd", _("The end date can't be before the issue date."))


def set_draft_fields(invoice: Invoice, member: Member, body: dict[str, Any]) -> None:
    """Copy a loaded InvoiceInputSchema to `invoice`."""
    set_document_fields(invoice, member, body)
    if not body["title"]:
        invoice.title = ""  # Send replaces it with the number.
    set_dates(invoice, member, body)
    invoice.reminders_on = body["reminders_on"]
    invoice.language = body["language"] or get_language()
    invoice.customer = customer = lock_customer(member, body["customer_id"])
    invoice.recipient_email = ""
    copy_recipient(invoice, customer)
    update_search_text(invoice)
    if body["attachment_ids"] is not None:
        set_attachments(invoice, member, body["attachment_ids"])


def add_draft(member: Member, invoice_id: UUID, body: dict[str, Any]) -> Invoice:
    require_payments_enabled(member.merchant)
    invoice = Invoice(
        id=invoice_id,
        merchant_id=member.merchant_id,
        created_by=member.id,
        state=PayableState.DRAFT,
    )
    set_draft_fields(invoice, member, body)
    db.session.add(invoice)
    return invoice


def create_draft(member: Member, body: dict[str, Any]) -> Invoice:
    """Create a draft from a loaded InvoiceCreateSchema, or return the one that has its `id`."""
    invoice_id = body["id"] or uuid4()
    return create_document_once(
        member, Invoice, invoice_id, lambda: add_draft(member, invoice_id, body)
    )


def update_draft(invoice: Invoice, member: Member, body: dict[str, Any]) -> None:
    get_rates()  # A cache miss calls the processor, which must not happen under the lock.
    lock_draft(invoice)
    storage_keys = [attachment.storage_key for attachment in invoice.attachments]
    set_draft_fields(invoice, member, body)
    db.session.commit()
    delete_unreferenced_files(storage_keys)


def duplicate_invoice(original: Invoice, member: Member, draft_id: UUID | None) -> Invoice:
    """Create a draft that is issued today, with the term and series length of `original`."""
    shift = get_local_today(member.merchant.time_zone) - original.issue_date
    has_own_title = original.title != original.number
    body = {
        "id": draft_id,
        "title": original.title if has_own_title else "",
        "items": [
            {"name": item.name, "qty": item.qty, "unit_minor": item.unit_minor}
            for item in original.items
        ],
        "issue_date": original.issue_date + shift,
        "due_date": min(original.due_date + shift, MAX_DATE),
        "recurrence_end": original.recurrence_end
        and min(original.recurrence_end + shift, MAX_DATE),
        "attachment_ids": [attachment.id for attachment in original.attachments],
        **{name: getattr(original, name) for name in DUPLICATED_FIELDS},
    }
    return create_draft(member, body)


def delete_draft(invoice: Invoice) -> None:
    lock_draft(invoice)
    storage_keys = [attachment.storage_key for attachment in invoice.attachments]
    db.session.delete(invoice)
    db.session.commit()
    delete_unreferenced_files(storage_keys)
