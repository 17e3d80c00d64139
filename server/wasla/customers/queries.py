from uuid import UUID

from sqlalchemy import Select, or_, select

from wasla.customers.models import Customer
from wasla.database import db
from wasla.errors import FieldError
from wasla.i18n import _
from wasla.payments.models import Transaction
from wasla.team.models import Member, Role


def select_customers(member: Member) -> Select[Customer]:
    """The base query. Staff see the customers that they added or took a payment from."""
    statement = select(Customer).where(Customer.merchant_id == member.merchant_id)
    if member.role is not Role.STAFF:
        return statement
    has_paid_member = (
        select(Transaction.id)
        .where(Transaction.customer_id == Customer.id, Transaction.member_id == member.id)
        .exists()
    )
    return statement.where(or_(Customer.created_by == member.id, has_paid_member))


def resolve_customer(member: Member, customer_id: UUID | None) -> Customer | None:
    """Return the customer that a request's optional `customerId` names."""
    if customer_id is None:
        return None
    customer = db.session.scalar(select_customers(member).where(Customer.id == customer_id))
    if customer is None:
        raise FieldError("customerId", _("This customer no longer exists. Choose another."))
    return customer
