import io
import struct

import pytest
from PIL import ExifTags, Image

from tests.merchants.factories import build_image, upload_logo
from wasla.limits import MAX_LOGO_BYTES
from wasla.storage import get_merchant_directory, save_file

ROTATED_90_DEGREES = 6


def download_logo(client, upload_response):
    return Image.open(io.BytesIO(client.get(upload_response.json["logoUrl"]).data))


def build_rotated_photo():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES
    exif[ExifTags.Base.Artist] = "Hind"
    return build_image((40, 20), "JPEG", exif=exif)


def count_files(owner):
    return len(list(get_merchant_directory(owner.merchant_id).iterdir()))


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGBA")]
)
def test_logo_is_served_publicly_as_a_small_png(client, anonymous_client, image_format, mode):
    response = upload_logo(client, build_image((2048, 1024), image_format, mode))

    logo = download_logo(anonymous_client, response)
    assert (logo.format, logo.size) == ("PNG", (512, 256))


def test_exif_orientation_is_applied(client):
    assert download_logo(client, upload_logo(client, build_rotated_photo())).size == (20, 40)


def test_photo_with_a_malformed_exif_tag_is_accepted(client):
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    rotated_orientation = struct.pack("<HHII", 0x112, 3, 1, 6)
    resolution_as_text = struct.pack("<HHI4s", 0x11A, 2, 3, b"72")
    exif = header + rotated_orientation + resolution_as_text + bytes(4)

    response = upload_logo(client, build_image(image_format="JPEG", exif=exif))

    assert download_logo(client, response).size == (20, 40)


def test_metadata_is_removed(client):
    assert dict(download_logo(client, upload_logo(client, build_rotated_photo())).getexif()) == {}


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image(image_format="GIF"), build_image((400, 400))[:100]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_unreadable_file_is_refused(client, content):
    assert upload_logo(client, content).json["code"] == "unreadable_image"


def test_image_over_the_pixel_limit_is_refused(client):
    response = upload_logo(client, build_image((5001, 5000), mode="1"))

    assert response.json["code"] == "too_many_pixels"


def test_file_of_exactly_5_mb_is_accepted(client):
    assert upload_logo(client, build_image().ljust(MAX_LOGO_BYTES, b"\0")).status_code == 200


@pytest.mark.parametrize("byte_count", [MAX_LOGO_BYTES + 1, 2 * MAX_LOGO_BYTES])
def test_larger_file_is_refused_with_the_limit(client, byte_count):
    response = upload_logo(client, build_image().ljust(byte_count, b"\0"))

    assert response.json["message"] == "That is over the limit of 5 MB."


def test_refused_upload_keeps_the_current_logo(client):
    logo_url = upload_logo(client).json["logoUrl"]

    upload_logo(client, b"not an image")

    assert client.get(logo_url).status_code == 200


def test_replacing_the_logo_deletes_the_previous_file(client, owner):
    upload_logo(client)
    upload_logo(client)

    assert count_files(owner) == 1


def test_removing_the_logo_deletes_its_file(client, owner):
    upload_logo(client)

    response = client.delete("/merchant/logo")

    assert (response.json["logoUrl"], count_files(owner)) == (None, 0)


def test_other_stored_files_are_not_served_as_logos(client, owner):
    upload_logo(client)
    attachment_key = save_file(owner.merchant_id, "logo.png", build_image())

    assert client.get(f"/logos/{attachment_key}").status_code == 404


def test_malformed_logo_key_is_404(anonymous_client):
    assert anonymous_client.get("/logos/not-a-key").status_code == 404
