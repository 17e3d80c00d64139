"""Routes through which tests steer and inspect the sandbox. They are not part of the protocol."""

from uuid import UUID

from flask import Blueprint, Response, request

from dev.sandbox import accounts, events, payments, settlement
from dev.sandbox.faults import Faults, get_faults, set_faults
from dev.sandbox.json_bodies import read_body, render_json
from dev.sandbox.records import EventRecord, PaymentRecord, RefundRecord
from dev.sandbox.store import open_store
from wasla.gateway.interface import AccountStatus

blueprint = Blueprint("control", __name__, url_prefix="/sandbox")


@blueprint.put("/faults")
def replace_faults() -> Response:
    set_faults(read_body(Faults))
    return render_json(get_faults())


@blueprint.put("/accounts/<account_id>/status")
def set_account_status(account_id: str) -> Response:
    status = AccountStatus(request.json["status"])
    return render_json(accounts.update_account(account_id, status=status))


@blueprint.post("/challenges/<uuid:reference>")
def finish_challenge(reference: UUID) -> Response:
    record = payments.finish_challenge(reference, is_authenticated=request.json["is_authenticated"])
    return render_json(record.payment)


@blueprint.post("/settle")
def settle_payments() -> Response:
    """Release every network cost now, and advance payouts."""
    settlement.settle_due_payments(ignore_delay=True)
    settlement.advance_payouts()
    return Response(status=204)


@blueprint.post("/deliver-webhooks")
def deliver_webhooks() -> Response:
    events.deliver_due_events()
    return Response(status=204)


@blueprint.get("/ledger")
def get_ledger() -> Response:
    with open_store() as store:
        return render_json(
            {
                "payments": store.list_records(PaymentRecord),
                "refunds": store.list_records(RefundRecord),
                "events": store.list_records(EventRecord),
            }
        )
