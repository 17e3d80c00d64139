from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from wasla.clock import get_utc_now
from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError
from wasla.i18n import _
from wasla.links.queries import summarize_payable
from wasla.merchants.onboarding import require_payments_enabled
from wasla.notes.queries import select_notes
from wasla.notes.service import add_note
from wasla.payables.documents import create_document_once, set_document_fields
from wasla.payables.models import Payable, PayableState, PaymentLink
from wasla.payables.service import void_payable
from wasla.rates.service import get_rates
from wasla.team.models import Member

MAX_LINK_LIFETIME = timedelta(days=10 * 366)


def validate_expiry(expires_at: datetime) -> None:
    now = get_utc_now()
    if expires_at <= now:
        raise FieldError("expiresAt", _("This expiry has passed. Choose a later one."))
    if expires_at > now + MAX_LINK_LIFETIME:
        raise FieldError("expiresAt", _("Choose an expiry within 10 years."))


def set_link_fields(link: Payable, member: Member, body: dict[str, Any]) -> None:
    """Copy a loaded LinkInputSchema to `link`, which makes it active."""
    if body["expires_at"]:
        validate_expiry(body["expires_at"])
    set_document_fields(link, member, body)
    link.single_use = body["single_use"]
    link.expires_at = body["expires_at"]
    link.state = PayableState.ACTIVE


def add_internal_note(link: Payable, member: Member, text: str) -> None:
    """An edited draft sends `text` in both its create and its update request; store it once."""
    if text and db.session.scalar(select_notes(link.id).filter_by(body=text)) is None:
        add_note(member, text, link.id)


def add_link(member: Member, link_id: UUID, body: dict[str, Any]) -> PaymentLink:
    require_payments_enabled(member.merchant)
    link = PaymentLink(id=link_id, merchant_id=member.merchant_id, created_by=member.id)
    set_link_fields(link, member, body)
    db.session.add(link)
    add_internal_note(link, member, body["internal_note"])
    return link


def create_link(member: Member, body: dict[str, Any]) -> PaymentLink:
    """Create a link from a loaded LinkCreateSchema, or return the one that has its `id`."""
    link_id = body["id"] or uuid4()
    return create_document_once(
        member, PaymentLink, link_id, lambda: add_link(member, link_id, body)
    )


def update_link(link: Payable, member: Member, body: dict[str, Any]) -> None:
    """Apply a loaded LinkUpdateSchema. Starting a payment takes the same lock as this edit."""
    require_payments_enabled(member.merchant)
    get_rates()  # A cache miss calls the processor, which must not happen under the lock.
    lock_row(link)
    if not summarize_payable(link).is_editable:
        message = _("This link can no longer be edited. Duplicate it to make changes.")
        raise ConflictError("not_editable", message)
    set_link_fields(link, member, body)
    add_internal_note(link, member, body["internal_note"])
    db.session.commit()


def void_link(link: Payable) -> None:
    void_payable(link)
    db.session.commit()
