"""Rules for the lowest Karnofsky score (KPS) and the highest ECOG grade that a trial accepts."""

import re
from collections.abc import Iterator

from linnet.trials.eligibility.evidence import Evidence, is_refusal
from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

KPS_SCORES = range(0, 101, 10)
ECOG_GRADES = range(5)
# Distances in characters: from a scale's name to its number, and from the operator to the number.
MAX_THRESHOLD_DISTANCE = 200
MAX_OPERATOR_DISTANCE = 40

_SCALE = compile_pattern(
    r"(?P<kps>\bKarn?o[fv]\w+|\bKPS|\bKI\b)",
    r"(?P<lansky>\bLansk[yi]|\bLPS\b)",
    r"(?P<ecog>\bECOG|Eastern Co\W?operative|Zubrod"
    r"|(?:\b(?-i:WHO)|World Health Organi[sz]ation)\W+(?:performance|PS\b|status|score))",
)
# Ages, periods and cross-references, which are not scores.
_OTHER_NUMBER = compile_pattern(
    r"(?:[<>≤≥=/]+\s?)?\b\d+\W?(?:years?|yrs?|y\b|months?|weeks?|days?)"
    r"(?: of age| old)?(?: (?:or|and) (?:older|younger|above|under|less|over))?",
    r"(?:[<>≤≥=/]+\s?)?\b1[1-9]\b",
    r"(?:appendix|section|table|step) [\d.]+",
)
# "70", "0, 1 or 2", "60-100%", "70 or better"
_THRESHOLD = compile_pattern(
    r"(?<![\d.])(?P<numbers>\d{1,3}(?!\d)(?:%?(?:[\s,/~\-‐‑–]|or|to|and|through)+\d{1,3}(?![\d.]\d|\d))*)"
    r"\s?(?:%|percent|points?)?\s?(?P<suffix>\+|(?:or|and) \w+)?"
)
_LEADING_THRESHOLD = compile_pattern(
    # "At least 70 on the Karnofsky scale"
    r"[^\d,;]{0,30}\d[\d\s,%\-–]*(?:(?:or|to) \w+%? )?(?:on|by|per|according to) (?:the )?$",
    # "Performance score ≥ 60 (Karnofsky)", "Performance status 0-1 (ECOG)"
    r"performance [^\d,;(]{0,30}\d0\s?%?\s?\($",
    r"(?:^|, )performance status (?:of )?0 \d\s?\($",
    # "Minimum KPS of 70"
    r"\bm(?:in|ax)imum $",
)
_SUBGROUP_LIMIT = compile_pattern(
    # "For other solid tumours: ECOG 0-1", "ECOG 0-1 for patients with sarcoma"
    r"^for (?:\w+ ){0,3}(?:tumou?rs?|\w+omas?|GBM)\b",
    r"\d%? for (?:patients|participants|subjects|those) with(?:out)?\b",
    # "Patients with sarcoma must have an ECOG of 0-2"
    r"^(?:patient|participant|subject)s? with [^.;]{0,60}(?:tumou?rs?|omas?|GBM)\b[^.;]{0,20}must",
    # "KPS 90-100 vs 70-80"
    r"\d (?:vs|versus)\b",
)
# "KPS ≥ 70 at a first recurrence and ≥ 60 at a second", unless that is another scale's limit.
_SECOND_KPS_LIMIT = compile_pattern(
    r"(?:Karn|KPS)\D*([2-9]0)(?:(?!Lansk|LPS)[^;\d]){0,50}(?:(?:\b(?:and|or)\s|\()[≥>=\s]+(?!\1)"
    r"[2-9]0\b|\bor KPS\D{0,12}[2-9]0|\(if\b|except for|unless)"
)
# "³" and "£" are what "≥" and "≤" become when pasted from the Symbol font.
_GREATER = compile_pattern(r"[>≥⩾≧＞³]|\b(?:greater|more|above|higher|over|least|minimum|superior)")
_LESS = compile_pattern(
    r"[<≤⩽≦＜£]|\b(?:less|lower|below|under|most|maximum|up to|inferior|smaller)"
)
_INCLUSIVE = compile_pattern(r"[=≥≤⩾⩽≧≦³£]|[<>]/|equal|least|most|m(?:in|ax)imum|up to|at or")
_NEGATED = compile_pattern(r"\bnot? (?:be )?(?:less|lower|below|more|greater|higher|above)")
_SCALE_ALTERNATIVE = compile_pattern(
    r"(?:\b|(?<=\d))or\b(?! (?:\d|equal|[=<>]|better|higher|less))"
)


