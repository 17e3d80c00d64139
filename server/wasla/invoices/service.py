"""The state changes of an invoice. Each locks the invoice first and checks afterwards."""

from datetime import datetime, timedelta

from sqlalchemy import select, update

from wasla.clock import get_utc_now
from wasla.customers.queries import build_missing_customer_error
from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError
from wasla.formatting import format_date_time
from wasla.i18n import _
from wasla.invoices.dates import Recurrence, get_local_today
from wasla.invoices.issuing import (
    copy_recipient,
    issue_invoice,
    queue_invoice_email,
    update_search_text,
)
from wasla.invoices.models import NOT_YET_OVERDUE_STATES, Invoice, ManualPaymentMethod
from wasla.invoices.queries import list_invoice_emails
from wasla.invoices.reminders import cancel_reminders, restore_future_reminders
from wasla.invoices.series import start_series
from wasla.merchants.models import TIME_ZONES, Merchant
from wasla.merchants.onboarding import require_payments_enabled
from wasla.notes.service import add_note
from wasla.payables.models import PayableState
from wasla.payables.pricing import validate_chargeable_amount
from wasla.payables.service import lock_unpaid_payable, void_payable
from wasla.rates.service import get_rates
from wasla.team.models import Member

MAX_DAILY_EMAIL_COUNT = 10


def require_not_void(invoice: Invoice) -> None:
    if invoice.state is PayableState.VOID:
        raise ConflictError("invoice_void", _("This invoice is void. Duplicate it to bill again."))


def require_issued(invoice: Invoice) -> None:
    """Raise unless `invoice` is a numbered invoice that is not void."""
    require_not_void(invoice)
    if invoice.state is PayableState.DRAFT:
        raise ConflictError("invoice_not_sent", _("Send this invoice first."))
    if invoice.is_template:
        raise ConflictError("invoice_is_template", _("Choose one of the invoices in this series."))


def send_invoice(invoice: Invoice) -> None:
    """Send a draft, or start its series. An invoice that was sent already stays unchanged."""
    get_rates()  # A cache miss calls the processor, which must not happen under the lock.
    lock_row(invoice)
    require_not_void(invoice)
    if invoice.state is PayableState.DRAFT:
        send_draft(invoice)
    db.session.commit()


def send_draft(invoice: Invoice) -> None:
    require_payments_enabled(invoice.merchant)
    customer = invoice.customer
    if customer is None:
        raise build_missing_customer_error()
    if not customer.email:
        message = _("Add an email address to this customer to send the invoice.")
        raise FieldError("customerId", message, "customer_email_required")
    validate_chargeable_amount(invoice.amount_minor, invoice.currency)
    copy_recipient(invoice, customer)
    if invoice.is_template:
        update_search_text(invoice)
        start_series(invoice)
    else:
        issue_invoice(invoice)


def resend_invoice(invoice: Invoice) -> None:
    require_payments_enabled(invoice.merchant)
    lock_row(invoice)
    require_issued(invoice)
    window_start = get_utc_now() - timedelta(days=1)
    email_count = sum(email.created_at > window_start for email in list_invoice_emails(invoice))
    if email_count >= MAX_DAILY_EMAIL_COUNT:
        message = _(
            "An invoice can be emailed %(limit)s times a day. Share its link instead.",
            limit=MAX_DAILY_EMAIL_COUNT,
        )
        raise ConflictError("resend_limit_reached", message)
    queue_invoice_email(invoice)
    db.session.commit()


def void_invoice(invoice: Invoice) -> None:
    """Void an unpaid invoice. For a template this stops future children only. Idempotent."""
    lock_row(invoice)
    if invoice.state is not PayableState.VOID:
        void_payable(invoice)
        invoice.voided_at = get_utc_now()
        invoice.next_issue_date = None
        cancel_reminders(invoice)
    db.session.commit()


def mark_invoice_paid(invoice: Invoice, method: ManualPaymentMethod) -> None:
    """Record a payment that bypassed the processor, so it has no transaction and no fee.

    Repeating the request with the same `method` changes nothing.
    """
    lock_row(invoice)
    require_issued(invoice)
    if invoice.manual_payment_method is not method:
        lock_unpaid_payable(invoice)
        invoice.state = PayableState.PAID
        invoice.paid_at = get_utc_now()
        invoice.manual_payment_method = method
        cancel_reminders(invoice)
    db.session.commit()


def describe_reversed_payment(invoice: Invoice, paid_at: datetime) -> str:
    time = format_date_time(paid_at, invoice.merchant.time_zone)
    if invoice.manual_payment_method is ManualPaymentMethod.CASH:
        return _("Marked as unpaid. It had been marked as paid in cash on %(time)s.", time=time)
    return _(
        "Marked as unpaid. It had been marked as paid by bank transfer on %(time)s.", time=time
    )


def mark_invoice_unpaid(invoice: Invoice, member: Member) -> None:
    """Reverse `mark_invoice_paid`, and record that in a note by `member`.

    An invoice that is unpaid already stays unchanged.
    """
    lock_row(invoice)
    require_issued(invoice)
    if invoice.paid_at is not None:
        if invoice.manual_payment_method is None:
            message = _("This invoice was paid online. Refund the payment instead.")
            raise ConflictError("paid_online", message)
        add_note(member, describe_reversed_payment(invoice, invoice.paid_at), invoice.id)
        invoice.paid_at = None
        invoice.manual_payment_method = None
        # After the due date, `current_state` reports either of these as OVERDUE.
        invoice.state = PayableState.VIEWED if invoice.opened_at else PayableState.SENT
        restore_future_reminders(invoice)
    db.session.commit()


def mark_invoice_viewed(invoice: Invoice) -> None:
    """Move SENT to VIEWED in the caller's transaction; any other state stays."""
    db.session.execute(
        update(Invoice)
        .where(
            Invoice.id == invoice.id,
            Invoice.state == PayableState.SENT,
            Invoice.recurrence == Recurrence.NONE,
        )
        .values(state=PayableState.VIEWED)
    )


def mark_overdue_invoices() -> None:
    for country, time_zone in TIME_ZONES.items():
        is_in_country = select(Merchant.id).where(
            Merchant.id == Invoice.merchant_id, Merchant.country == country
        )
        db.session.execute(
            update(Invoice)
            .where(
                Invoice.state.in_(NOT_YET_OVERDUE_STATES),
                Invoice.due_date < get_local_today(time_zone),
                Invoice.recurrence == Recurrence.NONE,
                is_in_country.exists(),
            )
            .values(state=PayableState.OVERDUE),
            execution_options={"synchronize_session": False},
        )
        db.session.commit()
