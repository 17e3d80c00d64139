from marshmallow import fields

from wasla.gateway.interface import PayoutStatus
from wasla.payments.schemas import TransactionSummarySchema
from wasla.schemas import ApiSchema, Choice


class PayoutSchema(ApiSchema):
    id = fields.UUID(required=True)
    amount_minor = fields.Integer(required=True)
    currency = fields.String(required=True)
    state = Choice(PayoutStatus, required=True)
    expected_at = fields.Date(required=True)
    failure_code = fields.String(required=True, allow_none=True)


class PayoutSummarySchema(ApiSchema):
    next_payout = fields.Nested(PayoutSchema, required=True, allow_none=True)
    currency = fields.String(required=True)
    upcoming_minor = fields.Integer(required=True)
    failed_count = fields.Integer(required=True)


class PayoutTotalsSchema(ApiSchema):
    payment_count = fields.Integer(required=True)
    refund_count = fields.Integer(required=True)
    gross_minor = fields.Integer(required=True, allow_none=True)
    fees_minor = fields.Integer(required=True, allow_none=True)
    refunds_minor = fields.Integer(required=True, allow_none=True)


class PayoutDetailSchema(ApiSchema):
    payout = fields.Nested(PayoutSchema, required=True)
    totals = fields.Nested(PayoutTotalsSchema, required=True)


class PayoutEntrySchema(ApiSchema):
    id = fields.UUID(required=True)
    refund_id = fields.UUID(required=True, allow_none=True)
    payment = fields.Nested(TransactionSummarySchema, required=True)
    amount_minor = fields.Integer(required=True)
    net_minor = fields.Integer(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
