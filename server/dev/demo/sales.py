"""Everyday sales: keypad charges by every method, paid links, declines and refunds."""

import itertools
import random

from dev.demo.business import DemoBusiness
from dev.demo.clients import Json, MemberClient

CARD_NUMBERS = [
    *["4242424242424242", "5555555555554444"] * 4,
    *["378282246310005", "4464040000000007", "6200000000000005"],
    *["6011111111111117", "3566002020360505"],
]
DECLINED_CARD_NUMBERS = ["4000000000000002", "4000000000009995", "4000000000000069"]
# (method, currency), repeated in this order.
SALE_KINDS = [
    ("qr", "AED"),
    ("link", "AED"),
    ("tap", "USD"),
    ("keyed", "AED"),
    ("wallet", "AED"),
    ("scanned", "AED"),
    ("qr", "SAR"),
    ("link", "AED"),
    ("keyed", "EUR"),
    ("qr", "AED"),
    ("wallet", "AED"),
    ("link", "AED"),
    ("scanned", "GBP"),
]
BOUQUETS = {
    "Peony bouquet": 32000,
    "Orchid box": 18000,
    "Two dozen red roses": 42000,
    "Spring tulips": 9500,
    "Newborn basket": 27500,
    "باقة ورد جوري": 24000,
}
NOTES = ["Leave with reception before 5 PM.", "Card reads: Happy birthday, Mama!", "Bay 3 pickup"]
# Every nth sale has the property.
DECLINE_PERIOD = 12
REFUND_PERIOD = 19
NOTE_PERIOD = 5


class SalesGenerator:
    def __init__(self, business: DemoBusiness, random_source: random.Random) -> None:
        self.business = business
        self.random_source = random_source
        self.sale_numbers = itertools.count(1)

    def create_sale(self) -> None:
        business, choose = self.business, self.random_source.choice
        number = next(self.sale_numbers)
        method, currency = SALE_KINDS[number % len(SALE_KINDS)]
        member = choose([business.owner, business.manager, business.staff])
        store_id = business.store_ids[0] if member is business.staff else choose(business.store_ids)
        fields = {"currency": currency, "storeId": store_id, "taxPct": "5"}
        is_declined = number % DECLINE_PERIOD == 0
        card_number = choose(DECLINED_CARD_NUMBERS if is_declined else CARD_NUMBERS)

        if method == "link":
            transaction_id = self.pay_new_link(member, fields, card_number)
        else:
            transaction_id = self.pay_new_charge(member, fields, method, card_number)
        if number % NOTE_PERIOD == 0:
            member.post(f"/transactions/{transaction_id}/notes", {"body": choose(NOTES)})
        if number % REFUND_PERIOD == 0 and not is_declined:
            refund = {"reason": "returned", "amountMinor": 2000 if number % 2 else None}
            business.manager.post(f"/transactions/{transaction_id}/refunds", refund)

    def choose_payer(self) -> Json:
        person = self.random_source.choice(self.business.people)
        return {"payer_name": person["name"], "payer_email": person["email"]}

    def pay_new_link(self, member: MemberClient, fields: Json, card_number: str) -> str:
        title, unit_minor = self.random_source.choice(list(BOUQUETS.items()))
        items = [
            {"name": title, "qty": 1, "unitMinor": unit_minor},
            {"name": "Delivery", "qty": 1, "unitMinor": 3000},
        ]
        link = member.post(
            "/links", {**fields, "title": title, "items": items, "tipsEnabled": True}
        )
        tip_minor = self.random_source.choice([0, 0, 1000, 2000])
        return self.business.payer.pay_on_page(
            link, card_number, tip_minor=tip_minor, **self.choose_payer()
        )

    def pay_new_charge(
        self, member: MemberClient, fields: Json, method: str, card_number: str
    ) -> str:
        business, choose = self.business, self.random_source.choice
        step_minor = 1000 if fields["currency"] in ("AED", "SAR") else 500
        body = {**fields, "amountMinor": self.random_source.randint(6, 48) * step_minor}
        if method in ("qr", "wallet"):
            charge = member.post("/charges", {**body, "method": "qr"})
            wallet = choose(["apple_pay", "google_pay"]) if method == "wallet" else None
            return business.payer.pay_on_page(charge, card_number, wallet, **self.choose_payer())
        if member is not business.staff:
            body["customerId"] = choose(business.people)["id"]
        body.update(
            method=method,
            tipMinor=choose([0, 0, step_minor]),
            paymentToken=business.payer.create_token(card_number),
        )
        return member.post("/charges", body)["transaction"]["id"]
