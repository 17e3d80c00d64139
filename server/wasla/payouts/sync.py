"""Copies payouts from the processor.

An event only says that something changed: the values always come from `list_payouts`, so a
duplicate or reordered event cannot move a payout backwards.
"""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import InstrumentedAttribute

from wasla.clock import get_utc_now
from wasla.database import build_insert, db
from wasla.gateway.interface import PayoutStatus, ProcessorPayout, get_gateway
from wasla.merchants.models import Merchant
from wasla.merchants.onboarding import sync_processor_account
from wasla.payments.models import Transaction
from wasla.payouts.models import Payout, PayoutEntry
from wasla.refunds.models import Refund

# A bank can return a payout for some days after the processor has reported it as paid.
RETURN_PERIOD = timedelta(days=7)
# Below both databases' limit on bound parameters.
BATCH_SIZE = 1000


def reconcile_merchant(merchant: Merchant) -> None:
    """Recover from lost `account.updated` and `payout.updated` events."""
    if merchant.processor_account_id is None:
        return
    started_at = get_utc_now()
    sync_processor_account(merchant)
    sync_payouts(merchant, find_oldest_changeable_date(merchant))
    merchant.payouts_synced_at = started_at
    db.session.commit()


def find_oldest_changeable_date(merchant: Merchant) -> date:
    """Return a date before which no payout has appeared or changed since the last full sync."""
    since = ((merchant.payouts_synced_at or merchant.created_at) - RETURN_PERIOD).date()
    oldest_unpaid_date = db.session.scalar(
        select(func.min(Payout.expected_at)).where(
            Payout.merchant_id == merchant.id, Payout.state != PayoutStatus.PAID
        )
    )
    return min(since, oldest_unpaid_date or since)


def sync_payouts(merchant: Merchant, since: date) -> None:
    """Store the payouts that are expected on `since` or later."""
    db.session.commit()  # Ends any read transaction before the processor call.
    fetched_at = get_utc_now()
    for processor_payout in get_gateway().list_payouts(merchant.processor_account_id or "", since):
        store_payout(merchant, processor_payout, fetched_at)


def store_payout(merchant: Merchant, source: ProcessorPayout, fetched_at: datetime) -> None:
    """Copy `source` and commit, unless a request that started later has been stored."""
    values = {
        "amount_minor": source.amount_minor,
        "currency": source.currency,
        "state": source.status,
        "expected_at": source.expected_date,
        "failure_code": source.failure_code,
        "fetched_at": fetched_at,
    }
    payout_id = db.session.scalar(
        build_insert(Payout)
        .values(merchant_id=merchant.id, processor_payout_id=source.id, **values)
        .on_conflict_do_update(
            index_elements=["merchant_id", "processor_payout_id"],
            set_=values,
            where=Payout.fetched_at <= fetched_at,
        )
        .returning(Payout.id)
    )
    if payout_id is not None:
        for model, column, references in (
            (Transaction, PayoutEntry.transaction_id, source.payment_references),
            (Refund, PayoutEntry.refund_id, source.refund_references),
        ):
            replace_entries(merchant, payout_id, model, column, set(references))
    db.session.commit()


def split_into_batches(row_ids: set[UUID]) -> list[list[UUID]]:
    items = list(row_ids)
    return [items[start : start + BATCH_SIZE] for start in range(0, len(items), BATCH_SIZE)]


def replace_entries(
    merchant: Merchant,
    payout_id: UUID,
    model: type[Transaction | Refund],
    column: InstrumentedAttribute[UUID | None],
    references: set[UUID],
) -> None:
    """Make the payout's entries in `column` equal the merchant's `model` rows in `references`."""
    is_in_payout = PayoutEntry.payout_id == payout_id
    stored_ids = set(filter(None, db.session.scalars(select(column).where(is_in_payout))))
    for batch in split_into_batches(stored_ids - references):
        db.session.execute(delete(PayoutEntry).where(is_in_payout, column.in_(batch)))
    for batch in split_into_batches(references - stored_ids):
        rows = db.session.execute(
            select(model.id, model.created_at, model.merchant_id).where(model.id.in_(batch))
        )
        entries = [
            {"payout_id": payout_id, column.key: row_id, "created_at": created_at}
            for row_id, created_at, merchant_id in rows
            if merchant_id == merchant.id
        ]
        if entries:
            # A row that the processor has moved from another payout follows it.
            statement = build_insert(PayoutEntry).on_conflict_do_update(
                index_elements=[column], set_={"payout_id": payout_id}
            )
            db.session.execute(statement, entries)
