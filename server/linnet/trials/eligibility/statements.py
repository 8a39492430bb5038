"""Splits criteria into sentences, and works out which participants each one applies to."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from linnet.trials.eligibility.criteria import (
    MAX_HEADING_LENGTH,
    CriteriaSection,
    Criterion,
)
from linnet.trials.eligibility.patterns import compile_pattern

# A longer run of text has lost its punctuation, so its clauses cannot be told apart.
MAX_SENTENCE_LENGTH = 700

_SENTENCE_END = re.compile(
    r"(?<=[.;])(?<!e\.g\.)(?<!i\.e\.)(?<!vs\.)\s+(?=[A-Z]|\(\d|\d{1,2}[.)]\s?[A-Z])"
    # Older records run labelled fields together without punctuation.
    r"|\s(?=(?:Performance status|Life expectancy|Hematopoietic):)"
)
_COHORT = compile_pattern(
    # "Arm B", "phase 1b", "stratum II"
    r"\b(?:cohort|arm|strat(?:um|a)|part|(?<!oncology\s)group|phase|module|sub ?study"
    r"|sub ?protocol|aim)s? #?(?:\d+[a-z]?|(?-i:[A-H]\d?|[IV]{1,3}[ab]?))\b"
    r"(?! (?:clinical )?trial)",
    # "Surgical cohort"
    r"\b(?!(?:for|in|to|the|of|on)\s)\w+ (?:cohort|stratum)\b(?! (?:\d|(?-i:[A-I]+\b)))",
    r"(?:dose )?(?:escalation|expansion)(?= (?:phase|part|portion|only|(?-i:[A-D]\b))|:)",
    r"dose expansion|safety (?:run|lead) in",
    # "Recurrent patients:", "Newly diagnosed GBM only", "Recurrent inclusion criteria"
    r"^(?:newly diagnosed|recurrent)(?= (?:patient|participant|subject)s?:)",
    r"^(?:newly diagnosed|recurrent)(?= (?:\w+ )?(?:only(?::|$)|(?:in|ex)clusion))",
    r"^(?:for )?(?:caregiver|healthy (?:volunteer|control))s?",
)
# "(Cohort B only)" limits its sentence, but a longer aside only describes an exception.
_LONG_ASIDE = re.compile(r"\([^()]{45,}\)")
_EVERY_COHORT = compile_pattern(
    r"\b(?:all|both|each|any|every|either) (?:\w+ )?(?:cohort|arm|strat|part|group|phase)",
    r"\ball (?:patients|participants|subjects)\b\W*$",
    r"^(?:general|common)\b",
    r"phases? (?:I|1)b? ?(?:and|&|/) ?(?:phase )?(?:II|2)\b",
)
_ALTERNATIVES_INTRODUCTION = compile_pattern(
    r"\b(?:one|1|any|either)(?: or more)? of(?: the)? (?:following|below|these)",
    r"following (?:\w+ ){0,2}(?:diagnos|histolog|tumou?r|types|subtypes|categor|cancer)",
    r"\b(?:includ(?:e|es|ing)|eligible \w+(?: \w+)?|limited to):?$",
    r"\beither\W*$",
    r"\bmay (?:also )?have the following",
)
# "Patients with a new glioma, and those who have relapsed"
_SECOND_GROUP = compile_pattern(
    r"\b(?:with|of)\b.*\b(?:or|and) (?:in )?(?:patients?|participants?|subjects?|those)"
    r" (?:with|who)\b"
)
_ENDS_WITH_OR = compile_pattern(r"\bor\W*$")
_STARTS_WITH_OR = compile_pattern(r"^\W*or\b")
# The Lansky scale replaces the Karnofsky scale for children. It is not a way around it.
_CHILD_SCALE = compile_pattern(r"\bLansky")


@dataclass(frozen=True)
class Statement:
    text: str
    is_exclusion: bool
    # The list items that this one is nested in, joined.
    parent_text: str = ""
    # The arm, cohort or phase that the statement is limited to.
    cohort: str | None = None
    # Whether the statement is one of several ways to qualify.
    is_alternative: bool = False
    is_title: bool = False

    @property
    def is_universal(self) -> bool:
        return self.cohort is None and not self.is_alternative


def list_statements(sections: list[CriteriaSection]) -> list[Statement]:
    statements: list[Statement] = []
    preceding_text = ""
    for section in sections:
        # A cohort's name is in the section's heading, or on the line before it.
        cohort = _find_cohort(section.title or "") or _find_cohort(preceding_text)
        statements.extend(_read_section(section, cohort))
        last_criterion = section.criteria[-1]
        preceding_text = last_criterion.text if _is_subheading(last_criterion) else ""
    return statements


def list_title_statements(titles: list[str]) -> list[Statement]:
    return [
        Statement(title, is_exclusion=False, is_alternative=_has_second_group(title), is_title=True)
        for title in titles
    ]


def _read_section(section: CriteriaSection, section_cohort: str | None) -> Iterator[Statement]:
    is_exclusion = section.kind == "exclusion"
    parents: list[Criterion] = []
    heading_cohort = section_cohort
    for index, criterion in enumerate(section.criteria):
        parents = [parent for parent in parents if parent.depth < criterion.depth]
        if _is_subheading(criterion):
            is_for_everyone = _EVERY_COHORT.search(criterion.text)
            heading_cohort = (
                None if is_for_everyone else _find_cohort(criterion.text) or heading_cohort
            )
        parent_cohorts = (_find_cohort(parent.text) for parent in reversed(parents))
        cohort = next(filter(None, parent_cohorts), heading_cohort)
        is_listed_option = _is_listed_option(section.criteria, index, parents)
        parent_text = " ".join(parent.text for parent in parents)
        for sentence in _SENTENCE_END.split(criterion.text):
            cohort = _find_cohort(sentence) or cohort
            if len(sentence) > MAX_SENTENCE_LENGTH:
                continue
            is_alternative = not is_exclusion and (is_listed_option or _has_second_group(sentence))
            yield Statement(sentence, is_exclusion, parent_text, cohort, is_alternative)
        parents.append(criterion)


def _is_subheading(criterion: Criterion) -> bool:
    if criterion.depth == 0:
        return len(criterion.text) <= MAX_HEADING_LENGTH
    return criterion.depth == 1 and bool(_COHORT.fullmatch(criterion.text.rstrip(":")))


def _find_cohort(text: str) -> str | None:
    match = _COHORT.search(_LONG_ASIDE.sub("", text))
    return match[0].lower() if match and not _EVERY_COHORT.search(text) else None


def _has_second_group(text: str) -> bool:
    return bool(_SECOND_GROUP.search(text))


def _is_listed_option(criteria: list[Criterion], index: int, parents: list[Criterion]) -> bool:
    """Whether the criterion is under "one of the following", or is joined to another by "or"."""
    if any(_ALTERNATIVES_INTRODUCTION.search(parent.text) for parent in parents if parent.depth):
        return True
    texts = [
        criteria[index - 1].text if index > 0 else "",
        *_SENTENCE_END.split(criteria[index].text),
        criteria[index + 1].text if index + 1 < len(criteria) else "",
    ]
    return any(
        _ENDS_WITH_OR.search(first) or _STARTS_WITH_OR.search(second)
        for first, second in pairwise(texts)
        if not _CHILD_SCALE.search(f"{first} {second}")
    )
