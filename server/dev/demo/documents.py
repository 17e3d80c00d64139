"""Links and invoices in each state. A scenario yields the days ago at which it continues."""

from collections.abc import Iterator
from datetime import timedelta

from dev.demo.business import DemoBusiness
from dev.demo.clients import Json
from wasla.clock import get_utc_now
from wasla.merchants.models import TIME_ZONES, Country

Scenario = Iterator[int]

TIME_ZONE = TIME_ZONES[Country.AE]
CARD_NUMBER = "5555555555554444"


def build_body(title: str, *items: tuple[str, int, int], **fields: object) -> Json:
    """Each item is (name, quantity, unit price in minor units)."""
    rows = [{"name": name, "qty": qty, "unitMinor": unit_minor} for name, qty, unit_minor in items]
    return {"title": title, "items": rows, "taxPct": "5", **fields}


def create_invoice(business: DemoBusiness, company: str, body: Json, term_days: int = 14) -> Json:
    due_date = get_utc_now().astimezone(TIME_ZONE).date() + timedelta(days=term_days)
    fields = {"dueDate": due_date.isoformat(), "remindersOn": True}
    customer_id = business.companies[company]["id"]
    return business.owner.post("/invoices", {**body, **fields, "customerId": customer_id})


def send_invoice(business: DemoBusiness, company: str, body: Json, term_days: int = 14) -> Json:
    draft = create_invoice(business, company, body, term_days)
    return business.owner.post(f"/invoices/{draft['id']}/send")


def run_settled_invoices(business: DemoBusiness) -> Scenario:
    yield 27
    by_card = send_invoice(
        business, "Marina Hotel", build_body("Lobby flowers", ("Lobby arrangement", 2, 65000))
    )
    yield 24
    business.payer.pay_on_page(by_card, CARD_NUMBER)
    by_transfer = send_invoice(
        business, "Saffron Café", build_body("Table flowers", ("Bud vase", 18, 3500))
    )
    yield 18
    business.owner.post(f"/invoices/{by_transfer['id']}/mark-paid", {"method": "bank_transfer"})
    mistaken = send_invoice(
        business, "Noor Events", build_body("Stage garlands", ("Garland, per metre", 40, 9000))
    )
    yield 17
    business.owner.post(f"/invoices/{mistaken['id']}/void")


def run_open_invoices(business: DemoBusiness) -> Scenario:
    yield 17
    overdue = build_body("Stage garlands", ("Garland, per metre", 48, 2500), currency="USD")
    send_invoice(business, "Noor Events", overdue)
    yield 4
    items = [("Centrepiece", 12, 25000), ("Entrance arch", 1, 50000)]
    note = "Thank you for choosing us. Set-up starts at 3 PM."
    viewed = send_invoice(business, "Marina Hotel", build_body("Gala dinner", *items, note=note))
    yield 3
    business.payer.open_page(viewed)
    yield 1
    send_invoice(business, "Saffron Café", build_body("Terrace planters", ("Planter", 6, 22000)), 7)
    create_invoice(business, "Noor Events", build_body("Spring wedding", ("Deposit", 1, 500000)))


def run_recurring_invoice(business: DemoBusiness) -> Scenario:
    yield 16
    series = {"recurrence": "weekly", "recurrenceCount": 12}
    body = build_body("Office flowers", ("Reception arrangement", 1, 45000), **series)
    send_invoice(business, "Cedar Law Partners", body, 7)
    for days_ago in (14, 6):
        yield days_ago
        invoices = business.owner.send_request("GET", "/invoices")["items"]
        latest_child = next(item for item in invoices if item["title"] == body["title"])
        business.payer.pay_on_page(latest_child, CARD_NUMBER)


def run_workshop_link(business: DemoBusiness) -> Scenario:
    yield 12
    body = build_body(
        "Flower arranging workshop",
        ("Seat, with materials", 1, 35000),
        singleUse=False,
        note="Saturdays at 10 AM in our Jumeirah shop.",
        internalNote="The link is in our Instagram profile. 12 seats.",
    )
    link = business.manager.post("/links", body)
    for days_ago, person in zip((11, 8, 5, 2), business.people, strict=False):
        yield days_ago
        business.payer.pay_on_page(
            link, CARD_NUMBER, payer_name=person["name"], payer_email=person["email"]
        )


def run_unpaid_links(business: DemoBusiness) -> Scenario:
    yield 9
    expires_at = (get_utc_now() + timedelta(days=2)).isoformat()
    offer = build_body("Weekend tulip offer", ("Tulips", 20, 600), expiresAt=expires_at)
    business.manager.post("/links", offer)
    cancelled = business.owner.post("/links", build_body("Desk cactus", ("Cactus", 3, 4500)))
    business.owner.post(f"/links/{cancelled['id']}/void")
    yield 1
    items = [("Peony stems", 2, 5000), ("Gift wrap", 1, 2000)]
    options = {"discountType": "pct", "discountValue": "10", "tipsEnabled": True}
    business.payer.open_page(
        business.owner.post("/links", build_body("Peony bouquet", *items, **options))
    )
    roses = build_body("Birthday roses", ("Red roses", 10, 2000), shippingRequired=True)
    business.staff.post("/links", roses)


SCENARIOS = [
    run_settled_invoices,
    run_open_invoices,
    run_recurring_invoice,
    run_workshop_link,
    run_unpaid_links,
]
