from typing import Any

from wasla.auth.guards import get_current_member, get_current_user, require_member, require_user
from wasla.blueprints import Blueprint
from wasla.merchants import onboarding
from wasla.merchants.models import Merchant
from wasla.merchants.schemas import ConnectSessionSchema, MerchantCreateSchema, MerchantSchema
from wasla.team.permissions import Permission, require_permission

blueprint = Blueprint("onboarding", __name__, url_prefix="/merchant")


@blueprint.post("")
@require_user
@blueprint.arguments(MerchantCreateSchema)
@blueprint.response(201, MerchantSchema)
def create_merchant(body: dict[str, Any]) -> Merchant:
    """Create the caller's business."""
    return onboarding.create_merchant(get_current_user(), **body)


@blueprint.post("/processor/connect")
@require_member
@blueprint.response(200, ConnectSessionSchema)
def start_processor_connect() -> dict[str, str]:
    """Start or resume the processor's onboarding."""
    member = get_current_member()
    require_permission(member, Permission.OWNERSHIP)
    return onboarding.start_processor_connect(member.merchant)


@blueprint.post("/processor/sync")
@require_member
@blueprint.response(200, MerchantSchema)
def sync_processor_account() -> Merchant:
    """Read the account status from the processor."""
    member = get_current_member()
    require_permission(member, Permission.OWNERSHIP)
    onboarding.sync_processor_account(member.merchant)
    return member.merchant
