"""Answers the questionnaire as a labelled household would."""

import math
import re
from typing import Any

from linnet.benefits.facts import DATE_OF_BIRTH_ID, FAST_TRACK_ID
from linnet.benefits.pension_age import TRANSITION_AGE
from linnet.benefits.rule_files import get_rules_by_country
from linnet.benefits.rule_format import CountryRules, Question
from linnet.benefits.schemas import BenefitCheckRequest
from linnet.records.benefit_answers import IncomeBand

Household = dict[str, Any]
Answer = str | bool | float | None

MAX_PROGNOSIS_MONTHS = {"GB": 12, "IE": 24, "CA": 6, "AU": 24}
POVERTY_LINE = 15_960
POVERTY_LINE_PER_EXTRA_PERSON = 5_680
FMLA_MINIMUMS = {"employmentMonths": 12, "annualWorkHours": 1_250, "employerStaffCount": 50}
LISTED_CONDITIONS = {
    "takesEpilepsyMedication": "epilepsy",
    "hasCancerTreatment": "cancer",
    "hasHypopituitarism": "hormones",
    "hasHydrocephalus": "hydrocephalus",
    "hasDiabetesInsipidus": "diabetes_insipidus",
}
WEEKS_PER_MONTH = 52 / 12


def build_request(household: Household) -> BenefitCheckRequest:
    """household holds the main answers and the other facts of one case."""
    request = BenefitCheckRequest.model_validate(household)
    rules = get_rules_by_country().get(request.country)
    if rules is None:
        return request

    if "annualHouseholdIncome" in household:
        request.income_band = _get_income_band(rules, household["annualHouseholdIncome"])
    if DATE_OF_BIRTH_ID in household:
        request.follow_ups[DATE_OF_BIRTH_ID] = household[DATE_OF_BIRTH_ID]
    for question_id, answer in _collect_answers(rules, household).items():
        if question_id in rules.questions and answer is not None:
            request.follow_ups[question_id] = _select_option(rules.questions[question_id], answer)
    return request


def _collect_answers(rules: CountryRules, household: Household) -> dict[str, Answer]:
    """An omitted medical condition or certificate is absent. Any other omission is None."""
    return {
        "annualIncome": household.get("annualHouseholdIncome"),
        "caredForAge": household.get("caredForAge"),
        "caredForBenefit": household.get("caredForHasQualifyingBenefit"),
        "careMonths": _sum_months(household, "careNeeds"),
        "caringMonths": _sum_months(household, "caring"),
        "contributions": household.get("meetsContributionConditions"),
        "drivingBanMonths": household.get("unfitToDriveMonths", 0),
        "employmentMonths": household.get("employmentMonths"),
        FAST_TRACK_ID: _get_fast_track_answer(household),
        "fmlaService": _has_fmla_service(household),
        "householdSize": household.get("householdSize", 1),
        "insuredHours": household.get("insuredHours"),
        "licenceRevoked": _is_licence_revoked(household),
        "listedCondition": _get_listed_condition(rules, household),
        "listedTumour": _get_listed_tumour(household),
        "monthlyEarnings": household.get("monthlyEarnings"),
        "povertyLinePercent": _get_poverty_line_percent(household),
        "prsi": _get_prsi_answer(household),
        "recentCancer": _has_recent_cancer(household),
        "savings": household.get("savings"),
        "ssdiMonths": household.get("ssdiEntitlementMonths", 0),
        "taxCreditApproval": _get_tax_credit_answer(household),
        "weeklyCareHours": household.get("weeklyCareHours"),
        "weeklyEarnings": household.get("weeklyNetEarnings"),
        "weeklyWorkHours": household.get("weeklyWorkHours"),
        "weeksOffSick": household.get("weeksOffSick"),
        "workLimitMonths": _get_work_limit_months(household),
        "youngerPartner": _has_younger_partner(household),
    }


def _select_option(question: Question, answer: str | bool | float) -> str:
    """For a number, return the first option named under_N or …_to_N that holds it, or the last."""
    if isinstance(answer, str):
        return answer
    if isinstance(answer, bool):
        return "yes" if answer else "no"
    *bounded_values, last_value = question.options
    for value in bounded_values:
        limit = float(value.rpartition("_")[2])
        if answer < limit or (answer == limit and not value.startswith("under_")):
            return value
    return last_value


