"""The production entry points as real processes on loopback, beside the sandbox and an inbox."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from uuid import uuid4

import httpx
from aiosmtpd.controller import Controller
from sqlalchemy import create_engine, make_url, text

from dev.settings import build_environment
from tests.support.sandbox import SandboxClient
from tests.support.servers import Inbox, find_free_port, get_text_body

SERVER_DIRECTORY = Path(__file__).parent.parent.parent
CELERY = [sys.executable, "-m", "celery", "--quiet", "--app", "wasla.worker"]


@contextmanager
def create_database(directory, server_url=None):
    """Yield the URL of an empty database: on the PostgreSQL server `server_url`, else SQLite."""
    if not server_url:
        yield f"sqlite:///{directory}/wasla.sqlite3"
        return
    database_name = f"wasla_test_{uuid4().hex}"
    with create_engine(server_url, isolation_level="AUTOCOMMIT").connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        try:
            yield make_url(server_url).set(database=database_name).render_as_string(False)
        finally:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


def wait_until(condition, timeout_seconds=60, interval_seconds=0.1):
    """Return the first truthy result of `condition`; a connection error counts as falsy."""
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            if result := condition():
                return result
        time.sleep(interval_seconds)
    raise TimeoutError(f"The condition was not met within {timeout_seconds} s")


class ProductionStack:
    """Without `uses_redis`, the broker is SQLite and each process has its own rate limits."""

    def __init__(self, directory, database_url, *, api_count=1, uses_redis=True, **variables):
        self.directory = directory
        self.processes = {}
        self.inbox = Inbox()
        self.smtp_server = None
        self.smtp_port, sandbox_port, redis_port = (find_free_port() for _ in range(3))
        self.api_urls = [f"http://127.0.0.1:{find_free_port()}" for _ in range(api_count)]
        self.sandbox = SandboxClient(f"http://127.0.0.1:{sandbox_port}")
        self.environment = {
            **build_environment(directory),
            "DATABASE_URL": database_url,
            "PUBLIC_URL": self.api_urls[0],
            "PROCESSOR_URL": self.sandbox.url,
            "SMTP_PORT": str(self.smtp_port),
            "WEB_CONCURRENCY": "1",
            **variables,
        }
        self.commands = {
            "sandbox": [sys.executable, "-m", "dev.sandbox", str(sandbox_port), self.api_urls[0]],
            "worker": [*CELERY, "worker", "--concurrency", "2" if uses_redis else "1"],
            "beat": [*CELERY, "beat"],
        }
        for index, url in enumerate(self.api_urls):
            bind_address = url.removeprefix("http://")
            self.commands[f"api{index}"] = [sys.executable, "-m", "gunicorn", "-b", bind_address]
        if uses_redis:
            self.environment["CELERY_BROKER_URL"] = f"redis://127.0.0.1:{redis_port}"
            options = ["--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""]
            self.commands["redis"] = ["redis-server", *options]

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        for name in list(self.processes):
            self.kill_process(name)
        self.stop_smtp()

    def run_python(self, *arguments):
        environment = {**os.environ, **self.environment}
        subprocess.run(
            [sys.executable, *arguments], cwd=SERVER_DIRECTORY, env=environment, check=True
        )

    def migrate(self):
        self.run_python("-m", "flask", "--app", "wasla.wsgi", "db", "upgrade")

    def start(self, *names):
        """Migrate, then start the inbox and the processes `names`, by default all."""
        self.migrate()
        self.start_smtp()
        for name in names or self.commands:
            self.start_process(name)
        self.wait_until_ready()

    def wait_until_ready(self):
        wait_until(lambda: self.sandbox.http.get("/").status_code)
        for index, url in enumerate(self.api_urls):
            if f"api{index}" in self.processes:
                wait_until(lambda url=url: httpx.get(f"{url}/readyz").is_success)

    def start_process(self, name):
        with (self.directory / f"{name}.log").open("ab") as log_file:
            self.processes[name] = subprocess.Popen(
                self.commands[name],
                cwd=SERVER_DIRECTORY,
                env={**os.environ, **self.environment},
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )

    def kill_process(self, name):
        """Send SIGKILL to the process and its children."""
        process = self.processes.pop(name)
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text()

    def start_smtp(self):
        self.smtp_server = Controller(self.inbox, hostname="127.0.0.1", port=self.smtp_port)
        self.smtp_server.start()

    def stop_smtp(self):
        if self.smtp_server:
            self.smtp_server.stop()
            self.smtp_server = None

    def sign_in(self, email):
        """Return an HTTP client for the first API instance, signed in by the emailed code."""
        client = httpx.Client(base_url=self.api_urls[0], timeout=15)
        client.post("/auth/request-code", json={"email": email}).raise_for_status()
        body = get_text_body(self.inbox.list_messages(email)[-1])
        code = next(word for word in body.split() if word.isdigit() and len(word) == 6)
        tokens = client.post("/auth/verify", json={"email": email, "code": code}).json()
        client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        return client

    def create_owner(self, email="owner@example.com"):
        """Return the HTTP client of the owner of a new business that can take payments."""
        client = self.sign_in(email)
        client.post("/merchant", json={"name": "Bloom & Bay", "country": "AE"}).raise_for_status()
        connect_url = client.post("/merchant/processor/connect").json()["url"]
        self.sandbox.set_account_status(connect_url.rpartition("/")[2], "enabled")
        client.post("/merchant/processor/sync").raise_for_status()
        return client
