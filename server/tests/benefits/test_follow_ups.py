from datetime import date

import pytest

from linnet.benefits.pension_age import get_state_pension_date
from tests.benefits.households import CARER, check_household, list_benefits, list_follow_up_ids

PIP = "gb_personal_independence_payment"
ATTENDANCE_ALLOWANCE = "gb_attendance_allowance"


@pytest.mark.parametrize(("income_band", "is_asked"), [("low", True), ("high", False)])
def test_savings_are_asked_only_if_they_can_change_the_list(income_band, is_asked):
    assert ("savings" in list_follow_up_ids(income_band=income_band)) == is_asked


def test_not_sure_is_not_asked_again():
    assert "savings" not in list_follow_up_ids(follow_ups={"savings": "not_sure"})


def test_answer_that_is_no_longer_an_option_is_asked_again():
    assert "savings" in list_follow_up_ids(follow_ups={"savings": "up_to_12000"})


def test_answered_question_is_returned_for_editing():
    check = check_household(follow_ups={"savings": "over_16000"})

    assert [question.id for question in check.answered_questions] == ["savings"]


def test_follow_ups_cannot_override_a_main_answer():
    assert list_benefits(follow_ups={"region": "scotland"}) == list_benefits()


def test_short_recovery_rules_out_a_long_term_benefit():
    assert PIP not in list_benefits(follow_ups={"careMonths": "under_6"})


def test_question_with_an_expired_limit_is_not_asked():
    assert "weeklyEarnings" not in list_follow_up_ids(today=date(2027, 4, 6), **CARER)


@pytest.mark.parametrize(("day", "is_listed"), [(5, False), (6, True)])
def test_limit_rules_a_benefit_out_only_until_it_expires(day, is_listed):
    benefits = list_benefits(
        today=date(2027, 4, day), follow_ups={"weeklyEarnings": "over_204"}, **CARER
    )

    assert ("gb_carers_allowance" in benefits) == is_listed


@pytest.mark.parametrize(("age", "is_asked"), [(65, False), (66, True), (67, False)])
def test_date_of_birth_is_asked_only_at_66(age, is_asked):
    assert ("dateOfBirth" in list_follow_up_ids(age=age)) == is_asked


@pytest.mark.parametrize(
    ("date_of_birth", "expected_ids"),
    [
        ("1960-08-08", {ATTENDANCE_ALLOWANCE}),
        ("1960-08-09", {PIP}),
        ("not_sure", {PIP, ATTENDANCE_ALLOWANCE}),
        ("9999-12-31", {PIP, ATTENDANCE_ALLOWANCE}),
    ],
)
def test_date_of_birth_decides_the_disability_benefit_at_66(date_of_birth, expected_ids):
    benefits = list_benefits(age=66, follow_ups={"dateOfBirth": date_of_birth})

    assert benefits.keys() & {PIP, ATTENDANCE_ALLOWANCE} == expected_ids


def test_unknown_date_of_birth_at_66_lists_no_child_benefit():
    benefits = list_benefits(age=66, region=None)

    assert not benefits.keys() & {"gb_disability_living_allowance", "gb_child_disability_payment"}


@pytest.mark.parametrize(
    ("birth_date", "expected"),
    [
        (date(1960, 4, 5), date(2026, 4, 5)),
        (date(1960, 4, 6), date(2026, 5, 6)),
        (date(1960, 7, 31), date(2026, 11, 30)),
        (date(1961, 3, 5), date(2028, 2, 5)),
        (date(1961, 3, 6), date(2028, 3, 6)),
        (date(1970, 1, 1), date(2037, 1, 1)),
    ],
)
def test_state_pension_date(birth_date, expected):
    assert get_state_pension_date(birth_date) == expected


def test_fast_track_rules_are_hidden_without_the_opt_in():
    assert "gb_special_rules_end_of_life" not in list_benefits(care_needs="substantial")


def test_fast_track_question_is_kept_apart_from_the_follow_ups():
    check = check_household()

    assert check.fast_track_question.id == "fastTrack"
    assert check.fast_track_question not in check.follow_up_questions


def test_opt_in_lists_the_fast_track_rules():
    assert "gb_special_rules_end_of_life" in list_benefits(follow_ups={"fastTrack": "sr1"})


def test_fast_track_waives_the_qualifying_period():
    assert PIP in list_benefits(follow_ups={"fastTrack": "sr1", "careMonths": "under_6"})


def test_fast_track_is_not_offered_if_it_changes_nothing():
    assert check_household(country="AU", **CARER).fast_track_question is None