def _get_income_band(rules: CountryRules, income: float) -> IncomeBand:
    middle_label = rules.income_bands[IncomeBand.MIDDLE].replace(",", "")
    minimum, maximum = map(int, re.findall(r"\d+", middle_label))
    if income < minimum:
        return IncomeBand.LOW
    return IncomeBand.MIDDLE if income <= maximum else IncomeBand.HIGH


def _sum_months(household: Household, key_prefix: str) -> Answer:
    expected_months = household.get(f"{key_prefix}ExpectedMonths")
    if expected_months is None:
        return None
    return float(household.get(f"{key_prefix}PastMonths", 0) + expected_months)


def _has_younger_partner(household: Household) -> Answer:
    partner_age: int | None = household.get("partnerAge")
    return None if partner_age is None else partner_age < TRANSITION_AGE


def _get_work_limit_months(household: Household) -> Answer:
    if household.get("isPermanentlyUnableToWork") or household.get("hasCertifiedTerminalIllness"):
        return math.inf
    if "incapacityExpectedMonths" not in household:
        return None
    past_months = household.get("weeksOffSick", 0) / WEEKS_PER_MONTH
    return int(past_months + household["incapacityExpectedMonths"])


def _get_fast_track_answer(household: Household) -> Answer:
    """A carer answers about the person they look after."""
    is_certified = household.get("hasCertifiedTerminalIllness") or household.get(
        "caredForHasCertifiedTerminalIllness"
    )
    months = household.get("prognosisMonths", household.get("caredForPrognosisMonths"))
    if not is_certified and months is None:
        return None
    is_within_limit = (months or 0) <= MAX_PROGNOSIS_MONTHS.get(household["country"], math.inf)
    if household["country"] == "GB":
        return "sr1" if is_within_limit else "basris"
    return bool(is_within_limit)


def _has_fmla_service(household: Household) -> Answer:
    known_keys = FMLA_MINIMUMS.keys() & household.keys()
    if any(household[key] < FMLA_MINIMUMS[key] for key in known_keys):
        return False
    return True if known_keys == FMLA_MINIMUMS.keys() else None


def _is_licence_revoked(household: Household) -> Answer:
    status = household.get("drivingLicenceStatus")
    return None if status is None else status in ("revoked", "refused")


def _get_listed_condition(rules: CountryRules, household: Household) -> Answer:
    question = rules.questions.get("listedCondition")
    for key, value in LISTED_CONDITIONS.items():
        if question and household.get(key) and value in question.options:
            return value
    return "none"


def _get_listed_tumour(household: Household) -> Answer:
    diagnosis = household.get("diagnosis", "").lower()
    is_high_grade = household.get("tumourGrade", 0) >= 3
    if re.search("glioblastoma|pineoblastoma|dipg|pontine|midline", diagnosis):
        return "listed"
    if is_high_grade:
        return "listed" if re.search("glioma|cytoma|ependymoma", diagnosis) else "other_high_grade"
    return "none"


def _get_poverty_line_percent(household: Household) -> Answer:
    if "annualHouseholdIncome" not in household:
        return None
    extra_person_count = household.get("householdSize", 1) - 1
    poverty_line = POVERTY_LINE + extra_person_count * POVERTY_LINE_PER_EXTRA_PERSON
    return float(100 * household["annualHouseholdIncome"] / poverty_line)


def _get_prsi_answer(household: Household) -> Answer:
    has_contributions = household.get("meetsContributionConditions")
    if has_contributions is False:
        return False
    if has_contributions is None and "prsiClass" not in household:
        return None
    usual_class = "S" if household["workStatus"].startswith("self_employed") else "A"
    return "self_employed" if household.get("prsiClass", usual_class) == "S" else "employee"


def _has_recent_cancer(household: Household) -> Answer:
    if "monthsSinceCancerDiagnosis" in household:
        return bool(household["monthsSinceCancerDiagnosis"] <= 5 * 12)
    return bool(household.get("hasCancerTreatment"))


def _get_tax_credit_answer(household: Household) -> Answer:
    if "hasDisabilityTaxCreditApproval" in household:
        return bool(household["hasDisabilityTaxCreditApproval"])
    return "applying" if household.get("hasCertifiedSevereImpairment") else False
