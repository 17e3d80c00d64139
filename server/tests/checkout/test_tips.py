from decimal import Decimal

import pytest

from tests.checkout.browser import PayerBrowser
from tests.support.factories import create_link
from wasla.checkout.tips import quote_preset_tips
from wasla.payables.models import PaymentLink


def test_presets_are_rounded_shares_of_the_discounted_subtotal(app):
    link = PaymentLink(
        currency="AED", subtotal_minor=12010, discount_minor=1200, amount_minor=11351
    )

    quote = quote_preset_tips(link)[Decimal(5)]

    assert (quote.tip_minor, quote.pay_label) == (541, "Pay AED 118.92")


@pytest.mark.parametrize(
    ("currency", "text", "expected_minor"),
    [
        ("AED", "12.5", 1250),
        ("AED", "١٢٫٥٠", 1250),
        ("AED", "12,50", 1250),
        ("AED", "0.29", 29),
        ("AED", "", 0),
        ("KWD", "18.600", 18600),
        ("JPY", "100", 100),
    ],
)
def test_typed_tip_is_quoted(anonymous_client, owner, currency, text, expected_minor):
    link = create_link(owner, currency=currency, tips_enabled=True)

    quote = anonymous_client.get(f"{link.url}/tip", query_string={"amount": text}).json

    assert (quote["tipMinor"], quote["amountMinor"]) == (expected_minor, 10000 + expected_minor)


@pytest.mark.parametrize(
    ("currency", "text"),
    [("AED", "1.234"), ("AED", "-5"), ("AED", "9" * 12), ("KWD", "1,000"), ("JPY", "100.5")],
)
def test_invalid_tip_is_refused(anonymous_client, owner, currency, text):
    link = create_link(owner, currency=currency, tips_enabled=True)

    assert anonymous_client.get(f"{link.url}/tip", query_string={"amount": text}).status_code == 422


def test_tip_is_added_after_tax(owner, sandbox):
    link = create_link(owner, tax_pct="5", tips_enabled=True)

    PayerBrowser(sandbox, link).pay(tipMinor=1000)

    assert sandbox.list_captured_payments()[0]["amount_minor"] == 11500


def test_tip_is_refused_when_tips_are_off(browser):
    assert browser.pay(tipMinor=1000).json["code"] == "page_changed"
