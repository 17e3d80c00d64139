"""Prints the OpenAPI document."""

import json
import tempfile
from pathlib import Path

from dev.settings import build_environment
from wasla.api import build_openapi_document
from wasla.app import create_app
from wasla.config import load_config

with tempfile.TemporaryDirectory() as data_directory:
    app = create_app(load_config(build_environment(Path(data_directory))))
    print(json.dumps(build_openapi_document(app), indent=2, sort_keys=True))
