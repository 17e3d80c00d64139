import io
from uuid import UUID

from pypdf import PdfReader

from tests.invoices.factories import (
    build_invoice_body,
    create_draft,
    create_sent_invoice,
    get_error,
    get_invoice,
    post_action,
    run_scheduler,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_customer, save_row
from tests.support.servers import get_html_body, get_text_body
from wasla.database import db
from wasla.gateway.interface import AccountStatus
from wasla.tax_documents.queries import find_document


def test_numbers_follow_the_order_of_sending(client, customer):
    first_draft, second_draft = create_draft(client, customer), create_draft(client, customer)

    sent = [post_action(client, draft, "send").json for draft in (second_draft, first_draft)]

    assert [(row["state"], row["number"]) for row in sent] == [
        ("sent", "INV-0001"),
        ("sent", "INV-0002"),
    ]


def test_20_invoices_sent_at_once_get_20_consecutive_numbers(client, owner, customer):
    requests = [(create_client(owner), create_draft(client, customer)) for _ in range(20)]

    responses = run_concurrently(*(lambda r=r: post_action(*r, "send") for r in requests))

    numbers = sorted(response.json["number"] for response in responses)
    assert numbers == [f"INV-{index:04}" for index in range(1, 21)]


def test_concurrent_sends_of_one_draft_number_and_email_it_once(client, owner, customer, inbox):
    draft = create_draft(client, customer)
    clients = [create_client(owner) for _ in range(5)]

    responses = run_concurrently(*(lambda c=c: post_action(c, draft, "send") for c in clients))
    run_scheduler()

    assert {response.json["number"] for response in responses} == {"INV-0001"}
    assert len(inbox.messages) == 1


def test_edit_that_races_with_send_never_changes_the_issued_total(client, owner, customer):
    other_client, body = create_client(owner), build_invoice_body(customer, taxPct="5")
    for _ in range(5):
        draft = create_draft(client, customer)

        run_concurrently(
            lambda draft=draft: post_action(client, draft, "send"),
            lambda draft=draft: other_client.put(f"/invoices/{draft['id']}", json=body),
        )

        document = find_document(payable_id=UUID(draft["id"]))
        assert document.content.amounts.amount_minor == get_invoice(client, draft)["amountMinor"]


def test_exactly_one_of_send_and_delete_wins(client, owner, customer):
    other_client = create_client(owner)
    for _ in range(5):
        draft = create_draft(client, customer)

        responses = run_concurrently(
            lambda draft=draft: post_action(client, draft, "send"),
            lambda draft=draft: other_client.delete(f"/invoices/{draft['id']}"),
        )

        assert [response.status_code for response in responses] in ([200, 409], [404, 204])


def test_send_needs_the_customers_email(client, owner):
    draft = create_draft(client, create_customer(owner, email=None))

    assert get_error(post_action(client, draft, "send")) == (422, "customer_email_required")


def test_send_needs_a_customer_that_still_exists(client, customer):
    draft = create_draft(client, customer)
    client.delete(f"/customers/{customer.id}")

    assert list(post_action(client, draft, "send").json["fields"]) == ["customerId"]


def test_send_is_blocked_while_the_processor_is_not_enabled(client, owner, customer):
    draft = create_draft(client, customer)
    owner.merchant.processor_status = AccountStatus.RESTRICTED
    db.session.commit()

    assert get_error(post_action(client, draft, "send")) == (403, "processor_not_enabled")


def test_number_of_a_void_invoice_is_not_reused(client, customer):
    post_action(client, create_sent_invoice(client, customer), "void")

    assert create_sent_invoice(client, customer)["number"] == "INV-0002"


def test_email_has_the_total_and_the_link(client, customer, inbox):
    invoice = create_sent_invoice(client, customer)

    run_scheduler()

    [message] = inbox.list_messages("accounts@example.com")
    assert message["Subject"] == "Invoice INV-0001 from Bloom & Bay"
    assert "AED 1,000.00" in get_text_body(message)
    assert invoice["url"] in get_text_body(message)


def test_email_has_the_pdf_attached(client, customer, inbox):
    create_sent_invoice(client, customer)

    run_scheduler()

    [attachment] = inbox.messages[0].iter_attachments()
    assert attachment.get_filename() == "INV-0001.pdf"
    assert "INV-0001" in PdfReader(io.BytesIO(attachment.get_content())).pages[0].extract_text()


def test_email_is_in_the_invoices_language(client, customer, inbox):
    create_sent_invoice(client, customer, language="ar")

    run_scheduler()

    assert inbox.messages[0]["Subject"] == "الفاتورة INV-0001 من Bloom & Bay"
    assert 'dir="rtl"' in get_html_body(inbox.messages[0])


def test_email_of_a_long_invoice_sums_the_items_that_it_omits(client, customer, inbox):
    create_sent_invoice(client, customer, items=[{"name": "Rose", "unitMinor": 100}] * 60)

    run_scheduler()

    assert "55 more items: AED 55.00" in get_text_body(inbox.messages[0])


def test_invoice_voided_before_delivery_is_not_emailed(client, customer, inbox):
    post_action(client, create_sent_invoice(client, customer), "void")

    run_scheduler()

    assert inbox.messages == []


def test_timeline_shows_an_undeliverable_email(client, customer, inbox):
    inbox.recipient_reply = "550 No such user"
    invoice = create_sent_invoice(client, customer)

    run_scheduler()

    event = get_invoice(client, invoice)["timeline"][-1]
    assert (event["type"], event["emailStatus"]) == ("sent", "failed")


def test_resend_goes_to_the_customers_corrected_address(client, customer, inbox):
    invoice = create_sent_invoice(client, customer)
    customer.email = "finance@example.com"
    save_row(customer)

    post_action(client, invoice, "resend")
    run_scheduler()

    assert len(inbox.list_messages("finance@example.com")) == 1


def test_sent_invoice_outlives_its_customer(client, customer, inbox):
    invoice = create_sent_invoice(client, customer)
    client.delete(f"/customers/{customer.id}")

    resent = post_action(client, invoice, "resend").json
    run_scheduler()

    assert (resent["customerId"], resent["recipientName"]) == (None, "Marina Hotel")
    assert len(inbox.list_messages("accounts@example.com")) == 2


def test_renaming_the_customer_leaves_a_sent_invoice_unchanged(client, customer):
    invoice = create_sent_invoice(client, customer)
    customer.name = "Marina Resort"
    save_row(customer)

    assert get_invoice(client, invoice)["recipientName"] == "Marina Hotel"


def test_draft_cannot_be_resent(client, customer):
    response = post_action(client, create_draft(client, customer), "resend")

    assert get_error(response) == (409, "invoice_not_sent")


def test_eleventh_email_in_a_day_is_refused(client, customer):
    invoice = create_sent_invoice(client, customer)

    statuses = [post_action(client, invoice, "resend").status_code for _ in range(10)]

    assert statuses == [200] * 9 + [409]
