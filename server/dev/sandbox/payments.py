"""Payments, 3-D Secure challenges and refunds."""

from dataclasses import replace
from uuid import UUID, uuid4

from flask import current_app

from dev.sandbox.accounts import get_account_record
from dev.sandbox.events import queue_event
from dev.sandbox.rates import RATES_PER_USD
from dev.sandbox.records import CancellationRecord, PaymentRecord, RefundRecord, TokenRecord
from dev.sandbox.store import Store, open_store
from wasla.clock import get_utc_now
from wasla.gateway.interface import (
    AccountStatus,
    GatewayRejectedError,
    Payment,
    PaymentRequest,
    PaymentStatus,
    ProcessorRefund,
    RefundRequest,
    RefundStatus,
)
from wasla.money.arithmetic import convert_amount, divide_half_up


def get_payment_record(store: Store, reference: UUID) -> PaymentRecord:
    record = store.find_record(PaymentRecord, reference)
    if record is None:
        raise GatewayRejectedError("unknown_payment")
    return record


def set_outcome(store: Store, record: PaymentRecord, outcome: str) -> None:
    """`outcome` is "succeeded", "requires_auth" or a failure code."""
    request, payment = record.request, replace(record.payment, challenge_url=None)
    if outcome == "succeeded":
        settlement_amount_minor = convert_amount(
            request.amount_minor, request.currency, request.settlement_currency, RATES_PER_USD
        )
        record.captured_at = get_utc_now()
        record.payment = replace(
            payment, status=PaymentStatus.SUCCEEDED, settlement_amount_minor=settlement_amount_minor
        )
        event_type = "payment.succeeded"
    elif outcome == "requires_auth":
        url = f"{current_app.config['BASE_URL']}/challenges/{request.reference}"
        record.payment = replace(payment, status=PaymentStatus.REQUIRES_AUTH, challenge_url=url)
        event_type = "requires_auth"
    else:
        record.payment = replace(payment, status=PaymentStatus.FAILED, failure_code=outcome)
        event_type = "payment.failed"
    store.save_record(record)
    queue_event(store, event_type, record.payment)


def create_payment(request: PaymentRequest) -> Payment:
    with open_store() as store:
        if record := store.find_record(PaymentRecord, request.reference):
            return record.payment
        if store.find_record(CancellationRecord, request.reference):
            raise GatewayRejectedError("cancelled")
        account = get_account_record(store, request.account_id).account
        if account.status is not AccountStatus.ENABLED:
            raise GatewayRejectedError("account_not_enabled")
        token = store.find_record(TokenRecord, request.payment_token)
        if token is None or token.is_used or token.expires_at <= get_utc_now():
            raise GatewayRejectedError("invalid_token")

        token.is_used = True
        store.save_record(token)
        payment = Payment(
            id=f"pay_{uuid4().hex}",
            reference=request.reference,
            status=PaymentStatus.PENDING,
            amount_minor=request.amount_minor,
            currency=request.currency,
            card_brand=token.brand,
            last4=token.last4,
            wallet=token.wallet,
        )
        record = PaymentRecord(key=str(request.reference), request=request, payment=payment)
        set_outcome(store, record, token.outcome)
        return record.payment


def finish_challenge(reference: UUID, *, is_authenticated: bool) -> PaymentRecord:
    with open_store() as store:
        record = get_payment_record(store, reference)
        if record.payment.status is PaymentStatus.REQUIRES_AUTH:
            record.is_authenticated = is_authenticated
            store.save_record(record)
            if not is_authenticated:
                set_outcome(store, record, "authentication_failed")
        return record


def confirm_payment(reference: UUID) -> Payment:
    with open_store() as store:
        record = get_payment_record(store, reference)
        if record.payment.status is PaymentStatus.REQUIRES_AUTH and record.is_authenticated:
            set_outcome(store, record, "succeeded")
        return record.payment


def cancel_payment(reference: UUID) -> Payment | None:
    with open_store() as store:
        record = store.find_record(PaymentRecord, reference)
        if record is None:
            store.save_record(CancellationRecord(key=str(reference)))
            return None
        if record.payment.status is PaymentStatus.REQUIRES_AUTH:
            set_outcome(store, record, "authentication_failed")
        return record.payment


def refund_payment(request: RefundRequest) -> ProcessorRefund:
    with open_store() as store:
        if refund_record := store.find_record(RefundRecord, request.reference):
            return refund_record.refund
        record = get_payment_record(store, request.payment_reference)
        payment = record.payment
        if payment.settlement_amount_minor is None:
            raise GatewayRejectedError("payment_not_captured")
        if record.refunded_minor + request.amount_minor > payment.amount_minor:
            raise GatewayRejectedError("refund_exceeds_payment")

        # Converting the running total makes a full set of refunds equal the settlement amount.
        record.refunded_minor += request.amount_minor
        settlement_total_minor = divide_half_up(
            payment.settlement_amount_minor * record.refunded_minor, payment.amount_minor
        )
        refund = ProcessorRefund(
            id=f"re_{uuid4().hex}",
            reference=request.reference,
            status=RefundStatus.SUCCEEDED,
            amount_minor=request.amount_minor,
            currency=payment.currency,
            settlement_amount_minor=settlement_total_minor - record.settlement_refunded_minor,
        )
        record.settlement_refunded_minor = settlement_total_minor
        store.save_record(record)
        store.save_record(
            RefundRecord(
                key=str(request.reference),
                request=request,
                refund=refund,
                account_id=record.request.account_id,
            )
        )
        queue_event(store, "refund.updated", refund)
        return refund
