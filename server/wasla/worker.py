"""Production entry for the Celery worker and beat."""

from typing import Any

from celery.signals import setup_logging

from wasla import wsgi
from wasla.operations.logs import configure_logging

celery = wsgi.app.extensions["celery"]


@setup_logging.connect
def replace_celery_logging(**_arguments: Any) -> None:
    configure_logging()
