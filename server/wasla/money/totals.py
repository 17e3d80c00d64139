"""Document totals: discount first, then tax, then the untaxed tip.

`src/utils/totals.js` has the same rules for offline editors; `tests/quotes.json` holds both.
"""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from wasla.money.arithmetic import calculate_percentage


class DiscountType(StrEnum):
    NONE = "none"
    PERCENTAGE = "pct"
    FIXED = "fixed"


@dataclass(frozen=True)
class Totals:
    subtotal_minor: int
    discount_minor: int
    tax_minor: int
    tip_minor: int

    @property
    def amount_minor(self) -> int:
        return self.subtotal_minor - self.discount_minor + self.tax_minor + self.tip_minor


def calculate_discount(subtotal_minor: int, discount_type: DiscountType, value: Decimal) -> int:
    """`value` is a percentage for PERCENTAGE and minor units for FIXED."""
    match discount_type:
        case DiscountType.NONE:
            return 0
        case DiscountType.PERCENTAGE:
            return calculate_percentage(subtotal_minor, value)
        case DiscountType.FIXED:
            return int(value)


def calculate_totals(
    subtotal_minor: int, discount_minor: int, tax_pct: Decimal, tip_minor: int
) -> Totals:
    tax_minor = calculate_percentage(subtotal_minor - discount_minor, tax_pct)
    return Totals(subtotal_minor, discount_minor, tax_minor, tip_minor)
