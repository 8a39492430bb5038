"""Attachment files in the directory or object store that ATTACHMENT_STORAGE_URL names."""

import errno
import logging
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import BinaryIO
from uuid import UUID, uuid4

from botocore.exceptions import BotoCoreError  # type: ignore[import-untyped]
from fsspec import AbstractFileSystem, url_to_fs

from linnet.attachments.errors import StorageFullError
from linnet.errors import ServiceUnavailableError
from linnet.schemas import MEGABYTE
from linnet.settings import get_settings

logger = logging.getLogger(__name__)

# The smallest part that S3 accepts. By default s3fs would buffer 50 MB of each file.
_WRITE_BLOCK_BYTES = 5 * MEGABYTE
_READ_BLOCK_BYTES = MEGABYTE
_READ_CHUNK_BYTES = MEGABYTE // 4


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    """Raise StorageFullError or ServiceUnavailableError in place of a failed read or write."""
    try:
        yield
    except (OSError, BotoCoreError) as error:
        logger.error("Attachment storage failed: %r", error)
        if isinstance(error, OSError) and error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise StorageFullError("Attachment storage has no free space") from error
        raise ServiceUnavailableError("Attachment storage is unavailable") from error


def write_file(owner_id: UUID, attachment_id: UUID, source: BinaryIO) -> None:
    """Store source whole or not at all."""
    filesystem, directory = _resolve_path(owner_id, attachment_id)
    partial_path = f"{directory}/{uuid4()}.partial"
    filesystem.makedirs(directory, exist_ok=True)
    source.seek(0)
    try:
        with filesystem.open(partial_path, "wb", block_size=_WRITE_BLOCK_BYTES) as destination:
            shutil.copyfileobj(source, destination)
        filesystem.mv(partial_path, f"{directory}/content")
    finally:
        with suppress(FileNotFoundError):
            filesystem.rm_file(partial_path)


def has_file(owner_id: UUID, attachment_id: UUID) -> bool:
    filesystem, path = _resolve_path(owner_id, attachment_id, "content")
    return bool(filesystem.exists(path))


def stream_file(owner_id: UUID, attachment_id: UUID) -> Iterator[bytes]:
    """Open the file now, so that a failure is raised before a response starts."""
    filesystem, path = _resolve_path(owner_id, attachment_id, "content")
    return _read_chunks(filesystem.open(path, "rb", block_size=_READ_BLOCK_BYTES))


def delete_file(owner_id: UUID, attachment_id: UUID) -> None:
    _delete_directory(owner_id, attachment_id)


def delete_owner_files(owner_id: UUID) -> None:
    """Delete every stored file of owner_id. Repeating it changes nothing."""
    _delete_directory(owner_id)


def _read_chunks(file: BinaryIO) -> Iterator[bytes]:
    with file:
        while chunk := file.read(_READ_CHUNK_BYTES):
            yield chunk


def _delete_directory(*segments: UUID) -> None:
    filesystem, directory = _resolve_path(*segments)
    with suppress(FileNotFoundError):
        filesystem.rm(directory, recursive=True)


def _resolve_path(*segments: UUID | str) -> tuple[AbstractFileSystem, str]:
    # Other processes write to the same store, so a cached listing would be outdated.
    filesystem, root = url_to_fs(get_settings().attachment_storage_url, use_listings_cache=False)
    return filesystem, "/".join([root, *map(str, segments)])
