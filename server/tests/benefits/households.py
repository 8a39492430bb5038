from datetime import date

from linnet.benefits.schemas import BenefitCheckRequest
from linnet.benefits.service import run_check

TODAY = date(2027, 1, 8)
EMPLOYEE = {
    "country": "GB",
    "region": "england",
    "age": 58,
    "work_status": "employed_off_sick",
    "care_needs": "some",
    "income_band": "low",
}
CHILD = {"age": 9, "work_status": "child"}
CARER = {"is_carer": True, "work_status": "employed", "care_needs": "none"}


def check_household(today=TODAY, **answers):
    return run_check(BenefitCheckRequest(**EMPLOYEE | answers), today)


def list_benefits(**answers):
    return {item.id: item for item in check_household(**answers).items}


def list_follow_up_ids(**answers):
    return [question.id for question in check_household(**answers).follow_up_questions]
