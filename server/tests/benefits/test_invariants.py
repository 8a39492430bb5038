"""Properties of every country's rules, checked on seeded random households."""

import random

import pytest

from linnet.benefits.rule_files import get_rules_by_country
from tests.benefits.households import check_household, list_benefits

HOUSEHOLD_COUNT = 60


def generate_household(country, generator):
    questions = get_rules_by_country()[country].questions
    answers = {
        question_id: generator.choice(list(question.options))
        for question_id, question in questions.items()
        if question.options
    }
    is_child = answers["subject"] == "child" or answers["workStatus"] == "child"
    return {
        "country": country,
        "region": answers.get("region"),
        "age": generator.randrange(18) if is_child else generator.randrange(16, 80),
        "work_status": "child" if is_child else answers["workStatus"],
        "care_needs": answers["careNeeds"],
        "income_band": answers["incomeBand"],
        "is_carer": answers["subject"] == "carer" and not is_child,
        "follow_ups": {
            question_id: value
            for question_id, value in answers.items()
            if questions[question_id].title and generator.random() < 0.5
        },
    }


@pytest.fixture(params=get_rules_by_country())
def households(request):
    generator = random.Random(request.param)
    return [generate_household(request.param, generator) for _ in range(HOUSEHOLD_COUNT)]


def set_follow_up(household, question_id, value):
    return household | {"follow_ups": household["follow_ups"] | {question_id: value}}


def get_open_state_by_id(household):
    return {key: bool(item.open_conditions) for key, item in list_benefits(**household).items()}


def has_means_test(country, benefit_id):
    """Its own, or that of a benefit that it can come with."""
    benefit = get_rules_by_country()[country].benefits[benefit_id]
    parent_ids = [key for condition in benefit.when.iterate_tree() for key in condition.comes_with]
    return benefit.means_tested or any(has_means_test(country, key) for key in parent_ids)


def test_income_never_excludes_a_benefit_that_is_not_means_tested(households):
    for household in households:
        expected_ids = {
            benefit_id
            for benefit_id in list_benefits(**household | {"income_band": "low"})
            if not has_means_test(household["country"], benefit_id)
        }

        for income_band in ("middle", "high"):
            assert list_benefits(**household | {"income_band": income_band}).keys() >= expected_ids


def test_omitting_a_main_answer_never_removes_a_benefit(households):
    for household in households:
        expected_ids = list_benefits(**household).keys()

        for field in ("region", "age", "care_needs", "income_band"):
            assert list_benefits(**household | {field: None}).keys() >= expected_ids


def test_not_sure_never_removes_a_benefit(households):
    for household in households:
        expected_ids = list_benefits(**household).keys()

        for question_id in household["follow_ups"]:
            unsure_household = set_follow_up(household, question_id, "not_sure")
            assert list_benefits(**unsure_household).keys() >= expected_ids


def test_question_that_is_not_asked_cannot_change_the_list(households):
    for household in households:
        asked_ids = {question.id for question in check_household(**household).follow_up_questions}
        questions = get_rules_by_country()[household["country"]].questions
        expected = get_open_state_by_id(household)

        for question_id in questions.keys() - {"fastTrack", *asked_ids, *household["follow_ups"]}:
            for value in questions[question_id].options:
                answered_household = set_follow_up(household, question_id, value)
                assert get_open_state_by_id(answered_household) == expected, question_id


def test_open_condition_is_never_repeated(households):
    for household in households:
        for benefit in check_household(**household).items:
            texts = [condition.text for condition in benefit.open_conditions]

            assert len(texts) == len(set(texts)), benefit.id


def test_no_wording_markup_reaches_the_user(households):
    for household in households:
        assert not set("<|>") & set(check_household(**household).model_dump_json())
