"""SQLite's connection settings, and its one write lock.

A read opens no transaction. The first write or lock of a transaction emits BEGIN IMMEDIATE.
"""

import sqlite3
import time
from typing import Any

from sqlalchemy import Connection, Engine, event

# Below the app's 15 s request timeout, so that the client receives the error response.
BUSY_TIMEOUT_MS = 10_000
WRITE_LOCK_POLL_MS = 1


def init_sqlite_engine(engine: Engine) -> None:
    event.listen(engine, "connect", configure_connection)
    event.listen(engine, "before_cursor_execute", begin_before_write)


def configure_connection(connection: sqlite3.Connection, _record: Any) -> None:
    connection.isolation_level = "IMMEDIATE"
    connection.execute(f"PRAGMA busy_timeout = {BUSY_TIMEOUT_MS}")
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")


def begin_before_write(
    _connection: Connection,
    cursor: sqlite3.Cursor,
    _statement: str,
    _parameters: Any,
    context: Any,
    _is_many: bool,
) -> None:
    """SQLite ignores FOR UPDATE, so a locking SELECT has the execution option `locks_rows`."""
    is_write = context.is_crud or context.execution_options.get("locks_rows")
    if is_write and not cursor.connection.in_transaction:
        acquire_write_lock(cursor.connection)


def acquire_write_lock(connection: sqlite3.Connection) -> None:
    """Poll at a fixed interval: SQLite's own backoff grows to 100 ms and leaves the lock idle."""
    deadline = time.monotonic() + BUSY_TIMEOUT_MS / 1000
    connection.execute(f"PRAGMA busy_timeout = {WRITE_LOCK_POLL_MS}")
    try:
        while not connection.in_transaction:
            try:
                connection.execute("BEGIN IMMEDIATE")
            except sqlite3.OperationalError as error:
                if error.sqlite_errorcode != sqlite3.SQLITE_BUSY or time.monotonic() > deadline:
                    raise
    finally:
        connection.execute(f"PRAGMA busy_timeout = {BUSY_TIMEOUT_MS}")
