from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import MerchantEntity
from wasla.search import Searchable
from wasla.team.models import Member


class Note(MerchantEntity, Searchable):
    """An internal, append-only note.

    A note without `transaction_id` belongs to the payable, and also shows on each of its payments.
    """

    __tablename__ = "notes"

    payable_id: Mapped[UUID] = mapped_column(
        ForeignKey("payables.id", ondelete="CASCADE"), index=True
    )
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    author_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    body: Mapped[str]

    author: Mapped[Member] = relationship()
