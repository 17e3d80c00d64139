from sqlalchemy import select

from wasla.database import db, lock_row
from wasla.errors import FieldError, ForbiddenError
from wasla.i18n import _
from wasla.merchants.models import Store
from wasla.team.models import Member


def create_store(actor: Member, name: str) -> Store:
    """A new store would be outside the scope of a manager who is limited to stores."""
    if not actor.all_stores:
        raise ForbiddenError(message=_("Only someone who manages all stores can add one."))
    return save_store(actor, Store(merchant_id=actor.merchant_id), name)


def save_store(actor: Member, store: Store, name: str) -> Store:
    """Names are unique, ignoring case, because pickers and reports show nothing else."""
    lock_row(actor.merchant)
    for other_store in db.session.scalars(select(Store).filter_by(merchant_id=actor.merchant_id)):
        if other_store is not store and other_store.name.casefold() == name.casefold():
            raise FieldError("name", _("Another store already has this name."), "duplicate_name")
    store.name = name
    db.session.add(store)
    db.session.commit()
    return store
