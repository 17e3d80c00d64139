from marshmallow import fields

from wasla.mail.models import EmailStatus
from wasla.schemas import ApiSchema, Choice, EmailAddress


class ReceiptCreateSchema(ApiSchema):
    to_email = EmailAddress(
        load_default=None, metadata={"description": "Defaults to the payer's address."}
    )


class ReceiptSchema(ApiSchema):
    id = fields.UUID(required=True)
    to_email = fields.String(attribute="email.to_email", required=True)
    status = Choice(EmailStatus, attribute="email.status", required=True)
    sent_at = fields.DateTime(attribute="email.sent_at", required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class ReceiptPageSchema(ApiSchema):
    items = fields.List(fields.Nested(ReceiptSchema), required=True)
    next_cursor = fields.String(required=True, allow_none=True)
    url = fields.String(
        required=True,
        allow_none=True,
        metadata={"description": "The shareable receipt page; null until the payment is captured."},
    )
