"""What Wasla needs from a card processor. `docs/processor.md` defines the HTTP protocol.

Payments and refunds are addressed by `reference`, the id of our own row. It is also their
idempotency key: repeating a create call returns the first result and moves no money.
"""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from flask import current_app

# Below the app's 15 s request timeout, so that the client learns the state is still pending.
GATEWAY_TIMEOUT_SECONDS = 10


class GatewayUnavailableError(Exception):
    """No usable response arrived. The processor may or may not have applied the request."""


class GatewayRejectedError(Exception):
    """The processor refused the request with `code` and applied nothing."""

    def __init__(self, code: str) -> None:
        super().__init__(f"The processor rejected the request with code {code!r}")
        self.code = code


class AccountStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    ENABLED = "enabled"
    RESTRICTED = "restricted"


class PaymentStatus(StrEnum):
    PENDING = "pending"
    REQUIRES_AUTH = "requires_auth"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class RefundStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class PayoutStatus(StrEnum):
    PENDING = "pending"
    IN_TRANSIT = "in_transit"
    PAID = "paid"
    FAILED = "failed"


@dataclass(frozen=True, kw_only=True)
class BankAccount:
    bank_name: str
    country: str
    last4: str


@dataclass(frozen=True, kw_only=True)
class BankDetails:
    """Either `iban`, or `account_number` with `swift_code`."""

    holder_name: str
    bank_name: str
    country: str
    iban: str | None = None
    account_number: str | None = None
    swift_code: str | None = None


@dataclass(frozen=True, kw_only=True)
class Account:
    id: str
    status: AccountStatus
    bank_account: BankAccount | None = None


@dataclass(frozen=True, kw_only=True)
class ConnectRequest:
    """`reference` is the merchant id. A repeated call updates that merchant's one account."""

    reference: UUID
    business_name: str
    country: str
    settlement_currency: str
    return_url: str
    language: str


@dataclass(frozen=True, kw_only=True)
class ConnectSession:
    account: Account
    url: str


@dataclass(frozen=True, kw_only=True)
class PaymentRequest:
    reference: UUID
    account_id: str
    amount_minor: int
    currency: str
    settlement_currency: str
    # Wasla's fee and FX fee, in `currency`. The processor deducts it from the payout.
    application_fee_minor: int
    payment_token: str
    # The 3-D Secure page navigates here when the challenge ends.
    return_url: str
    language: str


@dataclass(frozen=True, kw_only=True)
class Payment:
    id: str
    reference: UUID
    status: PaymentStatus
    amount_minor: int
    currency: str
    card_brand: str | None = None
    last4: str | None = None
    # "apple_pay" or "google_pay" when a phone wallet supplied the card.
    wallet: str | None = None
    failure_code: str | None = None
    challenge_url: str | None = None
    # The gross amount in the settlement currency; set once the status is SUCCEEDED.
    settlement_amount_minor: int | None = None


@dataclass(frozen=True, kw_only=True)
class RefundRequest:
    reference: UUID
    payment_reference: UUID
    amount_minor: int


@dataclass(frozen=True, kw_only=True)
class ProcessorRefund:
    id: str
    reference: UUID
    status: RefundStatus
    amount_minor: int
    currency: str
    failure_code: str | None = None
    # The amount deducted in the settlement currency; set once the status is SUCCEEDED.
    settlement_amount_minor: int | None = None


@dataclass(frozen=True, kw_only=True)
class BalanceData:
    """The settlement net is the payment's `settlement_amount_minor` less `settlement_fee_minor`."""

    reference: UUID
    # In the charge currency.
    network_cost_minor: int
    # The application fee and the network cost together, in the settlement currency.
    settlement_fee_minor: int
    expected_payout_date: date | None = None


@dataclass(frozen=True, kw_only=True)
class ProcessorPayout:
    """`amount_minor` is the settlement net of its payments less that of its refunds."""

    id: str
    account_id: str
    status: PayoutStatus
    amount_minor: int
    currency: str
    expected_date: date
    payment_references: list[UUID]
    refund_references: list[UUID]
    failure_code: str | None = None


@dataclass(frozen=True, kw_only=True)
class CurrencyRate:
    code: str
    rate_per_usd: Decimal
    max_amount_minor: int


class PaymentGateway(Protocol):
    """Every method may raise GatewayUnavailableError or GatewayRejectedError."""

    def connect_account(self, request: ConnectRequest) -> ConnectSession: ...

    def get_account(self, account_id: str) -> Account: ...

    def set_bank_account(self, account_id: str, details: BankDetails) -> Account: ...

    def list_currencies(self) -> list[CurrencyRate]: ...

    def create_payment(self, request: PaymentRequest) -> Payment:
        """Charge the token. A decline is a FAILED payment, not an exception."""

    def get_payment(self, reference: UUID) -> Payment | None:
        """Return None when the processor has not received `reference`."""

    def confirm_payment(self, reference: UUID) -> Payment:
        """Capture a payment whose challenge was passed; return any other payment unchanged."""

    def cancel_payment(self, reference: UUID) -> Payment | None:
        """Fail an unfinished payment; return a finished one unchanged.

        For an unknown `reference`, return None and reject any later `create_payment` for it with
        the code "cancelled".
        """

    def refund_payment(self, request: RefundRequest) -> ProcessorRefund:
        """Create the refund, or return the current state of the one with this reference."""

    def get_balance_data(self, reference: UUID) -> BalanceData | None:
        """Return None until the payment's network cost is known."""

    def list_payouts(self, account_id: str, since: date) -> list[ProcessorPayout]:
        """Return the account's payouts whose expected date is `since` or later."""


def get_gateway() -> PaymentGateway:
    gateway: PaymentGateway = current_app.extensions["gateway"]
    return gateway
