from uuid import UUID, uuid4

import pytest

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8"}


@pytest.mark.parametrize("path", ["/", "/p/cut/short", "/d/cut", f"/p/x/attachments/{UUID(int=0)}"])
def test_browser_gets_a_page_for_a_broken_link(anonymous_client, path):
    response = anonymous_client.get(path, headers=BROWSER_HEADERS)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_browser_can_try_again_past_a_rate_limit(anonymous_client):
    for _index in range(31):
        response = anonymous_client.get(f"/d/{uuid4()}.pdf", headers=BROWSER_HEADERS)

    assert response.status_code == 429
    assert "Try again" in response.text


def test_error_page_has_the_security_headers(anonymous_client):
    response = anonymous_client.get("/d/cut", headers=BROWSER_HEADERS)

    assert response.headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize("accept", ["*/*", "application/json, text/plain, */*"])
def test_other_clients_get_json(anonymous_client, accept):
    response = anonymous_client.get("/d/cut", headers={"Accept": accept})

    assert response.json["code"] == "not_found"
