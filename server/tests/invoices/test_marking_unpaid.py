import pytest

from tests.invoices.factories import (
    create_sent_invoice,
    get_error,
    get_invoice,
    load_invoice_row,
    pay_invoice,
    post_action,
    run_scheduler,
)
from tests.support.concurrency import run_concurrently
from wasla.checkout.service import mark_opened


@pytest.fixture
def invoice(client, customer, inbox):
    """An invoice due on 31 January that is marked as paid, and whose email has been cleared."""
    invoice = create_sent_invoice(client, customer, dueDate="2027-01-31")
    run_scheduler()
    inbox.messages.clear()
    return post_action(client, invoice, "mark-paid", method="cash").json


def list_notes(client, invoice):
    return client.get(f"/payables/{invoice['id']}/notes").json["items"]


def test_invoice_is_as_before_it_was_marked_as_paid(client, customer):
    invoice = create_sent_invoice(client, customer)
    post_action(client, invoice, "mark-paid", method="cash")

    assert post_action(client, invoice, "mark-unpaid").json == invoice


def test_viewed_invoice_returns_to_viewed(client, customer):
    invoice = create_sent_invoice(client, customer)
    mark_opened(load_invoice_row(invoice))
    post_action(client, invoice, "mark-paid", method="cash")

    assert post_action(client, invoice, "mark-unpaid").json["state"] == "viewed"


def test_invoice_past_its_due_date_becomes_overdue(client, invoice, move_clock):
    move_clock("2027-02-01T08:00Z")

    assert post_action(client, invoice, "mark-unpaid").json["state"] == "overdue"


def test_amount_is_outstanding_again(client, invoice):
    post_action(client, invoice, "mark-unpaid")

    assert client.get("/invoices/totals").json["outstandingMinor"] == invoice["amountMinor"]


def test_invoice_takes_a_card_payment_again(client, invoice, sandbox):
    post_action(client, invoice, "mark-unpaid")

    pay_invoice(sandbox, invoice)

    paid = get_invoice(client, invoice)
    assert (paid["state"], paid["manualPaymentMethod"]) == ("paid", None)


def test_only_future_reminders_are_scheduled_again(client, invoice, move_clock):
    move_clock("2027-01-29T08:00Z")

    reminders = post_action(client, invoice, "mark-unpaid").json["reminders"]

    assert [reminder["status"] for reminder in reminders] == ["cancelled", "scheduled", "scheduled"]


def test_next_email_is_the_next_reminder(client, invoice, inbox, move_clock):
    move_clock("2027-01-29T08:00Z")
    post_action(client, invoice, "mark-unpaid")
    run_scheduler()

    move_clock("2027-01-31T05:00Z")
    run_scheduler()

    subjects = [message["Subject"] for message in inbox.messages]
    assert subjects == ["Reminder: Invoice INV-0001 is due today"]


def test_note_records_the_removed_payment(client, invoice):
    post_action(client, invoice, "mark-unpaid")

    assert [note["body"] for note in list_notes(client, invoice)] == [
        "Marked as unpaid. It had been marked as paid in cash on 10 Jan 2027, 12:00 PM."
    ]


def test_simultaneous_requests_take_effect_once(client, invoice):
    responses = run_concurrently(*[lambda: post_action(client, invoice, "mark-unpaid")] * 4)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(list_notes(client, invoice)) == 1


def test_invoice_paid_online_is_refused(client, customer, sandbox):
    invoice = create_sent_invoice(client, customer)
    pay_invoice(sandbox, invoice)

    assert get_error(post_action(client, invoice, "mark-unpaid")) == (409, "paid_online")


def test_void_invoice_is_refused(client, customer):
    invoice = create_sent_invoice(client, customer)
    post_action(client, invoice, "void")

    assert get_error(post_action(client, invoice, "mark-unpaid")) == (409, "invoice_void")
