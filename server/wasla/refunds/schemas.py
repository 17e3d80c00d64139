from marshmallow import fields

from wasla.gateway.interface import RefundStatus
from wasla.refunds.models import RefundReason
from wasla.schemas import ApiSchema, Choice, MinorAmount


class RefundCreateSchema(ApiSchema):
    amount_minor = MinorAmount(load_default=None, metadata={"description": "Default: the rest."})
    reason = Choice(RefundReason, load_default=RefundReason.OTHER)


class RefundSchema(ApiSchema):
    id = fields.UUID(required=True)
    transaction_id = fields.UUID(required=True)
    amount_minor = fields.Integer(required=True)
    currency = fields.String(attribute="transaction.currency", required=True)
    reason = Choice(RefundReason, required=True)
    state = Choice(RefundStatus, required=True)
    failure_code = fields.String(required=True, allow_none=True)
    creator_name = fields.String(
        attribute="creator.display_name",
        dump_default=None,
        allow_none=True,
        metadata={"description": "Null for the automatic refund of a duplicate payment."},
    )
    created_at = fields.DateTime(required=True)
