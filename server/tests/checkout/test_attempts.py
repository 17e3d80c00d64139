from datetime import timedelta
from functools import partial
from uuid import UUID

import pytest

from tests.checkout.browser import ADDRESS, PayerBrowser
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_link, reload_row
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD, VISA
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.payables.models import Charge
from wasla.payments.models import Transaction


def load_transaction(response):
    return db.session.get_one(Transaction, UUID(response.json["id"]))


def get_error(response):
    return response.status_code, response.json["code"]


def test_payment_is_recorded_with_the_payers_details(browser, link):
    transaction = load_transaction(browser.pay(name="Layla Haddad", email="Layla@Example.com"))

    assert (transaction.state, transaction.method) == ("succeeded", "link")
    assert (transaction.payer_name, transaction.payer_email) == (
        "Layla Haddad",
        "layla@example.com",
    )
    assert reload_row(link).state == "paid"


@pytest.mark.parametrize("method", ["qr", "link"])
def test_charge_is_recorded_with_the_method_that_shared_it(client, sandbox, method):
    body = {"amountMinor": 5000, "currency": "AED", "method": method}
    charge = db.session.get_one(Charge, UUID(client.post_with_key("/charges", body).json["id"]))

    assert load_transaction(PayerBrowser(sandbox, charge).pay()).method == method


def test_wallet_payment_is_recorded_as_wallet(browser, sandbox):
    token = sandbox.create_token(wallet="google_pay")

    transaction = load_transaction(browser.pay(paymentToken=token, isWallet=True))

    assert (transaction.method, transaction.wallet) == ("wallet", "google_pay")


def test_result_survives_a_reload(browser):
    browser.pay()

    assert "Payment successful" in browser.read_page()


def test_decline_is_explained(browser):
    assert browser.pay(DECLINED_CARD).json["message"].startswith("Your bank declined this card")


def test_link_can_be_paid_after_a_decline(browser):
    browser.pay(DECLINED_CARD)

    assert browser.pay().json["state"] == "succeeded"


def test_old_total_is_refused(browser, sandbox):
    assert get_error(browser.pay(displayedAmountMinor=9000)) == (409, "total_changed")
    assert sandbox.list_captured_payments() == []


def test_expired_link_is_refused(browser, link):
    link.expires_at = get_utc_now()
    db.session.commit()

    assert get_error(browser.pay()) == (409, "not_payable")


def test_preview_cannot_pay(browser):
    response = browser.post_attempt(browser.build_body(), query="preview=1")

    assert get_error(response) == (403, "preview")


