from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_member, create_store
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD, VISA
from wasla.team.models import Role

QR_CHARGE = {"amountMinor": 24000, "currency": "AED", "method": "qr"}


@pytest.fixture
def build_keyed_charge(sandbox):
    def build_body(card_number=VISA, **fields):
        token = sandbox.create_token(card_number)
        return {**QR_CHARGE, "method": "keyed", "paymentToken": token, **fields}

    return build_body


def test_keyed_charge_is_recorded_with_tax_and_fee(client, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge(taxPct="5")).json

    transaction = charge["transaction"]
    assert (charge["state"], transaction["state"]) == ("paid", "succeeded")
    assert (transaction["amountMinor"], transaction["feeMinor"]) == (25200, 226)


def test_net_is_pending_until_the_network_cost_arrives(client, sandbox, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge(taxPct="5")).json
    assert charge["transaction"]["netMinor"] is None

    sandbox.settle_payments()
    sandbox.deliver_webhooks()

    transaction = client.get(f"/charges/{charge['id']}").json["transaction"]
    assert (transaction["networkCostMinor"], transaction["netMinor"]) == (315, 24659)


def test_missing_idempotency_key_is_400(client):
    assert client.post("/charges", json=QR_CHARGE).status_code == 400


def test_key_reused_with_another_body_is_422(client):
    client.post_with_key("/charges", QR_CHARGE, "key")

    response = client.post_with_key("/charges", {**QR_CHARGE, "amountMinor": 1}, "key")

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")


def test_repeated_request_returns_the_same_charge(client, sandbox, build_keyed_charge):
    body = build_keyed_charge()

    first, second = (client.post_with_key("/charges", body, "key").json for _ in range(2))

    assert first == second
    assert len(sandbox.list_captured_payments()) == 1


def test_request_still_in_progress_is_409(owner, sandbox, build_keyed_charge):
    body, clients = build_keyed_charge(), [create_client(owner), create_client(owner)]
    sandbox.set_faults(response_delay_seconds=1)

    responses = run_concurrently(
        *(lambda client=client: client.post_with_key("/charges", body, "key") for client in clients)
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert len(sandbox.list_captured_payments()) == 1


@pytest.mark.parametrize("fault", ["dropped_request_rate", "dropped_response_rate"])
def test_retry_after_an_unknown_outcome_charges_once(client, sandbox, build_keyed_charge, fault):
    body = build_keyed_charge()
    sandbox.set_faults(**{fault: 1})
    assert client.post_with_key("/charges", body, "key").json["transaction"]["state"] == "pending"
    sandbox.set_faults()

    charge = client.post_with_key("/charges", body, "key").json

    assert charge["transaction"]["state"] == "succeeded"
    assert len(sandbox.list_captured_payments()) == 1


def test_declined_charge_can_be_paid_with_another_card(client, sandbox, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge(DECLINED_CARD)).json
    assert charge["transaction"]["failureCode"] == "card_declined"

    attempt = {"method": "keyed", "paymentToken": sandbox.create_token()}
    response = client.post_with_key(f"/charges/{charge['id']}/attempts", attempt)

    assert response.json["state"] == "paid"


def test_switching_method_on_a_paid_charge_takes_no_payment(client, sandbox, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge()).json

    attempt = {"method": "scanned", "paymentToken": sandbox.create_token()}
    response = client.post_with_key(f"/charges/{charge['id']}/attempts", attempt)

    assert response.json["transaction"]["id"] == charge["transaction"]["id"]
    assert len(sandbox.list_captured_payments()) == 1


def test_passed_challenge_is_captured_on_confirm(client, sandbox, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge(CHALLENGE_CARD)).json
    sandbox.finish_challenge(charge["transaction"]["id"], is_authenticated=True)

    assert client.post(f"/charges/{charge['id']}/confirm").json["state"] == "paid"


def test_confirm_without_passing_the_challenge_captures_nothing(client, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge(CHALLENGE_CARD)).json

    response = client.post(f"/charges/{charge['id']}/confirm")

    assert response.json["transaction"]["state"] == "requires_auth"


def test_cancelled_challenge_fails_with_authentication_failed(client, build_keyed_charge):
    charge = client.post_with_key("/charges", build_keyed_charge(CHALLENGE_CARD)).json

    transaction = client.post(f"/charges/{charge['id']}/cancel-attempt").json["transaction"]

    assert (transaction["state"], transaction["failureCode"]) == ("failed", "authentication_failed")


def test_tap_to_pay_is_refused_outside_usd(client, build_keyed_charge):
    response = client.post_with_key("/charges", build_keyed_charge(method="tap"))

    assert (response.status_code, response.json["code"]) == (422, "tap_requires_usd")


def test_card_number_is_refused_as_a_token(client, build_keyed_charge):
    response = client.post_with_key("/charges", build_keyed_charge(paymentToken=VISA))

    assert list(response.json["fields"]) == ["paymentToken"]


def test_qr_charge_expires_after_15_minutes(client, clock):
    charge = client.post_with_key("/charges", QR_CHARGE).json

    clock.shift(timedelta(minutes=15, seconds=1))

    assert client.get(f"/charges/{charge['id']}").json["state"] == "expired"


def test_charge_is_refused_while_the_account_is_restricted(client, owner, sandbox):
    sandbox.set_account_status(owner.merchant.processor_account_id, "restricted")
    sandbox.deliver_webhooks()

    response = client.post_with_key("/charges", QR_CHARGE)

    assert (response.status_code, response.json["code"]) == (403, "processor_not_enabled")


def test_repeated_request_returns_its_charge_after_the_account_is_restricted(
    client, owner, sandbox
):
    charge = client.post_with_key("/charges", QR_CHARGE, "key").json
    sandbox.set_account_status(owner.merchant.processor_account_id, "restricted")
    sandbox.deliver_webhooks()

    assert client.post_with_key("/charges", QR_CHARGE, "key").json["id"] == charge["id"]


def test_staff_cannot_charge_for_another_store(owner):
    own_store, other_store = create_store(owner.merchant), create_store(owner.merchant)
    staff_client = create_client(create_member(owner.merchant, Role.STAFF, [own_store]))

    response = staff_client.post_with_key("/charges", {**QR_CHARGE, "storeId": str(other_store.id)})

    assert list(response.json["fields"]) == ["storeId"]
