"""Starting a payment: commit a pending transaction, call the processor, apply its answer."""

import logging
from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError
from wasla.gateway.interface import (
    GATEWAY_TIMEOUT_SECONDS,
    GatewayRejectedError,
    GatewayUnavailableError,
    PaymentRequest,
    get_gateway,
)
from wasla.i18n import _, get_language
from wasla.idempotency import IdempotentRequest, find_replayed_row
from wasla.merchants.models import Merchant
from wasla.merchants.onboarding import require_payments_enabled
from wasla.money.fees import calculate_fees
from wasla.payables.models import Payable, PayableState
from wasla.payables.pricing import validate_chargeable_amount
from wasla.payments.models import PaymentMethod, Transaction, TransactionState
from wasla.payments.queries import find_live_attempt
from wasla.payments.results import apply_payment_result, fail_unsubmitted_payment
from wasla.rates.service import get_rates
from wasla.search import build_search_text

# A request that has not recorded an answer by then was terminated, so a retry may take over.
SUBMISSION_DURATION = timedelta(seconds=GATEWAY_TIMEOUT_SECONDS + 2)
TAP_TO_PAY_CURRENCY = "USD"
SELECT_SETTLEMENT_CURRENCY = select(Merchant.settlement_currency).where(
    Merchant.id == bindparam("merchant_id")
)

logger = logging.getLogger(__name__)


@dataclass(frozen=True, kw_only=True)
class AttemptDetails:
    method: PaymentMethod
    payment_token: str
    # The payer's own tip, on top of the payable's total.
    tip_minor: int = 0
    payer_name: str | None = None
    payer_email: str | None = None
    payer_address_hash: str | None = None
    shipping_address: dict[str, str] | None = None
    # The payable's total and currency as the payer saw them; another value refuses the attempt.
    displayed_total: tuple[int, str] | None = None


def pay_payable(
    payable: Payable, details: AttemptDetails, request: IdempotentRequest
) -> Transaction:
    """Attempt to pay `payable`, or resume the attempt that `request` already started.

    The returned transaction is still PENDING when the processor did not answer.
    """
    get_rates()
    lock_row(payable)
    if transaction := find_replayed_row(Transaction, payable.merchant_id, request):
        return resume_attempt(transaction)

    require_open_payable(payable, details)
    try:
        transaction = add_attempt(payable, details, request)
        db.session.commit()
    except IntegrityError as error:  # The same key, on another payable, at the same instant.
        db.session.rollback()
        raise build_in_progress_error() from error
    return submit_attempt(transaction)


def require_open_payable(payable: Payable, details: AttemptDetails) -> None:
    require_payments_enabled(payable.merchant)
    if payable.state is PayableState.PAID:
        raise ConflictError("already_paid", _("This has already been paid."))
    if not payable.accepts_payment:
        raise ConflictError("not_payable", _("This can no longer be paid."))
    if details.displayed_total not in (None, (payable.amount_minor, payable.currency)):
        raise ConflictError("total_changed", _("The total has changed. Check it and pay again."))
    if payable.single_use and find_live_attempt(payable.id):
        message = _("Another payment for this is under way. Wait for its result.")
        raise ConflictError("payment_in_progress", message)


def build_in_progress_error() -> ConflictError:
    return ConflictError("request_in_progress", _("This payment is still being processed."))


