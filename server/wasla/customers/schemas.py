from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields

from wasla.customers.models import CustomerSource
from wasla.customers.normalization import format_phone, parse_tax_number
from wasla.fetching import PageQuerySchema
from wasla.i18n import _
from wasla.limits import MAX_NOTE_LENGTH
from wasla.schemas import ApiSchema, Choice, EmailAddress, Name, NoteText, Text


class CustomerTaxNumber(Text):
    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        tax_number = parse_tax_number(super()._deserialize(value, *args, **kwargs))
        if tax_number is None:
            raise ValidationError(_("Enter a tax number of 5 to 20 letters and digits."))
        return tax_number


class DisplayPhone(fields.String):
    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return format_phone(value) if value else None


class CustomerSchema(ApiSchema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    email = fields.String(required=True, allow_none=True)
    phone = fields.String(required=True, allow_none=True)
    display_phone = DisplayPhone(attribute="phone", dump_only=True, required=True, allow_none=True)
    notes = fields.String(required=True)
    address = fields.String(required=True)
    tax_number = fields.String(required=True, allow_none=True)
    source = Choice(CustomerSource, required=True)
    created_at = fields.DateTime(required=True)


class LifetimePaidSchema(ApiSchema):
    amount_minor = fields.Integer(required=True)
    currency = fields.String(required=True)
    payment_count = fields.Integer(required=True)
    last_paid_at = fields.DateTime(required=True, allow_none=True)


class CustomerDetailSchema(CustomerSchema):
    lifetime_paid = fields.Nested(LifetimePaidSchema, required=True)


class CustomerUpdateSchema(ApiSchema):
    name = Name()
    email = EmailAddress(allow_none=True)
    phone = Text(allow_none=True)
    notes = NoteText()
    address = Text(MAX_NOTE_LENGTH)
    tax_number = CustomerTaxNumber(allow_none=True)


class CustomerCreateSchema(CustomerUpdateSchema):
    name = Name(required=True)


class CustomerQuerySchema(PageQuerySchema):
    q = Text(load_default="")


class ImportFileSchema(ApiSchema):
    file = Upload(required=True)


class DeviceContactSchema(ApiSchema):
    """Content is validated per contact, so that a bad one is reported and the others import."""

    name = fields.String(required=True)
    emails = fields.List(fields.String(), load_default=list)
    phones = fields.List(fields.String(), load_default=list)


class ContactImportSchema(ApiSchema):
    contacts = fields.List(fields.Nested(DeviceContactSchema), required=True)


class SkippedRowSchema(ApiSchema):
    row_number = fields.Integer(required=True)
    name = fields.String(required=True)
    reason = fields.String(required=True)


class ImportReportSchema(ApiSchema):
    added_count = fields.Integer(required=True)
    merged_count = fields.Integer(required=True)
    skipped_rows = fields.List(fields.Nested(SkippedRowSchema), required=True)
