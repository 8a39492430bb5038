"""Builds the rows of the catalogue's tables. models.py describes their fields."""

import math
from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple

from linnet.conditions.sources import EverydayEntry, OfficialEntry
from linnet.conditions.terms import EVERYDAY_PRIORITY, OFFICIAL_PRIORITY, Term

MAX_SHORT_TERM_WORD_COUNT = 3
# Less than the weight of the most frequent word.
MINOR_WORD_WEIGHT = 1.5


class CodeRow(NamedTuple):
    code: str
    title: str
    label: str | None


class TermRow(NamedTuple):
    id: int
    code: str
    label: str | None
    tumour_type: str | None
    words: str
    joined_words: str | None
    is_short: bool
    weight: float
    priority: float


class WordRow(NamedTuple):
    word: str
    canonical_word: str
    weight: float
    priority: float
    is_everyday: bool


def build_code_rows(
    everyday_entries: list[EverydayEntry], official_entries: list[OfficialEntry]
) -> list[CodeRow]:
    labels = {entry.code: entry.label for entry in everyday_entries if entry.is_common}
    return [CodeRow(entry.code, entry.title, labels.get(entry.code)) for entry in official_entries]


def build_word_rows(
    terms: list[Term], canonical_words: dict[str, str], minor_words: set[str]
) -> list[WordRow]:
    occurrence_counts = Counter(word for term in terms for word in term.words)
    listed_words = sorted(canonical_words.keys() | minor_words)
    occurrence_counts.update(listed_words)
    # Equivalent words share a count, so that "broken" weighs no more than "fracture".
    group_counts = Counter[str]()
    for word, count in occurrence_counts.items():
        group_counts[canonical_words.get(word, word)] += count
    weights = {
        word: math.log(1 + len(terms) / group_counts[canonical_words.get(word, word)])
        for word in occurrence_counts
    }
    weights |= dict.fromkeys(minor_words, MINOR_WORD_WEIGHT)

    ascending_terms = sorted(terms, key=lambda term: term.priority)
    priorities = {word: term.priority for term in ascending_terms for word in term.words}
    priorities |= {word: max(priorities.get(word, 0), EVERYDAY_PRIORITY) for word in listed_words}
    return [
        WordRow(
            word=word,
            canonical_word=canonical_words.get(word, word),
            weight=weights[word],
            priority=priorities[word],
            is_everyday=priorities[word] > OFFICIAL_PRIORITY,
        )
        for word in occurrence_counts
    ]


def build_term_rows(terms: list[Term], word_rows: list[WordRow]) -> Iterator[TermRow]:
    weights = {row.word: row.weight for row in word_rows}
    for index, term in enumerate(terms):
        yield TermRow(
            id=index,
            code=term.code,
            label=term.label,
            tumour_type=term.tumour_type,
            words=" ".join(term.words),
            joined_words="".join(term.words) if term.label else None,
            is_short=len(term.required_words) <= MAX_SHORT_TERM_WORD_COUNT,
            weight=sum(weights[word] for word in set(term.required_words)),
            priority=term.priority,
        )
