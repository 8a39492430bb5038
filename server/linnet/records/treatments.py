from datetime import date
from enum import StrEnum
from typing import Self

from pydantic import model_validator
from sqlalchemy.orm import Mapped

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, LongText, ShortText, check_date_order


class TreatmentKind(StrEnum):
    SURGERY = "surgery"
    RADIOTHERAPY = "radiotherapy"
    CHEMOTHERAPY = "chemotherapy"
    OTHER = "other"


class TreatmentContent(ApiModel):
    kind: TreatmentKind
    title: ShortText
    start_date: date
    end_date: date | None
    notes: LongText | None

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        check_date_order(self.start_date, self.end_date)
        return self


class Treatment(SyncedModel):
    __tablename__ = "treatments"
    __table_args__ = (create_owner_index("revision"),)

    kind: Mapped[TreatmentKind]
    title: Mapped[str]
    start_date: Mapped[date]
    end_date: Mapped[date | None]
    notes: Mapped[str | None]