def read_minimum_kps(statement: Statement) -> list[Evidence]:
    return [
        Evidence(str(min(scores)), is_required=_has_single_kps_limit(statement.text))
        for scores in _list_accepted_scores(statement, "kps", KPS_SCORES)
        if max(scores) == max(KPS_SCORES) and min(scores) > 10
    ]


def read_maximum_ecog(statement: Statement) -> list[Evidence]:
    return [
        Evidence(str(max(grades)), is_required=_applies_to_everyone(statement.text))
        for grades in _list_accepted_scores(statement, "ecog", ECOG_GRADES)
        if min(grades) <= 1 and max(grades) < max(ECOG_GRADES)
    ]


def _list_accepted_scores(statement: Statement, scale: str, scores: range) -> Iterator[set[int]]:
    if not _SCALE.search(statement.text):
        return
    text = _OTHER_NUMBER.sub("", statement.text)
    for mention in _SCALE.finditer(text):
        if mention.lastgroup != scale:
            continue
        leading_threshold = _LEADING_THRESHOLD.search(text, 0, mention.start())
        start = leading_threshold.start() if leading_threshold else mention.end()
        threshold = _THRESHOLD.search(text, start)
        if not threshold or threshold.start() - start > MAX_THRESHOLD_DISTANCE:
            continue
        operator_text = text[start : threshold.start()][-MAX_OPERATOR_DISTANCE:]
        described_scores = _select_scores(operator_text, threshold, scores)
        if described_scores and described_scores != set(scores):
            yield set(scores) - described_scores if is_refusal(statement) else described_scores


def _select_scores(operator_text: str, threshold: re.Match[str], scores: range) -> set[int]:
    """Return the scores that a comparison such as "≥ 70", "0-2" or "60 or higher" describes."""
    numbers = [int(number) for number in re.findall(r"\d+", threshold["numbers"])]
    if max(numbers) > max(scores) or (scores is KPS_SCORES and max(numbers) < 10):
        return set()
    if len(numbers) > 1:
        return {score for score in scores if min(numbers) <= score <= max(numbers)}

    suffix = (threshold["suffix"] or "").lower()
    better, worse = ("more", "less") if scores is KPS_SCORES else ("less", "more")
    suffix = suffix.replace("+", "more").replace("better", better).replace("worse", worse)
    has_suffix_operator = bool(_GREATER.search(suffix) or _LESS.search(suffix))
    operator = suffix if has_suffix_operator else operator_text
    is_greater, is_less = bool(_GREATER.search(operator)), bool(_LESS.search(operator))
    if is_greater == is_less:
        return set()

    limit = numbers[0]
    selected = {score for score in scores if (score > limit if is_greater else score < limit)}
    if limit in scores and (has_suffix_operator or _INCLUSIVE.search(operator)):
        selected.add(limit)
    return set(scores) - selected if _NEGATED.search(operator) else selected


def _has_single_kps_limit(text: str) -> bool:
    return _applies_to_everyone(text) and not _SECOND_KPS_LIMIT.search(text)


def _applies_to_everyone(text: str) -> bool:
    return not _offers_either_scale(text) and not _SUBGROUP_LIMIT.search(text)


def _offers_either_scale(text: str) -> bool:
    """In "ECOG 0-1 or KPS ≥ 70" a participant may fail one of the two limits."""
    starts = {mention.lastgroup: mention.start() for mention in _SCALE.finditer(text)}
    if "kps" not in starts or "ecog" not in starts:
        return False
    return bool(_SCALE_ALTERNATIVE.search(text, *sorted((starts["kps"], starts["ecog"]))))
