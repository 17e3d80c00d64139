"""JSON request and response bodies as dataclasses."""

from typing import TypeVar

import msgspec
from flask import Response, request

from wasla.gateway.interface import GatewayRejectedError

BodyT = TypeVar("BodyT")


def read_body(body_type: type[BodyT]) -> BodyT:
    try:
        return msgspec.json.decode(request.get_data(), type=body_type)
    except msgspec.DecodeError as error:
        raise GatewayRejectedError("invalid_request") from error


def render_json(value: object) -> Response:
    return Response(msgspec.json.encode(value), mimetype="application/json")
