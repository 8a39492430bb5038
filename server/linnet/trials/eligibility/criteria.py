"""Splits eligibility text into its inclusion and exclusion lists."""

import html
import re
from typing import Literal

from linnet.schemas import ApiModel
from linnet.trials.eligibility.patterns import compile_pattern

SectionKind = Literal["inclusion", "exclusion", "unlabelled"]

MAX_HEADING_LENGTH = 160

_MARKDOWN_ESCAPE = re.compile(r"\\+([^\w\s])")
_LIST_MARKER = re.compile(r"^(?:[*+•·]\s*|-\s*(?=\D)|\(?\d{1,2}(?:\.\d+)*[.)](?!\d)\s*)+")
_SECTION_NAME = compile_pattern(r"\b(?:(?P<exclusion>exclusion|non inclusion)|inclusion)s?\b")
_SECTION_HEADING = compile_pattern(
    r"^(?:[^\s.,;]+\s){0,6}?(?:non )?(?:in|ex)clusions?"
    r"(?:\scriteri\w+(?:\s(?:for|specific|[(\-–]|cohort|arm|part|phase|step)[^:]*)?)?\s?(?::|\.?$)"
)
_PLAIN_HEADING = compile_pattern(r"(?:key |main )?(?:non )?(?:in|ex)clusions?(?: criteri\w+)?")
_EXCLUSION_INTRODUCTION = compile_pattern(
    r"(?:following|below).*(?:excluded from|not eligible for|may not participate)"
    r"|excluded from.*(?:following|below)|patients must not:"
)


class Criterion(ApiModel):
    text: str
    # The nesting level of a list item, from 1. A paragraph outside any list has depth 0.
    depth: int


class CriteriaSection(ApiModel):
    kind: SectionKind
    # The heading, when it says more than the kind: "Inclusion criteria for cohort B".
    title: str | None
    criteria: list[Criterion]


def unescape_markdown(text: str) -> str:
    return html.unescape(_MARKDOWN_ESCAPE.sub(r"\1", text))


def parse_criteria(eligibility_text: str) -> list[CriteriaSection]:
    sections = [CriteriaSection(kind="unlabelled", title=None, criteria=[])]
    parent_indents: list[int] = []
    for line in unescape_markdown(eligibility_text).splitlines():
        indent = len(line) - len(line.lstrip())
        text, marker_count = _LIST_MARKER.subn("", " ".join(line.split()))

        if heading := _match_section_heading(text):
            sections.append(_create_section(heading))
            text = text.removeprefix(heading).strip()
            parent_indents = []
        elif not indent and not marker_count and _starts_exclusions(text, sections[-1]):
            sections.append(CriteriaSection(kind="exclusion", title=None, criteria=[]))

        if any(character.isalnum() for character in text):
            parent_indents = [parent for parent in parent_indents if parent < indent]
            depth = len(parent_indents) + 1 if marker_count or parent_indents else 0
            sections[-1].criteria.append(Criterion(text=text, depth=depth))
            if marker_count:
                parent_indents.append(indent)
    return [section for section in sections if section.criteria]


def _match_section_heading(text: str) -> str | None:
    match = _SECTION_HEADING.match(text)
    # "Inclusion/exclusion criteria:" names both kinds, so it starts neither.
    return match[0] if match and len(_SECTION_NAME.findall(match[0])) == 1 else None


def _create_section(heading: str) -> CriteriaSection:
    title = heading.rstrip(" :.")
    return CriteriaSection(
        kind="exclusion" if any(_SECTION_NAME.findall(heading)) else "inclusion",
        title=None if _PLAIN_HEADING.fullmatch(title) else title,
        criteria=[],
    )


def _starts_exclusions(text: str, current_section: CriteriaSection) -> bool:
    return (
        current_section.kind != "exclusion"
        and len(text) <= MAX_HEADING_LENGTH
        and bool(_EXCLUSION_INTRODUCTION.search(text))
    )
