"""The filter that the list, the totals, the summary and the export share."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, text

from wasla.database import db
from wasla.merchants.models import Merchant
from wasla.notes.models import Note
from wasla.payments.models import PaymentMethod, Transaction, TransactionState
from wasla.payments.queries import select_transactions
from wasla.reports.models import UNCOMMON_STATE_CONDITION
from wasla.search import MAX_CANDIDATE_COUNT, match_search
from wasla.team.models import Member


@dataclass(frozen=True, kw_only=True)
class TransactionFilter:
    q: str = ""
    # Inclusive, in the merchant's time zone.
    from_date: date | None = None
    to_date: date | None = None
    state: TransactionState | None = None
    method: PaymentMethod | None = None
    member_id: UUID | None = None
    store_id: UUID | None = None
    customer_id: UUID | None = None
    source_id: UUID | None = None


def get_day_start(merchant: Merchant, day: date) -> datetime:
    return datetime.combine(day, time.min, merchant.time_zone)


def get_day_end(merchant: Merchant, day: date) -> datetime:
    """Return the first instant after `day`."""
    return get_day_start(merchant, day + timedelta(days=1))


def select_filtered_transactions(
    member: Member, filters: TransactionFilter
) -> list[Select[Transaction]]:
    """Return disjoint statements that together select the member's transactions in `filters`.

    A search has two: matches in the transaction, and matches in its notes. Joined by OR, neither
    could use its index.
    """
    statement = apply_column_filters(select_transactions(member), member.merchant, filters)
    if not filters.q:
        return [statement]
    matches_own_text = match_search(Transaction, filters.q)
    return [
        statement.where(matches_own_text),
        statement.where(match_notes(member.merchant_id, filters.q), ~matches_own_text),
    ]


def apply_column_filters(
    statement: Select[Transaction], merchant: Merchant, filters: TransactionFilter
) -> Select[Transaction]:
    for column in (
        Transaction.state,
        Transaction.method,
        Transaction.member_id,
        Transaction.store_id,
        Transaction.customer_id,
        Transaction.source_id,
    ):
        if value := getattr(filters, column.key):
            statement = statement.where(column == value)
    if filters.state not in (None, TransactionState.SUCCEEDED):
        # SQLite uses a partial index only when the query repeats its condition literally.
        statement = statement.where(text(f"transactions.{UNCOMMON_STATE_CONDITION}"))
    if filters.from_date:
        start = get_day_start(merchant, filters.from_date)
        statement = statement.where(Transaction.created_at >= start)
    if filters.to_date:
        statement = statement.where(Transaction.created_at < get_day_end(merchant, filters.to_date))
    return statement


def match_notes(merchant_id: UUID, query: str) -> ColumnElement[bool]:
    """Return the condition that a note on the transaction, or on its source, matches `query`."""
    notes = select(Note.payable_id).where(
        Note.merchant_id == merchant_id, match_search(Note, query)
    )
    has_note = notes.where(
        Note.payable_id == Transaction.source_id,
        or_(Note.transaction_id.is_(None), Note.transaction_id == Transaction.id),
    ).exists()
    source_ids = db.session.scalars(notes.limit(MAX_CANDIDATE_COUNT)).all()
    if len(source_ids) == MAX_CANDIDATE_COUNT:
        return has_note
    return Transaction.source_id.in_(source_ids) & has_note
