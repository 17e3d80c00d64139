"""Which browser owns which attempt.

A cookie holds a random secret per browser and link. Its hash prefixes the idempotency key of each
attempt, so ownership commits with the attempt itself and holds when the response is lost.
"""

import hashlib
import secrets
from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from flask import Response, request

from wasla.idempotency import IdempotentRequest
from wasla.payables.models import Payable
from wasla.payments.models import Transaction

COOKIE_NAME = "payer"
# How long a payer sees the result of their attempt on the link.
ATTEMPT_VISIBILITY = timedelta(days=1)


@dataclass(frozen=True)
class Payer:
    key_prefix: str
    # A successful attempt after which the payer chose "Make another payment".
    acknowledged_attempt_id: UUID | None

    def scope_request(self, unscoped: IdempotentRequest) -> IdempotentRequest:
        return replace(unscoped, idempotency_key=self.key_prefix + unscoped.idempotency_key)

    def owns_attempt(self, transaction: Transaction) -> bool:
        return (transaction.idempotency_key or "").startswith(self.key_prefix)


def read_payer() -> Payer | None:
    secret = request.cookies.get(COOKIE_NAME)
    if not secret:
        return None
    digest = hashlib.sha256(secret.encode()).hexdigest()[:32]
    return Payer(f"payer:{digest}:", request.args.get("after", type=UUID))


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
