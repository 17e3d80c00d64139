from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.exc import IntegrityError

from wasla.database import db
from wasla.errors import ConflictError
from wasla.i18n import _
from wasla.notes.models import Note
from wasla.notes.queries import select_notes
from wasla.search import build_search_text
from wasla.team.models import Member


def add_note(
    author: Member, body: str, payable_id: UUID, transaction_id: UUID | None = None
) -> Note:
    """Add a note to the caller's transaction. `body` comes from a NoteText field."""
    note = Note(
        merchant_id=author.merchant_id,
        payable_id=payable_id,
        transaction_id=transaction_id,
        author=author,
        body=body,
        search_text=build_search_text(body),
    )
    db.session.add(note)
    return note


def append_note(
    author: Member, body: dict[str, Any], payable_id: UUID, transaction_id: UUID | None = None
) -> Note:
    """Commit a note from a loaded NoteCreateSchema.

    Notes cannot be deleted, so a request that repeats an `id` returns the existing note.
    """
    note_id = body["id"] or uuid4()
    same_note = select_notes(payable_id, transaction_id).filter_by(
        id=note_id, author_id=author.id, body=body["body"]
    )
    note = add_note(author, body["body"], payable_id, transaction_id)
    note.id = note_id
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        if existing_note := db.session.scalar(same_note):
            return existing_note
        raise ConflictError("id_in_use", _("This note can't be saved. Try again.")) from error
    return note
