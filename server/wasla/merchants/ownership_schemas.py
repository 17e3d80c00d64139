"""Schemas of the actions that only the owner may take."""

from babel import Locale
from marshmallow import fields

from wasla.auth.schemas import EmailedCode
from wasla.gateway.interface import BankAccount
from wasla.i18n import get_language
from wasla.schemas import ApiSchema, Name, Text


def get_country_name(account: BankAccount) -> str:
    return str(Locale(get_language()).territories.get(account.country, account.country))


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
    country_name = fields.Function(get_country_name, required=True, metadata={"type": "string"})
    last4 = fields.String(required=True)


class BankAccountStatusSchema(ApiSchema):
    bank_account = fields.Nested(BankAccountSchema, required=True, allow_none=True)


class DeletionBlockersSchema(ApiSchema):
    can_delete = fields.Boolean(required=True)
    pending_payment_count = fields.Integer(required=True)
    pending_refund_count = fields.Integer(required=True)
    unpaid_payout_count = fields.Integer(required=True)
    awaiting_payout_count = fields.Integer(required=True)
