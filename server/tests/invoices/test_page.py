from tests.invoices.factories import (
    create_draft,
    create_sent_invoice,
    get_invoice,
    post_action,
    run_scheduler,
    upload_file,
)


def open_in_browser(anonymous_client, invoice):
    """Fetch the page, then report the rendering as its script does."""
    anonymous_client.get(invoice["url"])
    assert anonymous_client.post(f"{invoice['url']}/opened").status_code == 204


def test_rendered_page_marks_the_invoice_viewed(client, anonymous_client, customer):
    invoice = create_sent_invoice(client, customer)

    open_in_browser(anonymous_client, invoice)

    viewed = get_invoice(client, invoice)
    assert (viewed["state"], viewed["timeline"][-1]["type"]) == ("viewed", "viewed")


def test_mail_scanner_and_preview_leave_the_invoice_sent(client, anonymous_client, customer):
    invoice = create_sent_invoice(client, customer)

    responses = [anonymous_client.get(invoice["url"] + query) for query in ("", "?preview=1")]

    assert [response.status_code for response in responses] == [200, 200]
    assert get_invoice(client, invoice)["state"] == "sent"


def test_viewing_leaves_an_overdue_invoice_overdue(client, anonymous_client, customer):
    invoice = create_sent_invoice(client, customer, issueDate="2027-01-01", dueDate="2027-01-09")
    run_scheduler()

    open_in_browser(anonymous_client, invoice)

    assert get_invoice(client, invoice)["state"] == "overdue"


def test_page_shows_the_recipient_due_date_and_attachments(client, anonymous_client, customer):
    invoice = create_draft(client, customer)
    attachment = upload_file(client, invoice, "عرض سعر.pdf").json
    post_action(client, invoice, "send")

    html = anonymous_client.get(invoice["url"]).text

    expected_texts = ["Marina Hotel", "24 Jan 2027", "عرض سعر.pdf", attachment["id"]]
    assert [text for text in expected_texts if text not in html] == []
