from typing import Any

from werkzeug.datastructures import FileStorage

from wasla.auth.guards import get_current_member, require_member, require_user
from wasla.blueprints import Blueprint
from wasla.limits import MAX_LOGO_BYTES
from wasla.merchants import logos, settings
from wasla.merchants.models import Merchant
from wasla.merchants.schemas import (
    FeeScheduleSchema,
    LogoUploadSchema,
    MerchantSchema,
    MerchantUpdateSchema,
    ProfileUpdateSchema,
    SettlementCurrencySchema,
)
from wasla.money.fees import FEE_PCT, FIXED_FEES_MINOR, FX_FEE_PCT
from wasla.team.models import Member
from wasla.team.permissions import Permission, require_permission
from wasla.team.schemas import MemberSchema
from wasla.uploads import allow_upload

blueprint = Blueprint("settings", __name__)


def get_editable_merchant() -> Merchant:
    member = get_current_member()
    require_permission(member, Permission.BUSINESS_SETTINGS)
    return member.merchant


@blueprint.patch("/merchant")
@require_member
@blueprint.arguments(MerchantUpdateSchema)
@blueprint.response(200, MerchantSchema)
def update_merchant(body: dict[str, Any]) -> Merchant:
    """Change the settings that the body names."""
    merchant = get_editable_merchant()
    settings.update_merchant(merchant, body)
    return merchant


@blueprint.get("/merchant/settlement-currency")
@require_member
@blueprint.response(200, SettlementCurrencySchema)
def get_settlement_currency() -> dict[str, Any]:
    """Return the settlement currency, and whether a payment has locked it."""
    merchant = get_editable_merchant()
    is_locked = settings.is_settlement_currency_locked(merchant)
    return {"currency": merchant.settlement_currency, "is_locked": is_locked}


@blueprint.put("/merchant/logo")
@require_member
@allow_upload(MAX_LOGO_BYTES)
@blueprint.arguments(LogoUploadSchema, location="files")
@blueprint.response(200, MerchantSchema)
def upload_logo(files: dict[str, FileStorage]) -> Merchant:
    """Replace the logo with a JPEG, PNG or WebP image of up to 5 MB."""
    merchant = get_editable_merchant()
    logos.replace_logo(merchant, files["file"].read())
    return merchant


@blueprint.delete("/merchant/logo")
@require_member
@blueprint.response(200, MerchantSchema)
def remove_logo() -> Merchant:
    """Remove the logo."""
    merchant = get_editable_merchant()
    logos.replace_logo(merchant, None)
    return merchant


@blueprint.patch("/me")
@require_member
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, MemberSchema)
def update_profile(body: dict[str, str]) -> Member:
    """Change the caller's name, or the language of their emails."""
    member = get_current_member()
    settings.update_profile(member, body)
    return member


@blueprint.get("/fees")
@require_user
@blueprint.response(200, FeeScheduleSchema)
def get_fee_schedule() -> dict[str, Any]:
    """Return the fees. A currency without a fixed fee pays the AED one converted, plus FX."""
    fixed_fees = [
        {"currency": currency, "amount_minor": amount_minor}
        for currency, amount_minor in sorted(FIXED_FEES_MINOR.items())
    ]
    return {"fee_pct": FEE_PCT, "fx_fee_pct": FX_FEE_PCT, "fixed_fees": fixed_fees}
