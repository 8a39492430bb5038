import re

from linnet.tumours.normalisation import fold_text

_APOSTROPHE = re.compile(r"['’]")
_SAINT = re.compile(r"\bsaint\b")


def to_search_name(name: str) -> str:
    """Give "St. Albans" and "saint albans", or "King's Lynn" and "kings lynn", one form."""
    return _SAINT.sub("st", fold_text(_APOSTROPHE.sub("", name)))
