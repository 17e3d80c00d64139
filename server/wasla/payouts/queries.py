from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, case, false, func, select
from sqlalchemy.orm import joinedload

from wasla.database import db
from wasla.gateway.interface import PayoutStatus
from wasla.payments.models import Transaction
from wasla.payouts.models import Payout, PayoutEntry
from wasla.refunds.models import Refund
from wasla.team.models import Member
from wasla.team.permissions import Permission, list_permissions

UPCOMING_STATES = (PayoutStatus.PENDING, PayoutStatus.IN_TRANSIT)


@dataclass(frozen=True)
class PayoutSummary:
    next_payout: Payout | None
    currency: str
    # The sum of the pending and in-transit payouts.
    upcoming_minor: int
    failed_count: int


@dataclass(frozen=True)
class PayoutTotals:
    """In the payout's currency. A sum is None while one of its terms is unknown."""

    payment_count: int
    refund_count: int
    gross_minor: int | None
    fees_minor: int | None
    refunds_minor: int | None


def select_payouts(member: Member) -> Select[Payout]:
    """The base query. A payout spans every store, so a member sees all of them or none."""
    statement = select(Payout).where(Payout.merchant_id == member.merchant_id)
    return statement if Permission.PAYOUTS in list_permissions(member) else statement.where(false())


def select_entries(payout: Payout) -> Select[PayoutEntry]:
    return (
        select(PayoutEntry)
        .where(PayoutEntry.payout_id == payout.id)
        .options(
            joinedload(PayoutEntry.transaction),
            joinedload(PayoutEntry.refund).joinedload(Refund.transaction),
        )
    )


def summarize_payouts(member: Member) -> PayoutSummary:
    unpaid_payouts = db.session.scalars(
        select_payouts(member).where(Payout.state != PayoutStatus.PAID).order_by(Payout.expected_at)
    ).all()
    upcoming = [payout for payout in unpaid_payouts if payout.state in UPCOMING_STATES]
    currency = member.merchant.settlement_currency
    return PayoutSummary(
        next_payout=upcoming[0] if upcoming else None,
        currency=currency,
        upcoming_minor=sum(item.amount_minor for item in upcoming if item.currency == currency),
        failed_count=len(unpaid_payouts) - len(upcoming),
    )


def calculate_payout_totals(payout: Payout) -> PayoutTotals:
    def sum_if_known(column: Any, row_count: ColumnElement[int]) -> ColumnElement[Any]:
        return case((func.count(column) == row_count, func.coalesce(func.sum(column), 0)))

    payment_count = func.count(PayoutEntry.transaction_id)
    refund_count = func.count(PayoutEntry.refund_id)
    row = db.session.execute(
        select(
            payment_count,
            refund_count,
            sum_if_known(Transaction.settlement_amount_minor, payment_count),
            sum_if_known(Transaction.settlement_fee_minor, payment_count),
            sum_if_known(Refund.settlement_amount_minor, refund_count),
        )
        .select_from(PayoutEntry)
        .outerjoin(PayoutEntry.transaction)
        .outerjoin(PayoutEntry.refund)
        .where(PayoutEntry.payout_id == payout.id)
    ).one()
    return PayoutTotals(*row)
