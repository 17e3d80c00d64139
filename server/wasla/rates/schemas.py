from marshmallow import fields

from wasla.schemas import ApiSchema


class CurrencySchema(ApiSchema):
    code = fields.String(required=True)
    exponent = fields.Integer(required=True)
    name = fields.String(required=True)
    label = fields.String(required=True)
    max_amount_minor = fields.Integer(required=True)
