"""The customer's page for a link that is not saved."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from wasla.clock import get_utc_now
from wasla.database import db
from wasla.errors import ApiError
from wasla.links.models import LinkPreview
from wasla.links.schemas import LinkInputSchema
from wasla.links.service import set_link_fields
from wasla.payables.models import PaymentLink
from wasla.team.models import Member

PREVIEW_LIFETIME = timedelta(hours=1)


def build_unsaved_link(member: Member, body: dict[str, Any]) -> PaymentLink:
    link = PaymentLink(merchant=member.merchant)
    set_link_fields(link, member, body)
    return link


def create_preview(member: Member, body: dict[str, Any]) -> LinkPreview:
    """Validate a loaded LinkInputSchema and store it in place of the member's previous preview."""
    build_unsaved_link(member, body)
    db.session.execute(delete(LinkPreview).filter_by(member_id=member.id))
    preview = LinkPreview(
        merchant_id=member.merchant_id, member_id=member.id, body=LinkInputSchema().dump(body)
    )
    db.session.add(preview)
    db.session.commit()
    return preview


def find_previewed_link(preview_id: UUID) -> PaymentLink | None:
    """Return the link that a current preview describes, outside the database session."""
    preview = db.session.get(LinkPreview, preview_id)
    if preview is None or preview.created_at + PREVIEW_LIFETIME <= get_utc_now():
        return None
    try:
        return build_unsaved_link(preview.member, LinkInputSchema().load(preview.body))
    except ApiError:  # The link's expiry has passed, or the member has lost its store.
        return None
