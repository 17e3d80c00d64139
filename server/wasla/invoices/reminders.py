"""Reminders are scheduled at Send, queued when due, and checked again at delivery."""

from sqlalchemy import select, update

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.invoices.dates import calculate_reminder_time
from wasla.invoices.models import Invoice, Reminder, ReminderStatus
from wasla.invoices.queries import REMINDER_EMAIL
from wasla.mail.outbox import queue_email

BATCH_SIZE = 500


def schedule_reminders(invoice: Invoice) -> None:
    merchant = invoice.merchant
    for offset_days in set(merchant.reminder_offsets):
        send_at = calculate_reminder_time(invoice.due_date, offset_days, merchant.time_zone)
        if send_at > get_utc_now():
            db.session.add(
                Reminder(
                    merchant_id=merchant.id,
                    invoice_id=invoice.id,
                    offset_days=offset_days,
                    send_at=send_at,
                )
            )


def cancel_reminders(invoice: Invoice) -> None:
    """Cancel in the caller's transaction. A delivered reminder keeps the status of its email."""
    db.session.execute(
        update(Reminder)
        .where(Reminder.invoice_id == invoice.id, Reminder.cancelled_at.is_(None))
        .values(cancelled_at=get_utc_now())
    )


def restore_future_reminders(invoice: Invoice) -> None:
    """Reverse `cancel_reminders` in the caller's transaction, except for times already past."""
    db.session.execute(
        update(Reminder)
        .where(Reminder.invoice_id == invoice.id, Reminder.send_at > get_utc_now())
        .values(cancelled_at=None)
    )


def queue_reminder(reminder: Reminder) -> None:
    lock_row(reminder)
    # An overlapping run may have queued it, or a payment cancelled it, since the scan.
    if reminder.email_id is None and reminder.cancelled_at is None:
        reminder.email = queue_email(
            REMINDER_EMAIL,
            merchant_id=reminder.merchant_id,
            resource_id=reminder.id,
            to_email=reminder.invoice.delivery_email,
            language=reminder.invoice.language,
        )
    db.session.commit()


def queue_due_reminders() -> None:
    due_reminders = db.session.scalars(
        select(Reminder)
        .where(
            Reminder.send_at <= get_utc_now(),
            Reminder.email_id.is_(None),
            Reminder.cancelled_at.is_(None),
        )
        .order_by(Reminder.send_at)
        .limit(BATCH_SIZE)
    ).all()
    for reminder in due_reminders:
        queue_reminder(reminder)


def is_deliverable(reminder: Reminder) -> bool:
    """After an outage several reminders are due at once, and only the latest is delivered."""
    invoice, now = reminder.invoice, get_utc_now()
    is_superseded = any(
        reminder.send_at < other.send_at <= now and other.status is not ReminderStatus.CANCELLED
        for other in invoice.reminders
    )
    return (
        reminder.status is ReminderStatus.SCHEDULED
        and not is_superseded
        and invoice.accepts_payment
        and invoice.merchant.can_take_payments
    )
