"""Normalization of text that users type."""

import re

LATIN_DIGITS = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹", "01234567890123456789")
CARD_NUMBER_LENGTHS = range(19, 12, -1)
# The major networks, and mada's own range. Phone numbers start with 0 or another 9.
CARD_NUMBER_PREFIXES = ("2", "3", "4", "5", "6", "8", "9682")
# A number that is copied from right-to-left text has direction marks between its groups.
DIGIT_GROUP_RUN = re.compile(r"\d+(?:[\s.\-\u200e\u200f\u202a-\u202e\u2066-\u2069]{1,3}\d+)*")


def normalize_digits(text: str) -> str:
    """Replace Arabic-Indic and Persian digits with Latin ones."""
    return text.translate(LATIN_DIGITS)


def passes_luhn_check(digits: str) -> bool:
    values = [int(digit) for digit in reversed(digits)]
    doubled_sum = sum(sum(divmod(value * 2, 10)) for value in values[1::2])
    return (sum(values[::2]) + doubled_sum) % 10 == 0


def mask_digit_run(run: str) -> str:
    """Mask each span of whole digit groups in `run` that forms a card number."""
    groups = list(re.finditer(r"\d+", run))
    for start_index, first_group in enumerate(groups):
        leading_digits = "".join(str(int(digit)) for digit in first_group[0][:4])
        if not leading_digits.startswith(CARD_NUMBER_PREFIXES):
            continue
        digits = ""
        for last_group in groups[start_index : start_index + max(CARD_NUMBER_LENGTHS)]:
            digits += last_group[0]
            if len(digits) in CARD_NUMBER_LENGTHS and passes_luhn_check(digits):
                remainder = mask_digit_run(run[last_group.end() :])
                return f"{run[: first_group.start()]}•••• {digits[-4:]}{remainder}"
    return run


def mask_card_numbers(text: str) -> str:
    """Reduce each card number in `text` to its last 4 digits."""
    return DIGIT_GROUP_RUN.sub(lambda match: mask_digit_run(match[0]), text)
