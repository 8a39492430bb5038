"""Decides which tumour families a trial is for."""

import re

from linnet.trials.importing.registry import Protocol
from linnet.tumours.catalogue import get_families_by_name
from linnet.tumours.normalisation import normalise_medical_text
from linnet.tumours.recognition import ROOT_FAMILY, get_registry_vocabulary, list_broader_families

# "GBM" also stands for a membrane in the kidney, and for gay and bisexual men.
_ONCOLOGY_CONTEXT = re.compile(
    r"\b(?:gli[ao]|astrocyt|brain|temozolomide|radiotherapy|solid tumou?r)", re.IGNORECASE
)


def classify_trial(protocol: Protocol) -> set[str]:
    titles = protocol.identification_module.titles
    topics = [*titles, *protocol.conditions_module.conditions, *protocol.conditions_module.keywords]
    summary = protocol.description_module.brief_summary
    vocabulary = get_registry_vocabulary(
        include_abbreviations=any(map(_ONCOLOGY_CONTEXT.search, [*topics, summary]))
    )

    def find_families(texts: list[str]) -> set[str]:
        families = vocabulary.find_families(";".join(map(normalise_medical_text, texts)))
        return _remove_categories(families)

    # A generic family that a title names on its own is meant, whatever else the record lists.
    families = find_families(topics) | find_families(titles)
    return families | find_families([summary]) if families <= {ROOT_FAMILY} else families


def find_title_families(title: str) -> set[str]:
    vocabulary = get_registry_vocabulary(include_abbreviations=True)
    return _remove_categories(vocabulary.find_families(normalise_medical_text(title)))


def _remove_categories(families: set[str]) -> set[str]:
    """A trial that lists "brain tumour" beside "glioblastoma" is not for every brain tumour."""
    return families - {
        name for name in list_broader_families(families) if get_families_by_name()[name].is_generic
    }
