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
    NOT_SURE = "not_sure"


class IncomeBand(StrEnum):
    LOW = "low"
    MIDDLE = "middle"
    HIGH = "high"
    NOT_SURE = "not_sure"


Age = Annotated[int, Field(ge=0, le=120)]
FollowUpAnswers = Annotated[dict[ShortText, ShortText], Field(max_length=50)]


class BenefitAnswersContent(ApiModel):
    """One questionnaire, saved after each step. None means that a step is not answered yet."""

    country: CountryCode | None
    region: ShortText | None
    age: Age | None
    work_status: WorkStatus | None
    care_needs: CareNeeds | None
    income_band: IncomeBand | None
    is_carer: bool
    follow_ups: FollowUpAnswers
    answered_at: EpochMilliseconds


class BenefitAnswers(SyncedModel):
    __tablename__ = "benefit_answers"
    __table_args__ = (create_owner_index("revision"),)

    country: Mapped[str | None]
    region: Mapped[str | None]
    age: Mapped[int | None]
    work_status: Mapped[WorkStatus | None]
    care_needs: Mapped[CareNeeds | None]
    income_band: Mapped[IncomeBand | None]
    is_carer: Mapped[bool]
    follow_ups: Mapped[dict[str, str]] = mapped_column(JSONB)
    answered_at: Mapped[int] = mapped_column(BigInteger)
