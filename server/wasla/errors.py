"""API errors and their `{code, message, fields?}` responses."""

from collections.abc import Iterator
from typing import Any

from flask import Flask, request
from marshmallow import Schema, fields
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm.exc import ObjectDeletedError
from werkzeug.exceptions import HTTPException

from wasla.gateway.interface import GatewayRejectedError, GatewayUnavailableError
from wasla.i18n import _
from wasla.limits import MEGABYTE

ErrorResponse = tuple[dict[str, Any], int]


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(fields.String(), fields.String(), data_key="fields")


class ApiError(Exception):
    """`code` is stable; `message` and the values of `fields` are translated text for the user."""

    status = 400

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    status = 401

    def __init__(self) -> None:
        super().__init__("unauthorized", _("Your session has ended. Sign in again."))


class ForbiddenError(ApiError):
    status = 403

    def __init__(self, code: str = "forbidden", message: str | None = None) -> None:
        super().__init__(code, message or _("Your role doesn't allow this."))


class NotFoundError(ApiError):
    status = 404

    def __init__(self) -> None:
        super().__init__("not_found", _("We couldn't find that."))


class ConflictError(ApiError):
    status = 409


class UnprocessableError(ApiError):
    status = 422


class FieldError(UnprocessableError):
    """A refusal that concerns one request field; `field` is its camelCase path."""

    def __init__(self, field: str, message: str, code: str = "invalid_input") -> None:
        super().__init__(code, message, {field: message})


class RateLimitedError(ApiError):
    status = 429

    def __init__(self) -> None:
        super().__init__("rate_limited", _("Too many tries. Wait a few minutes and try again."))


class UnavailableError(ApiError):
    status = 503


def render_api_error(error: ApiError) -> ErrorResponse:
    body: dict[str, Any] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    return body, error.status


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted path, first message) for marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), _(messages[0])


def render_validation_error(messages_by_location: dict[str, Any]) -> ErrorResponse:
    field_messages = {
        path: message
        for messages in messages_by_location.values()
        for path, message in flatten_messages(messages)
    }
    first_message = next(iter(field_messages.values()))
    return render_api_error(UnprocessableError("invalid_input", first_message, field_messages))


def format_size(byte_count: int) -> str:
    if byte_count >= MEGABYTE:
        return _("%(size)s MB", size=byte_count // MEGABYTE)
    return _("%(size)s KB", size=byte_count // 1024)


def render_http_error(error: HTTPException) -> ErrorResponse:
    status = error.code or 500
    match status:
        case 422:
            return render_validation_error(error.data["messages"])  # type: ignore[attr-defined]
        case 404:
            return render_api_error(NotFoundError())
        case 413:
            size = format_size(request.max_content_length or 0)
            code, message = "too_large", _("That is over the limit of %(size)s.", size=size)
        case 429:
            return render_api_error(RateLimitedError())
        case 500:
            code, message = "server_error", _("Something went wrong on our side. Try again.")
        case _:
            code, message = "bad_request", _("We couldn't read that request.")
    return {"code": code, "message": message}, status


def render_gateway_unavailable(_error: GatewayUnavailableError) -> ErrorResponse:
    message = _("The card processor isn't answering. Try again in a moment.")
    return render_api_error(UnavailableError("processor_unavailable", message))


def render_gateway_rejection(error: GatewayRejectedError) -> ErrorResponse:
    message = _("The card processor refused this request.")
    return render_api_error(UnprocessableError(error.code, message))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, render_api_error)
    # `lock_row`, and a reload after a rollback, raise these for a concurrently deleted row.
    for error_type in (NoResultFound, ObjectDeletedError):
        app.register_error_handler(error_type, lambda _error: render_api_error(NotFoundError()))
    app.register_error_handler(HTTPException, render_http_error)
    app.register_error_handler(GatewayUnavailableError, render_gateway_unavailable)
    app.register_error_handler(GatewayRejectedError, render_gateway_rejection)
