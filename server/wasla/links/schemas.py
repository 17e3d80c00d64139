from datetime import UTC
from typing import Any

from marshmallow import fields

from wasla.fetching import PageQuerySchema
from wasla.invoices.schemas import InvoiceRowFieldsSchema
from wasla.links.models import ListedType
from wasla.payables.models import PayableState
from wasla.payables.schemas import DocumentInputSchema, DocumentSchema, PayableSchema
from wasla.payments.schemas import TransactionSummarySchema
from wasla.schemas import ApiSchema, Choice, NoteText, Text


class LinkInputSchema(DocumentInputSchema):
    single_use = fields.Boolean(load_default=True)
    expires_at = fields.AwareDateTime(default_timezone=UTC, load_default=None)


class LinkUpdateSchema(LinkInputSchema):
    internal_note = NoteText(
        load_default="",
        metadata={"description": "Added to the note history, unless it is already there."},
    )


class LinkCreateSchema(LinkUpdateSchema):
    id = fields.UUID(
        load_default=None,
        metadata={"description": "Client-generated. A repeated id returns the existing link."},
    )


class LinkPreviewSchema(ApiSchema):
    url = fields.String(required=True)


class PaymentTotalsSchema(ApiSchema):
    """Captured payments with their tips, in the payable's currency. Duplicates do not count."""

    payment_count = fields.Integer(required=True)
    payment_total_minor = fields.Integer(required=True)
    refunded_minor = fields.Integer(required=True)

    def get_attribute(self, summary: Any, attribute: str, default: Any) -> Any:
        """Read a PayableSummary: its own fields from itself and the others from its payable."""
        source = summary if hasattr(summary, attribute) else summary.payable
        return super().get_attribute(source, attribute, default)


class LinkSchema(PaymentTotalsSchema, DocumentSchema):
    """A payment link, or a charge that was shared as one, which has no title or items."""

    single_use = fields.Boolean(required=True)
    is_editable = fields.Boolean(required=True)
    store_name = fields.String(attribute="store.name", required=True)
    creator_name = fields.String(attribute="creator.display_name", required=True)
    customer_name = fields.String(
        attribute="customer.name", required=True, allow_none=True, dump_default=None
    )


class PayableRowSchema(PaymentTotalsSchema, PayableSchema, InvoiceRowFieldsSchema):
    """One row of Links & Invoices."""

    single_use = fields.Boolean(required=True)
    customer_name = fields.String(
        attribute="customer.name", required=True, allow_none=True, dump_default=None
    )


class LinkQuerySchema(PageQuerySchema):
    state = Choice(PayableState, load_default=None)
    q = Text(load_default="")


class PayableQuerySchema(LinkQuerySchema):
    type = Choice(ListedType, load_default=None)


class RecentPaymentsSchema(ApiSchema):
    items = fields.List(fields.Nested(TransactionSummarySchema), required=True)
