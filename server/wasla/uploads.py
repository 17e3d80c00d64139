"""The body limit of routes that take a file."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import request

# Room for the multipart boundary and headers around a file of the maximum size.
MULTIPART_OVERHEAD_BYTES = 64 * 1024

View = Callable[..., Any]


def allow_upload(max_file_bytes: int) -> Callable[[View], View]:
    """Raise the body limit for one file. Put it above `@blueprint.arguments`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def raise_body_limit(*args: Any, **kwargs: Any) -> Any:
            request.max_content_length = max_file_bytes + MULTIPART_OVERHEAD_BYTES
            return view(*args, **kwargs)

        return raise_body_limit

    return decorate_view
