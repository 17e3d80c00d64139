"""Access tokens (JWT) and rotating refresh tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt
from flask import current_app
from sqlalchemy import ColumnElement, delete, or_, update

from wasla.auth.models import AuthSession
from wasla.clock import get_utc_now
from wasla.database import db
from wasla.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=60)


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(current_app.config["SECRET_KEY"], "HS256")


def encode_access_token(user_id: UUID) -> str:
    claims = {"sub": str(user_id), "exp": get_utc_now() + ACCESS_TOKEN_LIFETIME}
    return jwt.encode(claims, load_signing_key(), "HS256")


def decode_access_token(access_token: str) -> UUID:
    """Return the user id in `access_token`."""
    try:
        return UUID(jwt.decode(access_token, load_signing_key(), ["HS256"])["sub"])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error


def hash_refresh_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()


def match_token_hash(token_hash: str) -> ColumnElement[bool]:
    return or_(
        AuthSession.refresh_token_hash == token_hash, AuthSession.previous_token_hash == token_hash
    )


def create_session(user_id: UUID) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    db.session.add(
        AuthSession(
            user_id=user_id,
            refresh_token_hash=hash_refresh_token(refresh_token),
            expires_at=get_utc_now() + REFRESH_TOKEN_LIFETIME,
        )
    )
    db.session.commit()
    return TokenPair(encode_access_token(user_id), refresh_token)


def rotate_session(refresh_token: str) -> TokenPair:
    token_hash = hash_refresh_token(refresh_token)
    next_refresh_token = secrets.token_urlsafe(32)
    user_id = db.session.scalar(
        update(AuthSession)
        .where(match_token_hash(token_hash), AuthSession.expires_at > get_utc_now())
        .values(
            refresh_token_hash=hash_refresh_token(next_refresh_token),
            previous_token_hash=token_hash,
            expires_at=get_utc_now() + REFRESH_TOKEN_LIFETIME,
        )
        .returning(AuthSession.user_id)
    )
    db.session.commit()
    if user_id is None:
        raise UnauthorizedError
    return TokenPair(encode_access_token(user_id), next_refresh_token)


def revoke_session(refresh_token: str) -> None:
    db.session.execute(
        delete(AuthSession).where(match_token_hash(hash_refresh_token(refresh_token)))
    )
    db.session.commit()
