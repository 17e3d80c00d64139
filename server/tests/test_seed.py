import os
import signal
import sqlite3
import subprocess
import sys
from contextlib import closing
from pathlib import Path

import pytest

from dev.demo.history import DAY_COUNT
from wasla.payments.models import PaymentMethod

SERVER_DIRECTORY = Path(__file__).parent.parent
CREATE_DEVELOPER_LOGIN = """
from dev.app import app
from tests.support.factories import create_user

with app.app_context():
    create_user("developer@example.com")
"""
KILL_SEED_AFTER_FIRST_DAY = """
import signal
from dev import seed
from dev.demo import history

history.mark_emails_sent = lambda: signal.raise_signal(signal.SIGKILL)
seed.seed_demo_business()
"""


def run_python(data_directory, *arguments):
    environment = {**os.environ, "DATA_DIR": str(data_directory)}
    command = [sys.executable, *arguments]
    return subprocess.run(command, cwd=SERVER_DIRECTORY, env=environment).returncode


@pytest.fixture(scope="module")
def data_directory(tmp_path_factory):
    """The state after a developer's sign-up, an interrupted seed and two complete ones."""
    directory = tmp_path_factory.mktemp("demo")
    assert run_python(directory, "-m", "dev.prepare") == 0
    assert run_python(directory, "-c", CREATE_DEVELOPER_LOGIN) == 0
    assert run_python(directory, "-c", KILL_SEED_AFTER_FIRST_DAY) == -signal.SIGKILL
    for _index in range(2):
        assert run_python(directory, "-m", "dev.seed") == 0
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


def test_interrupted_seed_is_completed_by_the_next_run(data_directory):
    statement = "SELECT COUNT(DISTINCT date(created_at)) FROM transactions"

    [day_count] = query_column(data_directory / "wasla.sqlite3", statement)

    assert day_count >= DAY_COUNT - 1


def test_seed_keeps_the_data_of_a_developer(data_directory):
    emails = query_column(data_directory / "wasla.sqlite3", "SELECT email FROM users")

    assert "developer@example.com" in emails


def test_seed_stores_the_logo_in_the_data_directory(data_directory):
    statement = "SELECT logo_storage_key FROM merchants"

    [storage_key] = query_column(data_directory / "wasla.sqlite3", statement)

    assert (data_directory / "files" / storage_key).is_file()
