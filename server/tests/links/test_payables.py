from datetime import timedelta

import pytest

from tests.invoices.factories import create_draft, create_sent_invoice, pay_invoice
from tests.reports.factories import record_queries
from tests.support.factories import (
    create_client,
    create_customer,
    create_link,
    create_member,
    create_owner,
    pay_payable,
)
from tests.support.sandbox import DECLINED_CARD
from wasla.clock import get_utc_now
from wasla.links.queries import RECENT_PAYMENT_WINDOW
from wasla.payables.models import PayableState
from wasla.team.models import Role


@pytest.fixture
def customer(owner):
    return create_customer(owner, "Marina Hotel", "accounts@example.com")


def list_rows(client, **query):
    return client.get("/payables", query_string=query).json["items"]


def list_ids(client, **query):
    return [row["id"] for row in list_rows(client, **query)]


def list_recent_payment_ids(client):
    return [payment["id"] for payment in client.get("/payables/recent-payments").json["items"]]


class TestList:
    def test_links_and_invoices_are_listed_newest_first(self, client, owner, customer):
        link = create_link(owner)
        invoice = create_draft(client, customer)

        assert list_ids(client) == [invoice["id"], str(link.id)]

    def test_invoice_row_has_its_number_due_date_and_recipient(self, client, customer):
        invoice = create_sent_invoice(client, customer)

        [row] = list_rows(client)

        assert (row["number"], row["dueDate"]) == (invoice["number"], invoice["dueDate"])
        assert (row["recipientName"], row["recurrence"]) == ("Marina Hotel", "none")

    def test_multi_use_row_counts_its_own_payments(self, client, owner, sandbox):
        link = create_link(owner, single_use=False)
        create_link(owner)
        for _ in range(2):
            pay_payable(sandbox, link)

        assert [row["paymentCount"] for row in list_rows(client)] == [0, 2]

    def test_pages_cover_every_row_once(self, client, owner):
        expected_ids = [str(create_link(owner).id) for _ in range(3)][::-1]

        first_page = client.get("/payables?limit=2").json
        second_page_ids = list_ids(client, limit=2, cursor=first_page["nextCursor"])

        assert [row["id"] for row in first_page["items"]] + second_page_ids == expected_ids

    def test_query_count_does_not_grow_with_the_rows(self, client, owner):
        query_counts = []
        for index in range(3):
            create_link(owner)
            create_sent_invoice(client, create_customer(owner, email=f"{index}@example.com"))
            with record_queries() as queries:
                list_rows(client)
            query_counts.append(len(queries))

        assert len(set(query_counts)) == 1

    def test_staff_see_only_their_own_links(self, client, owner, customer):
        staff = create_member(owner.merchant, Role.STAFF)
        own_link = create_link(staff)
        create_link(owner)
        create_draft(client, customer)

        assert list_ids(create_client(staff)) == [str(own_link.id)]

    def test_invoice_is_not_reachable_as_a_link(self, client, customer):
        invoice = create_sent_invoice(client, customer)

        assert client.post(f"/links/{invoice['id']}/void").status_code == 404


class TestFilters:
    @pytest.mark.parametrize("listed_type", ["link", "invoice"])
    def test_type_filter(self, client, owner, customer, listed_type):
        create_link(owner)
        create_draft(client, customer)

        assert [row["type"] for row in list_rows(client, type=listed_type)] == [listed_type]

    def test_stored_and_derived_states_page_together(self, client, owner):
        states = [PayableState.EXPIRED, PayableState.ACTIVE] * 2
        links = [create_link(owner, state=state, expires_at=get_utc_now()) for state in states]

        first_page = client.get("/payables?state=expired&limit=3").json
        last_ids = list_ids(client, state="expired", cursor=first_page["nextCursor"])

        assert [row["id"] for row in first_page["items"]] + last_ids == [
            str(link.id) for link in reversed(links)
        ]

    @pytest.mark.parametrize("state", ["active", "expired", "void", "draft", "sent", "overdue"])
    def test_state_filter_agrees_with_the_displayed_state(
        self, client, owner, customer, clock, state
    ):
        create_link(owner, expires_at=get_utc_now() + timedelta(days=1))
        create_sent_invoice(client, customer)
        # No periodic task runs, so those two rows keep their stored states.
        clock.shift(timedelta(days=100))
        create_link(owner)
        create_link(owner, state=PayableState.VOID)
        create_draft(client, customer)
        create_sent_invoice(client, customer)

        assert [row["state"] for row in list_rows(client, state=state)] == [state]

    def test_unknown_state_is_refused(self, client):
        assert client.get("/payables?state=lost").status_code == 422


