import base64
import io

import pytest
from fontTools.ttLib import TTFont
from pypdf import PdfReader
from sqlalchemy import select

from tests.support.factories import (
    create_client,
    create_link,
    create_owner,
    create_transaction,
    pay_payable,
    save_row,
)
from tests.tax_documents.reading import list_documents, read_pdf_text
from wasla.database import db
from wasla.merchants.models import Country
from wasla.tax_documents.models import DocumentKind, TaxDocument
from wasla.tax_documents.queries import find_payment_document
from wasla.tax_documents.zatca import build_zatca_payload, encode_zatca_payload


def test_zatca_payload_matches_the_published_vector():
    payload = encode_zatca_payload(
        "Bobs Records", "310122393500003", "2022-04-25T15:30:00Z", "1000.00", "150.00"
    )

    assert payload == (
        "AQxCb2JzIFJlY29yZHMCDzMxMDEyMjM5MzUwMDAwMwMUMjAyMi0wNC0yNVQxNTozMDowMFoEBzEwMDAuMDAFBjE1"
        "MC4wMA=="
    )


def test_zatca_payload_cuts_a_long_arabic_name_between_characters():
    payload = base64.b64decode(encode_zatca_payload("و" * 200, "3", "t", "1", "1"))

    assert payload[2 : 2 + payload[1]].decode() == "و" * 127


def test_saudi_receipt_encodes_its_totals_in_riyals(sandbox):
    owner = create_owner(sandbox, country=Country.SA)
    owner.merchant.tax_number = "310122393500003"
    transaction = create_transaction(sandbox, save_row(owner), currency="USD", tax_pct="15")

    payload = build_zatca_payload(find_payment_document(transaction).content)

    assert base64.b64decode(payload).endswith(b"\x04\x06431.25\x05\x0556.25")


def test_payment_gets_no_tax_receipt_without_a_tax_number(client, owner, sandbox):
    assert list_documents(client, create_transaction(sandbox, owner)) == []


def test_tax_receipts_are_numbered_consecutively(client, registered_owner, sandbox):
    transactions = [create_transaction(sandbox, registered_owner) for _ in range(2)]

    numbers = [list_documents(client, transaction)[0]["number"] for transaction in transactions]

    assert numbers == ["RCT-0001", "RCT-0002"]


def test_pdf_states_foreign_vat_in_dirhams_with_the_rate(client, registered_owner, sandbox):
    transaction = create_transaction(sandbox, registered_owner, currency="USD", tax_pct="5")
    [document] = list_documents(client, transaction)

    text = read_pdf_text(client.get(f"/tax-documents/{document['id']}/pdf"))

    for expected in ("Simplified tax invoice", "100123456700003", "AED 18.36", "AED 3.6725"):
        assert expected in text


def test_document_keeps_the_seller_that_it_was_issued_with(client, registered_owner, sandbox):
    document = find_payment_document(create_transaction(sandbox, registered_owner))
    registered_owner.merchant.name = "Renamed"
    save_row(registered_owner)

    assert "Bloom & Bay" in read_pdf_text(client.get(document.url))


def test_credit_note_names_the_original_document(client, registered_owner, sandbox):
    transaction = create_transaction(sandbox, registered_owner, tax_pct="5")
    client.post_with_key(f"/transactions/{transaction.id}/refunds", {"amountMinor": 2100})

    credit_note = list_documents(client, transaction)[1]

    text = read_pdf_text(client.get(f"/tax-documents/{credit_note['id']}/pdf"))
    for expected in ("Tax credit note", "CN-0001", "RCT-0001", "AED 20.00", "AED 1.00"):
        assert expected in text


def test_credit_notes_of_a_whole_payment_add_up_to_it(client, registered_owner, sandbox):
    link = create_link(registered_owner, amount_minor=1010, tax_pct="5")
    transaction = pay_payable(sandbox, link, tip_minor=77)
    for amount_minor in (1, 333, 333, 470, 1):
        body = {"amountMinor": amount_minor}
        client.post_with_key(f"/transactions/{transaction.id}/refunds", body)

    notes = db.session.scalars(select(TaxDocument).filter_by(kind=DocumentKind.CREDIT_NOTE)).all()

    totals = [
        sum(getattr(note.content.amounts, name) for note in notes)
        for name in ("subtotal_minor", "tax_minor", "tip_minor")
    ]
    assert totals == [1010, 51, 77]


def test_another_merchant_cannot_download_a_document(registered_owner, sandbox):
    document = find_payment_document(create_transaction(sandbox, registered_owner))

    response = create_client(create_owner(sandbox)).get(f"/tax-documents/{document.id}/pdf")

    assert response.status_code == 404


@pytest.fixture
def arabic_item_page(client, registered_owner, sandbox):
    link = create_link(registered_owner)
    link.items[0].name = "فلتر زيت 2014"
    document = find_payment_document(pay_payable(sandbox, save_row(link)))
    return PdfReader(io.BytesIO(client.get(document.url).data)).pages[0]


def test_arabic_item_is_drawn_right_to_left_with_its_digits_in_order(arabic_item_page):
    runs_from_the_left = []

    arabic_item_page.extract_text(visitor_text=lambda text, *_: runs_from_the_left.append(text))

    assert runs_from_the_left[runs_from_the_left.index("2014 ") + 1] == "فلتر زيت"


def test_arabic_item_is_drawn_with_joined_letters(arabic_item_page):
    fonts = arabic_item_page["/Resources"]["/Font"].values()
    [regular_font] = [font for font in fonts if "SemiBold" not in font["/BaseFont"]]
    font_file = regular_font["/DescendantFonts"][0]["/FontDescriptor"]["/FontFile2"]

    glyph_names = TTFont(io.BytesIO(font_file.get_data())).getGlyphOrder()

    # U+FED3 is feh in its joining initial form; U+0641 is the isolated letter.
    assert "uniFED3" in glyph_names
    assert "uni0641" not in glyph_names
