"""The ZATCA phase 1 QR code: Base64 of (tag, UTF-8 byte length, value) for tags 1 to 5."""

import base64
from datetime import UTC

import segno

from wasla.merchants.models import Country
from wasla.tax_documents.content import DocumentContent

MAX_VALUE_BYTES = 255


def encode_zatca_payload(
    seller_name: str, tax_number: str, timestamp: str, total: str, tax_total: str
) -> str:
    payload = b""
    for tag, value in enumerate((seller_name, tax_number, timestamp, total, tax_total), start=1):
        # The length is one byte, so a longer name is cut between two characters.
        encoded = value.encode()[:MAX_VALUE_BYTES].decode(errors="ignore").encode()
        payload += bytes([tag, len(encoded)]) + encoded
    return base64.b64encode(payload).decode()


def format_riyals(amount_minor: int) -> str:
    return "{}.{:02}".format(*divmod(amount_minor, 100))


def build_zatca_payload(content: DocumentContent) -> str | None:
    """Return the payload, with amounts in SAR, if the seller has a Saudi tax number."""
    if content.country is not Country.SA or content.seller.tax_number is None:
        return None
    return encode_zatca_payload(
        content.seller.name,
        content.seller.tax_number,
        content.issued_at.astimezone(UTC).strftime("%Y-%m-%dT%H:%M:%SZ"),
        format_riyals(content.local_amounts.amount_minor),
        format_riyals(content.local_amounts.tax_minor),
    )


def build_zatca_qr(content: DocumentContent) -> segno.QRCode | None:
    payload = build_zatca_payload(content)
    return segno.make_qr(payload, error="M") if payload else None
