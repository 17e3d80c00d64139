"""Amounts, dates and rows as users read them, in the current language and in Latin digits."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from typing import Literal
from zoneinfo import ZoneInfo

from babel import dates

from wasla.i18n import get_language
from wasla.money.currencies import ARABIC_SYMBOLS, EXPONENTS

MINUS_SIGN = "\N{MINUS SIGN}"


@dataclass(frozen=True)
class SummaryRow:
    """A label and its value, on a page, in an email or in a PDF."""

    label: str
    value: str
    # On a page, "divided" draws a rule above the row.
    style: Literal["", "divided", "total"] = ""

    @property
    def is_total(self) -> bool:
        return self.style == "total"


def format_amount(amount_minor: int, currency: str) -> str:
    """Return "1,234.50". In Arabic an isolate keeps the minus sign on the left of the digits."""
    exponent = EXPONENTS[currency]
    digits = f"{Decimal(abs(amount_minor)).scaleb(-exponent):,.{exponent}f}"
    if amount_minor >= 0:
        return digits
    if get_language() == "ar":
        return f"\N{LEFT-TO-RIGHT ISOLATE}{MINUS_SIGN}{digits}\N{POP DIRECTIONAL ISOLATE}"
    return MINUS_SIGN + digits


def get_currency_label(currency: str) -> str:
    return ARABIC_SYMBOLS.get(currency, currency) if get_language() == "ar" else currency


def format_money(amount_minor: int, currency: str) -> str:
    amount, label = format_amount(amount_minor, currency), get_currency_label(currency)
    return f"{label} {amount}" if label == currency else f"{amount} {label}"


def format_percentage(percentage: Decimal) -> str:
    return f"{percentage.normalize():f}%"


def format_date(value: date) -> str:
    return dates.format_date(value, "d MMM y", locale=get_language())


def format_date_time(value: datetime, time_zone: ZoneInfo) -> str:
    pattern = "d MMM y، h:mm a" if get_language() == "ar" else "d MMM y, h:mm a"
    return dates.format_datetime(value, pattern, tzinfo=time_zone, locale=get_language())


def isolate_text(text: str) -> str:
    """In Arabic, keep the direction of `text` from reordering what surrounds it."""
    if get_language() != "ar":
        return text
    return f"\N{FIRST STRONG ISOLATE}{text}\N{POP DIRECTIONAL ISOLATE}"


def append_percentage(label: str, percentage: Decimal) -> str:
    return f"{label} {isolate_text(format_percentage(percentage))}"
