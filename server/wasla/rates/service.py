"""The processor's currencies and rates, cached in the database and in each process."""

import time
from dataclasses import asdict, dataclass
from decimal import Decimal

from flask import current_app
from sqlalchemy import select, update

from wasla.database import build_insert, db
from wasla.errors import FieldError
from wasla.gateway.interface import get_gateway
from wasla.i18n import _
from wasla.limits import MAX_AMOUNT_MINOR
from wasla.money.currencies import EXPONENTS
from wasla.rates.models import SupportedCurrency

PROCESS_CACHE_SECONDS = 60


@dataclass(frozen=True)
class RateTable:
    # Includes the last rate of each withdrawn currency, for the payments that were taken in it.
    rates_per_usd: dict[str, Decimal]
    # The currencies that can be charged.
    max_amounts_minor: dict[str, int]
    loaded_at: float


def refresh_rates() -> None:
    db.session.commit()
    rates = [rate for rate in get_gateway().list_currencies() if rate.code in EXPONENTS]
    statement = build_insert(SupportedCurrency)
    new_values = {name: statement.excluded[name] for name in ("rate_per_usd", "max_amount_minor")}
    db.session.execute(update(SupportedCurrency).values(max_amount_minor=0))
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["code"], set_=new_values),
        [asdict(rate) for rate in rates],
    )
    db.session.commit()


def load_rate_table() -> RateTable:
    currencies = db.session.scalars(select(SupportedCurrency)).all()
    if not currencies:
        refresh_rates()
        currencies = db.session.scalars(select(SupportedCurrency)).all()
    return RateTable(
        {row.code: row.rate_per_usd for row in currencies},
        {
            row.code: min(row.max_amount_minor, MAX_AMOUNT_MINOR)
            for row in currencies
            if row.max_amount_minor
        },
        time.monotonic(),
    )


def get_rate_table() -> RateTable:
    """The first call on an empty database commits, so call this before any write."""
    table: RateTable | None = current_app.extensions.get("rate_table")
    if table is None or time.monotonic() - table.loaded_at > PROCESS_CACHE_SECONDS:
        table = current_app.extensions["rate_table"] = load_rate_table()
    return table


def get_rates() -> dict[str, Decimal]:
    return get_rate_table().rates_per_usd


def is_supported_currency(currency: str) -> bool:
    return currency in get_rate_table().max_amounts_minor


def require_supported_currency(currency: str, field: str = "currency") -> None:
    if not is_supported_currency(currency):
        raise FieldError(field, _("This currency isn't supported."))
