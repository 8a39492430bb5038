from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.entries import APPETITE_CHOICES, seed_entries
from dev.seed.wearable_samples import seed_wearable_samples
from linnet.records.trackers import BuiltInKind, TrackerContent, TrackerType
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records


def seed_trackers(session: Session, accounts: SeedAccounts) -> None:
    trackers = {
        derive_id(accounts.patient_id, "tracker", key): tracker
        for key, tracker in _build_trackers().items()
    }
    save_records(session, accounts.patient_id, trackers)
    seed_entries(session, accounts)
    seed_wearable_samples(session, accounts)


def _build_trackers() -> dict[str, TrackerContent]:
    """The keys of built-in trackers are those from which the app derives their ids."""
    return {
        "seizure": _build_tracker(
            "Seizures", TrackerType.COUNT, built_in=BuiltInKind.SEIZURE, higher_is_better=False
        ),
        "mood": _build_tracker(
            "Mood",
            TrackerType.SCALE,
            built_in=BuiltInKind.MOOD,
            higher_is_better=True,
            low_label="Very low",
            high_label="Very good",
            reminder_time="19:30",
        ),
        "symptom": _build_symptom_tracker("Symptoms", low_label="None"),
        "headache": _build_symptom_tracker("Headache"),
        "fatigue": _build_symptom_tracker("Fatigue"),
        "nausea": _build_symptom_tracker("Nausea", archived=True),
        "appetite": _build_tracker("Appetite", TrackerType.CHOICE, choices=APPETITE_CHOICES),
        "naps": _build_tracker("Naps", TrackerType.COUNT),
        "walk": _build_tracker("Daily walk", TrackerType.BOOLEAN, higher_is_better=True),
        "weight": _build_tracker("Weight", TrackerType.NUMBER, unit="kg"),
    }


def _build_symptom_tracker(
    name: str, *, low_label: str = "No problem", archived: bool = False
) -> TrackerContent:
    return _build_tracker(
        name,
        TrackerType.SCALE,
        built_in=BuiltInKind.SYMPTOM,
        higher_is_better=False,
        low_label=low_label,
        high_label="Very bad",
        archived=archived,
    )


def _build_tracker(name: str, tracker_type: TrackerType, **fields: object) -> TrackerContent:
    defaults = {"name": name, "type": tracker_type, "built_in": BuiltInKind.NONE, "archived": False}
    return TrackerContent.model_validate(
        dict.fromkeys(TrackerContent.model_fields) | defaults | fields
    )
