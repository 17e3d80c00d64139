from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from wasla.clock import get_utc_now
from wasla.database import MerchantEntity, build_partial_index


class EmailStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class OutboxEmail(MerchantEntity):
    """An email to send. The composer registered for `kind` builds it from `resource_id`."""

    __tablename__ = "outbox_emails"
    __table_args__ = (
        Index(None, "resource_id"),
        build_partial_index("ix_outbox_emails_due", "send_at", where="send_at IS NOT NULL"),
    )

    kind: Mapped[str]
    resource_id: Mapped[UUID]
    to_email: Mapped[str]
    language: Mapped[str]
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The time of the next attempt; None once the status is final.
    send_at: Mapped[datetime | None] = mapped_column(default=get_utc_now)
    sent_at: Mapped[datetime | None]
