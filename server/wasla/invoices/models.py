from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import MerchantEntity, build_partial_index
from wasla.invoices.dates import Recurrence, Schedule, get_local_today
from wasla.mail.models import EmailStatus, OutboxEmail
from wasla.payables.models import Payable, PayableState, PayableType

NOT_YET_OVERDUE_STATES = (PayableState.SENT, PayableState.VIEWED)


class ManualPaymentMethod(StrEnum):
    CASH = "cash"
    BANK_TRANSFER = "bank_transfer"


class ReminderStatus(StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Attachment(MerchantEntity):
    """A file of an invoice. Duplicates and children share the stored file of their original."""

    __tablename__ = "attachments"

    invoice_id: Mapped[UUID] = mapped_column(
        ForeignKey("payables.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str] = mapped_column(index=True)


class Reminder(MerchantEntity):
    __tablename__ = "reminders"
    __table_args__ = (
        UniqueConstraint("invoice_id", "offset_days"),
        build_partial_index("ix_reminders_email_id", "email_id", where="email_id IS NOT NULL"),
        build_partial_index(
            "ix_reminders_due", "send_at", where="email_id IS NULL AND cancelled_at IS NULL"
        ),
    )

    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("payables.id", ondelete="CASCADE"))
    # Days relative to the due date.
    offset_days: Mapped[int]
    send_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    # Set when the reminder is queued; from then on the outbox row holds the delivery status.
    email_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_emails.id", ondelete="CASCADE")
    )

    invoice: Mapped["Invoice"] = relationship(viewonly=True)
    email: Mapped[OutboxEmail | None] = relationship(lazy="selectin")

    @property
    def status(self) -> ReminderStatus:
        if self.email and self.email.status is not EmailStatus.QUEUED:
            return ReminderStatus(self.email.status)
        if self.cancelled_at or self.offset_days not in self.invoice.merchant.reminder_offsets:
            return ReminderStatus.CANCELLED
        return ReminderStatus.SCHEDULED


class Invoice(Payable):
    """A bill, or with a `recurrence` the template of a series, which has no number."""

    __mapper_args__ = {"polymorphic_identity": PayableType.INVOICE}

    # Assigned at Send, when it also becomes the title of an invoice without one.
    number: Mapped[str | None]
    issue_date: Mapped[date] = mapped_column(nullable=True)
    due_date: Mapped[date] = mapped_column(nullable=True)
    reminders_on: Mapped[bool] = mapped_column(nullable=True)
    # The language of the emails.
    language: Mapped[str] = mapped_column(nullable=True)

    # The customer's details, copied for the last time at Send. They outlive the customer's row.
    recipient_name: Mapped[str] = mapped_column(nullable=True)
    # Empty only on a draft whose customer has no email.
    recipient_email: Mapped[str] = mapped_column(nullable=True)
    recipient_address: Mapped[str] = mapped_column(nullable=True)
    recipient_tax_number: Mapped[str | None]

    sent_at: Mapped[datetime | None]
    voided_at: Mapped[datetime | None]
    # Set when the merchant marks the invoice as paid.
    manual_payment_method: Mapped[ManualPaymentMethod | None]

    recurrence: Mapped[Recurrence] = mapped_column(nullable=True)
    recurrence_end: Mapped[date | None]
    recurrence_count: Mapped[int | None]
    # A running template's next child; None before Send and after the series has ended.
    next_issue_date: Mapped[date | None]
    parent_invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("payables.id"))
    # A child's zero-based position in its series.
    period_index: Mapped[int | None]

    # Loaded eagerly, because a child's list row names the recurrence of its template.
    parent: Mapped["Invoice | None"] = relationship(
        remote_side=Payable.id, lazy="selectin", join_depth=1, viewonly=True
    )
    attachments: Mapped[list[Attachment]] = relationship(
        order_by=Attachment.position, cascade="all, delete-orphan", passive_deletes=True
    )
    reminders: Mapped[list[Reminder]] = relationship(order_by=Reminder.send_at, viewonly=True)

    @property
    def is_template(self) -> bool:
        return self.recurrence is not Recurrence.NONE

    @property
    def accepts_payment(self) -> bool:
        return not self.is_template and super().accepts_payment

    @property
    def current_state(self) -> PayableState:
        """`state`, or OVERDUE after the due date, before the periodic task has stored it."""
        is_waiting = self.state in NOT_YET_OVERDUE_STATES and not self.is_template
        if is_waiting and self.due_date < get_local_today(self.merchant.time_zone):
            return PayableState.OVERDUE
        return self.state

    @property
    def schedule(self) -> Schedule:
        return Schedule(
            self.issue_date, self.recurrence, self.recurrence_end, self.recurrence_count
        )

    @property
    def delivery_email(self) -> str:
        """The customer's current address, so that a corrected typo takes effect, else the copy."""
        current_email = self.customer.email if self.customer else None
        return current_email or self.recipient_email


# A single-table subclass cannot declare `__table_args__`.
build_partial_index(
    "uq_payables_period",
    Invoice.parent_invoice_id,
    Invoice.period_index,
    where="parent_invoice_id IS NOT NULL",
    unique=True,
)
build_partial_index(
    "ix_payables_next_issue_date", Invoice.next_issue_date, where="next_issue_date IS NOT NULL"
)
build_partial_index(
    "ix_payables_overdue_scan", Invoice.state, Invoice.due_date, where="due_date IS NOT NULL"
)
build_partial_index(
    "ix_payables_invoice_totals",
    Invoice.merchant_id,
    Invoice.state,
    Invoice.due_date,
    where="due_date IS NOT NULL",
)
