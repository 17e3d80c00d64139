"""A page in place of the JSON error, for a browser that opens a broken or failing link."""

from http import HTTPStatus

from flask import Blueprint, Response, request

from wasla.checkout.rendering import render_public_page

blueprint = Blueprint("error_pages", __name__)


def is_browser_navigation() -> bool:
    """The app and the page's script accept JSON at least as much as HTML."""
    preferred_type = request.accept_mimetypes.best_match(["application/json", "text/html"])
    return request.method == "GET" and preferred_type == "text/html"


@blueprint.after_app_request
def render_error_page(response: Response) -> Response:
    status = response.status_code
    if status < HTTPStatus.BAD_REQUEST or not response.is_json or not is_browser_navigation():
        return response
    is_temporary = (
        status == HTTPStatus.TOO_MANY_REQUESTS or status >= HTTPStatus.INTERNAL_SERVER_ERROR
    )
    template_name = "error" if is_temporary else "not_found"
    return render_public_page(f"checkout/templates/{template_name}.html", status=status)
