import pytest

from tests.support.sandbox import CHALLENGE_CARD


@pytest.mark.parametrize(
    ("form", "expected_state"),
    [
        ({"action": "code", "answer": "١٢٣٤٥٦"}, "succeeded"),
        ({"action": "password", "answer": "sandbox"}, "succeeded"),
        ({"action": "biometric"}, "succeeded"),
        ({"action": "code", "answer": "000000"}, "requires_auth"),
        ({"action": "cancel"}, "failed"),
    ],
)
def test_challenge_answer_decides_the_attempt(browser, sandbox, form, expected_state):
    attempt = browser.pay(CHALLENGE_CARD).json

    sandbox.http.post(attempt["challengeUrl"], data=form)

    assert browser.post_action(attempt, "refresh").json["state"] == expected_state


def test_challenge_is_in_the_payers_language(browser, sandbox):
    attempt = browser.post_attempt(browser.build_body(CHALLENGE_CARD), query="lang=ar").json

    assert "أكّد عملية الدفع" in sandbox.http.get(attempt["challengeUrl"]).text


def test_card_fields_need_the_publishable_key(sandbox):
    response = sandbox.http.get("/card-fields", params={"key": "wrong", "origin": sandbox.url})

    assert response.status_code == 401
