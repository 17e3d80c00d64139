"""The limits against card testing. The database counts them, so a result by webhook counts too."""

import hmac
from datetime import timedelta

from flask import current_app
from sqlalchemy import ColumnElement, func, or_, select

from wasla.clock import get_utc_now
from wasla.database import db
from wasla.errors import RateLimitedError
from wasla.payables.models import Payable
from wasla.payments.models import Transaction, TransactionState

WINDOW = timedelta(minutes=10)
MAX_ATTEMPTS_PER_ADDRESS = 10
MAX_ATTEMPTS_PER_PAYABLE = 30
# A younger open challenge is not held against its link, which many people may be paying at once.
ABANDONMENT_AGE = timedelta(minutes=3)


def hash_address(address: str) -> str:
    """Keyed, because every IPv4 address can be tried against a plain hash."""
    key = current_app.config["SECRET_KEY"].encode()
    return hmac.new(key, address.encode(), "sha256").hexdigest()


def count_uncaptured_attempts(*conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(
        Transaction.created_at > get_utc_now() - WINDOW,
        Transaction.captured_at.is_(None),
        *conditions,
    )
    return db.session.scalars(statement).one()


def enforce_address_limit(address_hash: str) -> None:
    if not current_app.config["RATELIMIT_ENABLED"]:
        return
    attempt_count = count_uncaptured_attempts(Transaction.payer_address_hash == address_hash)
    if attempt_count >= MAX_ATTEMPTS_PER_ADDRESS:
        raise RateLimitedError


def enforce_payable_limit(payable: Payable) -> None:
    is_failed_or_abandoned = or_(
        Transaction.state == TransactionState.FAILED,
        Transaction.created_at <= get_utc_now() - ABANDONMENT_AGE,
    )
    attempt_count = count_uncaptured_attempts(
        Transaction.source_id == payable.id, is_failed_or_abandoned
    )
    if attempt_count >= MAX_ATTEMPTS_PER_PAYABLE:
        raise RateLimitedError
