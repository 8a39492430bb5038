"""Reads the bundled data that the catalogue is built from."""

import csv
from pathlib import Path
from typing import NamedTuple

from linnet.conditions.normalisation import split_words

DATA_DIRECTORY = Path(__file__).with_name("data")


class OfficialEntry(NamedTuple):
    code: str
    title: str
    # The title and inclusion terms. Empty for a code that only adds a seventh character, such as
    # "subsequent encounter", to its parent: those are found by code alone.
    names: list[str]


class EverydayEntry(NamedTuple):
    code: str
    label: str
    synonyms: list[str]
    is_common: bool


class Substitution(NamedTuple):
    """Both fields are normalised words, separated by spaces."""

    substitute: str
    phrase: str


def read_official_entries() -> list[OfficialEntry]:
    # Imported here because the import parses 10 MB of XML, which only loading needs.
    import simple_icd_10_cm as icd

    entries = []
    for code in filter(icd.is_category_or_subcategory, dict.fromkeys(icd.get_all_codes())):
        title = icd.get_description(code)
        names = []
        if not icd.is_extended_subcategory(code):
            names = [title, *icd.get_inclusion_term(code), *icd.get_includes(code)]
        entries.append(OfficialEntry(code, title, names))
    return entries


def read_everyday_entries() -> list[EverydayEntry]:
    return [
        EverydayEntry(
            code=row["code"],
            label=row["label"],
            synonyms=row["synonyms"].split(";") if row["synonyms"] else [],
            is_common=row["frequency"] == "common",
        )
        for row in csv.DictReader(_read_data_lines("synonyms.tsv"), delimiter="\t")
    ]


def read_substitutions() -> list[Substitution]:
    return [
        Substitution(
            substitute=" ".join(split_words(row["substitute"])),
            phrase=" ".join(split_words(row["phrase"])),
        )
        for file_name in ("abbreviations.tsv", "lay_phrases.tsv")
        for row in csv.DictReader(_read_data_lines(file_name), delimiter="\t")
    ]


def read_minor_words() -> set[str]:
    return set(split_words(" ".join(_read_data_lines("minor_words.txt"))))


def read_canonical_words() -> dict[str, str]:
    """Map each word in equivalent_words.txt to the first word on its line."""
    groups = map(split_words, _read_data_lines("equivalent_words.txt"))
    return {word: group[0] for group in groups for word in group}


def _read_data_lines(file_name: str) -> list[str]:
    lines = (DATA_DIRECTORY / file_name).read_text(encoding="utf-8").splitlines()
    return [line for line in lines if line and not line.startswith("#")]
