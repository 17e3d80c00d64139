"""Addresses and keys of the development stack. PORT_OFFSET shifts every port."""

import os
from pathlib import Path

PORT_OFFSET = int(os.environ.get("PORT_OFFSET", "0"))
API_PORT = 8000 + PORT_OFFSET
SANDBOX_PORT = 8100 + PORT_OFFSET
SMTP_PORT = 1025 + PORT_OFFSET
API_URL = f"http://localhost:{API_PORT}"
SANDBOX_URL = f"http://localhost:{SANDBOX_PORT}"
DATA_DIRECTORY = Path(
    os.environ.get("DATA_DIR", Path(__file__).parent.parent / "instance")
).resolve()

PROCESSOR_SECRET_KEY = "sk_sandbox"
PROCESSOR_PUBLISHABLE_KEY = "pk_sandbox"
PROCESSOR_WEBHOOK_SECRET = "whsec_c2FuZGJveC13ZWJob29rLXNlY3JldA=="


def build_environment(data_directory: Path = DATA_DIRECTORY) -> dict[str, str]:
    """Return the variables that `load_config` needs, for the stack in `data_directory`."""
    data_directory.mkdir(parents=True, exist_ok=True)
    return {
        "SECRET_KEY": "development-key-that-signs-nothing-real",
        "PUBLIC_URL": API_URL,
        "TRUSTED_PROXY_COUNT": "0",
        "DATA_DIR": str(data_directory),
        "DATABASE_URL": f"sqlite:///{data_directory}/wasla.sqlite3",
        "CELERY_BROKER_URL": f"sqla+sqlite:///{data_directory}/broker.sqlite3",
        "PROCESSOR_URL": SANDBOX_URL,
        "PROCESSOR_SECRET_KEY": PROCESSOR_SECRET_KEY,
        "PROCESSOR_PUBLISHABLE_KEY": PROCESSOR_PUBLISHABLE_KEY,
        "PROCESSOR_WEBHOOK_SECRET": PROCESSOR_WEBHOOK_SECRET,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(SMTP_PORT),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "no-reply@example.com",
    }
