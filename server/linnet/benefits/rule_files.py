"""Reads and validates the bundled rules."""

from collections.abc import Collection, Hashable, Iterable
from functools import cache
from pathlib import Path
from typing import Any

import yaml
from pydantic import TypeAdapter

from linnet.benefits.rule_format import CountryRules, Option, Question

RULES_DIRECTORY = Path(__file__).parent / "rules"
SHARED_QUESTIONS_PATH = RULES_DIRECTORY / "shared_questions.yaml"


@cache
def get_rules_by_country() -> dict[str, CountryRules]:
    paths = sorted(RULES_DIRECTORY.glob("??.yaml"))
    return {path.stem.upper(): load_country_rules(path) for path in paths}


def load_country_rules(path: Path) -> CountryRules:
    """Raise ValueError, naming the file and the entry, if the file at path is invalid."""
    shared = TypeAdapter(dict[str, Question]).validate_python(_read_yaml(SHARED_QUESTIONS_PATH))
    try:
        rules = CountryRules.model_validate(_read_yaml(path))
        rules.questions = shared | _build_local_questions(rules) | rules.questions
        _check_references(rules)
    except ValueError as error:
        raise ValueError(f"{path.name}: {error}") from error
    return rules


class _RulesLoader(yaml.BaseLoader):
    """Builds only strings, lists and dicts. Other loaders read yes, no and ON as booleans."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        """Raise ValueError for a duplicate key, of which PyYAML would silently keep the last."""
        keys = set()
        for key, _ in node.value:
            if key.value in keys:
                raise ValueError(f"line {key.start_mark.line + 1}: duplicate key {key.value}")
            keys.add(key.value)
        return super().construct_mapping(node, deep)


def _read_yaml(path: Path) -> object:
    with path.open(encoding="utf-8") as file:
        return yaml.load(file, _RulesLoader)


def _build_local_questions(rules: CountryRules) -> dict[str, Question]:
    regions = {
        code: Option(label=name, reason=f"<you live|your child lives> in {name}")
        for code, name in rules.regions.items()
    }
    income_bands = {
        band.value: Option(label=label, reason=f"your household income is {label.lower()}")
        for band, label in rules.income_bands.items()
    }
    return {
        "region": Question(depends_on="where you live", options=regions),
        "incomeBand": Question(depends_on="your household income", options=income_bands),
    }


def _check_references(rules: CountryRules) -> None:
    for key, question in rules.questions.items():
        if question.assumed_answer is not None:
            _check_names(f"{key}: assumedAnswer", [question.assumed_answer], question.options)

    earlier_ids: list[str] = []
    for benefit_id, benefit in rules.benefits.items():
        _check_names(f"{benefit_id}: regionalLinks", benefit.regional_links, rules.regions)
        for condition in benefit.when.iterate_tree():
            _check_names(f"{benefit_id}: comesWith", condition.comes_with, earlier_ids)
            for answers in (condition.accepted_answers, condition.unless):
                _check_names(f"{benefit_id}: when", answers, rules.questions)
                for question_id, values in answers.items():
                    options = rules.questions[question_id].options
                    _check_names(f"{benefit_id}: {question_id}", values, options)
        earlier_ids.append(benefit_id)


def _check_names(location: str, names: Iterable[str], known_names: Collection[str]) -> None:
    for name in names:
        if name not in known_names:
            raise ValueError(f"{location}: {name} is not one of {', '.join(known_names)}")
