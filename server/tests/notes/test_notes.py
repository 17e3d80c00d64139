from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_link,
    create_member,
    create_owner,
    pay_payable,
)
from wasla.clock import get_utc_now
from wasla.receipts.urls import build_receipt_url
from wasla.team.models import Role


@pytest.fixture
def link(owner):
    return create_link(owner, single_use=False)


@pytest.fixture
def transaction(sandbox, link):
    return pay_payable(sandbox, link)


@pytest.fixture(params=["link", "transaction"])
def notes_path(request):
    collection = "payables" if request.param == "link" else "transactions"
    return f"/{collection}/{request.getfixturevalue(request.param).id}/notes"


def list_bodies(client, path):
    return [note["body"] for note in client.get(path).json["items"]]


def test_note_records_its_author_and_time(client, owner, notes_path):
    manager = create_member(owner.merchant, Role.MANAGER, email="omar@example.com")
    create_client(manager).post(notes_path, json={"body": "Leave with reception"})

    [note] = client.get(notes_path).json["items"]

    assert (note["body"], note["authorName"]) == ("Leave with reception", "omar")
    assert get_utc_now() - datetime.fromisoformat(note["createdAt"]) < timedelta(minutes=1)


def test_history_is_newest_first(client, notes_path):
    for body in ("First", "Second"):
        client.post(notes_path, json={"body": body})

    assert list_bodies(client, notes_path) == ["Second", "First"]


def test_card_number_is_masked(client, notes_path):
    client.post(notes_path, json={"body": "Card 4242 4242 4242 4242, call first"})

    assert list_bodies(client, notes_path) == ["Card •••• 4242, call first"]


@pytest.mark.parametrize("body", ["", " \n", "x" * 2001, None])
def test_empty_or_long_body_is_refused(client, link, body):
    response = client.post(f"/payables/{link.id}/notes", json={"body": body})

    assert (response.status_code, list(response.json["fields"])) == (422, ["body"])


def test_concurrent_requests_with_one_id_add_one_note(client, owner, notes_path):
    body = {"id": str(uuid4()), "body": "Call first"}
    clients = [create_client(owner) for _ in range(3)]

    responses = run_concurrently(
        *(lambda client=client: client.post(notes_path, json=body) for client in clients)
    )

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert list_bodies(client, notes_path) == ["Call first"]


def test_repeated_id_cannot_rewrite_a_note(client, notes_path):
    note_id = client.post(notes_path, json={"body": "Original"}).json["id"]

    response = client.post(notes_path, json={"id": note_id, "body": "Rewritten"})

    assert response.status_code == 409
    assert list_bodies(client, notes_path) == ["Original"]


def test_note_of_a_link_shows_on_its_transactions(client, link, transaction):
    client.post(f"/payables/{link.id}/notes", json={"body": "Wholesale order"})

    assert list_bodies(client, f"/transactions/{transaction.id}/notes") == ["Wholesale order"]


def test_note_of_a_transaction_shows_nowhere_else(client, sandbox, link, transaction):
    other_transaction = pay_payable(sandbox, link)

    client.post(f"/transactions/{transaction.id}/notes", json={"body": "Delivered"})

    assert list_bodies(client, f"/transactions/{other_transaction.id}/notes") == []
    assert list_bodies(client, f"/payables/{link.id}/notes") == []


def test_note_at_link_creation_starts_the_history(client):
    body = {"items": [{"name": "Roses", "unitMinor": 100}], "internalNote": "Regular customer"}
    link_id = client.post("/links", json=body).json["id"]

    assert list_bodies(client, f"/payables/{link_id}/notes") == ["Regular customer"]


@pytest.mark.parametrize(("text", "expected"), [("Old", ["Old"]), ("New", ["New", "Old"])])
def test_link_update_adds_a_note_that_is_not_in_the_history(client, text, expected):
    body = {"items": [{"name": "Roses", "unitMinor": 100}], "internalNote": "Old"}
    link_id = client.post("/links", json=body).json["id"]

    response = client.put(f"/links/{link_id}", json={**body, "internalNote": text})

    assert response.status_code == 200
    assert list_bodies(client, f"/payables/{link_id}/notes") == expected


def test_notes_reach_neither_the_page_nor_the_receipt(client, anonymous_client, link, transaction):
    client.post(f"/payables/{link.id}/notes", json={"body": "Internal remark"})
    client.post(f"/transactions/{transaction.id}/notes", json={"body": "Internal remark"})

    for url in (link.url, build_receipt_url(transaction)):
        page = anonymous_client.get(url).text
        assert link.title in page
        assert "Internal remark" not in page


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_staff_cannot_reach_the_notes_of_another_member(owner, notes_path, method):
    staff_client = create_client(create_member(owner.merchant, Role.STAFF))

    assert staff_client.open(notes_path, method=method, json={"body": "x"}).status_code == 404


def test_another_merchant_cannot_read_the_notes(sandbox, notes_path):
    assert create_client(create_owner(sandbox)).get(notes_path).status_code == 404
