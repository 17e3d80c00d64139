"""Committed rows with valid defaults. Keyword arguments override columns."""

from decimal import Decimal
from uuid import uuid4

from flask import current_app
from sqlalchemy import select

from tests.support.sandbox import VISA
from wasla.auth.models import User
from wasla.customers.models import Customer, CustomerSource
from wasla.database import db
from wasla.idempotency import IdempotentRequest
from wasla.merchants import onboarding
from wasla.merchants.models import Country, Store
from wasla.merchants.queries import resolve_store_id
from wasla.money.totals import DiscountType
from wasla.payables.models import PayableState, PaymentLink
from wasla.payables.pricing import set_pricing
from wasla.payments import attempts
from wasla.payments.models import PaymentMethod
from wasla.search import build_search_text
from wasla.team.models import Member, MemberStatus, Role


def save_row(row):
    db.session.add(row)
    db.session.commit()
    return row


def reload_row(row):
    """Read `row` again, after a request or a task has changed it."""
    db.session.refresh(row)
    db.session.commit()
    return row


def create_user(email=None):
    return save_row(User(email=email or f"{uuid4().hex[:8]}@example.com"))


def create_client(member_or_user):
    """Return an API client that is signed in as `member_or_user`."""
    client = current_app.test_client()
    client.user_id = getattr(member_or_user, "user_id", member_or_user.id)
    return client


def create_owner(sandbox, *, email=None, country=Country.AE, settlement_currency=None):
    """Return the owner of a new business whose processor account is enabled."""
    merchant = onboarding.create_merchant(
        create_user(email),
        name="Bloom & Bay",
        country=country,
        settlement_currency=settlement_currency,
        default_tax_pct=Decimal(5),
        store_name="Jumeirah",
        owner_name="",
    )
    onboarding.start_processor_connect(merchant)
    sandbox.set_account_status(merchant.processor_account_id, "enabled")
    onboarding.sync_processor_account(merchant)
    return db.session.scalars(select(Member).filter_by(merchant_id=merchant.id)).one()


def create_store(merchant, name="Marina"):
    return save_row(Store(merchant_id=merchant.id, name=name))


def create_member(merchant, role=Role.STAFF, stores=None, email=None):
    """`stores=None` grants all stores."""
    user = create_user(email)
    return save_row(
        Member(
            merchant=merchant,
            user_id=user.id,
            email=user.email,
            role=role,
            status=MemberStatus.ACTIVE,
            all_stores=stores is None,
            store_ids=[store.id for store in stores or []],
        )
    )


def create_customer(member, name="Layla Haddad", email="layla@example.com", **columns):
    return save_row(
        Customer(
            merchant_id=member.merchant_id,
            created_by=member.id,
            name=name,
            email=email,
            source=CustomerSource.MANUAL,
            search_text=build_search_text(name, email),
            **columns,
        )
    )


def create_link(member, *, amount_minor=10000, currency="AED", tax_pct="0", **columns):
    title = columns.setdefault("title", "Peony bouquet")
    columns.setdefault("store_id", resolve_store_id(member, None))
    columns.setdefault("state", PayableState.ACTIVE)
    link = PaymentLink(
        merchant_id=member.merchant_id,
        created_by=member.id,
        search_text=build_search_text(title),
        **columns,
    )
    pricing = {
        "currency": currency,
        "items": [{"name": "Peony stems", "qty": 1, "unit_minor": amount_minor}],
        "discount_type": DiscountType.NONE,
        "discount_value": Decimal(0),
        "tax_pct": Decimal(tax_pct),
    }
    set_pricing(link, pricing)
    return save_row(link)


def pay_payable(sandbox, payable, card_number=VISA, **details):
    """Pay through the sandbox and return the transaction. `details` are AttemptDetails fields."""
    details.setdefault("method", PaymentMethod.LINK)
    attempt = attempts.AttemptDetails(payment_token=sandbox.create_token(card_number), **details)
    return attempts.pay_payable(payable, attempt, IdempotentRequest(str(uuid4()), "hash"))


def create_transaction(sandbox, member, **link_columns):
    """Return the captured payment of a new link."""
    return pay_payable(sandbox, create_link(member, **link_columns))
