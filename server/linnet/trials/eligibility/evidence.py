"""What one statement says about one kind of requirement, and wording that the rules share."""

from dataclasses import dataclass

from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

_REFUSAL = compile_pattern(
    r"\b(?:are|is|will be|be) (?:excluded|ineligible|exclusionary|prohibited|disallowed)"
    r"|\bnot (?:be )?(?:eligible|allowed|permitted|included|enrolled)"
)
_DOUBLE_NEGATIVE = compile_pattern(r"\bnot (?:be |an? )?exclu")
_PERMISSION = compile_pattern(
    r"\b(?:allowed|permitted|acceptable|authori[sz]ed|eligible"
    r"|(?:may|can) (?:also |still )?(?:be|have|enrol|participate))"
)
_OPTION = compile_pattern(
    r"\b(?:allowed|permi(?:tted|ssible)|acceptable|prefer\w*|need not|not need|even if"
    r"|not (?:be )?(?:required|mandatory|exclu\w+)|also (?:be )?(?:eligible|included|enrol\w+)"
    r"|eligible (?:as long as|provided))"
)
_CONDITION_BEFORE = compile_pattern(
    r"\b(?:if|unless|when|in (?:the )?(?:case|event)|(?:may|can) (?:have|be)|except|other than"
    r"|excluding|provided|as long as|likely)\b"
    r"|^\W*(?:note\W+)?for (?!all\b)|\((?:only )?for\b[^)]*$"
    r"|^(?:patients|participants|subjects) (?:with|who) [^,;]{3,60}(?<!and) (?:must|should)\b"
    r"|(?:^\W*in|\bfor (?:patients|participants|subjects|those))\b[^,:]*$"
    r"|\b(?:e\.?g\b|such as|for example)[^)]*$"
)
_SUBGROUP_BEFORE = compile_pattern(r"^\W*(?:(?:patients|participants|subjects|those) wi?[th]|$)")
_DEMAND_AFTER = compile_pattern(r"^[^.;:(]{0,70}?(?<!and\s)\b(?:must|should|will need)\b")


@dataclass(frozen=True)
class Evidence:
    """A value that the trial accepts. is_required means that the statement accepts no other."""

    value: str
    is_required: bool


def is_refusal(statement: Statement) -> bool:
    """Whether the statement describes people who cannot take part, whatever its heading."""
    if _DOUBLE_NEGATIVE.search(statement.text):
        return False
    if _REFUSAL.search(statement.text):
        return True
    is_in_exclusion_list = statement.is_exclusion or _REFUSAL.search(statement.parent_text[-30:])
    return bool(is_in_exclusion_list) and not is_permission(statement.text)


def is_permission(text: str) -> bool:
    return bool(_DOUBLE_NEGATIVE.search(text) or _PERMISSION.search(_REFUSAL.sub("", text)))


def is_conditional(text_before: str, text_after: str) -> bool:
    """Whether a mention is an option, an example, or the condition of another demand."""
    return bool(
        _CONDITION_BEFORE.search(text_before)
        or _OPTION.search(text_before + text_after.partition("(")[0].partition(";")[0])
        or (_SUBGROUP_BEFORE.search(text_before) and _DEMAND_AFTER.search(text_after))
    )
