from sqlalchemy import select

from wasla.checkout.payers import ATTEMPT_VISIBILITY, Payer
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.payables.models import Payable
from wasla.payments.models import Transaction


def find_current_attempt(payable: Payable, payer: Payer) -> Transaction | None:
    """Return the payer's latest recent attempt, unless it succeeded and they have moved on."""
    attempt = db.session.scalar(
        select(Transaction)
        .where(
            Transaction.source_id == payable.id,
            Transaction.created_at > get_utc_now() - ATTEMPT_VISIBILITY,
            Transaction.idempotency_key.startswith(payer.key_prefix),
        )
        .order_by(Transaction.created_at.desc())
        .limit(1)
    )
    if attempt and attempt.is_captured and attempt.id == payer.acknowledged_attempt_id:
        return None
    return attempt
