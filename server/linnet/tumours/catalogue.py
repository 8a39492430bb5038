from functools import cache
from pathlib import Path

import yaml
from pydantic import BaseModel, TypeAdapter


class TumourType(BaseModel, frozen=True, extra="forbid"):
    """A diagnosis that a patient can choose. Profile.tumour_type holds its name."""

    name: str
    # The default ICD-10-CM code. The classification names a tumour's site, not its type.
    code: str
    family: str
    synonyms: tuple[str, ...] = ()


class TumourFamily(BaseModel, frozen=True, extra="forbid"):
    """A group of tumours that trials recruit by. families.yaml describes the fields."""

    terms: tuple[str, ...] = ()
    abbreviations: tuple[str, ...] = ()
    broader: tuple[str, ...] = ()
    is_generic: bool = False


@cache
def list_tumour_types() -> tuple[TumourType, ...]:
    """Return every type, with the general form of each tumour before its subtypes."""
    return TypeAdapter(tuple[TumourType, ...]).validate_python(_load_data_file("types.yaml"))


@cache
def get_families_by_name() -> dict[str, TumourFamily]:
    return TypeAdapter(dict[str, TumourFamily]).validate_python(_load_data_file("families.yaml"))


def _load_data_file(file_name: str) -> object:
    return yaml.safe_load(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))
