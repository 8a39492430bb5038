"""Three-valued evaluation: a condition is met, open (a Match with open_facts) or failed (None)."""

from collections.abc import Iterator
from dataclasses import dataclass, field, replace

from linnet.benefits.facts import FAST_TRACK_ID, NOT_SURE, Facts
from linnet.benefits.rule_format import Condition, CountryRules

AGE_REASON = "<you are|your child is> {age}"


@dataclass(frozen=True)
class OpenFact:
    text: str
    question_id: str | None = None


@dataclass(frozen=True)
class Match:
    reasons: tuple[str, ...] = ()
    open_facts: tuple[OpenFact, ...] = ()
    # The unanswered questions that can still change this match.
    question_ids: tuple[str, ...] = ()


def match_benefits(rules: CountryRules, facts: Facts) -> dict[str, Match]:
    """Return the benefits that facts do not rule out, by id, in the order of rules."""
    evaluator = _Evaluator(rules, facts)
    for benefit_id, benefit in rules.benefits.items():
        if match := evaluator.match_condition(benefit.when):
            evaluator.matches[benefit_id] = match
    return evaluator.matches


@dataclass
class _Evaluator:
    rules: CountryRules
    facts: Facts
    matches: dict[str, Match] = field(default_factory=dict)

    def match_condition(self, condition: Condition) -> Match | None:
        entries = []
        for entry in self._match_entries(condition):
            if entry is None:
                return None
            entries.append(entry)
        return _merge_matches(entries)

    def _match_entries(self, condition: Condition) -> Iterator[Match | None]:
        for question_id, values in condition.accepted_answers.items():
            yield self._match_answer(question_id, values)
        for question_id, values in condition.unless.items():
            options = self.rules.questions[question_id].options
            match = self._match_answer(question_id, [key for key in options if key not in values])
            yield replace(match, reasons=()) if match else None
        if condition.any_of:
            yield _select_alternative([self.match_condition(child) for child in condition.any_of])
        if condition.comes_with:
            yield _select_alternative([self._match_parent(key) for key in condition.comes_with])
        yield from map(self.match_condition, condition.all_of)
        if condition.min_age is not None or condition.max_age is not None:
            yield self._match_age(condition.min_age or 0, condition.max_age)
        if condition.depends_on:
            yield Match(open_facts=(OpenFact(condition.depends_on),))

    def _match_answer(self, question_id: str, accepted_values: list[str]) -> Match | None:
        question = self.rules.questions[question_id]
        answer = self.facts.answers.get(question_id)
        if answer is None:
            return self._match_unanswered(question_id, accepted_values)
        if answer == NOT_SURE:
            return Match(open_facts=(OpenFact(question.depends_on, question_id),))
        if answer not in accepted_values:
            return None
        reason = question.options[answer].reason
        return Match(reasons=(reason,) if reason else ())

    def _match_unanswered(self, question_id: str, accepted_values: list[str]) -> Match | None:
        question = self.rules.questions[question_id]
        if question_id == FAST_TRACK_ID:
            # Rules for terminal illness stay hidden until the user opts in.
            return None
        if self.facts.today > question.valid_to:
            return Match(open_facts=(OpenFact(question.depends_on),))
        if question.assumed_answer is not None:
            is_accepted = question.assumed_answer in accepted_values
            return Match(question_ids=(question_id,)) if is_accepted else None
        open_fact = OpenFact(question.depends_on, question_id)
        return Match(open_facts=(open_fact,), question_ids=(question_id,))

    def _match_age(self, min_age: int, max_age: int | None) -> Match | None:
        age = self.facts.age
        if age is None:
            return Match(open_facts=(OpenFact("<your|your child’s> age", "age"),))
        if age < min_age or (max_age is not None and age > max_age):
            return None
        return Match(reasons=(AGE_REASON,))

    def _match_parent(self, benefit_id: str) -> Match | None:
        parent = self.matches.get(benefit_id)
        if parent is None:
            return None
        name = self.rules.benefits[benefit_id].name
        if parent.open_facts:
            return Match(reasons=parent.reasons, open_facts=(OpenFact(f"getting {name}"),))
        return Match(reasons=(f"you may be able to claim {name}",))


def _select_alternative(alternatives: list[Match | None]) -> Match | None:
    """Return the most settled alternative that is met, or else all the open ones as one."""
    matches = [match for match in alternatives if match]
    if met_matches := [match for match in matches if not match.open_facts]:
        return min(met_matches, key=lambda match: len(match.question_ids))
    return _merge_matches(matches) if matches else None


def _merge_matches(matches: list[Match]) -> Match:
    return Match(
        tuple(dict.fromkeys(reason for match in matches for reason in match.reasons)),
        tuple(dict.fromkeys(fact for match in matches for fact in match.open_facts)),
        tuple(dict.fromkeys(key for match in matches for key in match.question_ids)),
    )
