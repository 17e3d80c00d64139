"""The indicative amount in the currency that the payer probably thinks in."""

from collections.abc import Iterable

from babel.numbers import get_territory_currencies

from wasla.formatting import format_money
from wasla.merchants.models import LOCAL_CURRENCIES
from wasla.money.arithmetic import convert_amount
from wasla.payables.models import Payable
from wasla.rates.service import get_rates, is_supported_currency


def choose_payer_currency(payable: Payable, language_tags: Iterable[str]) -> str:
    """Use the first region in `language_tags`; else USD, or the local currency for a USD total."""
    for tag in language_tags:
        _language, _separator, region = tag.partition("-")
        for currency in get_territory_currencies(region.rpartition("-")[2].upper()):
            if is_supported_currency(currency):
                return currency
    return LOCAL_CURRENCIES[payable.merchant.country] if payable.currency == "USD" else "USD"


def format_indicative_total(payable: Payable, language_tags: Iterable[str]) -> str | None:
    currency = choose_payer_currency(payable, language_tags)
    if currency == payable.currency or not is_supported_currency(payable.currency):
        return None
    return format_money(
        convert_amount(payable.amount_minor, payable.currency, currency, get_rates()), currency
    )
