from typing import Any

from wasla.auth.guards import get_current_member, get_current_user, require_member, require_user
from wasla.blueprints import Blueprint
from wasla.gateway.interface import BankAccount
from wasla.merchants import bank_accounts, deletion
from wasla.merchants.ownership_schemas import (
    BankAccountChangeSchema,
    BankAccountSchema,
    BankAccountStatusSchema,
    BankDetailsSchema,
    ConfirmationSchema,
    DeletionBlockersSchema,
)
from wasla.team.models import Member
from wasla.team.permissions import Permission, require_permission

blueprint = Blueprint("ownership", __name__)


def get_current_owner() -> Member:
    member = get_current_member()
    require_permission(member, Permission.OWNERSHIP)
    return member


@blueprint.get("/merchant/bank-account")
@require_member
@blueprint.response(200, BankAccountStatusSchema)
def get_bank_account() -> dict[str, BankAccount | None]:
    """Return the account that receives payouts, or null."""
    return {"bank_account": bank_accounts.get_bank_account(get_current_owner().merchant)}


@blueprint.post("/merchant/bank-account/validate")
@require_member
@blueprint.arguments(BankDetailsSchema)
@blueprint.response(200, BankAccountSchema)
def validate_bank_details(body: dict[str, Any]) -> BankAccount:
    """Check bank details without storing them, before a confirmation code is requested."""
    require_permission(get_current_member(), Permission.OWNERSHIP)
    return bank_accounts.summarize_bank_details(bank_accounts.parse_bank_details(body))


@blueprint.put("/merchant/bank-account")
@require_member
@blueprint.arguments(BankAccountChangeSchema)
@blueprint.response(200, BankAccountStatusSchema)
def change_bank_account(body: dict[str, Any]) -> dict[str, BankAccount | None]:
    """Replace the account that receives payouts. Needs a confirmation code."""
    owner = get_current_owner()
    bank_accounts.change_bank_account(owner, bank_accounts.parse_bank_details(body), body["code"])
    return {"bank_account": bank_accounts.get_bank_account(owner.merchant)}


@blueprint.get("/merchant/deletion-blockers")
@require_member
@blueprint.response(200, DeletionBlockersSchema)
def get_deletion_blockers() -> deletion.DeletionBlockers:
    """Count what must finish before the business can be deleted."""
    return deletion.count_deletion_blockers(get_current_owner().merchant)


@blueprint.post("/merchant/delete")
@require_member
@blueprint.arguments(ConfirmationSchema)
@blueprint.response(204)
def delete_merchant(body: dict[str, str]) -> None:
    """Delete the business, its records and its members' logins. Needs a confirmation code."""
    deletion.delete_merchant(get_current_owner(), body["code"])


@blueprint.delete("/me")
@require_user
@blueprint.response(204)
def delete_login() -> None:
    """Delete the caller's login. An owner deletes the business instead."""
    deletion.delete_login(get_current_user())
