"""One JSON object per log line, with the id of the request that caused it."""

import json
import logging
import re
import time
from datetime import UTC, datetime
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

logger = logging.getLogger("wasla.requests")


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **getattr(record, "fields", {}),
        }
        if has_request_context():
            entry["request_id"] = g.get("request_id")
        if record.exc_info:
            entry["exception"] = self.formatException(record.exc_info)
        return json.dumps(entry)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("wasla").setLevel(logging.INFO)


def get_route_pattern() -> str | None:
    """Logs name the pattern, because a path can hold a public token and a query a search."""
    return request.url_rule.rule if request.url_rule else None


def start_request() -> None:
    request_id = request.headers.get("X-Request-Id", "")
    g.request_id = request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid4().hex
    g.started_at = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    fields = {
        "method": request.method,
        "route": get_route_pattern(),
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.started_at) * 1000, 1),
        "client_address": request.remote_addr,
    }
    logger.info("request", extra={"fields": fields})
    return response


def log_exception(exc_info: object) -> None:
    """Replaces Flask.log_exception, which writes the request's path."""
    logger.exception("Unhandled exception in %s %s", request.method, get_route_pattern())


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
    app.log_exception = log_exception  # type: ignore[method-assign]
