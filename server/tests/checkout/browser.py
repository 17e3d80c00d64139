"""A payer's browser, which calls the payment page's endpoints as its script does."""

import html
import json
import re

from flask import current_app

from tests.support.sandbox import VISA

ADDRESS = {"country": "AE", "line1": "Villa 12, Al Wasl Road", "city": "Dubai"}


class PayerBrowser:
    """Opens the page of `payable`, which gives it a cookie of its own."""

    def __init__(self, sandbox, payable, address="127.0.0.1"):
        self.sandbox = sandbox
        self.path = f"/p/{payable.token}"
        self.displayed_total = {
            "displayedAmountMinor": payable.amount_minor,
            "displayedCurrency": payable.currency,
        }
        self.client = current_app.test_client()
        self.client.environ_base["REMOTE_ADDR"] = address
        self.read_page()

    def read_page(self, **query):
        return html.unescape(self.client.get(self.path, query_string=query).text)

    def read_settings(self):
        return json.loads(re.search("data-settings='(.*?)'", self.client.get(self.path).text)[1])

    def build_body(self, card_number=VISA, **fields):
        token = self.sandbox.create_token(card_number)
        return {"paymentToken": token, **self.displayed_total, **fields}

    def post_attempt(self, body, key=None, query=""):
        return self.client.post_with_key(f"{self.path}/attempts?{query}", body, key)

    def pay(self, card_number=VISA, **fields):
        return self.post_attempt(self.build_body(card_number, **fields))

    def post_action(self, attempt, action):
        return self.client.post(f"{self.path}/attempts/{attempt['id']}/{action}")
