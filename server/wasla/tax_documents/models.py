from enum import StrEnum
from functools import cached_property
from typing import Any
from uuid import UUID

import msgspec
from flask import current_app
from sqlalchemy import JSON, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.database import Base, MerchantEntity, build_partial_index
from wasla.payables.models import Payable
from wasla.tax_documents.content import DocumentContent


class DocumentKind(StrEnum):
    INVOICE = "invoice"
    RECEIPT = "receipt"
    CREDIT_NOTE = "credit_note"


class DocumentCounter(Base):
    """The last number of one merchant's series."""

    __tablename__ = "document_counters"

    merchant_id: Mapped[UUID] = mapped_column(
        ForeignKey("merchants.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[DocumentKind] = mapped_column(primary_key=True)
    value: Mapped[int]


class TaxDocument(MerchantEntity):
    __tablename__ = "tax_documents"
    __table_args__ = (
        UniqueConstraint("merchant_id", "number"),
        build_partial_index(
            "uq_tax_documents_refund_id", "refund_id", where="refund_id IS NOT NULL", unique=True
        ),
    )

    kind: Mapped[DocumentKind]
    number: Mapped[str]
    payable_id: Mapped[UUID] = mapped_column(
        ForeignKey("payables.id", ondelete="CASCADE"), index=True
    )
    # Set on receipts and credit notes.
    transaction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("transactions.id", ondelete="CASCADE"), index=True
    )
    refund_id: Mapped[UUID | None] = mapped_column(ForeignKey("refunds.id", ondelete="CASCADE"))
    content_json: Mapped[dict[str, Any]] = mapped_column(JSON)

    payable: Mapped[Payable] = relationship()

    @cached_property
    def content(self) -> DocumentContent:
        return msgspec.convert(self.content_json, DocumentContent)

    @property
    def is_tax_document(self) -> bool:
        return self.content.seller.tax_number is not None

    @property
    def file_name(self) -> str:
        return f"{self.number}.pdf"

    @property
    def url(self) -> str:
        """The public PDF. The random id is the secret, as a multi-use link has many payers."""
        return f"{current_app.config['PUBLIC_URL']}/d/{self.id}.pdf"
