from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wasla.clock import get_utc_now
from wasla.database import Base


class WebhookEvent(Base):
    """The id of an event that has been applied."""

    __tablename__ = "webhook_events"

    id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(default=get_utc_now)
