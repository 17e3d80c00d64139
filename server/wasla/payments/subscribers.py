from wasla.gateway.interface import BalanceData, Payment
from wasla.payments.results import apply_balance_data, apply_payment_result
from wasla.webhooks.service import handle_events


@handle_events(Payment, "payment.succeeded", "payment.failed", "requires_auth")
def handle_payment_event(payment: Payment) -> None:
    apply_payment_result(payment)


@handle_events(BalanceData, "balance.available")
def handle_balance_event(balance: BalanceData) -> None:
    apply_balance_data(balance)
