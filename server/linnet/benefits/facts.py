"""Turns a request into the facts that conditions test."""

from dataclasses import dataclass
from datetime import date

from linnet.benefits.pension_age import TRANSITION_AGE, get_state_pension_date
from linnet.benefits.rule_format import CountryRules
from linnet.benefits.schemas import BenefitCheckRequest
from linnet.records.benefit_answers import WorkStatus

NOT_SURE = "not_sure"
FAST_TRACK_ID = "fastTrack"
# Rules test ageGroup. When age alone cannot decide it, the user is asked for dateOfBirth.
AGE_GROUP_ID = "ageGroup"
DATE_OF_BIRTH_ID = "dateOfBirth"
MIN_WORKING_AGE = 16


@dataclass(frozen=True)
class Facts:
    age: int | None
    # Maps a question id to one of its options or NOT_SURE. An unanswered question is absent.
    answers: dict[str, str]
    today: date


def collect_facts(rules: CountryRules, request: BenefitCheckRequest, today: date) -> Facts:
    """Ignore answers that rules no longer offers, so that their questions are asked again."""
    candidates = request.follow_ups | {
        "subject": _get_subject(request),
        "region": _find_region(rules, request.region or ""),
        "workStatus": request.work_status,
        "careNeeds": request.care_needs,
        "incomeBand": request.income_band,
        AGE_GROUP_ID: _get_age_group(request, today),
    }
    answers = {
        question_id: value
        for question_id, question in rules.questions.items()
        if (value := candidates.get(question_id))
        and (value in question.options or value == NOT_SURE)
        and today <= question.valid_to
    }
    return Facts(request.age, answers, today)


def get_answer_id(question_id: str) -> str:
    """Return the key in followUps that answers question_id."""
    return DATE_OF_BIRTH_ID if question_id == AGE_GROUP_ID else question_id


def _get_subject(request: BenefitCheckRequest) -> str:
    if request.is_carer:
        return "carer"
    return "child" if request.work_status == WorkStatus.CHILD else "self"


def _find_region(rules: CountryRules, code_or_name: str) -> str | None:
    for code, name in rules.regions.items():
        if code_or_name.casefold() in (code.casefold(), name.casefold()):
            return code
    return None


def _get_age_group(request: BenefitCheckRequest, today: date) -> str | None:
    if request.age is None:
        return NOT_SURE
    if request.age < MIN_WORKING_AGE:
        return "under_16"
    if request.age != TRANSITION_AGE:
        return "pension_age" if request.age > TRANSITION_AGE else "working_age"

    answer = request.follow_ups.get(DATE_OF_BIRTH_ID, "")
    try:
        pension_date = get_state_pension_date(date.fromisoformat(answer))
    except ValueError:
        return NOT_SURE if answer == NOT_SURE else None
    return "pension_age" if pension_date <= today else "working_age"
