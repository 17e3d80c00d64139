"""An invoice with its history. The timeline derives from the invoice's rows and is not stored."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum

from wasla.clock import get_utc_now
from wasla.invoices.dates import calculate_overdue_time
from wasla.invoices.models import Invoice
from wasla.invoices.queries import list_invoice_emails, list_latest_children
from wasla.mail.models import EmailStatus


class TimelineEventType(StrEnum):
    CREATED = "created"
    SENT = "sent"
    SERIES_STARTED = "series_started"
    RESENT = "resent"
    VIEWED = "viewed"
    REMINDED = "reminded"
    OVERDUE = "overdue"
    PAID = "paid"
    VOIDED = "voided"


@dataclass(frozen=True)
class TimelineEvent:
    type: TimelineEventType
    occurred_at: datetime
    to_email: str | None = None
    email_status: EmailStatus | None = None


@dataclass(frozen=True)
class InvoiceDetails:
    invoice: Invoice
    timeline: list[TimelineEvent]
    children: Sequence[Invoice]


def find_overdue_time(invoice: Invoice) -> datetime | None:
    """Return when `invoice` became overdue, or None if it never did."""
    if invoice.sent_at is None or invoice.is_template:
        return None
    overdue_at = calculate_overdue_time(invoice.due_date, invoice.merchant.time_zone)
    overdue_at = max(overdue_at, invoice.sent_at)
    closed_at = invoice.voided_at or invoice.paid_at or get_utc_now()
    return overdue_at.astimezone(UTC) if overdue_at <= closed_at else None


def iterate_events(invoice: Invoice) -> Iterator[TimelineEvent]:
    yield TimelineEvent(TimelineEventType.CREATED, invoice.created_at)
    for index, email in enumerate(list_invoice_emails(invoice)):
        if index == 0 and invoice.sent_at:
            yield TimelineEvent(
                TimelineEventType.SENT, invoice.sent_at, email.to_email, email.status
            )
        else:
            yield TimelineEvent(
                TimelineEventType.RESENT, email.created_at, email.to_email, email.status
            )
    for reminder in invoice.reminders:
        if reminder.email and reminder.email.sent_at:
            email = reminder.email
            yield TimelineEvent(
                TimelineEventType.REMINDED, reminder.email.sent_at, email.to_email, email.status
            )
    times = {
        TimelineEventType.SERIES_STARTED: invoice.sent_at if invoice.is_template else None,
        TimelineEventType.VIEWED: invoice.opened_at,
        TimelineEventType.OVERDUE: find_overdue_time(invoice),
        TimelineEventType.VOIDED: invoice.voided_at,
        TimelineEventType.PAID: invoice.paid_at,
    }
    for event_type, occurred_at in times.items():
        if occurred_at:
            yield TimelineEvent(event_type, occurred_at)


def load_invoice_details(invoice: Invoice) -> InvoiceDetails:
    return InvoiceDetails(
        invoice,
        timeline=sorted(iterate_events(invoice), key=lambda event: event.occurred_at),
        children=list_latest_children(invoice) if invoice.is_template else [],
    )
