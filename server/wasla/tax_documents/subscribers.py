"""A duplicate payment is not a sale, so neither it nor its refund gets a document."""

from wasla.payables.models import PayableType
from wasla.payments.models import Transaction
from wasla.payments.signals import payment_captured, refund_succeeded
from wasla.refunds.models import Refund
from wasla.tax_documents.service import issue_credit_note, issue_receipt_document


@payment_captured.connect
def handle_captured_payment(transaction: Transaction) -> None:
    has_invoice = transaction.source_type is PayableType.INVOICE
    if transaction.merchant.tax_number and not has_invoice and not transaction.is_duplicate:
        issue_receipt_document(transaction)


@refund_succeeded.connect
def handle_succeeded_refund(refund: Refund) -> None:
    if not refund.transaction.is_duplicate:
        issue_credit_note(refund)
