from collections.abc import Iterator
from random import Random
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import get_instant
from dev.seed.severity import SEVERITY_BY_DAY_OFFSET
from linnet.records.entries import EntryContent, SeizureType
from linnet.records.trackers import TrackerType
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

APPETITE_CHOICES = ["Good", "Fair", "Poor", "None"]

_UNLOGGED_DAY_OFFSETS = {-121, -108, -107, -93, -75, -68, -58, -41, -40, -39, -33, -17, -16, -5}
_LAST_NAUSEA_DAY_OFFSET = -70

_NOTES = {
    ("headache", -78): "Worse when I bend down.",
    ("headache", -22): "Woke me at 5. Rang the nurses.",
    ("fatigue", -21): "Stayed on the sofa most of the day.",
    ("mood", -23): "Fed up with the tablets.",
    ("mood", -11): "Lunch with the family. Felt like myself.",
    ("mood", -2): "The scan results are on my mind.",
}

# day offset, time, seconds, type, whether the carer witnessed and logged it, note
_SEIZURES = [
    (-119, "07:40", 45, SeizureType.FOCAL_AWARE, False, None),
    (-98, "21:15", 60, SeizureType.UNKNOWN, False, "An odd smell, then I lost my words."),
    (-79, "18:05", 150, SeizureType.TONIC_CLONIC, True, "Slept for an hour afterwards."),
    (-51, "10:20", 30, SeizureType.FOCAL_AWARE, False, None),
    (-23, "08:10", 40, SeizureType.FOCAL_AWARE, False, "Twitching in my right hand."),
    (-21, "06:55", 35, SeizureType.FOCAL_AWARE, False, None),
    (-21, "17:30", 95, SeizureType.FOCAL_IMPAIRED_AWARENESS, True, "Staring, and did not answer."),
    (-6, "14:45", 25, SeizureType.FOCAL_AWARE, False, None),
]


def seed_entries(session: Session, accounts: SeedAccounts) -> None:
    patient_id = accounts.patient_id
    save_records(session, patient_id, {uuid4(): row for row in _build_daily_entries(patient_id)})
    for day_offset, clock_time, seconds, seizure_type, is_witnessed, note in _SEIZURES:
        seizure = _build_entry(
            tracker_id=derive_id(patient_id, "tracker", "seizure"),
            recorded_at=get_instant(day_offset, clock_time),
            value_type=TrackerType.COUNT,
            value=1,
            seizure_duration_sec=seconds,
            seizure_type=seizure_type,
            witnessed=is_witnessed,
            rescue_medication_given=False,
            note=note,
        )
        author_id = accounts.carer_id if is_witnessed else patient_id
        save_records(session, patient_id, {uuid4(): seizure}, author_id)


def _build_daily_entries(patient_id: UUID) -> Iterator[EntryContent]:
    random = Random(0)
    for day_offset in SEVERITY_BY_DAY_OFFSET:
        if day_offset in _UNLOGGED_DAY_OFFSETS:
            continue
        recorded_at = get_instant(day_offset, f"19:{random.randrange(30, 60)}")
        for key, value_type, answer in _build_answers(random, day_offset):
            is_choice = value_type is TrackerType.CHOICE
            yield _build_entry(
                tracker_id=derive_id(patient_id, "tracker", key),
                recorded_at=recorded_at,
                value_type=value_type,
                value=None if is_choice else answer,
                choice=answer if is_choice else None,
                note=_NOTES.get((key, day_offset)),
            )


def _build_answers(random: Random, day_offset: int) -> Iterator[tuple[str, TrackerType, object]]:
    """Yield the tracker's key, its type and the answer for each entry of one day."""
    severity = SEVERITY_BY_DAY_OFFSET[day_offset]

    def sample_integer(mean: float, maximum: int = 10) -> int:
        return min(max(round(random.gauss(mean, 0.5)), 0), maximum)

    yield "mood", TrackerType.SCALE, sample_integer(9 - 7 * severity)
    yield "symptom", TrackerType.SCALE, sample_integer(1 + 7 * severity)
    yield "headache", TrackerType.SCALE, sample_integer(9 * severity)
    yield "fatigue", TrackerType.SCALE, sample_integer(2 + 8 * severity)
    yield "naps", TrackerType.COUNT, sample_integer(3.5 * severity)
    yield "walk", TrackerType.BOOLEAN, int(random.gauss(severity, 0.1) < 0.47)
    appetite_index = sample_integer(3 * severity - 0.4, maximum=len(APPETITE_CHOICES) - 1)
    yield "appetite", TrackerType.CHOICE, APPETITE_CHOICES[appetite_index]
    if day_offset % 3 == 0:
        yield "weight", TrackerType.NUMBER, round(random.gauss(75.5 - 2 * severity, 0.2), 1)
    if day_offset <= _LAST_NAUSEA_DAY_OFFSET:
        yield "nausea", TrackerType.SCALE, sample_integer(6 * severity)


def _build_entry(**fields: object) -> EntryContent:
    return EntryContent.model_validate(dict.fromkeys(EntryContent.model_fields) | fields)
