"""The application factory."""

from typing import Any

from flask import Flask
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from wasla.api import init_api
from wasla.database import MIGRATIONS_DIRECTORY, db, init_database
from wasla.errors import register_error_handlers
from wasla.features import import_feature_modules
from wasla.gateway.http import HttpPaymentGateway
from wasla.gateway.interface import PaymentGateway
from wasla.jobs import init_celery
from wasla.limits import limiter
from wasla.mail.smtp import mail
from wasla.operations.logs import init_request_logging
from wasla.operations.security_headers import init_security_headers
from wasla.templating import init_templating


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

    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config["TRUSTED_PROXY_COUNT"], x_proto=0
    )
    init_request_logging(app)
    init_security_headers(app)
    init_database(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    mail.init_app(app)
    limiter.init_app(app)
    init_templating(app)
    init_celery(app)
    init_api(app)
    register_error_handlers(app)
    return app
