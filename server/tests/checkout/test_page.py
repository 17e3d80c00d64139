import gzip
import re
from datetime import timedelta

import pytest

from tests.checkout.browser import PayerBrowser
from tests.invoices.factories import create_draft, create_sent_invoice, get_invoice
from tests.support.factories import create_customer, create_link, pay_payable, reload_row
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.features import PACKAGE_DIRECTORY
from wasla.gateway.interface import AccountStatus
from wasla.notes.service import add_note
from wasla.payables.models import PayableState
from wasla.payables.signals import payable_opened

MARKUP = "\"'><img src=x onerror=alert(1)>"


def test_total_is_in_the_html(browser):
    assert "Pay AED 100.00" in browser.read_page()


def test_arabic_page_is_right_to_left(browser):
    page = browser.read_page(lang="ar")

    assert '<html lang="ar" dir="rtl">' in page
    assert "ادفع 100.00 د.إ" in page


def test_arabic_summary_names_the_tax_in_arabic(anonymous_client, owner):
    page = anonymous_client.get(f"{create_link(owner, tax_pct='5').url}?lang=ar").text

    assert "<dt>ضريبة القيمة المضافة" in page


def test_light_brand_color_gets_black_text(browser, owner):
    owner.merchant.brand_color = "#F5D76E"
    db.session.commit()

    assert "--brand: #F5D76E; --on-brand: #000000" in browser.read_page()


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [("en", ["USD 27.23"]), ("en-SA", ["SAR 102.11"]), ("en-AE", []), ("en-ZZ", ["USD 27.23"])],
)
def test_conversion_follows_the_browser_region(anonymous_client, link, accept_language, expected):
    page = anonymous_client.get(link.url, headers={"Accept-Language": accept_language}).text

    assert re.findall(r"About (.*?) \(indicative\)", page) == expected


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        ({"state": PayableState.PAID}, "Already paid"),
        ({"state": PayableState.VOID}, "This request was cancelled"),
        ({"expires_at": get_utc_now() - timedelta(seconds=1)}, "This link has expired"),
    ],
)
def test_closed_link_has_no_form(anonymous_client, owner, columns, expected):
    page = anonymous_client.get(create_link(owner, **columns).url).text

    assert expected in page
    assert "<form" not in page


def test_page_is_unavailable_while_the_processor_is_not_enabled(browser, owner):
    owner.merchant.processor_status = AccountStatus.RESTRICTED
    db.session.commit()

    assert "Payment isn't available" in browser.read_page()


def test_draft_invoice_is_unavailable(anonymous_client, client, owner):
    page = anonymous_client.get(create_draft(client, create_customer(owner))["url"]).text

    assert "Payment isn't available" in page
    assert "Lobby flowers" not in page


def test_recurring_template_is_unavailable(anonymous_client, client, owner):
    template = create_sent_invoice(
        client, create_customer(owner), recurrence="monthly", recurrenceCount=3
    )

    assert "Payment isn't available" in anonymous_client.get(template["url"]).text


def test_preview_shows_a_draft_invoice(anonymous_client, client, owner):
    draft = create_draft(client, create_customer(owner))

    assert "Lobby flowers" in anonymous_client.get(f"{draft['url']}?preview=1").text


@pytest.mark.parametrize("token", ["unknown", "%00", "رابط"])
def test_unknown_token_is_a_404_page(anonymous_client, token):
    response = anonymous_client.get(f"/p/{token}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_headers_keep_the_url_private(anonymous_client, link):
    headers = anonymous_client.get(link.url).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "no-store"


def test_policy_allows_no_inline_script_and_no_framing(anonymous_client, link):
    directives = anonymous_client.get(link.url).headers["Content-Security-Policy"].split("; ")

    assert {"default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"} <= set(directives)


def test_link_preview_names_the_merchant_but_not_the_customer(anonymous_client, client, owner):
    invoice = create_sent_invoice(client, create_customer(owner), note="For Layla")

    tags = " ".join(re.findall("<(?:meta|title).*", anonymous_client.get(invoice["url"]).text))

    assert 'content="Pay Bloom &amp; Bay"' in tags
    assert "layla" not in tags.lower()


def test_markup_in_the_merchants_text_stays_text(anonymous_client, owner):
    link = create_link(owner, title=MARKUP, note=MARKUP)
    link.items[0].name = owner.merchant.name = MARKUP
    db.session.commit()

    page = anonymous_client.get(link.url).text

    assert "<img src=x" not in page
    assert "&lt;img src=x" in page


def test_internal_note_is_not_on_the_page(browser, link, owner):
    add_note(owner, "Difficult customer", link.id)
    db.session.commit()

    assert "Difficult customer" not in browser.read_page()


def test_largest_page_and_its_scripts_compress_to_under_40_kb(anonymous_client, owner):
    link = create_link(owner, tips_enabled=True, shipping_required=True)
    page = anonymous_client.get(f"{link.url}?lang=ar", headers={"Accept-Encoding": "gzip"})
    scripts = (PACKAGE_DIRECTORY / "static" / "checkout").glob("*.js")

    assert b"<form" in gzip.decompress(page.data)
    assert len(page.data) + sum(path.stat().st_size for path in scripts) < 40_000


def test_plain_get_does_not_count_as_opened(browser, link):
    browser.read_page()

    assert reload_row(link).opened_at is None


def test_preview_does_not_count_as_opened(browser, link):
    browser.client.post(f"{browser.path}/opened?preview=1")

    assert reload_row(link).opened_at is None


def test_opened_signal_is_sent_once(browser, link):
    opened_ids = []

    with payable_opened.connected_to(lambda payable: opened_ids.append(payable.id)):
        browser.client.post(f"{browser.path}/opened")
        browser.client.post(f"{browser.path}/opened")

    assert opened_ids == [link.id]


def test_rendered_page_marks_an_invoice_viewed(anonymous_client, client, owner):
    invoice = create_sent_invoice(client, create_customer(owner))

    anonymous_client.post(f"{invoice['url']}/opened")

    assert get_invoice(client, invoice)["state"] == "viewed"


def test_paid_page_shows_nothing_of_the_payer(browser, link, sandbox):
    pay_payable(sandbox, link, payer_name="Layla Haddad")

    page = browser.read_page()

    assert "Already paid" in page
    assert not re.search("Layla|•••• 4242|/r/", page)


def test_duplicate_payer_is_told_of_the_refund(owner, sandbox):
    link = create_link(owner)
    browser = PayerBrowser(sandbox, link)
    sandbox.set_faults(dropped_response_rate=1)
    browser.pay()
    link.state = PayableState.PAID
    db.session.commit()

    sandbox.deliver_webhooks()

    assert "we are refunding your payment in full" in browser.read_page()


def test_known_customer_is_not_asked_for_a_name(anonymous_client, client, owner):
    invoice = create_sent_invoice(client, create_customer(owner))

    assert "Full name" not in anonymous_client.get(invoice["url"]).text