def add_attempt(
    payable: Payable, details: AttemptDetails, request: IdempotentRequest
) -> Transaction:
    """Insert a pending transaction. `payable` is new, or locked and open."""
    if details.method is PaymentMethod.TAP and payable.currency != TAP_TO_PAY_CURRENCY:
        raise FieldError("currency", _("Tap to Pay works in USD only."), "tap_requires_usd")
    amount_minor = payable.amount_minor + details.tip_minor
    validate_chargeable_amount(amount_minor, payable.currency)
    fees = calculate_fees(amount_minor, payable.currency, get_rates())
    customer = payable.customer
    payer_name = details.payer_name or (customer.name if customer else None)
    payer_email = details.payer_email or (customer.email if customer else None)
    submitting_until = get_utc_now() + SUBMISSION_DURATION
    transaction = Transaction(
        id=uuid4(),
        **asdict(request),
        merchant_id=payable.merchant_id,
        store_id=payable.store_id,
        member_id=payable.created_by,
        merchant=payable.merchant,
        customer=customer,
        source=payable,
        source_type=payable.type,
        title=payable.title,
        method=details.method,
        is_exclusive=payable.single_use,
        currency=payable.currency,
        amount_minor=amount_minor,
        tip_minor=payable.tip_minor + details.tip_minor,
        tax_minor=payable.tax_minor,
        discount_minor=payable.discount_minor,
        fee_minor=fees.fee_minor,
        fixed_fee_minor=fees.fixed_fee_minor,
        fixed_fee_rate=fees.fixed_fee_rate,
        fx_fee_minor=fees.fx_fee_minor,
        settlement_currency=payable.merchant.settlement_currency,
        payer_name=payer_name,
        payer_email=payer_email,
        payer_language=get_language(),
        payer_address_hash=details.payer_address_hash,
        shipping_address=details.shipping_address,
        payment_token=details.payment_token,
        submitting_until=submitting_until,
        reconcile_at=submitting_until,
        search_text=build_search_text(payable.search_text, payer_name, payer_email),
    )
    db.session.add(transaction)
    db.session.flush()
    # The insert has waited for any change of the settlement currency, and blocks a later one.
    settlement_currency = (
        db.session.connection()
        .execute(SELECT_SETTLEMENT_CURRENCY, {"merchant_id": payable.merchant_id})
        .scalar_one()
    )
    if settlement_currency != transaction.settlement_currency:
        transaction.settlement_currency = settlement_currency
    return transaction


def resume_attempt(transaction: Transaction) -> Transaction:
    """Return a replayed attempt, after resending it if the processor has not answered yet."""
    lock_row(transaction)
    if transaction.state is not TransactionState.PENDING or transaction.payment_token is None:
        db.session.commit()
        return transaction
    if transaction.submitting_until and transaction.submitting_until > get_utc_now():
        raise build_in_progress_error()
    transaction.submitting_until = get_utc_now() + SUBMISSION_DURATION
    db.session.commit()
    return submit_attempt(transaction)


def submit_attempt(transaction: Transaction) -> Transaction:
    """Send a committed, pending transaction to the processor."""
    request = PaymentRequest(
        reference=transaction.id,
        account_id=transaction.merchant.processor_account_id or "",
        amount_minor=transaction.amount_minor,
        currency=transaction.currency,
        settlement_currency=transaction.settlement_currency,
        application_fee_minor=transaction.fee_minor + transaction.fx_fee_minor,
        payment_token=transaction.payment_token or "",
        return_url=f"{transaction.source.url}/attempts/{transaction.id}/return",
        language=transaction.payer_language,
    )
    db.session.commit()  # Ends any read transaction before the processor call.
    try:
        payment = get_gateway().create_payment(request)
    except GatewayRejectedError as error:
        fail_unsubmitted_payment(transaction, error.code)
    except GatewayUnavailableError as error:
        logger.warning("The outcome of transaction %s is unknown: %s", transaction.id, error)
        lock_row(transaction)
        transaction.submitting_until = None
        db.session.commit()
    else:
        apply_payment_result(payment)
    return transaction


def confirm_attempt(transaction: Transaction) -> Transaction:
    """Ask the processor for the outcome after the 3-D Secure challenge has ended."""
    if transaction.state is TransactionState.REQUIRES_AUTH:
        db.session.commit()
        apply_payment_result(get_gateway().confirm_payment(transaction.id))
    return transaction


def cancel_attempt(transaction: Transaction) -> Transaction:
    """Cancel at the processor. The transaction still succeeds if the capture came first."""
    if transaction.is_live:
        db.session.commit()
        if payment := get_gateway().cancel_payment(transaction.id):
            apply_payment_result(payment)
        else:
            fail_unsubmitted_payment(transaction, "cancelled")
    return transaction
