"""The processor's API, with the configured faults."""

import time
from datetime import date
from uuid import UUID

from flask import Blueprint, Response, abort, request

from dev.sandbox import accounts, cards, payments, settlement
from dev.sandbox.faults import get_faults, should_inject
from dev.sandbox.json_bodies import read_body, render_json
from dev.sandbox.rates import RATES_PER_USD
from dev.sandbox.records import PaymentRecord, PayoutRecord
from dev.sandbox.store import open_store
from dev.settings import PROCESSOR_PUBLISHABLE_KEY, PROCESSOR_SECRET_KEY
from wasla.gateway.interface import (
    BankDetails,
    ConnectRequest,
    CurrencyRate,
    PaymentRequest,
    RefundRequest,
)
from wasla.limits import MAX_AMOUNT_MINOR

blueprint = Blueprint("api", __name__, url_prefix="/v1")


def is_tokenization() -> bool:
    return request.endpoint == "api.create_token"


@blueprint.before_request
def admit_request() -> None:
    key = PROCESSOR_PUBLISHABLE_KEY if is_tokenization() else PROCESSOR_SECRET_KEY
    if request.method != "OPTIONS" and request.headers.get("Authorization") != f"Bearer {key}":
        abort(401)
    if not is_tokenization() and should_inject(get_faults().dropped_request_rate):
        abort(503)


@blueprint.after_request
def finish_response(response: Response) -> Response:
    if is_tokenization():
        response.access_control_allow_origin = "*"
        response.access_control_allow_headers = ["Authorization", "Content-Type"]
        return response
    faults = get_faults()
    if should_inject(faults.response_delay_rate):
        time.sleep(faults.response_delay_seconds)
    return Response(status=504) if should_inject(faults.dropped_response_rate) else response


@blueprint.post("/tokens")
def create_token() -> Response:
    token = cards.create_token(read_body(cards.CardDetails))
    return render_json({"token": token.key, "brand": token.brand, "last4": token.last4})


@blueprint.get("/currencies")
def list_currencies() -> Response:
    return render_json(
        [
            CurrencyRate(code=code, rate_per_usd=rate, max_amount_minor=MAX_AMOUNT_MINOR)
            for code, rate in RATES_PER_USD.items()
        ]
    )


@blueprint.post("/accounts")
def connect_account() -> Response:
    return render_json(accounts.connect_account(read_body(ConnectRequest)))


@blueprint.get("/accounts/<account_id>")
def get_account(account_id: str) -> Response:
    with open_store() as store:
        return render_json(accounts.get_account_record(store, account_id).account)


@blueprint.put("/accounts/<account_id>/bank-account")
def set_bank_account(account_id: str) -> Response:
    account = accounts.set_bank_account(account_id, read_body(BankDetails))
    settlement.resend_failed_payouts(account_id)
    return render_json(account)


@blueprint.get("/accounts/<account_id>/payouts")
def list_payouts(account_id: str) -> Response:
    since = date.fromisoformat(request.args["since"])
    with open_store() as store:
        payouts = [record.payout for record in store.list_records(PayoutRecord)]
    return render_json(
        [item for item in payouts if item.account_id == account_id and item.expected_date >= since]
    )


@blueprint.post("/payments")
def create_payment() -> Response:
    return render_json(payments.create_payment(read_body(PaymentRequest)))


@blueprint.get("/payments/<uuid:reference>")
def get_payment(reference: UUID) -> Response:
    with open_store() as store:
        record = store.find_record(PaymentRecord, reference)
    return render_json(record.payment if record else None)


@blueprint.post("/payments/<uuid:reference>/confirm")
def confirm_payment(reference: UUID) -> Response:
    return render_json(payments.confirm_payment(reference))


@blueprint.post("/payments/<uuid:reference>/cancel")
def cancel_payment(reference: UUID) -> Response:
    return render_json(payments.cancel_payment(reference))


@blueprint.get("/payments/<uuid:reference>/balance")
def get_balance_data(reference: UUID) -> Response:
    with open_store() as store:
        return render_json(payments.get_payment_record(store, reference).balance)


@blueprint.post("/refunds")
def refund_payment() -> Response:
    return render_json(payments.refund_payment(read_body(RefundRequest)))
