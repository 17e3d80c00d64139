"""Production settings, read by `gunicorn` when it starts in this directory."""

import gc
import os

wsgi_app = "wasla.wsgi:app"
bind = os.environ.get("BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# A charge holds a thread while it waits for the processor, and reads must not queue behind it.
threads = 32
# Longer than a processor call, so that a restart lets payments in progress finish.
graceful_timeout = 20
# gunicorn drops a connection whose body was refused unread, without announcing it, which fails the
# next request sent on it. The proxy keeps the clients' connections alive.
keepalive = 0


def post_worker_init(_worker: object) -> None:
    """Take the loaded app out of garbage collection, so that a full collection stays short."""
    gc.freeze()
