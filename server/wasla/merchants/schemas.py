from decimal import Decimal

from flask_smorest.fields import Upload
from marshmallow import fields, validate

from wasla.gateway.interface import AccountStatus
from wasla.i18n import LANGUAGES
from wasla.merchants.models import Country
from wasla.schemas import ApiSchema, Between, Choice, CurrencyCode, Name, Percentage, Text

MAX_ADDRESS_LENGTH = 500
MAX_REMINDER_COUNT = 10
MIN_REMINDER_OFFSET_DAYS = -30
MAX_REMINDER_OFFSET_DAYS = 90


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
    tax_number = Text(load_default=None)


class ConnectSessionSchema(ApiSchema):
    url = fields.String(required=True)
    return_url = fields.String(required=True)


class SettlementCurrencySchema(ApiSchema):
    currency = fields.String(required=True)
    is_locked = fields.Boolean(required=True)


class MerchantUpdateSchema(ApiSchema):
    name = Name()
    address = Text(MAX_ADDRESS_LENGTH)
    tax_number = Text(allow_none=True)
    brand_color = fields.String(
        validate=validate.Regexp(r"^#[0-9A-Fa-f]{6}\Z", error="Enter a colour such as #1F5C4A.")
    )
    default_tax_pct = Percentage()
    reminder_offsets = fields.List(
        fields.Integer(
            strict=True, validate=Between(MIN_REMINDER_OFFSET_DAYS, MAX_REMINDER_OFFSET_DAYS)
        ),
        validate=validate.Length(max=MAX_REMINDER_COUNT, error="Choose 10 reminders or fewer."),
    )
    settlement_currency = CurrencyCode()


class LogoUploadSchema(ApiSchema):
    file = Upload(required=True)


class ProfileUpdateSchema(ApiSchema):
    name = Text()
    language = fields.String(validate=validate.OneOf(LANGUAGES, error="Choose one of the options."))


class FixedFeeSchema(ApiSchema):
    currency = fields.String(required=True)
    amount_minor = fields.Integer(required=True)


class FeeScheduleSchema(ApiSchema):
    fee_pct = Percentage(required=True)
    fx_fee_pct = Percentage(required=True)
    fixed_fees = fields.List(fields.Nested(FixedFeeSchema), required=True)
