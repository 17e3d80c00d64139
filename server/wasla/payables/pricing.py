"""Totals of a request's items, with the rules that refuse them."""

from decimal import Decimal
from typing import Any

from wasla.errors import FieldError
from wasla.formatting import format_money
from wasla.i18n import _
from wasla.money.totals import DiscountType, Totals, calculate_discount, calculate_totals
from wasla.payables.models import LineItem, Payable
from wasla.rates.service import get_rate_table, require_supported_currency


def validate_discount(subtotal_minor: int, discount_type: DiscountType, value: Decimal) -> None:
    if discount_type is DiscountType.PERCENTAGE and value > 100:
        raise FieldError("discountValue", _("A discount can't be more than 100%."))
    if discount_type is DiscountType.FIXED and value != int(value):
        raise FieldError("discountValue", _("A fixed discount is a whole number of minor units."))
    if discount_type is DiscountType.FIXED and value > subtotal_minor:
        raise FieldError("discountValue", _("A discount can't be more than the subtotal."))


def validate_amount_limit(amount_minor: int, currency: str) -> None:
    require_supported_currency(currency)
    max_amount_minor = get_rate_table().max_amounts_minor[currency]
    if amount_minor > max_amount_minor:
        limit = format_money(max_amount_minor, currency)
        message = _("The most you can charge at once is %(limit)s.", limit=limit)
        raise FieldError("amountMinor", message, "amount_too_large")


def validate_chargeable_amount(amount_minor: int, currency: str) -> None:
    if amount_minor == 0:
        message = _("The total is zero, so there is nothing to pay.")
        raise FieldError("amountMinor", message, "zero_total")
    validate_amount_limit(amount_minor, currency)


def price_items(pricing: dict[str, Any], tip_minor: int = 0) -> Totals:
    """Return the totals of `pricing`, a loaded PricingSchema."""
    subtotal_minor = sum(item["qty"] * item["unit_minor"] for item in pricing["items"])
    validate_amount_limit(subtotal_minor, pricing["currency"])
    discount = (subtotal_minor, pricing["discount_type"], pricing["discount_value"])
    validate_discount(*discount)
    discount_minor = calculate_discount(*discount)
    return calculate_totals(subtotal_minor, discount_minor, pricing["tax_pct"], tip_minor)


def set_totals(payable: Payable, currency: str, tax_pct: Decimal, totals: Totals) -> None:
    validate_chargeable_amount(totals.amount_minor, currency)
    payable.currency = currency
    payable.tax_pct = tax_pct
    payable.subtotal_minor = totals.subtotal_minor
    payable.discount_minor = totals.discount_minor
    payable.tax_minor = totals.tax_minor
    payable.tip_minor = totals.tip_minor
    payable.amount_minor = totals.amount_minor


def set_pricing(payable: Payable, pricing: dict[str, Any]) -> None:
    """Replace the items, discount, tax and totals of `payable` with a loaded PricingSchema."""
    set_totals(payable, pricing["currency"], pricing["tax_pct"], price_items(pricing))
    payable.discount_type = pricing["discount_type"]
    payable.discount_value = pricing["discount_value"]
    payable.items = [
        LineItem(position=position, **item) for position, item in enumerate(pricing["items"])
    ]
