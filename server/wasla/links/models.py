from enum import StrEnum
from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import MerchantEntity
from wasla.team.models import Member


class ListedType(StrEnum):
    # Includes shared charges.
    LINK = "link"
    INVOICE = "invoice"


class LinkPreview(MerchantEntity):
    """The unsaved fields of a link editor. It is not a payable, so nothing can pay it."""

    __tablename__ = "link_previews"

    member_id: Mapped[UUID] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), index=True
    )
    # A dumped LinkInputSchema.
    body: Mapped[dict[str, Any]] = mapped_column(JSON)

    member: Mapped[Member] = relationship()

    @property
    def url(self) -> str:
        return f"{current_app.config['PUBLIC_URL']}/link-previews/{self.id}?preview=1"
