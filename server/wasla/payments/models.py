from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.customers.models import Customer
from wasla.database import build_partial_index, guard_updates
from wasla.idempotency import IdempotentEntity, build_idempotency_index
from wasla.merchants.models import Merchant, Store
from wasla.money.arithmetic import divide_half_up
from wasla.payables.models import Payable, PayableType
from wasla.search import Searchable
from wasla.team.models import Member


class PaymentMethod(StrEnum):
    TAP = "tap"
    QR = "qr"
    LINK = "link"
    KEYED = "keyed"
    SCANNED = "scanned"
    WALLET = "wallet"


class TransactionState(StrEnum):
    PENDING = "pending"
    REQUIRES_AUTH = "requires_auth"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    REFUNDED = "refunded"
    PARTIALLY_REFUNDED = "partially_refunded"


LIVE_STATES = (TransactionState.PENDING, TransactionState.REQUIRES_AUTH)


class Transaction(IdempotentEntity, Searchable):
    """One attempt to pay a payable. Its id is the processor's reference and idempotency key."""

    __tablename__ = "transactions"
    __table_args__ = (
        build_idempotency_index("transactions"),
        build_partial_index(
            "uq_transactions_live_attempt",
            "source_id",
            where="is_exclusive AND state IN ('pending', 'requires_auth')",
            unique=True,
        ),
        CheckConstraint("reserved_refund_minor BETWEEN 0 AND amount_minor", name="refund_cap"),
        Index(None, "merchant_id", "created_at", "id"),
        Index(None, "source_id", "created_at"),
        build_partial_index(
            "ix_transactions_customer_id",
            "customer_id",
            "created_at",
            where="customer_id IS NOT NULL",
        ),
        build_partial_index(
            "ix_transactions_payer_address_hash",
            "payer_address_hash",
            "created_at",
            where="payer_address_hash IS NOT NULL AND captured_at IS NULL",
        ),
        build_partial_index(
            "ix_transactions_reconcile_at", "reconcile_at", where="reconcile_at IS NOT NULL"
        ),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    # The member who created the payable.
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    customer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("customers.id", ondelete="SET NULL")
    )
    source_type: Mapped[PayableType]
    source_id: Mapped[UUID] = mapped_column(ForeignKey("payables.id"))
    # The source's title, which is frozen from its first attempt on.
    title: Mapped[str]
    method: Mapped[PaymentMethod]
    state: Mapped[TransactionState] = mapped_column(default=TransactionState.PENDING)
    failure_code: Mapped[str | None]
    captured_at: Mapped[datetime | None]
    # The source is single-use, so it allows one live attempt.
    is_exclusive: Mapped[bool]
    # Captured after the source expired or was voided, or after this attempt had failed.
    is_late: Mapped[bool] = mapped_column(default=False)
    # Captured although the source was already paid; refunded automatically.
    is_duplicate: Mapped[bool] = mapped_column(default=False)

    # In the charge currency.
    currency: Mapped[str]
    amount_minor: Mapped[int]
    tip_minor: Mapped[int]
    tax_minor: Mapped[int]
    discount_minor: Mapped[int]
    # The percentage part plus `fixed_fee_minor`.
    fee_minor: Mapped[int]
    fixed_fee_minor: Mapped[int]
    fixed_fee_rate: Mapped[Decimal | None]
    fx_fee_minor: Mapped[int]
    # None until the processor's balance data arrives.
    network_cost_minor: Mapped[int | None]
    net_minor: Mapped[int | None]
    refunded_minor: Mapped[int] = mapped_column(default=0)
    # Succeeded plus pending refunds.
    reserved_refund_minor: Mapped[int] = mapped_column(default=0)

    # In the settlement currency. The amount is set at capture; fee and net with the balance data.
    settlement_currency: Mapped[str]
    settlement_amount_minor: Mapped[int | None]
    settlement_fee_minor: Mapped[int | None]
    settlement_net_minor: Mapped[int | None]
    settlement_refunded_minor: Mapped[int] = mapped_column(default=0)
    # Shares of `settlement_amount_minor`, set at capture. The known fee excludes the network cost.
    settlement_tip_minor: Mapped[int] = mapped_column(default=0)
    settlement_tax_minor: Mapped[int] = mapped_column(default=0)
    settlement_known_fee_minor: Mapped[int] = mapped_column(default=0)
    expected_payout_date: Mapped[date | None]

    payer_name: Mapped[str | None]
    payer_email: Mapped[str | None]
    payer_language: Mapped[str]
    # A keyed hash of the network address of a payer on the public page.
    payer_address_hash: Mapped[str | None]
    shipping_address: Mapped[dict[str, str] | None] = mapped_column(JSON(none_as_null=True))
    card_brand: Mapped[str | None]
    last4: Mapped[str | None]
    wallet: Mapped[str | None]

    processor_payment_id: Mapped[str | None]
    # The processor's single-use token, kept until it has answered so that a retry can resend it.
    payment_token: Mapped[str | None]
    challenge_url: Mapped[str | None]
    # While in the future, a request is waiting for the processor's answer.
    submitting_until: Mapped[datetime | None]
    # When the reconciler next asks the processor; None when nothing remains to learn.
    reconcile_at: Mapped[datetime | None]

    # A view-only relationship is set through its id column, and costs a flush no time.
    merchant: Mapped[Merchant] = relationship(viewonly=True)
    store: Mapped[Store] = relationship(viewonly=True)
    member: Mapped[Member] = relationship(viewonly=True)
    customer: Mapped[Customer | None] = relationship()
    source: Mapped[Payable] = relationship()

    __mapper_args__ = guard_updates(state)

    @property
    def is_live(self) -> bool:
        return self.state in LIVE_STATES

    @property
    def is_captured(self) -> bool:
        return self.captured_at is not None

    @property
    def subtotal_minor(self) -> int:
        return self.amount_minor - self.tip_minor - self.tax_minor + self.discount_minor

    @property
    def refundable_minor(self) -> int:
        return self.amount_minor - self.reserved_refund_minor if self.is_captured else 0

    def convert_to_settlement(self, part_minor: int) -> int:
        """Convert `part_minor` of the charge currency at the rate of this payment's capture."""
        return divide_half_up(part_minor * (self.settlement_amount_minor or 0), self.amount_minor)
