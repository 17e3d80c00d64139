"""Webhooks and the reconciler, under duplication, reordering, loss and lateness."""

import time
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_link, pay_payable, reload_row
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD, post_webhook
from tests.support.tasks import run_task
from wasla.database import db
from wasla.payables.service import void_payable
from wasla.payments.models import Transaction
from wasla.payments.tasks import reconcile_due_transactions
from wasla.refunds.tasks import reconcile_due_refunds


@pytest.fixture
def link(owner):
    return create_link(owner)


def get_processor_payment(sandbox, transaction):
    payments = [record["payment"] for record in sandbox.get_ledger()["payments"]]
    return next(item for item in payments if item["reference"] == str(transaction.id))


def pay_with_fault(sandbox, link, fault):
    sandbox.set_faults(**{fault: 1}, lost_webhook_rate=1)
    transaction = pay_payable(sandbox, link)
    sandbox.set_faults(lost_webhook_rate=1)
    return transaction


def pay_and_fail_locally(sandbox, link):
    """Return a transaction that is failed in our database but captured at the processor."""
    transaction = pay_with_fault(sandbox, link, "dropped_response_rate")
    transaction.state, transaction.failure_code = "failed", "processing_error"
    db.session.commit()
    return transaction


def test_unsigned_webhook_is_refused(anonymous_client, link, sandbox):
    transaction = pay_with_fault(sandbox, link, "dropped_response_rate")
    event = {"type": "payment.succeeded", "data": get_processor_payment(sandbox, transaction)}

    response = anonymous_client.post("/webhooks/payments", json=event)

    assert (response.status_code, reload_row(transaction).state) == (400, "pending")


def test_repeated_success_webhook_changes_nothing(anonymous_client, link, sandbox):
    transaction = pay_payable(sandbox, link)
    captured_at, payment = transaction.captured_at, get_processor_payment(sandbox, transaction)

    for event_id in ("evt_1", "evt_1", "evt_2"):
        post_webhook(anonymous_client, "payment.succeeded", payment, event_id)

    reload_row(transaction)
    assert (transaction.captured_at, transaction.is_duplicate) == (captured_at, False)
    assert db.session.execute(select(func.count(), func.sum(Transaction.fee_minor))).one() == (
        1,
        150,
    )


def test_older_failure_does_not_overwrite_success(anonymous_client, link, sandbox):
    transaction = pay_payable(sandbox, link)
    failure = {**get_processor_payment(sandbox, transaction), "status": "failed"}

    response = post_webhook(anonymous_client, "payment.failed", failure)

    assert (response.status_code, reload_row(transaction).state) == (204, "succeeded")


def test_older_challenge_event_does_not_reopen_a_failure(anonymous_client, link, sandbox):
    transaction = pay_payable(sandbox, link, DECLINED_CARD)
    challenge = {**get_processor_payment(sandbox, transaction), "status": "requires_auth"}

    post_webhook(anonymous_client, "requires_auth", challenge)

    assert reload_row(transaction).state == "failed"


def test_webhook_that_precedes_the_response_is_applied(owner, sandbox):
    client, observer = create_client(owner), create_client(owner)
    token = sandbox.create_token()
    body = {"amountMinor": 500, "currency": "AED", "method": "keyed", "paymentToken": token}
    sandbox.set_faults(response_delay_seconds=2, dropped_response_rate=1)

    def deliver_webhook_during_the_request():
        deadline = time.monotonic() + 10
        while not sandbox.get_ledger()["payments"] and time.monotonic() < deadline:
            time.sleep(0.02)
        [payment] = sandbox.list_captured_payments()
        post_webhook(observer, "payment.succeeded", payment)

    response, _ = run_concurrently(
        lambda: client.post_with_key("/charges", body), deliver_webhook_during_the_request
    )

    assert response.json["transaction"]["state"] == "succeeded"


@pytest.mark.parametrize("difference", [{"amount_minor": 1}, {"currency": "USD"}])
def test_result_for_another_amount_is_not_applied(anonymous_client, link, sandbox, difference):
    transaction = pay_with_fault(sandbox, link, "dropped_response_rate")
    payment = {**get_processor_payment(sandbox, transaction), **difference}

    post_webhook(anonymous_client, "payment.succeeded", payment)

    assert reload_row(transaction).state == "pending"


