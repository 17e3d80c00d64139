"""VAT registration numbers."""

import re

from wasla.errors import FieldError
from wasla.i18n import _
from wasla.merchants.models import Country
from wasla.text import normalize_digits

TAX_NUMBER_PATTERNS = {Country.AE: r"1[0-9]{14}", Country.SA: r"3[0-9]{13}3"}


def parse_tax_number(text: str | None, country: Country) -> str | None:
    """Return the 15 digits in `text`, or None when it is blank."""
    digits = re.sub(r"[\s-]", "", normalize_digits(text or ""))
    if not digits:
        return None
    if not re.fullmatch(TAX_NUMBER_PATTERNS[country], digits):
        messages = {
            Country.AE: _("A UAE tax number has 15 digits and starts with 1."),
            Country.SA: _("A Saudi tax number has 15 digits, and starts and ends with 3."),
        }
        raise FieldError("taxNumber", messages[country])
    return digits
