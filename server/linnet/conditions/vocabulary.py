"""Finds the catalogue words that each typed word may stand for."""

from dataclasses import dataclass
from itertools import pairwise

from sqlalchemy import text
from sqlalchemy.orm import Session

from linnet.conditions.indexing import MINOR_WORD_WEIGHT
from linnet.conditions.normalisation import fold_unfinished_spelling

# About the weight of a word that occurs in 1 term in 400.
UNKNOWN_WORD_WEIGHT = 6.0
# The similarity of a word with one typo, or with its first five letters typed.
CLOSE_SIMILARITY = 0.72
MIN_COMPLETABLE_LENGTH = 3
# "Seizures from a brain tumour" is a search for seizures.
CAUSE_WEIGHT_FACTOR = 0.5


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
    # Set for a short last word that follows others: it has more completions than can be listed.
    prefix: str | None

    @property
    def is_minor(self) -> bool:
        return self.weight <= MINOR_WORD_WEIGHT

    def find_matches(self, words: list[str]) -> dict[str, Alternative]:
        """Return those of words that this word may stand for."""
        matches = {word: self.alternatives[word] for word in words if word in self.alternatives}
        if matches or self.prefix is None:
            return matches
        return {word: _UNLISTED_COMPLETION for word in words if word.startswith(self.prefix)}


_UNLISTED_COMPLETION = Alternative(similarity=0.55, weight=UNKNOWN_WORD_WEIGHT)


_ALTERNATIVES_QUERY = text("""
    SELECT typed, inflection.word, inflection.weight,
           max(spelling.similarity * CASE inflection.word WHEN spelling.word THEN 1 ELSE 0.9 END)
               AS similarity
    FROM unnest(CAST(:words AS text[]), CAST(:folded_words AS text[])) AS input (typed, folded)
    CROSS JOIN LATERAL (
        -- The word itself.
        SELECT word, stem, 1.0::float AS similarity FROM condition_words WHERE word = typed
        UNION ALL
        SELECT typed, (ts_lexize('english_stem', typed))[1], 1.0
        UNION ALL
        -- The word joined to a neighbour, as in "sleep walking".
        SELECT word, stem, 1.0 FROM condition_words
        WHERE word = ANY(:joined_pairs) AND strpos(word, typed) > 0
        UNION ALL (
            -- Completions of an unfinished word.
            SELECT word, stem, 0.5 + 0.05 * least(length(typed), 6)
            FROM condition_words
            WHERE word > typed AND word < typed || '~' AND typed = ANY(:completable_words)
            ORDER BY priority DESC, weight
            LIMIT 30
        )
        UNION ALL (
            -- Completions of a word that stops inside a UK spelling.
            SELECT word, stem, 0.48 + 0.05 * least(length(typed), 6)
            FROM condition_words
            WHERE word >= folded AND word < folded || '~' AND folded <> typed AND is_everyday
        )
        UNION ALL (
            -- Corrections, unless it starts an everyday word or is a plural. Any other catalogue
            -- word is corrected only beside further words, which decide between the two readings.
            SELECT word, stem, 0.88 * spelling_ratio
            FROM condition_words, LATERAL (
                SELECT 1 - levenshtein(typed, word, 1, 1, 2)::float / length(typed || word)
            ) AS distance (spelling_ratio)
            WHERE length(typed) >= 4
              AND NOT EXISTS (
                  SELECT FROM condition_words
                  WHERE word >= typed AND word < typed || '~'
                    AND (is_everyday OR word = typed AND :is_single_word)
              )
              AND NOT EXISTS (
                  SELECT FROM condition_words
                  WHERE stem = (ts_lexize('english_stem', typed))[1] AND word || 's' = typed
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
              -- With more wrong letters than this, it is another word that the catalogue lacks.
              AND levenshtein(typed, word, 0, 1, 1) <= 3
            ORDER BY spelling_ratio * priority DESC
            LIMIT 4
        )
    ) AS spelling
    JOIN condition_words AS inflection
      ON inflection.stem = spelling.stem AND (length(typed) >= 3 OR inflection.word = spelling.word)
    GROUP BY typed, inflection.word
    ORDER BY similarity DESC, inflection.weight
""")


def expand_words(session: Session, words: list[str], cause_words: list[str]) -> list[QueryWord]:
    """Return one QueryWord for each distinct word of words, which are normalised."""
    alternatives_by_word: dict[str, dict[str, Alternative]] = {word: {} for word in words}
    parameters = {
        "words": list(alternatives_by_word),
        "folded_words": list(map(fold_unfinished_spelling, alternatives_by_word)),
        # A short word is taken as complete once another follows it.
        "completable_words": [
            word for word in words if len(word) >= MIN_COMPLETABLE_LENGTH or word == words[-1]
        ],
        "joined_pairs": [
            first + second
            for first, second in pairwise(words)
            if len(second) >= MIN_COMPLETABLE_LENGTH
        ],
        "is_single_word": len(words) == 1,
    }
    for typed, word, weight, similarity in session.execute(_ALTERNATIVES_QUERY, parameters):
        alternatives_by_word[typed][word] = Alternative(similarity, weight)

    has_prefix = len(alternatives_by_word) > 1 and len(words[-1]) < MIN_COMPLETABLE_LENGTH
    return [
        QueryWord(
            alternatives,
            weight=_get_weight(alternatives) * (CAUSE_WEIGHT_FACTOR if word in cause_words else 1),
            prefix=word if has_prefix and word == words[-1] else None,
        )
        for word, alternatives in alternatives_by_word.items()
    ]


def _get_weight(alternatives: dict[str, Alternative]) -> float:
    best_alternative = next(iter(alternatives.values()), None)
    return best_alternative.weight if best_alternative else UNKNOWN_WORD_WEIGHT
