from uuid import UUID

from sqlalchemy import Select, select

from wasla.database import db
from wasla.errors import FieldError
from wasla.i18n import _
from wasla.merchants.models import Store
from wasla.team.models import Member


def select_stores(member: Member) -> Select[Store]:
    """The base query: the stores that `member` works in, oldest first."""
    statement = select(Store).where(Store.merchant_id == member.merchant_id)
    if not member.all_stores:
        statement = statement.where(Store.id.in_(member.store_ids))
    return statement.order_by(Store.created_at, Store.id)


def resolve_store(member: Member, store_id: UUID | None) -> Store:
    """Return the member's store `store_id`, or their first store when it is None."""
    statement = select_stores(member).limit(1)
    store = db.session.scalar(statement.where(Store.id == store_id) if store_id else statement)
    if store is None:
        raise FieldError("storeId", _("Choose one of your stores."))
    return store
