"""Whoever holds a link can pay it and read its documents, so these name little of the customer."""

import pytest

from tests.invoices.factories import create_sent_invoice
from tests.support.factories import create_customer, create_link, pay_payable
from tests.tax_documents.reading import read_pdf_text
from wasla.receipts.urls import build_receipt_url
from wasla.tax_documents.queries import find_payment_document

ADDRESS = "Villa 12, Al Wasl Road"
TAX_NUMBER = "100987654300003"


@pytest.fixture
def read_receipt(anonymous_client, registered_owner, sandbox):
    """Return a function that gives the text of the receipt page and PDF of a customer's payment."""

    def read_page_and_pdf(**customer_columns):
        customer = create_customer(registered_owner, address=ADDRESS, **customer_columns)
        transaction = pay_payable(sandbox, create_link(registered_owner, customer=customer))
        page = anonymous_client.get(build_receipt_url(transaction))
        pdf = anonymous_client.get(find_payment_document(transaction).url)
        return page.text + read_pdf_text(pdf)

    return read_page_and_pdf


@pytest.mark.parametrize("tax_number", [None, TAX_NUMBER])
def test_receipt_omits_the_customers_email(read_receipt, tax_number):
    assert "layla@example.com" not in read_receipt(tax_number=tax_number)


def test_receipt_omits_a_consumers_address(read_receipt):
    assert ADDRESS not in read_receipt()


def test_receipt_states_a_registered_buyers_address_and_tax_number(read_receipt):
    text = read_receipt(tax_number=TAX_NUMBER)

    assert ADDRESS in text
    assert TAX_NUMBER in text


def test_invoice_page_omits_the_customers_email(anonymous_client, client, registered_owner):
    invoice = create_sent_invoice(client, create_customer(registered_owner))

    page = anonymous_client.get(invoice["url"]).text

    assert "Layla Haddad" in page
    assert "layla@example.com" not in page
