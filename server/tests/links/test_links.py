from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_link,
    create_member,
    create_owner,
    create_store,
    pay_payable,
    reload_row,
)
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD
from tests.support.tasks import run_task
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.errors import ConflictError
from wasla.merchants.onboarding import sync_processor_account
from wasla.payables.models import Payable, PayableState
from wasla.payables.service import expire_due_payables
from wasla.team.models import Role

MINIMAL_LINK = {"items": [{"name": "Peony stems", "unitMinor": 5000}]}
BOUQUET_LINK = {
    "title": "Peony bouquet",
    "items": [
        {"name": "Peony stems", "qty": 2, "unitMinor": 5000},
        {"name": "Gift wrap", "qty": 1, "unitMinor": 2000},
    ],
    "discountType": "pct",
    "discountValue": "10",
    "taxPct": "5",
}
RACE_COUNT = 10


def list_link_ids(client):
    return [row["id"] for row in client.get("/links").json["items"]]


def get_error(response):
    return response.status_code, response.json["code"]


def restrict_account(sandbox, merchant):
    sandbox.set_account_status(merchant.processor_account_id, "restricted")
    sync_processor_account(merchant)


@pytest.fixture
def try_payment(app, sandbox):
    """Return a function for any thread that pays a link and returns whether it was admitted."""

    def pay_in_own_session(link_id, card_number, **details):
        with app.app_context():
            try:
                pay_payable(sandbox, db.session.get(Payable, link_id), card_number, **details)
            except ConflictError:
                return False
            return True

    return pay_in_own_session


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


class TestUpdate:
    def test_edit_replaces_the_items_and_keeps_the_url(self, client, owner):
        link = create_link(owner)

        client.put(f"/links/{link.id}", json=BOUQUET_LINK)

        edited = client.get(f"/links/{link.id}").json
        assert (edited["items"], edited["amountMinor"]) == (BOUQUET_LINK["items"], 11340)
        assert edited["url"] == link.url

    def test_edit_without_a_store_keeps_the_store(self, client, owner):
        link = create_link(owner, store_id=create_store(owner.merchant, "Marina").id)

        assert client.put(f"/links/{link.id}", json=MINIMAL_LINK).json["storeName"] == "Marina"

    def test_refused_edit_changes_nothing(self, client, owner):
        path = f"/links/{create_link(owner).id}"
        expected = client.get(path).json

        client.put(path, json={**BOUQUET_LINK, "discountValue": "100"})

        assert client.get(path).json == expected

    def test_declined_attempt_ends_editing(self, client, owner, sandbox):
        link = create_link(owner)
        pay_payable(sandbox, link, DECLINED_CARD)

        response = client.put(f"/links/{link.id}", json=MINIMAL_LINK)

        assert get_error(response) == (409, "not_editable")
        assert client.get(f"/links/{link.id}").json["isEditable"] is False

    def test_void_link_is_not_editable(self, client, owner):
        link = create_link(owner, state=PayableState.VOID)

        assert get_error(client.put(f"/links/{link.id}", json=MINIMAL_LINK))[1] == "not_editable"

    def test_edit_reactivates_an_expired_link(self, client, owner):
        link = create_link(owner, state=PayableState.EXPIRED, expires_at=get_utc_now())

        assert client.put(f"/links/{link.id}", json=MINIMAL_LINK).json["state"] == "active"

    def test_concurrent_edit_and_payment_admit_exactly_one(self, client, owner, try_payment):
        for _ in range(RACE_COUNT):
            link_id = create_link(owner, amount_minor=10000).id

            response, is_payment_admitted = run_concurrently(
                lambda link_id=link_id: client.put(f"/links/{link_id}", json=MINIMAL_LINK),
                lambda link_id=link_id: try_payment(
                    link_id, CHALLENGE_CARD, displayed_total=(10000, "AED")
                ),
            )

            assert response.status_code == (409 if is_payment_admitted else 200)


