import pytest

from tests.invoices.factories import (
    bind_task,
    create_sent_invoice,
    get_invoice,
    pay_invoice,
    post_action,
    run_scheduler,
)
from tests.support.concurrency import run_concurrently
from tests.support.tasks import run_task
from wasla.database import db
from wasla.gateway.interface import AccountStatus
from wasla.invoices.tasks import queue_due_reminders
from wasla.mail.tasks import deliver_due_emails

# 09:00 in Dubai, three days before the due date of the `invoice` fixture.
FIRST_REMINDER_TIME = "2027-01-28T05:00Z"


@pytest.fixture
def invoice(client, customer, inbox):
    """An invoice due on 31 January, whose own email has been delivered and cleared."""
    invoice = create_sent_invoice(client, customer, dueDate="2027-01-31")
    run_scheduler()
    inbox.messages.clear()
    return invoice


def list_statuses(client, invoice):
    return [reminder["status"] for reminder in get_invoice(client, invoice)["reminders"]]


def list_reminder_subjects(inbox):
    subjects = [message["Subject"] for message in inbox.messages]
    return [subject for subject in subjects if subject.startswith("Reminder")]


def test_acceptance_7_paying_an_invoice_cancels_its_pending_reminders(client, customer, sandbox):
    """acceptance 7: paying an invoice that is due tomorrow cancels its pending reminders."""
    invoice = create_sent_invoice(client, customer, dueDate="2027-01-11", remindersOn=True)
    assert list_statuses(client, invoice) == ["scheduled", "scheduled"]

    pay_invoice(sandbox, invoice)

    assert get_invoice(client, invoice)["state"] == "paid"
    assert list_statuses(client, invoice) == ["cancelled", "cancelled"]


def test_reminders_are_scheduled_at_nine_in_the_merchants_zone(invoice):
    assert [reminder["sendAt"] for reminder in invoice["reminders"]] == [
        "2027-01-28T05:00:00+00:00",
        "2027-01-31T05:00:00+00:00",
        "2027-02-07T05:00:00+00:00",
    ]


def test_reminders_follow_the_merchants_timing(client, owner, customer):
    owner.merchant.reminder_offsets = [0]
    db.session.commit()

    reminders = create_sent_invoice(client, customer)["reminders"]

    assert [reminder["offsetDays"] for reminder in reminders] == [0]


def test_invoice_with_reminders_off_has_none(client, customer):
    assert create_sent_invoice(client, customer, remindersOn=False)["reminders"] == []


def test_no_reminder_is_sent_early(invoice, inbox, move_clock):
    move_clock("2027-01-28T04:59Z")

    run_scheduler()

    assert inbox.messages == []


def test_each_reminder_is_sent_once_with_its_own_wording(client, invoice, inbox, move_clock):
    for reminder in invoice["reminders"]:
        move_clock(reminder["sendAt"])
        run_scheduler()
        run_scheduler()

    assert list_reminder_subjects(inbox) == [
        "Reminder: Invoice INV-0001 is due in 3 days",
        "Reminder: Invoice INV-0001 is due today",
        "Reminder: Invoice INV-0001 is overdue",
    ]
    assert list_statuses(client, invoice) == ["sent", "sent", "sent"]


def test_reminder_is_in_the_invoices_language(client, customer, inbox, move_clock):
    create_sent_invoice(client, customer, dueDate="2027-01-31", language="ar")
    move_clock(FIRST_REMINDER_TIME)

    run_scheduler()

    assert inbox.messages[-1]["Subject"] == "تذكير: تستحق الفاتورة INV-0001 بعد 3 أيام"


def test_overlapping_runs_send_one_reminder(app, invoice, inbox, move_clock):
    move_clock(FIRST_REMINDER_TIME)

    run_concurrently(*[bind_task(app, queue_due_reminders)] * 4)
    run_task(deliver_due_emails)

    assert len(inbox.messages) == 1


def test_late_run_sends_only_the_latest_due_reminder(client, invoice, inbox, move_clock):
    move_clock("2027-02-01T08:00Z")

    run_scheduler()

    assert list_reminder_subjects(inbox) == ["Reminder: Invoice INV-0001 is overdue"]
    assert list_statuses(client, invoice) == ["cancelled", "sent", "scheduled"]


def test_reminder_queued_before_payment_is_not_delivered(
    client, invoice, inbox, sandbox, move_clock
):
    move_clock(FIRST_REMINDER_TIME)
    run_task(queue_due_reminders)
    move_clock("2027-01-28T05:01Z")
    pay_invoice(sandbox, invoice)

    move_clock("2027-01-28T05:02Z")
    run_task(deliver_due_emails)

    assert list_reminder_subjects(inbox) == []
    assert list_statuses(client, invoice) == ["cancelled"] * 3


@pytest.mark.parametrize(("action", "body"), [("void", {}), ("mark-paid", {"method": "cash"})])
def test_closing_an_invoice_cancels_only_unsent_reminders(
    client, invoice, move_clock, action, body
):
    move_clock(FIRST_REMINDER_TIME)
    run_scheduler()

    reminders = post_action(client, invoice, action, **body).json["reminders"]

    assert [reminder["status"] for reminder in reminders] == ["sent", "cancelled", "cancelled"]


def test_timing_that_the_merchant_turned_off_is_not_sent(owner, invoice, inbox, move_clock):
    owner.merchant.reminder_offsets = [0, 7]
    move_clock(FIRST_REMINDER_TIME)

    run_scheduler()

    assert inbox.messages == []


def test_no_reminder_is_sent_while_the_processor_is_not_enabled(owner, invoice, inbox, move_clock):
    owner.merchant.processor_status = AccountStatus.RESTRICTED
    move_clock(FIRST_REMINDER_TIME)

    run_scheduler()

    assert inbox.messages == []


def test_undeliverable_reminder_shows_as_failed(client, invoice, inbox, move_clock):
    inbox.recipient_reply = "550 No such user"
    move_clock(FIRST_REMINDER_TIME)

    run_scheduler()

    assert list_statuses(client, invoice)[0] == "failed"


def test_delivered_reminder_is_on_the_timeline(client, invoice, move_clock):
    move_clock(FIRST_REMINDER_TIME)

    run_scheduler()

    assert get_invoice(client, invoice)["timeline"][-1]["type"] == "reminded"
