"""What customers owe on the invoices in a member's scope, in the settlement currency."""

from dataclasses import dataclass

from sqlalchemy import func

from wasla.database import db
from wasla.invoices.dates import Recurrence, get_local_today
from wasla.invoices.models import Invoice
from wasla.money.arithmetic import convert_amount
from wasla.payables.models import OPEN_STATES
from wasla.payables.queries import select_payables
from wasla.rates.service import get_rates, is_supported_currency
from wasla.team.models import Member


@dataclass
class InvoiceTotals:
    currency: str
    # Includes the overdue invoices.
    outstanding_minor: int = 0
    outstanding_count: int = 0
    overdue_minor: int = 0
    overdue_count: int = 0
    is_indicative: bool = False
    unconverted_count: int = 0


def calculate_invoice_totals(member: Member) -> InvoiceTotals:
    rates = get_rates()
    totals = InvoiceTotals(member.merchant.settlement_currency)
    is_overdue = Invoice.due_date < get_local_today(member.merchant.time_zone)
    rows = db.session.execute(
        select_payables(member, Invoice)
        .with_only_columns(
            Invoice.currency,
            func.sum(Invoice.amount_minor),
            func.count(),
            func.coalesce(func.sum(Invoice.amount_minor).filter(is_overdue), 0),
            func.count().filter(is_overdue),
        )
        .where(
            Invoice.due_date.is_not(None),
            Invoice.state.in_(OPEN_STATES),
            Invoice.recurrence == Recurrence.NONE,
        )
        .group_by(Invoice.currency)
    )
    for currency, amount_minor, invoice_count, overdue_minor, overdue_count in rows:
        if not is_supported_currency(currency):  # Withdrawn since Send, so its rate is stale.
            totals.unconverted_count += invoice_count
            continue
        conversion = (currency, totals.currency, rates)
        totals.outstanding_minor += convert_amount(int(amount_minor), *conversion)
        totals.outstanding_count += invoice_count
        totals.overdue_minor += convert_amount(int(overdue_minor), *conversion)
        totals.overdue_count += overdue_count
        totals.is_indicative |= currency != totals.currency
    return totals
