from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.orm import Mapped, mapped_column

from wasla.database import MerchantEntity
from wasla.limits import MAX_NAME_LENGTH
from wasla.search import Searchable, build_search_text


class CustomerSource(StrEnum):
    MANUAL = "manual"
    IMPORT = "import"
    CHECKOUT = "checkout"


def build_sort_name(name: str) -> str:
    # Unicode decomposition can expand a name past PostgreSQL's limit for an index entry.
    return build_search_text(name)[:MAX_NAME_LENGTH]


def build_customer_search_text(name: str, email: str | None, phone: str | None = None) -> str:
    return build_search_text(build_sort_name(name), email, phone)


def build_default_sort_name(context: DefaultExecutionContext) -> str:
    return build_sort_name(context.get_current_parameters()["name"])  # type: ignore[no-untyped-call]


class Customer(MerchantEntity, Searchable):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("merchant_id", "email"),
        Index(None, "merchant_id", "phone"),
        # With `search_text`, a search for a common name skips the others without reading them.
        Index(None, "merchant_id", "sort_name", "id", "search_text"),
    )

    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(default=build_default_sort_name)
    # Lower case.
    email: Mapped[str | None]
    # E.164.
    phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    tax_number: Mapped[str | None]
    source: Mapped[CustomerSource]

    def refresh_search_columns(self) -> None:
        """Call after changing `name`, `email` or `phone`."""
        self.sort_name = build_sort_name(self.name)
        self.search_text = build_customer_search_text(self.name, self.email, self.phone)
