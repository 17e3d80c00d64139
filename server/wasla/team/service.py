"""Inviting, changing and removing members. `actor` is the member who makes the request."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from wasla.database import db, lock_row
from wasla.errors import ConflictError, FieldError, ForbiddenError, NotFoundError
from wasla.i18n import _, get_language
from wasla.merchants.queries import select_stores
from wasla.team.emails import queue_invitation
from wasla.team.models import Member, MemberStatus, Role
from wasla.team.permissions import Permission, require_permission


def covers_stores(actor: Member, member: Member) -> bool:
    return actor.all_stores or (
        not member.all_stores and set(member.store_ids) <= set(actor.store_ids)
    )


def lock_managed_member(actor: Member, member: Member) -> None:
    """Lock `member`, then check that `actor` may change it."""
    require_permission(actor, Permission.TEAM)
    lock_row(member)
    if member.status is MemberStatus.REMOVED:
        raise NotFoundError
    if member.role is Role.OWNER:
        raise ForbiddenError(message=_("The owner's access can't be changed."))
    if member.id == actor.id:
        raise ForbiddenError(message=_("You can't change your own access."))
    if not covers_stores(actor, member):
        raise ForbiddenError(message=_("This person also works in stores that you don't manage."))


def grant_access(
    actor: Member, member: Member, role: Role, all_stores: bool, store_ids: list[UUID]
) -> None:
    """Set the role and stores of `member`, which cannot exceed those of `actor`."""
    if role is Role.OWNER:
        raise ForbiddenError(message=_("A business has only one owner."))
    if all_stores and not actor.all_stores:
        raise ForbiddenError(message=_("You can give access to your own stores only."))
    if not all_stores:
        actor_store_ids = {store.id for store in db.session.scalars(select_stores(actor))}
        if not store_ids:
            raise FieldError("storeIds", _("Choose at least one store."))
        if not actor_store_ids.issuperset(store_ids):
            raise ForbiddenError(message=_("You can give access to your own stores only."))
    member.role = role
    member.all_stores = all_stores
    member.store_ids = [] if all_stores else list(dict.fromkeys(store_ids))


def invite_member(
    actor: Member, *, email: str, name: str, role: Role, all_stores: bool, store_ids: list[UUID]
) -> Member:
    """A person who returns gets their former row, so that their history stays under one name."""
    member = db.session.scalar(
        select(Member).filter_by(
            merchant_id=actor.merchant_id, email=email, status=MemberStatus.REMOVED
        )
    ) or Member(merchant_id=actor.merchant_id, email=email, name="")
    grant_access(actor, member, role, all_stores, store_ids)
    member.name = name or member.name
    member.language = get_language()
    member.status = MemberStatus.INVITED
    member.user_id = None
    db.session.add(member)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        raise build_taken_email_error(actor, email) from error
    queue_invitation(member)
    db.session.commit()
    return member


def build_taken_email_error(actor: Member, email: str) -> FieldError:
    if db.session.scalar(
        select(Member.id).where(
            Member.merchant_id == actor.merchant_id,
            Member.email == email,
            Member.status != MemberStatus.REMOVED,
        )
    ):
        message = _("This person is already on your team.")
    else:
        message = _("This email belongs to another business. Ask them for a different one.")
    return FieldError("email", message, "already_member")


def resend_invitation(actor: Member, member: Member) -> None:
    lock_managed_member(actor, member)
    if member.status is not MemberStatus.INVITED:
        raise ConflictError("already_joined", _("This person has already joined."))
    queue_invitation(member)
    db.session.commit()


def update_member(actor: Member, member: Member, changes: dict[str, Any]) -> Member:
    """`store_ids` without `all_stores` limits the member to those stores."""
    lock_managed_member(actor, member)
    grant_access(
        actor,
        member,
        role=changes.get("role", member.role),
        all_stores=changes.get("all_stores", member.all_stores and "store_ids" not in changes),
        store_ids=changes.get("store_ids", member.store_ids),
    )
    member.name = changes.get("name", member.name)
    db.session.commit()
    return member


def remove_member(actor: Member, member: Member) -> None:
    lock_managed_member(actor, member)
    member.status = MemberStatus.REMOVED
    db.session.commit()


def leave_business(member: Member) -> None:
    if member.role is Role.OWNER:
        raise ForbiddenError(message=_("The owner can't leave the business."))
    member.status = MemberStatus.REMOVED
    db.session.commit()
