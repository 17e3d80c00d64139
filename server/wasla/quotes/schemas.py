from marshmallow import fields

from wasla.payables.schemas import PricingSchema, TotalsSchema
from wasla.schemas import MinorAmount, Percentage


class QuoteRequestSchema(PricingSchema):
    tip_minor = MinorAmount(load_default=0)


class QuoteSchema(TotalsSchema):
    fee_pct = Percentage(required=True)
    fx_fee_pct = Percentage(required=True)
    percentage_fee_minor = fields.Integer(required=True)
    fixed_fee_minor = fields.Integer(required=True)
    fee_minor = fields.Integer(required=True)
    fx_fee_minor = fields.Integer(required=True)
    net_before_network_cost_minor = fields.Integer(required=True)
    settlement_currency = fields.String(required=True)
    indicative_amount_minor = fields.Integer(required=True)
