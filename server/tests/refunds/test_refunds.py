from datetime import timedelta

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_link,
    create_member,
    pay_payable,
    reload_row,
)
from tests.support.sandbox import DECLINED_CARD
from tests.support.servers import get_text_body
from tests.support.tasks import run_task
from wasla.mail.tasks import deliver_due_emails
from wasla.refunds.models import RefundReason
from wasla.refunds.service import reserve_refund
from wasla.refunds.tasks import reconcile_due_refunds
from wasla.team.models import Role


@pytest.fixture
def transaction(sandbox, owner):
    """A payment of AED 100.00."""
    return pay_payable(sandbox, create_link(owner), payer_email="layla@example.com")


def post_refund(client, transaction, key=None, **body):
    return client.post_with_key(f"/transactions/{transaction.id}/refunds", body, key)


def test_refund_without_an_amount_returns_everything(client, transaction):
    refund = post_refund(client, transaction).json

    assert (refund["state"], refund["amountMinor"]) == ("succeeded", 10000)
    assert reload_row(transaction).state == "refunded"


def test_refunded_link_stays_paid(client, transaction):
    post_refund(client, transaction)

    assert reload_row(transaction.source).state == "paid"


def test_second_refund_past_the_amount_is_422(client, sandbox, transaction):
    post_refund(client, transaction, amountMinor=5000)
    sandbox.deliver_webhooks()

    response = post_refund(client, transaction, amountMinor=5001)

    assert (response.status_code, response.json["code"]) == (422, "refund_exceeds_payment")
    reload_row(transaction)
    assert (transaction.state, transaction.refunded_minor) == ("partially_refunded", 5000)


def test_concurrent_refunds_never_exceed_the_amount(owner, sandbox, transaction):
    clients = [create_client(owner) for _ in range(6)]

    responses = run_concurrently(
        *(
            lambda client=client: post_refund(client, transaction, amountMinor=4000)
            for client in clients
        )
    )

    assert sorted(response.status_code for response in responses) == [201] * 2 + [422] * 4
    assert len(sandbox.get_ledger()["refunds"]) == 2


@pytest.mark.parametrize("fault", ["dropped_request_rate", "dropped_response_rate"])
def test_retry_after_an_unknown_outcome_refunds_once(client, sandbox, transaction, fault):
    sandbox.set_faults(**{fault: 1})
    assert post_refund(client, transaction, "key", amountMinor=2500).json["state"] == "pending"
    sandbox.set_faults()

    refund = post_refund(client, transaction, "key", amountMinor=2500).json

    assert refund["state"] == "succeeded"
    assert reload_row(transaction).refunded_minor == 2500


def test_pending_refund_counts_toward_the_cap(client, sandbox, transaction):
    sandbox.set_faults(dropped_request_rate=1)
    post_refund(client, transaction, amountMinor=6000)

    assert post_refund(client, transaction, amountMinor=6000).status_code == 422


def test_reconciler_completes_a_pending_refund(client, clock, sandbox, transaction):
    sandbox.set_faults(dropped_request_rate=1)
    post_refund(client, transaction)
    sandbox.set_faults()
    clock.shift(timedelta(seconds=1))

    run_task(reconcile_due_refunds)

    assert reload_row(transaction).state == "refunded"


@pytest.fixture
def rejected_refunds(sandbox_app, transaction):
    """The processor forgets the payment, so it rejects every refund of it."""
    with sandbox_app.extensions["store"].open_transaction() as store:
        store.connection.execute("DELETE FROM records WHERE type = 'PaymentRecord'")


def list_subjects(inbox, member):
    run_task(deliver_due_emails)
    return [message["Subject"] for message in inbox.list_messages(member.email)]


@pytest.mark.usefixtures("rejected_refunds")
def test_author_hears_of_a_refund_that_fails_later(inbox, owner, sandbox, transaction):
    manager = create_member(owner.merchant, Role.MANAGER)
    sandbox.set_faults(dropped_request_rate=1)
    post_refund(create_client(manager), transaction)
    sandbox.set_faults()

    run_task(reconcile_due_refunds)

    assert list_subjects(inbox, manager) == ["A refund didn't go through: AED 100.00"]


@pytest.mark.usefixtures("rejected_refunds")
def test_owner_hears_of_a_failed_automatic_refund(inbox, owner, transaction):
    reserve_refund(transaction, 10000, RefundReason.DUPLICATE)

    run_task(reconcile_due_refunds)

    assert "A refund didn't go through: AED 100.00" in list_subjects(inbox, owner)


@pytest.mark.usefixtures("rejected_refunds")
def test_rejected_refund_releases_its_amount(client, transaction):
    refund = post_refund(client, transaction).json

    assert (refund["state"], refund["failureCode"]) == ("failed", "unknown_payment")
    assert reload_row(transaction).refundable_minor == 10000


def test_failed_payment_cannot_be_refunded(client, owner, sandbox):
    declined = pay_payable(sandbox, create_link(owner), DECLINED_CARD)

    assert post_refund(client, declined).json["code"] == "not_refundable"


def test_history_names_the_author_and_the_reason(client, transaction):
    post_refund(client, transaction, amountMinor=100, reason="returned")

    [refund] = client.get(f"/transactions/{transaction.id}/refunds").json["items"]

    assert (refund["creatorName"], refund["reason"]) == ("owner", "returned")


def test_payer_gets_one_refund_email(client, inbox, sandbox, transaction):
    post_refund(client, transaction, amountMinor=2500)
    sandbox.deliver_webhooks()

    run_task(deliver_due_emails)

    messages = inbox.list_messages("layla@example.com")
    [message] = [message for message in messages if "refund" in message["Subject"]]
    assert "This refund: AED 25.00" in get_text_body(message)
