"""The rule that reads "no prior radiotherapy or chemotherapy" as newly diagnosed."""

from linnet.trials.eligibility.disease_setting import NEWLY_DIAGNOSED, RECURRENT
from linnet.trials.eligibility.evidence import Evidence, is_negated, is_refusal
from linnet.trials.eligibility.patterns import compile_pattern
from linnet.trials.eligibility.statements import Statement

_FAST_GROWING_TUMOUR = compile_pattern(
    r"glioblastoma|\bGBM|(?:high grade|malignant|pontine) glioma"
)
_EARLIER_TREATMENT = compile_pattern(
    r"\b(?:prior(?! to)|previous(?:ly)?|history of) (?:\w+,? ){0,4}?"
    r"(?:radi(?:o\W?therapy|ation)|irradiation|RT\b|chemo\w*|temozolomide"
    r"|(?:treatment|therapy) (?:for|of) (?:\w+ )?(?:gli|GBM|brain tumo))"
)
# Each of these refuses only some earlier treatment.
_LIMITATION = compile_pattern(
    r"\b(?:day|week|month|year|within|more than)",
    r"\b(?:toxicit|recover|intoleran|hypersensitiv|allerg|requir|preclud)",
    r"\b(?:interstitial|stereotactic|overlap|dose limiting|full course)",
    r"\bother than (?:\w+ )?(?:standard|temoz)",
)


def is_treated_at_diagnosis(title: str) -> bool:
    """The rule holds only for such a tumour. A slow one can be watched for years."""
    return bool(_FAST_GROWING_TUMOUR.search(title))


def read_untreated_tumour(statement: Statement) -> list[Evidence]:
    mention = _EARLIER_TREATMENT.search(statement.text)
    if not mention or _LIMITATION.search(f"{statement.parent_text} {statement.text}"):
        return []
    if is_refusal(statement) != is_negated(statement.text[: mention.start()]):
        return [Evidence(NEWLY_DIAGNOSED, is_required=True)]
    return [Evidence(RECURRENT, is_required=False)]
