"""What the sandbox stores. Like a real processor's API, it keeps no card number or CVC."""

from datetime import datetime
from typing import Any

from dev.sandbox.store import Record
from wasla.gateway.interface import (
    Account,
    BalanceData,
    ConnectRequest,
    Payment,
    PaymentRequest,
    PaymentStatus,
    PayoutStatus,
    ProcessorPayout,
    ProcessorRefund,
    RefundRequest,
)


class AccountRecord(Record):
    request: ConnectRequest
    account: Account


class TokenRecord(Record):
    brand: str
    last4: str
    wallet: str | None
    # "succeeded", "requires_auth" or a failure code.
    outcome: str
    expires_at: datetime
    is_used: bool = False


class PaymentRecord(Record):
    """The key is the payment's reference."""

    request: PaymentRequest
    payment: Payment
    is_authenticated: bool = False
    captured_at: datetime | None = None
    balance: BalanceData | None = None
    refunded_minor: int = 0
    settlement_refunded_minor: int = 0
    payout_id: str | None = None

    @property
    def queue(self) -> str:
        if self.payment.status is not PaymentStatus.SUCCEEDED or self.payout_id:
            return ""
        return "awaiting_payout" if self.balance else "awaiting_balance"


class CancellationRecord(Record):
    """A reference that was cancelled before its payment arrived."""


class RefundRecord(Record):
    """The key is the refund's reference."""

    request: RefundRequest
    refund: ProcessorRefund
    account_id: str
    payout_id: str | None = None

    @property
    def queue(self) -> str:
        return "" if self.payout_id else "awaiting_payout"


class PayoutRecord(Record):
    payout: ProcessorPayout

    @property
    def queue(self) -> str:
        return (
            "open" if self.payout.status in (PayoutStatus.PENDING, PayoutStatus.IN_TRANSIT) else ""
        )


class EventRecord(Record):
    """A webhook that has not been acknowledged."""

    payload: dict[str, Any]
    deliver_at: datetime
    attempt_count: int = 0
