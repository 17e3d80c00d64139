"""Production entry for gunicorn and the `flask` command."""

import os

from wasla.app import create_app
from wasla.config import load_config
from wasla.operations.logs import configure_logging

configure_logging()
app = create_app(load_config(os.environ))
