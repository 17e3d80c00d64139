from wasla.gateway.interface import ProcessorRefund
from wasla.mail.outbox import queue_email
from wasla.payments.models import Transaction
from wasla.payments.signals import payment_captured, refund_succeeded
from wasla.refunds.emails import REFUND_EMAIL
from wasla.refunds.models import Refund, RefundReason
from wasla.refunds.service import apply_refund_result, reserve_refund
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
