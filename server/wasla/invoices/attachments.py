"""Checking, storing and removing the files of a draft."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import PurePosixPath
from uuid import UUID

from sqlalchemy import select

from wasla.database import db
from wasla.errors import ConflictError, FieldError
from wasla.i18n import _
from wasla.invoices.models import Attachment, Invoice
from wasla.invoices.queries import lock_attachments, lock_draft
from wasla.limits import MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT, MAX_NAME_LENGTH, MEGABYTE
from wasla.schemas import CONTROL_CHARACTERS
from wasla.storage import get_file_path, save_file
from wasla.team.models import Member

# Bidirectional overrides and isolates, which can disguise a file's extension.
BIDI_CONTROLS = re.compile("[\u202a-\u202e\u2066-\u2069]")


@dataclass(frozen=True)
class FileType:
    label: str
    mime: str
    extensions: tuple[str, ...]
    signature: re.Pattern[bytes]


FILE_TYPES = (
    FileType("PDF", "application/pdf", (".pdf",), re.compile(rb"%PDF-")),
    FileType("JPEG", "image/jpeg", (".jpg", ".jpeg", ".jfif"), re.compile(rb"\xff\xd8\xff")),
    FileType("PNG", "image/png", (".png",), re.compile(rb"\x89PNG\r\n\x1a\n")),
    FileType("WebP", "image/webp", (".webp",), re.compile(rb"RIFF.{4}WEBP", re.DOTALL)),
)


def detect_file_type(content: bytes) -> FileType:
    for file_type in FILE_TYPES:
        if file_type.signature.match(content):
            return file_type
    message = _("This file isn't a PDF, JPEG, PNG or WebP, whatever its name says.")
    raise FieldError("file", message, "unsupported_file_type")


def build_file_name(uploaded_name: str, file_type: FileType) -> str:
    """Return `uploaded_name` without directories or control characters, with an extension."""
    text = BIDI_CONTROLS.sub("", CONTROL_CHARACTERS.sub("", uploaded_name))
    name = PurePosixPath(" ".join(text.replace("\\", "/").split())).name or "attachment"
    extension = PurePosixPath(name).suffix.lower()
    if extension and extension not in file_type.extensions:
        message = _(
            "This file is really a %(type)s. Give it a name that ends in %(extension)s.",
            type=file_type.label,
            extension=file_type.extensions[0],
        )
        raise FieldError("file", message, "file_type_mismatch")
    if len(name) > MAX_NAME_LENGTH:
        message = _("Shorten the file's name to %(limit)s characters.", limit=MAX_NAME_LENGTH)
        raise FieldError("file", message)
    return name if extension else name + file_type.extensions[0]


def validate_size(content: bytes) -> None:
    if not content:
        raise FieldError("file", _("This attachment is empty."), "empty_file")
    if len(content) > MAX_ATTACHMENT_BYTES:
        message = _(
            "An attachment can be up to %(size)s MB.", size=MAX_ATTACHMENT_BYTES // MEGABYTE
        )
        raise FieldError("file", message, "too_large")


def add_attachment(
    invoice: Invoice, attachment_id: UUID, uploaded_name: str, content: bytes
) -> Attachment:
    """Attach `content` to a draft, or return its attachment that has `attachment_id` already."""
    validate_size(content)
    file_type = detect_file_type(content)
    file_name = build_file_name(uploaded_name, file_type)
    # The file is written first, so that the database lock is not held during a 10 MB write.
    storage_key = save_file(invoice.merchant_id, file_name, content)
    try:
        return insert_attachment(
            invoice,
            Attachment(
                id=attachment_id,
                merchant_id=invoice.merchant_id,
                file_name=file_name,
                mime=file_type.mime,
                size_bytes=len(content),
                storage_key=storage_key,
            ),
        )
    except Exception:
        db.session.rollback()
        raise
    finally:
        delete_unreferenced_files([storage_key])


def insert_attachment(invoice: Invoice, attachment: Attachment) -> Attachment:
    lock_draft(invoice)
    if existing_attachment := db.session.get(Attachment, attachment.id):
        if existing_attachment.invoice_id != invoice.id:
            raise ConflictError("id_in_use", _("This file can't be saved. Attach it again."))
        db.session.commit()
        return existing_attachment
    if len(invoice.attachments) >= MAX_ATTACHMENT_COUNT:
        message = _("An invoice can have up to %(limit)s attachments.", limit=MAX_ATTACHMENT_COUNT)
        raise FieldError("file", message, "too_many_attachments")
    attachment.position = invoice.attachments[-1].position + 1 if invoice.attachments else 0
    invoice.attachments.append(attachment)
    db.session.commit()
    return attachment


def remove_attachment(invoice: Invoice, attachment_id: UUID) -> None:
    """Idempotent: an `attachment_id` that the draft does not have changes nothing."""
    lock_draft(invoice)
    storage_keys = [item.storage_key for item in invoice.attachments if item.id == attachment_id]
    invoice.attachments = [item for item in invoice.attachments if item.id != attachment_id]
    db.session.commit()
    delete_unreferenced_files(storage_keys)


def copy_attachment(attachment: Attachment) -> Attachment:
    """Return a new row that shares the stored file of `attachment`."""
    return Attachment(
        merchant_id=attachment.merchant_id,
        position=attachment.position,
        file_name=attachment.file_name,
        mime=attachment.mime,
        size_bytes=attachment.size_bytes,
        storage_key=attachment.storage_key,
    )


def set_attachments(invoice: Invoice, member: Member, attachment_ids: list[UUID]) -> None:
    """Keep the draft's own attachments that are in `attachment_ids`, and copy the others."""
    invoice.attachments = [
        attachment if attachment.invoice_id == invoice.id else copy_attachment(attachment)
        for attachment in lock_attachments(member, attachment_ids)
    ]
    for position, attachment in enumerate(invoice.attachments):
        attachment.position = position


def delete_unreferenced_files(storage_keys: Iterable[str]) -> None:
    """Call this after the commit that removed the rows."""
    for storage_key in storage_keys:
        if not db.session.scalar(select(Attachment.id).filter_by(storage_key=storage_key).limit(1)):
            get_file_path(storage_key).unlink(missing_ok=True)
