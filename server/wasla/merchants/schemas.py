from decimal import Decimal

from marshmallow import fields

from wasla.gateway.interface import AccountStatus
from wasla.merchants.models import Country
from wasla.schemas import ApiSchema, Choice, CurrencyCode, Name, Percentage, Text


class StoreSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)


class MerchantSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    country = Choice(Country, required=True)
    settlement_currency = fields.String(required=True)
    logo_url = fields.String(required=True, allow_none=True)
    brand_color = fields.String(required=True)
    default_tax_pct = Percentage(required=True)
    address = fields.String(required=True)
    tax_number = fields.String(required=True, allow_none=True)
    reminder_offsets = fields.List(fields.Integer(), required=True)
    processor_status = Choice(AccountStatus, required=True)
    utc_offset_minutes = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)


class MerchantCreateSchema(ApiSchema):
    name = Name(required=True)
    country = Choice(Country, required=True)
    settlement_currency = CurrencyCode(load_default=None)
    default_tax_pct = Percentage(load_default=Decimal(0))
    store_name = Name(load_default=None)
    owner_name = Text(load_default="")


class ConnectSessionSchema(ApiSchema):
    url = fields.String(required=True)
    return_url = fields.String(required=True)
