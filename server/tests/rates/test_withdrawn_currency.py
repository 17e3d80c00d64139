"""The processor stops listing a currency while payments in it are still open."""

import pytest

from tests.support.factories import create_client, create_link, create_owner, pay_payable, save_row
from tests.support.sandbox import CHALLENGE_CARD
from wasla.gateway.interface import get_gateway
from wasla.payments.attempts import confirm_attempt
from wasla.rates.service import refresh_rates

ITEMS = [{"name": "Roses", "unitMinor": 10000}]


@pytest.fixture
def withdraw_currency(app):
    def reload_rates():
        refresh_rates()
        app.extensions.pop("rate_table", None)

    def withdraw(code):
        remaining = [rate for rate in get_gateway().list_currencies() if rate.code != code]
        with pytest.MonkeyPatch.context() as patch:
            patch.setattr(get_gateway(), "list_currencies", lambda: remaining)
            reload_rates()

    yield withdraw
    reload_rates()


def test_capture_is_recorded_with_its_tax_receipt(owner, sandbox, withdraw_currency):
    owner.merchant.tax_number = "100123456700003"
    transaction = pay_payable(sandbox, create_link(save_row(owner), currency="TRY"), CHALLENGE_CARD)
    sandbox.finish_challenge(transaction.id, is_authenticated=True)
    withdraw_currency("TRY")

    assert confirm_attempt(transaction).state == "succeeded"


def test_refund_is_recorded_with_its_credit_note(client, owner, sandbox, withdraw_currency):
    transaction = pay_payable(sandbox, create_link(owner, currency="TRY"))
    withdraw_currency("TRY")

    response = client.post_with_key(f"/transactions/{transaction.id}/refunds", {})

    assert response.json.get("state") == "succeeded"


def test_quote_converts_to_the_settlement_currency(sandbox, withdraw_currency):
    client = create_client(create_owner(sandbox, settlement_currency="TRY"))
    withdraw_currency("TRY")

    assert client.post("/quotes", json={"currency": "AED", "items": ITEMS}).status_code == 200


def test_new_link_is_refused(client, withdraw_currency):
    withdraw_currency("TRY")

    response = client.post("/links", json={"currency": "TRY", "items": ITEMS})

    assert response.json["fields"] == {"currency": "This currency isn't supported."}


def test_currency_is_no_longer_listed(client, withdraw_currency):
    withdraw_currency("TRY")

    assert "TRY" not in {item["code"] for item in client.get("/currencies").json["items"]}
