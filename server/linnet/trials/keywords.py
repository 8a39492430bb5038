from dataclasses import dataclass

from linnet.tumours.normalisation import normalise_medical_text
from linnet.tumours.recognition import (
    correct_tumour_word,
    get_patient_vocabulary,
    list_broader_families,
)

_FILLER_WORDS = {
    *("clinical", "trial", "trials", "study", "studies"),
    *("a", "an", "and", "for", "in", "my", "of", "on", "or", "s", "to", "with"),
}
# Parts of a written diagnosis, such as "grade 4 glioblastoma, left frontal lobe", that trial
# records seldom repeat. Requiring them would hide trials for that tumour.
_DIAGNOSIS_WORDS = {
    *("who", "grade", "stage", "1", "2", "3", "4", "brain", "tumor", "cancer", "type", "nos"),
    *("benign", "malignant", "not", "otherwise", "specified", "idh", "wild", "wildtype"),
    *("left", "right", "frontal", "temporal", "parietal", "occipital", "lobe"),
}


@dataclass(frozen=True)
class ParsedKeyword:
    families: list[str]
    # The words that name no tumour. A trial must contain all of them.
    words: list[str]


def parse_keyword(keyword: str) -> ParsedKeyword:
    text = " ".join(map(correct_tumour_word, normalise_medical_text(keyword).split()))
    vocabulary = get_patient_vocabulary()
    families = vocabulary.find_families(text)
    ignored_words = _FILLER_WORDS | _DIAGNOSIS_WORDS if families else _FILLER_WORDS
    return ParsedKeyword(
        families=sorted(families - list_broader_families(families)),
        words=[word for word in vocabulary.remove_terms(text).split() if word not in ignored_words],
    )
