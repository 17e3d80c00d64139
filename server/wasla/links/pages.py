from typing import Any
from uuid import UUID

from flask import Blueprint, Response, request

from wasla.checkout.panels import is_preview, render_form
from wasla.checkout.rendering import render_public_page
from wasla.checkout.schemas import TipQuoteSchema
from wasla.checkout.tips import parse_tip, quote_tip
from wasla.errors import NotFoundError
from wasla.links.previews import find_previewed_link

blueprint = Blueprint("link_previews", __name__, url_prefix="/link-previews/<uuid:preview_id>")


@blueprint.get("")
def show_link_preview(preview_id: UUID) -> Response:
    link = find_previewed_link(preview_id)
    # The form turns its pay buttons off by the `preview` query parameter.
    if link is None or not is_preview():
        return render_public_page("checkout/templates/not_found.html", status=404)
    return render_form(link, None)


@blueprint.get("/tip")
def get_preview_tip_quote(preview_id: UUID) -> Any:
    """The page's script calls this, relative to its own path, for a typed tip."""
    link = find_previewed_link(preview_id)
    if link is None:
        raise NotFoundError
    quote = quote_tip(link, parse_tip(request.args.get("amount", ""), link.currency))
    return TipQuoteSchema().dump(quote)