def test_browser_without_cookies_is_told_to_allow_them(browser):
    browser.client.delete_cookie("payer", path=browser.path)

    assert get_error(browser.pay()) == (400, "cookies_required")


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"email": "layla@example.com\r\nBcc: omar@example.com"}, "email"),
        ({"tipMinor": -1}, "tipMinor"),
        ({"tipMinor": 1.5}, "tipMinor"),
        ({"name": "x" * 201}, "name"),
        ({"paymentToken": VISA}, "paymentToken"),
        ({"shippingAddress": ADDRESS}, "name"),
        ({"shippingAddress": {**ADDRESS, "city": " "}}, "shippingAddress.city"),
        ({"shippingAddress": {**ADDRESS, "country": "XX"}}, "shippingAddress.country"),
        ({"shippingAddress": {**ADDRESS, "country": "SA"}}, "shippingAddress.postalCode"),
    ],
)
def test_invalid_input_names_its_field(browser, fields, expected_field):
    response = browser.pay(**fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


@pytest.mark.parametrize("body", [[], "text", 1])
def test_body_that_is_not_an_object_is_422(browser, body):
    assert browser.post_attempt(body).status_code == 422


def test_card_number_typed_as_a_name_is_masked(browser):
    assert load_transaction(browser.pay(name=VISA)).payer_name == "•••• 4242"


def test_emirati_address_needs_no_postcode(owner, sandbox):
    browser = PayerBrowser(sandbox, create_link(owner, shipping_required=True))

    transaction = load_transaction(browser.pay(name="Layla", shippingAddress=ADDRESS))

    assert transaction.shipping_address == {"name": "Layla", **ADDRESS}


def test_link_that_needs_an_address_refuses_a_form_without_one(owner, sandbox):
    browser = PayerBrowser(sandbox, create_link(owner, shipping_required=True))

    assert get_error(browser.pay()) == (409, "page_changed")


def test_passed_challenge_is_captured_at_the_return_url(browser, link, sandbox):
    attempt = browser.pay(CHALLENGE_CARD).json
    sandbox.finish_challenge(attempt["id"], is_authenticated=True)

    browser.client.get(f"{browser.path}/attempts/{attempt['id']}/return")

    assert reload_row(link).state == "paid"


@pytest.mark.parametrize(("destination", "expected_status"), [("document", 302), ("iframe", 200)])
def test_only_a_top_level_return_goes_on_to_the_payment_page(browser, destination, expected_status):
    path = f"{browser.path}/attempts/{browser.pay(CHALLENGE_CARD).json['id']}/return"

    response = browser.client.get(path, headers={"Sec-Fetch-Dest": destination})

    assert response.status_code == expected_status


def test_return_url_does_not_skip_the_challenge(browser, sandbox):
    attempt = browser.pay(CHALLENGE_CARD).json

    browser.client.get(f"{browser.path}/attempts/{attempt['id']}/return")

    assert browser.post_action(attempt, "refresh").json["state"] == "requires_auth"


def test_cancelled_challenge_is_authentication_failed(browser):
    response = browser.post_action(browser.pay(CHALLENGE_CARD).json, "cancel")

    assert load_transaction(response).failure_code == "authentication_failed"


def test_reload_resumes_the_payers_challenge(browser):
    attempt = browser.pay(CHALLENGE_CARD).json

    assert browser.read_settings()["attempt"] == attempt


def test_another_payer_sees_only_that_someone_is_paying(browser, link, sandbox):
    attempt = browser.pay(CHALLENGE_CARD).json

    page = PayerBrowser(sandbox, link).read_page()

    assert "Someone else is paying" in page
    assert attempt["id"] not in page


def test_waiting_payer_learns_that_the_link_is_free_again(browser, link, sandbox):
    attempt = browser.pay(CHALLENGE_CARD).json
    other_browser = PayerBrowser(sandbox, link)

    browser.post_action(attempt, "cancel")

    assert other_browser.client.get(f"{browser.path}/state").json == {"state": "form"}


@pytest.mark.parametrize("action", ["refresh", "cancel"])
def test_another_payer_cannot_reach_the_attempt(browser, link, sandbox, action):
    other_browser = PayerBrowser(sandbox, link)
    attempt = browser.pay(CHALLENGE_CARD).json

    assert other_browser.post_action(attempt, action).status_code == 404


@pytest.mark.parametrize("fault", ["dropped_request_rate", "dropped_response_rate"])
def test_unanswered_attempt_is_charged_once_by_a_refresh(browser, sandbox, fault):
    sandbox.set_faults(**{fault: 1})
    attempt = browser.pay().json
    sandbox.set_faults()

    refreshed = browser.post_action(attempt, "refresh").json

    assert (attempt["state"], refreshed["state"]) == ("pending", "succeeded")
    assert len(sandbox.list_captured_payments()) == 1


def test_repeated_request_returns_the_same_attempt(browser):
    body = browser.build_body()

    first, second = (browser.post_attempt(body, "key").json for _ in range(2))

    assert (first["state"], first) == ("succeeded", second)


@pytest.mark.parametrize("keys", [("key", "key"), ("first", "second")])
def test_simultaneous_payers_of_a_single_use_link_give_one_charge(link, sandbox, keys):
    browsers = [PayerBrowser(sandbox, link) for _ in keys]

    responses = run_concurrently(
        *(
            partial(browser.post_attempt, browser.build_body(), key)
            for browser, key in zip(browsers, keys, strict=True)
        )
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(sandbox.list_captured_payments()) == 1


@pytest.mark.parametrize("single_use", [True, False])
@pytest.mark.parametrize("has_same_key", [True, False])
def test_simultaneous_requests_of_one_payer_give_one_charge(
    owner, sandbox, single_use, has_same_key
):
    browser = PayerBrowser(sandbox, create_link(owner, single_use=single_use))
    first = partial(browser.post_attempt, browser.build_body(), "first")
    second = first if has_same_key else partial(browser.post_attempt, browser.build_body(), "other")

    run_concurrently(first, second)

    assert len(sandbox.list_captured_payments()) == 1


def test_payer_can_choose_to_pay_a_multi_use_link_again(owner, sandbox):
    browser = PayerBrowser(sandbox, create_link(owner, single_use=False))
    query = f"after={browser.pay().json['id']}"
    assert query in browser.read_page()

    browser.post_attempt(browser.build_body(), query=query)

    assert len(sandbox.list_captured_payments()) == 2


def test_multi_use_link_shows_its_form_again_after_a_day(clock, owner, sandbox):
    browser = PayerBrowser(sandbox, create_link(owner, single_use=False))
    browser.pay()

    clock.shift(timedelta(days=1, seconds=1))

    assert browser.read_settings()["attempt"] is None
