from typing import Any
from uuid import UUID

from flask import request

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page, PageQuerySchema, build_page_schema, fetch_one, fetch_page
from wasla.limits import limiter
from wasla.team import service
from wasla.team.models import Member
from wasla.team.permissions import Permission, require_permission
from wasla.team.queries import select_members
from wasla.team.schemas import InvitationSchema, MemberSchema, MemberUpdateSchema

# Each invitation emails an address that has not asked for it.
INVITATIONS_PER_MERCHANT = "100 per hour"
RESENDS_PER_MEMBER = "5 per hour"

blueprint = Blueprint("members", __name__, url_prefix="/members")


def get_merchant_key() -> str:
    return str(get_current_member().merchant_id)


def get_invitation_key() -> str:
    return str((request.view_args or {})["member_id"])


def fetch_member(member_id: UUID) -> Member:
    return fetch_one(select_members(get_current_member()), member_id)


@blueprint.get("")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(MemberSchema))
def list_members(query: dict[str, Any]) -> Page[Member]:
    """List active and invited members, oldest first."""
    actor = get_current_member()
    require_permission(actor, Permission.TEAM)
    return fetch_page(select_members(actor), Member.created_at, query, descending=False)


@blueprint.post("")
@require_member
@blueprint.arguments(InvitationSchema)
@blueprint.response(201, MemberSchema)
def invite_member(body: dict[str, Any]) -> Member:
    """Email an invitation. The person joins by signing in."""
    actor = get_current_member()
    require_permission(actor, Permission.TEAM)
    with limiter.limit(INVITATIONS_PER_MERCHANT, key_func=get_merchant_key):
        return service.invite_member(actor, **body)


@blueprint.patch("/<uuid:member_id>")
@require_member
@blueprint.arguments(MemberUpdateSchema)
@blueprint.response(200, MemberSchema)
def update_member(body: dict[str, Any], member_id: UUID) -> Member:
    """Change a member's name, role or stores."""
    return service.update_member(get_current_member(), fetch_member(member_id), body)


@blueprint.delete("/<uuid:member_id>")
@require_member
@blueprint.response(204)
def remove_member(member_id: UUID) -> None:
    """Remove a member, or revoke an invitation."""
    service.remove_member(get_current_member(), fetch_member(member_id))


@blueprint.post("/<uuid:member_id>/resend")
@require_member
@blueprint.response(204)
def resend_invitation(member_id: UUID) -> None:
    """Email the invitation again."""
    member = fetch_member(member_id)
    with limiter.limit(RESENDS_PER_MEMBER, key_func=get_invitation_key):
        service.resend_invitation(get_current_member(), member)


@blueprint.post("/me/leave")
@require_member
@blueprint.response(204)
def leave_business() -> None:
    """Leave the business. The caller stays signed in, without one."""
    service.leave_business(get_current_member())
