from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import MerchantEntity
from wasla.mail.models import OutboxEmail


class Receipt(MerchantEntity):
    """One emailed receipt. Its outbox row holds the address and the delivery status."""

    __tablename__ = "receipts"
    __table_args__ = (Index(None, "transaction_id", "created_at", "id"),)

    transaction_id: Mapped[UUID] = mapped_column(ForeignKey("transactions.id", ondelete="CASCADE"))
    email_id: Mapped[UUID] = mapped_column(
        ForeignKey("outbox_emails.id", ondelete="CASCADE"), unique=True
    )

    email: Mapped[OutboxEmail] = relationship(lazy="joined", innerjoin=True)
