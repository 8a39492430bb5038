"""What one statement says about one kind of requirement, and wording that the rules share.

A pattern named _BEFORE or _AFTER is searched in the text on that side of a mention.
"""

import re
from dataclasses import dataclass

from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

_REFUSAL = compile_pattern(
    r"\b(?:are|is|be) (?:excluded|ineligible|exclusionary|prohibited|disallowed)",
    r"\bnot (?:be )?(?:eligible|allowed|permitted|included|enrolled)",
)
# "The following are not eligible:", but not a finished sentence such as "Children are excluded."
_REFUSAL_INTRODUCTION = compile_pattern(rf"(?:{_REFUSAL.pattern})[^.]{{0,20}}$")
_DOUBLE_NEGATIVE = compile_pattern(r"\bnot (?:be |an? )?exclu")
_PERMISSION = compile_pattern(
    r"\b(?:allowed|permitted|acceptable|authori[sz]ed|eligible)",
    r"\b(?:may|can) (?:also |still )?(?:be|have|enrol|participate)",
)
_OPTION = compile_pattern(
    r"\b(?:allowed|permitted|permissible|acceptable|prefer|even if)",
    r"\b(?:need not|not need|not (?:be )?(?:required|mandatory|exclu))",
    r"\balso (?:be )?(?:eligible|included|enrol)",
    r"\b(?:may|can) (?:participate|enrol|be (?:included|enrolled))",
    r"\beligible (?:as long as|provided|without)",
)
_NEGATION_BEFORE = compile_pattern(
    r"\b(?:no|not|without|absence|lack|free|prevent\w*|until|risk of)\b[^;:()]{0,60}$",
    r"\b(?:non|before) $",
)
_CONDITION_BEFORE = compile_pattern(
    r"\b(?:if|unless|when|in (?:the )?(?:case|event)|provided|as long as)\b",
    r"\b(?:(?:may|can) (?:have|be)|likely|except|other than|excluding)\b",
    r"\b(?:e\.?g\b|such as|for example)[^)]*$",
    # "For glioma, …", "(only for …", "In children with …", "for those with …"
    r"^\W*(?:note\W+)?for (?!all\b)",
    r"\((?:only )?for\b[^)]*$",
    r"(?:^\W*in|\bfor (?:patients|participants|subjects|those))\b[^,:]*$",
    # "Any recurrent lesion must …", "Patients with ependymoma must …"
    r"^any (?:\w+ or )?$",
    r"^(?:patients|participants|subjects) (?:with|who) [^,;]{3,60}(?<!and) (?:must|should)\b",
)
# "Patients with recurrent glioma must have had surgery" does not demand a recurrence.
_SUBGROUP_BEFORE = compile_pattern(r"^\W*(?:(?:patients|participants|subjects|those) wi?[th]|$)")
_DEMAND_AFTER = compile_pattern(r"^[^.;:(]{0,70}?(?<!and\s)\b(?:must|should|will need)\b")
_ASIDE = re.compile(r"\([^)]*\)?")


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
    has_refusing_parent = bool(_REFUSAL_INTRODUCTION.search(statement.parent_text))
    return (statement.is_exclusion or has_refusing_parent) and not is_permission(statement.text)


def is_permission(text: str) -> bool:
    return bool(_DOUBLE_NEGATIVE.search(text) or _PERMISSION.search(_REFUSAL.sub("", text)))


def is_negated(text_before: str) -> bool:
    return bool(_NEGATION_BEFORE.search(text_before))


def is_conditional(text_before: str, text_after: str) -> bool:
    """Whether a mention is an option, an example, or the condition of another demand."""
    rest_of_clause = _ASIDE.sub("", text_after).partition(";")[0]
    return bool(
        _CONDITION_BEFORE.search(text_before)
        or _OPTION.search(text_before + rest_of_clause)
        or (_SUBGROUP_BEFORE.search(text_before) and _DEMAND_AFTER.search(text_after))
    )
