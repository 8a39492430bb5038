from enum import StrEnum


class Area(StrEnum):
    """A unit of sharing."""

    TREATMENTS = "treatments"
    APPOINTMENTS = "appointments"
    MEDICATIONS = "medications"
    QUESTIONS = "questions"
    CONDITIONS = "conditions"
    SYMPTOMS = "symptoms"
    SEIZURES = "seizures"
    MOOD = "mood"
    CUSTOM_TRACKERS = "customTrackers"
    WEARABLES = "wearables"


TRACKER_AREAS = frozenset({Area.SYMPTOMS, Area.SEIZURES, Area.MOOD, Area.CUSTOM_TRACKERS})
