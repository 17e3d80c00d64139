"""Asks the processor about every transaction whose outcome or network cost is still unknown."""

from datetime import timedelta

from wasla.clock import get_utc_now
from wasla.due_rows import process_due_rows
from wasla.gateway.interface import get_gateway
from wasla.payments.attempts import cancel_attempt, confirm_attempt
from wasla.payments.models import Transaction, TransactionState
from wasla.payments.results import apply_balance_data, apply_payment_result

CHALLENGE_TIMEOUT = timedelta(minutes=10)
# How long the client may keep resending a payment that the processor never received. After that
# the customer may have left, so the payment is cancelled rather than charged unattended.
RESUBMISSION_TIMEOUT = timedelta(minutes=2)


def reconcile_transaction(transaction: Transaction) -> None:
    age = get_utc_now() - transaction.created_at
    if transaction.is_captured:
        if balance := get_gateway().get_balance_data(transaction.id):
            apply_balance_data(balance)
    elif transaction.state is TransactionState.REQUIRES_AUTH:
        if age >= CHALLENGE_TIMEOUT:
            cancel_attempt(transaction)
        else:
            confirm_attempt(transaction)
    elif payment := get_gateway().get_payment(transaction.id):
        apply_payment_result(payment)
    elif age >= RESUBMISSION_TIMEOUT:
        cancel_attempt(transaction)


def reconcile_due_transactions() -> None:
    process_due_rows(Transaction, Transaction.reconcile_at, reconcile_transaction)
