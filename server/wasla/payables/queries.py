import re
from typing import TypeVar

from sqlalchemy import Select, select, text

from wasla.database import db
from wasla.errors import NotFoundError
from wasla.payables.models import Payable, PayableType
from wasla.team.models import Member
from wasla.team.permissions import Permission, build_scope_condition, list_permissions

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]+")

PayableT = TypeVar("PayableT", bound=Payable)
# SQLite uses a partial index only when the query repeats its condition literally.
IS_LISTED = text("payables.is_listed")


def select_payables(member: Member, model: type[PayableT]) -> Select[PayableT]:
    """The base query: the rows of `model`, Payable or a subclass, that `member` may see."""
    statement = select(model).where(
        build_scope_condition(member, model.merchant_id, model.store_id, model.created_by)
    )
    if Permission.INVOICES not in list_permissions(member):
        statement = statement.where(model.type != PayableType.INVOICE)
    return statement


def find_payable_by_token(token: str) -> Payable | None:
    if not TOKEN_PATTERN.fullmatch(token):  # PostgreSQL refuses NUL in a parameter.
        return None
    return db.session.scalar(select(Payable).filter_by(token=token))


def fetch_payable_by_token(token: str) -> Payable:
    payable = find_payable_by_token(token)
    if payable is None:
        raise NotFoundError
    return payable
