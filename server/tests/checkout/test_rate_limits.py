from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.checkout.browser import PayerBrowser
from tests.support.factories import create_link
from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD
from wasla.database import db
from wasla.payments.models import Transaction


def fail_attempts(browser, count):
    for _index in range(count):
        assert browser.pay(DECLINED_CARD).json["state"] == "failed"


def test_address_is_limited_across_links(browser, owner, sandbox):
    fail_attempts(browser, 10)

    assert PayerBrowser(sandbox, create_link(owner)).pay().status_code == 429


def test_one_address_cannot_block_a_link(browser, link, sandbox):
    fail_attempts(browser, 10)

    assert PayerBrowser(sandbox, link, address="127.0.0.2").pay().json["state"] == "succeeded"


def test_link_is_limited_across_addresses(link, sandbox):
    for address in ("127.0.0.2", "127.0.0.3", "127.0.0.4"):
        fail_attempts(PayerBrowser(sandbox, link, address), 10)

    assert PayerBrowser(sandbox, link).pay().status_code == 429


def test_successful_payments_do_not_count(owner, sandbox):
    link = create_link(owner, single_use=False)

    states = {PayerBrowser(sandbox, link).pay().json.get("state") for _index in range(11)}

    assert states == {"succeeded"}


def test_repeated_request_learns_its_outcome_past_the_limit(browser, owner, sandbox):
    body = browser.build_body()
    browser.post_attempt(body, "key")
    fail_attempts(PayerBrowser(sandbox, create_link(owner)), 10)

    assert browser.post_attempt(body, "key").json["state"] == "succeeded"


def fail_challenges(browser, count, action):
    for _index in range(count):
        attempt = browser.pay(CHALLENGE_CARD).json
        if action == "refresh":
            browser.sandbox.finish_challenge(attempt["id"], is_authenticated=False)
        assert browser.post_action(attempt, action).json["state"] == "failed"


@pytest.mark.parametrize("action", ["refresh", "cancel"])
def test_failed_challenges_count_for_the_address(browser, owner, sandbox, action):
    fail_challenges(browser, 10, action)

    assert PayerBrowser(sandbox, create_link(owner)).pay().status_code == 429


def test_failed_challenges_count_for_the_link(link, sandbox):
    for address in ("127.0.0.2", "127.0.0.3", "127.0.0.4"):
        fail_challenges(PayerBrowser(sandbox, link, address), 10, "cancel")

    assert PayerBrowser(sandbox, link).pay().status_code == 429


def test_open_challenge_learns_its_outcome_past_the_limit(browser, owner, sandbox):
    attempt = browser.pay(CHALLENGE_CARD).json
    fail_attempts(PayerBrowser(sandbox, create_link(owner)), 9)

    assert browser.post_action(attempt, "cancel").json["state"] == "failed"


@pytest.fixture
def multi_use_link(owner):
    return create_link(owner, single_use=False)


def abandon_challenges(sandbox, link, count, address="127.0.0.1"):
    for _index in range(count):
        attempt = PayerBrowser(sandbox, link, address).pay(CHALLENGE_CARD).json
        assert attempt["state"] == "requires_auth"


def pass_challenge(browser):
    attempt = browser.pay(CHALLENGE_CARD).json
    browser.sandbox.finish_challenge(attempt["id"], is_authenticated=True)
    return browser.post_action(attempt, "refresh").json


def test_abandoned_challenges_count_for_the_address(multi_use_link, owner, sandbox):
    abandon_challenges(sandbox, multi_use_link, 10)

    assert PayerBrowser(sandbox, create_link(owner)).pay().status_code == 429


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(1, 200), (3, 429), (10, 200)])
def test_open_challenges_count_for_the_link_once_abandoned(
    clock, multi_use_link, sandbox, age_minutes, expected_status
):
    for address in ("127.0.0.2", "127.0.0.3", "127.0.0.4"):
        abandon_challenges(sandbox, multi_use_link, 10, address)
    clock.shift(timedelta(minutes=age_minutes))

    assert PayerBrowser(sandbox, multi_use_link).pay().status_code == expected_status


def test_passed_challenges_do_not_count(multi_use_link, sandbox):
    attempts = [pass_challenge(PayerBrowser(sandbox, multi_use_link)) for _index in range(31)]

    assert {attempt["state"] for attempt in attempts} == {"succeeded"}


def test_failed_challenge_counts_once(browser, sandbox):
    fail_challenges(browser, 9, "cancel")

    assert browser.pay().json["state"] == "succeeded"


def test_address_itself_is_not_stored(link, sandbox):
    PayerBrowser(sandbox, link, "127.0.0.2").pay()

    [row] = db.session.execute(select(Transaction.__table__))
    assert "127.0.0.2" not in str(row)
