"""Tips. The page does no arithmetic: it shows these quotes and sends the chosen one back."""

import re
from dataclasses import dataclass
from decimal import Decimal

from wasla.errors import FieldError
from wasla.formatting import format_amount, format_money
from wasla.i18n import _
from wasla.money.arithmetic import calculate_percentage
from wasla.money.currencies import EXPONENTS
from wasla.payables.models import Payable
from wasla.text import normalize_digits

PRESET_PERCENTAGES = (Decimal(5), Decimal(10), Decimal(15))
# A comma before three digits may be a thousands separator, so it is not read as a decimal point.
DECIMAL_SEPARATOR = re.compile(r"٫|,(?=[0-9]{1,2}$)")


@dataclass(frozen=True)
class TipQuote:
    tip_minor: int
    amount_minor: int
    pay_label: str
    # Empty without a tip.
    total_label: str


def quote_tip(payable: Payable, tip_minor: int) -> TipQuote:
    amount_minor = payable.amount_minor + tip_minor
    amount = format_money(amount_minor, payable.currency)
    total_label = _("Total with tip: %(amount)s", amount=amount) if tip_minor else ""
    return TipQuote(tip_minor, amount_minor, _("Pay %(amount)s", amount=amount), total_label)


def quote_preset_tips(payable: Payable) -> dict[Decimal, TipQuote]:
    """Presets are percentages of the discounted subtotal."""
    base_minor = payable.subtotal_minor - payable.discount_minor
    return {
        percentage: quote_tip(payable, calculate_percentage(base_minor, percentage))
        for percentage in PRESET_PERCENTAGES
    }


def parse_tip(text: str, currency: str) -> int:
    """Return the minor units of a typed amount; empty `text` is no tip."""
    exponent = EXPONENTS[currency]
    normalized = DECIMAL_SEPARATOR.sub(".", normalize_digits(text.strip()))
    match = re.fullmatch(rf"([0-9]{{0,12}})(?:\.([0-9]{{0,{exponent}}}))?", normalized)
    if match is None:
        example = format_amount(10 * 10**exponent, currency)
        raise FieldError("tipAmount", _("Enter an amount such as %(example)s.", example=example))
    return int((match[1] or "0") + (match[2] or "").ljust(exponent, "0"))
