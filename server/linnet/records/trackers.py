from enum import StrEnum
from typing import Annotated

from pydantic import Field
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.areas import Area
from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, ClockTime, ShortText


class TrackerType(StrEnum):
    SCALE = "scale"
    BOOLEAN = "boolean"
    COUNT = "count"
    NUMBER = "number"
    CHOICE = "choice"


class BuiltInKind(StrEnum):
    SYMPTOM = "symptom"
    SEIZURE = "seizure"
    MOOD = "mood"
    NONE = "none"


AREA_BY_BUILT_IN_KIND = {
    BuiltInKind.SYMPTOM: Area.SYMPTOMS,
    BuiltInKind.SEIZURE: Area.SEIZURES,
    BuiltInKind.MOOD: Area.MOOD,
    BuiltInKind.NONE: Area.CUSTOM_TRACKERS,
}


class TrackerContent(ApiModel):
    name: ShortText
    type: TrackerType
    unit: ShortText | None
    choices: Annotated[list[ShortText], Field(min_length=2, max_length=30)] | None
    built_in: BuiltInKind
    reminder_time: ClockTime | None
    archived: bool
    # None when neither direction is better.
    higher_is_better: bool | None
    low_label: ShortText | None
    high_label: ShortText | None


class Tracker(SyncedModel):
    __tablename__ = "trackers"
    __table_args__ = (create_owner_index("revision"),)

    name: Mapped[str]
    type: Mapped[TrackerType]
    unit: Mapped[str | None]
    choices: Mapped[list[str] | None] = mapped_column(JSONB)
    built_in: Mapped[BuiltInKind]
    reminder_time: Mapped[str | None]
    archived: Mapped[bool]
    higher_is_better: Mapped[bool | None]
    low_label: Mapped[str | None]
    high_label: Mapped[str | None]
