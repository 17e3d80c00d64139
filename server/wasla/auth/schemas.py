from typing import Any

from marshmallow import fields

from wasla.merchants.schemas import MerchantSchema, StoreSchema
from wasla.schemas import ApiSchema, Choice, EmailAddress, Text
from wasla.team.permissions import Permission
from wasla.team.schemas import MemberSchema
from wasla.text import normalize_digits


class EmailedCode(Text):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return normalize_digits(super()._deserialize(value, *args, **kwargs))


class CodeRequestSchema(ApiSchema):
    email = EmailAddress(required=True)


class CodeVerificationSchema(CodeRequestSchema):
    code = EmailedCode(required=True)


class RefreshTokenSchema(ApiSchema):
    refresh_token = Text(required=True)


class TokenPairSchema(RefreshTokenSchema):
    access_token = fields.String(required=True)


class ProcessorSettingsSchema(ApiSchema):
    url = fields.String(required=True)
    publishable_key = fields.String(required=True)


class MeSchema(ApiSchema):
    user_id = fields.UUID(required=True)
    email = fields.String(required=True)
    member = fields.Nested(MemberSchema, required=True, allow_none=True)
    merchant = fields.Nested(MerchantSchema, required=True, allow_none=True)
    stores = fields.List(fields.Nested(StoreSchema), required=True)
    permissions = fields.List(Choice(Permission), required=True)
    processor = fields.Nested(ProcessorSettingsSchema, required=True)
