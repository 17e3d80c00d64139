import json
from pathlib import Path

import pytest

from dev.sandbox.rates import RATES_PER_USD

QUOTES = json.loads((Path(__file__).parent.parent / "quotes.json").read_text())


def post_quote(client, unit_minor=10000, **fields):
    body = {"currency": "AED", "items": [{"name": "Item", "unitMinor": unit_minor}], **fields}
    return client.post("/quotes", json=body)


def test_sandbox_rates_are_those_of_the_cases():
    rates = QUOTES["ratesPerUsd"]

    assert {code: str(RATES_PER_USD[code]) for code in rates} == rates


@pytest.mark.parametrize("case", QUOTES["cases"], ids=lambda case: case["name"])
def test_quote_has_the_known_result(client, case):
    quote = client.post("/quotes", json=case["request"]).json

    assert {name: quote[name] for name in case["expected"]} == case["expected"]


def test_foreign_total_is_converted_to_the_settlement_currency(client):
    assert post_quote(client, currency="USD").json["indicativeAmountMinor"] == 36725


def test_full_discount_gives_a_total_of_exactly_zero(client):
    quote = post_quote(client, 3333, discountType="pct", discountValue="100", taxPct="5").json

    assert quote["amountMinor"] == 0


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"discountType": "fixed", "discountValue": "10001"}, "discountValue"),
        ({"discountType": "fixed", "discountValue": "0.5"}, "discountValue"),
        ({"discountType": "pct", "discountValue": "100.01"}, "discountValue"),
        ({"taxPct": 5.0}, "taxPct"),
        ({"taxPct": "NaN"}, "taxPct"),
        ({"tipMinor": 1.5}, "tipMinor"),
        ({"currency": "XXX"}, "currency"),
        ({"items": [{"name": " ", "unitMinor": 1}]}, "items.0.name"),
    ],
)
def test_invalid_value_is_reported_beside_its_field(client, fields, expected_field):
    response = post_quote(client, **fields)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_error_message_is_in_the_request_language(client):
    response = client.post("/quotes", json={}, headers={"Accept-Language": "ar"})

    assert response.json["fields"]["currency"] == "هذا الحقل مطلوب."


def test_more_than_135_currencies_are_served_with_iso_exponents(client):
    exponents = {item["code"]: item["exponent"] for item in client.get("/currencies").json["items"]}

    assert len(exponents) > 135
    assert [exponents[code] for code in ("JPY", "IDR", "HUF", "IQD")] == [0, 2, 2, 3]
