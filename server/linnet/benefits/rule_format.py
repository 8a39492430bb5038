"""The format of the files in rules/. docs/benefits.md explains it to their editors."""

import re
from collections.abc import Iterator
from datetime import date
from typing import Annotated, Self

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, model_validator
from pydantic.alias_generators import to_camel

from linnet.benefits.schemas import BenefitCategory
from linnet.records.benefit_answers import IncomeBand


def _check_wording(text: str) -> str:
    if re.search("eligib|entitled", text, re.IGNORECASE):
        raise ValueError('text must not say "eligible" or "entitled"')
    return text


def _check_has_no_amount(text: str) -> str:
    if re.search(r"[£€$]\d", text):
        raise ValueError("a sum of money belongs in amounts, where it has validity dates")
    return text


Text = Annotated[str, Field(min_length=1), AfterValidator(_check_wording)]
UndatedText = Annotated[Text, AfterValidator(_check_has_no_amount)]
Link = Annotated[str, Field(pattern=r"^https://\S+$")]


class RuleModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


class Option(RuleModel):
    label: Text
    reason: Text | None = None


class Question(RuleModel):
    # None for a main question, which the app words itself.
    title: Text | None = None
    hint: Text | None = None
    depends_on: Text
    options: dict[str, Option]
    # Stands in for a missing answer, for a question that nearly everyone answers alike.
    assumed_answer: str | None = None
    # The last day on which a limit that the question quotes applies.
    valid_to: date = date.max


class Condition(RuleModel):
    """Holds if all its entries hold. An extra key is a question id with its accepted answers."""

    model_config = ConfigDict(extra="allow")
    __pydantic_extra__: dict[str, list[str]] = Field(init=False)

    min_age: int | None = None
    max_age: int | None = None
    unless: dict[str, list[str]] = {}
    comes_with: list[str] = []
    any_of: list["Condition"] = []
    all_of: list["Condition"] = []
    depends_on: UndatedText | None = None

    @property
    def accepted_answers(self) -> dict[str, list[str]]:
        return self.__pydantic_extra__

    def iterate_tree(self) -> Iterator["Condition"]:
        yield self
        for child in self.any_of + self.all_of:
            yield from child.iterate_tree()


class Amount(RuleModel):
    text: Text
    valid_from: date
    valid_to: date
    source: Annotated[str, Field(min_length=1)]

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if self.valid_to < self.valid_from:
            raise ValueError("validTo must not be before validFrom")
        return self


class Benefit(RuleModel):
    name: UndatedText
    category: BenefitCategory
    summary: UndatedText
    description: UndatedText
    conditions: Annotated[list[UndatedText], Field(min_length=1)]
    how_to_claim: UndatedText
    link: Link
    regional_links: dict[str, Link] = {}
    checked_on: date
    means_tested: bool
    amounts: list[Amount] = []
    when: Condition


class CountryRules(RuleModel):
    name: Text
    # The reason for a benefit that no answer supports more directly.
    residence_reason: Text
    region_title: Text | None = None
    regions: dict[str, Text] = {}
    income_bands: Annotated[dict[IncomeBand, Text], Field(min_length=3, max_length=3)]
    questions: dict[str, Question]
    # Most valuable first.
    benefits: dict[str, Benefit]
