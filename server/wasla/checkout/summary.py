"""The items and totals that the payment page, the receipt page and the receipt email list."""

from wasla.formatting import (
    SummaryRow,
    append_percentage,
    format_amount,
    format_money,
    isolate_text,
)
from wasla.i18n import _
from wasla.money.totals import DiscountType
from wasla.payables.models import LineItem, Payable
from wasla.payments.models import Transaction


def build_item_row(item: LineItem, currency: str) -> SummaryRow:
    name = isolate_text(item.name)
    label = name if item.qty == 1 else f"{item.qty:,} × {name}"
    return SummaryRow(label, format_amount(item.total_minor, currency))


def build_summary_rows(payable: Payable, totals: Payable | Transaction) -> list[SummaryRow]:
    """`totals` is `payable` itself, or a transaction of it, which includes the payer's tip."""
    currency = totals.currency
    discount_label = _("Discount")
    if payable.discount_type is DiscountType.PERCENTAGE:
        discount_label = append_percentage(discount_label, payable.discount_value)
    adjustments = [
        (discount_label, -totals.discount_minor),
        (append_percentage(_("VAT"), payable.tax_pct), totals.tax_minor),
        (_("Tip"), totals.tip_minor),
    ]
    adjustment_rows = [
        SummaryRow(label, format_amount(amount_minor, currency))
        for label, amount_minor in adjustments
        if amount_minor
    ]
    rows = [build_item_row(item, currency) for item in payable.items]
    if adjustment_rows:
        subtotal = format_amount(totals.subtotal_minor, currency)
        rows += [SummaryRow(_("Subtotal"), subtotal, "divided" if rows else ""), *adjustment_rows]
    return [*rows, SummaryRow(_("Total"), format_money(totals.amount_minor, currency), "total")]
