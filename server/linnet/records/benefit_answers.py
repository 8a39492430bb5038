from enum import StrEnum
from typing import Annotated

from pydantic import Field
from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, CountryCode, EpochMilliseconds, ShortText


class WorkStatus(StrEnum):
    EMPLOYED = "employed"
    EMPLOYED_OFF_SICK = "employed_off_sick"
    SELF_EMPLOYED = "self_employed"
    SELF_EMPLOYED_OFF_SICK = "self_employed_off_sick"
    UNABLE_TO_WORK = "unable_to_work"
    NOT_WORKING = "not_working"
    STUDENT = "student"
    RETIRED = "retired"
    CHILD = "child"


class CareNeeds(StrEnum):
    NONE = "none"
    SOME = "some"
    SUBSTANTIAL = "substantial"


class IncomeBand(StrEnum):
    LOW = "low"
    MIDDLE = "middle"
    HIGH = "high"


class BenefitAnswersContent(ApiModel):
    country: CountryCode
    region: ShortText | None
    age: Annotated[int, Field(ge=0, le=120)]
    work_status: WorkStatus
    care_needs: CareNeeds
    income_band: IncomeBand | None
    is_carer: bool
    follow_ups: Annotated[dict[ShortText, ShortText], Field(max_length=50)]
    answered_at: EpochMilliseconds


class BenefitAnswers(SyncedModel):
    __tablename__ = "benefit_answers"
    __table_args__ = (create_owner_index("revision"),)

    country: Mapped[str]
    region: Mapped[str | None]
    age: Mapped[int]
    work_status: Mapped[WorkStatus]
    care_needs: Mapped[CareNeeds]
    income_band: Mapped[IncomeBand | None]
    is_carer: Mapped[bool]
    follow_ups: Mapped[dict[str, str]] = mapped_column(JSONB)
    answered_at: Mapped[int] = mapped_column(BigInteger)
