"""The limits against card testing.

An attempt counts from its start until it succeeds, because a payer who abandons a 3-D Secure
challenge never fetches its failure.
"""

from contextlib import suppress
from datetime import timedelta

from flask import Response, request
from flask_limiter import RateLimitExceeded

from wasla.checkout.cookies import read_payer
from wasla.checkout.queries import count_unsuccessful_attempts, has_attempt_with_key
from wasla.clock import get_utc_now
from wasla.errors import RateLimitedError
from wasla.limits import limiter
from wasla.payables.models import Payable
from wasla.payables.queries import find_payable_by_token
from wasla.payments.models import LIVE_STATES, Transaction, TransactionState

WINDOW_MINUTES = 10
WINDOW = timedelta(minutes=WINDOW_MINUTES)
MAX_ATTEMPTS_PER_PAYABLE = 30
ADDRESS_LIMIT = f"10 per {WINDOW_MINUTES} minutes"
ADDRESS_SCOPE = "payment-failures"
RELEASE_LIMIT = f"1 per {WINDOW_MINUTES} minutes"
RELEASE_SCOPE = "payment-releases"


def get_path_argument(name: str) -> str:
    return str((request.view_args or {})[name])


def is_replay() -> bool:
    """A repeated request charges nothing new, and must learn its outcome even past a limit."""
    payable, payer = find_payable_by_token(get_path_argument("token")), read_payer()
    key = request.headers.get("Idempotency-Key", "")
    if payable is None or payer is None or not key.isprintable():
        return False
    return has_attempt_with_key(payable, payer.key_prefix + key)


def reports_unsuccessful_attempt(response: Response) -> bool:
    return (response.json or {}).get("state") in (TransactionState.FAILED, *LIVE_STATES)


limit_attempts_per_address = limiter.shared_limit(
    ADDRESS_LIMIT, ADDRESS_SCOPE, deduct_when=reports_unsuccessful_attempt, exempt_when=is_replay
)


def release_successful_attempt(attempt: Transaction) -> None:
    """Subtract `attempt`, which the request's path names, from the address's count, once."""
    if not attempt.is_captured or attempt.created_at <= get_utc_now() - WINDOW:
        return
    with (
        suppress(RateLimitExceeded),
        limiter.shared_limit(
            RELEASE_LIMIT, RELEASE_SCOPE, key_func=lambda: get_path_argument("attempt_id")
        ),
        limiter.shared_limit(ADDRESS_LIMIT, ADDRESS_SCOPE, cost=-1),
    ):
        pass


def enforce_payable_limit(payable: Payable) -> None:
    """Counted in the database, so that it covers results that arrive by webhook."""
    if count_unsuccessful_attempts(payable, get_utc_now() - WINDOW) >= MAX_ATTEMPTS_PER_PAYABLE:
        raise RateLimitedError
