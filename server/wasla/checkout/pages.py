"""The payment page of a link, a charge or an invoice."""

from flask import Blueprint, Response

from wasla.checkout.cookies import read_payer
from wasla.checkout.panels import build_summary_context, is_preview, render_form, render_success
from wasla.checkout.queries import find_current_attempt
from wasla.checkout.rendering import (
    render_public_page,
)
from wasla.checkout.states import PageState, choose_page_state
from wasla.payables.models import Payable
from wasla.payables.queries import fetch_payable_by_token, find_payable_by_token
from wasla.payments.models import Transaction

blueprint = Blueprint("checkout", __name__, url_prefix="/p/<token>")


def find_own_attempt(payable: Payable) -> Transaction | None:
    payer = read_payer()
    return find_current_attempt(payable, payer) if payer and not is_preview() else None


@blueprint.get("")
def show_payment_page(token: str) -> Response:
    """Changes nothing, because mail scanners and chat previews fetch it too."""
    payable = find_payable_by_token(token)
    if payable is None:
        return render_public_page("checkout/templates/not_found.html", status=404)
    own_attempt = find_own_attempt(payable)
    state = choose_page_state(payable, own_attempt, is_preview=is_preview())
    if state is PageState.FORM:
        return render_form(payable, own_attempt)
    if own_attempt and state is PageState.SUCCEEDED:
        return render_success(payable, own_attempt)
    shows_summary = state in (PageState.PAID, PageState.BUSY)
    context = build_summary_context(payable, payable) if shows_summary else {}
    return render_public_page(
        f"checkout/templates/{state}.html", merchant=payable.merchant, **context
    )


@blueprint.get("/state")
def get_page_state(token: str) -> dict[str, str]:
    """Polled while someone else is paying."""
    payable = fetch_payable_by_token(token)
    state = choose_page_state(payable, find_own_attempt(payable), is_preview=is_preview())
    return {"state": state}
