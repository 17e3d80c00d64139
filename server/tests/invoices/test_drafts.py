from uuid import uuid4

import pytest

from tests.invoices.factories import (
    build_invoice_body,
    create_draft,
    create_sent_invoice,
    get_error,
    get_invoice,
    post_action,
    upload_file,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_customer,
    create_member,
    create_owner,
    create_store,
)
from wasla.team.models import Role


def test_draft_needs_only_a_customer_and_items(client, customer):
    draft = create_draft(client, customer)

    expected = {
        "state": "draft",
        "number": None,
        "currency": "AED",
        "amountMinor": 100000,
        "issueDate": "2027-01-10",
        "dueDate": "2027-01-24",
        "recurrence": "none",
        "remindersOn": True,
    }
    assert {name: draft[name] for name in expected} == expected


def test_default_issue_date_is_the_merchants_day(client, customer, move_clock):
    move_clock("2027-01-10T20:30Z")

    assert create_draft(client, customer)["issueDate"] == "2027-01-11"


def test_concurrent_requests_with_one_id_create_one_draft(client, owner, customer):
    body = build_invoice_body(customer, id=str(uuid4()))
    clients = [create_client(owner) for _ in range(4)]

    responses = run_concurrently(*(lambda c=c: c.post("/invoices", json=body) for c in clients))

    assert {response.json["id"] for response in responses} == {body["id"]}
    assert len(client.get("/invoices").json["items"]) == 1


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"dueDate": "2027-01-09"}, "dueDate"),
        ({"issueDate": "9999-12-31"}, "issueDate"),
        ({"recurrence": "monthly", "recurrenceEnd": "2027-01-09"}, "recurrenceEnd"),
        ({"recurrence": "monthly", "recurrenceCount": 0}, "recurrenceCount"),
        ({"language": "fr"}, "language"),
        ({"customerId": str(uuid4())}, "customerId"),
        ({"items": []}, "items"),
        ({"discountType": "pct", "discountValue": "100"}, "amountMinor"),
    ],
)
def test_invalid_field_is_refused_by_name(client, customer, fields, expected_field):
    response = client.post("/invoices", json=build_invoice_body(customer, **fields))

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_editing_a_draft_recalculates_its_total(client, customer):
    draft = create_draft(client, customer)

    client.put(f"/invoices/{draft['id']}", json=build_invoice_body(customer, taxPct="5"))

    assert get_invoice(client, draft)["amountMinor"] == 105000


def test_changing_the_customer_drops_the_previous_address(client, owner, customer):
    draft = create_draft(client, customer)
    body = build_invoice_body(create_customer(owner, "Omar Saleh", None))

    edited = client.put(f"/invoices/{draft['id']}", json=body).json

    assert (edited["recipientName"], edited["recipientEmail"]) == ("Omar Saleh", "")


def test_refused_edit_keeps_the_draft(client, customer):
    draft = create_draft(client, customer)
    body = build_invoice_body(customer, taxPct="5", dueDate="2026-01-01")

    assert client.put(f"/invoices/{draft['id']}", json=body).status_code == 422
    assert get_invoice(client, draft) == draft


def test_sent_invoice_cannot_be_edited(client, customer):
    invoice = create_sent_invoice(client, customer)

    response = client.put(f"/invoices/{invoice['id']}", json=build_invoice_body(customer))

    assert get_error(response) == (409, "not_a_draft")


def test_sent_invoice_cannot_be_deleted(client, customer):
    invoice = create_sent_invoice(client, customer)

    assert get_error(client.delete(f"/invoices/{invoice['id']}")) == (409, "not_a_draft")


def test_deleted_draft_is_gone(client, customer):
    draft = create_draft(client, customer)

    assert client.delete(f"/invoices/{draft['id']}").status_code == 204
    assert client.get(f"/invoices/{draft['id']}").status_code == 404


def test_duplicate_is_a_draft_of_today_with_the_same_term(client, customer, move_clock):
    original = create_sent_invoice(client, customer, dueDate="2027-02-09", taxPct="5", note="Hi")
    move_clock("2027-03-01T08:00Z")

    draft = post_action(client, original, "duplicate").json

    expected = {
        "state": "draft",
        "number": None,
        "title": "",
        "issueDate": "2027-03-01",
        "dueDate": "2027-03-31",
        "amountMinor": 105000,
        "note": "Hi",
        "items": original["items"],
    }
    assert {name: draft[name] for name in expected} == expected


def test_list_is_searched_by_number_and_customer(client, owner, customer):
    first = create_sent_invoice(client, customer)
    second = create_sent_invoice(client, create_customer(owner, "نور للفعاليات"))

    def search_ids(query):
        return [
            row["id"] for row in client.get("/invoices", query_string={"q": query}).json["items"]
        ]

    assert (search_ids("inv-0001"), search_ids("نور")) == ([first["id"]], [second["id"]])


def test_list_is_filtered_by_state(client, customer):
    draft = create_draft(client, customer)
    create_sent_invoice(client, customer)

    assert [row["id"] for row in client.get("/invoices?state=draft").json["items"]] == [draft["id"]]


def test_staff_cannot_create_list_or_total_invoices(owner, customer):
    staff_client = create_client(create_member(owner.merchant))

    responses = [
        staff_client.post("/invoices", json=build_invoice_body(customer)),
        staff_client.get("/invoices"),
        staff_client.get("/invoices/totals"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.parametrize("outsider", ["staff", "other_store_manager", "other_owner"])
def test_invoice_outside_the_scope_is_404(client, owner, customer, sandbox, outsider):
    draft = create_draft(client, customer)
    attachment = upload_file(client, draft).json
    member = {
        "staff": lambda: create_member(owner.merchant),
        "other_store_manager": lambda: create_member(
            owner.merchant, Role.MANAGER, [create_store(owner.merchant)]
        ),
        "other_owner": lambda: create_owner(sandbox),
    }[outsider]()
    other_client, path = create_client(member), f"/invoices/{draft['id']}"

    responses = [
        other_client.get(path),
        other_client.put(path, json=build_invoice_body(customer)),
        other_client.delete(path),
        *(
            post_action(other_client, draft, name)
            for name in ("send", "resend", "void", "duplicate")
        ),
        post_action(other_client, draft, "mark-paid", method="cash"),
        upload_file(other_client, draft),
        other_client.get(f"{path}/attachments/{attachment['id']}"),
        other_client.delete(f"{path}/attachments/{attachment['id']}"),
    ]

    assert {response.status_code for response in responses} == {404}
