from marshmallow import fields

from wasla.fetching import PageQuerySchema
from wasla.schemas import ApiSchema, Choice
from wasla.tax_documents.models import DocumentKind
from wasla.tax_documents.presentation import get_title


class TaxDocumentQuerySchema(PageQuerySchema):
    payable_id = fields.UUID(load_default=None)
    transaction_id = fields.UUID(load_default=None)


class TaxDocumentSchema(ApiSchema):
    id = fields.UUID(required=True)
    kind = Choice(DocumentKind, required=True)
    title = fields.Function(get_title, required=True, metadata={"type": "string"})
    number = fields.String(required=True)
    file_name = fields.String(required=True)
    created_at = fields.DateTime(required=True)
