"""The app and the sandbox in this process, with no worker, no webhooks and no mail delivery."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from flask import Flask
from werkzeug.serving import make_server

from dev import settings
from dev.sandbox.app import create_sandbox
from dev.sandbox.faults import Faults
from wasla.app import create_app
from wasla.config import load_config
from wasla.gateway.http import HttpPaymentGateway


@contextmanager
def run_stack(data_directory: Path) -> Iterator[tuple[Flask, Flask]]:
    """Yield the app and the sandbox, which listens on a free loopback port."""
    overrides = {"MAIL_SUPPRESS_SEND": True, "RATELIMIT_ENABLED": False}
    config = {**load_config(settings.build_environment(data_directory)), **overrides}
    sandbox = create_sandbox(
        data_directory / "sandbox.sqlite3",
        base_url=settings.SANDBOX_URL,
        webhook_url=f"{settings.API_URL}/webhooks/payments",
    )
    # No API listens, so no webhook is queued; the periodic tasks fetch every result.
    sandbox.extensions["faults"] = Faults(lost_webhook_rate=1)
    server = make_server("127.0.0.1", 0, sandbox, threaded=True)
    threading.Thread(target=server.serve_forever, args=[0.05], daemon=True).start()
    gateway = HttpPaymentGateway(f"http://127.0.0.1:{server.port}", settings.PROCESSOR_SECRET_KEY)
    try:
        yield create_app(config, gateway), sandbox
    finally:
        server.shutdown()
