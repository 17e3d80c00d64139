"""Rendering of public pages, with the branding and the Content Security Policy that they share."""

import gzip
import secrets
from typing import Any
from urllib.parse import urlencode, urlsplit

from flask import Response, current_app, render_template, request

from wasla.i18n import get_language
from wasla.merchants.branding import choose_text_color
from wasla.merchants.models import DEFAULT_BRAND_COLOR, Merchant


def get_processor_origin() -> str:
    url = urlsplit(str(current_app.config["PROCESSOR_URL"]))
    return f"{url.scheme}://{url.netloc}"


def build_content_security_policy(style_nonce: str, frame_ancestors: str) -> str:
    return "; ".join(
        [
            "default-src 'none'",
            "script-src 'self'",
            f"style-src 'nonce-{style_nonce}'",
            "img-src 'self' data:",
            "font-src 'self'",
            "connect-src 'self'",
            f"frame-src 'self' {get_processor_origin()}",
            "form-action 'none'",
            "base-uri 'none'",
            f"frame-ancestors {frame_ancestors}",
        ]
    )


def build_page_url(**query: str) -> str:
    """Return the current page's path and query string, with the values of `query` replaced."""
    return f"{request.path}?{urlencode({**request.args.to_dict(), **query})}"


def render_public_page(
    template_name: str,
    *,
    merchant: Merchant | None = None,
    status: int = 200,
    frame_ancestors: str = "'none'",
    **context: Any,
) -> Response:
    """Render a template that extends "checkout/templates/layout.html", branded for `merchant`."""
    style_nonce = secrets.token_urlsafe(16)
    brand_color = merchant.brand_color if merchant else DEFAULT_BRAND_COLOR
    html = render_template(
        template_name,
        merchant=merchant,
        brand_color=brand_color,
        brand_text_color=choose_text_color(brand_color),
        style_nonce=style_nonce,
        other_language_url=build_page_url(lang="en" if get_language() == "ar" else "ar"),
        **context,
    )
    response = Response(html, status)
    response.headers["Content-Security-Policy"] = build_content_security_policy(
        style_nonce, frame_ancestors
    )
    if request.accept_encodings["gzip"]:
        response.data = gzip.compress(response.data, compresslevel=6)
        response.content_encoding = "gzip"
    return response
