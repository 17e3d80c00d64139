from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Bundle, joinedload

from wasla.database import db
from wasla.fetching import Page, fetch_merged_page, fetch_one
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
    statements = select_filtered_transactions(member, filters)
    return fetch_merged_page(
        [statement.with_only_columns(columns) for statement in statements],
        Transaction.created_at,
        page_query,
    )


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
