import os
import sqlite3
import subprocess
import sys
from contextlib import closing
from pathlib import Path

import pytest

from wasla.payments.models import PaymentMethod

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    """The state after two starts of the development stack."""
    directory = tmp_path_factory.mktemp("demo")
    environment = {**os.environ, "DATA_DIR": str(directory)}
    for module in ("dev.prepare", "dev.seed", "dev.seed"):
        command = [sys.executable, "-m", module]
        subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment, check=True)
    return directory


def query_column(database_path, statement):
    with closing(sqlite3.connect(database_path)) as connection:
        return sorted(value for (value,) in connection.execute(statement))


def test_seed_creates_each_test_login_once(data_directory):
    emails = query_column(data_directory / "wasla.sqlite3", "SELECT email FROM members")

    assert emails == ["manager@example.com", "owner@example.com", "staff@example.com"]


def test_seed_takes_payments_by_every_method(data_directory):
    statement = "SELECT DISTINCT method FROM transactions WHERE net_minor IS NOT NULL"

    assert query_column(data_directory / "wasla.sqlite3", statement) == sorted(PaymentMethod)


def test_seed_leaves_no_queued_mail_or_webhooks(data_directory):
    emails = "SELECT id FROM outbox_emails WHERE status = 'queued'"
    events = "SELECT key FROM records WHERE type = 'EventRecord'"

    assert query_column(data_directory / "wasla.sqlite3", emails) == []
    assert query_column(data_directory / "sandbox.sqlite3", events) == []
