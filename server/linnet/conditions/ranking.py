"""Orders the terms that a search retrieved."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from linnet.conditions.polarity import POLARITY_WORDS
from linnet.conditions.terms import OFFICIAL_PRIORITY
from linnet.conditions.vocabulary import CLOSE_SIMILARITY, QueryWord

# A term that lacks a query word, other than a minor one, is listed only if it meets both.
MIN_PARTIAL_TERM_COVERAGE = 0.6
MIN_PARTIAL_QUERY_COVERAGE = 0.25
# A word in at most about ten terms, such as "Morton's", identifies a term with less of it typed.
RARE_WORD_WEIGHT = 8.5
MIN_RARE_WORD_TERM_COVERAGE = 0.45
MIN_FRACTION_OF_BEST_SCORE = 0.4
# Enough to win between similar matches, but not to put "Brain metastases" above "Brain cancer".
PREFERRED_TUMOUR_FACTOR = 1.25
# Enough to put "Sore throat" above "Throat cancer" for the query "throat".
UNREQUESTED_NEOPLASM_FACTOR = 0.7

_CANCER_WORDS = {
    "cancer",
    "cancerous",
    "carcinoma",
    "malignant",
    "metastases",
    "metastatic",
    "mets",
    "secondaries",
}
_NEOPLASM_WORDS = _CANCER_WORDS | {"tumor", "neoplasm"}
# A shared "low" does not relate "low pulse" to "feeling low".
_QUALIFIER_WORDS = POLARITY_WORDS | {"no", "not"}


class Candidate(NamedTuple):
    id: int
    code: str
    title: str
    label: str | None
    tumour_type: str | None
    words: str
    weight: float
    priority: float
    # The term equals the query, apart from spaces.
    is_exact: bool


def rank_candidates(
    candidates: Iterable[Candidate], query_words: list[QueryWord], prefers_tumour_types: bool
) -> list[Candidate]:
    """Return the candidates that are worth listing, best first, with one for each condition."""
    scores = {candidate: _score_candidate(candidate, query_words) for candidate in candidates}
    demoted_words = _CANCER_WORDS if prefers_tumour_types else _NEOPLASM_WORDS
    for candidate in scores:
        if prefers_tumour_types and candidate.tumour_type is not None:
            scores[candidate] *= PREFERRED_TUMOUR_FACTOR
        if _has_unrequested_word(candidate, query_words, demoted_words):
            scores[candidate] *= UNREQUESTED_NEOPLASM_FACTOR
    min_score = max(scores.values(), default=0) * MIN_FRACTION_OF_BEST_SCORE
    ranked: list[Candidate] = []
    for candidate in sorted(scores, key=lambda candidate: (-scores[candidate], candidate.id)):
        if scores[candidate] <= min_score:
            break
        if not any(_is_duplicate(candidate, listed) for listed in ranked):
            ranked.append(candidate)
    return ranked


def _score_candidate(candidate: Candidate, query_words: list[QueryWord]) -> float:
    """Combine how much of the query the term explains with how much of the term was typed."""
    if candidate.is_exact:
        return candidate.priority

    term_words = candidate.words.split()
    matched_query_weight = 0.0
    matched_term_weights = {}
    is_partial = False
    has_close_match = False
    for query_word in query_words:
        matches = query_word.find_matches(term_words)
        if not matches:
            is_partial |= not query_word.is_minor
            continue
        best_word, best = max(matches.items(), key=lambda match: match[1].similarity)
        matched_query_weight += query_word.weight * best.similarity
        matched_term_weights[best_word] = best.weight * math.sqrt(best.similarity)
        has_close_match |= best.similarity >= CLOSE_SIMILARITY and best_word not in _QUALIFIER_WORDS

    query_coverage = matched_query_weight / sum(word.weight for word in query_words)
    term_coverage = min(1, sum(matched_term_weights.values()) / candidate.weight)
    if not is_partial:
        return candidate.priority * query_coverage * math.sqrt(term_coverage)

    has_rare_word = any(weight >= RARE_WORD_WEIGHT for weight in matched_term_weights.values())
    min_term_coverage = MIN_RARE_WORD_TERM_COVERAGE if has_rare_word else MIN_PARTIAL_TERM_COVERAGE
    if (
        not has_close_match
        or term_coverage < min_term_coverage
        or query_coverage < MIN_PARTIAL_QUERY_COVERAGE
    ):
        return 0
    # Its other words may contradict the query, as "shoulder" does "dislocated finger".
    return candidate.priority * query_coverage * term_coverage**2


def _has_unrequested_word(
    candidate: Candidate, query_words: list[QueryWord], words: set[str]
) -> bool:
    """Return whether the term contains one of words that no query word stands for."""
    return any(
        not any(query_word.find_matches([word]) for query_word in query_words)
        for word in words.intersection(candidate.words.split())
    )


def _is_duplicate(candidate: Candidate, listed: Candidate) -> bool:
    """An official entry adds nothing to a listed entry that has its code or a more exact one."""
    if candidate.priority <= OFFICIAL_PRIORITY and listed.code.startswith(candidate.code):
        return True
    return (candidate.label or candidate.title) == (listed.label or listed.title)
