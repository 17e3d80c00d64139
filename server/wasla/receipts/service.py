"""Queueing receipts."""

from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError, UnprocessableError
from wasla.i18n import _
from wasla.mail.models import EmailStatus
from wasla.mail.outbox import queue_email
from wasla.payments.models import Transaction
from wasla.receipts.models import Receipt
from wasla.receipts.queries import select_receipts

RECEIPT_EMAIL = "receipt"
# Keeps one payment from serving as a way to send unlimited email.
MAX_RECEIPT_COUNT = 20


def add_receipt(transaction: Transaction, to_email: str) -> Receipt:
    """Add a receipt and its outbox row to the caller's transaction."""
    email = queue_email(
        RECEIPT_EMAIL,
        merchant_id=transaction.merchant_id,
        resource_id=transaction.id,
        to_email=to_email,
        language=transaction.payer_language,
    )
    receipt = Receipt(
        merchant_id=transaction.merchant_id, transaction_id=transaction.id, email=email
    )
    db.session.add(receipt)
    return receipt


def send_receipt(transaction: Transaction, to_email: str | None) -> Receipt:
    """Queue a receipt to `to_email`, by default the payer's or the customer's address.

    A receipt that is still queued for that address is returned instead, so a retry sends nothing.
    """
    lock_row(transaction)
    if not transaction.is_captured:
        raise ConflictError("not_captured", _("Only a successful payment has a receipt."))
    customer = transaction.customer
    to_email = to_email or transaction.payer_email or (customer.email if customer else None)
    if to_email is None:
        raise FieldError("toEmail", _("Enter the email address to send the receipt to."))

    receipts = db.session.scalars(select_receipts(transaction)).all()
    for receipt in receipts:
        if (receipt.email.to_email, receipt.email.status) == (to_email, EmailStatus.QUEUED):
            db.session.commit()
            return receipt
    if len(receipts) >= MAX_RECEIPT_COUNT:
        message = _(
            "A receipt can be emailed up to %(limit)s times. Share its link instead.",
            limit=MAX_RECEIPT_COUNT,
        )
        raise UnprocessableError("too_many_receipts", message)
    receipt = add_receipt(transaction, to_email)
    db.session.commit()
    return receipt
