"""A client for the sandbox processor's tokenization and control routes."""

import json
from uuid import uuid4

import httpx

from dev.sandbox.events import sign_event
from dev.settings import PROCESSOR_PUBLISHABLE_KEY

VISA = "4242424242424242"
CHALLENGE_CARD = "4000000000003220"
DECLINED_CARD = "4000000000000002"


class SandboxClient:
    """No background loop runs in tests: webhooks and network costs move only when asked."""

    def __init__(self, url):
        self.url = url
        self.http = httpx.Client(base_url=url, timeout=30)

    def create_token(self, number=VISA, wallet=None):
        cvc = "1234" if number.startswith(("34", "37")) else "123"
        card = {"number": number, "expiry_month": 12, "expiry_year": 2099, "cvc": cvc}
        headers = {"Authorization": f"Bearer {PROCESSOR_PUBLISHABLE_KEY}"}
        response = self.http.post("/v1/tokens", json={**card, "wallet": wallet}, headers=headers)
        return response.raise_for_status().json()["token"]

    def set_faults(self, **faults):
        self.http.put("/sandbox/faults", json=faults).raise_for_status()

    def set_account_status(self, account_id, status):
        path = f"/sandbox/accounts/{account_id}/status"
        self.http.put(path, json={"status": status}).raise_for_status()

    def finish_challenge(self, transaction_id, *, is_authenticated):
        path = f"/sandbox/challenges/{transaction_id}"
        self.http.post(path, json={"is_authenticated": is_authenticated}).raise_for_status()

    def settle_payments(self):
        self.http.post("/sandbox/settle").raise_for_status()

    def deliver_webhooks(self):
        self.http.post("/sandbox/deliver-webhooks").raise_for_status()

    def get_ledger(self):
        return self.http.get("/sandbox/ledger").json()

    def list_captured_payments(self):
        payments = [record["payment"] for record in self.get_ledger()["payments"]]
        return [payment for payment in payments if payment["status"] == "succeeded"]


def post_webhook(client, event_type, data, event_id=None):
    """Send a signed event to the API, as the processor would."""
    body = json.dumps({"type": event_type, "data": data})
    headers = sign_event(event_id or f"evt_{uuid4().hex}", body)
    return client.post("/webhooks/payments", data=body, headers=headers)
