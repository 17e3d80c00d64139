from uuid import UUID

from sqlalchemy import Select, Text, cast, or_, select

from wasla.database import db
from wasla.team.models import Member, MemberStatus, Role


def select_members(member: Member) -> Select[Member]:
    """The base query: colleagues who work in one of the member's stores. Staff see no colleague."""
    statement = select(Member).where(
        Member.merchant_id == member.merchant_id, Member.status != MemberStatus.REMOVED
    )
    if member.role is Role.STAFF:
        return statement.where(Member.id == member.id)
    if member.all_stores:
        return statement
    # The two databases have no JSON containment operator in common.
    store_ids_text = cast(Member.store_ids, Text)
    shares_store = [store_ids_text.contains(str(store_id)) for store_id in member.store_ids]
    return statement.where(or_(Member.all_stores, *shares_store))


def fetch_owner(merchant_id: UUID) -> Member:
    return db.session.scalars(
        select(Member).filter_by(merchant_id=merchant_id, role=Role.OWNER)
    ).one()
