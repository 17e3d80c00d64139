"""Production entry for gunicorn and the `flask` command."""

import os

from wasla.app import create_app
from wasla.config import load_config

app = create_app(load_config(os.environ))
