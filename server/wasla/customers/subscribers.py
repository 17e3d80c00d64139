from wasla.customers.service import upsert_payer
from wasla.payments.models import Transaction
from wasla.payments.signals import payment_captured


@payment_captured.connect
def attach_payer(transaction: Transaction) -> None:
    """A payment that the merchant addressed to a customer stays with that customer."""
    if transaction.payer_email and transaction.customer_id is None:
        transaction.customer = upsert_payer(transaction, transaction.payer_email)
