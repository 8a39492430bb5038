from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, EpochMilliseconds, LongText, ShortText


class AppointmentStatus(StrEnum):
    UPCOMING = "upcoming"
    DONE = "done"
    CANCELLED = "cancelled"


class AppointmentContent(ApiModel):
    title: ShortText
    starts_at: EpochMilliseconds
    location: ShortText | None
    clinician: ShortText | None
    notes: LongText | None
    status: AppointmentStatus
    # Shared by the appointments that were created together as repeats.
    series_id: UUID | None = None


class Appointment(SyncedModel):
    __tablename__ = "appointments"
    __table_args__ = (create_owner_index("revision"), create_owner_index("starts_at"))

    title: Mapped[str]
    starts_at: Mapped[int] = mapped_column(BigInteger)
    location: Mapped[str | None]
    clinician: Mapped[str | None]
    notes: Mapped[str | None]
    status: Mapped[AppointmentStatus]
    series_id: Mapped[UUID | None]
