"""Clients that behave like the app and the payment page: they repeat a request with its key."""

import random
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from uuid import uuid4

import httpx

from tests.support.sandbox import CHALLENGE_CARD, DECLINED_CARD, VISA

REQUEST_DEADLINE_SECONDS = 180
SALE_KIND_WEIGHTS = {"keyed": 45, "abandoned": 5, "declined": 8, "challenge": 12, "link": 30}

# Shared, because creating a transport loads the certificate store.
transport = httpx.HTTPTransport(limits=httpx.Limits(max_connections=None))


@dataclass
class Sale:
    """Every sale has its own amount, which identifies its payments in the processor's ledger."""

    kind: str
    amount_minor: int
    currency: str
    is_refunded: bool
    passes_challenge: bool
    # The final state that a client was told, and the refunds that the API accepted.
    reported_state: str | None = None
    transaction_id: str | None = None
    accepted_refunds_minor: list[int] = field(default_factory=list)
    retry_count: int = 0


def plan_sales(count, seed):
    generator = random.Random(seed)
    kinds = generator.choices(list(SALE_KIND_WEIGHTS), SALE_KIND_WEIGHTS.values(), k=count)
    return [
        Sale(
            kind=kind,
            amount_minor=10_000 + index,
            currency=generator.choice(["AED", "AED", "USD", "SAR", "KWD", "JPY"]),
            is_refunded=generator.random() < 0.3,
            passes_challenge=generator.random() < 0.7,
        )
        for index, kind in enumerate(kinds)
    ]


class RetryingClient:
    def __init__(self, stack, sale, headers):
        self.api_urls = stack.api_urls
        self.sale = sale
        self.http = httpx.Client(transport=transport, headers=headers, timeout=15)

    def send_once(self, method, path, body, key, api_index):
        """Return the response, or None when the outcome is unknown."""
        url = self.api_urls[api_index % len(self.api_urls)] + path
        try:
            response = self.http.request(method, url, json=body, headers={"Idempotency-Key": key})
        except httpx.TransportError:
            return None
        is_in_progress = response.status_code == 409 and "request_in_progress" in response.text
        return None if response.is_server_error or is_in_progress else response

    def send(self, method, path, body=None, is_final=lambda _body: True):
        """Repeat the request, alternating between instances, until it has a final answer."""
        key, deadline = str(uuid4()), time.monotonic() + REQUEST_DEADLINE_SECONDS
        api_index = self.sale.amount_minor
        while time.monotonic() < deadline:
            response = self.send_once(method, path, body, key, api_index)
            if response is not None and (
                method == "GET" or response.is_error or is_final(response.json())
            ):
                return response
            api_index += 1
            self.sale.retry_count += 1
            time.sleep(0.5)
        raise TimeoutError(f"{method} {path} had no final answer in {REQUEST_DEADLINE_SECONDS} s")


def build_charge_body(stack, sale):
    card_number = {"declined": DECLINED_CARD, "challenge": CHALLENGE_CARD}.get(sale.kind, VISA)
    return {
        "amountMinor": sale.amount_minor,
        "currency": sale.currency,
        "method": "keyed",
        "paymentToken": stack.sandbox.create_token(card_number),
    }


def has_processor_answer(charge):
    return charge["transaction"]["state"] != "pending"


def take_keyed_payment(stack, merchant, sale):
    response = merchant.send(
        "POST", "/charges", build_charge_body(stack, sale), has_processor_answer
    )
    charge = response.raise_for_status().json()
    if charge["transaction"]["state"] == "requires_auth":
        if sale.passes_challenge:
            stack.sandbox.finish_challenge(charge["transaction"]["id"], is_authenticated=True)
        action = "confirm" if sale.passes_challenge else "cancel-attempt"
        charge = (
            merchant.send("POST", f"/charges/{charge['id']}/{action}").raise_for_status().json()
        )
    return charge["transaction"]


def take_link_payment(stack, merchant, sale):
    """Two payers pay one single-use link at the same time."""
    items = [{"name": "Item", "unitMinor": sale.amount_minor}]
    link_body = {"id": str(uuid4()), "currency": sale.currency, "items": items}
    link = merchant.send("POST", "/links", link_body).raise_for_status().json()
    path = httpx.URL(link["url"]).path

    def pay_as_payer(payer_index):
        # Its own address, in the range for documentation, keeps it under the attempt limit.
        address = f"2001:db8::{sale.amount_minor % 0x10000:x}:{payer_index}"
        payer = RetryingClient(stack, sale, {"X-Forwarded-For": address})
        payer.send("GET", path)
        body = {
            "paymentToken": stack.sandbox.create_token(),
            "displayedAmountMinor": sale.amount_minor,
            "displayedCurrency": sale.currency,
            "email": f"payer-{sale.amount_minor}-{payer_index}@example.com",
        }
        return payer.send(
            "POST", f"{path}/attempts", body, lambda attempt: attempt["state"] != "pending"
        )

    with ThreadPoolExecutor(2) as pool:
        attempts = [
            response.json() for response in pool.map(pay_as_payer, (0, 1)) if response.is_success
        ]
    return max(attempts, key=lambda attempt: attempt["state"] == "succeeded")


def refund_twice(merchant, sale):
    """Request two refunds at the same time, which for half of the sales exceed the payment."""
    amount_minor = sale.amount_minor * (6 if sale.amount_minor % 2 else 4) // 10
    path, body = f"/transactions/{sale.transaction_id}/refunds", {"amountMinor": amount_minor}
    with ThreadPoolExecutor(2) as pool:
        responses = list(pool.map(lambda _index: merchant.send("POST", path, body), (0, 1)))
    sale.accepted_refunds_minor = [amount_minor for response in responses if response.is_success]


def run_sale(stack, authorization, sale):
    merchant = RetryingClient(stack, sale, {"Authorization": authorization})
    if sale.kind == "abandoned":  # The phone sends once and never comes back.
        merchant.send_once("POST", "/charges", build_charge_body(stack, sale), str(uuid4()), 0)
        return
    take_payment = take_link_payment if sale.kind == "link" else take_keyed_payment
    transaction = take_payment(stack, merchant, sale)
    sale.reported_state, sale.transaction_id = transaction["state"], transaction["id"]
    if sale.is_refunded and sale.reported_state == "succeeded":
        refund_twice(merchant, sale)
