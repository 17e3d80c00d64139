from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.factories import reload_row
from tests.support.servers import get_html_body
from tests.support.tasks import run_task
from wasla.database import db
from wasla.mail import outbox
from wasla.mail.content import EmailContent
from wasla.mail.tasks import deliver_due_emails
from wasla.merchants.models import Merchant

HOSTILE_TEXT = '<b>Bloom</b>, "Bay"\r\nBcc: other@example.com'


def compose_example(email):
    merchant = db.session.get(Merchant, email.merchant_id)
    return EmailContent(subject=HOSTILE_TEXT, heading=HOSTILE_TEXT, merchant=merchant)


@pytest.fixture
def queue_example(monkeypatch, owner):
    monkeypatch.setitem(outbox.composers, "example", compose_example)

    def queue_email(kind="example"):
        email = outbox.queue_email(
            kind,
            merchant_id=owner.merchant_id,
            resource_id=uuid4(),
            to_email="layla@example.com",
            language="en",
        )
        db.session.commit()
        return email

    return queue_email


def test_overlapping_workers_send_an_email_once(app, inbox, queue_example):
    queue_example()

    def run_worker():
        with app.app_context():
            deliver_due_emails()

    run_concurrently(run_worker, run_worker, run_worker)

    assert len(inbox.messages) == 1


def test_temporary_failure_is_retried(clock, inbox, queue_example):
    email = queue_example()
    inbox.recipient_reply = "451 Try later"
    run_task(deliver_due_emails)
    inbox.recipient_reply = None

    clock.shift(timedelta(seconds=3))
    run_task(deliver_due_emails)

    assert (reload_row(email).status, len(inbox.messages)) == ("sent", 1)


def test_unknown_recipient_fails_at_once(inbox, queue_example):
    email = queue_example()
    inbox.recipient_reply = "550 No such user"

    run_task(deliver_due_emails)

    assert reload_row(email).status == "failed"


def test_email_that_cannot_be_composed_does_not_block_the_next(inbox, queue_example):
    queue_example("unregistered_kind")
    queue_example()

    run_task(deliver_due_emails)

    assert len(inbox.messages) == 1


def test_email_claimed_by_a_terminated_worker_is_sent_later(clock, inbox, queue_example):
    queue_example()
    outbox.claim_due_email()

    clock.shift(outbox.CLAIM_DURATION)
    run_task(deliver_due_emails)

    assert len(inbox.messages) == 1


def test_line_break_in_a_subject_adds_no_header(inbox, queue_example):
    queue_example()

    run_task(deliver_due_emails)

    assert inbox.messages[0]["Bcc"] is None


def test_markup_stays_text_in_the_html_body(inbox, queue_example):
    queue_example()

    run_task(deliver_due_emails)

    assert "&lt;b&gt;Bloom&lt;/b&gt;" in get_html_body(inbox.messages[0])


@pytest.mark.parametrize("name", ['Bloom, "Bay" <x@example.com>', "ورد الخليج " * 17 + "ورد"])
def test_business_name_stays_the_display_name(inbox, owner, queue_example, name):
    owner.merchant.name = name
    queue_example()

    run_task(deliver_due_emails)

    [sender] = inbox.messages[0]["From"].addresses
    assert sender.addr_spec == "no-reply@example.com"
    assert sender.display_name.replace(" ", "") == name.replace(" ", "")
