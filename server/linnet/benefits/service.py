from dataclasses import replace
from datetime import date

from linnet.benefits.evaluator import Match, match_benefits
from linnet.benefits.facts import FAST_TRACK_ID, Facts, collect_facts, get_answer_id
from linnet.benefits.rule_files import get_rules_by_country
from linnet.benefits.rule_format import CountryRules
from linnet.benefits.schemas import (
    BenefitCategory,
    BenefitCheck,
    BenefitCheckRequest,
    BenefitCountry,
    BenefitOption,
    BenefitResult,
)
from linnet.benefits.wording import describe_benefit, describe_question

NOT_COVERED = BenefitCheck(
    is_covered=False,
    items=[],
    follow_up_questions=[],
    answered_questions=[],
    fast_track_question=None,
)


def list_countries() -> list[BenefitCountry]:
    return [
        BenefitCountry(
            code=code,
            name=rules.name,
            region_title=rules.region_title,
            regions=[BenefitOption(value=key, label=name) for key, name in rules.regions.items()],
            income_bands=[
                BenefitOption(value=band, label=label) for band, label in rules.income_bands.items()
            ],
        )
        for code, rules in sorted(get_rules_by_country().items(), key=lambda item: item[1].name)
    ]


def run_check(request: BenefitCheckRequest, today: date) -> BenefitCheck:
    rules = get_rules_by_country().get(request.country)
    if rules is None:
        return NOT_COVERED

    facts = collect_facts(rules, request, today)
    matches = match_benefits(rules, facts)
    items = [describe_benefit(rules, key, match, facts) for key, match in matches.items()]
    # In the order of matches, so that the most valuable benefit's questions come first.
    open_ids = dict.fromkeys(key for match in matches.values() for key in match.question_ids)
    return BenefitCheck(
        is_covered=True,
        items=_sort_results(items, request.is_carer),
        follow_up_questions=[
            describe_question(rules, key, facts) for key in open_ids if rules.questions[key].title
        ],
        answered_questions=[
            describe_question(rules, key, facts)
            for key in facts.answers
            if rules.questions[key].title and get_answer_id(key) in request.follow_ups
        ],
        fast_track_question=(
            describe_question(rules, FAST_TRACK_ID, facts)
            if _can_offer_fast_track(rules, facts, matches)
            else None
        ),
    )


def _sort_results(items: list[BenefitResult], is_carer: bool) -> list[BenefitResult]:
    """Group by category, with open results last in each. Ties keep their order of value."""
    order = [BenefitCategory.CARERS, *BenefitCategory] if is_carer else list(BenefitCategory)
    return sorted(items, key=lambda item: (order.index(item.category), bool(item.open_conditions)))


def _can_offer_fast_track(rules: CountryRules, facts: Facts, matches: dict[str, Match]) -> bool:
    """Return whether the opt-in is unanswered and some answer to it would change matches."""
    if FAST_TRACK_ID in facts.answers or FAST_TRACK_ID not in rules.questions:
        return False
    return any(
        match_benefits(rules, replace(facts, answers=facts.answers | {FAST_TRACK_ID: value}))
        != matches
        for value in rules.questions[FAST_TRACK_ID].options
    )
