"""Every test gets the real app, an empty migrated database, an SMTP server and the sandbox.

The database is SQLite, or a temporary database on the server that TEST_DATABASE_URL names.
"""

import os
from collections import Counter

import flask_migrate
import pytest
from aiosmtpd.controller import Controller
from hypothesis import settings
from sqlalchemy import make_url

from dev.sandbox.app import create_sandbox
from dev.sandbox.faults import Faults
from dev.settings import build_environment
from tests.support import factories
from tests.support.api_client import ApiClient
from tests.support.production_stack import create_database
from tests.support.sandbox import SandboxClient
from tests.support.servers import Inbox, find_free_port, serve_wsgi_app
from wasla.app import create_app
from wasla.clock import get_utc_now
from wasla.config import load_config
from wasla.database import db
from wasla.limits import limiter
from wasla.rates.models import SupportedCurrency
from wasla.rates.service import refresh_rates

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


def pytest_collection_modifyitems(items):
    """pytest-xdist silently runs only one of the tests that share an id."""
    repeated_ids = [
        name for name, count in Counter(item.nodeid for item in items).items() if count > 1
    ]
    if repeated_ids:
        raise pytest.UsageError(f"Test ids are not unique: {repeated_ids}")


@pytest.fixture(scope="session")
def database_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("database")
    with create_database(directory, os.environ.get("TEST_DATABASE_URL")) as url:
        yield url


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Inbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="session")
def environment(tmp_path_factory, database_url, smtp_server):
    """The variables that configure the app under test."""
    return {
        **build_environment(tmp_path_factory.mktemp("data")),
        "DATABASE_URL": database_url,
        "PUBLIC_URL": f"http://127.0.0.1:{find_free_port()}",
        "PROCESSOR_URL": f"http://127.0.0.1:{find_free_port()}",
        "SMTP_PORT": str(smtp_server.port),
    }


@pytest.fixture(scope="session")
def sandbox_app(tmp_path_factory, environment):
    sandbox_app = create_sandbox(
        tmp_path_factory.mktemp("sandbox") / "sandbox.sqlite3",
        base_url=environment["PROCESSOR_URL"],
        webhook_url=f"{environment['PUBLIC_URL']}/webhooks/payments",
    )
    with serve_wsgi_app(sandbox_app, make_url(environment["PROCESSOR_URL"]).port):
        yield sandbox_app


@pytest.fixture(scope="session")
def sandbox_client(environment, sandbox_app):
    return SandboxClient(environment["PROCESSOR_URL"])


@pytest.fixture(scope="session")
def served_app(environment, sandbox_app):
    app = create_app(load_config(environment))
    app.test_client_class = ApiClient
    with app.app_context():
        flask_migrate.upgrade()
        refresh_rates()
    with serve_wsgi_app(app, make_url(environment["PUBLIC_URL"]).port):
        yield app


@pytest.fixture
def app(served_app, sandbox_app, smtp_server):
    """The app, with an app context and no state left from another test."""
    smtp_server.handler.messages.clear()
    smtp_server.handler.recipient_reply = None
    sandbox_app.extensions["faults"] = Faults()
    with sandbox_app.extensions["store"].open_transaction() as store:
        store.connection.execute("DELETE FROM records")
    with served_app.app_context():
        limiter.reset()
        for table in reversed(db.metadata.sorted_tables):
            if table is not SupportedCurrency.__table__:
                db.session.execute(table.delete())
        db.session.commit()
        yield served_app


@pytest.fixture
def sandbox(app, sandbox_client):
    return sandbox_client


@pytest.fixture
def inbox(app, smtp_server):
    return smtp_server.handler


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def owner(sandbox):
    """The owner of an AE business that settles in AED and can take payments."""
    return factories.create_owner(sandbox, email="owner@example.com")


@pytest.fixture
def client(owner):
    """An API client that is signed in as `owner`."""
    return factories.create_client(owner)


@pytest.fixture
def clock(time_machine):
    """A ticking clock for the app and the sandbox: `clock.shift(delta)`, `clock.move_to(time)`."""
    time_machine.move_to(get_utc_now())
    return time_machine
