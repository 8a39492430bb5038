from datetime import date

import pytest

from tests.benefits.households import CARER, CHILD, check_household, list_benefits

PIP = "gb_personal_independence_payment"


@pytest.mark.parametrize(
    ("answers", "scottish_id", "replaced_id"),
    [
        ({}, "gb_adult_disability_payment", PIP),
        (CHILD, "gb_child_disability_payment", "gb_disability_living_allowance"),
        ({"age": 75}, "gb_pension_age_disability_payment", "gb_attendance_allowance"),
        (CARER, "gb_carer_support_payment", "gb_carers_allowance"),
    ],
)
def test_scotland_gets_its_own_payments(answers, scottish_id, replaced_id):
    both_ids = {scottish_id, replaced_id}

    assert list_benefits(region="scotland", **answers).keys() & both_ids == {scottish_id}
    assert list_benefits(region="england", **answers).keys() & both_ids == {replaced_id}


def test_amount_is_shown_on_its_last_valid_day():
    assert "£114.60" in list_benefits(today=date(2027, 4, 5))[PIP].amount


def test_expired_amount_is_hidden():
    assert list_benefits(today=date(2027, 4, 6))[PIP].amount is None


def test_future_amount_is_hidden():
    assert list_benefits(today=date(2026, 4, 5))[PIP].amount is None


def test_reason_is_built_from_the_answers():
    reason = list_benefits()[PIP].reason

    assert reason == "You need help with daily tasks and you are under State Pension age."


def test_reason_for_a_child_addresses_the_parent():
    reason = list_benefits(**CHILD)["gb_disability_living_allowance"].reason

    assert reason == "Your child needs help with daily tasks and your child is 9."


def test_reason_omits_the_age_beside_two_other_reasons():
    reason = list_benefits()["gb_universal_credit"].reason

    assert reason == "Your household income is under £20,000 and you are under State Pension age."


@pytest.mark.parametrize("follow_ups", [{}, {"savings": "not_sure"}])
def test_unknown_fact_is_an_open_condition(follow_ups):
    benefit = list_benefits(follow_ups=follow_ups)["gb_universal_credit"]

    assert [condition.text for condition in benefit.open_conditions] == ["Your savings"]


def test_addition_is_ruled_out_with_its_parent_benefit():
    benefits = list_benefits(follow_ups={"savings": "over_16000"})

    assert "gb_universal_credit_health_element" not in benefits


def test_northern_ireland_has_its_own_link():
    assert "nidirect.gov.uk" in list_benefits(region="northern_ireland")[PIP].guidance_url


@pytest.mark.parametrize("region", ["Northern Ireland", " NORTHERN_IRELAND "])
def test_region_is_matched_by_code_or_name_in_any_case(region):
    assert list_benefits(region=region) == list_benefits(region="northern_ireland")


def test_results_are_grouped_by_category():
    categories = [item.category for item in check_household().items]

    assert categories == sorted(categories, key=["money", "health_costs", "travel", "work"].index)


def test_carer_sees_carer_payments_first():
    assert check_household(**CARER).items[0].id == "gb_carers_allowance"


@pytest.mark.parametrize(("prsi", "is_listed"), [("employee", True), ("self_employed", False)])
def test_illness_benefit_requires_employee_contributions(prsi, is_listed):
    benefits = list_benefits(country="IE", follow_ups={"prsi": prsi})

    assert ("ie_illness_benefit" in benefits) == is_listed


@pytest.mark.parametrize(("state", "is_listed"), [("OH", True), ("TX", False)])
def test_medicaid_on_income_alone_depends_on_the_state(state, is_listed):
    benefits = list_benefits(country="US", region=state, follow_ups={"workLimitMonths": "under_12"})

    assert ("us_medicaid" in benefits) == is_listed


def test_quebec_has_its_own_disability_pension():
    benefits = list_benefits(country="CA", region="QC")

    assert benefits.keys() & {"ca_qpp_disability", "ca_cpp_disability"} == {"ca_qpp_disability"}
