"""What each role may do, and which rows it sees."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_
from sqlalchemy.orm import InstrumentedAttribute

from wasla.errors import ForbiddenError
from wasla.team.models import Member, Role


class Permission(StrEnum):
    """Actions beyond the charges, links, notes and receipts that every member has."""

    INVOICES = "invoices"
    REFUNDS = "refunds"
    MANAGE_CUSTOMERS = "manage_customers"
    TEAM = "team"
    BUSINESS_SETTINGS = "business_settings"
    PAYOUTS = "payouts"
    # Bank details, the processor connection and deleting the business.
    OWNERSHIP = "ownership"


def list_permissions(member: Member) -> list[Permission]:
    if member.role is Role.OWNER:
        return list(Permission)
    if member.role is Role.STAFF:
        return []
    excluded = [Permission.OWNERSHIP] + ([] if member.all_stores else [Permission.PAYOUTS])
    return [permission for permission in Permission if permission not in excluded]


def require_permission(member: Member, permission: Permission) -> None:
    """For an action on one record, fetch the record first: out of scope is 404, before 403."""
    if permission not in list_permissions(member):
        raise ForbiddenError


def build_scope_condition(
    member: Member,
    merchant_column: InstrumentedAttribute[UUID],
    store_column: InstrumentedAttribute[UUID],
    author_column: InstrumentedAttribute[UUID],
) -> ColumnElement[bool]:
    """Members see their stores' rows; staff see only those that they authored."""
    conditions = [merchant_column == member.merchant_id]
    if not member.all_stores:
        conditions.append(store_column.in_(member.store_ids))
    if member.role is Role.STAFF:
        conditions.append(author_column == member.id)
    return and_(*conditions)
