from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.column_types import UuidList
from wasla.database import MerchantEntity, build_partial_index
from wasla.merchants.models import Merchant


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    STAFF = "staff"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class Member(MerchantEntity):
    """A person's position in a business. The row outlives removal, for the records it authored."""

    __tablename__ = "members"
    __table_args__ = (
        Index(None, "merchant_id"),
        build_partial_index("uq_members_email", "email", where="status != 'removed'", unique=True),
    )

    # Set when the person signs in; None while invited.
    user_id: Mapped[UUID | None] = mapped_column(index=True)
    email: Mapped[str]
    name: Mapped[str] = mapped_column(default="")
    # The language of emails to this member.
    language: Mapped[str] = mapped_column(default="en")
    role: Mapped[Role]
    status: Mapped[MemberStatus]
    # An empty `store_ids` without `all_stores` grants no store.
    all_stores: Mapped[bool] = mapped_column(default=False)
    store_ids: Mapped[list[UUID]] = mapped_column(UuidList, default=list)

    merchant: Mapped[Merchant] = relationship()

    def works_in_store(self, store_id: UUID) -> bool:
        return self.status is MemberStatus.ACTIVE and (
            self.all_stores or store_id in self.store_ids
        )

    @property
    def display_name(self) -> str:
        return self.name or self.email.partition("@")[0]
