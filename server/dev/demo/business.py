"""The demo business, a florist in Dubai: its stores, team and customers."""

from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

from flask import Flask

from dev.demo.clients import Json, MemberClient, PayerClient
from dev.sandbox.connect_pages import TEST_IBANS

TEST_LOGINS = {
    "owner": "owner@example.com",
    "manager": "manager@example.com",
    "staff": "staff@example.com",
}
LOGO_PATH = Path(__file__).with_name("logo.png")
PEOPLE = [
    ("Layla Haddad", "layla.haddad@example.com", "050 123 4567", "Loves peonies. No lilies."),
    ("Omar Saleh", "omar.saleh@example.com", "+966 51 234 5678", ""),
    ("Sara Nasser", "sara.nasser@example.com", "055 234 5678", ""),
    ("فاطمة المنصوري", "fatima@example.com", "050 345 6789", "تفضّل التوصيل بعد العصر."),
    ("Priya Menon", "priya.menon@example.com", "052 456 7890", ""),
    ("James Whitfield", "james.whitfield@example.com", None, "Anniversary on 14 March."),
    ("خالد العتيبي", "khalid@example.com", "+966 55 678 9012", ""),
    ("Maria Santos", "maria.santos@example.com", "056 567 8901", ""),
    ("Yousef Karim", "yousef.karim@example.com", "054 678 9012", ""),
    ("Elena Petrova", "elena.petrova@example.com", None, ""),
]
COMPANIES = [
    ("Marina Hotel", "accounts@marina-hotel.example.com", "Dubai Marina", "100234567800003"),
    ("Noor Events", "billing@noor-events.example.com", "Al Quoz 1, Dubai", "100345678900003"),
    ("Cedar Law Partners", "office@cedar-law.example.com", "DIFC, Dubai", "100456789000003"),
    ("Saffron Café", "hello@saffron-cafe.example.com", "Al Wasl Road, Dubai", None),
]


@dataclass(frozen=True)
class DemoBusiness:
    owner: MemberClient
    manager: MemberClient
    staff: MemberClient
    payer: PayerClient
    # The staff member works in the first store only.
    store_ids: list[str]
    people: list[Json]
    companies: dict[str, Json]


def connect_processor(owner: MemberClient, sandbox: Flask, country: str) -> None:
    path = urlsplit(owner.post("/merchant/processor/connect")["url"]).path
    sandbox.test_client().post(path, data={"iban": TEST_IBANS[country], "outcome": "enabled"})
    owner.post("/merchant/processor/sync")


def create_merchant(owner: MemberClient, sandbox: Flask) -> None:
    owner.post(
        "/merchant",
        {
            "name": "Bloom & Bay",
            "country": "AE",
            "defaultTaxPct": "5",
            "taxNumber": "100123456700003",
            "storeName": "Jumeirah",
            "ownerName": "Hind Al Falasi",
        },
    )
    profile = {"address": "Shop 12, Jumeirah Beach Road\nDubai", "brandColor": "#1F5C4A"}
    owner.send_request("PATCH", "/merchant", json=profile)
    owner.send_request("PUT", "/merchant/logo", data={"file": LOGO_PATH.open("rb")})
    connect_processor(owner, sandbox, "AE")


def join_team(owner: MemberClient, role: str, name: str, access: Json) -> MemberClient:
    owner.post("/members", {"email": TEST_LOGINS[role], "name": name, "role": role, **access})
    return MemberClient(owner.app, TEST_LOGINS[role])


def create_business(app: Flask, sandbox: Flask) -> DemoBusiness:
    owner = MemberClient(app, TEST_LOGINS["owner"])
    create_merchant(owner, sandbox)
    owner.post("/stores", {"name": "Marina"})
    store_ids = [store["id"] for store in owner.send_request("GET", "/me")["stores"]]
    people = [
        owner.post("/customers", {"name": name, "email": email, "phone": phone, "notes": notes})
        for name, email, phone, notes in PEOPLE
    ]
    companies = {
        name: owner.post(
            "/customers", {"name": name, "email": email, "address": address, "taxNumber": number}
        )
        for name, email, address, number in COMPANIES
    }
    return DemoBusiness(
        owner=owner,
        manager=join_team(owner, "manager", "Rami Khoury", {"allStores": True}),
        staff=join_team(owner, "staff", "Arjun Nair", {"storeIds": store_ids[:1]}),
        payer=PayerClient(app, sandbox),
        store_ids=store_ids,
        people=people,
        companies=companies,
    )
