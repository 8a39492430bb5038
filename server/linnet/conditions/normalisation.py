"""Reduces names and queries to the same words, whatever their case, accents or spelling."""

import re
import unicodedata
from functools import lru_cache

_GRAMMAR_WORDS = "an and at by for from in of on or the to with"
_CONVERSATIONAL_WORDS = "always am get getting got had has have i im is ive keep my really very"
_CLASSIFICATION_WORDS = "nec nos unspecified"
_STOP_WORDS = frozenset(f"{_GRAMMAR_WORDS} {_CONVERSATIONAL_WORDS} {_CLASSIFICATION_WORDS}".split())

_NUMBERED_WORDS = {"type", "grade", "stage"}
_DIGIT_BY_NUMERAL = {
    numeral: str(number)
    for numerals in (["i", "ii", "iii", "iv"], ["one", "two", "three", "four"])
    for number, numeral in enumerate(numerals, start=1)
}

# Both spellings are rewritten, so the result need not be a real word.
_SPELLING_RULES = [
    (re.compile(r"[ao]e(?=..|a)"), "e"),  # anaemia, oedema, apnoea, but not toes
    (re.compile(r"(?<=..)our"), "or"),  # tumour, but not hour
    (re.compile(r"(?<=..[bt])re(?=s?$)"), "er"),  # goitre, fibre
    (re.compile(r"(?<=..[iy])z(?=[aei])"), "s"),  # generalized, paralyzed
]
_UNFINISHED_SPELLING_RULES = [
    (re.compile(r"(?<=..)[ao]$|[ao]e(?=.?$)"), "e"),  # leuka, leukae, leukaem
    (re.compile(r"(?<=..)ou$"), "or"),  # tumou
    (re.compile(r"(?<=..[bt])r$"), "er"),  # goitr
]
_CAUSE_CLAUSE = re.compile(
    r"\b(?:after|because of|caused by|due to|following|(?<!suffer )(?<!suffering )from|since)\b.*"
)
_LIGATURES = str.maketrans({"æ": "ae", "œ": "oe"})
_APOSTROPHE = re.compile(r"['’‘ʼ`´]")
_COMBINING_MARK = re.compile(r"[\u0300-\u036f]")
# "type2" is two words. The length limit keeps a word within what levenshtein() accepts.
_WORD = re.compile(r"(?:type|grade|stage)(?=\d)|[a-z0-9]{1,50}")


def split_words(text: str) -> list[str]:
    """Return the words of text in lower-case ASCII, without stop words."""
    words = []
    previous_word = ""
    for word in _WORD.findall(_fold_characters(text)):
        if previous_word in _NUMBERED_WORDS and word in _DIGIT_BY_NUMERAL:
            words.append(_DIGIT_BY_NUMERAL[word])
        elif word not in _STOP_WORDS:
            words.append(_fold_spelling(word))
        previous_word = word
    return words


def find_cause_words(text: str) -> list[str]:
    """Return the normalised words of a closing clause such as "after surgery"."""
    clause = _CAUSE_CLAUSE.search(_fold_characters(text))
    return split_words(clause.group()) if clause else []


def fold_unfinished_spelling(word: str) -> str:
    """Rewrite a word that stops inside a UK spelling, as split_words would the whole word."""
    for pattern, replacement in _UNFINISHED_SPELLING_RULES:
        word = pattern.sub(replacement, word)
    return word


def _fold_characters(text: str) -> str:
    decomposed_text = unicodedata.normalize("NFKD", _APOSTROPHE.sub("", text))
    return _COMBINING_MARK.sub("", decomposed_text).casefold().translate(_LIGATURES)


@lru_cache(maxsize=20_000)
def _fold_spelling(word: str) -> str:
    for pattern, replacement in _SPELLING_RULES:
        word = pattern.sub(replacement, word)
    return word
