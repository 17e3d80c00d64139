from flask import Blueprint, Response, send_file

from wasla.checkout.rendering import render_public_page
from wasla.merchants.logos import get_logo_path

# Every upload gets a new URL; the limit is how long a removed logo may stay in caches.
LOGO_MAX_AGE_SECONDS = 24 * 60 * 60

blueprint = Blueprint("merchant_pages", __name__)


@blueprint.get("/logos/<path:storage_key>")
def get_logo(storage_key: str) -> Response:
    return send_file(get_logo_path(storage_key), "image/png", max_age=LOGO_MAX_AGE_SECONDS)


@blueprint.get("/processor/return")
def show_processor_return() -> Response:
    """The app intercepts this URL, so only someone who finishes in a browser sees the page."""
    return render_public_page("merchants/templates/processor_return.html")
