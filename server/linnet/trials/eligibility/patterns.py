import re


def compile_pattern(pattern: str) -> re.Pattern[str]:
    """Compile a case-insensitive pattern in which a space also matches a hyphen."""
    return re.compile(pattern.replace(" ", r"(?:[\s\-‐‑–]+)"), re.IGNORECASE)
