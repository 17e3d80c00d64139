import csv
import io
from contextlib import contextmanager

from sqlalchemy import event

from tests.support.factories import create_link, pay_payable
from tests.support.sandbox import VISA
from wasla.database import db
from wasla.payments.models import PaymentMethod


def create_payment(
    sandbox, member, *, card_number=VISA, method=PaymentMethod.LINK, payer=None, **link_columns
):
    """Pay a new link. `payer` holds AttemptDetails fields."""
    link = create_link(member, **link_columns)
    return pay_payable(sandbox, link, card_number, method=method, **(payer or {}))


def settle_payments(sandbox):
    sandbox.settle_payments()
    sandbox.deliver_webhooks()


def refund_payment(client, sandbox, transaction, amount_minor):
    body = {"amountMinor": amount_minor, "reason": "returned"}
    response = client.post_with_key(f"/transactions/{transaction.id}/refunds", body)
    assert response.status_code == 201, response.json
    sandbox.deliver_webhooks()


def list_ids(client, **query):
    response = client.get("/transactions", query_string=query)
    assert response.status_code == 200, response.json
    return [row["id"] for row in response.json["items"]]


def get_ids(*transactions):
    return [str(transaction.id) for transaction in transactions]


@contextmanager
def record_queries():
    """Yield a list that receives (statement, parameters) for each query."""
    queries = []

    def record_query(_connection, _cursor, statement, parameters, _context, _is_many):
        queries.append((statement, parameters))

    event.listen(db.engine, "before_cursor_execute", record_query)
    try:
        yield queries
    finally:
        event.remove(db.engine, "before_cursor_execute", record_query)


def read_export(client, headers=None, **query):
    """Return the rows of the CSV file as dictionaries."""
    response = client.get(
        "/transactions/export", query_string=query, headers=headers, buffered=True
    )
    return list(csv.DictReader(io.StringIO(response.data.decode("utf-8-sig"), newline="")))
