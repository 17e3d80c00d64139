from tests.links.support import BOUQUET_LINK, MINIMAL_LINK, RACE_COUNT, get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_link, create_store, pay_payable
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD
from wasla.clock import get_utc_now
from wasla.payables.models import PayableState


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
