"""Creates the demo business once: `python -m dev.seed`. The stack must not be running.

It works on a copy of the databases, so an interrupted run leaves them as they were.
"""

import logging
import shutil
import sqlite3
from contextlib import closing
from pathlib import Path

from dev import settings
from dev.demo.business import TEST_LOGINS
from dev.demo.history import create_history
from dev.demo.stack import run_stack

STAGING_DIRECTORY = settings.DATA_DIRECTORY / "seed-staging"
APP_DATABASE_NAME = "wasla.sqlite3"
SANDBOX_DATABASE_NAME = "sandbox.sqlite3"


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


def seed_demo_business() -> None:
    shutil.rmtree(STAGING_DIRECTORY, ignore_errors=True)
    if has_demo_business():
        return
    STAGING_DIRECTORY.mkdir()
    copy_databases(settings.DATA_DIRECTORY, STAGING_DIRECTORY)
    with run_stack(STAGING_DIRECTORY) as (app, sandbox):
        create_history(app, sandbox)
    shutil.copytree(
        STAGING_DIRECTORY / "files", settings.DATA_DIRECTORY / "files", dirs_exist_ok=True
    )
    copy_databases(STAGING_DIRECTORY, settings.DATA_DIRECTORY)
    shutil.rmtree(STAGING_DIRECTORY)
    print(f"Created the demo business. Sign in as {', '.join(TEST_LOGINS.values())}.")


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    seed_demo_business()
