"""The schema base class and the fields that features share.

A message given as a plain string is translated by `errors.flatten_messages`.
"""

import decimal
import re
from enum import StrEnum
from typing import Any

from babel import Locale
from email_validator import EmailNotValidError, validate_email
from marshmallow import Schema, ValidationError, fields, validate

from wasla.i18n import _, get_language
from wasla.limits import MAX_AMOUNT_MINOR, MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from wasla.money.currencies import EXPONENTS
from wasla.text import mask_card_numbers, normalize_digits

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSchema(Schema):
    """Attributes are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class MaxLength(validate.Length):
    def __init__(self, max_length: int) -> None:
        super().__init__(max=max_length)

    def _format_error(self, value: Any, message: str) -> str:
        limit = f"{self.max:,}"
        return _("Use %(limit)s characters or fewer.", limit=limit)


class Between(validate.Range):
    def __init__(self, minimum: int, maximum: int) -> None:
        super().__init__(min=minimum, max=maximum)

    def _format_error(self, value: Any, message: str) -> str:
        minimum, maximum = f"{self.min:,}", f"{self.max:,}"
        return _("Enter a number from %(min)s to %(max)s.", min=minimum, max=maximum)


class Text(fields.String):
    """Trimmed text without control characters."""

    def __init__(self, max_length: int = MAX_NAME_LENGTH, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(MaxLength(max_length))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return CONTROL_CHARACTERS.sub("", super()._deserialize(value, *args, **kwargs)).strip()


class Name(Text):
    """One non-empty line, so that it is safe in an email header."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(min=1, error="This field is required."))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return " ".join(super()._deserialize(value, *args, **kwargs).split())


class NoteText(Text):
    """Free text in which card numbers are masked."""

    def __init__(self, **options: Any) -> None:
        super().__init__(MAX_NOTE_LENGTH, **options)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        return mask_card_numbers(MaxLength(MAX_NOTE_LENGTH)(text))


class EmailAddress(fields.Email):
    """A lower-case ASCII address."""

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.clear()

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        address = parse_email(super()._deserialize(value, *args, **kwargs))
        if address is None:
            raise ValidationError(_("Enter a valid email address."))
        return address


def parse_email(text: str) -> str | None:
    """Return the normalized address in `text`, or None if it is invalid."""
    try:
        parsed = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        return None
    return (parsed.ascii_email or parsed.normalized).lower()


class MinorAmount(fields.Integer):
    """An amount that a client sends, in minor units."""

    def __init__(self, **options: Any) -> None:
        super().__init__(strict=True, validate=Between(0, MAX_AMOUNT_MINOR), **options)


class DecimalString(fields.Field[decimal.Decimal]):
    """A non-negative decimal as a JSON string, so that no float carries it."""

    def __init__(self, **options: Any) -> None:
        super().__init__(metadata={"type": "string"}, **options)

    def _serialize(self, value: decimal.Decimal | None, *args: Any, **kwargs: Any) -> str | None:
        return None if value is None else format(value.normalize(), "f")

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> decimal.Decimal:
        text = normalize_digits(value) if isinstance(value, str) else ""
        if not re.fullmatch(r"[0-9]{1,11}(\.[0-9]{1,4})?", text):
            raise ValidationError(_("Enter a number with up to 4 decimal places."))
        return decimal.Decimal(text)


class Percentage(DecimalString):
    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate_percentage)


def validate_percentage(value: decimal.Decimal) -> decimal.Decimal:
    return Between(0, 100)(value)


class CurrencyCode(fields.String):
    def __init__(self, **options: Any) -> None:
        super().__init__(validate=validate_currency_code, **options)


def validate_currency_code(code: str) -> str:
    if code not in EXPONENTS:
        raise ValidationError(_("This currency isn't supported."))
    return code


class CountryName(fields.String):
    """Dumps an ISO 3166 code as the country's name in the request's language."""

    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return value and str(Locale(get_language()).territories.get(value, value))


class Choice(fields.Enum[Any]):
    def __init__(self, enum: type[StrEnum], **options: Any) -> None:
        messages: dict[str, Any] = {"unknown": "Choose one of the options."}
        super().__init__(enum, by_value=fields.String, error_messages=messages, **options)
