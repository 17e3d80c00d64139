"""The sandbox's own database: JSON records in one SQLite table."""

import sqlite3
import threading
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import TypeVar

import msgspec
from flask import current_app

SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = NORMAL;
CREATE TABLE IF NOT EXISTS records (
    type TEXT, key TEXT, queue TEXT, body BLOB, PRIMARY KEY (type, key)
);
CREATE INDEX IF NOT EXISTS records_queue ON records (type, queue);
"""


class Record(msgspec.Struct, kw_only=True):
    key: str

    @property
    def queue(self) -> str:
        """The indexed value by which `Store.list_records` finds records that await work."""
        return ""


RecordT = TypeVar("RecordT", bound=Record)


class Store:
    def __init__(self, database_path: Path) -> None:
        self.lock = threading.RLock()
        self.connection = sqlite3.connect(database_path, check_same_thread=False)
        self.connection.executescript(SCHEMA)

    @contextmanager
    def open_transaction(self) -> Iterator["Store"]:
        with self.lock, self.connection:
            yield self

    def find_record(self, record_type: type[RecordT], key: object) -> RecordT | None:
        row = self.connection.execute(
            "SELECT body FROM records WHERE type = ? AND key = ?", (record_type.__name__, str(key))
        ).fetchone()
        return msgspec.json.decode(row[0], type=record_type) if row else None

    def list_records(self, record_type: type[RecordT], queue: str | None = None) -> list[RecordT]:
        query, parameters = "SELECT body FROM records WHERE type = ?", [record_type.__name__]
        if queue is not None:
            query, parameters = f"{query} AND queue = ?", [*parameters, queue]
        rows = self.connection.execute(f"{query} ORDER BY rowid", parameters)
        return [msgspec.json.decode(body, type=record_type) for (body,) in rows]

    def save_record(self, record: Record) -> None:
        self.connection.execute(
            "INSERT INTO records VALUES (?, ?, ?, ?) "
            "ON CONFLICT DO UPDATE SET queue = excluded.queue, body = excluded.body",
            (type(record).__name__, record.key, record.queue, msgspec.json.encode(record)),
        )

    def delete_record(self, record: Record) -> None:
        self.connection.execute(
            "DELETE FROM records WHERE type = ? AND key = ?", (type(record).__name__, record.key)
        )


@contextmanager
def open_store() -> Iterator[Store]:
    """Give exclusive access to the current sandbox's store, and commit on exit."""
    with current_app.extensions["store"].open_transaction() as store:
        yield store
