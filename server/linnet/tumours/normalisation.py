import re
import unicodedata

_WORD = re.compile(r"[^\W_]+")
_DIGITS_BY_GRADE = {
    **{"i": "1", "ii": "2", "iii": "3", "iv": "4"},
    **{"one": "1", "two": "2", "three": "3", "four": "4"},
}
_GRADE = re.compile(rf"\bgrades?((?: ?(?:or|and|\d|{'|'.join(_DIGITS_BY_GRADE)})\b)+)")
_REPLACEMENTS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"\b(?:tumou?r|neoplasm)s?\b", "tumor"),
        (r"\b(?:metastas[a-z]+|mets)\b", "metastases"),
        (r"(oma|\bcancer)s\b", r"\1"),
        (r"\b(h|p|an|leuk|isch)ae", r"\1e"),
        (r"\boe", "e"),
        (r"(al|om|im|it|il)is(e|ed|ing|ation)\b", r"\1iz\2"),
        (r"\bbehaviour", "behavior"),
        (r"\bcentral nervous system(?: cns)?\b", "cns"),
        (r"\bthe ", ""),
    ]
]


def fold_text(text: str) -> str:
    """Return text's words in lower case, without accents or punctuation."""
    if not text.isascii():
        decomposed = unicodedata.normalize("NFKD", text)
        text = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(_WORD.findall(text.casefold()))


def normalise_medical_text(text: str) -> str:
    """Fold text, and give UK and US spellings, plurals and grades one form each."""
    text = _GRADE.sub(_convert_grades, fold_text(text))
    for pattern, replacement in _REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text


def _convert_grades(match: re.Match[str]) -> str:
    return " ".join(["grade", *(_DIGITS_BY_GRADE.get(word, word) for word in match[1].split())])
