"""The cookie that identifies a Payer."""

import hashlib
import secrets
from uuid import UUID

from flask import Response, request

from wasla.checkout.attempt_limits import hash_address
from wasla.checkout.payers import ATTEMPT_VISIBILITY, Payer
from wasla.payables.models import Payable

COOKIE_NAME = "payer"


def read_payer() -> Payer | None:
    secret = request.cookies.get(COOKIE_NAME)
    if not secret:
        return None
    digest = hashlib.sha256(secret.encode()).hexdigest()[:32]
    return Payer(
        key_prefix=f"payer:{digest}:",
        address_hash=hash_address(request.remote_addr or ""),
        acknowledged_attempt_id=request.args.get("after", type=UUID),
    )


def set_payer_cookie(response: Response, payable: Payable) -> None:
    """The cookie outlives the attempts' visibility, so it cannot expire during a payment."""
    response.set_cookie(
        COOKIE_NAME,
        request.cookies.get(COOKIE_NAME) or secrets.token_urlsafe(16),
        max_age=ATTEMPT_VISIBILITY * 30,
        path=f"/p/{payable.token}",
        secure=payable.url.startswith("https:"),
        httponly=True,
        samesite="Lax",
    )
