import hashlib
import io
import math
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from dev.example_files import build_audio, build_jpeg, build_pdf
from dev.seed.accounts import SeedAccounts
from linnet.attachments.storage import write_file
from linnet.records.attachments import AttachmentContent, AttachmentKind, UploadState
from linnet.records.base import ParentType
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

# MIME type, extension
_FORMAT_BY_KIND = {
    AttachmentKind.IMAGE: ("image/jpeg", "jpg"),
    AttachmentKind.PDF: ("application/pdf", "pdf"),
    AttachmentKind.VOICE: ("audio/mp4", "m4a"),
}

# parent type, the parent's title in the diary seed, kind, title, duration in seconds
_ATTACHMENTS = [
    (ParentType.TREATMENT, "Craniotomy", AttachmentKind.PDF, "Discharge summary", None),
    (ParentType.APPOINTMENT, "Oncology review", AttachmentKind.IMAGE, "Letter, page 1", None),
    (ParentType.APPOINTMENT, "Oncology review", AttachmentKind.IMAGE, "Letter, page 2", None),
    (ParentType.APPOINTMENT, "Epilepsy nurse", AttachmentKind.VOICE, "The nurse’s advice", 95),
    (ParentType.APPOINTMENT, "MRI results", AttachmentKind.VOICE, "What I want to say", 20),
    (ParentType.APPOINTMENT, "MRI results", AttachmentKind.PDF, "Appointment letter", None),
]


def seed_attachments(session: Session, accounts: SeedAccounts) -> None:
    for attachment in _ATTACHMENTS:
        _add_attachment(session, accounts.patient_id, *attachment)


def _add_attachment(
    session: Session,
    patient_id: UUID,
    parent_type: ParentType,
    parent_title: str,
    kind: AttachmentKind,
    title: str,
    duration_sec: int | None,
) -> None:
    data = build_audio(duration_sec) if duration_sec else _build_document(kind, title)
    mime_type, extension = _FORMAT_BY_KIND[kind]
    content = AttachmentContent(
        parent_type=parent_type,
        parent_id=derive_id(patient_id, "seed", parent_title),
        kind=kind,
        title=title,
        file_name=f"{title}.{extension}",
        mime_type=mime_type,
        size_bytes=len(data),
        duration_sec=duration_sec,
        waveform=Random(title).choices(range(20, 90), k=32) if duration_sec else None,
        content_sha256=hashlib.sha256(data).hexdigest(),
        upload_state=UploadState.UPLOADED,
    )
    attachment_id = uuid4()
    write_file(patient_id, attachment_id, io.BytesIO(data))
    save_records(session, patient_id, {attachment_id: content})


def _build_document(kind: AttachmentKind, title: str) -> bytes:
    if kind is AttachmentKind.PDF:
        return build_pdf(title, ["Dear Sam,", "This is an invented document for development."])
    return _draw_letter(Random(title))


def _draw_letter(random: Random) -> bytes:
    """Draw a page on a desk, with a grey bar for each line of text."""
    line_count = 36
    # Every sixth line is blank, to end a paragraph.
    line_ends = [random.uniform(0.62, 0.84) if index % 6 else 0 for index in range(line_count)]

    def get_brightness(x: float, y: float) -> int:
        if not (0.06 < x < 0.94 and 0.04 < y < 0.96):
            return 96
        line_offset, line_index = math.modf(y * line_count)
        is_text = 0.11 < y < 0.86 and line_offset < 0.35 and 0.16 < x < line_ends[int(line_index)]
        return 120 if is_text else round(248 - 18 * y)

    return build_jpeg(600, 800, get_brightness)
