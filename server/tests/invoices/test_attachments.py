import io
from uuid import uuid4

import pytest
from PIL import Image
from werkzeug.http import parse_options_header

from tests.invoices.factories import (
    PDF_CONTENT,
    build_invoice_body,
    create_draft,
    get_error,
    get_invoice,
    post_action,
    upload_file,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_client, create_customer, create_owner
from wasla.limits import MAX_ATTACHMENT_BYTES
from wasla.storage import get_merchant_directory


@pytest.fixture
def draft(client, customer):
    return create_draft(client, customer)


def encode_image(image_format):
    content = io.BytesIO()
    Image.new("RGB", (2, 2)).save(content, image_format)
    return content.getvalue()


def count_stored_files(owner):
    return len(list(get_merchant_directory(owner.merchant_id).glob("*")))


def build_public_url(invoice, attachment):
    return f"{invoice['url']}/attachments/{attachment['id']}"


@pytest.mark.parametrize(
    ("file_name", "content", "expected_mime"),
    [
        ("quote.pdf", PDF_CONTENT, "application/pdf"),
        ("photo.JPG", encode_image("JPEG"), "image/jpeg"),
        ("plan.png", encode_image("PNG"), "image/png"),
        ("plan.webp", encode_image("WEBP"), "image/webp"),
    ],
    ids=["pdf", "jpeg", "png", "webp"],
)
def test_type_comes_from_the_content(client, draft, file_name, content, expected_mime):
    assert upload_file(client, draft, file_name, content).json["mime"] == expected_mime


@pytest.mark.parametrize(
    ("file_name", "content", "expected_code"),
    [
        ("quote.pdf", b"<html></html>", "unsupported_file_type"),
        ("quote.png", PDF_CONTENT, "file_type_mismatch"),
        ("quote.pdf.exe", PDF_CONTENT, "file_type_mismatch"),
        ("quote.pdf", b"", "empty_file"),
    ],
)
def test_bad_file_is_refused_and_the_draft_is_kept(
    client, draft, file_name, content, expected_code
):
    assert get_error(upload_file(client, draft, file_name, content)) == (422, expected_code)
    assert get_invoice(client, draft) == draft


def test_request_without_a_file_is_refused(client, draft):
    assert client.post(f"/invoices/{draft['id']}/attachments").status_code == 422


def test_file_of_exactly_10_mb_is_accepted(client, draft):
    response = upload_file(client, draft, content=PDF_CONTENT.ljust(MAX_ATTACHMENT_BYTES))

    assert response.json["sizeBytes"] == MAX_ATTACHMENT_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_ATTACHMENT_BYTES + 1, 2 * MAX_ATTACHMENT_BYTES])
def test_file_over_10_mb_is_refused_with_the_limit(client, draft, size_bytes):
    response = upload_file(client, draft, content=PDF_CONTENT.ljust(size_bytes))

    assert response.json["code"] == "too_large"
    assert "10 MB" in response.json["message"]


def test_sixth_attachment_is_refused_with_the_limit(client, draft):
    responses = [upload_file(client, draft) for _ in range(6)]

    assert responses[-1].json["message"] == "An invoice can have up to 5 attachments."


def test_concurrent_uploads_store_five_files(owner, draft):
    clients = [create_client(owner) for _ in range(8)]

    responses = run_concurrently(*(lambda c=c: upload_file(c, draft) for c in clients))

    assert sorted(response.status_code for response in responses) == [201] * 5 + [422] * 3
    assert count_stored_files(owner) == 5


def test_retry_with_the_same_id_stores_the_file_once(client, owner, draft):
    attachment_id = str(uuid4())

    first, second = (upload_file(client, draft, id=attachment_id).json for _ in range(2))

    assert get_invoice(client, draft)["attachments"] == [first] == [second]
    assert count_stored_files(owner) == 1


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [
        ("../../quote.pdf", "quote.pdf"),
        ("scan", "scan.pdf"),
        ("%D8%B9%D8%B1%D8%B6%201.pdf", "عرض 1.pdf"),
        ("a\u202eb.pdf", "ab.pdf"),
    ],
)
def test_file_name_is_normalized(client, draft, uploaded_name, expected_name):
    assert upload_file(client, draft, uploaded_name).json["fileName"] == expected_name


