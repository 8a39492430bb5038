from datetime import date
from typing import Annotated, Self

from pydantic import Field, JsonValue, model_validator
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, ClockTime, MediumText, ShortText, check_date_order

IsoWeekday = Annotated[int, Field(ge=1, le=7)]


class MedicationPhase(ApiModel):
    """One dose, taken at each time in schedule from start_date to end_date inclusive."""

    dose: ShortText
    schedule: Annotated[list[ClockTime], Field(max_length=24)]
    start_date: date
    end_date: date | None
    # None means every day.
    weekdays: Annotated[list[IsoWeekday], Field(min_length=1, max_length=7)] | None

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        check_date_order(self.start_date, self.end_date)
        return self


class MedicationContent(ApiModel):
    name: ShortText
    phases: Annotated[list[MedicationPhase], Field(min_length=1, max_length=200)]
    as_needed: bool
    instructions: MediumText | None
    active: bool


class Medication(SyncedModel):
    __tablename__ = "medications"
    __table_args__ = (create_owner_index("revision"),)

    name: Mapped[str]
    phases: Mapped[list[JsonValue]] = mapped_column(JSONB)
    as_needed: Mapped[bool]
    instructions: Mapped[str | None]
    active: Mapped[bool]
