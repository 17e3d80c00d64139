"""Setting the fields that links and invoices share, and creating either exactly once."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from wasla.database import db
from wasla.errors import ConflictError
from wasla.i18n import _
from wasla.merchants.queries import resolve_store_id
from wasla.payables.models import Payable
from wasla.payables.pricing import set_pricing
from wasla.payables.queries import PayableT, select_payables
from wasla.search import build_search_text
from wasla.team.models import Member


def set_document_fields(document: Payable, member: Member, body: dict[str, Any]) -> None:
    """Copy a loaded DocumentInputSchema to `document`, and calculate its totals.

    Without a `store_id`, an existing document keeps its store and a new one gets the member's
    first store. `search_text` is replaced, so append to it afterwards.
    """
    document.store_id = resolve_store_id(member, body["store_id"] or document.store_id)
    currency = body["currency"] or member.merchant.settlement_currency
    set_pricing(document, {**body, "currency": currency})
    item_names = [item["name"] for item in body["items"]]
    # One line, because the title is part of email subjects.
    document.title = " ".join(body["title"].split()) or item_names[0]
    document.note = body["note"]
    document.tips_enabled = body["tips_enabled"]
    document.shipping_required = body["shipping_required"]
    document.search_text = build_search_text(document.title, *item_names)


def find_created_document(
    member: Member, model: type[PayableT], document_id: UUID
) -> PayableT | None:
    """Return the row that `member` created with `document_id`; raise if another row has that id."""
    if db.session.scalar(select(Payable.id).where(Payable.id == document_id)) is None:
        return None
    document = db.session.scalar(
        select_payables(member, model).where(model.id == document_id, model.created_by == member.id)
    )
    if document is None:
        raise ConflictError("id_in_use", _("This draft can't be saved. Create a new one."))
    return document


def create_document_once(
    member: Member,
    model: type[PayableT],
    document_id: UUID,
    add_document: Callable[[], PayableT],
) -> PayableT:
    """Commit the rows that `add_document` adds to the session, unless `document_id` exists.

    A repeated or concurrent request with the same `document_id` gets the existing row unchanged.
    """
    if existing_document := find_created_document(member, model, document_id):
        return existing_document
    try:
        document = add_document()
        db.session.commit()
    except IntegrityError:
        db.session.rollback()
        if existing_document := find_created_document(member, model, document_id):
            return existing_document
        raise
    return document
