from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields

from wasla.i18n import _
from wasla.limits import MAX_ITEM_COUNT, MAX_QUANTITY
from wasla.money.totals import DiscountType
from wasla.payables.models import PayableState, PayableType
from wasla.schemas import (
    ApiSchema,
    Between,
    Choice,
    CurrencyCode,
    DecimalString,
    MinorAmount,
    Name,
    NoteText,
    Percentage,
    Text,
)


class LineItemSchema(ApiSchema):
    name = Name(required=True)
    qty = fields.Integer(load_default=1, strict=True, validate=Between(1, MAX_QUANTITY))
    unit_minor = MinorAmount(required=True)


def validate_item_count(items: list[Any]) -> None:
    if not 1 <= len(items) <= MAX_ITEM_COUNT:
        raise ValidationError(_("Add from 1 to %(limit)s items.", limit=MAX_ITEM_COUNT))


class PricingSchema(ApiSchema):
    """The part of a request that decides a document's totals."""

    currency = CurrencyCode(required=True)
    items = fields.List(fields.Nested(LineItemSchema), required=True, validate=validate_item_count)
    discount_type = Choice(DiscountType, load_default=DiscountType.NONE)
    discount_value = DecimalString(load_default=Decimal(0))
    tax_pct = Percentage(load_default=Decimal(0))


class DocumentInputSchema(PricingSchema):
    """The fields that a client sends for both a link and an invoice."""

    title = Text(load_default="", metadata={"description": "Defaults to the first item's name."})
    currency = CurrencyCode(
        load_default=None, metadata={"description": "Defaults to the settlement currency."}
    )
    note = NoteText(load_default="", metadata={"description": "The public note to the customer."})
    tips_enabled = fields.Boolean(load_default=False)
    shipping_required = fields.Boolean(load_default=False)
    store_id = fields.UUID(load_default=None)


class TotalsSchema(ApiSchema):
    currency = fields.String(required=True)
    subtotal_minor = fields.Integer(required=True)
    discount_minor = fields.Integer(required=True)
    tax_minor = fields.Integer(required=True)
    tip_minor = fields.Integer(required=True)
    amount_minor = fields.Integer(required=True)


class PayableSchema(TotalsSchema):
    """The response fields that links, invoices and charges share."""

    id = fields.UUID(required=True)
    type = Choice(PayableType, required=True)
    state = Choice(PayableState, attribute="current_state", required=True)
    title = fields.String(required=True)
    url = fields.String(required=True)
    store_id = fields.UUID(required=True)
    customer_id = fields.UUID(required=True, allow_none=True)
    tax_pct = Percentage(required=True)
    expires_at = fields.DateTime(required=True, allow_none=True)
    opened_at = fields.DateTime(required=True, allow_none=True)
    paid_at = fields.DateTime(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class DocumentSchema(PayableSchema):
    """A link or an invoice in full."""

    items = fields.List(fields.Nested(LineItemSchema), required=True)
    discount_type = Choice(DiscountType, required=True)
    discount_value = DecimalString(required=True)
    note = fields.String(required=True)
    tips_enabled = fields.Boolean(required=True)
    shipping_required = fields.Boolean(required=True)
