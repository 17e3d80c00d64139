"""Writes DailyTotal rows."""

from functools import cache

from sqlalchemy import Engine, Insert, delete, func, insert, select

from wasla.database import build_insert, db
from wasla.merchants.models import Merchant
from wasla.payments.models import Transaction
from wasla.reports.figures import FIGURE_NAMES, KEY_NAMES, select_payment_figures
from wasla.reports.models import DailyTotal


@cache
def build_increment_statement(_engine: Engine) -> Insert:
    """Cached per engine, because building it takes longer than running it."""
    statement = build_insert(DailyTotal)
    sums = {name: getattr(DailyTotal, name) + statement.excluded[name] for name in FIGURE_NAMES}
    return statement.on_conflict_do_update(index_elements=KEY_NAMES, set_=sums)


def add_to_daily_total(transaction: Transaction, **increments: int) -> None:
    """Add `increments`, by figure name, to the row of `transaction`. The caller commits."""
    db.session.connection().execute(
        build_increment_statement(db.engine),
        {
            "merchant_id": transaction.merchant_id,
            "local_date": transaction.created_at.astimezone(transaction.merchant.time_zone).date(),
            "store_id": transaction.store_id,
            "member_id": transaction.member_id,
            "method": transaction.method,
            **dict.fromkeys(FIGURE_NAMES, 0),
            **increments,
        },
    )


def rebuild_daily_totals(merchant: Merchant) -> None:
    """Recalculate the merchant's rows from its transactions, and commit.

    For transactions that were loaded in bulk. No payment of `merchant` may change meanwhile.
    """
    transactions = select(Transaction).where(Transaction.merchant_id == merchant.id)
    payments = select_payment_figures(transactions, merchant).subquery()
    keys = [payments.c[name] for name in KEY_NAMES]
    sums = select(*keys, *(func.sum(payments.c[name]) for name in FIGURE_NAMES)).group_by(*keys)
    db.session.execute(delete(DailyTotal).where(DailyTotal.merchant_id == merchant.id))
    db.session.execute(insert(DailyTotal).from_select(KEY_NAMES + FIGURE_NAMES, sums))
    db.session.commit()
