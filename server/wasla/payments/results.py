"""Recording what the processor reports. Responses, webhooks and the reconciler all end here."""

import logging
from datetime import timedelta

from sqlalchemy.orm.exc import StaleDataError

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.gateway.interface import BalanceData, Payment, PaymentStatus
from wasla.payables.models import PayableState
from wasla.payments.models import Transaction, TransactionState
from wasla.payments.signals import balance_recorded, payment_captured

PAYOUT_DELAY = timedelta(days=2)
# Balance data normally arrives by webhook; the reconciler asks only when it has not.
BALANCE_CHECK_DELAY = timedelta(minutes=1)

logger = logging.getLogger(__name__)


def apply_payment_result(payment: Payment) -> None:
    """Move the transaction forward to the state of `payment`, and commit. Idempotent."""
    transaction = db.session.get(Transaction, payment.reference)
    if transaction is None:
        logger.warning("Payment %s has unknown reference %s", payment.id, payment.reference)
        return
    if (payment.amount_minor, payment.currency) != (transaction.amount_minor, transaction.currency):
        logger.error(
            "Payment %s is for %s %s but transaction %s is for %s %s; the result is not applied",
            *(payment.id, payment.amount_minor, payment.currency),
            *(transaction.id, transaction.amount_minor, transaction.currency),
        )
        return

    try:
        record_result(transaction, payment)
    except StaleDataError:  # A concurrent request changed the state of either row.
        db.session.rollback()
        lock_row(transaction.source)
        lock_row(transaction)
        record_result(transaction, payment)


def record_result(transaction: Transaction, payment: Payment) -> None:
    """Needs no lock: it decides by the states of `transaction` and its source, both guarded."""
    if payment.status is PaymentStatus.SUCCEEDED and not transaction.is_captured:
        record_processor_details(transaction, payment)
        record_capture(transaction, payment)
    elif transaction.is_live:
        record_processor_details(transaction, payment)
        if payment.status is PaymentStatus.FAILED:
            record_failure(transaction, payment.failure_code or "processing_error")
        elif payment.status is PaymentStatus.REQUIRES_AUTH:
            transaction.state = TransactionState.REQUIRES_AUTH
            transaction.challenge_url = payment.challenge_url
    db.session.commit()


def record_processor_details(transaction: Transaction, payment: Payment) -> None:
    if payment.last4 and not transaction.last4:
        transaction.search_text += f" {payment.last4}"
    transaction.processor_payment_id = payment.id
    transaction.card_brand = payment.card_brand
    transaction.last4 = payment.last4
    transaction.wallet = payment.wallet
    transaction.payment_token = None
    transaction.submitting_until = None


def record_capture(transaction: Transaction, payment: Payment) -> None:
    source, now = transaction.source, get_utc_now()
    has_failed = transaction.state is TransactionState.FAILED
    transaction.is_duplicate = source.state is PayableState.PAID
    transaction.is_late = has_failed or not source.accepts_payment
    transaction.state = TransactionState.SUCCEEDED
    transaction.failure_code = None
    transaction.challenge_url = None
    transaction.captured_at = now
    transaction.settlement_amount_minor = payment.settlement_amount_minor
    if not transaction.is_duplicate:  # A duplicate is not a sale, so it adds no tip or VAT.
        transaction.settlement_tip_minor = transaction.convert_to_settlement(transaction.tip_minor)
        transaction.settlement_tax_minor = transaction.convert_to_settlement(transaction.tax_minor)
    transaction.settlement_known_fee_minor = transaction.convert_to_settlement(
        transaction.fee_minor + transaction.fx_fee_minor
    )
    local_date = now.astimezone(transaction.merchant.time_zone).date()
    transaction.expected_payout_date = local_date + PAYOUT_DELAY
    transaction.reconcile_at = now + BALANCE_CHECK_DELAY
    if source.single_use and not transaction.is_duplicate:
        source.state = PayableState.PAID
        source.paid_at = now
    db.session.flush()  # Locks the source, then the transaction, before a receiver locks any row.
    payment_captured.send(transaction)


def record_failure(transaction: Transaction, failure_code: str) -> None:
    transaction.state = TransactionState.FAILED
    transaction.failure_code = failure_code
    transaction.challenge_url = None
    transaction.payment_token = None
    transaction.reconcile_at = None


def fail_unsubmitted_payment(transaction: Transaction, failure_code: str) -> None:
    """Fail a transaction for which the processor has guaranteed that no payment exists."""
    lock_row(transaction)
    if transaction.is_live:
        record_failure(transaction, failure_code)
    db.session.commit()


def apply_balance_data(balance: BalanceData) -> None:
    """Store the network cost and the net, and commit. Idempotent.

    Balance data that precedes the capture is ignored; the reconciler fetches it afterwards.
    """
    transaction = db.session.get(Transaction, balance.reference)
    if transaction is None:
        return
    lock_row(transaction)
    if transaction.settlement_amount_minor is not None and transaction.network_cost_minor is None:
        fees_minor = transaction.fee_minor + transaction.fx_fee_minor + balance.network_cost_minor
        transaction.network_cost_minor = balance.network_cost_minor
        transaction.net_minor = transaction.amount_minor - fees_minor
        transaction.settlement_fee_minor = balance.settlement_fee_minor
        transaction.settlement_net_minor = (
            transaction.settlement_amount_minor - balance.settlement_fee_minor
        )
        if balance.expected_payout_date:
            transaction.expected_payout_date = balance.expected_payout_date
        transaction.reconcile_at = None
        balance_recorded.send(transaction)
    db.session.commit()
