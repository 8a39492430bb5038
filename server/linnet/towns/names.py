import re

from linnet.tumours.normalisation import fold_text

_APOSTROPHE = re.compile(r"['’]")
_SAINT = re.compile(r"\bsaint\b")
# Letters that Unicode does not decompose into a plain letter and an accent.
_PLAIN_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "æ": "ae", "œ": "oe", "\u0131": "i"}
)


def to_search_name(name: str) -> str:
    """Give "St. Albans" and "saint albans", or "King's Lynn" and "kings lynn", one form."""
    return _SAINT.sub("st", fold_text(_APOSTROPHE.sub("", name))).translate(_PLAIN_LETTERS)
