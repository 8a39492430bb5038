"""The rule for trials that say they are for a newly diagnosed or a recurrent tumour."""

from linnet.trials.eligibility.evidence import Evidence, is_conditional, is_negated, is_refusal
from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

NEWLY_DIAGNOSED = "newly_diagnosed"
RECURRENT = "recurrent"

_DISEASE = (
    r"(?:\w+omas?|tumou?rs?|disease|cancers?|neoplasms?|malignanc\w+|metastas[ei]s|leuka?emia"
    r"|GBM?|[HL]GG|DIPG|DMG|PCNSL|N?SCLC)\b"
)
_RECURRENT_ADJECTIVE = r"(?:recurrent|relapsed|relapsing|progressive)"
_RECURRENCE = r"(?:recurrence|relapse|progression)"
_RECURRENCE_WORD = rf"(?:{_RECURRENT_ADJECTIVE}|{_RECURRENCE}|refractory)"
_OTHER_SETTING = (
    r"(?:new(?:ly \w+)?|primary|initial(?: diagnosis)?|de novo|untreated|na[iï]ve|residual"
    r"|metasta\w+|advanced|unresectable|inoperable|persistent|stable|high risk|stage \w+"
    r"|symptomatic|active)"
)
_OR = r"(?:,? (?:and/or|or) |\s?/\s?)"

