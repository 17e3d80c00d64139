from datetime import UTC, datetime

import pytest

from tests.reports.factories import create_payment, get_ids, list_ids
from tests.support.factories import (
    create_client,
    create_customer,
    create_link,
    create_member,
    create_owner,
    create_store,
    pay_payable,
)
from tests.support.sandbox import DECLINED_CARD
from wasla.database import db
from wasla.merchants.models import Country
from wasla.notes.service import add_note
from wasla.payments.models import PaymentMethod

MASTERCARD = "5555555555554444"


def save_note(author, body, payable_id, transaction_id=None):
    add_note(author, body, payable_id, transaction_id)
    db.session.commit()


def list_all_ids(client, **query):
    ids, cursor = [], None
    while True:
        page = client.get("/transactions", query_string={**query, "cursor": cursor}).json
        ids += [row["id"] for row in page["items"]]
        if not (cursor := page["nextCursor"]):
            return ids


def test_pages_list_every_transaction_newest_first(client, sandbox, owner):
    payments = [create_payment(sandbox, owner) for _ in range(3)]

    assert list_all_ids(client, limit=2) == get_ids(*reversed(payments))


def test_row_agrees_with_the_detail(client, sandbox, owner):
    payment = create_payment(sandbox, owner)

    [row] = client.get("/transactions").json["items"]

    detail = client.get(f"/transactions/{payment.id}").json
    assert datetime.fromisoformat(row.pop("createdAt")) == payment.created_at
    assert row == {key: detail[key] for key in row}


def test_state_filter(client, sandbox, owner):
    paid = create_payment(sandbox, owner)
    declined = create_payment(sandbox, owner, card_number=DECLINED_CARD)

    assert list_ids(client, state="failed") == get_ids(declined)
    assert list_ids(client, state="succeeded") == get_ids(paid)


def test_method_filter(client, sandbox, owner):
    create_payment(sandbox, owner)
    by_wallet = create_payment(sandbox, owner, method=PaymentMethod.WALLET)

    assert list_ids(client, method="wallet") == get_ids(by_wallet)


def test_member_filter(client, sandbox, owner):
    staff = create_member(owner.merchant)
    create_payment(sandbox, owner)
    by_staff = create_payment(sandbox, staff)

    assert list_ids(client, memberId=staff.id) == get_ids(by_staff)


def test_store_filter(client, sandbox, owner):
    store = create_store(owner.merchant)
    create_payment(sandbox, owner)
    in_store = create_payment(sandbox, owner, store_id=store.id)

    assert list_ids(client, storeId=store.id) == get_ids(in_store)


def test_customer_filter(client, sandbox, owner):
    customer = create_customer(owner)
    create_payment(sandbox, owner)
    by_customer = create_payment(sandbox, owner, customer=customer)

    assert list_ids(client, customerId=customer.id) == get_ids(by_customer)


def test_source_filter(client, sandbox, owner):
    create_payment(sandbox, owner)
    payment = create_payment(sandbox, owner)

    assert list_ids(client, sourceId=payment.source_id) == get_ids(payment)


@pytest.mark.parametrize(("country", "midnight_utc_hour"), [(Country.AE, 20), (Country.SA, 21)])
def test_day_ends_at_the_merchants_midnight(sandbox, clock, country, midnight_utc_hour):
    owner = create_owner(sandbox, country=country)
    clock.move_to(datetime(2031, 1, 31, midnight_utc_hour - 1, 59, tzinfo=UTC))
    before_midnight = create_payment(sandbox, owner)
    clock.move_to(datetime(2031, 1, 31, midnight_utc_hour, tzinfo=UTC))
    after_midnight = create_payment(sandbox, owner)

    client = create_client(owner)
    assert list_ids(client, to="2031-01-31") == get_ids(before_midnight)
    assert list_ids(client, **{"from": "2031-02-01"}) == get_ids(after_midnight)


@pytest.mark.parametrize("query", ["احمد", "AHMED@", "orchid", "4444", "٤٤٤٤"])
def test_search_finds_payer_title_and_last_4(client, sandbox, owner, query):
    create_payment(sandbox, owner)
    payer = {"payer_name": "أحمد سالم", "payer_email": "ahmed@example.com"}
    expected = create_payment(
        sandbox, owner, card_number=MASTERCARD, payer=payer, title="Orchid box"
    )

    assert list_ids(client, q=query) == get_ids(expected)


def test_search_finds_only_the_payment_that_has_the_note(client, sandbox, owner):
    link = create_link(owner, single_use=False)
    noted, _other = pay_payable(sandbox, link), pay_payable(sandbox, link)
    save_note(owner, "Leave with reception", link.id, noted.id)

    assert list_ids(client, q="reception") == get_ids(noted)


def test_search_finds_every_payment_of_a_link_that_has_the_note(client, sandbox, owner):
    link = create_link(owner, single_use=False)
    first, second = pay_payable(sandbox, link), pay_payable(sandbox, link)
    save_note(owner, "Ramadan offer", link.id)

    assert list_ids(client, q="ramadan") == get_ids(second, first)


def test_search_pages_merge_title_and_note_matches_once_each(client, sandbox, owner):
    titles = ["Tulips", "Roses", "Tulips", "Roses", "Tulips"]
    payments = [create_payment(sandbox, owner, title=title) for title in titles]
    for payment in payments[1:4]:
        save_note(owner, "Swap for tulips", payment.source_id, payment.id)

    assert list_all_ids(client, q="tulips", limit=2) == get_ids(*reversed(payments))


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({"from": "2031-02-02", "to": "2031-02-01"}, "to"),
        ({"from": "0001-01-01"}, "from"),
        ({"to": "9999-12-31"}, "to"),
        ({"from": "yesterday"}, "from"),
        ({"state": "lost"}, "state"),
        ({"storeId": "1"}, "storeId"),
        ({"q": "x" * 201}, "q"),
        ({"limit": 101}, "limit"),
    ],
)
def test_invalid_filter_is_422_and_names_the_field(client, query, field):
    response = client.get("/transactions", query_string=query)

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_detail_says_what_was_paid_for_and_where(client, sandbox, owner):
    address = {"line1": "12 Al Wasl Road", "city": "Dubai", "country": "AE"}
    payment = create_payment(sandbox, owner, payer={"shipping_address": address})

    detail = client.get(f"/transactions/{payment.id}").json

    assert detail["items"] == [{"name": "Peony stems", "qty": 1, "unitMinor": 10000}]
    assert (detail["storeName"], detail["memberName"]) == ("Jumeirah", "owner")
    assert detail["shippingAddress"] == address


@pytest.mark.parametrize(
    ("address", "expected_name"), [({"country": "AE"}, "United Arab Emirates"), (None, None)]
)
def test_detail_names_the_shipping_country(client, sandbox, owner, address, expected_name):
    payment = create_payment(sandbox, owner, payer={"shipping_address": address})

    assert client.get(f"/transactions/{payment.id}").json["shippingCountryName"] == expected_name
