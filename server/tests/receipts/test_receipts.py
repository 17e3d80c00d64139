import pytest

from tests.checkout.browser import PayerBrowser
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    create_client,
    create_link,
    create_member,
    create_transaction,
    pay_payable,
)
from tests.support.sandbox import DECLINED_CARD, post_webhook
from tests.support.servers import get_html_body, get_text_body
from tests.support.tasks import run_task
from wasla.database import db
from wasla.mail.tasks import deliver_due_emails
from wasla.notes.service import add_note
from wasla.payments.models import PaymentMethod

PAYER_EMAIL = "layla@example.com"
MARKUP = "<img src=x>"


@pytest.fixture
def transaction(owner, sandbox):
    return create_transaction(sandbox, owner, tax_pct="5")


def get_receipts(client, transaction):
    return client.get(f"/transactions/{transaction.id}/receipts").json


def post_receipt(client, transaction, to_email=PAYER_EMAIL):
    return client.post(f"/transactions/{transaction.id}/receipts", json={"toEmail": to_email})


def deliver_receipts(inbox):
    run_task(deliver_due_emails)
    return inbox.list_messages(PAYER_EMAIL)


def read_receipt_page(client, transaction):
    return client.application.test_client().get(get_receipts(client, transaction)["url"]).text


def test_payer_gets_one_receipt_despite_duplicate_webhooks(anonymous_client, inbox, owner, sandbox):
    PayerBrowser(sandbox, create_link(owner)).pay(email=PAYER_EMAIL)

    for _index in range(2):
        post_webhook(anonymous_client, "payment.succeeded", sandbox.list_captured_payments()[0])

    assert len(deliver_receipts(inbox)) == 1


def test_declined_payer_gets_no_receipt(inbox, owner, sandbox):
    PayerBrowser(sandbox, create_link(owner)).pay(DECLINED_CARD, email=PAYER_EMAIL)

    assert deliver_receipts(inbox) == []


def test_in_person_payment_sends_no_receipt_unasked(inbox, owner, sandbox):
    pay_payable(sandbox, create_link(owner), method=PaymentMethod.KEYED, payer_email=PAYER_EMAIL)

    assert deliver_receipts(inbox) == []


def test_receipt_is_in_the_language_of_the_page(inbox, owner, sandbox):
    browser = PayerBrowser(sandbox, create_link(owner))

    browser.post_attempt(browser.build_body(email=PAYER_EMAIL), query="lang=ar")

    assert deliver_receipts(inbox)[0]["Subject"] == "إيصالك من Bloom & Bay"


def test_receipt_states_items_tax_total_and_card(client, inbox, transaction):
    post_receipt(client, transaction)

    lines = get_text_body(deliver_receipts(inbox)[0]).splitlines()

    assert {
        "Peony stems: 100.00",
        "VAT 5%: 5.00",
        "Total: AED 105.00",
        "Paid with: Visa •••• 4242",
    } <= set(lines)


def test_requested_receipt_goes_from_queued_to_sent(client, inbox, transaction):
    assert post_receipt(client, transaction).json["status"] == "queued"

    deliver_receipts(inbox)

    assert get_receipts(client, transaction)["items"][0]["status"] == "sent"


def test_refused_receipt_is_failed_and_can_be_resent(client, inbox, transaction):
    inbox.recipient_reply = "550 No such user"
    post_receipt(client, transaction)
    deliver_receipts(inbox)
    inbox.recipient_reply = None

    post_receipt(client, transaction)
    deliver_receipts(inbox)

    receipts = get_receipts(client, transaction)["items"]
    assert [receipt["status"] for receipt in receipts] == ["sent", "failed"]


def test_double_tap_sends_one_receipt(client, inbox, transaction):
    run_concurrently(*[lambda: post_receipt(client, transaction)] * 2)

    assert len(deliver_receipts(inbox)) == 1


def test_address_defaults_to_the_payers(client, owner, sandbox):
    link = create_link(owner)
    transaction = pay_payable(sandbox, link, method=PaymentMethod.KEYED, payer_email=PAYER_EMAIL)

    assert post_receipt(client, transaction, None).json["toEmail"] == PAYER_EMAIL


@pytest.mark.parametrize("to_email", [None, "layla@"])
def test_unknown_or_invalid_address_is_a_field_error(client, transaction, to_email):
    assert list(post_receipt(client, transaction, to_email).json["fields"]) == ["toEmail"]


def test_failed_payment_has_no_receipt(client, owner, sandbox):
    transaction = pay_payable(sandbox, create_link(owner), DECLINED_CARD)

    assert post_receipt(client, transaction).status_code == 409
    assert get_receipts(client, transaction)["url"] is None


def test_receipts_per_payment_are_limited(client, transaction):
    responses = [post_receipt(client, transaction, f"p{index}@example.com") for index in range(21)]

    assert [response.status_code for response in responses] == [201] * 20 + [422]


def test_staff_send_receipts_for_their_own_payments_only(owner, sandbox, transaction):
    staff = create_member(owner.merchant)
    staff_client = create_client(staff)

    assert post_receipt(staff_client, create_transaction(sandbox, staff)).status_code == 201
    assert post_receipt(staff_client, transaction).status_code == 404


def test_page_links_to_the_credit_note_of_a_refund(client, transaction):
    client.post_with_key(f"/transactions/{transaction.id}/refunds", {"amountMinor": 2500})
    [credit_note] = client.get(f"/tax-documents?transactionId={transaction.id}").json["items"]

    assert f"/d/{credit_note['id']}.pdf" in read_receipt_page(client, transaction)


def test_page_shows_refunds(client, transaction):
    refund = {"amountMinor": 2500, "reason": "returned"}
    client.post_with_key(f"/transactions/{transaction.id}/refunds", refund)

    page = read_receipt_page(client, transaction)

    assert "Partly refunded" in page
    assert "AED \N{MINUS SIGN}25.00" in page


def test_page_and_email_carry_the_tax_document(client, inbox, owner, sandbox):
    owner.merchant.tax_number = "100123456700003"
    transaction = create_transaction(sandbox, owner)
    post_receipt(client, transaction)

    assert "RCT-0001" in get_text_body(deliver_receipts(inbox)[0])
    assert ".pdf?lang=en" in read_receipt_page(client, transaction)


@pytest.mark.parametrize("suffix", ["", ".wrong", ".توقيع"])
def test_page_needs_the_signature(anonymous_client, transaction, suffix):
    assert anonymous_client.get(f"/r/{transaction.id.hex}{suffix}").status_code == 404


def test_internal_note_is_on_no_receipt(client, inbox, owner, transaction):
    add_note(owner, "Difficult customer", transaction.source_id)
    db.session.commit()
    post_receipt(client, transaction)

    [message] = deliver_receipts(inbox)

    text = get_text_body(message) + get_html_body(message) + read_receipt_page(client, transaction)
    assert "Difficult customer" not in text


def test_markup_stays_text(client, inbox, owner, sandbox):
    owner.merchant.name = MARKUP
    transaction = create_transaction(sandbox, owner, title=MARKUP, note=MARKUP)
    post_receipt(client, transaction)

    documents = [get_html_body(deliver_receipts(inbox)[0]), read_receipt_page(client, transaction)]

    for document in documents:
        assert MARKUP not in document
        assert "&lt;img src=x&gt;" in document
