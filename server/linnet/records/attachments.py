from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints
from sqlalchemy import ARRAY, BigInteger, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from linnet.auth.models import AccountId
from linnet.database import Base
from linnet.records.base import ParentType, SyncedModel, create_owner_index
from linnet.schemas import MEGABYTE, ApiModel, MediumText, ShortText

MAX_DURATION_SEC = 600

# A voice note's loudness in equal intervals, as percentages.
Waveform = Annotated[list[Annotated[int, Field(ge=0, le=100)]], Field(max_length=100)]


class AttachmentKind(StrEnum):
    VOICE = "voice"
    IMAGE = "image"
    PDF = "pdf"


class UploadState(StrEnum):
    """Set by the server. A failed upload is known only to the phone."""

    PENDING = "pending"
    UPLOADED = "uploaded"


class AttachmentContent(ApiModel):
    parent_type: ParentType
    parent_id: UUID
    kind: AttachmentKind
    title: ShortText
    file_name: MediumText
    mime_type: ShortText
    size_bytes: Annotated[int, Field(ge=1, le=20 * MEGABYTE)]
    duration_sec: Annotated[int, Field(ge=0, le=MAX_DURATION_SEC)] | None
    waveform: Waveform | None = None
    content_sha256: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{64}$")]
    upload_state: UploadState


class Attachment(SyncedModel):
    __tablename__ = "attachments"
    __table_args__ = (create_owner_index("revision"),)

    parent_type: Mapped[ParentType]
    parent_id: Mapped[UUID]
    kind: Mapped[AttachmentKind]
    title: Mapped[str]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    duration_sec: Mapped[int | None]
    waveform: Mapped[list[int] | None] = mapped_column(ARRAY(SmallInteger))
    content_sha256: Mapped[str]
    upload_state: Mapped[UploadState]


class FileCleanupCursor(Base):
    """The revision up to which the files of one owner's deleted attachments have been removed."""

    __tablename__ = "file_cleanup_cursors"

    owner_id: Mapped[AccountId] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
