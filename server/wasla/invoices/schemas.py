from marshmallow import fields

from wasla.invoices.dates import Recurrence
from wasla.schemas import ApiSchema, Choice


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
