"""Development entry for the API, the worker, beat and the `flask` command."""

import re

from flask import Flask, Response, request
from flask_mail import Message, email_dispatched

from dev.settings import PORT_OFFSET, build_environment
from wasla.app import create_app
from wasla.config import load_config

PREVIEW_ORIGIN = f"http://localhost:{8082 + PORT_OFFSET}"

# Rate limits are off because every developer and browser flow shares one address.
app = create_app({**load_config(build_environment()), "RATELIMIT_ENABLED": False})
celery = app.extensions["celery"]


@app.after_request
def allow_preview_origin(response: Response) -> Response:
    if request.origin == PREVIEW_ORIGIN:
        response.access_control_allow_origin = PREVIEW_ORIGIN
        response.access_control_allow_methods = ["GET", "POST", "PUT", "PATCH", "DELETE"]
        response.access_control_allow_headers = ["Authorization", "Content-Type", "Idempotency-Key"]
        response.access_control_max_age = 600
    return response


def allow_preview_framing(response: Response) -> Response:
    """The preview shows public pages in an iframe, where a phone has a WebView."""
    if policy := response.headers.get("Content-Security-Policy"):
        response.headers["Content-Security-Policy"] = policy.replace(
            "frame-ancestors 'none'", f"frame-ancestors {PREVIEW_ORIGIN}"
        )
    return response


# Flask runs these functions in reverse order, so this one sees the product's finished headers.
app.after_request_funcs[None].insert(0, allow_preview_framing)


@email_dispatched.connect
def print_one_time_code(_app: Flask, message: Message) -> None:
    if code := re.search(r"^\d{6}$", message.body or "", re.MULTILINE):
        print(f"Code for {message.recipients[0]}: {code[0]}", flush=True)
