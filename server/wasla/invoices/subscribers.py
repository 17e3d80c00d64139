from wasla.invoices.models import Invoice
from wasla.invoices.reminders import cancel_reminders
from wasla.invoices.service import mark_invoice_viewed
from wasla.payables.models import Payable
from wasla.payables.signals import payable_opened
from wasla.payments.models import Transaction
from wasla.payments.signals import payment_captured


@payable_opened.connect
def handle_opened_invoice(payable: Payable) -> None:
    if isinstance(payable, Invoice):
        mark_invoice_viewed(payable)


@payment_captured.connect
def handle_paid_invoice(transaction: Transaction) -> None:
    if isinstance(transaction.source, Invoice):
        cancel_reminders(transaction.source)