class TestSearch:
    @pytest.mark.parametrize(
        ("title", "query"),
        [("Orchid box", "ORCH"), ("باقة أزهار", "باقه ازهار"), ("50% off", "50%")],
    )
    def test_finds_a_title(self, client, owner, title, query):
        link = create_link(owner, title=title)
        create_link(owner, title="Tulips")

        assert list_ids(client, q=query) == [str(link.id)]

    def test_finds_an_invoice_number(self, client, customer):
        create_sent_invoice(client, customer)
        invoice = create_sent_invoice(client, customer)

        assert list_ids(client, q=invoice["number"]) == [invoice["id"]]

    def test_finds_a_customer(self, client, owner, customer):
        create_link(owner)
        invoice = create_draft(client, customer)

        assert list_ids(client, q="marina") == [invoice["id"]]

    def test_words_match_across_the_title_and_internal_notes(self, client, owner):
        link = create_link(owner, title="Orchid box")
        create_link(owner, title="Orchid vase")
        client.post(f"/payables/{link.id}/notes", json={"body": "For the wedding"})

        assert list_ids(client, q="orchid wedding") == [str(link.id)]

    def test_finds_the_title_after_an_edit(self, client, owner):
        link = create_link(owner)
        body = {"title": "Tulips", "items": [{"name": "Stems", "unitMinor": 100}]}
        client.put(f"/links/{link.id}", json=body)

        assert (list_ids(client, q="tulips"), list_ids(client, q="peony")) == ([str(link.id)], [])

    def test_finds_a_title_of_many_words(self, client, owner):
        title = "Box of red and white roses for a wedding"
        link = create_link(owner, title=title)
        create_link(owner, title="Box of red and white roses for a party")

        assert list_ids(client, q=title) == [str(link.id)]


class TestRecentPayments:
    def test_each_payment_of_a_link_or_invoice_is_listed(self, client, owner, customer, sandbox):
        link = create_link(owner, single_use=False)
        payments = [
            pay_payable(sandbox, link),
            pay_payable(sandbox, link),
            pay_invoice(sandbox, create_sent_invoice(client, customer)),
        ]

        assert list_recent_payment_ids(client) == [str(payment.id) for payment in payments][::-1]

    def test_declined_attempt_is_not_listed(self, client, owner, sandbox):
        pay_payable(sandbox, create_link(owner), DECLINED_CARD)

        assert list_recent_payment_ids(client) == []

    def test_in_person_charge_is_not_listed(self, client, owner, sandbox):
        create_link(owner)
        body = {"amountMinor": 500, "currency": "AED", "method": "keyed"}
        charge = client.post_with_key("/charges", {**body, "paymentToken": sandbox.create_token()})

        assert (charge.json["state"], list_recent_payment_ids(client)) == ("paid", [])

    def test_old_payment_is_not_listed(self, client, owner, sandbox, clock):
        pay_payable(sandbox, create_link(owner))

        clock.shift(RECENT_PAYMENT_WINDOW + timedelta(seconds=1))

        assert list_recent_payment_ids(client) == []

    def test_payment_outside_the_scope_is_not_listed(self, owner, sandbox):
        pay_payable(sandbox, create_link(owner))

        for member in (create_member(owner.merchant, Role.STAFF), create_owner(sandbox)):
            assert list_recent_payment_ids(create_client(member)) == []
