"""Runs the sandbox processor: `python -m dev.sandbox`."""

import logging
import threading

from werkzeug.serving import make_server

from dev import settings
from dev.sandbox.app import create_sandbox, run_background_loop

logging.getLogger("werkzeug").setLevel(logging.WARNING)
settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
sandbox = create_sandbox(
    settings.DATA_DIRECTORY / "sandbox.sqlite3",
    base_url=settings.SANDBOX_URL,
    webhook_url=f"{settings.API_URL}/webhooks/payments",
)
threading.Thread(target=run_background_loop, args=[sandbox], daemon=True).start()
make_server("127.0.0.1", settings.SANDBOX_PORT, sandbox, threaded=True).serve_forever()
