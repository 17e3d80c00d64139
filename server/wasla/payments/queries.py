from uuid import UUID

from sqlalchemy import Select, select

from wasla.database import db
from wasla.payments.models import LIVE_STATES, Transaction
from wasla.team.models import Member
from wasla.team.permissions import build_scope_condition


def select_transactions(member: Member) -> Select[Transaction]:
    """The base query: the transactions that `member` may see."""
    return select(Transaction).where(
        build_scope_condition(
            member, Transaction.merchant_id, Transaction.store_id, Transaction.member_id
        )
    )


def find_live_attempt(payable_id: UUID) -> Transaction | None:
    return db.session.scalar(
        select(Transaction)
        .where(Transaction.source_id == payable_id, Transaction.state.in_(LIVE_STATES))
        .limit(1)
    )


def find_deciding_attempt(payable_id: UUID) -> Transaction | None:
    """Return the attempt that paid a single-use payable, or else its latest attempt."""
    return db.session.scalar(
        select(Transaction)
        .where(Transaction.source_id == payable_id)
        .order_by(Transaction.captured_at.nulls_last(), Transaction.created_at.desc())
        .limit(1)
    )
