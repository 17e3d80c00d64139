from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import Entity, MerchantEntity
from wasla.gateway.interface import PayoutStatus
from wasla.payments.models import Transaction
from wasla.refunds.models import Refund


class Payout(MerchantEntity):
    """A copy of the processor's payout. It is negative when refunds exceed payments."""

    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("merchant_id", "processor_payout_id"),
        Index(None, "merchant_id", "expected_at", "id"),
    )

    processor_payout_id: Mapped[str]
    amount_minor: Mapped[int]
    currency: Mapped[str]
    state: Mapped[PayoutStatus]
    expected_at: Mapped[date]
    failure_code: Mapped[str | None]
    # When the processor request that returned these values started.
    fetched_at: Mapped[datetime]


class PayoutEntry(Entity):
    """One payment or one refund in a payout. `created_at` is that of the payment or refund."""

    __tablename__ = "payout_entries"
    __table_args__ = (
        CheckConstraint("(transaction_id IS NULL) != (refund_id IS NULL)", name="one_source"),
        Index(None, "payout_id", "created_at", "id"),
    )

    payout_id: Mapped[UUID] = mapped_column(ForeignKey("payouts.id", ondelete="CASCADE"))
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), unique=True
    )
    refund_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("refunds.id", ondelete="CASCADE"), unique=True
    )

    transaction: Mapped[Transaction] = relationship()
    refund: Mapped[Refund | None] = relationship()

    @property
    def payment(self) -> Transaction:
        """The payment itself, or the one that was refunded."""
        return self.refund.transaction if self.refund else self.transaction

    @property
    def amount_minor(self) -> int:
        """The signed amount in the charge currency, before fees."""
        return -self.refund.amount_minor if self.refund else self.transaction.amount_minor

    @property
    def net_minor(self) -> int | None:
        """The signed share of the payout; None until the processor's amounts have arrived."""
        if self.refund is None:
            return self.transaction.settlement_net_minor
        refunded_minor = self.refund.settlement_amount_minor
        return None if refunded_minor is None else -refunded_minor
