from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.exc import NoResultFound

from wasla.customers.models import Customer
from wasla.customers.normalization import normalize_phone_query
from wasla.database import db, lock_row
from wasla.errors import FieldError
from wasla.i18n import _
from wasla.payments.models import Transaction
from wasla.payments.queries import select_transactions
from wasla.search import match_search
from wasla.team.models import Member, Role


@dataclass(frozen=True)
class LifetimePaid:
    amount_minor: int
    currency: str
    payment_count: int
    last_paid_at: datetime | None


def select_customers(member: Member) -> Select[Customer]:
    """The base query. Staff see the customers that they added or took a payment from."""
    statement = select(Customer).where(Customer.merchant_id == member.merchant_id)
    if member.role is not Role.STAFF:
        return statement
    # For EXISTS, PostgreSQL would read every transaction of the member first.
    has_paid_member = (
        select(Transaction.id)
        .where(Transaction.customer_id == Customer.id, Transaction.member_id == member.id)
        .limit(1)
        .scalar_subquery()
        .is_not(None)
    )
    return statement.where(or_(Customer.created_by == member.id, has_paid_member))


def build_missing_customer_error() -> FieldError:
    return FieldError("customerId", _("This customer no longer exists. Choose another."))


def resolve_customer(member: Member, customer_id: UUID | None) -> Customer | None:
    """Return the customer that a request's optional `customerId` names."""
    if customer_id is None:
        return None
    customer = db.session.scalar(select_customers(member).where(Customer.id == customer_id))
    if customer is None:
        raise build_missing_customer_error()
    return customer


def lock_customer(member: Member, customer_id: UUID) -> Customer:
    """Return the customer that `customerId` names, who cannot be deleted until the commit."""
    try:
        customer = db.session.scalars(select_customers(member).filter_by(id=customer_id)).one()
        lock_row(customer)
    except NoResultFound as error:
        raise build_missing_customer_error() from error
    return customer


def search_customers(member: Member, query: str) -> Select[Customer]:
    search = normalize_phone_query(query, member.merchant.country)
    return select_customers(member).where(match_search(Customer, search))


def calculate_lifetime_paid(member: Member, customer: Customer) -> LifetimePaid:
    """Sum the captured payments that `member` may see, net of refunds."""
    kept_minor = Transaction.settlement_amount_minor - Transaction.settlement_refunded_minor
    amount_minor, payment_count, last_paid_at = db.session.execute(
        select_transactions(member)
        .where(
            Transaction.customer_id == customer.id,
            Transaction.captured_at.is_not(None),
            ~Transaction.is_duplicate,
        )
        .with_only_columns(func.sum(kept_minor), func.count(), func.max(Transaction.captured_at))
    ).one()
    currency = member.merchant.settlement_currency
    return LifetimePaid(int(amount_minor or 0), currency, payment_count, last_paid_at)
