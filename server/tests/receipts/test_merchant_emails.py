from tests.checkout.browser import PayerBrowser
from tests.invoices.factories import create_sent_invoice, pay_invoice
from tests.support.factories import (
    create_customer,
    create_link,
    create_member,
    create_store,
    pay_payable,
)
from tests.support.servers import get_html_body, get_text_body
from tests.support.tasks import run_task
from wasla.database import db
from wasla.mail.tasks import deliver_due_emails
from wasla.payables.models import PayableState
from wasla.payments.models import PaymentMethod
from wasla.team.models import MemberStatus


def list_subjects(inbox, member):
    run_task(deliver_due_emails)
    return [message["Subject"] for message in inbox.list_messages(member.email)]


def capture_after_state_change(sandbox, link, state):
    sandbox.set_faults(dropped_response_rate=1)
    pay_payable(sandbox, link)
    link.state = state
    db.session.commit()
    sandbox.deliver_webhooks()


def test_only_the_creator_hears_that_a_link_is_paid(inbox, owner, sandbox):
    staff = create_member(owner.merchant)

    pay_payable(sandbox, create_link(staff))

    assert list_subjects(inbox, staff) == ["You've been paid: AED 100.00 · Peony bouquet"]
    assert list_subjects(inbox, owner) == []


def test_creator_hears_that_an_invoice_is_paid(client, inbox, owner, sandbox):
    pay_invoice(sandbox, create_sent_invoice(client, create_customer(owner), taxPct="0"))

    assert list_subjects(inbox, owner) == ["You've been paid: AED 1,000.00 · Invoice INV-0001"]


def test_owner_hears_in_place_of_a_removed_creator(inbox, owner, sandbox):
    staff = create_member(owner.merchant)
    link = create_link(staff)
    staff.status = MemberStatus.REMOVED

    pay_payable(sandbox, link)

    assert (len(list_subjects(inbox, staff)), len(list_subjects(inbox, owner))) == (0, 1)


def test_qr_payment_sends_no_email(inbox, owner, sandbox):
    pay_payable(sandbox, create_link(owner, is_listed=False), method=PaymentMethod.QR)

    assert list_subjects(inbox, owner) == []


def test_late_payment_is_reported_to_the_creator_and_the_owner(inbox, owner, sandbox):
    staff = create_member(owner.merchant)

    capture_after_state_change(sandbox, create_link(staff), PayableState.EXPIRED)

    expected = ["A payment arrived late: AED 100.00 · Peony bouquet"]
    assert list_subjects(inbox, staff) == list_subjects(inbox, owner) == expected


def test_duplicate_payment_is_reported_once(inbox, owner, sandbox):
    capture_after_state_change(sandbox, create_link(owner), PayableState.PAID)

    expected = ["A duplicate payment is being refunded: AED 100.00 · Peony bouquet"]
    assert list_subjects(inbox, owner) == expected


def test_line_break_in_a_title_adds_no_header(inbox, owner, sandbox):
    pay_payable(sandbox, create_link(owner, title="Roses\r\nBcc: omar@example.com"))

    assert list_subjects(inbox, owner)[0].endswith("Roses Bcc: omar@example.com")


def test_markup_in_the_payers_name_stays_text(inbox, owner, sandbox):
    PayerBrowser(sandbox, create_link(owner)).pay(name="<b>Layla</b>")

    run_task(deliver_due_emails)

    assert "&lt;b&gt;Layla" in get_html_body(inbox.list_messages(owner.email)[0])


def test_owner_hears_in_place_of_a_creator_who_moved_to_another_store(inbox, owner, sandbox):
    staff = create_member(owner.merchant, stores=[create_store(owner.merchant)])
    link = create_link(staff)
    staff.store_ids = [create_store(owner.merchant, "Deira").id]

    pay_payable(sandbox, link)

    assert (len(list_subjects(inbox, staff)), len(list_subjects(inbox, owner))) == (0, 1)


def test_arabic_email_labels_the_payer_as_the_customer(inbox, owner, sandbox):
    owner.language = "ar"
    pay_payable(sandbox, create_link(owner), payer_name="Layla")

    run_task(deliver_due_emails)

    assert "العميل: Layla" in get_text_body(inbox.list_messages(owner.email)[0])
