"""Rules for the IDH and MGMT status of the tumour."""

import re
from dataclasses import dataclass

from linnet.trials.eligibility.evidence import Evidence, is_conditional, is_refusal
from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

_GAP = r"[\s\-‐‑–()\[\]:]*"
_IDH = (
    rf"(?:\bIDH|isocitrate dehydrogenase)(?:{_GAP}(?:IDH|[12]|(?:/|and/or|and|or)(?={_GAP}(?:IDH)?"
    rf"{_GAP}(?:2|R1))|R1[37]2[A-Z]?(?:/[A-Z])*|p\.R?1[37]2|genes?|status|is))*{_GAP}"
)
_WILDTYPE = r"(?:wild\W?type|wt\b|non\W?muta\w+|unmutated|negative)"
_MGMT = rf"MGMT(?:{_GAP}(?:gene|promot[eo]r|region|status|is|must be))*{_GAP}"
_MGMT_PREFIX = rf"{_GAP}(?:of )?(?:the )?(?:(?:O\S*\s?)?methyl\W?guanine.{{0,45}}?)?"
_UNMETHYLATED = r"(?:un|non|not|hypo)\W?methylat\w+"
_METHYLATED = r"\b(?:hyper\W?methylat\w+|methylated)"

_NEGATION_BEFORE = compile_pattern(
    r"\b(?:no|not|without|absence|lack(?:ing)?|negative|inconsistent)\b[^,;:()]{0,45}$|\bnon $"
)
_NEGATION_AFTER = compile_pattern(r"^\W*(?:status )?(?:is |must be )?(?:negative|absent)")
_INDIFFERENCE = compile_pattern(
    r"(?:regardless|irrespective|independent) of[^,;.]{0,40}$|with or without[^,;.]{0,20}$"
)
# "MGMT methylation status is known" asks for a test, not for one result.
_TEST_AFTER = compile_pattern(
    r"^\W*(?:(?:status|state)\b(?! (?:confirmed|and evidence))|test|analys|assess|assay|stud[yi]"
    r"|determination|evaluation|results?\b|inhibit|targeted)"
)
_TEST_BEFORE = compile_pattern(
    r"(?:test\w*|submitted|available|assessment|analysis|determination|evaluation|results?)"
    r" (?:for|of) $"
)
# An exclusion of one subgroup of a status says nothing about the rest of that status.
_SUBGROUP = compile_pattern(r"oligodendro|resected|unless|except|\bif\b|^(?!.*IDH\W?1).*IDH\W?2")
_ALTERNATIVE_BEFORE = compile_pattern(
    r"\bor $",
    r"(?:, or|RECIST.{0,10}\bor|solid tumou?rs?\b.*\bor) [^;]*$",
    # "Glioblastoma, or a grade 2 glioma that is IDH-wildtype"
    r"^(?!.*IDH).*(?:glio\w+|GBM)\b.*\bor (?:\w+ ){0,3}(?:glioma|glioblastoma|GBM)\b",
)
_ALTERNATIVE_AFTER = compile_pattern(r"^\s*or (?!indeterminate|unknown|gliosarcoma)")
_USUALLY_WILDTYPE = compile_pattern(r"glioblastoma|GBM|\bother\b")
_GLIOBLASTOMA = compile_pattern(r"glioblastoma|\bGBM")
_DIAGNOSIS_AFTER = compile_pattern(
    r"(?:,|\bor\b) (?:[^\s,]+ ){0,4}?(?:anaplastic|other|diffuse midline|oligodendro|ependymoma"
    r"|medullo|meningioma|brain metasta|astrocytoma)"
)


@dataclass(frozen=True)
class _Marker:
    # The value that denies the other one: wildtype, unmethylated.
    negative_value: str
    positive_value: str
    # Matches a mention of either value, in the group "negative" or "positive".
    mention_pattern: re.Pattern[str]
    # Matches both values sharing one gene name: "IDH wildtype or mutant".
    both_values_pattern: re.Pattern[str]


