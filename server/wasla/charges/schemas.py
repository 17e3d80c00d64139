from decimal import Decimal
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from wasla.charges.methods import ChargeMethod
from wasla.payables.schemas import PayableSchema
from wasla.payments.schemas import PaymentToken, TransactionSchema
from wasla.schemas import ApiSchema, Choice, CurrencyCode, MinorAmount, NoteText, Percentage


class ChargeAttemptSchema(ApiSchema):
    method = Choice(ChargeMethod, required=True)
    payment_token = PaymentToken(load_default=None)

    @validates_schema
    def require_payment_token(self, body: dict[str, Any], **_options: Any) -> None:
        if not body["method"].is_paid_on_page and body["payment_token"] is None:
            raise ValidationError("This field is required.", "paymentToken")


class ChargeCreateSchema(ChargeAttemptSchema):
    amount_minor = MinorAmount(required=True, metadata={"description": "Before tax and tip."})
    currency = CurrencyCode(required=True)
    tax_pct = Percentage(load_default=Decimal(0))
    tip_minor = MinorAmount(load_default=0)
    note = NoteText(load_default="", metadata={"description": "An internal note."})
    customer_id = fields.UUID(load_default=None)
    store_id = fields.UUID(load_default=None)


class ChargeSchema(PayableSchema):
    transaction = fields.Nested(
        TransactionSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The attempt that paid the charge, or else its latest attempt."},
    )

    def get_attribute(self, status: Any, attribute: str, default: Any) -> Any:
        """Read a ChargeStatus: `transaction` from itself and the other fields from its charge."""
        return getattr(status if attribute == "transaction" else status.charge, attribute)
