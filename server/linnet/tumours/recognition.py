"""Finds tumour families in text that normalise_medical_text has produced."""

import re
from collections.abc import Iterable
from difflib import get_close_matches
from functools import cache

from linnet.tumours.catalogue import get_families_by_name, list_tumour_types
from linnet.tumours.normalisation import normalise_medical_text

ROOT_FAMILY = "brain tumours"
MIN_SPELLING_SIMILARITY = 0.82


class Vocabulary:
    def __init__(self, families_by_term: dict[str, str]) -> None:
        self.families_by_term = {
            normalise_medical_text(term): family for term, family in families_by_term.items()
        }
        # Longest first, so that "low grade glioma" is not also read as "glioma".
        terms = sorted(self.families_by_term, key=len, reverse=True)
        self._pattern = re.compile(rf"\b(?:{'|'.join(terms)})\b")

    def find_families(self, text: str) -> set[str]:
        return {self.families_by_term[term] for term in self._pattern.findall(text)}

    def remove_terms(self, text: str) -> str:
        return self._pattern.sub("", text)


@cache
def get_registry_vocabulary(include_abbreviations: bool) -> Vocabulary:
    families_by_term: dict[str, str] = {}
    for name, family in get_families_by_name().items():
        abbreviations = family.abbreviations if include_abbreviations else ()
        families_by_term |= dict.fromkeys((name, *family.terms, *abbreviations), name)
    return Vocabulary(families_by_term)


@cache
def get_patient_vocabulary() -> Vocabulary:
    """Return the registry's terms, and the names that patients use."""
    patient_terms = {
        term: tumour_type.family
        for tumour_type in list_tumour_types()
        for term in (tumour_type.name, *tumour_type.synonyms)
    }
    registry_terms = get_registry_vocabulary(include_abbreviations=True).families_by_term
    return Vocabulary(registry_terms | patient_terms)


def list_broader_families(names: Iterable[str]) -> set[str]:
    """Return every family that includes one of names, at any level."""
    parents = {parent for name in names for parent in get_families_by_name()[name].broader}
    return parents | list_broader_families(parents) if parents else set()


def correct_tumour_word(word: str) -> str:
    """Return the tumour name that word misspells or begins, or else word."""
    names = [
        term
        for term in get_patient_vocabulary().families_by_term
        if term[0] == word[0] and term.endswith("oma") and " " not in term
    ]
    completions = [name for name in names if name.startswith(word) and len(word) * 2 >= len(name)]
    matches = completions or get_close_matches(word, names, 1, MIN_SPELLING_SIMILARITY)
    return matches[0] if matches else word
