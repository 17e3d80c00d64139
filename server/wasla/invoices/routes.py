from flask_smorest import Blueprint

from wasla.auth.guards import get_current_member, require_member
from wasla.invoices.schemas import InvoiceTotalsSchema
from wasla.invoices.totals import InvoiceTotals, calculate_invoice_totals
from wasla.team.permissions import Permission, require_permission

blueprint = Blueprint("invoices", __name__, url_prefix="/invoices")


@blueprint.get("/totals")
@require_member
@blueprint.response(200, InvoiceTotalsSchema)
def get_invoice_totals() -> InvoiceTotals:
    """Return the outstanding and overdue amounts, in the settlement currency."""
    require_permission(get_current_member(), Permission.INVOICES)
    return calculate_invoice_totals(get_current_member())
