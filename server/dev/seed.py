"""Creates the demo business once: `python -m dev.seed`. The stack must not be running."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager

from flask import Flask
from sqlalchemy import select
from werkzeug.serving import make_server

from dev import settings
from dev.demo.business import TEST_LOGINS
from dev.demo.history import create_history
from dev.sandbox.app import create_sandbox
from dev.sandbox.faults import Faults
from wasla.app import create_app
from wasla.auth.models import User
from wasla.config import load_config
from wasla.database import db
from wasla.gateway.http import HttpPaymentGateway


@contextmanager
def serve_sandbox() -> Iterator[tuple[Flask, str]]:
    """Serve the sandbox's own database on a free loopback port; yield the app and its URL."""
    sandbox = create_sandbox(
        settings.DATA_DIRECTORY / "sandbox.sqlite3",
        base_url=settings.SANDBOX_URL,
        webhook_url=f"{settings.API_URL}/webhooks/payments",
    )
    # No API listens yet, so no webhook is queued; the periodic tasks fetch every result.
    sandbox.extensions["faults"] = Faults(lost_webhook_rate=1)
    server = make_server("127.0.0.1", 0, sandbox, threaded=True)
    threading.Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
    try:
        yield sandbox, f"http://127.0.0.1:{server.port}"
    finally:
        server.shutdown()


def seed_demo_business() -> None:
    overrides = {"MAIL_SUPPRESS_SEND": True, "RATELIMIT_ENABLED": False}
    config = {**load_config(settings.build_environment()), **overrides}
    with serve_sandbox() as (sandbox, sandbox_url):
        app = create_app(config, HttpPaymentGateway(sandbox_url, settings.PROCESSOR_SECRET_KEY))
        with app.app_context():
            is_seeded = db.session.scalar(select(User.id).filter_by(email=TEST_LOGINS["owner"]))
        if not is_seeded:
            create_history(app, sandbox)
            print(f"Created the demo business. Sign in as {', '.join(TEST_LOGINS.values())}.")


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    seed_demo_business()
