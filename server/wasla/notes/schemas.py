from marshmallow import ValidationError, fields, validates

from wasla.schemas import ApiSchema, NoteText


class NoteCreateSchema(ApiSchema):
    id = fields.UUID(
        load_default=None,
        metadata={"description": "Client-generated. A repeated id returns the existing note."},
    )
    body = NoteText(required=True)

    @validates("body")
    def require_text(self, body: str, **_options: object) -> None:
        if not body:
            raise ValidationError("This field is required.")


class NoteSchema(ApiSchema):
    id = fields.UUID(required=True)
    payable_id = fields.UUID(required=True)
    transaction_id = fields.UUID(required=True, allow_none=True)
    author_id = fields.UUID(required=True)
    author_name = fields.String(attribute="author.display_name", required=True)
    body = fields.String(required=True)
    created_at = fields.DateTime(required=True)
