"""Reads a search keyword as a registry number, or as tumour families and other terms."""

import re
from dataclasses import dataclass, field
from difflib import get_close_matches
from functools import cache
from itertools import pairwise
from pathlib import Path

import yaml

from linnet.tumours.normalisation import normalise_medical_text
from linnet.tumours.recognition import (
    correct_tumour_word,
    get_patient_vocabulary,
    list_broader_families,
)

MIN_CORRECTED_WORD_LENGTH = 5
# High enough that one medicine is not corrected to another with the same ending.
MIN_SPELLING_SIMILARITY = 0.87

_REGISTRY_NUMBER = re.compile(r"\b(?:nct)?(\d{8})\b")
_REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(?:(?:come|came|grown|grew) back|returned|regrowth)\b", "recurrent"),
        (r"\bsecondary (\w+(?: cancer)?) (?:in|of|to) brain\b", r"\1 brain metastases"),
        (r"\b(?:just|recently) diagnosed\b", "newly diagnosed"),
        (r"\btum(?:er|uor)s?\b", "tumor"),
        (r"\bbrian\b", "brain"),
        (r"\bg b m\b", "gbm"),
        (r"\bidh ([12])\b", r"idh\1"),
        # "glio blastoma"
        (r"o (blastoma|cytoma|dendroglioma)\b", r"o\1"),
        # A medicine's code, such as "ONC-201"
        (r"\b([a-z]{2,4}) (\d{3,})\b", r"\1\2"),
    ]
]
_MEDICINE_CODE = re.compile(r"^([a-z]{2,4})(\d{3,})$")
_FILLER_WORDS = {
    *("clinical", "trial", "trials", "study", "studies", "research", "treatment", "treatments"),
    *("new", "latest", "open", "recruiting", "near", "uk", "nhs", "patient", "patients", "people"),
    *("husband", "wife", "partner", "mum", "mom", "mother", "dad", "father", "son", "daughter"),
}
# Parts of a written diagnosis, such as "grade 4 glioblastoma, left frontal lobe", that trial
# records seldom repeat. Requiring them would hide trials for that tumour.
_DIAGNOSIS_WORDS = {
    *("who", "grade", "stage", "1", "2", "3", "4", "ii", "iii", "iv", "two", "three", "four"),
    *("brain", "tumor", "cancer", "type", "nos", "otherwise", "specified", "unspecified"),
    *("benign", "malignant", "aggressive", "inoperable", "terminal"),
    *("idh", "wild", "wildtype", "wt", "idhwt", "1p", "19q", "1p19q", "codeleted"),
    *("left", "right", "frontal", "temporal", "parietal", "occipital", "lobe"),
}


@dataclass(frozen=True)
class ParsedKeyword:
    trial_id: str | None = None
    families: list[str] = field(default_factory=list)
    # What names no tumour. A trial must contain one term of each group.
    term_groups: list[list[str]] = field(default_factory=list)


def parse_keyword(keyword: str) -> ParsedKeyword:
    text = normalise_medical_text(keyword)
    if number := _REGISTRY_NUMBER.search(text):
        return ParsedKeyword(trial_id=f"NCT{number[1]}")

    for pattern, replacement in _REWRITES:
        text = pattern.sub(replacement, text)
    text = " ".join(map(_correct_spelling, text.split()))
    vocabulary = get_patient_vocabulary()
    families = vocabulary.find_families(text)
    ignored_words = _FILLER_WORDS | _DIAGNOSIS_WORDS if families else _FILLER_WORDS
    terms = _get_term_pattern().findall(vocabulary.remove_terms(text))
    return ParsedKeyword(
        families=sorted(families - list_broader_families(families)),
        term_groups=_group_terms([term for term in terms if term not in ignored_words]),
    )


def _group_terms(terms: list[str]) -> list[list[str]]:
    """Put each term before its synonyms, and join the groups on both sides of "or"."""
    groups: list[list[str]] = []
    for previous_term, term in pairwise(["", *terms]):
        if term == "or":
            continue
        if previous_term != "or" or not groups:
            groups.append([])
        synonyms = _get_synonyms_by_term().get(term, [])
        groups[-1] += dict.fromkeys([term, _MEDICINE_CODE.sub(r"\1 \2", term), *synonyms])
    return groups


def _correct_spelling(word: str) -> str:
    if len(word) < MIN_CORRECTED_WORD_LENGTH or not word.isalpha() or word in _get_known_words():
        return word
    candidates = [known_word for known_word in _get_known_words() if known_word[0] == word[0]]
    matches = get_close_matches(word, candidates, 1, MIN_SPELLING_SIMILARITY)
    return matches[0] if matches else correct_tumour_word(word)


@cache
def _get_synonyms_by_term() -> dict[str, list[str]]:
    groups = yaml.safe_load(Path(__file__).with_name("synonyms.yaml").read_text(encoding="utf-8"))
    normalised_groups = [list(map(normalise_medical_text, group)) for group in groups]
    return {term: group for group in normalised_groups for term in group}


@cache
def _get_term_pattern() -> re.Pattern[str]:
    """Match the longest phrase that has synonyms, or else one word."""
    phrases = sorted(_get_synonyms_by_term(), key=len, reverse=True)
    return re.compile(rf"\b(?:{'|'.join(phrases)}|\w+)\b")


@cache
def _get_known_words() -> set[str]:
    terms = [*get_patient_vocabulary().families_by_term, *_get_synonyms_by_term()]
    return {word for term in terms for word in term.split()}
