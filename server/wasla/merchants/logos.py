"""The merchant's logo. It is public, so only decoded pixels are stored, never the upload."""

import io
from pathlib import Path
from uuid import UUID

from PIL import ExifTags, Image, ImageOps

from wasla.database import db, lock_row
from wasla.errors import FieldError, NotFoundError, format_size
from wasla.i18n import _
from wasla.limits import MAX_LOGO_BYTES
from wasla.merchants.models import Merchant
from wasla.storage import get_file_path, save_file

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
# Bounds the decoded image at 100 MB, however small the compressed file is.
MAX_MEGAPIXELS = 25
MAX_STORED_SIZE = (512, 512)


def build_pixel_limit_error() -> FieldError:
    message = _("Choose an image of %(limit)s megapixels or fewer.", limit=MAX_MEGAPIXELS)
    return FieldError("file", message, "too_many_pixels")


def copy_upright_pixels(image: Image.Image) -> Image.Image:
    """`exif_transpose` rewrites every tag and raises on a malformed one, so it gets only one."""
    pixels = image.convert("RGBA")
    pixels.info.clear()
    pixels.getexif()[ExifTags.Base.Orientation] = image.getexif().get(ExifTags.Base.Orientation, 1)
    return ImageOps.exif_transpose(pixels)


def decode_image(content: bytes) -> Image.Image:
    """Return the upright RGBA image in `content`, possibly reduced."""
    try:
        image = Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise build_pixel_limit_error()
        # JPEG decodes at a fraction of its size that still covers this; other formats ignore it.
        image.draft(None, MAX_STORED_SIZE)
        return copy_upright_pixels(image)
    except Image.DecompressionBombError as error:
        raise build_pixel_limit_error() from error
    # Pillow reports corrupt data with each of these.
    except (OSError, SyntaxError, ValueError) as error:
        message = _("We couldn't read this image. Choose a JPEG, PNG or WebP file.")
        raise FieldError("file", message, "unreadable_image") from error


def encode_logo(content: bytes) -> bytes:
    """Return `content` as a PNG that fits MAX_STORED_SIZE and has no metadata."""
    if len(content) > MAX_LOGO_BYTES:
        message = _("That is over the limit of %(size)s.", size=format_size(MAX_LOGO_BYTES))
        raise FieldError("file", message, "too_large")
    image = decode_image(content)
    image.thumbnail(MAX_STORED_SIZE)
    output = io.BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def replace_logo(merchant: Merchant, content: bytes | None) -> None:
    """Store the image in `content` as the logo; None removes the logo."""
    logo = None if content is None else encode_logo(content)
    lock_row(merchant)
    previous_key = merchant.logo_storage_key
    merchant.logo_storage_key = save_file(merchant.id, "logo.png", logo) if logo else None
    db.session.commit()
    if previous_key:
        get_file_path(previous_key).unlink(missing_ok=True)


def get_logo_path(storage_key: str) -> Path:
    """Return the file for `storage_key` only if it is a merchant's current logo."""
    try:
        merchant = db.session.get(Merchant, UUID(storage_key.partition("/")[0]))
    except ValueError as error:
        raise NotFoundError from error
    if merchant is None or merchant.logo_storage_key != storage_key:
        raise NotFoundError
    return get_file_path(storage_key)
