"""What the payment page does: count itself as opened, and start and follow an attempt."""

from typing import Any

from wasla.checkout.attempt_limits import enforce_address_limit, enforce_payable_limit
from wasla.checkout.payers import Payer
from wasla.checkout.queries import find_current_attempt
from wasla.checkout.schemas import ShippingAddressSchema
from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.errors import ConflictError
from wasla.i18n import _
from wasla.idempotency import IdempotentRequest, find_replayed_row
from wasla.payables.models import Payable, PayableType
from wasla.payables.signals import payable_opened
from wasla.payments import attempts
from wasla.payments.models import PaymentMethod, Transaction, TransactionState
from wasla.rates.service import get_rates


def mark_opened(payable: Payable) -> None:
    if payable.opened_at is not None:
        return
    lock_row(payable)
    if payable.opened_at is None and payable.accepts_payment:
        payable.opened_at = get_utc_now()
        payable_opened.send(payable)
    db.session.commit()


def choose_method(payable: Payable, *, is_wallet: bool) -> PaymentMethod:
    if is_wallet:
        return PaymentMethod.WALLET
    is_qr_charge = payable.type is PayableType.CHARGE and not payable.is_listed
    return PaymentMethod.QR if is_qr_charge else PaymentMethod.LINK


def build_attempt_details(
    payable: Payable, payer: Payer, body: dict[str, Any]
) -> attempts.AttemptDetails:
    shipping_address = None
    if payable.shipping_required and body["shipping_address"]:
        address = ShippingAddressSchema().dump(body["shipping_address"])
        shipping_address = {"name": body["name"], **address}
    return attempts.AttemptDetails(
        method=choose_method(payable, is_wallet=body["is_wallet"]),
        payment_token=body["payment_token"],
        tip_minor=body["tip_minor"],
        payer_name=body["name"],
        payer_email=body["email"],
        payer_address_hash=payer.address_hash,
        shipping_address=shipping_address,
        displayed_total=(body["displayed_amount_minor"], body["displayed_currency"]),
    )


def require_current_page(payable: Payable, payer: Payer, body: dict[str, Any]) -> None:
    """Refuse a form that was rendered before the payable's options or this payer's state changed.

    On a multi-use link, nothing else stops a payer who reloaded or has two tabs from paying twice.
    """
    attempt = find_current_attempt(payable, payer)
    if attempt and attempt.state is not TransactionState.FAILED:
        raise ConflictError("attempt_exists", _("You have already started this payment."))
    has_unexpected_tip = body["tip_minor"] > 0 and not payable.tips_enabled
    lacks_address = payable.shipping_required and body["shipping_address"] is None
    if has_unexpected_tip or lacks_address:
        raise ConflictError("page_changed", _("This page has changed. Check it and pay again."))


def start_attempt(
    payable: Payable, payer: Payer, body: dict[str, Any], request: IdempotentRequest
) -> Transaction:
    """Pay with a loaded AttemptCreateSchema. `request` is already scoped to `payer`."""
    get_rates()  # May commit, so it precedes the lock.
    lock_row(payable)
    if find_replayed_row(Transaction, payable.merchant_id, request) is None:
        require_current_page(payable, payer, body)
        enforce_address_limit(payer.address_hash)
        enforce_payable_limit(payable)
    return attempts.pay_payable(payable, build_attempt_details(payable, payer, body), request)


def refresh_attempt(attempt: Transaction) -> Transaction:
    """Resend an unanswered attempt, or fetch the outcome of its challenge."""
    if attempt.state is TransactionState.PENDING:
        return attempts.resume_attempt(attempt)
    return attempts.confirm_attempt(attempt)
