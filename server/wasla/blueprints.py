from typing import Any

import flask_smorest
from flask import Request
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        """`json` raises these for very deep nesting and for an integer of thousands of digits."""
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise BadRequest from error


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        """Given a class, webargs would build a new schema on every request."""
        return super().arguments(schema(), **options)
