"""The CSV file of a filter, produced in batches so that memory use is constant."""

import csv
import io
import re
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import Row
from sqlalchemy.orm import Bundle

from wasla.database import db
from wasla.i18n import _
from wasla.money.currencies import EXPONENTS
from wasla.payments.models import PaymentMethod, Transaction, TransactionState
from wasla.reports.figures import REPORTED_FEE
from wasla.reports.filters import TransactionFilter
from wasla.reports.queries import fetch_member_names, fetch_store_names, fetch_transaction_rows
from wasla.team.models import Member

BATCH_ROW_COUNT = 1000
# Without it, Excel reads the file in the computer's legacy code page.
BYTE_ORDER_MARK = "\ufeff"
# Excel with Arabic regional settings also starts a cell after a semicolon or a line break.
FORMULA_START = re.compile(r"(^|[;\t\r\n])(?=[\s\"]*[=+\-@])")

EXPORT_COLUMNS: Bundle[Any] = Bundle(
    "row",
    Transaction.id,
    Transaction.created_at,
    Transaction.state,
    Transaction.method,
    Transaction.title,
    Transaction.payer_name,
    Transaction.payer_email,
    Transaction.card_brand,
    Transaction.last4,
    Transaction.store_id,
    Transaction.member_id,
    Transaction.failure_code,
    Transaction.currency,
    Transaction.amount_minor,
    Transaction.discount_minor,
    Transaction.tax_minor,
    Transaction.tip_minor,
    Transaction.settlement_currency,
    Transaction.settlement_amount_minor,
    Transaction.settlement_fee_minor,
    Transaction.settlement_refunded_minor,
    Transaction.settlement_tax_minor,
    Transaction.settlement_tip_minor,
    Transaction.expected_payout_date,
    REPORTED_FEE.label("reported_fee_minor"),
)


def generate_csv(member: Member, filters: TransactionFilter) -> Iterator[str]:
    """Yield the file in chunks, newest transaction first, in the current language."""
    formatter = RowFormatter(member)
    yield BYTE_ORDER_MARK + format_csv([list_headers()])
    page_query: dict[str, Any] = {"cursor": None, "limit": BATCH_ROW_COUNT}
    while True:
        page = fetch_transaction_rows(member, filters, EXPORT_COLUMNS, page_query)
        # Releases the connection, which a slow download would otherwise hold.
        db.session.commit()
        yield format_csv(map(formatter.list_cells, page.items))
        if page.next_cursor is None:
            return
        page_query["cursor"] = page.next_cursor


def format_csv(rows: Iterable[Sequence[object]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


def escape_formula(text: str | None) -> str:
    """Put an apostrophe before each part of `text` that a spreadsheet would evaluate."""
    return FORMULA_START.sub(r"\1'", text or "")


def convert_to_major_units(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-EXPONENTS[currency])


def list_headers() -> list[str]:
    return [
        _("Date and time"),
        _("Payment status"),
        _("Paid by"),
        _("What was sold"),
        _("Payer name"),
        _("Payer email"),
        _("Card used"),
        _("Store name"),
        _("Team member"),
        _("Charge currency"),
        _("Amount charged"),
        _("Discount given"),
        _("VAT charged"),
        _("Tip charged"),
        _("Settlement currency"),
        _("Gross"),
        _("Fees"),
        _("Refunds"),
        _("Net"),
        _("VAT in gross"),
        _("Tips in gross"),
        _("Network cost"),
        _("Expected payout"),
        _("Failure code"),
        _("Transaction ID"),
    ]


class RowFormatter:
    """Turns a row of EXPORT_COLUMNS into the cells that `list_headers` names."""

    def __init__(self, member: Member) -> None:
        self.merchant = member.merchant
        self.store_names = fetch_store_names(member.merchant_id)
        self.member_names = fetch_member_names(member.merchant_id)
        self.pending_cost_label = _("Not included yet")
        self.known_cost_label = _("Included in fees")
        self.state_labels = {
            TransactionState.PENDING: _("In progress"),
            TransactionState.REQUIRES_AUTH: _("Verifying"),
            TransactionState.SUCCEEDED: _("Paid"),
            TransactionState.FAILED: _("Failed"),
            TransactionState.REFUNDED: _("Refunded"),
            TransactionState.PARTIALLY_REFUNDED: _("Part refunded"),
        }
        self.method_labels = {
            PaymentMethod.TAP: _("Tap to Pay"),
            PaymentMethod.QR: _("QR code"),
            PaymentMethod.LINK: _("Payment link"),
            PaymentMethod.KEYED: _("Keyed card"),
            PaymentMethod.SCANNED: _("Scanned card"),
            PaymentMethod.WALLET: _("Phone wallet"),
        }

    def list_cells(self, row: Row[Any]) -> list[object]:
        local_time = row.created_at.astimezone(self.merchant.time_zone)
        # With the brand before it, a spreadsheet keeps the leading zeros of "0005".
        card = f"{row.card_brand} •••• {row.last4}" if row.last4 else ""
        texts = (
            row.title,
            row.payer_name,
            row.payer_email,
            card,
            self.store_names[row.store_id],
            self.member_names[row.member_id],
        )
        charged_amounts = (row.amount_minor, row.discount_minor, row.tax_minor, row.tip_minor)
        return [
            f"{local_time:%Y-%m-%d %H:%M:%S}",
            self.state_labels[row.state],
            self.method_labels[row.method],
            *map(escape_formula, texts),
            row.currency,
            *(convert_to_major_units(amount, row.currency) for amount in charged_amounts),
            row.settlement_currency,
            *self.list_settlement_cells(row),
            row.expected_payout_date,
            escape_formula(row.failure_code),
            row.id,
        ]

    def list_settlement_cells(self, row: Row[Any]) -> list[object]:
        """Return the cells from Gross to Network cost, which are empty without a capture."""
        if row.settlement_amount_minor is None:
            return [None] * 7
        net_parts = (
            row.settlement_amount_minor,
            -row.reported_fee_minor,
            -row.settlement_refunded_minor,
        )
        amounts = (*net_parts, sum(net_parts), row.settlement_tax_minor, row.settlement_tip_minor)
        return [
            *(convert_to_major_units(amount, row.settlement_currency) for amount in amounts),
            self.pending_cost_label if row.settlement_fee_minor is None else self.known_cost_label,
        ]
