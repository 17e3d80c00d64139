"""Totals of a filter: by day, by store and by member."""

from collections.abc import Sequence
from dataclasses import replace
from typing import Any

from sqlalchemy import Select, Subquery, func, or_, select, union_all

from wasla.database import db
from wasla.gateway.interface import RefundStatus
from wasla.payments.models import Transaction, TransactionState
from wasla.refunds.models import Refund
from wasla.reports.figures import FIGURE_NAMES, KEY_NAMES, select_payment_figures
from wasla.reports.filters import (
    TransactionFilter,
    get_day_end,
    get_day_start,
    select_filtered_transactions,
)
from wasla.reports.models import DailyTotal
from wasla.reports.queries import fetch_member_names, fetch_store_names
from wasla.team.models import Member
from wasla.team.permissions import build_scope_condition

Figures = dict[str, Any]


def calculate_totals(member: Member, filters: TransactionFilter) -> dict[str, Any]:
    """Return a ReportTotalsSchema."""
    groups = sum_groups(select_figures(member, filters), "local_date")
    days = [{"date": group["local_date"], **add_figures([group])} for group in groups]
    return {"currency": member.merchant.settlement_currency, **add_figures(groups), "days": days}


def calculate_summary(member: Member, filters: TransactionFilter) -> dict[str, Any]:
    """Return a ReportSummarySchema. One query feeds the total and both lists, so they agree."""
    groups = sum_groups(select_figures(member, filters), "store_id", "member_id")
    return {
        "currency": member.merchant.settlement_currency,
        **add_figures(groups),
        "stores": add_figures_by(groups, "store_id", fetch_store_names(member.merchant_id)),
        "members": add_figures_by(groups, "member_id", fetch_member_names(member.merchant_id)),
        "earlier_refunded_minor": sum_earlier_refunds(member, filters),
    }


def select_figures(member: Member, filters: TransactionFilter) -> Subquery:
    """Return DailyTotal rows, or one row per payment when `filters` needs a column they lack."""
    is_summed_by_day = not (filters.q or filters.customer_id or filters.source_id)
    if is_summed_by_day and filters.state is None:
        return select_daily_totals(member, filters).subquery()
    if is_summed_by_day and filters.state is TransactionState.SUCCEEDED:
        # Most payments are in this state, so subtracting the others reads far fewer rows.
        refunded_payments = (
            select_payment_figures(part, member.merchant, sign=-1)
            for state in (TransactionState.REFUNDED, TransactionState.PARTIALLY_REFUNDED)
            for part in select_filtered_transactions(member, replace(filters, state=state))
        )
        return union_all(select_daily_totals(member, filters), *refunded_payments).subquery()
    statements = select_filtered_transactions(member, filters)
    return union_all(
        *(select_payment_figures(part, member.merchant) for part in statements)
    ).subquery()


def select_daily_totals(member: Member, filters: TransactionFilter) -> Select[Any]:
    statement = select(*(getattr(DailyTotal, name) for name in KEY_NAMES + FIGURE_NAMES)).where(
        build_scope_condition(
            member, DailyTotal.merchant_id, DailyTotal.store_id, DailyTotal.member_id
        )
    )
    for column in (DailyTotal.method, DailyTotal.member_id, DailyTotal.store_id):
        if value := getattr(filters, column.key):
            statement = statement.where(column == value)
    if filters.from_date:
        statement = statement.where(DailyTotal.local_date >= filters.from_date)
    if filters.to_date:
        statement = statement.where(DailyTotal.local_date <= filters.to_date)
    return statement


def sum_groups(figures: Subquery, *key_names: str) -> list[Figures]:
    keys = [figures.c[name] for name in key_names]
    sums = [func.sum(figures.c[name]).label(name) for name in FIGURE_NAMES]
    rows = db.session.execute(
        select(*keys, *sums)
        .group_by(*keys)
        .having(func.sum(figures.c.payment_count) > 0)
        .order_by(*keys)
    )
    return [dict(row) for row in rows.mappings()]


def add_figures(groups: Sequence[Figures]) -> Figures:
    """Return the sums of `groups`, with their net. PostgreSQL's SUM gives a Decimal."""
    total = {name: sum(int(group[name]) for group in groups) for name in FIGURE_NAMES}
    total["net_minor"] = total["gross_minor"] - total["fee_minor"] - total["refunded_minor"]
    return total


def add_figures_by(groups: list[Figures], key_name: str, names: dict[Any, str]) -> list[Figures]:
    """Return one ReportGroupSchema per value of `key_name`, the highest gross first."""
    groups_by_id: dict[Any, list[Figures]] = {}
    for group in groups:
        groups_by_id.setdefault(group[key_name], []).append(group)
    totals = [
        {"id": row_id, "name": names[row_id], **add_figures(parts)}
        for row_id, parts in groups_by_id.items()
    ]
    return sorted(totals, key=lambda total: (-total["gross_minor"], total["name"]))


def sum_earlier_refunds(member: Member, filters: TransactionFilter) -> int:
    """Return the amount refunded within the date range for payments taken before it."""
    if filters.from_date is None:
        return 0
    start = get_day_start(member.merchant, filters.from_date)
    refunds = select(Refund.settlement_amount_minor).where(
        Refund.merchant_id == member.merchant_id,
        Refund.state == RefundStatus.SUCCEEDED,
        Refund.created_at >= start,
    )
    if filters.to_date:
        refunds = refunds.where(Refund.created_at < get_day_end(member.merchant, filters.to_date))
    undated_filters = replace(filters, from_date=None, to_date=None)
    is_earlier_payment = [
        part.where(Transaction.id == Refund.transaction_id, Transaction.created_at < start).exists()
        for part in select_filtered_transactions(member, undated_filters)
    ]
    statement = refunds.where(or_(*is_earlier_payment))
    total = statement.with_only_columns(func.sum(Refund.settlement_amount_minor))
    return int(db.session.scalar(total) or 0)
