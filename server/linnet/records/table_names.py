from enum import StrEnum


class TableName(StrEnum):
    """The synced tables, parents before their children."""

    PROFILES = "profiles"
    CONDITIONS = "conditions"
    TREATMENTS = "treatments"
    APPOINTMENTS = "appointments"
    MEDICATIONS = "medications"
    DOSE_LOGS = "doseLogs"
    TRACKERS = "trackers"
    ENTRIES = "entries"
    WEARABLE_SAMPLES = "wearableSamples"
    SAVED_TRIALS = "savedTrials"
    BENEFIT_ANSWERS = "benefitAnswers"
    QUESTIONS = "questions"
    ATTACHMENTS = "attachments"
    CONFLICT_COPIES = "conflictCopies"
