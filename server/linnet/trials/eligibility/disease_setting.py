"""Rules for whether a trial is for a newly diagnosed or a recurrent tumour."""

from linnet.trials.eligibility.evidence import Evidence, is_conditional, is_refusal
from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

NEWLY_DIAGNOSED = "newly_diagnosed"
RECURRENT = "recurrent"

_DISEASE = (
    r"(?:\w+omas?|tumou?rs?|disease|cancers?|neoplasms?|malignanc\w+|metastas[ei]s|leuka?emia"
    r"|GBM?|[HL]GG|DIPG|DMG|PCNSL|N?SCLC)\b"
)
_NEW = (
    r"(?:newly|new|recently) (?:\w+ )?diagnos(?:ed|[ei]s)"
    r"|newly (?:\w+ )?(?:confirmed|proven|identified)"
    rf"|(?:previously untreated|treatment na[iï]ve)(?=,? (?:\S+ ){{0,6}}?{_DISEASE})"
)
_RECURRENT_ADJECTIVE = r"(?:recurrent|relapsed|relapsing|progressive)"
_RECURRENCE = r"(?:recurrence|relapse|progression)"
_RETURNED = (
    rf"{_RECURRENT_ADJECTIVE}(?=\W+(?:\S+ ){{0,9}}?\(?{_DISEASE}|\W+(?:or |and )?refractory"
    r"| (?:after|following|patients?|participants?|subjects?|setting))"
    rf"|(?:is|be) {_RECURRENT_ADJECTIVE}"
    rf"|(?:first|second|third|1st|2nd) (?:tumou?r |disease )?{_RECURRENCE}"
    r"|(?:evidence (?:of|for)|confirmed|documented|unequivocal|proven)"
    rf" (?:\w+ ){{0,3}}?{_RECURRENCE}"
    r"|(?:has|have|that|which|who) (?:recurred|relapsed|progressed)"
    r"|(?:recurrence|relapse)(?: or progression)? (?:after|following)"
    rf"|progression (?:after|following) (?:\w+ )?(?:standard|radi|first line|chemoradi)"
    r"|radio(?:graphic|logical|logic) (?:\w+ )?(?:recurrence|relapse)"
    rf"|recurrence of (?:\S+ ){{0,4}}?{_DISEASE}"
)
_MENTION = compile_pattern(rf"\b(?:(?P<new>{_NEW})|{_RETURNED})")
_OTHER_SETTING = (
    r"(?:new(?:ly \w+)?|primary|initial(?: diagnosis)?|de novo|untreated|na[iï]ve|residual"
    r"|metasta\w+|advanced|unresectable|inoperable|persistent|stable|high risk|stage \w+"
    r"|symptomatic|active)"
)
_RECURRENCE_WORD = rf"(?:{_RECURRENT_ADJECTIVE}|{_RECURRENCE}|refractory)"
_OR = r"(?:,? (?:and/or|or) |\s?/\s?)"
_EITHER_SETTING = compile_pattern(
    rf"\b{_OTHER_SETTING}(?: {_DISEASE})?(?:{_OR}(?:\w+ )?|, (?=\w+,? or ))(?={_RECURRENCE_WORD})"
    rf"|{_RECURRENCE_WORD}(?: {_DISEASE})?"
    rf"(?:{_OR}(?:\w+ )?{_OTHER_SETTING}|, {_OTHER_SETTING},? or)\b"
    rf"|diagnosed(?:{_OR}|,? and |, ){_RECURRENCE_WORD}"
    rf"|diagnosed{_OR}(?:previously|known|existing|stable|(?:pre)?treated)"
    r"|(?:ly diagnosed|untreated|presentation|de novo)\b.*\bor\b"
    r".*\b(?:progressing|relaps|recurrent)"
    r"|\bor (?:a )?first diagnosis|\beither:? \(?[a1i]\)"
    r"|recurrent(?: and|\b.{0,40}advanced.{0,20}\bor) metastatic"
    r"|\bor\b[^.]{0,40}\bno (?:\w+ ){0,2}(?:standard|effective|curative|available)"
)
_NEGATION_BEFORE = compile_pattern(
    r"\b(?:no|not|without|absence|lack|free|prevent\w*|until|risk of)\b[^;:()]{0,60}$"
    r"|\b(?:non|before) $"
)
_NEGATING_PREFIX = compile_pattern(r"\bnon $")
# "Prior treatment for newly diagnosed glioblastoma" is history, not the present setting.
_TREATMENT_BEFORE = compile_pattern(
    r"\b(?:prior|previous|initial|received|completed|undergone|had)\b.*\b(?:for|of|as|in|when)"
    r" (?:\w+ )?$|(?:surgery|resection|debulking|regimens?) (?:for|of) (?:\w+ )?$"
)
_REFUSED_RECURRENCE = compile_pattern(
    r"^(?:(?:patients?|participants?|subjects?|the|with|who|ha(?:s|ve)|must|any|known|an?|no|not"
    r"|evidence|presence|diagnosis|referred|for|treatment|of) )*(?:\w+(?:,| or) )*"
    r"(?:recurrent|relapsed)\b(?:,? (?:or )?\w+){0,5}? (?:\w*gli\w+oma|GBM|disease|brain tumou?r)s?"
    r"(?: multiforme)?(?:\W*$|,| or | (?:are|is) |\s\()"
)
# "Solid tumours or newly diagnosed glioblastoma"
_OTHER_DISEASE_BEFORE = compile_pattern(rf"{_DISEASE}(?:\s\(\w+\))?,? (?:or|and)(?: with| in)? $")
# "Advanced pancreatic cancer, or recurrent glioblastoma", but not "refractory or recurrent".
_ALTERNATIVE_BEFORE = compile_pattern(
    r"^(?!.*(?:recur|relaps|progress|refractory|resistant|first|newly|untreated))"
    r".*\bor (?:(?:patients|those|with|an?|suspected) )*$|\bRECIST.{0,10}\bor\b"
)
_FAST_GROWING_TUMOUR = compile_pattern(
    r"glioblastoma|\bGBM|(?:high grade|malignant|pontine) glioma"
)
_EARLIER_TREATMENT = compile_pattern(
    r"\b(?:prior(?! to)|previous(?:ly)?|history of) (?:\w+,? ){0,4}?"
    r"(?:radi(?:o\W?therapy|ation)|irradiation|RT\b|chemo\w*|temozolomide"
    r"|(?:treatment|therapy) (?:for|of) (?:\w+ )?(?:gli|GBM|brain tumo))"
)
_LIMITED_TREATMENT = compile_pattern(
    r"\b(?:days?|weeks?|months?|years?|within|toxicit\w+|recover\w*|more than|intoleran\w+"
    r"|hypersensitiv\w+|allerg\w+|requir\w+|other than (?:\w+ )?(?:standard|temoz)"
    r"|interstitial|stereotactic|preclud\w+)"
)


