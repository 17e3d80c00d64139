from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import joinedload

from wasla.notes.models import Note


def select_notes(payable_id: UUID, transaction_id: UUID | None = None) -> Select[Note]:
    """The payable's own notes, with those of its transaction `transaction_id`.

    A note has the scope of its record, so fetch that record through its base query first.
    """
    return (
        select(Note)
        .where(
            Note.payable_id == payable_id,
            or_(Note.transaction_id.is_(None), Note.transaction_id == transaction_id),
        )
        .options(joinedload(Note.author))
    )
