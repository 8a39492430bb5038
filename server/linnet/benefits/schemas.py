from datetime import date
from enum import StrEnum
from typing import Literal

from pydantic import Field

from linnet.records.benefit_answers import Age, CareNeeds, FollowUpAnswers, IncomeBand, WorkStatus
from linnet.schemas import ApiModel, CountryCode, ShortText


class BenefitCategory(StrEnum):
    """In display order."""

    MONEY = "money"
    HEALTH_COSTS = "health_costs"
    TRAVEL = "travel"
    WORK = "work"
    CARERS = "carers"


class BenefitCheckRequest(ApiModel):
    """Describes the patient, or the carer if isCarer is true. An omitted answer is unknown."""

    country: CountryCode
    region: ShortText | None = None
    age: Age | None = None
    work_status: WorkStatus | None = None
    care_needs: CareNeeds | None = None
    income_band: IncomeBand | None = None
    is_carer: bool = False
    follow_ups: FollowUpAnswers = Field(default_factory=dict)


class BenefitOption(ApiModel):
    value: str
    label: str


class BenefitQuestion(ApiModel):
    """Its answer, an option's value or a YYYY-MM-DD date, goes in followUps under id."""

    id: str
    kind: Literal["choice", "date"]
    title: str
    hint: str | None
    options: list[BenefitOption]


class OpenCondition(ApiModel):
    text: str
    # None if no answer settles it, as with an assessment by the benefits office.
    question_id: str | None


class BenefitResult(ApiModel):
    id: str
    name: str
    category: BenefitCategory
    summary: str
    description: str
    reason: str
    met_conditions: list[str]
    open_conditions: list[OpenCondition]
    conditions: list[str]
    is_means_tested: bool
    amount: str | None
    how_to_claim: str
    guidance_url: str
    checked_on: date


class BenefitCheck(ApiModel):
    is_covered: bool
    items: list[BenefitResult]
    follow_up_questions: list[BenefitQuestion]
    answered_questions: list[BenefitQuestion]
    fast_track_question: BenefitQuestion | None


class BenefitCountry(ApiModel):
    code: str
    name: str
    region_title: str | None
    regions: list[BenefitOption]
    income_bands: list[BenefitOption]


class BenefitCountryList(ApiModel):
    items: list[BenefitCountry]
