"""Exact arithmetic on minor units. Every result is rounded once, half up."""

from collections.abc import Mapping
from decimal import Decimal
from fractions import Fraction

from wasla.money.currencies import EXPONENTS

RatesPerUsd = Mapping[str, Decimal]


def divide_half_up(numerator: int, denominator: int) -> int:
    """Divide a non-negative `numerator` by a positive `denominator`."""
    return (2 * numerator + denominator) // (2 * denominator)


def calculate_percentage(amount_minor: int, percentage: Decimal) -> int:
    numerator, denominator = percentage.as_integer_ratio()
    return divide_half_up(amount_minor * numerator, denominator * 100)


def convert_amount(amount_minor: int, source: str, target: str, rates: RatesPerUsd) -> int:
    """Convert `amount_minor` from the `source` currency to minor units of `target`."""
    source_minor_per_usd = Fraction(rates[source]) * 10 ** EXPONENTS[source]
    target_minor_per_usd = Fraction(rates[target]) * 10 ** EXPONENTS[target]
    converted = amount_minor * target_minor_per_usd / source_minor_per_usd
    return divide_half_up(converted.numerator, converted.denominator)


def calculate_rate(source: str, target: str, rates: RatesPerUsd) -> Decimal:
    """Return the units of `target` per unit of `source`, to 10 decimal places."""
    return round(rates[target] / rates[source], 10).normalize()
