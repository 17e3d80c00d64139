"""Input past each limit is refused by name, by an API process with a capped data segment."""

import struct
import zlib
from uuid import uuid4

import pytest

from tests.support.production_stack import ProductionStack, create_database
from wasla.limits import MEGABYTE

MEMORY_CAP_KILOBYTES = 300 * 1024
ITEM = {"name": "Item", "unitMinor": 100}

pytestmark = pytest.mark.xdist_group("limits")


@pytest.fixture(scope="module")
def owner_client(tmp_path_factory):
    directory = tmp_path_factory.mktemp("limits")
    with (
        create_database(directory) as database_url,
        ProductionStack(directory, database_url, uses_redis=False) as stack,
    ):
        cap_memory = ["sh", "-c", f'ulimit -d {MEMORY_CAP_KILOBYTES}; exec "$@"', "sh"]
        stack.commands["api0"] = cap_memory + stack.commands["api0"]
        stack.start("sandbox", "api0")
        yield stack.create_owner()


@pytest.fixture
def attachments_path(owner_client):
    customer = owner_client.post(
        "/customers", json={"name": "A", "email": f"{uuid4()}@example.com"}
    )
    invoice = owner_client.post(
        "/invoices", json={"customerId": customer.json()["id"], "items": [ITEM]}
    )
    return f"/invoices/{invoice.json()['id']}/attachments"


def assert_refused(response, expected_limit):
    assert response.status_code in (413, 422)
    assert expected_limit in response.json()["message"]


def build_png_header(side_pixels):
    """Return a PNG of a few bytes that declares a square of `side_pixels`."""

    def build_chunk(chunk_type, data):
        checksum = zlib.crc32(chunk_type + data)
        return struct.pack(">I", len(data)) + chunk_type + data + struct.pack(">I", checksum)

    header = struct.pack(">IIBBBBB", side_pixels, side_pixels, 8, 6, 0, 0, 0)
    return b"\x89PNG\r\n\x1a\n" + build_chunk(b"IHDR", header) + build_chunk(b"IDAT", b"")


@pytest.mark.parametrize(
    ("fields", "expected_limit"),
    [
        ({"items": [{**ITEM, "unitMinor": 10**11}]}, "99,999,999,999"),
        ({"items": [{**ITEM, "unitMinor": 10**10, "qty": 99_999}]}, "999,999,999.99"),
        ({"items": [ITEM] * 101}, "100"),
        ({"items": [{**ITEM, "qty": 100_000}]}, "99,999"),
        ({"title": "x" * 201}, "200"),
        ({"note": "4 " * 100_000}, "2,000"),
        ({"note": "x" * MEGABYTE}, "256 KB"),
    ],
    ids=["amount", "total", "items", "quantity", "title", "note", "body"],
)
def test_link_past_a_limit(owner_client, fields, expected_limit):
    assert_refused(owner_client.post("/links", json={"items": [ITEM], **fields}), expected_limit)


def test_page_size(owner_client):
    assert_refused(owner_client.get("/transactions?limit=101"), "100")


def test_attachment_size(owner_client, attachments_path):
    content = b"%PDF-" + bytes(10 * MEGABYTE)

    assert_refused(owner_client.post(attachments_path, files={"file": ("a.pdf", content)}), "10 MB")


def test_attachment_count(owner_client, attachments_path):
    files = {"file": ("a.pdf", b"%PDF-1.7")}

    responses = [owner_client.post(attachments_path, files=files) for _ in range(6)]

    assert_refused(responses[5], "5 attachments")


def test_logo_size(owner_client):
    files = {"file": ("logo.png", bytes(5 * MEGABYTE + 1))}

    assert_refused(owner_client.put("/merchant/logo", files=files), "5 MB")


@pytest.mark.parametrize("side_pixels", [9_000, 60_000])
def test_logo_that_would_decode_to_more_than_the_memory_cap(owner_client, side_pixels):
    files = {"file": ("logo.png", build_png_header(side_pixels))}

    assert_refused(owner_client.put("/merchant/logo", files=files), "pixels")


def test_import_size(owner_client):
    files = {"file": ("customers.csv", b"x" * (10 * MEGABYTE + 1))}

    assert_refused(owner_client.post("/customers/import", files=files), "10 MB")


def test_import_row_count(owner_client):
    files = {"file": ("customers.csv", b"name,email\n" + b"a,b\n" * 2_500_000)}

    assert_refused(owner_client.post("/customers/import", files=files), "50,000")
