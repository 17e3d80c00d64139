from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from wasla.payables.models import Payable, PayableType


class Recurrence(StrEnum):
    NONE = "none"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    QUARTERLY = "quarterly"
    YEARLY = "yearly"


class Invoice(Payable):
    __mapper_args__ = {"polymorphic_identity": PayableType.INVOICE}

    # Assigned at Send.
    number: Mapped[str | None]
    issue_date: Mapped[date] = mapped_column(nullable=True)
    due_date: Mapped[date] = mapped_column(nullable=True)
    reminders_on: Mapped[bool] = mapped_column(nullable=True)
    recurrence: Mapped[Recurrence] = mapped_column(nullable=True)
    recurrence_end: Mapped[date | None]
    recurrence_count: Mapped[int | None]
    parent_invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("payables.id"))
    # A child's zero-based position in its series.
    period_index: Mapped[int | None]

    @property
    def is_template(self) -> bool:
        return self.recurrence is not Recurrence.NONE

    @property
    def accepts_payment(self) -> bool:
        return not self.is_template and super().accepts_payment
