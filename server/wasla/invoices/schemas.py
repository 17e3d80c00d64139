from datetime import date
from typing import Any

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, validate

from wasla.fetching import PageQuerySchema
from wasla.i18n import LANGUAGES, _
from wasla.invoices.dates import MAX_DATE, MIN_DATE, Recurrence
from wasla.invoices.details import TimelineEventType
from wasla.invoices.models import ManualPaymentMethod, ReminderStatus
from wasla.limits import MAX_ATTACHMENT_COUNT
from wasla.mail.models import EmailStatus
from wasla.payables.models import PayableState
from wasla.payables.schemas import DocumentInputSchema, DocumentSchema, PayableSchema
from wasla.schemas import ApiSchema, Between, Choice, Text

MAX_RECURRENCE_COUNT = 520


def validate_date(value: date) -> None:
    if not MIN_DATE <= value <= MAX_DATE:
        raise ValidationError(
            _("Choose a date from %(min)s to %(max)s.", min=MIN_DATE.year, max=MAX_DATE.year)
        )


def validate_attachment_count(attachment_ids: list[Any]) -> None:
    if len(attachment_ids) > MAX_ATTACHMENT_COUNT:
        raise ValidationError(
            _("An invoice can have up to %(limit)s attachments.", limit=MAX_ATTACHMENT_COUNT)
        )


class ClientIdSchema(ApiSchema):
    id = fields.UUID(
        load_default=None,
        metadata={"description": "Client-generated. A repeated id returns the existing record."},
    )


class InvoiceInputSchema(DocumentInputSchema):
    title = Text(load_default="", metadata={"description": "Defaults to the number, at Send."})
    customer_id = fields.UUID(required=True)
    issue_date = fields.Date(
        load_default=None, validate=validate_date, metadata={"description": "Defaults to today."}
    )
    due_date = fields.Date(
        load_default=None,
        validate=validate_date,
        metadata={"description": "Defaults to 14 days after the issue date."},
    )
    recurrence = Choice(Recurrence, load_default=Recurrence.NONE)
    recurrence_end = fields.Date(load_default=None, validate=validate_date)
    recurrence_count = fields.Integer(
        load_default=None, strict=True, validate=Between(1, MAX_RECURRENCE_COUNT)
    )
    reminders_on = fields.Boolean(load_default=True)
    language = fields.String(
        load_default=None,
        validate=validate.OneOf(LANGUAGES, error="Choose one of the options."),
        metadata={"description": "Of the emails. Defaults to the request's language."},
    )
    attachment_ids = fields.List(
        fields.UUID(),
        load_default=None,
        validate=validate_attachment_count,
        metadata={
            "description": "The attachments to have: this draft's own, and other invoices' to "
            "copy. Without it, the attachments stay as they are."
        },
    )


class InvoiceCreateSchema(ClientIdSchema, InvoiceInputSchema):
    pass


class InvoiceQuerySchema(PageQuerySchema):
    state = Choice(PayableState, load_default=None)
    customer_id = fields.UUID(load_default=None)
    parent_invoice_id = fields.UUID(load_default=None)
    q = Text(load_default="")


class ScheduleQuerySchema(ApiSchema):
    issue_date = fields.Date(required=True, validate=validate_date)
    recurrence = Choice(Recurrence, required=True)
    recurrence_end = fields.Date(load_default=None, validate=validate_date)
    recurrence_count = fields.Integer(load_default=None, validate=Between(1, MAX_RECURRENCE_COUNT))


class RecurrenceDatesSchema(ApiSchema):
    """`totalCount` and `lastDate` are null for a series without an end."""

    dates = fields.List(fields.Date(), required=True, metadata={"description": "The first 12."})
    total_count = fields.Integer(required=True, allow_none=True)
    last_date = fields.Date(required=True, allow_none=True)


class MarkPaidSchema(ApiSchema):
    method = Choice(ManualPaymentMethod, required=True)


class AttachmentUploadSchema(ApiSchema):
    file = Upload(required=True)


class AttachmentSchema(ApiSchema):
    id = fields.UUID(required=True)
    file_name = fields.String(required=True)
    mime = fields.String(required=True)
    size_bytes = fields.Integer(required=True)


class ReminderSchema(ApiSchema):
    id = fields.UUID(required=True)
    offset_days = fields.Integer(required=True)
    send_at = fields.DateTime(required=True)
    status = Choice(ReminderStatus, required=True)


class TimelineEventSchema(ApiSchema):
    type = Choice(TimelineEventType, required=True)
    occurred_at = fields.DateTime(required=True)
    to_email = fields.String(required=True, allow_none=True)
    email_status = Choice(EmailStatus, required=True, allow_none=True)


class InvoiceParentSchema(ApiSchema):
    """The template of a child invoice."""

    id = fields.UUID(required=True)
    recurrence = Choice(Recurrence, required=True)
    recurrence_count = fields.Integer(required=True, allow_none=True)


class InvoiceRowFieldsSchema(ApiSchema):
    """What an invoice adds to a list row. A row of another type omits these fields."""

    number = fields.String(allow_none=True)
    recipient_name = fields.String()
    issue_date = fields.Date()
    due_date = fields.Date()
    recurrence = Choice(Recurrence)
    next_issue_date = fields.Date(allow_none=True)
    period_index = fields.Integer(allow_none=True)
    parent = fields.Nested(InvoiceParentSchema, allow_none=True)


class InvoiceSummarySchema(InvoiceRowFieldsSchema, PayableSchema):
    parent_invoice_id = fields.UUID(required=True, allow_none=True)


class InvoiceSchema(InvoiceSummarySchema, DocumentSchema):
    recipient_email = fields.String(
        attribute="delivery_email",
        required=True,
        metadata={"description": "Where emails go now. Empty on a draft without an address."},
    )
    language = fields.String(required=True)
    reminders_on = fields.Boolean(required=True)
    recurrence_end = fields.Date(required=True, allow_none=True)
    recurrence_count = fields.Integer(required=True, allow_none=True)
    sent_at = fields.DateTime(required=True, allow_none=True)
    manual_payment_method = Choice(ManualPaymentMethod, required=True, allow_none=True)
    attachments = fields.List(fields.Nested(AttachmentSchema), required=True)
    reminders = fields.List(fields.Nested(ReminderSchema), required=True)
    timeline = fields.List(fields.Nested(TimelineEventSchema), required=True)
    children = fields.List(
        fields.Nested(InvoiceSummarySchema),
        required=True,
        metadata={"description": "The latest 100 invoices of a series, newest first."},
    )

    def get_attribute(self, details: Any, attribute: str, default: Any) -> Any:
        """Read an InvoiceDetails: its own fields from itself and the others from its invoice."""
        return getattr(details if hasattr(details, attribute) else details.invoice, attribute)


class InvoiceTotalsSchema(ApiSchema):
    currency = fields.String(required=True)
    outstanding_minor = fields.Integer(required=True)
    outstanding_count = fields.Integer(required=True)
    overdue_minor = fields.Integer(required=True)
    overdue_count = fields.Integer(required=True)
    is_indicative = fields.Boolean(
        required=True, metadata={"description": "Some amounts were converted at the cached rate."}
    )
    unconverted_count = fields.Integer(
        required=True, metadata={"description": "Invoices left out for lack of a rate."}
    )
