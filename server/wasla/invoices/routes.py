from typing import Any
from uuid import UUID

from wasla.auth.guards import get_current_member, require_member
from wasla.blueprints import Blueprint
from wasla.fetching import Page, build_page_schema
from wasla.invoices import drafts, service
from wasla.invoices.dates import Schedule
from wasla.invoices.details import InvoiceDetails, load_invoice_details
from wasla.invoices.models import Invoice
from wasla.invoices.queries import fetch_invoice, fetch_invoice_page
from wasla.invoices.schemas import (
    ClientIdSchema,
    InvoiceCreateSchema,
    InvoiceInputSchema,
    InvoiceQuerySchema,
    InvoiceSchema,
    InvoiceSummarySchema,
    InvoiceTotalsSchema,
    MarkPaidSchema,
    RecurrenceDatesSchema,
    ScheduleQuerySchema,
)
from wasla.invoices.totals import InvoiceTotals, calculate_invoice_totals
from wasla.team.models import Member
from wasla.team.permissions import Permission, require_permission

PREVIEW_DATE_COUNT = 12

blueprint = Blueprint("invoices", __name__, url_prefix="/invoices")


def get_invoicing_member() -> Member:
    member = get_current_member()
    require_permission(member, Permission.INVOICES)
    return member


@blueprint.post("")
@require_member
@blueprint.arguments(InvoiceCreateSchema)
@blueprint.response(201, InvoiceSchema)
def create_invoice(body: dict[str, Any]) -> InvoiceDetails:
    """Create a draft. After a timeout, repeat the request with the same `id`."""
    return load_invoice_details(drafts.create_draft(get_invoicing_member(), body))


@blueprint.get("")
@require_member
@blueprint.arguments(InvoiceQuerySchema, location="query")
@blueprint.response(200, build_page_schema(InvoiceSummarySchema))
def list_invoices(query: dict[str, Any]) -> Page[Invoice]:
    """List invoices, newest first. `q` searches numbers, titles, recipients and items."""
    return fetch_invoice_page(get_invoicing_member(), query)


@blueprint.get("/totals")
@require_member
@blueprint.response(200, InvoiceTotalsSchema)
def get_invoice_totals() -> InvoiceTotals:
    """Return the outstanding and overdue amounts, in the settlement currency."""
    return calculate_invoice_totals(get_invoicing_member())


@blueprint.get("/recurrence-dates")
@require_member
@blueprint.arguments(ScheduleQuerySchema, location="query")
@blueprint.response(200, RecurrenceDatesSchema)
def preview_recurrence_dates(query: dict[str, Any]) -> dict[str, Any]:
    """Return the issue dates that a recurring invoice with these fields would have."""
    get_invoicing_member()
    dates = Schedule(**query).list_dates()
    has_end = query["recurrence_end"] or query["recurrence_count"]
    return {
        "dates": dates[:PREVIEW_DATE_COUNT],
        "total_count": len(dates) if has_end else None,
        "last_date": dates[-1] if has_end and dates else None,
    }


@blueprint.get("/<uuid:invoice_id>")
@require_member
@blueprint.response(200, InvoiceSchema)
def get_invoice(invoice_id: UUID) -> InvoiceDetails:
    return load_invoice_details(fetch_invoice(get_current_member(), invoice_id))


@blueprint.put("/<uuid:invoice_id>")
@require_member
@blueprint.arguments(InvoiceInputSchema)
@blueprint.response(200, InvoiceSchema)
def update_invoice(body: dict[str, Any], invoice_id: UUID) -> InvoiceDetails:
    """Replace the fields of a draft."""
    invoice = fetch_invoice(get_current_member(), invoice_id)
    drafts.update_draft(invoice, get_current_member(), body)
    return load_invoice_details(invoice)


@blueprint.delete("/<uuid:invoice_id>")
@require_member
@blueprint.response(204)
def delete_invoice(invoice_id: UUID) -> None:
    """Delete a draft with its attachments."""
    drafts.delete_draft(fetch_invoice(get_current_member(), invoice_id))


@blueprint.post("/<uuid:invoice_id>/send")
@require_member
@blueprint.response(200, InvoiceSchema)
def send_invoice(invoice_id: UUID) -> InvoiceDetails:
    """Number and email a draft, or start its series. Repeating the request sends nothing."""
    invoice = fetch_invoice(get_current_member(), invoice_id)
    service.send_invoice(invoice)
    return load_invoice_details(invoice)


@blueprint.post("/<uuid:invoice_id>/resend")
@require_member
@blueprint.response(200, InvoiceSchema)
def resend_invoice(invoice_id: UUID) -> InvoiceDetails:
    """Email a sent invoice again, to the customer's current address."""
    invoice = fetch_invoice(get_current_member(), invoice_id)
    service.resend_invoice(invoice)
    return load_invoice_details(invoice)


@blueprint.post("/<uuid:invoice_id>/void")
@require_member
@blueprint.response(200, InvoiceSchema)
def void_invoice(invoice_id: UUID) -> InvoiceDetails:
    """Void an invoice or stop a series. Refused once it is paid and while a payment is pending."""
    invoice = fetch_invoice(get_current_member(), invoice_id)
    service.void_invoice(invoice)
    return load_invoice_details(invoice)


@blueprint.post("/<uuid:invoice_id>/mark-paid")
@require_member
@blueprint.arguments(MarkPaidSchema)
@blueprint.response(200, InvoiceSchema)
def mark_invoice_paid(body: dict[str, Any], invoice_id: UUID) -> InvoiceDetails:
    """Record payment by cash or bank transfer. Refused while a card payment is pending."""
    invoice = fetch_invoice(get_current_member(), invoice_id)
    service.mark_invoice_paid(invoice, body["method"])
    return load_invoice_details(invoice)


@blueprint.post("/<uuid:invoice_id>/mark-unpaid")
@require_member
@blueprint.response(200, InvoiceSchema)
def mark_invoice_unpaid(invoice_id: UUID) -> InvoiceDetails:
    """Reopen an invoice that was marked as paid. Refused for one that was paid online."""
    invoice = fetch_invoice(get_current_member(), invoice_id)
    service.mark_invoice_unpaid(invoice, get_current_member())
    return load_invoice_details(invoice)


@blueprint.post("/<uuid:invoice_id>/duplicate")
@require_member
@blueprint.arguments(ClientIdSchema, required=False)
@blueprint.response(201, InvoiceSchema)
def duplicate_invoice(body: dict[str, Any], invoice_id: UUID) -> InvoiceDetails:
    """Create a draft from an invoice, with its attachments and today's date."""
    original = fetch_invoice(get_current_member(), invoice_id)
    draft = drafts.duplicate_invoice(original, get_current_member(), body["id"])
    return load_invoice_details(draft)
