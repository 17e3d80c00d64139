import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.support.servers import get_html_body, get_text_body
from wasla.auth.models import AuthSession, OneTimeCode
from wasla.database import db

EMAIL = "new@example.com"


@pytest.fixture
def request_code(anonymous_client, inbox):
    def request_and_read_code(email=EMAIL):
        anonymous_client.post("/auth/request-code", json={"email": email})
        return re.search(r"\d{6}", get_text_body(inbox.messages[-1]))[0]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    return lambda code: anonymous_client.post("/auth/verify", json={"email": EMAIL, "code": code})


@pytest.fixture
def tokens(request_code, verify_code):
    return verify_code(request_code()).json


@pytest.fixture
def refresh_tokens(anonymous_client):
    return lambda token: anonymous_client.post("/auth/refresh", json={"refreshToken": token})


def get_me(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})


def test_new_user_signs_in_without_a_business(anonymous_client, tokens):
    me = get_me(anonymous_client, tokens).json

    assert (me["email"], me["member"], me["merchant"]) == (EMAIL, None, None)


def test_email_case_and_spaces_are_ignored(request_code, verify_code):
    assert verify_code(request_code(" New@Example.com ")).status_code == 200


def test_code_in_arabic_indic_digits_is_accepted(request_code, verify_code):
    code = request_code().translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(code).status_code == 200


def test_only_a_hash_of_the_code_is_stored(request_code):
    code = request_code()

    assert re.fullmatch("[0-9a-f]{64}", stored := db.session.scalar(select(OneTimeCode.code_hash)))
    assert stored != code


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_expires_after_10_minutes(clock, request_code, verify_code):
    code = request_code()
    clock.shift(timedelta(minutes=10))

    assert verify_code(code).json["code"] == "code_expired"


def test_code_stops_working_after_5_wrong_attempts(request_code, verify_code):
    code = request_code()
    assert [verify_code("wrong").json["code"] for _ in range(5)] == ["code_incorrect"] * 5

    assert verify_code(code).json["code"] == "code_expired"


def test_known_and_unknown_emails_get_the_same_response(anonymous_client, owner):
    known, unknown = (
        anonymous_client.post("/auth/request-code", json={"email": email})
        for email in (owner.email, EMAIL)
    )

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_codes_are_rate_limited_per_email(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/request-code", json={"email": email}).status_code
        for email in [EMAIL] * 11 + ["other@example.com"]
    ]

    assert statuses == [204] * 10 + [429, 204]


def test_mail_failure_is_reported(anonymous_client, inbox):
    inbox.recipient_reply = "451 Try later"

    response = anonymous_client.post("/auth/request-code", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_code_email_follows_the_request_language(anonymous_client, inbox):
    headers = {"Accept-Language": "ar"}
    anonymous_client.post("/auth/request-code", json={"email": EMAIL}, headers=headers)

    assert 'dir="rtl"' in get_html_body(inbox.messages[0])


def test_access_token_expires(anonymous_client, clock, tokens):
    clock.shift(timedelta(minutes=16))

    assert get_me(anonymous_client, tokens).status_code == 401


def test_refresh_with_a_lost_response_can_be_retried(anonymous_client, refresh_tokens, tokens):
    refresh_tokens(tokens["refreshToken"])

    retried = refresh_tokens(tokens["refreshToken"]).json

    assert get_me(anonymous_client, retried).status_code == 200


def test_refresh_token_ends_when_its_successor_is_used(refresh_tokens, tokens):
    refresh_tokens(refresh_tokens(tokens["refreshToken"]).json["refreshToken"])

    assert refresh_tokens(tokens["refreshToken"]).status_code == 401


def test_sign_out_revokes_the_refresh_token(anonymous_client, refresh_tokens, tokens):
    anonymous_client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert refresh_tokens(tokens["refreshToken"]).status_code == 401


def test_codes_are_rate_limited_per_address(anonymous_client):
    statuses = [
        anonymous_client.post("/auth/request-code", json={"email": "invalid"}).status_code
        for _index in range(121)
    ]

    assert statuses == [422] * 120 + [429]


def test_only_a_hash_of_the_refresh_token_is_stored(tokens):
    [session_row] = db.session.execute(AuthSession.__table__.select())

    assert tokens["refreshToken"] not in str(tuple(session_row))
