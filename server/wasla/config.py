"""Settings, read from environment variables."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from wasla.limits import MAX_JSON_BYTES

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "PUBLIC_URL",
    "TRUSTED_PROXY_COUNT",
    "DATA_DIR",
    "DATABASE_URL",
    "CELERY_BROKER_URL",
    "PROCESSOR_URL",
    "PROCESSOR_SECRET_KEY",
    "PROCESSOR_PUBLISHABLE_KEY",
    "PROCESSOR_WEBHOOK_SECRET",
    "SMTP_HOST",
    "MAIL_FROM",
)
MIN_SECRET_KEY_LENGTH = 32


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def load_config(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration for `environment`."""
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY needs {MIN_SECRET_KEY_LENGTH} characters or more")
    smtp_security = environment.get("SMTP_SECURITY", "starttls")
    if smtp_security not in ("starttls", "tls", "none"):
        raise ConfigurationError(f"SMTP_SECURITY is {smtp_security!r}; use starttls, tls or none")

    broker_url = environment["CELERY_BROKER_URL"]
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "PUBLIC_URL": environment["PUBLIC_URL"].rstrip("/"),
        "FILES_DIRECTORY": Path(environment["DATA_DIR"]).resolve() / "files",
        "SQLALCHEMY_DATABASE_URI": environment["DATABASE_URL"],
        "CELERY_BROKER_URL": broker_url,
        "PROCESSOR_URL": environment["PROCESSOR_URL"].rstrip("/"),
        "PROCESSOR_SECRET_KEY": environment["PROCESSOR_SECRET_KEY"],
        "PROCESSOR_PUBLISHABLE_KEY": environment["PROCESSOR_PUBLISHABLE_KEY"],
        "PROCESSOR_WEBHOOK_SECRET": environment["PROCESSOR_WEBHOOK_SECRET"],
        "MAIL_SERVER": environment["SMTP_HOST"],
        "MAIL_PORT": int(environment.get("SMTP_PORT", "587")),
        "MAIL_USERNAME": environment.get("SMTP_USERNAME"),
        "MAIL_PASSWORD": environment.get("SMTP_PASSWORD"),
        "MAIL_USE_TLS": smtp_security == "starttls",
        "MAIL_USE_SSL": smtp_security == "tls",
        "MAIL_DEFAULT_SENDER": environment["MAIL_FROM"],
        "TRUSTED_PROXY_COUNT": int(environment["TRUSTED_PROXY_COUNT"]),
        "RATELIMIT_ENABLED": True,
        # Instances share rate limits through the broker's Redis. While it is down, each process
        # counts by itself, so that sign-in and payments continue.
        "RATELIMIT_STORAGE_URI": broker_url if broker_url.startswith("redis") else "memory://",
        "RATELIMIT_STORAGE_OPTIONS": {"socket_connect_timeout": 1, "socket_timeout": 1},
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Upload routes raise this per request through `request.max_content_length`.
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
    }
