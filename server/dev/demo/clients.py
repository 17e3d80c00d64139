"""Drives the app in this process, as a team member and as a paying customer."""

import re
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from flask import Flask

from dev.sandbox import cards
from wasla.auth.tokens import encode_access_token
from wasla.checkout.service import choose_method, mark_opened
from wasla.database import db
from wasla.idempotency import IdempotentRequest
from wasla.mail.smtp import mail
from wasla.payables.models import Payable
from wasla.payments import attempts

Json = dict[str, Any]


class MemberClient:
    """An API client that signs in as `email` by the emailed code."""

    def __init__(self, app: Flask, email: str) -> None:
        self.app = app
        self.user_id: UUID | None = None
        with mail.record_messages() as messages:
            self.post("/auth/request-code", {"email": email})
        code = re.search(r"\d{6}", messages[0].subject)[0]
        tokens = self.post("/auth/verify", {"email": email, "code": code})
        authorization = {"Authorization": f"Bearer {tokens['accessToken']}"}
        self.user_id = UUID(app.test_client().get("/me", headers=authorization).json["userId"])

    def send_request(self, method: str, path: str, **options: Any) -> Json:
        headers = {"Idempotency-Key": str(uuid4())}
        if self.user_id:
            # The clock jumps by hours, so each request needs a new token.
            with self.app.app_context():
                headers["Authorization"] = f"Bearer {encode_access_token(self.user_id)}"
        response = self.app.test_client().open(path, method=method, headers=headers, **options)
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.get_json(silent=True) or {}

    def post(self, path: str, body: Json | None = None) -> Json:
        return self.send_request("POST", path, json=body)


@dataclass(frozen=True)
class PayerClient:
    app: Flask
    sandbox: Flask

    def create_token(self, card_number: str, wallet: str | None = None) -> str:
        cvc = "1234" if card_number.startswith("37") else "123"
        with self.sandbox.app_context():
            return cards.create_token(cards.CardDetails(card_number, 12, 2099, cvc, wallet)).key

    def open_page(self, payable: Json) -> None:
        with self.app.app_context():
            mark_opened(db.session.get_one(Payable, UUID(payable["id"])))

    def pay_on_page(
        self, payable: Json, card_number: str, wallet: str | None = None, **details: Any
    ) -> str:
        """Return the transaction's id. `details` are AttemptDetails fields."""
        token = self.create_token(card_number, wallet)
        with self.app.app_context():
            row = db.session.get_one(Payable, UUID(payable["id"]))
            mark_opened(row)
            method = choose_method(row, is_wallet=wallet is not None)
            attempt = attempts.AttemptDetails(method=method, payment_token=token, **details)
            return str(
                attempts.pay_payable(row, attempt, IdempotentRequest(str(uuid4()), "demo")).id
            )
