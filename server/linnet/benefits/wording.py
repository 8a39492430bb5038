"""Words the evaluator's output for the person who answered."""

import re

from linnet.benefits.evaluator import AGE_REASON, Match
from linnet.benefits.facts import AGE_GROUP_ID, NOT_SURE, Facts, get_answer_id
from linnet.benefits.rule_format import Benefit, CountryRules
from linnet.benefits.schemas import BenefitOption, BenefitQuestion, BenefitResult, OpenCondition

# <wording for an adult|wording for a child's parent>
ALTERNATIVE_WORDING = re.compile(r"<([^<|>]*)\|([^<|>]*)>")
MAX_REASON_CLAUSES = 3
NOT_SURE_OPTION = BenefitOption(value=NOT_SURE, label="Not sure")


def describe_benefit(
    rules: CountryRules, benefit_id: str, match: Match, facts: Facts
) -> BenefitResult:
    benefit = rules.benefits[benefit_id]
    reasons = match.reasons or (rules.residence_reason,)
    return BenefitResult(
        id=benefit_id,
        name=benefit.name,
        category=benefit.category,
        summary=benefit.summary,
        description=benefit.description,
        reason=_render_text(_join_clauses(_select_clauses(reasons, facts)), facts),
        met_conditions=[_render_text(reason, facts) for reason in reasons],
        open_conditions=_list_open_conditions(match, facts),
        conditions=benefit.conditions,
        is_means_tested=benefit.means_tested,
        amount=_find_current_amount(benefit, facts),
        how_to_claim=benefit.how_to_claim,
        guidance_url=benefit.regional_links.get(facts.answers.get("region", ""), benefit.link),
        checked_on=benefit.checked_on,
    )


def describe_question(rules: CountryRules, question_id: str, facts: Facts) -> BenefitQuestion:
    question = rules.questions[question_id]
    is_date = question_id == AGE_GROUP_ID
    options = [
        BenefitOption(value=value, label=option.label) for value, option in question.options.items()
    ]
    return BenefitQuestion(
        id=get_answer_id(question_id),
        kind="date" if is_date else "choice",
        title=_render_text(question.title or "", facts),
        hint=question.hint and _render_text(question.hint, facts),
        options=[NOT_SURE_OPTION] if is_date else [*options, NOT_SURE_OPTION],
    )


def _select_clauses(reasons: tuple[str, ...], facts: Facts) -> tuple[str, ...]:
    """The age says least about a match, so it is left out once there are two other reasons."""
    other_reasons = tuple(reason for reason in reasons if reason != AGE_REASON)
    return other_reasons[:MAX_REASON_CLAUSES] if len(other_reasons) >= 2 else reasons


def _list_open_conditions(match: Match, facts: Facts) -> list[OpenCondition]:
    """Of two open facts with the same text, keep the one that the user can answer."""
    answerable_texts = {fact.text for fact in match.open_facts if fact.question_id}
    return [
        OpenCondition(
            text=_render_text(fact.text, facts),
            question_id=fact.question_id and get_answer_id(fact.question_id),
        )
        for fact in match.open_facts
        if fact.question_id or fact.text not in answerable_texts
    ]


def _find_current_amount(benefit: Benefit, facts: Facts) -> str | None:
    for amount in benefit.amounts:
        if amount.valid_from <= facts.today <= amount.valid_to:
            return amount.text
    return None


def _render_text(template: str, facts: Facts) -> str:
    group_index = 2 if facts.answers["subject"] == "child" else 1
    text = ALTERNATIVE_WORDING.sub(lambda match: match[group_index], template)
    text = text.replace("{age}", str(facts.age or "under 1"))
    return text[:1].upper() + text[1:]


def _join_clauses(clauses: tuple[str, ...]) -> str:
    *leading, last = clauses
    return f"{', '.join(leading)} and {last}." if leading else f"{last}."
