from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from wasla.database import Base, build_partial_index
from wasla.payments.models import PaymentMethod, Transaction

UNCOMMON_STATE_CONDITION = "state != 'succeeded'"

# One index per list filter, so that a rare value costs no more than a common one.
for filter_column in (Transaction.store_id, Transaction.member_id, Transaction.method):
    Index(
        f"ix_transactions_by_{filter_column.key}",
        Transaction.merchant_id,
        filter_column,
        Transaction.created_at,
        Transaction.id,
    )
build_partial_index(
    "ix_transactions_by_state",
    Transaction.merchant_id,
    Transaction.state,
    Transaction.created_at,
    Transaction.id,
    where=UNCOMMON_STATE_CONDITION,
)


class DailyTotal(Base):
    """The sums of one day's captured payments, per store, member and method.

    Each row changes in the database transaction that changes a payment, so it is never stale.
    """

    __tablename__ = "daily_totals"
    __table_args__ = {"sqlite_with_rowid": False}

    merchant_id: Mapped[UUID] = mapped_column(
        ForeignKey("merchants.id", ondelete="CASCADE"), primary_key=True
    )
    # The date of the payments' `created_at` in the merchant's time zone.
    local_date: Mapped[date] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(primary_key=True)
    method: Mapped[PaymentMethod] = mapped_column(primary_key=True)

    payment_count: Mapped[int]
    # Payments whose network cost has not arrived.
    pending_count: Mapped[int]
    # In the settlement currency.
    gross_minor: Mapped[int]
    fee_minor: Mapped[int]
    refunded_minor: Mapped[int]
    tip_minor: Mapped[int]
    tax_minor: Mapped[int]
