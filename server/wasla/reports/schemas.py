from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from wasla.fetching import PageQuerySchema, build_page_schema
from wasla.i18n import _
from wasla.money.totals import DiscountType
from wasla.payables.schemas import LineItemSchema
from wasla.payments.models import PaymentMethod, TransactionState
from wasla.payments.schemas import TransactionSchema, TransactionSummarySchema
from wasla.schemas import ApiSchema, Choice, CountryName, DecimalString, Text

REPORT_DATE_RANGE = validate.Range(date(2000, 1, 1), date(2999, 12, 31), error="Not a valid date.")


class TransactionFilterSchema(ApiSchema):
    q = Text(metadata={"description": "Searches payer, title, last 4 and internal notes."})
    from_date = fields.Date(
        data_key="from",
        validate=REPORT_DATE_RANGE,
        metadata={"description": "The first day, in the merchant's time zone."},
    )
    to_date = fields.Date(
        data_key="to",
        validate=REPORT_DATE_RANGE,
        metadata={"description": "The last day, inclusive."},
    )
    state = Choice(TransactionState)
    method = Choice(PaymentMethod)
    member_id = fields.UUID()
    store_id = fields.UUID()
    customer_id = fields.UUID()
    source_id = fields.UUID(metadata={"description": "A link, invoice or charge."})

    @validates_schema
    def validate_date_order(self, query: dict[str, Any], **_options: Any) -> None:
        if query.get("from_date", date.min) > query.get("to_date", date.max):
            raise ValidationError(_("The last day can't be before the first day."), "to")


class TransactionListQuerySchema(TransactionFilterSchema, PageQuerySchema):
    pass


class TransactionRowSchema(TransactionSummarySchema):
    """Each field is a column of Transaction; the list selects only those."""

    settlement_amount_minor = fields.Integer(required=True, allow_none=True)
    settlement_fee_minor = fields.Integer(required=True, allow_none=True)
    settlement_refunded_minor = fields.Integer(required=True)


TransactionRowPageSchema = build_page_schema(TransactionRowSchema)


class TransactionDetailSchema(TransactionSchema):
    items = fields.List(fields.Nested(LineItemSchema), attribute="source.items", required=True)
    discount_type = Choice(DiscountType, attribute="source.discount_type", required=True)
    discount_value = DecimalString(attribute="source.discount_value", required=True)
    shipping_address = fields.Dict(fields.String(), fields.String(), required=True, allow_none=True)
    shipping_country_name = CountryName(
        attribute="shipping_address.country", required=True, allow_none=True, dump_default=None
    )
    store_name = fields.String(attribute="store.name", required=True)
    member_name = fields.String(attribute="member.display_name", required=True)


class ReportFiguresSchema(ApiSchema):
    """Sums of captured payments in the settlement currency. Net is gross less fees and refunds."""

    payment_count = fields.Integer(required=True)
    pending_count = fields.Integer(
        required=True,
        metadata={"description": "Payments whose network cost is not yet in `feeMinor`."},
    )
    gross_minor = fields.Integer(required=True)
    fee_minor = fields.Integer(required=True)
    refunded_minor = fields.Integer(required=True)
    net_minor = fields.Integer(required=True)
    tip_minor = fields.Integer(required=True)
    tax_minor = fields.Integer(required=True)


class ReportDaySchema(ReportFiguresSchema):
    date = fields.Date(required=True)


class ReportTotalsSchema(ReportFiguresSchema):
    currency = fields.String(required=True)
    days = fields.List(
        fields.Nested(ReportDaySchema),
        required=True,
        metadata={"description": "The days that have payments, oldest first."},
    )


class ReportGroupSchema(ReportFiguresSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class ReportSummarySchema(ReportFiguresSchema):
    currency = fields.String(required=True)
    stores = fields.List(fields.Nested(ReportGroupSchema), required=True)
    members = fields.List(fields.Nested(ReportGroupSchema), required=True)
    earlier_refunded_minor = fields.Integer(
        required=True,
        metadata={"description": "Refunded in the range for payments before it; not in the net."},
    )
