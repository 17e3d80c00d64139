"""Runs the sandbox processor: `python -m dev.sandbox [PORT API_URL]`."""

import logging
import sys
import threading

from werkzeug.serving import make_server

from dev import settings
from dev.sandbox.app import create_sandbox, run_background_loop

port, api_url = sys.argv[1:] or (settings.SANDBOX_PORT, settings.API_URL)

logging.getLogger("werkzeug").setLevel(logging.WARNING)
settings.DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
sandbox = create_sandbox(
    settings.DATA_DIRECTORY / "sandbox.sqlite3",
    base_url=f"http://localhost:{port}",
    webhook_url=f"{api_url}/webhooks/payments",
)
threading.Thread(target=run_background_loop, args=[sandbox], daemon=True).start()
make_server("127.0.0.1", int(port), sandbox, threaded=True).serve_forever()
