from datetime import date
from itertools import pairwise
from typing import Annotated, Self

from pydantic import Field, JsonValue, model_validator
from sqlalchemy import ARRAY, BigInteger, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import (
    ApiModel,
    ClockTime,
    EpochMilliseconds,
    MediumText,
    ShortText,
    check_date_order,
)

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
# YYYY-MM-DDTHH:mm, in no particular time zone.
WallClockDateTime = Annotated[str, Field(pattern=r"^[0-9-]{10}T[0-9:]{5}$")]


class MedicationCycle(ApiModel):
    number: Annotated[int, Field(ge=1, le=99)]
    # From this cycle's first day to the next one's, as prescribed. A delay does not change it.
    length_days: Annotated[int, Field(ge=2, le=365)]
    is_confirmed: bool


class MedicationPhase(ApiModel):
    """One dose, taken at each time in schedule from start_date to end_date inclusive."""

    dose: ShortText
    # Empty while the medication is taken as needed.
    schedule: Annotated[list[ClockTime], Field(max_length=24)]
    start_date: date
    end_date: date | None
    # None means every day.
    weekdays: Annotated[list[IsoWeekday], Field(min_length=1, max_length=7)] | None
    cycle: MedicationCycle | None = None

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        check_date_order(self.start_date, self.end_date)
        return self

    @model_validator(mode="after")
    def check_schedule_order(self) -> Self:
        if self.schedule != sorted(set(self.schedule)):
            raise ValueError("schedule must be in ascending order, without duplicates")
        return self


class MedicationContent(ApiModel):
    name: ShortText
    # In date order, without overlaps.
    phases: Annotated[list[MedicationPhase], Field(min_length=1, max_length=200)]
    as_needed: bool
    instructions: MediumText | None
    active: bool
    # When active became false. No dose is scheduled from this instant.
    stopped_at: EpochMilliseconds | None = None
    # Doses that an edit added to its own day after their time. They never count as missed.
    untracked_doses: Annotated[list[WallClockDateTime], Field(max_length=2_000)] | None = None

    @model_validator(mode="after")
    def check_phase_order(self) -> Self:
        for previous, phase in pairwise(self.phases):
            if previous.end_date is None or phase.start_date <= previous.end_date:
                raise ValueError("Each phase's startDate must be after the previous endDate")
        return self


class Medication(SyncedModel):
    __tablename__ = "medications"
    __table_args__ = (create_owner_index("revision"),)

    name: Mapped[str]
    phases: Mapped[list[JsonValue]] = mapped_column(JSONB)
    as_needed: Mapped[bool]
    instructions: Mapped[str | None]
    active: Mapped[bool]
    stopped_at: Mapped[int | None] = mapped_column(BigInteger)
    untracked_doses: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
