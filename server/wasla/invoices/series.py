"""Recurring invoices: a template issues one child per period."""

import logging
from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.errors import FieldError
from wasla.gateway.interface import AccountStatus
from wasla.i18n import _
from wasla.invoices.attachments import copy_attachment
from wasla.invoices.dates import Recurrence, get_local_today
from wasla.invoices.issuing import copy_recipient, issue_invoice
from wasla.invoices.models import Invoice
from wasla.invoices.queries import count_children
from wasla.merchants.models import TIME_ZONES, Merchant
from wasla.payables.models import LineItem, PayableState
from wasla.rates.service import get_rates

# Stops a mistyped year from sending a customer dozens of invoices.
MAX_BACKDATED_CHILD_COUNT = 12
INHERITED_COLUMNS = (
    "merchant_id",
    "store_id",
    "created_by",
    "customer_id",
    "title",
    "note",
    "currency",
    "discount_type",
    "discount_value",
    "tax_pct",
    "subtotal_minor",
    "discount_minor",
    "tax_minor",
    "tip_minor",
    "amount_minor",
    "tips_enabled",
    "shipping_required",
    "reminders_on",
    "language",
    "recipient_name",
    "recipient_email",
    "recipient_address",
    "recipient_tax_number",
)

logger = logging.getLogger(__name__)


def issue_child(template: Invoice, period_index: int, issue_date: date) -> None:
    child = Invoice(
        id=uuid4(),
        state=PayableState.DRAFT,
        parent_invoice_id=template.id,
        period_index=period_index,
        recurrence=Recurrence.NONE,
        issue_date=issue_date,
        due_date=issue_date + (template.due_date - template.issue_date),
        items=[
            LineItem(
                position=item.position, name=item.name, qty=item.qty, unit_minor=item.unit_minor
            )
            for item in template.items
        ],
        attachments=[copy_attachment(attachment) for attachment in template.attachments],
        **{name: getattr(template, name) for name in INHERITED_COLUMNS},
    )
    db.session.add(child)
    db.session.flush()
    issue_invoice(child)


def issue_due_children(template: Invoice) -> None:
    """Issue each child whose date has come. The caller holds the lock on `template`."""
    today = get_local_today(template.merchant.time_zone)
    while template.next_issue_date and template.next_issue_date <= today:
        if template.customer:
            copy_recipient(template, template.customer)
        period_index = count_children(template)
        issue_child(template, period_index, template.next_issue_date)
        template.next_issue_date = template.schedule.find_date(period_index + 1)


def start_series(template: Invoice) -> None:
    """Start the series of a locked draft, in the caller's transaction."""
    first_excess_date = template.schedule.find_date(MAX_BACKDATED_CHILD_COUNT)
    if first_excess_date and first_excess_date <= get_local_today(template.merchant.time_zone):
        message = _(
            "This would send more than %(limit)s invoices at once. Choose a later issue date.",
            limit=MAX_BACKDATED_CHILD_COUNT,
        )
        raise FieldError("issueDate", message, "series_too_old")
    template.state = PayableState.SENT
    template.sent_at = get_utc_now()
    template.next_issue_date = template.issue_date
    issue_due_children(template)


def list_due_template_ids() -> list[UUID]:
    return [
        template_id
        for country, time_zone in TIME_ZONES.items()
        for template_id in db.session.scalars(
            select(Invoice.id)
            .join(Invoice.merchant)
            .where(
                Invoice.next_issue_date <= get_local_today(time_zone),
                Merchant.country == country,
                Merchant.processor_status == AccountStatus.ENABLED,
            )
        )
    ]


def issue_recurring_invoices() -> None:
    for template_id in list_due_template_ids():
        get_rates()  # A cache miss calls the processor, which must not happen under the lock.
        try:
            template = db.session.get_one(Invoice, template_id)
            lock_row(template)
            issue_due_children(template)
            db.session.commit()
        except Exception:  # One faulty template must not block the others.
            db.session.rollback()
            logger.exception("Issuing the children of invoice %s failed", template_id)
