"""Changes to the business's settings and to a member's own profile."""

from typing import Any

from sqlalchemy import exists, or_, select

from wasla.database import db, lock_row
from wasla.errors import FieldError
from wasla.i18n import _
from wasla.merchants.models import Merchant
from wasla.merchants.tax_numbers import parse_tax_number
from wasla.payments.models import LIVE_STATES, Transaction
from wasla.rates.service import require_supported_currency
from wasla.team.models import Member


def lock_merchant_exclusively(merchant: Merchant) -> None:
    """Lock `merchant`, and block inserts of rows that reference it, until the transaction ends."""
    lock_row(merchant)
    # On PostgreSQL a foreign key check waits for FOR UPDATE, but not for the UPDATE above.
    db.session.execute(select(Merchant.id).filter_by(id=merchant.id).with_for_update())


def is_settlement_currency_locked(merchant: Merchant) -> bool:
    """A payment that is captured, or may still be, fixes the currency of every total."""
    has_payment = exists().where(
        Transaction.merchant_id == merchant.id,
        or_(Transaction.captured_at.is_not(None), Transaction.state.in_(LIVE_STATES)),
    )
    return bool(db.session.scalar(select(has_payment)))


def set_settlement_currency(merchant: Merchant, currency: str) -> None:
    require_supported_currency(currency, "settlementCurrency")
    lock_merchant_exclusively(merchant)
    if currency != merchant.settlement_currency and is_settlement_currency_locked(merchant):
        message = _("The payout currency can't change after your first payment.")
        raise FieldError("settlementCurrency", message, "settlement_currency_locked")
    merchant.settlement_currency = currency


def update_merchant(merchant: Merchant, changes: dict[str, Any]) -> None:
    """Apply a loaded MerchantUpdateSchema. Nothing is stored if one field is refused."""
    if "settlement_currency" in changes:
        set_settlement_currency(merchant, changes["settlement_currency"])
    if "tax_number" in changes:
        merchant.tax_number = parse_tax_number(changes["tax_number"], merchant.country)
    merchant.name = changes.get("name", merchant.name)
    merchant.address = changes.get("address", merchant.address)
    merchant.brand_color = changes.get("brand_color", merchant.brand_color).upper()
    merchant.default_tax_pct = changes.get("default_tax_pct", merchant.default_tax_pct)
    if "reminder_offsets" in changes:
        merchant.reminder_offsets = sorted(set(changes["reminder_offsets"]))
    db.session.commit()


def update_profile(member: Member, changes: dict[str, str]) -> None:
    """Apply a loaded ProfileUpdateSchema."""
    member.name = changes.get("name", member.name)
    member.language = changes.get("language", member.language)
    db.session.commit()
