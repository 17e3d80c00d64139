"""Request bodies and steps that the link tests share."""

from wasla.merchants.onboarding import sync_processor_account

MINIMAL_LINK = {"items": [{"name": "Peony stems", "unitMinor": 5000}]}
BOUQUET_LINK = {
    "title": "Peony bouquet",
    "items": [
        {"name": "Peony stems", "qty": 2, "unitMinor": 5000},
        {"name": "Gift wrap", "qty": 1, "unitMinor": 2000},
    ],
    "discountType": "pct",
    "discountValue": "10",
    "taxPct": "5",
}
RACE_COUNT = 10


def list_link_ids(client):
    return [row["id"] for row in client.get("/links").json["items"]]


def get_error(response):
    return response.status_code, response.json["code"]


def restrict_account(sandbox, merchant):
    sandbox.set_account_status(merchant.processor_account_id, "restricted")
    sync_processor_account(merchant)
