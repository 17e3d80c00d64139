"""The emails that a capture causes. The signal is sent once, so each is queued once."""

from wasla.mail.outbox import queue_email
from wasla.payments.models import PaymentMethod, Transaction
from wasla.payments.signals import payment_captured
from wasla.receipts.emails import DUPLICATE_PAYMENT_EMAIL, LATE_PAYMENT_EMAIL, PAID_EMAIL
from wasla.receipts.service import add_receipt
from wasla.team.models import Member, Role
from wasla.team.queries import fetch_owner

PAGE_METHODS = (PaymentMethod.QR, PaymentMethod.LINK, PaymentMethod.WALLET)


@payment_captured.connect
def queue_automatic_receipt(transaction: Transaction) -> None:
    if transaction.method in PAGE_METHODS and transaction.payer_email:
        add_receipt(transaction, transaction.payer_email)


def list_recipients(transaction: Transaction) -> list[Member]:
    """The creator hears of a payment; so does the owner if it is late or the creator has left."""
    creator = transaction.member
    recipients = [creator] if creator.works_in_store(transaction.store_id) else []
    if (transaction.is_late or not recipients) and creator.role is not Role.OWNER:
        recipients.append(fetch_owner(transaction.merchant_id))
    return recipients


@payment_captured.connect
def queue_merchant_emails(transaction: Transaction) -> None:
    if transaction.is_duplicate:
        kind = DUPLICATE_PAYMENT_EMAIL
    elif transaction.is_late:
        kind = LATE_PAYMENT_EMAIL
    elif transaction.method in PAGE_METHODS and transaction.source.is_listed:
        kind = PAID_EMAIL
    else:
        return
    for member in list_recipients(transaction):
        queue_email(
            kind,
            merchant_id=transaction.merchant_id,
            resource_id=transaction.id,
            to_email=member.email,
            language=member.language,
        )
