from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from wasla.checkout.countries import COUNTRY_CODES, POSTCODE_COUNTRIES
from wasla.checkout.wording import describe_failure
from wasla.i18n import _
from wasla.payments.models import Transaction, TransactionState
from wasla.payments.schemas import PaymentToken
from wasla.schemas import ApiSchema, Choice, CurrencyCode, EmailAddress, MinorAmount, Name
from wasla.text import mask_card_numbers, normalize_digits


class PayerText(Name):
    """One line that is typed beside the card fields, so a stray card number is masked."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return mask_card_numbers(normalize_digits(super()._deserialize(value, *args, **kwargs)))


class ShippingAddressSchema(ApiSchema):
    country = fields.String(
        required=True, validate=validate.OneOf(COUNTRY_CODES, error="Choose one of the options.")
    )
    line1 = PayerText(required=True)
    line2 = PayerText()
    city = PayerText(required=True)
    region = PayerText()
    postal_code = PayerText(max_length=20)
    phone = PayerText(max_length=30)

    @validates_schema
    def require_postal_code(self, address: dict[str, str], **_options: Any) -> None:
        if address["country"] in POSTCODE_COUNTRIES and "postal_code" not in address:
            raise ValidationError(_("This field is required."), "postalCode")


class AttemptCreateSchema(ApiSchema):
    payment_token = PaymentToken(required=True)
    is_wallet = fields.Boolean(load_default=False)
    # The total before the payer's tip, as the page showed it.
    displayed_amount_minor = MinorAmount(required=True)
    displayed_currency = CurrencyCode(required=True)
    tip_minor = MinorAmount(load_default=0)
    name = PayerText(load_default=None)
    email = EmailAddress(load_default=None)
    shipping_address = fields.Nested(ShippingAddressSchema, load_default=None)

    @validates_schema
    def require_recipient_name(self, body: dict[str, Any], **_options: Any) -> None:
        if body["shipping_address"] and not body["name"]:
            raise ValidationError(_("This field is required."), "name")


class AttemptSchema(ApiSchema):
    """All that a payer learns about their own attempt."""

    id = fields.UUID()
    state = Choice(TransactionState)
    challenge_url = fields.String()
    message = fields.Method("get_failure_message")

    def get_failure_message(self, attempt: Transaction) -> str | None:
        return describe_failure(attempt.failure_code) if attempt.failure_code else None


class TipQuoteSchema(ApiSchema):
    tip_minor = fields.Integer()
    amount_minor = fields.Integer()
    pay_label = fields.String()
    total_label = fields.String()
