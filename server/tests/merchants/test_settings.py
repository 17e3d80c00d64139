from decimal import Decimal

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_link,
    create_member,
    create_owner,
    create_transaction,
    pay_payable,
    reload_row,
)
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD
from wasla.merchants.models import Country
from wasla.team.models import Role


def update_merchant(client, **changes):
    return client.patch("/merchant", json=changes)


def test_update_changes_only_the_named_fields(client):
    before = client.get("/me").json["merchant"]

    update_merchant(client, address="Shop 12\nDubai", defaultTaxPct="7.5")

    expected = {**before, "address": "Shop 12\nDubai", "defaultTaxPct": "7.5"}
    assert client.get("/me").json["merchant"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("brandColor", "#1f5c4a", "#1F5C4A"),
        ("reminderOffsets", [7, -3, 7], [-3, 7]),
        ("taxNumber", "١٠٠-1234 5670 0003", "100123456700003"),
        ("taxNumber", " ", None),
    ],
)
def test_value_is_normalized(client, field, value, expected):
    assert update_merchant(client, **{field: value}).json[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("brandColor", "red"),
        ("brandColor", "#1F5C4A\n"),
        ("defaultTaxPct", "101"),
        ("reminderOffsets", list(range(11))),
        ("taxNumber", "310122393500003"),
        ("taxNumber", "10012345670000"),
        ("settlementCurrency", "XXX"),
        ("country", "SA"),
    ],
)
def test_invalid_value_is_refused_beside_its_field(client, field, value):
    response = update_merchant(client, **{field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("tax_number", "expected_status"), [("310122393500003", 200), ("310122393500004", 422)]
)
def test_saudi_tax_number_ends_with_3(sandbox, tax_number, expected_status):
    client = create_client(create_owner(sandbox, country=Country.SA))

    assert update_merchant(client, taxNumber=tax_number).status_code == expected_status


def test_refused_update_stores_no_field(client, owner):
    update_merchant(client, settlementCurrency="USD", defaultTaxPct="0", taxNumber="1")

    merchant = reload_row(owner.merchant)
    assert (merchant.settlement_currency, merchant.default_tax_pct) == ("AED", Decimal(5))


@pytest.mark.parametrize(("role", "expected_status"), [(Role.MANAGER, 200), (Role.STAFF, 403)])
def test_only_owner_and_managers_change_settings(owner, role, expected_status):
    client = create_client(create_member(owner.merchant, role))

    assert update_merchant(client, name="Bay & Bloom").status_code == expected_status


def test_captured_payment_locks_the_settlement_currency(client, owner, sandbox):
    create_transaction(sandbox, owner)

    response = update_merchant(client, settlementCurrency="USD")

    assert response.json["code"] == "settlement_currency_locked"


def test_payment_in_progress_locks_the_settlement_currency(client, owner, sandbox):
    pay_payable(sandbox, create_link(owner), CHALLENGE_CARD)

    assert client.get("/merchant/settlement-currency").json["isLocked"] is True


def test_declined_payment_leaves_the_settlement_currency_open(client, owner, sandbox):
    pay_payable(sandbox, create_link(owner), DECLINED_CARD)

    assert update_merchant(client, settlementCurrency="USD").json["settlementCurrency"] == "USD"


def test_locked_settlement_currency_can_be_sent_unchanged(client, owner, sandbox):
    create_transaction(sandbox, owner)

    assert update_merchant(client, settlementCurrency="AED", name="Bay").status_code == 200


@pytest.mark.parametrize("_repetition", range(5))
def test_first_payment_and_currency_change_agree(client, owner, sandbox, _repetition):
    token, charge_client = sandbox.create_token(), create_client(owner)
    body = {"amountMinor": 5000, "currency": "AED", "method": "keyed", "paymentToken": token}

    charge_response, _response = run_concurrently(
        lambda: charge_client.post_with_key("/charges", body),
        lambda: update_merchant(client, settlementCurrency="USD"),
    )

    expected_currency = reload_row(owner.merchant).settlement_currency
    assert charge_response.json["transaction"]["settlementCurrency"] == expected_currency


def test_staff_change_their_own_name_and_language(owner):
    staff = create_member(owner.merchant)

    create_client(staff).patch("/me", json={"name": "Arjun", "language": "ar"})

    assert (reload_row(staff).name, staff.language) == ("Arjun", "ar")


def test_fee_schedule_lists_the_published_fees(client):
    schedule = client.get("/fees").json

    fixed_fees = {fee["currency"]: fee["amountMinor"] for fee in schedule["fixedFees"]}
    assert (schedule["feePct"], schedule["fxFeePct"]) == ("0.5", "1")
    assert fixed_fees == {"USD": 30, "GBP": 20, "EUR": 25, "AED": 100}
