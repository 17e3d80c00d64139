"""The countries of a shipping address."""

from functools import cache

from babel import Locale
from phonenumbers import SUPPORTED_REGIONS

from wasla.search import build_search_text

COUNTRY_CODES = frozenset(SUPPORTED_REGIONS)
# Where carriers need a postcode. Elsewhere it is optional; the UAE has none.
POSTCODE_COUNTRY_LIST = """
    AT AU BE BR CA CH CN CZ DE DK ES FI FR GB GR HU ID IN IT JP KR MX MY NL NO NZ PL PT RO RU SA SE
    SG TR US ZA
"""
POSTCODE_COUNTRIES = frozenset(POSTCODE_COUNTRY_LIST.split())


@cache
def list_countries(language: str) -> list[tuple[str, str]]:
    """Return (code, name) pairs in the order of their names in `language`."""
    names = Locale(language).territories
    countries = [(code, names[code]) for code in COUNTRY_CODES]
    return sorted(countries, key=lambda country: build_search_text(country[1]))
