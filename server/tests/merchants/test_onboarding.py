import httpx
import pytest

from tests.merchants.factories import UAE_IBAN, run_merchant_reconciler
from tests.support.factories import create_client, create_user

BUSINESS = {"name": "Bloom & Bay", "country": "SA"}


@pytest.fixture
def new_client(app):
    return create_client(create_user())


@pytest.fixture
def connect_url(new_client):
    new_client.post("/merchant", json=BUSINESS)
    return new_client.post("/merchant/processor/connect").json["url"]


def get_processor_status(client):
    return client.get("/me").json["merchant"]["processorStatus"]


def test_new_business_has_an_owner_and_one_store(new_client):
    new_client.post("/merchant", json=BUSINESS)

    me = new_client.get("/me").json
    assert (me["member"]["role"], len(me["stores"])) == ("owner", 1)


def test_settlement_currency_defaults_to_the_local_one(new_client):
    assert new_client.post("/merchant", json=BUSINESS).json["settlementCurrency"] == "SAR"


def test_invalid_tax_number_creates_no_business(new_client):
    response = new_client.post("/merchant", json={**BUSINESS, "taxNumber": "100123456700003"})

    assert list(response.json["fields"]) == ["taxNumber"]
    assert new_client.get("/me").json["merchant"] is None


def test_second_business_for_one_email_is_refused(client):
    assert client.post("/merchant", json=BUSINESS).json["code"] == "already_member"


@pytest.mark.parametrize("outcome", ["enabled", "pending", "restricted"])
def test_connect_page_sets_the_status(new_client, connect_url, outcome):
    httpx.post(connect_url, data={"iban": UAE_IBAN, "outcome": outcome})

    assert new_client.post("/merchant/processor/sync").json["processorStatus"] == outcome


def test_connect_page_collects_the_bank_account(new_client, sandbox, connect_url):
    httpx.post(connect_url, data={"iban": UAE_IBAN, "outcome": "enabled"})
    sandbox.deliver_webhooks()

    assert new_client.get("/merchant/bank-account").json["bankAccount"]["last4"] == "3456"


def test_connect_page_keeps_an_invalid_iban_beside_its_error(connect_url):
    page = httpx.post(connect_url, data={"iban": "AE07 033", "outcome": "enabled"}).text

    assert 'value="AE07 033"' in page
    assert "Check each character" in page


def test_lost_account_event_is_recovered(new_client, sandbox, connect_url):
    sandbox.set_faults(lost_webhook_rate=1)
    httpx.post(connect_url, data={"iban": UAE_IBAN, "outcome": "enabled"})
    sandbox.deliver_webhooks()
    assert get_processor_status(new_client) == "pending"

    run_merchant_reconciler()

    assert get_processor_status(new_client) == "enabled"


def test_return_page_follows_the_language(anonymous_client):
    assert "ارجع إلى وصلة" in anonymous_client.get("/processor/return?lang=ar").text
