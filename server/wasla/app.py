"""The application factory."""

from pathlib import Path
from typing import Any

from flask import Flask
from flask_migrate import Migrate

from wasla.api import init_api
from wasla.database import db, init_database
from wasla.errors import register_error_handlers
from wasla.features import import_feature_modules
from wasla.gateway.http import HttpPaymentGateway
from wasla.gateway.interface import PaymentGateway
from wasla.jobs import init_celery
from wasla.limits import limiter
from wasla.mail.smtp import mail
from wasla.templating import init_templating

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(config: dict[str, Any], gateway: PaymentGateway | None = None) -> Flask:
    """Build the app from a `load_config` result. `gateway` defaults to the HTTP gateway."""
    app = Flask("wasla")
    app.config.update(config)
    app.extensions["gateway"] = gateway or HttpPaymentGateway(
        config["PROCESSOR_URL"], config["PROCESSOR_SECRET_KEY"]
    )

    # Importing these modules registers tables, signal receivers, email composers and tasks.
    for suffix in ("models", "subscribers", "emails", "tasks"):
        import_feature_modules(suffix)

    init_database(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    limiter.init_app(app)
    init_templating(app)
    init_celery(app)
    init_api(app)
    register_error_handlers(app)
    return app
