from marshmallow import fields

from wasla.schemas import ApiSchema, Choice
from wasla.team.models import MemberStatus, Role


class MemberSchema(ApiSchema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    name = fields.String(required=True)
    display_name = fields.String(required=True)
    role = Choice(Role, required=True)
    status = Choice(MemberStatus, required=True)
    all_stores = fields.Boolean(required=True)
    store_ids = fields.List(fields.UUID(), required=True)
