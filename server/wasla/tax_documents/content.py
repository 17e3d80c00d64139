"""What a document states. It is stored as JSON at issue and never changes afterwards."""

from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from wasla.merchants.models import Country


@dataclass(frozen=True, kw_only=True)
class Party:
    """It has no email address, because whoever holds a link can read its documents."""

    name: str
    address: str = ""
    tax_number: str | None = None


@dataclass(frozen=True, kw_only=True)
class Line:
    # Empty for a keypad amount or a refund, which the reader's language names.
    name: str
    qty: int
    unit_minor: int


@dataclass(frozen=True, kw_only=True)
class Amounts:
    currency: str
    subtotal_minor: int
    discount_minor: int
    tax_pct: Decimal
    tax_minor: int
    tip_minor: int
    amount_minor: int


@dataclass(frozen=True, kw_only=True)
class LocalAmounts:
    """The VAT and the total in the currency of the seller's country."""

    currency: str
    # Units of `currency` per unit of the document's currency.
    rate: Decimal
    tax_minor: int
    amount_minor: int


@dataclass(frozen=True, kw_only=True)
class DocumentContent:
    country: Country
    seller: Party
    buyer: Party | None
    issued_at: datetime
    issue_date: date
    due_date: date | None = None
    # For a credit note, the number of the document that it corrects.
    original_number: str | None = None
    lines: list[Line]
    amounts: Amounts
    local_amounts: LocalAmounts
    note: str = ""
