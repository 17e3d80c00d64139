"""Phone numbers and tax numbers, as people and spreadsheets write them."""

import re

import phonenumbers

from wasla.merchants.models import Country
from wasla.text import normalize_digits

# Copied numbers carry bidirectional marks; Shopify and Square prefix an apostrophe for Excel.
PHONE_SEPARATORS = re.compile(r"[\s().'\-\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]")
PHONE_DIGITS = re.compile(r"\+?[0-9]{1,20}")
TAX_NUMBER = re.compile(r"[A-Z0-9]{5,20}")


def compact_phone(text: str) -> str | None:
    """Return the digits of `text` with its leading "+", or None if it has other content."""
    compact = PHONE_SEPARATORS.sub("", normalize_digits(text))
    return compact if PHONE_DIGITS.fullmatch(compact) else None


def parse_phone(text: str, country: Country) -> str | None:
    """Return `text` as E.164, or None if it is invalid. National numbers belong to `country`."""
    compact = compact_phone(text)
    if compact is None:
        return None
    # A spreadsheet drops the "+" of an international number.
    for candidate in (compact, f"+{compact}"):
        try:
            number = phonenumbers.parse(candidate, country)
        except phonenumbers.NumberParseException:
            continue
        if phonenumbers.is_valid_number(number):
            return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return None


def format_phone(phone: str) -> str:
    """Group the digits of the E.164 number `phone` for display."""
    number = phonenumbers.parse(phone)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.INTERNATIONAL)


def normalize_phone_query(query: str, country: Country) -> str:
    """If `query` is all or part of a phone number, return a substring of its E.164 form."""
    compact = compact_phone(query)
    if compact is None:
        return query
    return parse_phone(compact, country) or compact.lstrip("+0")


def parse_tax_number(text: str) -> str | None:
    """A customer can be registered in any country, so only the general form is checked."""
    compact = re.sub(r"[\s'\-]", "", normalize_digits(text)).upper()
    return compact if TAX_NUMBER.fullmatch(compact) else None
