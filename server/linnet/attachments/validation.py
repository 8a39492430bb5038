"""Checks that a received file is the one that its attachment row describes."""

import hashlib
import os
from typing import BinaryIO

import av

from linnet.attachments.errors import (
    AudioTooLongError,
    ChecksumMismatchError,
    EmptyFileError,
    FileTooLargeError,
    FileTypeMismatchError,
    IncompleteFileError,
)
from linnet.records.attachments import MAX_DURATION_SEC, Attachment, AttachmentKind
from linnet.schemas import MEGABYTE

MAX_BYTES_BY_KIND = {
    AttachmentKind.IMAGE: 2 * MEGABYTE,
    AttachmentKind.PDF: 20 * MEGABYTE,
    AttachmentKind.VOICE: 20 * MEGABYTE,
}

_DEMUXER_BY_MIME_TYPE = {"audio/mp4": "mp4", "audio/webm": "webm"}
_MIME_TYPES_BY_KIND = {
    AttachmentKind.IMAGE: {"image/jpeg"},
    AttachmentKind.PDF: {"application/pdf"},
    AttachmentKind.VOICE: set(_DEMUXER_BY_MIME_TYPE),
}
_JPEG_SIGNATURE = b"\xff\xd8\xff"
_PDF_SIGNATURE = b"%PDF-"
# PDF readers accept the signature anywhere in this many leading bytes.
_PDF_HEADER_BYTES = 1_024
# Encoders pad the last frame, and recorders stop slightly late.
_DURATION_TOLERANCE_SEC = 2


def validate_metadata(attachment: Attachment) -> None:
    """Raise unless the size and type that attachment declares are allowed for its kind."""
    _check_size_limit(attachment.kind, attachment.size_bytes)
    mime_types = _MIME_TYPES_BY_KIND[attachment.kind]
    if attachment.mime_type not in mime_types:
        raise FileTypeMismatchError(
            f"mimeType must be one of {sorted(mime_types)} for kind={attachment.kind}"
        )


def validate_file(attachment: Attachment, file: BinaryIO) -> None:
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes == 0:
        raise EmptyFileError("file has 0 bytes")
    _check_size_limit(attachment.kind, size_bytes)
    if size_bytes < attachment.size_bytes:
        raise IncompleteFileError(f"Received {size_bytes} of {attachment.size_bytes} bytes")

    file.seek(0)
    checksum = hashlib.file_digest(file, "sha256").hexdigest()  # type: ignore[call-overload]
    if (size_bytes, checksum) != (attachment.size_bytes, attachment.content_sha256):
        raise ChecksumMismatchError("file does not match sizeBytes and contentSha256")

    file.seek(0)
    if attachment.kind is AttachmentKind.VOICE:
        _check_audio(file, attachment.mime_type)
    elif not _has_signature(file, attachment.kind):
        raise FileTypeMismatchError(f"file is not {attachment.mime_type}")


def _check_size_limit(kind: AttachmentKind, size_bytes: int) -> None:
    max_bytes = MAX_BYTES_BY_KIND[kind]
    if size_bytes > max_bytes:
        raise FileTooLargeError(f"{size_bytes} bytes exceeds {max_bytes} for kind={kind}")


def _has_signature(file: BinaryIO, kind: AttachmentKind) -> bool:
    if kind is AttachmentKind.PDF:
        return _PDF_SIGNATURE in file.read(_PDF_HEADER_BYTES)
    return file.read(len(_JPEG_SIGNATURE)) == _JPEG_SIGNATURE


def _check_audio(file: BinaryIO, mime_type: str) -> None:
    try:
        duration_sec = _measure_audio_duration(file, _DEMUXER_BY_MIME_TYPE[mime_type])
    except av.FFmpegError as error:
        raise FileTypeMismatchError(f"file is not {mime_type}") from error
    if duration_sec <= 0:
        raise FileTypeMismatchError("file must hold one non-empty audio stream and no other")
    if duration_sec > MAX_DURATION_SEC + _DURATION_TOLERANCE_SEC:
        raise AudioTooLongError(f"Duration {duration_sec:.0f} s exceeds {MAX_DURATION_SEC} s")


def _measure_audio_duration(file: BinaryIO, demuxer: str) -> float:
    """Return the end time of the last packet, since a header's duration can be absent or false."""
    # Naming the demuxer keeps FFmpeg from probing playlist formats, which open other resources.
    with av.open(file, "r", format=demuxer) as container:
        if [stream.type for stream in container.streams] != ["audio"]:
            return 0
        end_times = (
            float((packet.pts + (packet.duration or 0)) * packet.time_base)
            for packet in container.demux()
            if packet.pts is not None
        )
        return max(end_times, default=0)
