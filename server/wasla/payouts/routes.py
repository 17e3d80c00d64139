from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page, PageQuerySchema, build_page_schema, fetch_one, fetch_page
from wasla.payouts import queries
from wasla.payouts.models import Payout, PayoutEntry
from wasla.payouts.schemas import (
    PayoutDetailSchema,
    PayoutEntrySchema,
    PayoutSchema,
    PayoutSummarySchema,
)
from wasla.team.permissions import Permission, require_permission

blueprint = Blueprint("payouts", __name__, url_prefix="/payouts")


def fetch_payout(payout_id: UUID) -> Payout:
    return fetch_one(queries.select_payouts(get_current_member()), payout_id)


@blueprint.get("")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(PayoutSchema))
def list_payouts(query: dict[str, Any]) -> Page[Payout]:
    """List payouts, latest expected date first."""
    require_permission(get_current_member(), Permission.PAYOUTS)
    return fetch_page(queries.select_payouts(get_current_member()), Payout.expected_at, query)


@blueprint.get("/summary")
@require_member
@blueprint.response(200, PayoutSummarySchema)
def get_payout_summary() -> queries.PayoutSummary:
    """Return the next payout and the amount that is on its way."""
    require_permission(get_current_member(), Permission.PAYOUTS)
    return queries.summarize_payouts(get_current_member())


@blueprint.get("/<uuid:payout_id>")
@require_member
@blueprint.response(200, PayoutDetailSchema)
def get_payout(payout_id: UUID) -> dict[str, Any]:
    """Return a payout with the totals of its entries."""
    payout = fetch_payout(payout_id)
    return {"payout": payout, "totals": queries.calculate_payout_totals(payout)}


@blueprint.get("/<uuid:payout_id>/entries")
@require_member
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, build_page_schema(PayoutEntrySchema))
def list_payout_entries(query: dict[str, Any], payout_id: UUID) -> Page[PayoutEntry]:
    """List the payments and refunds whose `netMinor` values add up to the payout."""
    statement = queries.select_entries(fetch_payout(payout_id))
    return fetch_page(statement, PayoutEntry.created_at, query)
