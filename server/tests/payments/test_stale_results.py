"""A result is recorded from rows that were loaded before another request changed them."""

import re

import pytest

from tests.reports.factories import record_queries
from tests.support.factories import create_link, pay_payable, reload_row
from tests.support.sandbox import post_webhook
from wasla.database import db
from wasla.gateway.interface import get_gateway
from wasla.payments.models import TransactionState
from wasla.payments.results import apply_payment_result


@pytest.fixture
def link(owner):
    return create_link(owner)


@pytest.fixture
def unanswered(sandbox, link):
    """A pending transaction that the processor has captured."""
    sandbox.set_faults(dropped_response_rate=1, lost_webhook_rate=1)
    transaction = pay_payable(sandbox, link)
    sandbox.set_faults(lost_webhook_rate=1)
    return transaction


@pytest.fixture
def failed_locally(unanswered):
    unanswered.state = TransactionState.FAILED
    db.session.commit()
    return unanswered


def apply_processor_result(transaction):
    apply_payment_result(get_gateway().get_payment(transaction.id))


def test_capture_that_a_webhook_has_recorded_is_counted_once(client, sandbox, unanswered):
    [payment] = sandbox.list_captured_payments()
    post_webhook(client, "payment.succeeded", payment)
    assert unanswered.state == "pending"

    apply_processor_result(unanswered)

    assert client.get("/transactions/totals").json["paymentCount"] == 1


def test_capture_is_late_if_the_link_has_expired_since_its_load(link, unanswered):
    with db.engine.begin() as connection:
        connection.execute(link.__table__.update().values(state="expired"))
    assert link.state == "active"

    apply_processor_result(unanswered)

    assert (reload_row(unanswered).is_late, reload_row(link).state) == (True, "paid")


def test_capture_is_a_duplicate_if_the_link_was_paid_since_its_load(
    app, sandbox, link, failed_locally
):
    with app.app_context():
        pay_payable(sandbox, db.session.get(type(link), link.id))
    assert link.state == "active"

    apply_processor_result(failed_locally)

    assert reload_row(failed_locally).is_duplicate


def test_capture_locks_the_payable_then_the_transaction_then_other_rows(unanswered):
    with record_queries() as queries:
        apply_processor_result(unanswered)

    statements = "\n".join(statement for statement, _parameters in queries)
    tables = re.findall(r"^(?:UPDATE|INSERT INTO) (\w+)", statements, re.MULTILINE)
    assert tables[:3] == ["payables", "transactions", "daily_totals"]
