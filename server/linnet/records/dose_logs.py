from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, ClockTime, EpochMilliseconds, ShortText


class DoseStatus(StrEnum):
    """Pending and missed doses have no row: they are computed from the schedule."""

    TAKEN = "taken"
    SKIPPED = "skipped"


class DoseLogContent(ApiModel):
    medication_id: UUID
    scheduled_date: date
    # None for an as-needed dose.
    scheduled_time: ClockTime | None
    taken_at: EpochMilliseconds | None
    status: DoseStatus
    dose: ShortText


class DoseLog(SyncedModel):
    __tablename__ = "dose_logs"
    __table_args__ = (create_owner_index("revision"), create_owner_index("scheduled_date"))

    medication_id: Mapped[UUID]
    scheduled_date: Mapped[date]
    scheduled_time: Mapped[str | None]
    taken_at: Mapped[int | None] = mapped_column(BigInteger)
    status: Mapped[DoseStatus]
    dose: Mapped[str]
