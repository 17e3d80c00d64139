"""Creates the demo business once: `python -m dev.seed`. The stack must not be running.

It works on a copy of the databases, so an interrupted run leaves them as they were.
"""

import logging
import shutil
import sqlite3
import threading
from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path

from flask import Flask
from werkzeug.serving import make_server

from dev import settings
from dev.demo.business import TEST_LOGINS
from dev.demo.history import create_history
from dev.sandbox.app import create_sandbox
from dev.sandbox.faults import Faults
from wasla.app import create_app
from wasla.config import load_config
from wasla.gateway.http import HttpPaymentGateway

STAGING_DIRECTORY = settings.DATA_DIRECTORY / "seed-staging"
APP_DATABASE_NAME = "wasla.sqlite3"
SANDBOX_DATABASE_NAME = "sandbox.sqlite3"


@contextmanager
def serve_sandbox() -> Iterator[tuple[Flask, str]]:
    """Serve the staged sandbox on a free loopback port; yield the app and its URL."""
    sandbox = create_sandbox(
        STAGING_DIRECTORY / SANDBOX_DATABASE_NAME,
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


def has_demo_business() -> bool:
    with closing(sqlite3.connect(settings.DATA_DIRECTORY / APP_DATABASE_NAME)) as connection:
        cursor = connection.execute("SELECT 1 FROM users WHERE email = ?", [TEST_LOGINS["owner"]])
        return cursor.fetchone() is not None


def copy_databases(source_directory: Path, target_directory: Path) -> None:
    """Each copy is one transaction. The app's is last, because it decides `has_demo_business`."""
    for name in (SANDBOX_DATABASE_NAME, APP_DATABASE_NAME):
        with (
            closing(sqlite3.connect(source_directory / name)) as source,
            closing(sqlite3.connect(target_directory / name)) as target,
        ):
            source.backup(target)


def create_staged_history() -> None:
    overrides = {"MAIL_SUPPRESS_SEND": True, "RATELIMIT_ENABLED": False}
    config = {**load_config(settings.build_environment(STAGING_DIRECTORY)), **overrides}
    with serve_sandbox() as (sandbox, sandbox_url):
        app = create_app(config, HttpPaymentGateway(sandbox_url, settings.PROCESSOR_SECRET_KEY))
        create_history(app, sandbox)


def seed_demo_business() -> None:
    shutil.rmtree(STAGING_DIRECTORY, ignore_errors=True)
    if has_demo_business():
        return
    STAGING_DIRECTORY.mkdir()
    copy_databases(settings.DATA_DIRECTORY, STAGING_DIRECTORY)
    create_staged_history()
    shutil.copytree(
        STAGING_DIRECTORY / "files", settings.DATA_DIRECTORY / "files", dirs_exist_ok=True
    )
    copy_databases(STAGING_DIRECTORY, settings.DATA_DIRECTORY)
    shutil.rmtree(STAGING_DIRECTORY)
    print(f"Created the demo business. Sign in as {', '.join(TEST_LOGINS.values())}.")


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    seed_demo_business()
