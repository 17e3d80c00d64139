import sqlite3
import threading

import pytest

from wasla import sqlite_connections
from wasla.sqlite_connections import BUSY_TIMEOUT_MS, acquire_write_lock, configure_connection


@pytest.fixture
def connections(tmp_path):
    """Two connections to one database, of which the first holds the write lock."""
    holder, waiter = (sqlite3.connect(tmp_path / "db", check_same_thread=False) for _ in range(2))
    configure_connection(holder, None)
    configure_connection(waiter, None)
    acquire_write_lock(holder)
    yield holder, waiter
    holder.close()
    waiter.close()


def test_writer_gets_the_lock_when_its_holder_commits(connections):
    holder, waiter = connections
    commit_timer = threading.Timer(0.05, holder.commit)
    commit_timer.start()

    acquire_write_lock(waiter)

    commit_timer.join()
    assert (holder.in_transaction, waiter.in_transaction) == (False, True)


def test_writer_fails_after_the_busy_timeout(connections, monkeypatch):
    _holder, waiter = connections
    monkeypatch.setattr(sqlite_connections, "BUSY_TIMEOUT_MS", 20)

    with pytest.raises(sqlite3.OperationalError, match="database is locked"):
        acquire_write_lock(waiter)


def test_polling_restores_the_busy_timeout(connections):
    holder, _waiter = connections

    assert holder.execute("PRAGMA busy_timeout").fetchone() == (BUSY_TIMEOUT_MS,)
