from datetime import timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, TypeAdapter, field_validator, model_validator
from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column
from typing_extensions import TypeAliasType

from linnet.clock import get_current_time, to_epoch_milliseconds
from linnet.records.base import SyncedModel, create_owner_index
from linnet.records.trackers import TrackerType
from linnet.schemas import ApiModel, EpochMilliseconds, LongText, ShortText

MAX_FUTURE_OFFSET = timedelta(minutes=5)

# Named aliases get their own OpenAPI schemas, from which the app's forms take these limits.
ScaleValue = TypeAliasType("ScaleValue", Annotated[int, Field(ge=0, le=10)])
BooleanValue = TypeAliasType("BooleanValue", Annotated[int, Field(ge=0, le=1)])
CountValue = TypeAliasType("CountValue", Annotated[int, Field(ge=0, le=1_000_000)])
NumberValue = TypeAliasType("NumberValue", Annotated[float, Field(ge=-1e9, le=1e9)])

_VALUE_ADAPTERS: dict[TrackerType, TypeAdapter[object]] = {
    TrackerType.SCALE: TypeAdapter(ScaleValue),
    TrackerType.BOOLEAN: TypeAdapter(BooleanValue),
    TrackerType.COUNT: TypeAdapter(CountValue),
    TrackerType.NUMBER: TypeAdapter(NumberValue),
    TrackerType.CHOICE: TypeAdapter(None),
}


class SeizureType(StrEnum):
    FOCAL_AWARE = "focalAware"
    FOCAL_IMPAIRED_AWARENESS = "focalImpairedAwareness"
    TONIC_CLONIC = "tonicClonic"
    ABSENCE = "absence"
    OTHER = "other"
    UNKNOWN = "unknown"


class EntryContent(ApiModel):
    tracker_id: UUID
    recorded_at: EpochMilliseconds
    # The tracker's type. A choice entry sets choice; every other type sets value.
    value_type: TrackerType
    value: NumberValue | CountValue | ScaleValue | BooleanValue | None
    choice: ShortText | None
    seizure_duration_sec: Annotated[int, Field(ge=1, le=7200)] | None
    seizure_type: SeizureType | None
    witnessed: bool | None
    rescue_medication_given: bool | None
    note: LongText | None

    @field_validator("recorded_at")
    @classmethod
    def check_not_future(cls, recorded_at: int) -> int:
        if recorded_at > to_epoch_milliseconds(get_current_time() + MAX_FUTURE_OFFSET):
            raise ValueError("recordedAt must be at most 5 minutes in the future")
        return recorded_at

    @model_validator(mode="after")
    def check_value(self) -> Self:
        _VALUE_ADAPTERS[self.value_type].validate_python(self.value)
        if (self.choice is not None) != (self.value_type is TrackerType.CHOICE):
            raise ValueError("choice must be set if and only if valueType is 'choice'")
        return self


class Entry(SyncedModel):
    __tablename__ = "entries"
    __table_args__ = (create_owner_index("revision"), create_owner_index("recorded_at"))

    tracker_id: Mapped[UUID]
    recorded_at: Mapped[int] = mapped_column(BigInteger)
    value_type: Mapped[TrackerType]
    value: Mapped[float | None]
    choice: Mapped[str | None]
    seizure_duration_sec: Mapped[int | None]
    seizure_type: Mapped[SeizureType | None]
    witnessed: Mapped[bool | None]
    rescue_medication_given: Mapped[bool | None]
    note: Mapped[str | None]
