"""The production entry under gunicorn, with a real Celery worker and beat."""

import json
import os

import httpx
import pytest

from tests.support.production_stack import ProductionStack, create_database, wait_until

pytestmark = pytest.mark.xdist_group("production_entry")


@pytest.fixture(scope="module")
def stack(tmp_path_factory):
    directory = tmp_path_factory.mktemp("production")
    with (
        create_database(directory, os.environ.get("TEST_DATABASE_URL")) as database_url,
        ProductionStack(
            directory, database_url, uses_redis=False, TRUSTED_PROXY_COUNT="1"
        ) as stack,
    ):
        stack.start("sandbox", "api0", "worker")
        yield stack


@pytest.fixture(scope="module")
def owner_client(stack):
    return stack.create_owner()


def find_log_entry(stack, request_id):
    lines = [line for line in stack.read_log("api0").splitlines() if request_id in line]
    return json.loads(lines[0])


def test_worker_delivers_an_email_that_a_request_committed(stack, owner_client):
    body = {"amountMinor": 500, "currency": "AED", "method": "keyed"}
    charge = owner_client.post(
        "/charges",
        json={**body, "paymentToken": stack.sandbox.create_token()},
        headers={"Idempotency-Key": "key"},
    ).json()
    receipts_path = f"/transactions/{charge['transaction']['id']}/receipts"
    owner_client.post(receipts_path, json={"toEmail": "layla@example.com"})

    stack.start_process("beat")

    [message] = wait_until(lambda: stack.inbox.list_messages("layla@example.com"))
    assert "Bloom & Bay" in message["Subject"]


def test_log_line_has_the_request_id_and_the_route_pattern(stack):
    response = httpx.get(f"{stack.api_urls[0]}/p/secret-token")

    entry = find_log_entry(stack, response.headers["X-Request-Id"])

    assert (entry["route"], entry["status"]) == ("/p/<token>", 404)
    assert "secret-token" not in stack.read_log("api0")


def test_log_holds_no_token_or_email(stack, owner_client):
    owner_client.get("/me")

    log = stack.read_log("api0")

    assert owner_client.headers["Authorization"].split()[1] not in log
    assert "owner@example.com" not in log


def test_client_address_is_the_one_that_the_trusted_proxy_added(stack):
    headers = {"X-Forwarded-For": "127.0.0.7, 127.0.0.9"}
    response = httpx.get(f"{stack.api_urls[0]}/healthz", headers=headers)

    entry = find_log_entry(stack, response.headers["X-Request-Id"])

    assert entry["client_address"] == "127.0.0.9"
