import re


def compile_pattern(*alternatives: str) -> re.Pattern[str]:
    """Match any of alternatives, ignoring case. A space in one also matches a hyphen."""
    return re.compile("|".join(alternatives).replace(" ", r"(?:[\s\-‐‑–]+)"), re.IGNORECASE)
