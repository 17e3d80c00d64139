from datetime import timedelta

import pytest
from sqlalchemy import func, select

from tests.support.factories import create_user
from tests.support.sandbox import post_webhook
from tests.support.tasks import run_task
from wasla.auth.models import AuthSession, OneTimeCode
from wasla.auth.tokens import create_session
from wasla.config import REQUIRED_VARIABLES, ConfigurationError, load_config
from wasla.database import db
from wasla.operations import health_pages
from wasla.operations.tasks import delete_expired_rows
from wasla.webhooks.models import WebhookEvent


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(environment, name):
    with pytest.raises(ConfigurationError, match=name):
        load_config({**environment, name: ""})


def test_short_secret_key_is_refused(environment):
    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        load_config({**environment, "SECRET_KEY": "secret"})


def test_instance_is_not_ready_before_its_migrations(anonymous_client, monkeypatch):
    monkeypatch.setattr(health_pages, "get_head_revision", lambda: "next")

    assert anonymous_client.get("/readyz").status_code == 503


def test_api_response_is_neither_cached_nor_framed(client):
    headers = client.get("/me").headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Content-Security-Policy"] == "frame-ancestors 'none'"


def test_oversized_json_is_refused_with_the_limit(client):
    response = client.post("/quotes", json={"currency": "x" * 300_000})

    assert (response.status_code, response.json["message"]) == (
        413,
        "That is over the limit of 256 KB.",
    )


@pytest.mark.parametrize(("age_days", "expected_count"), [(0, 1), (61, 0)])
def test_only_expired_codes_sessions_and_events_are_deleted(
    anonymous_client, clock, age_days, expected_count
):
    anonymous_client.post("/auth/request-code", json={"email": "new@example.com"})
    create_session(create_user().id)
    post_webhook(anonymous_client, "account.updated", {"id": "acct_unknown", "status": "enabled"})
    clock.shift(timedelta(days=age_days))

    run_task(delete_expired_rows)

    for model in (OneTimeCode, AuthSession, WebhookEvent):
        assert db.session.scalar(select(func.count()).select_from(model)) == expected_count
