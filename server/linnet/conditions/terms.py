"""Lists the names by which a condition can be found, each with its priority."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from linnet.conditions.normalisation import split_words
from linnet.conditions.sources import EverydayEntry, OfficialEntry, Substitution
from linnet.tumours import TumourType

COMMON_PRIORITY = 1.0
EVERYDAY_PRIORITY = 0.9
OFFICIAL_PRIORITY = 0.72
PRIORITY_BY_CODE_PREFIXES = {
    ("O", "P"): 0.55,  # Pregnancy and newborns
    ("S", "T"): 0.5,  # Injuries
    ("M24.3", "M24.4", "M84"): 0.42,  # Fractures and dislocations that are not injuries
    ("V", "W", "X", "Y"): 0.35,  # External causes
}
# A synonym or inclusion term ranks just below a displayed name that matches as well.
SYNONYM_FACTOR = 0.97
# A longer inclusion term is a note for coders, and not a name.
MAX_LABEL_WORD_COUNT = 4

# The classification puts words that a diagnosis may omit in brackets.
_OPTIONAL_TEXT = re.compile(r"\(.*?\)|\[.*?\]|not elsewhere classified")
_CODING_QUALIFIER = re.compile(r" NOS| \([a-z].*?\)|,$")


class Term(NamedTuple):
    code: str
    label: str | None
    tumour_type: str | None
    priority: float
    words: list[str]
    required_words: list[str]


def list_terms(
    tumour_types: Iterable[TumourType],
    everyday_entries: list[EverydayEntry],
    official_entries: list[OfficialEntry],
) -> list[Term]:
    """Return every name. Of two terms with equal scores, the earlier one ranks first."""
    terms: list[Term] = []
    for tumour in tumour_types:
        names = [tumour.name, *tumour.synonyms]
        terms += _build_terms(tumour.code, names, EVERYDAY_PRIORITY, tumour.name, tumour.name)
    for entry in everyday_entries:
        priority = COMMON_PRIORITY if entry.is_common else EVERYDAY_PRIORITY
        terms += _build_terms(entry.code, [entry.label, *entry.synonyms], priority, entry.label)

    unknown_codes = {term.code for term in terms} - {entry.code for entry in official_entries}
    if unknown_codes:
        raise ValueError(f"Codes are not in ICD-10-CM: {', '.join(sorted(unknown_codes))}")

    for code, _, names in official_entries:
        terms += _build_terms(code, names, _get_official_priority(code), label=None)
    return terms


def _get_official_priority(code: str) -> float:
    for prefixes, priority in PRIORITY_BY_CODE_PREFIXES.items():
        if code.startswith(prefixes):
            return priority
    return OFFICIAL_PRIORITY


def list_substituted_terms(terms: list[Term], substitutions: list[Substitution]) -> list[Term]:
    """Return a reworded copy of each term for each substitution whose phrase it contains."""
    substitutions_by_first_word = defaultdict(list)
    for substitution in substitutions:
        substitutions_by_first_word[substitution.phrase.split()[0]].append(substitution)

    substituted_terms = []
    for term in terms:
        for word in sorted(substitutions_by_first_word.keys() & term.words):
            for substitution in substitutions_by_first_word[word]:
                words = _substitute_words(term.words, substitution)
                if words != term.words:
                    required = _substitute_words(term.required_words, substitution)
                    substituted_terms.append(term._replace(words=words, required_words=required))
    return substituted_terms


def _substitute_words(words: list[str], substitution: Substitution) -> list[str]:
    padded_text = f" {' '.join(words)} "
    return padded_text.replace(f" {substitution.phrase} ", f" {substitution.substitute} ").split()


def _build_terms(
    code: str,
    names: list[str],
    priority: float,
    label: str | None,
    tumour_type: str | None = None,
) -> Iterator[Term]:
    """names[0] is label or, if label is None, the official title."""
    for index, name in enumerate(names):
        words = split_words(name)
        required_text, optional_count = _OPTIONAL_TEXT.subn(" ", name)
        required_words = split_words(required_text) if optional_count else words
        if required_words:
            factor = 1 if index == 0 else SYNONYM_FACTOR
            term_label = label if label or index == 0 else _build_inclusion_label(code, name)
            yield Term(code, term_label, tumour_type, priority * factor, words, required_words)


def _build_inclusion_label(code: str, inclusion_term: str) -> str | None:
    """Keep "Noonan syndrome" as the label, since its title is "Other congenital malformation…"."""
    if code.startswith("F"):
        # The mental health chapter includes obsolete names that would offend.
        return None
    label = _CODING_QUALIFIER.sub("", inclusion_term)
    return label if label[0].isupper() and len(label.split()) <= MAX_LABEL_WORD_COUNT else None
