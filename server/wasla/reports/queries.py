from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.orm import Bundle, joinedload

from wasla.database import db
from wasla.fetching import Page, encode_cursor, fetch_one, fetch_page
from wasla.merchants.models import Store
from wasla.payables.models import Payable
from wasla.payments.models import Transaction
from wasla.payments.queries import select_transactions
from wasla.reports.filters import TransactionFilter, select_filtered_transactions
from wasla.team.models import Member


def fetch_transaction_rows(
    member: Member, filters: TransactionFilter, columns: Bundle[Any], page_query: dict[str, Any]
) -> Page[Any]:
    """Return a page of rows of `columns`, newest first. `columns` includes id and created_at."""
    pages = [
        fetch_page(statement.with_only_columns(columns), Transaction.created_at, page_query)
        for statement in select_filtered_transactions(member, filters)
    ]
    return pages[0] if len(pages) == 1 else merge_pages(pages, page_query["limit"])


def merge_pages(pages: Sequence[Page[Any]], limit: int) -> Page[Any]:
    rows: list[Row[Any]] = [row for page in pages for row in page.items]
    rows.sort(key=lambda row: (row.created_at, row.id), reverse=True)
    if len(rows) <= limit and not any(page.next_cursor for page in pages):
        return Page(rows, None)
    last_row = rows[limit - 1]
    return Page(rows[:limit], encode_cursor(last_row.created_at, last_row.id))


def fetch_transaction_detail(member: Member, transaction_id: UUID) -> Transaction:
    statement = select_transactions(member).options(
        joinedload(Transaction.store),
        joinedload(Transaction.member),
        joinedload(Transaction.source).selectinload(Payable.items),
    )
    return fetch_one(statement, transaction_id)


def fetch_store_names(merchant_id: UUID) -> dict[UUID, str]:
    stores = db.session.scalars(select(Store).filter_by(merchant_id=merchant_id))
    return {store.id: store.name for store in stores}


def fetch_member_names(merchant_id: UUID) -> dict[UUID, str]:
    """Removed members are included, because their payments remain."""
    members = db.session.scalars(select(Member).filter_by(merchant_id=merchant_id))
    return {member.id: member.display_name for member in members}
