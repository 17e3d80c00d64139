"""What links, invoices and charges share: items, totals, a public token and a payment path."""

import secrets
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from flask import current_app
from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from wasla.clock import get_utc_now
from wasla.customers.models import Customer
from wasla.database import Entity, build_partial_index, guard_updates
from wasla.idempotency import IdempotentEntity, build_idempotency_index
from wasla.merchants.models import Merchant, Store
from wasla.money.totals import DiscountType
from wasla.search import Searchable
from wasla.team.models import Member


class PayableType(StrEnum):
    LINK = "link"
    INVOICE = "invoice"
    CHARGE = "charge"


class PayableState(StrEnum):
    # Links and charges.
    ACTIVE = "active"
    EXPIRED = "expired"
    # Invoices.
    DRAFT = "draft"
    SENT = "sent"
    VIEWED = "viewed"
    OVERDUE = "overdue"
    # Every type.
    PAID = "paid"
    VOID = "void"


OPEN_STATES = (PayableState.ACTIVE, PayableState.SENT, PayableState.VIEWED, PayableState.OVERDUE)


class LineItem(Entity):
    __tablename__ = "line_items"

    payable_id: Mapped[UUID] = mapped_column(
        ForeignKey("payables.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    name: Mapped[str]
    qty: Mapped[int]
    unit_minor: Mapped[int]

    @property
    def total_minor(self) -> int:
        return self.qty * self.unit_minor


class Payable(IdempotentEntity, Searchable):
    """One table holds every type; a subclass adds nullable columns to it."""

    __tablename__ = "payables"
    __table_args__ = (
        build_idempotency_index("payables"),
        # Most rows are unlisted charges, which these indexes leave out.
        *(
            build_partial_index(
                f"ix_payables_listed{suffix}",
                "merchant_id",
                *columns,
                "created_at",
                "id",
                where="is_listed",
            )
            for suffix, columns in (("", ()), ("_by_state", ("state",)), ("_by_type", ("type",)))
        ),
        Index(None, "state", "expires_at"),
        build_partial_index(
            "ix_payables_customer_id", "customer_id", where="customer_id IS NOT NULL"
        ),
    )

    type: Mapped[PayableType]
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    customer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("customers.id", ondelete="SET NULL")
    )
    token: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_urlsafe(16))
    state: Mapped[PayableState] = mapped_column()
    # Whether it appears in Links & Invoices. A charge appears once it is shared as a link.
    is_listed: Mapped[bool] = mapped_column(default=True)
    title: Mapped[str] = mapped_column(default="")
    # The public note to the customer. Internal notes are `Note` rows.
    note: Mapped[str] = mapped_column(default="")

    currency: Mapped[str]
    discount_type: Mapped[DiscountType] = mapped_column(default=DiscountType.NONE)
    discount_value: Mapped[Decimal] = mapped_column(default=Decimal(0))
    tax_pct: Mapped[Decimal]
    subtotal_minor: Mapped[int]
    discount_minor: Mapped[int]
    tax_minor: Mapped[int]
    # A tip that the merchant entered on the keypad. A payer's own tip is on the transaction only.
    tip_minor: Mapped[int]
    amount_minor: Mapped[int]

    tips_enabled: Mapped[bool] = mapped_column(default=False)
    shipping_required: Mapped[bool] = mapped_column(default=False)
    single_use: Mapped[bool] = mapped_column(default=True)
    expires_at: Mapped[datetime | None]
    # When a browser first rendered the public page.
    opened_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]

    # A view-only relationship is set through its id column, and costs a flush no time.
    merchant: Mapped[Merchant] = relationship(viewonly=True)
    store: Mapped[Store] = relationship(viewonly=True)
    creator: Mapped[Member] = relationship(viewonly=True)
    customer: Mapped[Customer | None] = relationship()
    items: Mapped[list[LineItem]] = relationship(
        order_by=LineItem.position, cascade="all, delete-orphan", passive_deletes=True
    )

    __mapper_args__ = {"polymorphic_on": "type", "with_polymorphic": "*", **guard_updates(state)}

    @property
    def url(self) -> str:
        return f"{current_app.config['PUBLIC_URL']}/p/{self.token}"

    @property
    def current_state(self) -> PayableState:
        """`state`, or EXPIRED from `expires_at` on, before the periodic task has stored it."""
        has_expired = self.expires_at is not None and self.expires_at <= get_utc_now()
        is_active = self.state is PayableState.ACTIVE
        return PayableState.EXPIRED if is_active and has_expired else self.state

    @property
    def accepts_payment(self) -> bool:
        return self.current_state in OPEN_STATES


class PaymentLink(Payable):
    __mapper_args__ = {"polymorphic_identity": PayableType.LINK}


class Charge(Payable):
    """A keypad amount. It has no items, and each method tried is one more attempt to pay it."""

    __mapper_args__ = {"polymorphic_identity": PayableType.CHARGE}
