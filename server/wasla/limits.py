"""Input limits and the request rate limiter."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

MEGABYTE = 1024 * 1024

MAX_AMOUNT_MINOR = 99_999_999_999
MAX_ITEM_COUNT = 100
MAX_QUANTITY = 99_999
MAX_NAME_LENGTH = 200
MAX_NOTE_LENGTH = 2_000
MAX_EMAIL_LENGTH = 254
MAX_JSON_BYTES = 256 * 1024
MAX_ATTACHMENT_COUNT = 5
MAX_ATTACHMENT_BYTES = 10 * MEGABYTE
MAX_LOGO_BYTES = 5 * MEGABYTE
MAX_IMPORT_BYTES = 10 * MEGABYTE
MAX_IMPORT_ROW_COUNT = 50_000
MAX_PAGE_SIZE = 100

# Threads share the limit of a `with limiter.limit(...)` block, so its `key_func` must read the
# current request and never a local variable.
limiter = Limiter(get_remote_address)
