from sqlalchemy import select

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_customer, create_link, pay_payable, reload_row
from tests.support.sandbox import DECLINED_CARD
from wasla.customers.models import Customer, CustomerSource
from wasla.database import db
from wasla.payables.models import PaymentLink

EMAIL = "layla@example.com"


def list_customers():
    return db.session.scalars(select(Customer)).all()


def test_payer_with_an_email_becomes_a_customer(sandbox, owner):
    transaction = pay_payable(sandbox, create_link(owner), payer_email=EMAIL, payer_name="Layla")

    [customer] = list_customers()
    assert (customer.name, customer.source) == ("Layla", CustomerSource.CHECKOUT)
    assert reload_row(transaction).customer_id == customer.id


def test_payer_matches_an_existing_customer_without_changing_them(sandbox, owner):
    customer = create_customer(owner)

    transaction = pay_payable(sandbox, create_link(owner), payer_email=EMAIL, payer_name="L")

    assert reload_row(transaction).customer_id == customer.id
    assert reload_row(customer).name == "Layla Haddad"


def test_payment_addressed_to_a_customer_stays_with_them(sandbox, owner):
    customer = create_customer(owner)

    link = create_link(owner, customer=customer)
    transaction = pay_payable(sandbox, link, payer_email="accounts@example.com")

    assert reload_row(transaction).customer_id == customer.id


def test_declined_payer_does_not_become_a_customer(sandbox, owner):
    pay_payable(sandbox, create_link(owner), DECLINED_CARD, payer_email=EMAIL)

    assert list_customers() == []


def test_concurrent_payments_with_one_email_share_a_customer(app, sandbox, owner):
    def pay_link(link_id):
        with app.app_context():
            link = db.session.get(PaymentLink, link_id)
            return pay_payable(sandbox, link, payer_email=EMAIL).customer_id

    link_ids = [create_link(owner).id for _ in range(4)]

    customer_ids = run_concurrently(
        *(lambda link_id=link_id: pay_link(link_id) for link_id in link_ids)
    )

    [customer] = list_customers()
    assert customer_ids == [customer.id] * 4
