"""Schemas of the actions that only the owner may take."""

from marshmallow import fields

from wasla.auth.schemas import EmailedCode
from wasla.schemas import ApiSchema, CountryName, Name, Text


class ConfirmationSchema(ApiSchema):
    code = EmailedCode(required=True)


class BankDetailsSchema(ApiSchema):
    holder_name = Name(required=True)
    bank_name = Text(load_default="")
    iban = Text(load_default="")
    account_number = Text(load_default="")
    swift_code = Text(load_default="")


class BankAccountChangeSchema(BankDetailsSchema, ConfirmationSchema):
    pass


class BankAccountSchema(ApiSchema):
    bank_name = fields.String(required=True)
    country = fields.String(required=True)
    country_name = CountryName(attribute="country", dump_only=True, required=True)
    last4 = fields.String(required=True)


class BankAccountStatusSchema(ApiSchema):
    bank_account = fields.Nested(BankAccountSchema, required=True, allow_none=True)


class DeletionBlockersSchema(ApiSchema):
    can_delete = fields.Boolean(required=True)
    pending_payment_count = fields.Integer(required=True)
    pending_refund_count = fields.Integer(required=True)
    unpaid_payout_count = fields.Integer(required=True)
    awaiting_payout_count = fields.Integer(required=True)
