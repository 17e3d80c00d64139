"""The Idempotency-Key header. The key is stored on the row that the request creates."""

import hashlib
import json
from dataclasses import dataclass
from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from flask import request
from sqlalchemy import Executable, Index, bindparam, select
from sqlalchemy.orm import Mapped

from wasla.database import MerchantEntity, build_partial_index, db
from wasla.errors import ApiError, UnprocessableError
from wasla.i18n import _

MAX_KEY_LENGTH = 255

# For `@blueprint.doc(parameters=[IDEMPOTENCY_KEY_PARAMETER])`.
IDEMPOTENCY_KEY_PARAMETER = {
    "name": "Idempotency-Key",
    "in": "header",
    "required": True,
    "schema": {"type": "string", "minLength": 1, "maxLength": MAX_KEY_LENGTH},
}


@dataclass(frozen=True)
class IdempotentRequest:
    idempotency_key: str
    request_hash: str


class IdempotentEntity(MerchantEntity):
    """Subclasses list `build_idempotency_index` in their table arguments."""

    __abstract__ = True

    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str | None]


def build_idempotency_index(table_name: str) -> Index:
    return build_partial_index(
        f"uq_{table_name}_idempotency_key",
        "merchant_id",
        "idempotency_key",
        where="idempotency_key IS NOT NULL",
        unique=True,
    )


IdempotentEntityT = TypeVar("IdempotentEntityT", bound=IdempotentEntity)


def read_idempotent_request(body: dict[str, Any]) -> IdempotentRequest:
    """Return the current request's key, with a hash of its path and its loaded `body`."""
    key = request.headers.get("Idempotency-Key", "")
    if not 0 < len(key) <= MAX_KEY_LENGTH or not key.isprintable():
        message = _("Send an Idempotency-Key header of up to 255 characters.")
        raise ApiError("idempotency_key_required", message)
    canonical_request = json.dumps([request.path, body], sort_keys=True, default=str)
    return IdempotentRequest(key, hashlib.sha256(canonical_request.encode()).hexdigest())


@cache
def build_replay_query(model: type[IdempotentEntity]) -> Executable:
    return select(model).where(
        model.merchant_id == bindparam("merchant_id"), model.idempotency_key == bindparam("key")
    )


def find_replayed_row(
    model: type[IdempotentEntityT], merchant_id: UUID, idempotent_request: IdempotentRequest
) -> IdempotentEntityT | None:
    """Return the row that an earlier request with the same key created, if any."""
    parameters = {"merchant_id": merchant_id, "key": idempotent_request.idempotency_key}
    row: IdempotentEntityT | None = db.session.scalar(build_replay_query(model), parameters)
    if row is not None and row.request_hash != idempotent_request.request_hash:
        message = _("This Idempotency-Key was already used for a different request.")
        raise UnprocessableError("idempotency_key_reused", message)
    return row
