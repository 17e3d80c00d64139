from typing import Any

from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm.exc import StaleDataError

from wasla.customers.models import Customer, CustomerSource, build_customer_search_text
from wasla.customers.normalization import parse_phone
from wasla.customers.queries import select_customers
from wasla.database import build_insert, db
from wasla.errors import FieldError, NotFoundError
from wasla.i18n import _
from wasla.merchants.models import Country
from wasla.payables.models import Payable
from wasla.payments.models import Transaction
from wasla.team.models import Member


def create_customer(member: Member, values: dict[str, Any]) -> Customer:
    customer = Customer(
        merchant_id=member.merchant_id, created_by=member.id, source=CustomerSource.MANUAL
    )
    return save_customer(member, customer, values)


def save_customer(member: Member, customer: Customer, values: dict[str, Any]) -> Customer:
    """Set the columns in `values` and commit."""
    if "phone" in values:
        values = {**values, "phone": validate_phone(values["phone"], member.merchant.country)}
    for column_name, value in values.items():
        setattr(customer, column_name, value)
    customer.refresh_search_columns()
    db.session.add(customer)
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        raise build_duplicate_email_error(member, values["email"]) from error
    except StaleDataError as error:  # Another request deleted the customer.
        raise NotFoundError from error
    return customer


def validate_phone(text: str | None, country: Country) -> str | None:
    if not text:
        return None
    phone = parse_phone(text, country)
    if phone is None:
        message = _("Enter a valid phone number. For another country, start with + and its code.")
        raise FieldError("phone", message)
    return phone


def build_duplicate_email_error(member: Member, email: str) -> FieldError:
    """Name the other customer only if `member` may see them."""
    other_customer = db.session.scalar(select_customers(member).where(Customer.email == email))
    if other_customer:
        message = _("%(name)s already has this email.", name=other_customer.name)
    else:
        message = _("Another customer already has this email. Leave it out, or ask a manager.")
    return FieldError("email", message, "duplicate_email")


def delete_customer(customer: Customer) -> None:
    """Transactions and tax documents keep their own copy of the customer's name."""
    # The cascade would lock these rows after the customer, which deadlocks with a payment.
    for model in (Payable, Transaction):
        db.session.execute(
            update(model).filter_by(customer_id=customer.id).values(customer_id=None)
        )
    db.session.execute(delete(Customer).where(Customer.id == customer.id))
    db.session.commit()


def upsert_payer(transaction: Transaction, email: str) -> Customer:
    """Return the customer with `email`, created if needed. Concurrent calls get the same row."""
    name = transaction.payer_name or email.partition("@")[0]
    return db.session.scalars(
        build_insert(Customer)
        .values(
            merchant_id=transaction.merchant_id,
            name=name,
            email=email,
            source=CustomerSource.CHECKOUT,
            search_text=build_customer_search_text(name, email),
        )
        # The update changes nothing; it makes RETURNING yield the existing row, locked.
        .on_conflict_do_update(index_elements=["merchant_id", "email"], set_={"email": email})
        .returning(Customer)
    ).one()
