import re

from sqlalchemy import select, text
from sqlalchemy.orm import Session

from linnet.conditions.models import CatalogueVersion, ConditionCode
from linnet.conditions.normalisation import find_cause_words, split_words
from linnet.conditions.polarity import collect_polarities
from linnet.conditions.ranking import Candidate, rank_candidates
from linnet.conditions.schemas import ConditionMatch
from linnet.conditions.vocabulary import CLOSE_SIMILARITY, QueryWord, expand_words
from linnet.errors import ServiceUnavailableError

MAX_RESULT_COUNT = 12
MAX_QUERY_WORD_COUNT = 12

_CATEGORY = r"([A-Z](?:\d[\dA-Z]|A\d))"
# UK records pad a category that has no subcategory with an X, as in "I10X".
_BARE_CODE = re.compile(rf"{_CATEGORY}(?:X|([\dA-Z]{{0,4}}))")
_CODE_IN_TEXT = re.compile(rf"\b{_CATEGORY}\.(\d[\dA-Z]{{0,3}})\b")
_ICD_NAME_OR_PUNCTUATION = re.compile(r"ICD\W*10(?:\W*CM)?|\W")

_CANDIDATES_QUERY = text("""
    SELECT term.id, code, title, term.label, tumour_type, words, weight, priority,
           joined_words IS NOT DISTINCT FROM :joined_words AS is_exact
    FROM (
        SELECT * FROM condition_terms WHERE joined_words = :joined_words
        UNION ALL (
            SELECT * FROM condition_terms
            WHERE search_vector @@ CAST(:all_words AS tsquery)
              AND strpos(' ' || words, ' ' || :prefix) > 0
            ORDER BY priority / sqrt(weight) DESC, id
            LIMIT 80
        )
        UNION ALL (
            -- Short terms that may be contained in a longer query.
            SELECT * FROM condition_terms
            WHERE search_vector @@ CAST(:any_word AS tsquery) AND is_short
            ORDER BY priority * ts_rank(search_vector, CAST(:any_word AS tsquery), 2) DESC, id
            LIMIT 40
        )
    ) AS term
    JOIN condition_codes USING (code)
""")


def find_conditions(
    session: Session, query: str, prefers_tumour_types: bool = False
) -> list[ConditionMatch]:
    """Return the best matches for a code or a name. Raise if the catalogue is not loaded."""
    matches = _find_by_code(session, query) or _find_by_name(session, query, prefers_tumour_types)
    if not matches and session.scalar(select(CatalogueVersion)) is None:
        raise ServiceUnavailableError("Conditions are not loaded: run `linnet prepare-database`")
    return matches[:MAX_RESULT_COUNT]


def _find_by_code(session: Session, query: str) -> list[ConditionMatch]:
    """Return the code that query spells or contains, followed by its subcategories."""
    bare_query = _ICD_NAME_OR_PUNCTUATION.sub("", query.upper())
    code_match = _CODE_IN_TEXT.search(query.upper()) or _BARE_CODE.fullmatch(bare_query)
    if code_match is None:
        return []
    prefix = ".".join(filter(None, code_match.groups()))
    rows = session.scalars(
        select(ConditionCode)
        .where(ConditionCode.code >= prefix, ConditionCode.code < f"{prefix}~")
        .order_by(ConditionCode.code)
        .limit(MAX_RESULT_COUNT)
    )
    return [_build_match(row, tumour_type=None) for row in rows]


def _find_by_name(session: Session, query: str, prefers_tumour_types: bool) -> list[ConditionMatch]:
    words = split_words(query)[:MAX_QUERY_WORD_COUNT]
    query_words = expand_words(session, words, find_cause_words(query))
    key_words = [word for word in query_words if not word.is_minor] or query_words
    indexed_words = [word for word in key_words if word.prefix is None] or key_words
    all_clauses = _build_clauses(indexed_words, min_similarity=0)
    close_clauses = _build_clauses(key_words, CLOSE_SIMILARITY) if len(key_words) > 1 else []
    rows = session.execute(
        _CANDIDATES_QUERY,
        {
            "joined_words": "".join(words),
            "all_words": " & ".join(all_clauses) or None,
            "prefix": next((word.prefix for word in key_words if word.prefix), ""),
            "any_word": " | ".join(close_clauses) or None,
        },
    )
    candidates = _exclude_opposites([Candidate._make(row) for row in rows], words)
    ranked = rank_candidates(candidates, query_words, prefers_tumour_types)
    return [_build_match(candidate, candidate.tumour_type) for candidate in ranked]


def _exclude_opposites(candidates: list[Candidate], words: list[str]) -> list[Candidate]:
    """Drop "Low magnesium" if words are "high magnesium" or a misspelt "hypermagnesaemia"."""
    query_polarities = collect_polarities(words)
    if not query_polarities:
        return candidates
    compatible_candidates = []
    for candidate in candidates:
        polarities = collect_polarities(
            [*candidate.words.split(), *split_words(candidate.label or "")]
        )
        if not polarities or polarities & query_polarities:
            compatible_candidates.append(candidate)
    return compatible_candidates


def _build_clauses(query_words: list[QueryWord], min_similarity: float) -> list[str]:
    """Return a tsquery clause for each query word that has alternatives of min_similarity."""
    word_groups = (
        [
            word
            for word, match in query_word.alternatives.items()
            if match.similarity >= min_similarity
        ]
        for query_word in query_words
    )
    # Catalogue words hold only letters and digits, so they need no quoting.
    return [f"({' | '.join(words)})" for words in word_groups if words]


def _build_match(entry: ConditionCode | Candidate, tumour_type: str | None) -> ConditionMatch:
    label = entry.label or entry.title
    return ConditionMatch(code=entry.code, label=label, title=entry.title, tumour_type=tumour_type)
