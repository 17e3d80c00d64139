from typing import Any

from marshmallow import fields, validate

from wasla.payables.models import PayableType
from wasla.payables.schemas import TotalsSchema
from wasla.payments.models import PaymentMethod, TransactionState
from wasla.schemas import ApiSchema, Choice, Percentage


class PaymentToken(fields.String):
    """The prefix keeps a card number that is sent by mistake out of the database."""

    def __init__(self, **options: Any) -> None:
        pattern = validate.Regexp(r"tok_[A-Za-z0-9_-]{1,200}\Z", error="Enter the card again.")
        super().__init__(validate=pattern, **options)


class TransactionSummarySchema(ApiSchema):
    """One row of a list."""

    id = fields.UUID(required=True)
    state = Choice(TransactionState, required=True)
    method = Choice(PaymentMethod, required=True)
    title = fields.String(required=True)
    payer_name = fields.String(required=True, allow_none=True)
    payer_email = fields.String(required=True, allow_none=True)
    currency = fields.String(required=True)
    amount_minor = fields.Integer(required=True)
    fee_minor = fields.Integer(required=True)
    fx_fee_minor = fields.Integer(required=True)
    network_cost_minor = fields.Integer(required=True, allow_none=True)
    net_minor = fields.Integer(required=True, allow_none=True)
    card_brand = fields.String(required=True, allow_none=True)
    last4 = fields.String(required=True, allow_none=True)
    failure_code = fields.String(required=True, allow_none=True)
    source_type = Choice(PayableType, required=True)
    source_id = fields.UUID(required=True)
    created_at = fields.DateTime(required=True)


class TransactionSchema(TransactionSummarySchema, TotalsSchema):
    store_id = fields.UUID(required=True)
    member_id = fields.UUID(required=True)
    customer_id = fields.UUID(required=True, allow_none=True)
    wallet = fields.String(required=True, allow_none=True)
    challenge_url = fields.String(required=True, allow_none=True)
    is_late = fields.Boolean(required=True)
    is_duplicate = fields.Boolean(required=True)
    tax_pct = Percentage(attribute="source.tax_pct", required=True)
    fixed_fee_minor = fields.Integer(required=True)
    refunded_minor = fields.Integer(required=True)
    refundable_minor = fields.Integer(required=True)
    settlement_currency = fields.String(required=True)
    settlement_amount_minor = fields.Integer(required=True, allow_none=True)
    settlement_fee_minor = fields.Integer(required=True, allow_none=True)
    settlement_net_minor = fields.Integer(required=True, allow_none=True)
    settlement_refunded_minor = fields.Integer(required=True)
    expected_payout_date = fields.Date(required=True, allow_none=True)
    captured_at = fields.DateTime(required=True, allow_none=True)
