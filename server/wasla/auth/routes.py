from typing import Any

from flask import current_app, g

from wasla.auth import codes, service, tokens
from wasla.auth.guards import get_current_user, require_user
from wasla.auth.models import CodePurpose
from wasla.auth.schemas import (
    CodeRequestSchema,
    CodeVerificationSchema,
    MeSchema,
    RefreshTokenSchema,
    TokenPairSchema,
)
from wasla.blueprints import Blueprint
from wasla.database import db
from wasla.limits import limiter
from wasla.merchants.queries import select_stores
from wasla.team.permissions import list_permissions

CODES_PER_EMAIL = "10 per hour"
# Carriers put many phones behind one address.
CODES_PER_ADDRESS = "120 per hour"

blueprint = Blueprint("auth", __name__)


def send_rate_limited_code(email: str, purpose: CodePurpose) -> None:
    g.code_email = email
    with limiter.limit(CODES_PER_EMAIL, key_func=lambda: g.code_email):
        codes.send_code(email, purpose)


@blueprint.post("/auth/request-code")
@limiter.limit(CODES_PER_ADDRESS)
@blueprint.doc(security=[])
@blueprint.arguments(CodeRequestSchema)
@blueprint.response(204)
def request_sign_in_code(body: dict[str, Any]) -> None:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    send_rate_limited_code(body["email"], CodePurpose.SIGN_IN)


@blueprint.post("/auth/verify")
@blueprint.doc(security=[])
@blueprint.arguments(CodeVerificationSchema)
@blueprint.response(200, TokenPairSchema)
def verify_sign_in_code(body: dict[str, Any]) -> tokens.TokenPair:
    """Exchange a sign-in code for tokens."""
    return service.sign_in(**body)


@blueprint.post("/auth/refresh")
@blueprint.doc(security=[])
@blueprint.arguments(RefreshTokenSchema)
@blueprint.response(200, TokenPairSchema)
def refresh_tokens(body: dict[str, Any]) -> tokens.TokenPair:
    """Rotate the refresh token."""
    return tokens.rotate_session(**body)


@blueprint.post("/auth/sign-out")
@blueprint.doc(security=[])
@blueprint.arguments(RefreshTokenSchema)
@blueprint.response(204)
def sign_out(body: dict[str, Any]) -> None:
    """Revoke the refresh token."""
    tokens.revoke_session(**body)


@blueprint.post("/auth/request-confirmation-code")
@require_user
@blueprint.response(204)
def request_confirmation_code() -> None:
    """Email the code that changing bank details or deleting the business requires."""
    send_rate_limited_code(get_current_user().email, CodePurpose.CONFIRMATION)


@blueprint.get("/me")
@require_user
@blueprint.response(200, MeSchema)
def get_me() -> dict[str, Any]:
    """Describe the caller. `member` and `merchant` are null before onboarding."""
    user = get_current_user()
    member = service.find_or_activate_member(user)
    return {
        "user_id": user.id,
        "email": user.email,
        "member": member,
        "merchant": member.merchant if member else None,
        "stores": db.session.scalars(select_stores(member)).all() if member else [],
        "permissions": list_permissions(member) if member else [],
        "processor": {
            "url": current_app.config["PROCESSOR_URL"],
            "publishable_key": current_app.config["PROCESSOR_PUBLISHABLE_KEY"],
        },
    }
