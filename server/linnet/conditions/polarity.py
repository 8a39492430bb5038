"""Tells a name from its opposite, which differs from it by only one word or two letters."""

from collections.abc import Iterable
from typing import Literal

Polarity = Literal["high", "low"]

_HIGH_WORDS = {"high", "raised", "elevated", "increased", "excess", "overactive", "fast"}
_LOW_WORDS = {"low", "decreased", "reduced", "deficiency", "underactive", "slow"}
POLARITY_WORDS = _HIGH_WORDS | _LOW_WORDS


def _get_polarity(word: str) -> Polarity | None:
    if word in _HIGH_WORDS or word.startswith("hyper"):
        return "high"
    if word in _LOW_WORDS or word.startswith("hypo"):
        return "low"
    return None


def collect_polarities(words: Iterable[str]) -> set[Polarity]:
    return {polarity for word in words if (polarity := _get_polarity(word))}
