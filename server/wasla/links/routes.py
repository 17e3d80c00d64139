from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import build_page_schema, fetch_one
from wasla.links import previews, queries, service
from wasla.links.models import LinkPreview, ListedType
from wasla.links.schemas import (
    LinkCreateSchema,
    LinkInputSchema,
    LinkPreviewSchema,
    LinkQuerySchema,
    LinkSchema,
    LinkUpdateSchema,
    PayableQuerySchema,
    PayableRowSchema,
    RecentPaymentsSchema,
)
from wasla.payables.models import Payable

blueprint = Blueprint("links", __name__)

PayableRowPageSchema = build_page_schema(PayableRowSchema)


def fetch_link(link_id: UUID) -> Payable:
    return fetch_one(queries.select_listed_payables(get_current_member(), ListedType.LINK), link_id)


@blueprint.post("/links")
@require_member
@blueprint.arguments(LinkCreateSchema)
@blueprint.response(201, LinkSchema)
def create_link(body: dict[str, Any]) -> queries.PayableSummary:
    """Create a payment link. After a timeout, repeat the request with the same `id`."""
    return queries.summarize_payable(service.create_link(get_current_member(), body))


@blueprint.get("/links")
@require_member
@blueprint.arguments(LinkQuerySchema, location="query")
@blueprint.response(200, PayableRowPageSchema)
def list_links(query: dict[str, Any]) -> queries.SummaryPage:
    """List payment links and shared charges, newest first."""
    return queries.fetch_summary_page(get_current_member(), ListedType.LINK, query)


@blueprint.get("/links/<uuid:link_id>")
@require_member
@blueprint.response(200, LinkSchema)
def get_link(link_id: UUID) -> queries.PayableSummary:
    return queries.summarize_payable(fetch_link(link_id))


@blueprint.put("/links/<uuid:link_id>")
@require_member
@blueprint.arguments(LinkUpdateSchema)
@blueprint.response(200, LinkSchema)
def update_link(body: dict[str, Any], link_id: UUID) -> queries.PayableSummary:
    """Replace a link's fields, until its first payment attempt. Its URL stays the same."""
    link = fetch_link(link_id)
    service.update_link(link, get_current_member(), body)
    return queries.summarize_payable(link)


@blueprint.post("/links/<uuid:link_id>/void")
@require_member
@blueprint.response(200, LinkSchema)
def void_link(link_id: UUID) -> queries.PayableSummary:
    """Stop a link from taking payments. Refused once it is paid and while a payment is pending."""
    link = fetch_link(link_id)
    service.void_link(link)
    return queries.summarize_payable(link)


@blueprint.post("/link-previews")
@require_member
@blueprint.arguments(LinkInputSchema)
@blueprint.response(201, LinkPreviewSchema)
def create_link_preview(body: dict[str, Any]) -> LinkPreview:
    """Return the URL of the customer's page for unsaved fields. It creates no link."""
    return previews.create_preview(get_current_member(), body)


@blueprint.get("/payables")
@require_member
@blueprint.arguments(PayableQuerySchema, location="query")
@blueprint.response(200, PayableRowPageSchema)
def list_payables(query: dict[str, Any]) -> queries.SummaryPage:
    """List links and invoices, newest first.

    `q` searches titles, items, invoice numbers, customers and internal notes.
    """
    return queries.fetch_summary_page(get_current_member(), query["type"], query)


@blueprint.get("/payables/recent-payments")
@require_member
@blueprint.response(200, RecentPaymentsSchema)
def list_recent_payments() -> dict[str, Any]:
    """List the latest payments of links and invoices. The app polls this for its alerts."""
    return {"items": queries.list_recent_payments(get_current_member())}