def test_arabic_name_survives_the_download(client, anonymous_client, draft):
    attachment = upload_file(client, draft, "عرض سعر.pdf").json
    post_action(client, draft, "send")

    response = anonymous_client.get(build_public_url(draft, attachment))

    disposition = parse_options_header(response.headers["Content-Disposition"])
    assert disposition == ("attachment", {"filename": "عرض سعر.pdf"})
    assert response.data == PDF_CONTENT


def test_member_downloads_through_the_api(client, draft):
    attachment = upload_file(client, draft).json

    assert client.get(f"/invoices/{draft['id']}/attachments/{attachment['id']}").data == PDF_CONTENT


def test_another_invoices_token_gives_no_access(client, anonymous_client, customer, draft):
    attachment = upload_file(client, draft).json

    response = anonymous_client.get(build_public_url(create_draft(client, customer), attachment))

    assert response.status_code == 404


def test_token_of_a_void_invoice_gives_no_access(client, anonymous_client, draft):
    attachment = upload_file(client, draft).json
    post_action(client, draft, "void")

    assert anonymous_client.get(build_public_url(draft, attachment)).status_code == 404


def test_attachments_of_a_sent_invoice_cannot_change(client, draft):
    attachment = upload_file(client, draft).json
    post_action(client, draft, "send")

    responses = [
        upload_file(client, draft),
        client.delete(f"/invoices/{draft['id']}/attachments/{attachment['id']}"),
    ]

    assert {get_error(response) for response in responses} == {(409, "not_a_draft")}


def test_removing_an_attachment_deletes_its_file(client, owner, draft):
    attachment = upload_file(client, draft).json

    client.delete(f"/invoices/{draft['id']}/attachments/{attachment['id']}")

    assert (get_invoice(client, draft)["attachments"], count_stored_files(owner)) == ([], 0)


def test_deleting_a_draft_deletes_its_files(client, owner, draft):
    upload_file(client, draft)

    client.delete(f"/invoices/{draft['id']}")

    assert count_stored_files(owner) == 0


def test_duplicate_keeps_its_attachment_after_the_original_is_deleted(client, draft):
    upload_file(client, draft)
    duplicate = post_action(client, draft, "duplicate").json

    client.delete(f"/invoices/{draft['id']}")

    path = f"/invoices/{duplicate['id']}/attachments/{duplicate['attachments'][0]['id']}"
    assert client.get(path).data == PDF_CONTENT


def test_another_merchants_attachment_cannot_be_copied(client, draft, sandbox):
    attachment = upload_file(client, draft).json
    other_owner = create_owner(sandbox)
    body = build_invoice_body(create_customer(other_owner), attachmentIds=[attachment["id"]])

    response = create_client(other_owner).post("/invoices", json=body)

    assert list(response.json["fields"]) == ["attachmentIds"]


def test_edit_keeps_only_the_listed_attachments(client, owner, customer, draft):
    _removed, kept = (upload_file(client, draft).json for _ in range(2))
    body = build_invoice_body(customer, attachmentIds=[kept["id"]])

    edited = client.put(f"/invoices/{draft['id']}", json=body).json

    assert (edited["attachments"], count_stored_files(owner)) == ([kept], 1)


def test_edit_without_a_list_keeps_every_attachment(client, customer, draft):
    attachment = upload_file(client, draft).json

    edited = client.put(f"/invoices/{draft['id']}", json=build_invoice_body(customer)).json

    assert edited["attachments"] == [attachment]


def test_repeated_edit_copies_another_invoices_attachment_once(client, customer, draft):
    attachment = upload_file(client, create_draft(client, customer)).json
    body = build_invoice_body(customer, attachmentIds=[attachment["id"]])

    for _ in range(2):
        client.put(f"/invoices/{draft['id']}", json=body)

    assert len(get_invoice(client, draft)["attachments"]) == 1
