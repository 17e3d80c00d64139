from wasla.gateway.interface import ProcessorRefund
from wasla.mail.outbox import queue_email
from wasla.payments.models import Transaction
from wasla.payments.signals import payment_captured, refund_succeeded
from wasla.refunds.emails import FAILED_REFUND_EMAIL, REFUND_EMAIL
from wasla.refunds.models import Refund, RefundReason
from wasla.refunds.service import apply_refund_result, reserve_refund
from wasla.refunds.signals import refund_failed
from wasla.team.queries import fetch_owner
from wasla.webhooks.service import handle_events


@handle_events(ProcessorRefund, "refund.updated")
def handle_refund_event(result: ProcessorRefund) -> None:
    apply_refund_result(result)


@payment_captured.connect
def refund_duplicate_payment(transaction: Transaction) -> None:
    if transaction.is_duplicate:
        reserve_refund(transaction, transaction.amount_minor, RefundReason.DUPLICATE)


@refund_succeeded.connect
def queue_refund_email(refund: Refund) -> None:
    transaction = refund.transaction
    if transaction.payer_email:
        queue_email(
            REFUND_EMAIL,
            merchant_id=refund.merchant_id,
            resource_id=refund.id,
            to_email=transaction.payer_email,
            language=transaction.payer_language,
        )


@refund_failed.connect
def queue_failed_refund_email(refund: Refund) -> None:
    """A refund can fail after its request has ended, and an automatic one has no request."""
    recipient = refund.creator
    if recipient is None or not recipient.works_in_store(refund.transaction.store_id):
        recipient = fetch_owner(refund.merchant_id)
    queue_email(
        FAILED_REFUND_EMAIL,
        merchant_id=refund.merchant_id,
        resource_id=refund.id,
        to_email=recipient.email,
        language=recipient.language,
    )
