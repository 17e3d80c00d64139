import pytest

from tests.invoices.factories import create_sent_invoice, post_action
from tests.support.factories import create_customer
from tests.tax_documents.reading import read_pdf_pages, read_pdf_text


@pytest.fixture
def download_invoice(client, owner):
    """Return a function that sends an invoice with `text` in each field and downloads its PDF."""

    def send_and_download(text, language="en", is_void=False):
        customer = create_customer(owner, name=text, address=text)
        items = [{"name": text, "unitMinor": 1000}]
        invoice = create_sent_invoice(client, customer, items=items, note=text)
        if is_void:
            post_action(client, invoice, "void")
        [document] = client.get(f"/tax-documents?payableId={invoice['id']}").json["items"]
        return client.get(f"/tax-documents/{document['id']}/pdf?lang={language}")

    return send_and_download


@pytest.mark.parametrize("text", ["Size {nb} box", "**Rose** __box__", "<b>Rose</b>"])
def test_markup_stays_text(download_invoice, text):
    assert text in read_pdf_text(download_invoice(text))


@pytest.mark.parametrize(
    "text",
    [
        "🌹",
        "玫瑰 गुलाब",
        "\u200b",
        "\u200f",
        "\u00ad",
        "\u2067ورد\u2069 \u202e12\u202c (أ",
        "\u2069 rose \u2066",
        "W" * 200,
        "Rose\n\n\u200f\n\tورد",
    ],
    ids=ascii,
)
def test_unusual_text_does_not_stop_the_pdf(download_invoice, text):
    assert "INV-0001" in read_pdf_text(download_invoice(text, "ar"))


def test_void_invoice_is_marked(download_invoice):
    assert "This invoice was cancelled" in read_pdf_text(download_invoice("Rose", is_void=True))


def test_open_invoice_states_its_payment_page(download_invoice):
    assert "/p/" in read_pdf_text(download_invoice("Rose"))


def test_void_invoice_offers_no_payment(download_invoice):
    assert "Pay online" not in read_pdf_text(download_invoice("Rose", is_void=True))


def test_row_stays_on_one_page_under_the_headings(client, owner):
    items = [{"name": f"Start {'W' * 180} End", "unitMinor": 1000}] * 12
    invoice = create_sent_invoice(client, create_customer(owner), items=items)
    [document] = client.get(f"/tax-documents?payableId={invoice['id']}").json["items"]

    page_texts = read_pdf_pages(client.get(f"/tax-documents/{document['id']}/pdf"))

    item_pages = [text for text in page_texts if "Start" in text]
    assert len(item_pages) > 1
    assert all(text.count("Start") == text.count("End") for text in page_texts)
    assert all("Unit price" in text for text in item_pages)