def read_untreated_tumour(statement: Statement) -> list[Evidence]:
    """Read "no prior radiotherapy or chemotherapy" as newly diagnosed.

    This holds only where is_treated_at_diagnosis: a slow tumour can be watched for years.
    """
    mention = _EARLIER_TREATMENT.search(statement.text)
    if not mention or _LIMITED_TREATMENT.search(f"{statement.parent_text} {statement.text}"):
        return []
    is_negated = bool(_NEGATION_BEFORE.search(statement.text[: mention.start()]))
    if is_refusal(statement) != is_negated:
        return [Evidence(NEWLY_DIAGNOSED, is_required=True)]
    return [Evidence(RECURRENT, is_required=False)]


def is_treated_at_diagnosis(title: str) -> bool:
    return bool(_FAST_GROWING_TUMOUR.search(title))


def read_disease_setting(statement: Statement) -> list[Evidence]:
    text = statement.text
    if is_refusal(statement) or text.lower().startswith("no "):
        return [Evidence(NEWLY_DIAGNOSED, True)] if _REFUSED_RECURRENCE.search(text) else []
    if statement.is_exclusion:
        return []

    evidence = []
    for mention in _MENTION.finditer(text):
        before, after = text[: mention.start()], text[mention.end() :]
        value = NEWLY_DIAGNOSED if mention["new"] else RECURRENT
        if statement.is_title:
            is_optional = _OTHER_DISEASE_BEFORE.search(before) or _NEGATING_PREFIX.search(before)
            evidence.append(Evidence(value, is_required=not is_optional))
        elif not _NEGATION_BEFORE.search(before) and not _TREATMENT_BEFORE.search(before):
            is_required = not (is_conditional(before, after) or _ALTERNATIVE_BEFORE.search(before))
            evidence.append(Evidence(value, is_required))
    if evidence and _EITHER_SETTING.search(text):
        return [Evidence(NEWLY_DIAGNOSED, False), Evidence(RECURRENT, False)]
    return evidence
