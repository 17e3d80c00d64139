import pytest

from tests.support.factories import (
    create_client,
    create_customer,
    create_link,
    create_member,
    create_store,
    create_transaction,
    pay_payable,
)
from tests.support.sandbox import DECLINED_CARD
from wasla.team.models import Role


@pytest.fixture
def customer(owner):
    return create_customer(owner)


def get_lifetime_paid(client, customer):
    lifetime_paid = client.get(f"/customers/{customer.id}").json["lifetimePaid"]
    return lifetime_paid["amountMinor"], lifetime_paid["currency"], lifetime_paid["paymentCount"]


def test_failed_payments_do_not_count(client, sandbox, owner, customer):
    pay_payable(sandbox, create_link(owner, customer=customer), DECLINED_CARD)

    assert get_lifetime_paid(client, customer) == (0, "AED", 0)


def test_currencies_are_summed_in_the_settlement_currency(client, sandbox, owner, customer):
    create_transaction(sandbox, owner, customer=customer, amount_minor=10000)
    create_transaction(sandbox, owner, customer=customer, amount_minor=10000, currency="USD")

    assert get_lifetime_paid(client, customer) == (10000 + 36725, "AED", 2)


def test_refunds_are_subtracted(client, sandbox, owner, customer):
    transaction = create_transaction(sandbox, owner, customer=customer, amount_minor=10000)

    refund = {"amountMinor": 2500, "reason": "returned"}
    client.post_with_key(f"/transactions/{transaction.id}/refunds", refund)

    assert get_lifetime_paid(client, customer) == (7500, "AED", 1)


def test_limited_manager_sees_only_their_stores_payments(sandbox, owner, customer):
    marina = create_store(owner.merchant)
    manager = create_member(owner.merchant, Role.MANAGER, [marina])
    create_transaction(sandbox, owner, customer=customer, amount_minor=10000)
    create_transaction(sandbox, owner, customer=customer, amount_minor=3000, store_id=marina.id)

    assert get_lifetime_paid(create_client(manager), customer) == (3000, "AED", 1)


def test_staff_see_only_their_own_payments(sandbox, owner, customer):
    staff = create_member(owner.merchant)
    create_transaction(sandbox, owner, customer=customer, amount_minor=10000)
    create_transaction(sandbox, staff, customer=customer, amount_minor=3000)

    assert get_lifetime_paid(create_client(staff), customer) == (3000, "AED", 1)
