from datetime import timedelta

from wasla.links.previews import PREVIEW_LIFETIME

LINK = {
    "title": "Peony bouquet",
    "items": [{"name": "Peony stems", "qty": 2, "unitMinor": 5000}],
    "taxPct": "5",
    "tipsEnabled": True,
}


def create_preview_url(client):
    return client.post("/link-previews", json=LINK).json["url"]


def test_preview_shows_the_unsaved_fields(client, anonymous_client):
    page = anonymous_client.get(create_preview_url(client)).text

    assert "Peony bouquet" in page
    assert "105.00" in page


def test_preview_creates_no_link(client, anonymous_client):
    anonymous_client.get(create_preview_url(client))

    assert client.get("/links").json["items"] == []


def test_preview_quotes_a_typed_tip(client, anonymous_client):
    url = create_preview_url(client).replace("?", "/tip?amount=10&")

    assert anonymous_client.get(url).json["amountMinor"] == 11500


def test_preview_without_its_query_parameter_is_not_found(client, anonymous_client):
    url = create_preview_url(client).partition("?")[0]

    assert anonymous_client.get(url).status_code == 404


def test_new_preview_replaces_the_previous_one(client, anonymous_client):
    urls = [create_preview_url(client) for _ in range(2)]

    assert [anonymous_client.get(url).status_code for url in urls] == [404, 200]


def test_preview_expires(client, anonymous_client, clock):
    url = create_preview_url(client)

    clock.shift(PREVIEW_LIFETIME + timedelta(seconds=1))

    assert anonymous_client.get(url).status_code == 404


def test_preview_of_a_zero_total_is_refused(client):
    body = {**LINK, "discountType": "pct", "discountValue": "100"}

    assert client.post("/link-previews", json=body).json["code"] == "zero_total"
