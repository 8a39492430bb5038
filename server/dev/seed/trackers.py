from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from linnet.records.trackers import BuiltInKind, TrackerContent, TrackerType
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

# built_in, name, type, low label, high label
_DEFAULT_TRACKERS = [
    (BuiltInKind.SEIZURE, "Seizures", TrackerType.COUNT, None, None),
    (BuiltInKind.SYMPTOM, "Symptoms", TrackerType.SCALE, "None", "Very bad"),
    (BuiltInKind.MOOD, "Mood", TrackerType.SCALE, "Very low", "Very good"),
]


def seed_trackers(session: Session, accounts: SeedAccounts) -> None:
    trackers = {
        derive_id(accounts.patient_id, "tracker", built_in): TrackerContent(
            name=name,
            type=tracker_type,
            unit=None,
            choices=None,
            built_in=built_in,
            reminder_time=None,
            archived=False,
            higher_is_better=built_in is BuiltInKind.MOOD,
            low_label=low_label,
            high_label=high_label,
        )
        for built_in, name, tracker_type, low_label, high_label in _DEFAULT_TRACKERS
    }
    save_records(session, accounts.patient_id, trackers)
