"""What one captured payment adds to a report. Every amount is in the settlement currency."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    Interval,
    Select,
    case,
    func,
    literal,
    literal_column,
)

from wasla.database import is_sqlite
from wasla.merchants.models import Merchant
from wasla.payments.models import Transaction

# Until the network cost arrives, a payment's fee is the part that is known.
REPORTED_FEE = func.coalesce(
    Transaction.settlement_fee_minor, Transaction.settlement_known_fee_minor
)

# The keys are columns of DailyTotal.
PAYMENT_FIGURES: dict[str, Any] = {
    "payment_count": literal_column("1", Integer),
    "pending_count": case((Transaction.settlement_fee_minor.is_(None), 1), else_=0),
    "gross_minor": Transaction.settlement_amount_minor,
    "fee_minor": REPORTED_FEE,
    "refunded_minor": Transaction.settlement_refunded_minor,
    "tip_minor": Transaction.settlement_tip_minor,
    "tax_minor": Transaction.settlement_tax_minor,
}
FIGURE_NAMES = tuple(PAYMENT_FIGURES)
KEY_NAMES = ("merchant_id", "local_date", "store_id", "member_id", "method")


def select_payment_figures(
    statement: Select[Transaction], merchant: Merchant, sign: int = 1
) -> Select[Any]:
    """Return one row, shaped like a DailyTotal, per captured payment of `statement`."""
    return statement.where(Transaction.captured_at.is_not(None)).with_only_columns(
        Transaction.merchant_id,
        build_local_date(merchant.utc_offset_minutes).label("local_date"),
        Transaction.store_id,
        Transaction.member_id,
        Transaction.method,
        *((expression * sign).label(name) for name, expression in PAYMENT_FIGURES.items()),
    )


def build_local_date(utc_offset_minutes: int) -> ColumnElement[date]:
    if is_sqlite():
        return func.date(Transaction.created_at, f"{utc_offset_minutes} minutes", type_=Date)
    utc_offset = literal(timedelta(minutes=utc_offset_minutes), Interval)
    return func.date(Transaction.created_at + utc_offset, type_=Date)
