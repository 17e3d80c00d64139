"""Uploaded files on the server's disk, in one directory per merchant."""

import os
from pathlib import Path
from uuid import UUID, uuid4

from flask import current_app
from werkzeug.utils import secure_filename


def get_file_path(storage_key: str) -> Path:
    files_directory: Path = current_app.config["FILES_DIRECTORY"]
    return files_directory / storage_key


def get_merchant_directory(merchant_id: UUID) -> Path:
    return get_file_path(merchant_id.hex)


def save_file(merchant_id: UUID, file_name: str, content: bytes) -> str:
    """Write `content` durably and return its storage key."""
    storage_key = f"{merchant_id.hex}/{uuid4().hex}-{secure_filename(file_name)[-80:]}"
    get_merchant_directory(merchant_id).mkdir(parents=True, exist_ok=True)
    with get_file_path(storage_key).open("wb") as stored_file:
        stored_file.write(content)
        stored_file.flush()
        os.fsync(stored_file.fileno())
    return storage_key
