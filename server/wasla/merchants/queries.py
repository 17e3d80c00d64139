from uuid import UUID

from sqlalchemy import Select, bindparam, select

from wasla.database import db
from wasla.errors import FieldError
from wasla.i18n import _
from wasla.merchants.models import Store
from wasla.team.models import Member

SELECT_STORE_IDS = (
    select(Store.id)
    .where(Store.merchant_id == bindparam("id"))
    .order_by(Store.created_at, Store.id)
)


def select_stores(member: Member) -> Select[Store]:
    """The base query: the stores that `member` works in, oldest first."""
    statement = select(Store).where(Store.merchant_id == member.merchant_id)
    if not member.all_stores:
        statement = statement.where(Store.id.in_(member.store_ids))
    return statement.order_by(Store.created_at, Store.id)


def resolve_store_id(member: Member, store_id: UUID | None) -> UUID:
    """Return `store_id` if the member works there; None selects their first store."""
    store_ids = db.session.connection().scalars(SELECT_STORE_IDS, {"id": member.merchant_id}).all()
    for candidate_id in store_ids:
        if store_id in (None, candidate_id) and (
            member.all_stores or candidate_id in member.store_ids
        ):
            return candidate_id
    raise FieldError("storeId", _("Choose one of your stores."))
