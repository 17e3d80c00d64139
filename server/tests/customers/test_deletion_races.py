"""A customer is deleted at the same instant as another request uses them."""

from uuid import uuid4

import pytest

from tests.checkout.browser import PayerBrowser
from tests.invoices.factories import build_invoice_body, create_draft, post_action
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_customer, create_link

RACE_COUNT = 10


@pytest.fixture
def customers(owner):
    return [create_customer(owner, email=f"{uuid4().hex}@example.com") for _ in range(RACE_COUNT)]


@pytest.fixture
def race_deletion(owner):
    """Return a function that deletes a customer beside a request, and returns its status."""
    deleting_client = create_client(owner)

    def run_race(customer, send_request, *args, **kwargs):
        deletion, response = run_concurrently(
            lambda: deleting_client.delete(f"/customers/{customer.id}"),
            lambda: send_request(*args, **kwargs),
        )
        assert deletion.status_code == 204
        return response.status_code

    return run_race


def test_new_draft_is_saved_or_refused(client, customers, race_deletion):
    for customer in customers:
        body = build_invoice_body(customer)

        assert race_deletion(customer, client.post, "/invoices", json=body) in (201, 422)


def test_edit_is_saved_or_refused(client, owner, customers, race_deletion):
    path = f"/invoices/{create_draft(client, create_customer(owner))['id']}"
    for customer in customers:
        body = build_invoice_body(customer)

        assert race_deletion(customer, client.put, path, json=body) in (200, 422)


def test_draft_is_sent_or_refused(client, customers, race_deletion):
    for customer in customers:
        draft = create_draft(client, customer)

        assert race_deletion(customer, post_action, client, draft, "send") in (200, 422)


def test_payment_goes_ahead(owner, sandbox, customers, race_deletion):
    for customer in customers:
        browser = PayerBrowser(sandbox, create_link(owner, customer=customer))

        assert race_deletion(customer, browser.post_attempt, browser.build_body()) == 200