class TestVoid:
    def test_void_link_refuses_payment(self, client, owner, try_payment):
        link = create_link(owner)

        assert client.post(f"/links/{link.id}/void").json["state"] == "void"
        assert not try_payment(link.id, CHALLENGE_CARD)

    def test_repeated_void_succeeds(self, client, owner):
        link = create_link(owner, state=PayableState.VOID)

        assert client.post(f"/links/{link.id}/void").status_code == 200

    @pytest.mark.parametrize("single_use", [True, False])
    def test_refused_while_a_payment_is_pending(self, client, owner, sandbox, single_use):
        link = create_link(owner, single_use=single_use)
        pay_payable(sandbox, link, CHALLENGE_CARD)

        assert get_error(client.post(f"/links/{link.id}/void")) == (409, "payment_in_progress")

    def test_refused_once_paid(self, client, owner, sandbox):
        link = create_link(owner)
        pay_payable(sandbox, link)

        assert get_error(client.post(f"/links/{link.id}/void")) == (409, "already_paid")

    def test_allowed_while_the_processor_is_not_enabled(self, client, owner, sandbox):
        link = create_link(owner)
        restrict_account(sandbox, owner.merchant)

        assert client.post(f"/links/{link.id}/void").json["state"] == "void"

    def test_concurrent_void_and_payment_admit_exactly_one(self, client, owner, try_payment):
        for _ in range(RACE_COUNT):
            link = create_link(owner)

            response, is_payment_admitted = run_concurrently(
                lambda link=link: client.post(f"/links/{link.id}/void"),
                lambda link=link: try_payment(link.id, CHALLENGE_CARD),
            )

            expected = (409, "active") if is_payment_admitted else (200, "void")
            assert (response.status_code, reload_row(link).state) == expected


class TestStates:
    def test_single_use_link_is_paid_by_its_first_payment(self, client, owner, sandbox):
        link = create_link(owner)
        pay_payable(sandbox, link)

        assert client.get(f"/links/{link.id}").json["state"] == "paid"

    def test_multi_use_link_stays_active_and_sums_captured_payments(self, client, owner, sandbox):
        link = create_link(owner, amount_minor=10000, single_use=False)
        pay_payable(sandbox, link)
        pay_payable(sandbox, link, tip_minor=500)
        pay_payable(sandbox, link, DECLINED_CARD)
        pay_payable(sandbox, link, CHALLENGE_CARD)

        detail = client.get(f"/links/{link.id}").json

        assert detail["state"] == "active"
        assert (detail["paymentCount"], detail["paymentTotalMinor"]) == (2, 20500)

    def test_link_reads_as_expired_before_the_task_has_run(self, client, owner):
        link = create_link(owner, expires_at=get_utc_now())

        assert client.get(f"/links/{link.id}").json["state"] == "expired"

    def test_task_stores_the_expired_state(self, owner):
        link = create_link(owner, expires_at=get_utc_now())

        run_task(expire_due_payables)

        assert reload_row(link).state is PayableState.EXPIRED


class TestCharges:
    def create_charge(self, client, method):
        body = {"amountMinor": 24000, "currency": "AED", "method": method}
        return client.post_with_key("/charges", body).json

    def test_shared_charge_is_listed(self, client):
        charge = self.create_charge(client, "link")

        assert list_link_ids(client) == [charge["id"]]

    def test_shared_charge_has_a_detail_that_is_not_editable(self, client):
        charge = self.create_charge(client, "link")

        detail = client.get(f"/links/{charge['id']}").json

        assert (detail["url"], detail["items"], detail["isEditable"]) == (charge["url"], [], False)

    def test_shared_charge_can_be_voided(self, client):
        charge = self.create_charge(client, "link")

        assert client.post(f"/links/{charge['id']}/void").json["state"] == "void"

    def test_qr_charge_is_not_a_link(self, client):
        charge = self.create_charge(client, "qr")

        assert list_link_ids(client) == []
        assert client.get(f"/links/{charge['id']}").status_code == 404


class TestScope:
    @pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("PUT", ""), ("POST", "/void")])
    def test_staff_cannot_reach_the_link_of_another_member(self, owner, method, suffix):
        path = f"/links/{create_link(owner).id}{suffix}"
        staff_client = create_client(create_member(owner.merchant, Role.STAFF))

        assert staff_client.open(path, method=method, json=MINIMAL_LINK).status_code == 404

    def test_manager_lists_only_the_links_of_their_stores(self, owner):
        store = create_store(owner.merchant)
        create_link(owner)
        expected_link = create_link(owner, store_id=store.id)
        manager = create_member(owner.merchant, Role.MANAGER, [store])

        assert list_link_ids(create_client(manager)) == [str(expected_link.id)]

    def test_staff_cannot_create_a_link_for_another_store(self, owner):
        own_store, other_store = create_store(owner.merchant), create_store(owner.merchant)
        staff_client = create_client(create_member(owner.merchant, Role.STAFF, [own_store]))

        response = staff_client.post("/links", json={**MINIMAL_LINK, "storeId": other_store.id})

        assert list(response.json["fields"]) == ["storeId"]
