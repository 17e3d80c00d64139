from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import build_partial_index
from wasla.gateway.interface import RefundStatus
from wasla.idempotency import IdempotentEntity, build_idempotency_index
from wasla.payments.models import Transaction
from wasla.team.models import Member


class RefundReason(StrEnum):
    REQUESTED_BY_CUSTOMER = "requested_by_customer"
    RETURNED = "returned"
    WRONG_AMOUNT = "wrong_amount"
    DUPLICATE = "duplicate"
    OTHER = "other"


class Refund(IdempotentEntity):
    """Its id is the processor's reference and idempotency key."""

    __tablename__ = "refunds"
    __table_args__ = (
        build_idempotency_index("refunds"),
        Index(None, "merchant_id", "created_at"),
        build_partial_index(
            "ix_refunds_reconcile_at", "reconcile_at", where="reconcile_at IS NOT NULL"
        ),
    )

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id"), index=True)
    # None for the automatic refund of a duplicate payment.
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # In the transaction's charge currency.
    amount_minor: Mapped[int]
    settlement_amount_minor: Mapped[int | None]
    reason: Mapped[RefundReason]
    state: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    failure_code: Mapped[str | None]
    processor_refund_id: Mapped[str | None]
    reconcile_at: Mapped[datetime | None]

    transaction: Mapped[Transaction] = relationship()
    creator: Mapped[Member | None] = relationship()
