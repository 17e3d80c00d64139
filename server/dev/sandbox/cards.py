"""Tokenization. The card number decides the outcome; any other valid number succeeds."""

import re
import secrets
from datetime import timedelta

import msgspec

from dev.sandbox.records import TokenRecord
from dev.sandbox.store import open_store
from wasla.clock import get_utc_now
from wasla.gateway.interface import GatewayRejectedError
from wasla.text import normalize_digits, passes_luhn_check

TOKEN_LIFETIME = timedelta(minutes=15)
OUTCOMES = {
    "4000000000003220": "requires_auth",
    "4000000000000002": "card_declined",
    "4000000000009995": "insufficient_funds",
    "4000000000000069": "expired_card",
    "4000000000000127": "incorrect_cvc",
}
BRAND_PREFIXES = {
    "mada": "446404",
    "visa": "4",
    "mastercard": "5[1-5]|2[2-7]",
    "amex": "3[47]",
    "discover": "6011|64[4-9]|65",
    "jcb": "35",
    "unionpay": "62|81",
}


class CardDetails(msgspec.Struct):
    number: str
    expiry_month: int
    expiry_year: int
    cvc: str
    wallet: str | None = None


def create_token(card: CardDetails) -> TokenRecord:
    number = normalize_digits(card.number).replace(" ", "")
    if not re.fullmatch("[0-9]{13,19}", number) or not passes_luhn_check(number):
        raise GatewayRejectedError("invalid_number")
    brands = [brand for brand, prefix in BRAND_PREFIXES.items() if re.match(prefix, number)]
    if not brands:
        raise GatewayRejectedError("unsupported_card")
    today = get_utc_now()
    is_expired = (card.expiry_year, card.expiry_month) < (today.year, today.month)
    if is_expired or not 1 <= card.expiry_month <= 12:
        raise GatewayRejectedError("invalid_expiry")
    if not card.cvc.isdecimal() or len(card.cvc) != (4 if brands[0] == "amex" else 3):
        raise GatewayRejectedError("invalid_cvc")

    token = TokenRecord(
        key=f"tok_{secrets.token_urlsafe(16)}",
        brand=brands[0],
        last4=number[-4:],
        wallet=card.wallet,
        expires_at=get_utc_now() + TOKEN_LIFETIME,
        outcome=OUTCOMES.get(number, "succeeded"),
    )
    with open_store() as store:
        store.save_record(token)
    return token
