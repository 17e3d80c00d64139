"""Refunds: reserve the amount, commit, call the processor, apply its answer."""

import logging
from dataclasses import asdict

from sqlalchemy.exc import IntegrityError

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError, UnprocessableError
from wasla.formatting import format_money
from wasla.gateway.interface import (
    GatewayRejectedError,
    GatewayUnavailableError,
    ProcessorRefund,
    RefundRequest,
    RefundStatus,
    get_gateway,
)
from wasla.i18n import _
from wasla.idempotency import IdempotentRequest, find_replayed_row
from wasla.payments.attempts import SUBMISSION_DURATION
from wasla.payments.models import Transaction, TransactionState
from wasla.payments.signals import refund_succeeded
from wasla.refunds.models import Refund, RefundReason
from wasla.refunds.signals import refund_failed
from wasla.team.models import Member

logger = logging.getLogger(__name__)


def request_refund(
    member: Member,
    transaction: Transaction,
    request: IdempotentRequest,
    *,
    amount_minor: int | None,
    reason: RefundReason,
) -> Refund:
    """Refund `amount_minor`, or all that remains when it is None.

    The returned refund is still PENDING when the processor did not answer.
    """
    lock_row(transaction)
    refund = find_replayed_row(Refund, transaction.merchant_id, request)
    if refund is None:
        amount_minor = transaction.refundable_minor if amount_minor is None else amount_minor
        validate_refund_amount(transaction, amount_minor)
        refund = reserve_refund(
            transaction, amount_minor, reason, created_by=member.id, **asdict(request)
        )
    elif refund.state is not RefundStatus.PENDING or refund.processor_refund_id:
        return refund
    elif refund.reconcile_at and refund.reconcile_at > get_utc_now():
        raise build_in_progress_error()

    refund.reconcile_at = get_utc_now() + SUBMISSION_DURATION
    try:
        db.session.commit()
    except IntegrityError as error:  # The same key, on another transaction, at the same instant.
        db.session.rollback()
        raise build_in_progress_error() from error
    try:
        submit_refund(refund)
    except GatewayUnavailableError as error:
        logger.warning("The outcome of refund %s is unknown: %s", refund.id, error)
        lock_row(refund)
        if refund.state is RefundStatus.PENDING:
            refund.reconcile_at = get_utc_now()
        db.session.commit()
    return refund


def build_in_progress_error() -> ConflictError:
    return ConflictError("request_in_progress", _("This refund is still being processed."))


def validate_refund_amount(transaction: Transaction, amount_minor: int) -> None:
    if not transaction.is_captured:
        raise UnprocessableError("not_refundable", _("Only a completed payment can be refunded."))
    if transaction.refundable_minor == 0:
        raise UnprocessableError("not_refundable", _("This payment is already fully refunded."))
    if amount_minor == 0:
        raise FieldError("amountMinor", _("Enter an amount to refund."))
    if amount_minor > transaction.refundable_minor:
        limit = format_money(transaction.refundable_minor, transaction.currency)
        message = _("You can refund up to %(limit)s.", limit=limit)
        raise FieldError("amountMinor", message, "refund_exceeds_payment")


def reserve_refund(
    transaction: Transaction, amount_minor: int, reason: RefundReason, **columns: object
) -> Refund:
    """Add a pending refund of the locked `transaction`, due for the reconciler at once."""
    transaction.reserved_refund_minor += amount_minor
    refund = Refund(
        merchant_id=transaction.merchant_id,
        transaction=transaction,
        amount_minor=amount_minor,
        reason=reason,
        reconcile_at=get_utc_now(),
        **columns,
    )
    db.session.add(refund)
    return refund


def submit_refund(refund: Refund) -> None:
    """Send a committed refund to the processor, which applies each reference once."""
    request = RefundRequest(
        reference=refund.id,
        payment_reference=refund.transaction_id,
        amount_minor=refund.amount_minor,
    )
    try:
        result = get_gateway().refund_payment(request)
    except GatewayRejectedError as error:
        if lock_pending_refund(refund):
            record_refund_failure(refund, error.code)
        db.session.commit()
    else:
        apply_refund_result(result)


def lock_pending_refund(refund: Refund) -> bool:
    """Lock the transaction, then `refund`, and return whether it is still pending."""
    lock_row(refund.transaction)
    lock_row(refund)
    return refund.state is RefundStatus.PENDING


def apply_refund_result(result: ProcessorRefund) -> None:
    """Move the refund forward to the state of `result`, and commit. Idempotent."""
    refund = db.session.get(Refund, result.reference)
    if refund is None:
        logger.warning("Refund %s has unknown reference %s", result.id, result.reference)
        return
    if (result.amount_minor, result.currency) != (refund.amount_minor, refund.transaction.currency):
        logger.error("The amount of %s differs from refund %s; not applied", result.id, refund.id)
        return

    if lock_pending_refund(refund):
        refund.processor_refund_id = result.id
        if result.status is RefundStatus.FAILED:
            record_refund_failure(refund, result.failure_code or "processing_error")
        elif result.status is RefundStatus.SUCCEEDED and result.settlement_amount_minor is not None:
            record_refund_success(refund, result.settlement_amount_minor)
    db.session.commit()


def record_refund_success(refund: Refund, settlement_amount_minor: int) -> None:
    transaction = refund.transaction
    transaction.refunded_minor += refund.amount_minor
    transaction.settlement_refunded_minor += settlement_amount_minor
    is_fully_refunded = transaction.refunded_minor == transaction.amount_minor
    transaction.state = (
        TransactionState.REFUNDED if is_fully_refunded else TransactionState.PARTIALLY_REFUNDED
    )
    refund.state = RefundStatus.SUCCEEDED
    refund.settlement_amount_minor = settlement_amount_minor
    refund.reconcile_at = None
    refund_succeeded.send(refund)


def record_refund_failure(refund: Refund, failure_code: str) -> None:
    refund.transaction.reserved_refund_minor -= refund.amount_minor
    refund.state = RefundStatus.FAILED
    refund.failure_code = failure_code
    refund.reconcile_at = None
    refund_failed.send(refund)
