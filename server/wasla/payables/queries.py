from typing import TypeVar

from sqlalchemy import Select, select, text

from wasla.payables.models import Payable, PayableType
from wasla.team.models import Member
from wasla.team.permissions import Permission, build_scope_condition, list_permissions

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