def test_success_after_expiry_is_recorded_as_late(anonymous_client, clock, link, sandbox):
    transaction = pay_with_fault(sandbox, link, "dropped_response_rate")
    link.expires_at = transaction.created_at
    db.session.commit()

    post_webhook(anonymous_client, "payment.succeeded", get_processor_payment(sandbox, transaction))

    assert (reload_row(transaction).is_late, reload_row(link).state) == (True, "paid")


def test_success_after_a_void_is_recorded_as_late(anonymous_client, link, sandbox):
    transaction = pay_and_fail_locally(sandbox, link)
    void_payable(link)
    db.session.commit()

    post_webhook(anonymous_client, "payment.succeeded", get_processor_payment(sandbox, transaction))

    assert (reload_row(transaction).state, transaction.is_late) == ("succeeded", True)


def test_second_success_for_a_paid_link_is_refunded(anonymous_client, link, sandbox):
    late = pay_and_fail_locally(sandbox, link)
    first = pay_payable(sandbox, link)

    post_webhook(anonymous_client, "payment.succeeded", get_processor_payment(sandbox, late))
    run_task(reconcile_due_refunds)

    assert (reload_row(late).is_duplicate, late.state) == (True, "refunded")
    assert reload_row(first).state == "succeeded"


def test_reconciler_finds_a_capture_whose_response_and_webhook_were_lost(clock, link, sandbox):
    transaction = pay_with_fault(sandbox, link, "dropped_response_rate")
    clock.shift(timedelta(seconds=15))

    run_task(reconcile_due_transactions)

    assert (reload_row(transaction).state, reload_row(link).state) == ("succeeded", "paid")


def test_reconciler_leaves_the_client_time_to_resend(clock, link, sandbox):
    transaction = pay_with_fault(sandbox, link, "dropped_request_rate")
    clock.shift(timedelta(seconds=15))

    run_task(reconcile_due_transactions)

    assert reload_row(transaction).state == "pending"


def test_reconciler_cancels_a_payment_that_never_arrived(clock, link, sandbox):
    transaction = pay_with_fault(sandbox, link, "dropped_request_rate")
    clock.shift(timedelta(minutes=2))

    run_task(reconcile_due_transactions)

    assert (reload_row(transaction).state, transaction.failure_code) == ("failed", "cancelled")


def test_reconciler_fails_a_challenge_after_10_minutes(clock, link, sandbox):
    transaction = pay_payable(sandbox, link, CHALLENGE_CARD)
    clock.shift(timedelta(minutes=10))

    run_task(reconcile_due_transactions)

    assert reload_row(transaction).failure_code == "authentication_failed"
    assert get_processor_payment(sandbox, transaction)["status"] == "failed"


def test_reconciler_captures_a_passed_challenge_whose_payer_left(clock, link, sandbox):
    transaction = pay_payable(sandbox, link, CHALLENGE_CARD)
    sandbox.finish_challenge(transaction.id, is_authenticated=True)
    clock.shift(timedelta(seconds=15))

    run_task(reconcile_due_transactions)

    assert reload_row(transaction).state == "succeeded"


def test_reconciler_fetches_a_network_cost_whose_webhook_was_lost(clock, link, sandbox):
    transaction = pay_payable(sandbox, link)
    sandbox.settle_payments()
    clock.shift(timedelta(minutes=1))

    run_task(reconcile_due_transactions)

    assert (reload_row(transaction).network_cost_minor, transaction.net_minor) == (125, 9725)


def test_foreign_payment_stores_its_rate_and_settlement_amounts(owner, sandbox):
    transaction = pay_payable(sandbox, create_link(owner, currency="SAR"))
    sandbox.settle_payments()
    sandbox.deliver_webhooks()

    reload_row(transaction)

    assert str(transaction.fixed_fee_rate) == "1.021102791"
    assert (transaction.net_minor, transaction.settlement_amount_minor) == (9623, 9793)
    assert transaction.settlement_net_minor == 9424


def test_duplicate_payment_adds_no_vat_to_reports(anonymous_client, client, owner, sandbox):
    link = create_link(owner, tax_pct="5")
    late = pay_and_fail_locally(sandbox, link)
    pay_payable(sandbox, link)

    post_webhook(anonymous_client, "payment.succeeded", get_processor_payment(sandbox, late))

    assert client.get("/transactions/totals").json["taxMinor"] == 500
