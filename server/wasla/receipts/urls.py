"""The receipt page's URL: the transaction id with its signature, so nothing is stored for it."""

import hashlib
from uuid import UUID

from flask import current_app
from itsdangerous import BadSignature, Signer

from wasla.database import db
from wasla.payments.models import Transaction


def build_signer() -> Signer:
    secret_key = current_app.config["SECRET_KEY"]
    return Signer(secret_key, salt="receipt", digest_method=hashlib.sha256)


def build_receipt_url(transaction: Transaction) -> str:
    token = build_signer().sign(transaction.id.hex).decode()
    return f"{current_app.config['PUBLIC_URL']}/r/{token}"


def find_transaction_by_receipt_token(token: str) -> Transaction | None:
    try:
        transaction_id = UUID(build_signer().unsign(token).decode())
    except BadSignature:
        return None
    return db.session.get(Transaction, transaction_id)
