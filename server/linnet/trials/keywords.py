import re
from dataclasses import dataclass

from linnet.tumours.normalisation import normalise_medical_text
from linnet.tumours.recognition import (
    correct_tumour_word,
    get_patient_vocabulary,
    list_broader_families,
)

_FILLER_WORDS = {"clinical", "trial", "trials", "study", "studies"}
# Parts of a written diagnosis, such as "grade 4 glioblastoma, left frontal lobe", that trial
# records seldom repeat. Requiring them would hide trials for that tumour.
_DIAGNOSIS_WORDS = {
    *("who", "grade", "stage", "1", "2", "3", "4", "brain", "tumor", "cancer", "type", "nos"),
    *("benign", "malignant", "otherwise", "specified", "unspecified", "idh", "wild", "wildtype"),
    *("left", "right", "frontal", "temporal", "parietal", "occipital", "lobe"),
}
_RECURRENCE_PHRASE = re.compile(r"\b(?:(?:come|came|grown|grew) back|returned|regrowth)\b")
# Any word of a group also finds the others.
_SYNONYM_GROUPS = [
    ("recurrent", "recurrence", "relapsed", "relapse"),
    ("radiotherapy", "radiation", "irradiation"),
    ("chemotherapy", "chemo"),
    ("surgery", "operation", "resection", "craniotomy"),
    ("temozolomide", "temozolamide", "temodal", "temodar", "tmz"),
    ("bevacizumab", "avastin"),
    ("lomustine", "ccnu"),
    ("vorasidenib", "voranigo"),
    ("optune", "ttfields", "ttf", "novottf"),
    ("cannabis", "cannabinoid", "cannabidiol", "cbd", "sativex", "nabiximols"),
    ("ketogenic", "keto"),
    ("seizure", "seizures", "epilepsy", "fits"),
    ("fatigue", "tiredness"),
    ("pediatric", "children", "child", "childhood"),
]
_SYNONYMS_BY_WORD = {word: group for group in _SYNONYM_GROUPS for word in group}


@dataclass(frozen=True)
class ParsedKeyword:
    families: list[str]
    # The words that name no tumour. A trial must contain all of them.
    words: list[str]


def list_synonyms(word: str) -> list[str]:
    return [synonym for synonym in _SYNONYMS_BY_WORD.get(word, ()) if synonym != word]


def parse_keyword(keyword: str) -> ParsedKeyword:
    words = _RECURRENCE_PHRASE.sub("recurrent", normalise_medical_text(keyword)).split()
    text = " ".join(map(correct_tumour_word, words))
    vocabulary = get_patient_vocabulary()
    families = vocabulary.find_families(text)
    ignored_words = _FILLER_WORDS | _DIAGNOSIS_WORDS if families else _FILLER_WORDS
    return ParsedKeyword(
        families=sorted(families - list_broader_families(families)),
        words=[word for word in vocabulary.remove_terms(text).split() if word not in ignored_words],
    )
