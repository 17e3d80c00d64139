"""One imported contact: its text as found, and the rules that make it a customer."""

from collections.abc import Iterable
from dataclasses import dataclass

from wasla.customers.normalization import parse_phone, parse_tax_number
from wasla.i18n import _
from wasla.limits import MAX_EMAIL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from wasla.merchants.models import Country
from wasla.schemas import CONTROL_CHARACTERS, parse_email
from wasla.text import mask_card_numbers

# Validation is slow, so a row with thousands of values must not multiply it.
MAX_CANDIDATE_COUNT = 10


@dataclass(frozen=True, kw_only=True)
class Contact:
    """Unvalidated text. `emails` and `phones` are in order of preference."""

    row_number: int
    name: str
    emails: list[str]
    phones: list[str]
    notes: str = ""
    address: str = ""
    tax_number: str = ""
    # The row is wider than the header, so its values may be in the wrong columns.
    has_extra_cells: bool = False


@dataclass(kw_only=True)
class CustomerValues:
    """Validated values, named as the columns of Customer."""

    name: str
    email: str | None
    phone: str | None
    notes: str
    address: str
    tax_number: str | None


class InvalidContactError(Exception):
    """The argument is the translated reason for the import report."""


def clean_text(text: str) -> str:
    return CONTROL_CHARACTERS.sub("", text).strip()


def clean_name(name: str) -> str:
    return " ".join(clean_text(name).split())


def find_first(values: Iterable[str | None]) -> str | None:
    return next(filter(None, values), None)


def list_candidates(texts: list[str]) -> list[str]:
    return [text for text in texts[:MAX_CANDIDATE_COUNT] if len(text) <= MAX_EMAIL_LENGTH]


def validate_contact(contact: Contact, country: Country) -> CustomerValues:
    """Keep the first valid email and phone, or raise InvalidContactError."""
    name = clean_name(contact.name)
    notes, address = clean_text(contact.notes), clean_text(contact.address)
    if contact.has_extra_cells:
        raise InvalidContactError(
            _("It has more values than the headings. Put quotes around text that has commas.")
        )
    if not name:
        raise InvalidContactError(_("The name is missing."))
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidContactError(
            _("The name is longer than %(limit)s characters.", limit=MAX_NAME_LENGTH)
        )
    if max(len(notes), len(address)) > MAX_NOTE_LENGTH:
        limit = f"{MAX_NOTE_LENGTH:,}"
        raise InvalidContactError(
            _("The notes or address are longer than %(limit)s characters.", limit=limit)
        )
    if not contact.emails and not contact.phones:
        raise InvalidContactError(_("There is no email or phone number."))

    email = find_first(parse_email(text) for text in list_candidates(contact.emails))
    phone = find_first(parse_phone(text, country) for text in list_candidates(contact.phones))
    if email is None and phone is None:
        raise InvalidContactError(describe_invalid_details(contact))
    return CustomerValues(
        name=name,
        email=email,
        phone=phone,
        notes=mask_card_numbers(notes),
        address=address,
        tax_number=parse_tax_number(contact.tax_number),
    )


def describe_invalid_details(contact: Contact) -> str:
    if not contact.phones:
        return _("The email isn't valid.")
    if any("E+" in phone for phone in contact.phones):
        return _("Excel shortened the phone number. Format its column as Text and save again.")
    if not contact.emails:
        return _("The phone number isn't valid.")
    return _("Neither the email nor the phone number is valid.")
