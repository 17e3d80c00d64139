"""Keeps DailyTotal equal to the sums of `figures.PAYMENT_FIGURES`."""

from wasla.payments.models import Transaction
from wasla.payments.signals import balance_recorded, payment_captured, refund_succeeded
from wasla.refunds.models import Refund
from wasla.reports.daily_totals import add_to_daily_total


@payment_captured.connect
def add_captured_payment(transaction: Transaction) -> None:
    add_to_daily_total(
        transaction,
        payment_count=1,
        pending_count=1,
        gross_minor=transaction.settlement_amount_minor or 0,
        fee_minor=transaction.settlement_known_fee_minor,
        tip_minor=transaction.settlement_tip_minor,
        tax_minor=transaction.settlement_tax_minor,
    )


@balance_recorded.connect
def add_network_cost(transaction: Transaction) -> None:
    total_fee_minor = transaction.settlement_fee_minor or 0
    added_fee_minor = total_fee_minor - transaction.settlement_known_fee_minor
    add_to_daily_total(transaction, pending_count=-1, fee_minor=added_fee_minor)


@refund_succeeded.connect
def add_refund(refund: Refund) -> None:
    add_to_daily_total(refund.transaction, refunded_minor=refund.settlement_amount_minor or 0)