_MENTION_PATTERNS = {
    NEWLY_DIAGNOSED: compile_pattern(
        r"\b(?:newly|new|recently) (?:\w+ )?diagnos(?:ed|[ei]s)",
        r"\bnewly (?:\w+ )?(?:confirmed|proven|identified|discovered)",
        rf"\b(?:previously untreated|treatment na[iï]ve)(?=,? (?:\S+ ){{0,6}}?{_DISEASE})",
    ),
    RECURRENT: compile_pattern(
        # "Recurrent grade 4 glioma", but not "recurrent infections"
        rf"\b{_RECURRENT_ADJECTIVE}(?=\W+(?:\S+ ){{0,9}}?\(?{_DISEASE})",
        rf"\b{_RECURRENT_ADJECTIVE}(?=\W+(?:or |and )?(?:refractory|{_RECURRENT_ADJECTIVE}))",
        rf"\b{_RECURRENT_ADJECTIVE}(?= (?:after|following|patient|participant|subject|setting))",
        rf"\b(?:is|be) {_RECURRENT_ADJECTIVE}",
        r"\b(?:has|have|that|which|who) (?:recurred|relapsed|progressed)",
        rf"\b(?:first|second|third|1st|2nd) (?:tumou?r |disease )?{_RECURRENCE}",
        rf"\bevidence (?:of|for) (?:\w+ ){{0,3}}?{_RECURRENCE}",
        rf"\b(?:confirmed|documented|unequivocal|proven) (?:\w+ ){{0,3}}?{_RECURRENCE}",
        r"\bradio(?:graphic|logical|logic) (?:\w+ )?(?:recurrence|relapse)",
        r"\b(?:recurrence|relapse)(?: or progression)? (?:after|following)",
        r"\bprogression (?:after|following) (?:\w+ )?(?:standard|radi|first line|chemoradi)",
        rf"\brecurrence of (?:\S+ ){{0,4}}?{_DISEASE}",
    ),
}
_EITHER_SETTING = compile_pattern(
    # "Residual or recurrent", "advanced, relapsed or refractory"
    rf"\b{_OTHER_SETTING}(?: {_DISEASE})?(?:{_OR}(?:\w+ )?|, (?=\w+,? or )){_RECURRENCE_WORD}",
    # "Recurrent or residual", "recurrent, residual or…"
    rf"{_RECURRENCE_WORD}(?: {_DISEASE})?{_OR}(?:\w+ )?{_OTHER_SETTING}\b",
    rf"{_RECURRENCE_WORD}(?: {_DISEASE})?, {_OTHER_SETTING},? or\b",
    # "Newly diagnosed and recurrent", "newly diagnosed or previously treated"
    rf"(?:diagnosed(?:{_OR}|,? and |, )|primary and ){_RECURRENCE_WORD}",
    rf"diagnosed{_OR}(?:previously|known|existing|stable|(?:pre)?treated)",
    # "Untreated metastases, or lesions that are progressing"
    r"(?:ly diagnosed|first \w+ diagnosis|untreated|presentation|de novo)\b.*\bor\b"
    r".*\b(?:progress(?:ing|ive|ed)|relaps|recurrent)",
    r"\bor (?:a )?first diagnosis",
    r"\beither:? \(?[a1i]\)",
    # "Recurrent glioma or brain metastases"
    r"recurrent\b.{0,60}\b(?:or|and) (?:(?!recur|progress|no)\w+ ){0,2}metasta",
    # "Relapsed, or with no standard treatment"
    r"\bor\b[^.]{0,40}\bno (?:\w+ ){0,2}(?:standard|effective|curative|available|approved)",
)
_HISTORY_BEFORE = compile_pattern(
    # "Prior treatment for newly diagnosed glioblastoma"
    r"\b(?:prior|previous|initial|received|completed|undergone|had)\b"
    r".*\b(?:for|of|as|in|when) (?:\w+ )?$",
    r"(?:surgery|resection|debulking|regimens?) (?:for|of) (?:\w+ )?$",
)
_ALTERNATIVE_BEFORE = compile_pattern(
    # "Pancreatic cancer, or recurrent glioblastoma", but not "refractory or recurrent"
    r"^(?!.*(?:recur|relaps|progress|refractory|resistant|first|newly|untreated))"
    r".*\bor (?:(?:with|an?|suspected) )*$",
    # RECIST measures tumours outside the brain, so what follows is for some participants.
    r"\bRECIST.{0,10}\bor\b",
)
_TITLE_OPTION_BEFORE = compile_pattern(
    # "Solid tumours or newly diagnosed glioblastoma"
    rf"{_DISEASE}(?:\s\(\w+\))?,? (?:or|and)(?: with| in)? $",
    # "A vaccine to prevent recurrence of glioma"
    r"\b(?:prevent|detect|identif|differentiat)\w* (?:(?!in\b|with\b)\S+ ){0,4}$",
    r"\bnon $",
)
# A whole criterion such as "Patients with secondary or recurrent glioblastoma". A longer one
# usually refuses only some recurrences.
_BARE_RECURRENCE = compile_pattern(
    r"^(?:(?:patients?|participants?|subjects?|the|with|who|ha(?:s|ve)|must|any|known|an?|no|not"
    r"|evidence|presence|diagnosis|referred|for|treatment|of) )*(?:\w+(?:,| or) )*"
    r"(?:recurrent|relapsed)\b(?:,? (?:or )?\w+){0,5}? (?:\w*gli\w+oma|GBM|disease|brain tumou?r)s?"
    r"(?: multiforme)?(?:\W*$|,| or | (?:are|is) |\s\()"
)


def read_disease_setting(statement: Statement) -> list[Evidence]:
    text = statement.text
    if is_refusal(statement) or text.lower().startswith("no "):
        refuses_recurrence = _BARE_RECURRENCE.search(text)
        return [Evidence(NEWLY_DIAGNOSED, is_required=True)] if refuses_recurrence else []
    if statement.is_exclusion:
        return []

    evidence = []
    for value, pattern in _MENTION_PATTERNS.items():
        for mention in pattern.finditer(text):
            before, after = text[: mention.start()], text[mention.end() :]
            if statement.is_title:
                is_optional = bool(_TITLE_OPTION_BEFORE.search(before))
            elif is_negated(before) or _HISTORY_BEFORE.search(before):
                continue
            else:
                has_alternative = bool(_ALTERNATIVE_BEFORE.search(before))
                is_optional = has_alternative or is_conditional(before, after)
            evidence.append(Evidence(value, is_required=not is_optional))
    if evidence and _EITHER_SETTING.search(text):
        return [Evidence(value, is_required=False) for value in _MENTION_PATTERNS]
    return evidence
