"""The flask-smorest API, which validates requests and produces openapi.json."""

from typing import Any

from flask import Flask
from flask_smorest import Api

from wasla.errors import ErrorSchema
from wasla.features import import_feature_modules


class WaslaApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def init_api(app: Flask) -> None:
    """Register the `blueprint` of every routes module.

    A flask-smorest blueprint in `*routes.py` is part of openapi.json; a plain Flask blueprint in
    `*pages.py` serves browsers and is not.
    """
    app.config.update(API_TITLE="Wasla API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = WaslaApi(app, spec_kwargs={"security": [{"bearerAuth": []}]})
    api.spec.components.security_scheme("bearerAuth", {"type": "http", "scheme": "bearer"})
    for module in import_feature_modules("routes"):
        api.register_blueprint(module.blueprint)
    for module in import_feature_modules("pages"):
        app.register_blueprint(module.blueprint)
    app.extensions["api"] = api


def build_openapi_document(app: Flask) -> dict[str, Any]:
    document: dict[str, Any] = app.extensions["api"].spec.to_dict()
    return document
