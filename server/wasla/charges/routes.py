from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.charges import service
from wasla.charges.schemas import ChargeAttemptSchema, ChargeCreateSchema, ChargeSchema
from wasla.fetching import fetch_one
from wasla.idempotency import IDEMPOTENCY_KEY_PARAMETER, read_idempotent_request
from wasla.payables.models import Charge
from wasla.payables.queries import select_payables
from wasla.payments import attempts
from wasla.payments.queries import find_live_attempt

blueprint = Blueprint("charges", __name__, url_prefix="/charges")


def fetch_charge(charge_id: UUID) -> Charge:
    return fetch_one(select_payables(get_current_member(), Charge), charge_id)


@blueprint.post("")
@require_member
@blueprint.doc(parameters=[IDEMPOTENCY_KEY_PARAMETER])
@blueprint.arguments(ChargeCreateSchema)
@blueprint.response(201, ChargeSchema)
def create_charge(body: dict[str, Any]) -> service.ChargeStatus:
    """Create a charge. While its transaction is `pending`, repeat the request with the same key."""
    return service.create_charge(get_current_member(), body, read_idempotent_request(body))


@blueprint.get("/<uuid:charge_id>")
@require_member
@blueprint.response(200, ChargeSchema)
def get_charge(charge_id: UUID) -> service.ChargeStatus:
    """Return the live status of a charge."""
    return service.get_charge_status(fetch_charge(charge_id))


@blueprint.post("/<uuid:charge_id>/attempts")
@require_member
@blueprint.doc(parameters=[IDEMPOTENCY_KEY_PARAMETER])
@blueprint.arguments(ChargeAttemptSchema)
@blueprint.response(200, ChargeSchema)
def retry_charge(body: dict[str, Any], charge_id: UUID) -> service.ChargeStatus:
    """Try another card or method. A charge that is already paid comes back unchanged."""
    return service.retry_charge(fetch_charge(charge_id), body, read_idempotent_request(body))


@blueprint.post("/<uuid:charge_id>/confirm")
@require_member
@blueprint.response(200, ChargeSchema)
def confirm_charge(charge_id: UUID) -> service.ChargeStatus:
    """Fetch the outcome after the 3-D Secure sheet has closed."""
    charge = fetch_charge(charge_id)
    if transaction := find_live_attempt(charge.id):
        attempts.confirm_attempt(transaction)
    return service.get_charge_status(charge)


@blueprint.post("/<uuid:charge_id>/cancel-attempt")
@require_member
@blueprint.response(200, ChargeSchema)
def cancel_charge_attempt(charge_id: UUID) -> service.ChargeStatus:
    """Cancel the attempt that is under way. The charge stays payable."""
    charge = fetch_charge(charge_id)
    if transaction := find_live_attempt(charge.id):
        attempts.cancel_attempt(transaction)
    return service.get_charge_status(charge)
