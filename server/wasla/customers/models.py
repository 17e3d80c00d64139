from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from wasla.database import MerchantEntity
from wasla.search import Searchable


class CustomerSource(StrEnum):
    MANUAL = "manual"
    IMPORT = "import"
    CHECKOUT = "checkout"


class Customer(MerchantEntity, Searchable):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("merchant_id", "email"),
        Index(None, "merchant_id", "phone"),
        Index(None, "merchant_id", "name", "id"),
    )

    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    name: Mapped[str]
    # Lower case.
    email: Mapped[str | None]
    # E.164.
    phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    tax_number: Mapped[str | None]
    source: Mapped[CustomerSource]