_IDH_MARKER = _Marker(
    "wildtype",
    "mutant",
    compile_pattern(
        rf"(?P<negative>{_IDH}{_WILDTYPE}|{_WILDTYPE} (?:for )?{_IDH}(?:mutation)?)"
        rf"|(?P<positive>{_IDH}(?:muta(?:nt(?: status)?|ted|tions?)|mut|m|positive|expression)\b"
        rf"|muta(?:nt|ted|tions? (?:in|of)(?: the| either)?) {_IDH})"
    ),
    compile_pattern(
        rf"IDH.{{0,10}}(?:{_WILDTYPE}\W+(?:or |and )?muta"
        r"|muta\w+\W+(?:or |and )?(?:wild|wt\b|not\b))"
    ),
)
_MGMT_MARKER = _Marker(
    "unmethylated",
    "methylated",
    compile_pattern(
        rf"(?P<negative>{_MGMT}(?:{_UNMETHYLATED}|without methylation)"
        rf"|{_UNMETHYLATED}{_MGMT_PREFIX}{_MGMT})(?: status)?"
        rf"|(?P<positive>positive {_MGMT}methylation(?: status)?|{_MGMT}{_METHYLATED}(?: status)?"
        rf"|{_MGMT}(?:with )?methylation|{_METHYLATED}{_MGMT_PREFIX}{_MGMT}"
        rf"|\bmethylation of{_MGMT_PREFIX}MGMT)"
    ),
    compile_pattern(
        rf"\bmethylat\w+\W+(?:or |and )?{_UNMETHYLATED}"
        rf"|{_UNMETHYLATED}\W+(?:or |and )?{_METHYLATED}"
    ),
)


def read_idh_status(statement: Statement) -> list[Evidence]:
    if evidence := _read_marker(_IDH_MARKER, statement):
        return evidence
    # Glioblastoma is IDH-wildtype, so a trial that accepts it cannot require a mutation.
    accepts_glioblastoma = _GLIOBLASTOMA.search(statement.text) and not is_refusal(statement)
    return [Evidence("wildtype", is_required=False)] if accepts_glioblastoma else []


def read_mgmt_status(statement: Statement) -> list[Evidence]:
    return _read_marker(_MGMT_MARKER, statement)


def _read_marker(marker: _Marker, statement: Statement) -> list[Evidence]:
    both_values = [Evidence(marker.negative_value, False), Evidence(marker.positive_value, False)]
    if marker.both_values_pattern.search(statement.text):
        return both_values

    evidence = []
    for mention in marker.mention_pattern.finditer(statement.text):
        before, after = statement.text[: mention.start()], statement.text[mention.end() :]
        if _INDIFFERENCE.search(before):
            return both_values
        is_negated = bool(_NEGATION_BEFORE.search(before) or _NEGATION_AFTER.search(after))
        is_about_testing = _TEST_AFTER.search(after) or _TEST_BEFORE.search(before)
        if is_about_testing and not _NEGATION_AFTER.search(after):
            continue
        value, opposite_value = marker.positive_value, marker.negative_value
        if bool(mention["negative"]) != is_negated:
            value, opposite_value = opposite_value, value

        if not is_refusal(statement):
            is_optional = (
                statement.is_exclusion
                or is_conditional(before, after)
                or _has_alternative_diagnosis(value, before, after)
            )
            evidence.append(Evidence(value, is_required=not is_optional))
        elif not _SUBGROUP.search(statement.text) and not is_conditional(before, ""):
            evidence.append(Evidence(opposite_value, is_required=True))
    return evidence


def _has_alternative_diagnosis(value: str, before: str, after: str) -> bool:
    """Whether the status describes only one of several ways to qualify."""
    if _ALTERNATIVE_BEFORE.search(before) or _ALTERNATIVE_AFTER.search(after):
        return True
    if value == "mutant":
        return bool(_USUALLY_WILDTYPE.search(before + after))
    if value == "wildtype":
        return bool(_DIAGNOSIS_AFTER.search(after)) and "IDH" not in after
    return False
