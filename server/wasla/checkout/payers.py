"""Which browser owns which attempt.

A cookie holds a random secret per browser and link. Its hash prefixes the idempotency key of each
attempt, so ownership commits with the attempt itself and holds when the response is lost.
"""

from dataclasses import dataclass, replace
from datetime import timedelta
from uuid import UUID

from wasla.idempotency import IdempotentRequest
from wasla.payments.models import Transaction

# How long a payer sees the result of their attempt on the link.
ATTEMPT_VISIBILITY = timedelta(days=1)


@dataclass(frozen=True)
class Payer:
    key_prefix: str
    address_hash: str
    # A successful attempt after which the payer chose "Make another payment".
    acknowledged_attempt_id: UUID | None

    def scope_request(self, unscoped: IdempotentRequest) -> IdempotentRequest:
        return replace(unscoped, idempotency_key=self.key_prefix + unscoped.idempotency_key)

    def owns_attempt(self, transaction: Transaction) -> bool:
        return (transaction.idempotency_key or "").startswith(self.key_prefix)
