from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import joinedload

from wasla.clock import get_utc_now
from wasla.customers.models import Customer
from wasla.database import db
from wasla.fetching import fetch_merged_page
from wasla.invoices.dates import Recurrence, get_local_today
from wasla.invoices.models import NOT_YET_OVERDUE_STATES, Invoice
from wasla.links.models import ListedType
from wasla.notes.models import Note
from wasla.payables.models import Payable, PayableState, PayableType
from wasla.payables.queries import IS_LISTED, select_payables
from wasla.payments.models import Transaction
from wasla.payments.queries import select_transactions
from wasla.search import build_search_text, match_search, match_selected_ids
from wasla.team.models import Member

# Longer than a 3-D Secure challenge stays open, so the window includes every ordinary capture.
RECENT_PAYMENT_WINDOW = timedelta(minutes=30)
RECENT_PAYMENT_LIMIT = 20
# On SQLite each word binds up to 3 * MAX_CANDIDATE_COUNT of a statement's 32,766 parameters.
MAX_SEARCH_WORD_COUNT = 5


@dataclass(frozen=True)
class PayableSummary:
    payable: Payable
    attempt_count: int = 0
    payment_count: int = 0
    payment_total_minor: int = 0
    refunded_minor: int = 0

    @property
    def is_editable(self) -> bool:
        is_open_link = self.payable.type is PayableType.LINK and self.payable.state in (
            PayableState.ACTIVE,
            PayableState.EXPIRED,
        )
        return is_open_link and self.attempt_count == 0


@dataclass(frozen=True)
class SummaryPage:
    items: list[PayableSummary]
    next_cursor: str | None


def select_listed_payables(member: Member, listed_type: ListedType | None) -> Select[Payable]:
    """The rows of Links & Invoices that `member` may see; `listed_type` None selects both types."""
    statement = select_payables(member, Payable).where(IS_LISTED)
    if listed_type is None:
        return statement
    is_invoice = Payable.type == PayableType.INVOICE
    return statement.where(is_invoice if listed_type is ListedType.INVOICE else ~is_invoice)


def match_few_payables(member: Member, condition: ColumnElement[bool]) -> ColumnElement[bool]:
    """Match `condition` by id, since SQLite would read the whole list in search of a rare row."""
    payable_ids = select(Payable.id).where(Payable.merchant_id == member.merchant_id, condition)
    return match_selected_ids(Payable.id, payable_ids)


def list_state_conditions(member: Member, state: PayableState) -> list[ColumnElement[bool]]:
    """Return disjoint conditions that together mean `current_state == state`.

    Joined by OR, they could not be read from an index in list order.
    """
    now = get_utc_now()
    is_stored_active = Payable.state == PayableState.ACTIVE
    if state is PayableState.ACTIVE:
        return [and_(is_stored_active, or_(Payable.expires_at.is_(None), Payable.expires_at > now))]
    if state is PayableState.EXPIRED:
        has_expired = and_(is_stored_active, Payable.expires_at <= now)
        return [Payable.state == state, match_few_payables(member, has_expired)]

    is_past_due = and_(
        Payable.state.in_(NOT_YET_OVERDUE_STATES),
        Invoice.recurrence == Recurrence.NONE,
        Invoice.due_date < get_local_today(member.merchant.time_zone),
    )
    if state is PayableState.OVERDUE:
        return [Payable.state == state, match_few_payables(member, is_past_due)]
    if state in NOT_YET_OVERDUE_STATES:
        return [and_(Payable.state == state, ~is_past_due)]
    return [Payable.state == state]


def match_word(member: Member, word: str) -> ColumnElement[bool]:
    """Match `word` in a payable's own text, its customer or one of its internal notes."""
    customer_ids = select(Customer.id).where(
        Customer.merchant_id == member.merchant_id, match_search(Customer, word)
    )
    annotated_payable_ids = select(Note.payable_id).where(
        Note.merchant_id == member.merchant_id, match_search(Note, word)
    )
    return or_(
        match_search(Payable, word),
        match_selected_ids(Payable.customer_id, customer_ids),
        match_selected_ids(Payable.id, annotated_payable_ids),
    )


def summarize_payables(payables: Sequence[Payable]) -> list[PayableSummary]:
    """Count and sum the transactions of all `payables` in one query."""
    is_payment = and_(Transaction.captured_at.is_not(None), ~Transaction.is_duplicate)
    rows = db.session.execute(
        select(
            Transaction.source_id,
            func.count(),
            func.count().filter(is_payment),
            func.sum(Transaction.amount_minor).filter(is_payment),
            func.sum(Transaction.refunded_minor).filter(is_payment),
        )
        .where(Transaction.source_id.in_([payable.id for payable in payables]))
        .group_by(Transaction.source_id)
    )
    # A sum is NULL without payments, and NUMERIC on PostgreSQL.
    totals_by_id = {source_id: [int(total or 0) for total in totals] for source_id, *totals in rows}
    return [PayableSummary(payable, *totals_by_id.get(payable.id, [])) for payable in payables]


def summarize_payable(payable: Payable) -> PayableSummary:
    return summarize_payables([payable])[0]


def fetch_summary_page(
    member: Member, listed_type: ListedType | None, query: dict[str, Any]
) -> SummaryPage:
    """Return one page of Links & Invoices, newest first. `query` is a loaded LinkQuerySchema."""
    words = sorted(build_search_text(query["q"]).split(), key=len, reverse=True)
    statement = (
        select_listed_payables(member, listed_type)
        .where(*(match_word(member, word) for word in words[:MAX_SEARCH_WORD_COUNT]))
        .options(joinedload(Payable.customer))
    )
    statements = [statement]
    if query["state"]:
        conditions = list_state_conditions(member, query["state"])
        statements = [statement.where(condition) for condition in conditions]
    page = fetch_merged_page(statements, Payable.created_at, query)
    return SummaryPage(summarize_payables(page.items), page.next_cursor)


def list_recent_payments(member: Member) -> Sequence[Transaction]:
    """Return the latest captured payments of the listed payables that `member` may see."""
    is_source_listed = (
        select_listed_payables(member, None).where(Payable.id == Transaction.source_id).exists()
    )
    return db.session.scalars(
        select_transactions(member)
        .where(
            Transaction.created_at > get_utc_now() - RECENT_PAYMENT_WINDOW,
            Transaction.captured_at.is_not(None),
            ~Transaction.is_duplicate,
            is_source_listed,
        )
        .order_by(Transaction.captured_at.desc())
        .limit(RECENT_PAYMENT_LIMIT)
    ).all()
