"""Creating a business and connecting it to the processor."""

from decimal import Decimal

from flask import current_app
from sqlalchemy.exc import IntegrityError

from wasla.auth.models import User
from wasla.database import db
from wasla.errors import ConflictError, ForbiddenError
from wasla.gateway.interface import Account, ConnectRequest, get_gateway
from wasla.i18n import _, get_language
from wasla.merchants.models import LOCAL_CURRENCIES, Country, Merchant, Store
from wasla.merchants.tax_numbers import parse_tax_number
from wasla.rates.service import require_supported_currency
from wasla.team.models import Member, MemberStatus, Role


def create_merchant(
    user: User,
    *,
    name: str,
    country: Country,
    settlement_currency: str | None,
    default_tax_pct: Decimal,
    store_name: str | None,
    owner_name: str,
    tax_number: str | None = None,
) -> Merchant:
    """Create a business with one store and `user` as its owner."""
    if settlement_currency:
        require_supported_currency(settlement_currency, "settlementCurrency")
    merchant = Merchant(
        name=name,
        country=country,
        settlement_currency=settlement_currency or LOCAL_CURRENCIES[country],
        default_tax_pct=default_tax_pct,
        tax_number=parse_tax_number(tax_number, country),
    )
    db.session.add(merchant)
    db.session.flush()
    store = Store(merchant_id=merchant.id, name=store_name or _("Main store"))
    owner = Member(
        merchant=merchant,
        user_id=user.id,
        email=user.email,
        name=owner_name,
        language=get_language(),
        role=Role.OWNER,
        status=MemberStatus.ACTIVE,
        all_stores=True,
    )
    db.session.add_all([store, owner])
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        message = _("This email already belongs to a business.")
        raise ConflictError("already_member", message) from error
    return merchant


def start_processor_connect(merchant: Merchant) -> dict[str, str]:
    """Return the processor's onboarding `url` and the `return_url` at which it ends."""
    return_url = f"{current_app.config['PUBLIC_URL']}/processor/return"
    db.session.commit()
    session = get_gateway().connect_account(
        ConnectRequest(
            reference=merchant.id,
            business_name=merchant.name,
            country=merchant.country,
            settlement_currency=merchant.settlement_currency,
            return_url=return_url,
            language=get_language(),
        )
    )
    apply_account(merchant, session.account)
    return {"url": session.url, "return_url": return_url}


def sync_processor_account(merchant: Merchant) -> None:
    if merchant.processor_account_id:
        db.session.commit()
        apply_account(merchant, get_gateway().get_account(merchant.processor_account_id))


def apply_account(merchant: Merchant, account: Account) -> None:
    merchant.processor_account_id = account.id
    merchant.processor_status = account.status
    if account.bank_account:
        merchant.bank_name = account.bank_account.bank_name
        merchant.bank_country = account.bank_account.country
        merchant.bank_last4 = account.bank_account.last4
    db.session.commit()


def require_payments_enabled(merchant: Merchant) -> None:
    if not merchant.can_take_payments:
        raise ForbiddenError("processor_not_enabled", _("Finish account setup to take payments."))
