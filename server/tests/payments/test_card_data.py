import logging

from sqlalchemy import select

from tests.support.tasks import run_task
from wasla.database import db
from wasla.mail.tasks import deliver_due_emails

# Card number: (brand, transaction state, failure code).
SANDBOX_CARDS = {
    "4242424242424242": ("visa", "succeeded", None),
    "5555555555554444": ("mastercard", "succeeded", None),
    "378282246310005": ("amex", "succeeded", None),
    "6011111111111117": ("discover", "succeeded", None),
    "3566002020360505": ("jcb", "succeeded", None),
    "6200000000000005": ("unionpay", "succeeded", None),
    "6205500000000000004": ("unionpay", "succeeded", None),
    "4464040000000007": ("mada", "succeeded", None),
    "4000000000003220": ("visa", "requires_auth", None),
    "4000000000000002": ("visa", "failed", "card_declined"),
    "4000000000009995": ("visa", "failed", "insufficient_funds"),
    "4000000000000069": ("visa", "failed", "expired_card"),
    "4000000000000127": ("visa", "failed", "incorrect_cvc"),
}
SANDBOX_CVCS = {"123", "1234"}


def charge_card(client, sandbox, number):
    """The note holds the card number too, as a hurried merchant might type it."""
    body = {
        "amountMinor": 10000,
        "currency": "AED",
        "method": "keyed",
        "paymentToken": sandbox.create_token(number),
        "note": f"Card {number}",
    }
    return client.post_with_key("/charges", body).json["transaction"]


def test_each_sandbox_card_has_its_brand_and_outcome(client, sandbox):
    transactions = {number: charge_card(client, sandbox, number) for number in SANDBOX_CARDS}

    assert {
        number: (transaction["cardBrand"], transaction["state"], transaction["failureCode"])
        for number, transaction in transactions.items()
    } == SANDBOX_CARDS


def test_no_card_number_or_cvc_reaches_the_database_or_the_logs(caplog, client, sandbox):
    caplog.set_level(logging.DEBUG)
    for number in SANDBOX_CARDS:
        charge_card(client, sandbox, number)
    sandbox.deliver_webhooks()
    run_task(deliver_due_emails)

    stored_values = [
        str(value)
        for table in db.metadata.sorted_tables
        if table.name != "supported_currencies"
        for row in db.session.execute(select(table))
        for value in row
    ]

    all_text = " ".join([*stored_values, caplog.text])
    assert [number for number in SANDBOX_CARDS if number in all_text] == []
    assert SANDBOX_CVCS.isdisjoint(stored_values)
    assert "cvc" not in all_text.lower().replace("incorrect_cvc", "")
