from uuid import UUID

from wasla.database import db
from wasla.notes.models import Note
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
