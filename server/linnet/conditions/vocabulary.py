"""Finds the catalogue words that each typed word may stand for."""

from dataclasses import dataclass

from sqlalchemy import text
from sqlalchemy.orm import Session

# About the weight of a word that occurs in 1 term in 400.
UNKNOWN_WORD_WEIGHT = 6.0
# The similarity of a word with one typo, or with its first five letters typed.
CLOSE_SIMILARITY = 0.72


@dataclass(frozen=True)
class Alternative:
    # From 0 to 1, where 1 is the word as typed.
    similarity: float
    weight: float


@dataclass(frozen=True)
class QueryWord:
    # By catalogue word. Empty if the typed word resembles none.
    alternatives: dict[str, Alternative]
    weight: float


_ALTERNATIVES_QUERY = text("""
    SELECT typed, inflection.word, inflection.weight,
           max(spelling.similarity * CASE inflection.word WHEN spelling.word THEN 1 ELSE 0.9 END)
               AS similarity
    FROM unnest(CAST(:words AS text[])) AS typed
    CROSS JOIN LATERAL (
        -- The word itself.
        SELECT word, stem, 1.0::float AS similarity FROM condition_words WHERE word = typed
        UNION ALL
        SELECT typed, (ts_lexize('english_stem', typed))[1], 1.0
        UNION ALL (
            -- Completions of an unfinished word.
            SELECT word, stem, 0.5 + 0.05 * least(length(typed), 6)
            FROM condition_words
            WHERE word > typed AND word < typed || '~' AND typed = ANY(:completable_words)
            ORDER BY priority DESC, weight
            LIMIT 30
        )
        UNION ALL (
            -- Corrections, unless it is a catalogue word or the start of an everyday one.
            SELECT word, stem, 0.88 * spelling_ratio
            FROM condition_words, LATERAL (
                SELECT 1 - levenshtein(typed, word, 1, 1, 2)::float / length(typed || word)
            ) AS distance (spelling_ratio)
            WHERE length(typed) >= 4
              AND NOT EXISTS (
                  SELECT FROM condition_words
                  WHERE word >= typed AND word < typed || '~' AND (word = typed OR is_everyday)
              )
              AND (
                  word % typed
                  OR phonetic_key = dmetaphone(typed)
                  -- One typo in a short word changes most of its trigrams.
                  OR is_everyday AND word > left(typed, 1) AND word < left(typed, 1) || '~'
              )
              AND spelling_ratio >= CASE
                  WHEN NOT is_everyday THEN 0.84
                  WHEN phonetic_key = dmetaphone(typed) THEN 0.62
                  ELSE 0.78
              END
            ORDER BY spelling_ratio * priority DESC
            LIMIT 4
        )
    ) AS spelling
    JOIN condition_words AS inflection
      ON inflection.stem = spelling.stem AND (length(typed) >= 3 OR inflection.word = spelling.word)
    GROUP BY typed, inflection.word
    ORDER BY similarity DESC, inflection.weight
""")


def expand_words(session: Session, words: list[str]) -> list[QueryWord]:
    """Return one QueryWord for each distinct word of words, which are normalised."""
    alternatives_by_word: dict[str, dict[str, Alternative]] = {word: {} for word in words}
    # A short word is taken as complete once another follows it.
    completable_words = [word for word in words if len(word) >= 3 or word == words[-1]]
    parameters = {"words": list(alternatives_by_word), "completable_words": completable_words}
    for typed, word, weight, similarity in session.execute(_ALTERNATIVES_QUERY, parameters):
        alternatives_by_word[typed][word] = Alternative(similarity, weight)
    return [_build_query_word(alternatives) for alternatives in alternatives_by_word.values()]


def _build_query_word(alternatives: dict[str, Alternative]) -> QueryWord:
    best_alternative = next(iter(alternatives.values()), None)
    weight = best_alternative.weight if best_alternative else UNKNOWN_WORD_WEIGHT
    return QueryWord(alternatives, weight)
