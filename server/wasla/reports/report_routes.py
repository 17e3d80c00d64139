from typing import Any

from flask import Response, stream_with_context

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.reports import totals
from wasla.reports.export import generate_csv
from wasla.reports.filters import TransactionFilter
from wasla.reports.schemas import ReportSummarySchema, ReportTotalsSchema, TransactionFilterSchema

blueprint = Blueprint("reports", __name__, url_prefix="/transactions")


@blueprint.get("/totals")
@require_member
@blueprint.arguments(TransactionFilterSchema, location="query")
@blueprint.response(200, ReportTotalsSchema)
def get_totals(query: dict[str, Any]) -> dict[str, Any]:
    """Return the totals of a filter, and of each of its days."""
    return totals.calculate_totals(get_current_member(), TransactionFilter(**query))


@blueprint.get("/summary")
@require_member
@blueprint.arguments(TransactionFilterSchema, location="query")
@blueprint.response(200, ReportSummarySchema)
def get_summary(query: dict[str, Any]) -> dict[str, Any]:
    """Return the totals of a filter by store and by member."""
    return totals.calculate_summary(get_current_member(), TransactionFilter(**query))


@blueprint.get("/export")
@require_member
@blueprint.arguments(TransactionFilterSchema, location="query")
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_transactions(query: dict[str, Any]) -> Response:
    """Download the transactions of a filter as CSV."""
    chunks = generate_csv(get_current_member(), TransactionFilter(**query))
    return Response(
        stream_with_context(chunks),
        mimetype="text/csv",
        headers={"Content-Disposition": "attachment; filename=transactions.csv"},
    )
