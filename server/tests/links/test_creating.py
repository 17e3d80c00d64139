from datetime import timedelta
from uuid import uuid4

import pytest

from tests.links.support import (
    BOUQUET_LINK,
    MINIMAL_LINK,
    get_error,
    list_link_ids,
    restrict_account,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_link, create_owner, create_store
from wasla.clock import get_utc_now


class TestCreate:
    def test_totals_apply_the_discount_before_the_tax(self, client):
        link = client.post("/links", json=BOUQUET_LINK).json

        assert (link["discountMinor"], link["taxMinor"], link["amountMinor"]) == (1200, 540, 11340)

    def test_only_items_are_required(self, client):
        response = client.post("/links", json=MINIMAL_LINK)

        expected = {
            "title": "Peony stems",
            "currency": "AED",
            "state": "active",
            "singleUse": True,
            "expiresAt": None,
            "storeName": "Jumeirah",
            "customerName": None,
            "isEditable": True,
        }
        assert response.status_code == 201
        assert {name: response.json[name] for name in expected} == expected

    def test_options_are_stored(self, client, owner):
        options = {
            "currency": "KWD",
            "note": "Thank you",
            "tipsEnabled": True,
            "shippingRequired": True,
            "singleUse": False,
            "storeId": str(create_store(owner.merchant).id),
            "expiresAt": (get_utc_now() + timedelta(days=1)).isoformat(),
        }
        link_id = client.post("/links", json={**MINIMAL_LINK, **options}).json["id"]

        link = client.get(f"/links/{link_id}").json

        assert {name: link[name] for name in options} == options

    def test_zero_total_is_refused_with_that_reason(self, client):
        response = client.post("/links", json={**BOUQUET_LINK, "discountValue": "100"})

        assert get_error(response) == (422, "zero_total")
        assert list_link_ids(client) == []

    @pytest.mark.parametrize(
        ("changes", "field"),
        [
            ({"items": []}, "items"),
            ({"items": MINIMAL_LINK["items"] * 101}, "items"),
            ({"items": [{"name": " ", "unitMinor": 1}]}, "items.0.name"),
            ({"items": [{"name": "Rose", "qty": 0, "unitMinor": 1}]}, "items.0.qty"),
            ({"items": [{"name": "Rose", "qty": 99999, "unitMinor": 10**10}]}, "amountMinor"),
            ({"title": "x" * 201}, "title"),
            ({"currency": "XXX"}, "currency"),
            ({"discountType": "fixed", "discountValue": "5001"}, "discountValue"),
            ({"expiresAt": "2020-01-01T00:00:00Z"}, "expiresAt"),
            ({"expiresAt": "0001-01-01T00:00:00+14:00"}, "expiresAt"),
            ({"expiresAt": "9999-12-31T23:59:59-12:00"}, "expiresAt"),
            ({"storeId": str(uuid4())}, "storeId"),
        ],
    )
    def test_invalid_input_names_its_field(self, client, changes, field):
        response = client.post("/links", json={**MINIMAL_LINK, **changes})

        assert (response.status_code, list(response.json["fields"])) == (422, [field])

    def test_refused_while_the_processor_is_not_enabled(self, client, owner, sandbox):
        restrict_account(sandbox, owner.merchant)

        assert get_error(client.post("/links", json=MINIMAL_LINK)) == (403, "processor_not_enabled")

    def test_card_number_in_the_public_note_is_masked(self, client):
        link = client.post("/links", json={**MINIMAL_LINK, "note": "4242 4242 4242 4242"}).json

        assert link["note"] == "•••• 4242"


class TestClientGeneratedId:
    def test_repeated_request_returns_the_same_link(self, client):
        body = {**MINIMAL_LINK, "id": str(uuid4())}

        first, second = (client.post("/links", json=body).json for _ in range(2))

        assert first == second
        assert list_link_ids(client) == [body["id"]]

    def test_concurrent_requests_create_one_link_and_one_note(self, client, owner):
        body = {**MINIMAL_LINK, "id": str(uuid4()), "internalNote": "Call first"}
        clients = [create_client(owner) for _ in range(4)]

        responses = run_concurrently(
            *(lambda client=client: client.post("/links", json=body) for client in clients)
        )

        assert len({response.json["url"] for response in responses}) == 1
        assert len(client.get(f"/payables/{body['id']}/notes").json["items"]) == 1

    def test_repeated_request_succeeds_after_the_link_has_expired(self, client, clock):
        expires_at = (get_utc_now() + timedelta(minutes=1)).isoformat()
        body = {**MINIMAL_LINK, "id": str(uuid4()), "expiresAt": expires_at}
        client.post("/links", json=body)
        clock.shift(timedelta(minutes=2))

        assert client.post("/links", json=body).json["state"] == "expired"

    def test_id_of_another_merchant_reveals_no_fields(self, client, sandbox):
        other_link = create_link(create_owner(sandbox))

        response = client.post("/links", json={**MINIMAL_LINK, "id": str(other_link.id)})

        assert get_error(response) == (409, "id_in_use")
        assert set(response.json) == {"code", "message"}
