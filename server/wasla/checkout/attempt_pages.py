"""The JSON endpoints that the payment page's script calls, and the 3-D Secure return page."""

from contextlib import suppress
from typing import Any
from uuid import UUID

from flask import Blueprint, Response, redirect, request
from werkzeug import Response as BaseResponse

from wasla.blueprints import ArgumentsParser
from wasla.checkout import service
from wasla.checkout.cookies import read_payer
from wasla.checkout.panels import is_preview
from wasla.checkout.rendering import render_public_page
from wasla.checkout.schemas import AttemptCreateSchema, AttemptSchema, TipQuoteSchema
from wasla.checkout.tips import parse_tip, quote_tip
from wasla.database import db
from wasla.errors import ApiError, ForbiddenError, NotFoundError
from wasla.gateway.interface import GatewayUnavailableError
from wasla.i18n import _
from wasla.idempotency import read_idempotent_request
from wasla.payables.pricing import validate_amount_limit
from wasla.payables.queries import fetch_payable_by_token
from wasla.payments import attempts
from wasla.payments.models import Transaction

blueprint = Blueprint("checkout_attempts", __name__, url_prefix="/p/<token>")


@blueprint.before_request
def refuse_preview_writes() -> None:
    if request.method == "POST" and is_preview():
        raise ForbiddenError("preview", _("This is a preview. Payments are turned off."))


def find_attempt(token: str, attempt_id: UUID) -> Transaction | None:
    attempt = db.session.get(Transaction, attempt_id)
    return attempt if attempt and attempt.source.token == token else None


def fetch_own_attempt(token: str, attempt_id: UUID) -> Transaction:
    attempt, payer = find_attempt(token, attempt_id), read_payer()
    if attempt is None or payer is None or not payer.owns_attempt(attempt):
        raise NotFoundError
    return attempt


@blueprint.post("/opened")
def mark_opened(token: str) -> Response:
    service.mark_opened(fetch_payable_by_token(token))
    return Response(status=204)


@blueprint.get("/tip")
def get_tip_quote(token: str) -> Any:
    payable = fetch_payable_by_token(token)
    if not (payable.accepts_payment or is_preview()):
        raise NotFoundError
    quote = quote_tip(payable, parse_tip(request.args.get("amount", ""), payable.currency))
    validate_amount_limit(quote.amount_minor, payable.currency)
    return TipQuoteSchema().dump(quote)


@blueprint.post("/attempts")
def start_attempt(token: str) -> Any:
    payable, payer = fetch_payable_by_token(token), read_payer()
    if payer is None:
        message = _("Allow cookies for this page, then reload it to pay.")
        raise ApiError("cookies_required", message)
    body = ArgumentsParser().parse(AttemptCreateSchema(), request, location="json")
    idempotent_request = payer.scope_request(read_idempotent_request(body))
    return AttemptSchema().dump(service.start_attempt(payable, payer, body, idempotent_request))


@blueprint.post("/attempts/<uuid:attempt_id>/refresh")
def refresh_attempt(token: str, attempt_id: UUID) -> Any:
    return AttemptSchema().dump(service.refresh_attempt(fetch_own_attempt(token, attempt_id)))


@blueprint.post("/attempts/<uuid:attempt_id>/cancel")
def cancel_attempt(token: str, attempt_id: UUID) -> Any:
    return AttemptSchema().dump(attempts.cancel_attempt(fetch_own_attempt(token, attempt_id)))


@blueprint.get("/attempts/<uuid:attempt_id>/return")
def show_challenge_return(token: str, attempt_id: UUID) -> BaseResponse:
    """The challenge ends here, in the payment page's frame or in the app's sheet.

    Whichever of those opened it fetches the outcome itself, so this page states none. A payer
    whose bank opened it in a tab of its own goes on to the payment page.
    """
    attempt = find_attempt(token, attempt_id)
    if attempt is None:
        return render_public_page("checkout/templates/not_found.html", status=404)
    with suppress(GatewayUnavailableError):
        attempts.confirm_attempt(attempt)
    payer, is_top_level = read_payer(), request.headers.get("Sec-Fetch-Dest") == "document"
    if is_top_level and payer and payer.owns_attempt(attempt):
        return redirect(f"{attempt.source.url}?lang={attempt.payer_language}")
    return render_public_page(
        "checkout/templates/challenge_return.html",
        merchant=attempt.merchant,
        frame_ancestors="'self'",
    )
