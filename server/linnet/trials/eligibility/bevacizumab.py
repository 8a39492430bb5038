"""The rule for trials that exclude anyone who has ever had bevacizumab."""

from linnet.trials.eligibility.evidence import Evidence, is_permission, is_refusal
from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

_DRUG = compile_pattern(r"bevacizumab|avastin|anti\W?VEGF\b")
_HISTORY = compile_pattern(
    r"\b(?:prior(?! to)|previous(?:ly)?|received|(?:been|were) treated|in the past|at any time"
    r"|history of (?:treatment|therapy|use)|na[iï]ve)\b"
)
_NEGATED_HISTORY = compile_pattern(
    r"\b(?:no|not|never|without) (?:\w+ ){0,3}?(?:prior|previous|received|treated|history)"
    r"[^.]*(?:bevaci|avastin|VEGF)",
    r"mab\W+na[iï]ve",
)
_OTHER_TOPIC = compile_pattern(
    r"allerg|hypersensitiv|contra\W?indicat|intoleran|toxicit|adverse|reaction",
    r"progress\w+ (?:on|after)|with (?:\w+ ){0,2}progression|fail|refractory|resistan",
)
_LIMITATION = compile_pattern(
    r"(?:\b|\d)(?:days?|weeks?|wks?|months?|years?|half li\w+|wash\W?out|unless|except\w*"
    r"|other than|more than|only for|intra\W?arterial)\b"
)


def read_prior_bevacizumab(statement: Statement) -> list[Evidence]:
    if not _DRUG.search(statement.text):
        return []
    text = f"{statement.parent_text} {statement.text}"
    if _OTHER_TOPIC.search(text) and not is_permission(statement.text):
        return []
    # A washout period or an exception means that some earlier use is accepted.
    if is_permission(statement.text) or _LIMITATION.search(text):
        return [Evidence("allowed", is_required=False)]
    if _HISTORY.search(text) and (is_refusal(statement) or _NEGATED_HISTORY.search(text)):
        return [Evidence("excluded", is_required=True)]
    return []
