from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page, PageQuerySchema, build_page_schema, fetch_one, fetch_page
from wasla.notes.models import Note
from wasla.notes.queries import select_notes
from wasla.notes.schemas import NoteCreateSchema, NoteSchema
from wasla.notes.service import append_note
from wasla.payables.models import Payable
from wasla.payables.queries import select_payables
from wasla.payments.queries import select_transactions

blueprint = Blueprint("notes", __name__)

NotePageSchema = build_page_schema(NoteSchema)


@blueprint.get("/payables/<uuid:payable_id>/notes")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotePageSchema)
def list_payable_notes(query: dict[str, Any], payable_id: UUID) -> Page[Note]:
    """List the internal notes of a link, invoice or charge, newest first."""
    payable = fetch_one(select_payables(get_current_member(), Payable), payable_id)
    return fetch_page(select_notes(payable.id), Note.created_at, query)


@blueprint.post("/payables/<uuid:payable_id>/notes")
@require_member
@blueprint.arguments(NoteCreateSchema)
@blueprint.response(201, NoteSchema)
def create_payable_note(body: dict[str, Any], payable_id: UUID) -> Note:
    """Add an internal note, which also shows on each of the payable's transactions."""
    member = get_current_member()
    payable = fetch_one(select_payables(member, Payable), payable_id)
    return append_note(member, body, payable.id)


@blueprint.get("/transactions/<uuid:transaction_id>/notes")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotePageSchema)
def list_transaction_notes(query: dict[str, Any], transaction_id: UUID) -> Page[Note]:
    """List the internal notes of a transaction and of what it paid for, newest first."""
    transaction = fetch_one(select_transactions(get_current_member()), transaction_id)
    return fetch_page(select_notes(transaction.source_id, transaction.id), Note.created_at, query)


@blueprint.post("/transactions/<uuid:transaction_id>/notes")
@require_member
@blueprint.arguments(NoteCreateSchema)
@blueprint.response(201, NoteSchema)
def create_transaction_note(body: dict[str, Any], transaction_id: UUID) -> Note:
    """Add an internal note to one transaction."""
    member = get_current_member()
    transaction = fetch_one(select_transactions(member), transaction_id)
    return append_note(member, body, transaction.source_id, transaction.id)
