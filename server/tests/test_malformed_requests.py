import base64
import json
from uuid import uuid4

import pytest

from tests.support.factories import create_link

BODIES = {"nesting": "[" * 100_000, "integer": "1" * 5000, "truncated": '{"currency": '}


@pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
def test_unreadable_json_is_400(client, body):
    assert client.post("/quotes", data=body, content_type="application/json").status_code == 400


@pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
def test_unreadable_json_on_the_payment_page_is_400(anonymous_client, body, owner):
    path = f"/p/{create_link(owner).token}"
    anonymous_client.get(path)

    response = anonymous_client.post(f"{path}/attempts", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


@pytest.mark.parametrize("sort_value", ["0001-01-01T00:00:00+14:00", "yesterday", 5])
def test_altered_cursor_is_422(client, sort_value):
    cursor = base64.urlsafe_b64encode(json.dumps([sort_value, str(uuid4())]).encode()).decode()

    assert client.get("/transactions", query_string={"cursor": cursor}).status_code == 422
