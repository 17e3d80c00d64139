from marshmallow import fields

from wasla.schemas import ApiSchema, Choice, EmailAddress, Name, Text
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


class MemberUpdateSchema(ApiSchema):
    name = Text()
    role = Choice(Role)
    all_stores = fields.Boolean()
    store_ids = fields.List(fields.UUID())


class InvitationSchema(ApiSchema):
    email = EmailAddress(required=True)
    name = Text(load_default="")
    role = Choice(Role, required=True)
    all_stores = fields.Boolean(load_default=False)
    store_ids = fields.List(fields.UUID(), load_default=list)


class StoreInputSchema(ApiSchema):
    name = Name(required=True)
