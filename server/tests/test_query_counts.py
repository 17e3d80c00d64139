"""Every list makes the same number of queries, however many rows it returns."""

from datetime import timedelta
from uuid import uuid4

import pytest

from tests.invoices.factories import create_sent_invoice
from tests.reports.factories import record_queries, refund_payment, settle_payments
from tests.support import factories
from wasla.api import build_openapi_document
from wasla.team.models import Role

LIST_PATHS = [
    "/customers",
    "/invoices",
    "/links",
    "/members",
    "/payables",
    "/payables/recent-payments",
    "/payables/{payable_id}/notes",
    "/payouts",
    "/payouts/{payout_id}/entries",
    "/stores",
    "/tax-documents?transactionId={transaction_id}",
    "/transactions",
    "/transactions/{transaction_id}/notes",
    "/transactions/{transaction_id}/receipts",
    "/transactions/{transaction_id}/refunds",
]


@pytest.fixture
def transaction(owner, sandbox):
    return factories.create_transaction(sandbox, owner)


@pytest.fixture
def add_rows(owner, sandbox, transaction):
    """Return a function that adds to every list, each time by a new member in a new store."""

    def add_row_to_each_list():
        name = uuid4().hex
        store = factories.create_store(owner.merchant, name)
        member = factories.create_member(owner.merchant, Role.MANAGER)
        client = factories.create_client(member)
        customer = factories.create_customer(member, email=f"{name}@example.com")
        create_sent_invoice(client, customer, recurrence="monthly")
        factories.create_transaction(sandbox, member, store_id=store.id, customer=customer)
        refund_payment(client, sandbox, transaction, 100)
        client.post(f"/payables/{transaction.source_id}/notes", json={"body": name})
        client.post(f"/transactions/{transaction.id}/receipts", json={"toEmail": customer.email})
        settle_payments(sandbox)

    return add_row_to_each_list


def measure_lists(client, **ids):
    """Return the row count and the query count of each list, by path."""
    row_counts, query_counts = {}, {}
    for path in LIST_PATHS:
        with record_queries() as queries:
            row_counts[path] = len(client.get(path.format(**ids)).json["items"])
        query_counts[path] = len(queries)
    return row_counts, query_counts


def test_every_list_is_measured(app):
    document = build_openapi_document(app)
    paged_paths = {
        path
        for path, operations in document["paths"].items()
        for parameter in operations.get("get", {}).get("parameters", [])
        if parameter["name"] == "cursor"
    }

    assert paged_paths - {path.partition("?")[0] for path in LIST_PATHS} == set()


def test_query_counts_do_not_grow_with_the_rows(client, clock, transaction, add_rows):
    add_rows()
    ids = {
        "transaction_id": transaction.id,
        "payable_id": transaction.source_id,
        "payout_id": client.get("/payouts").json["items"][0]["id"],
    }
    initial_row_counts, initial_query_counts = measure_lists(client, **ids)

    add_rows()
    clock.shift(timedelta(days=1))  # Each day has its own payout.
    for _index in range(3):
        add_rows()

    row_counts, query_counts = measure_lists(client, **ids)
    assert [path for path in LIST_PATHS if row_counts[path] <= initial_row_counts[path]] == []
    assert query_counts == initial_query_counts
