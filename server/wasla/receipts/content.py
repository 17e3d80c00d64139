"""What the receipt page and the receipt email both state."""

from sqlalchemy import select

from wasla.checkout.wording import describe_card, describe_payable
from wasla.database import db
from wasla.formatting import SummaryRow, format_date, format_date_time, format_money, isolate_text
from wasla.gateway.interface import RefundStatus
from wasla.i18n import _
from wasla.payments.models import Transaction
from wasla.refunds.models import Refund


def build_receipt_heading(transaction: Transaction) -> str:
    if not transaction.title:
        return _("Receipt")
    return " · ".join([_("Receipt"), isolate_text(describe_payable(transaction.source))])


def build_payment_rows(transaction: Transaction) -> list[SummaryRow]:
    paid_at = transaction.captured_at or transaction.created_at
    return [
        SummaryRow(_("Paid on"), format_date_time(paid_at, transaction.merchant.time_zone)),
        SummaryRow(_("Paid with"), isolate_text(describe_card(transaction))),
        SummaryRow(_("Reference"), transaction.id.hex[:8].upper()),
    ]


def build_refund_rows(transaction: Transaction) -> list[SummaryRow]:
    """Return a row for each succeeded or pending refund."""
    refunds = db.session.scalars(
        select(Refund)
        .where(Refund.transaction_id == transaction.id, Refund.state != RefundStatus.FAILED)
        .order_by(Refund.created_at)
    )
    rows = []
    for refund in refunds:
        date = format_date(refund.created_at.astimezone(transaction.merchant.time_zone).date())
        is_pending = refund.state is RefundStatus.PENDING
        label = _("Refund in progress") if is_pending else _("Refunded on %(date)s", date=date)
        rows.append(SummaryRow(label, format_money(-refund.amount_minor, transaction.currency)))
    return rows
