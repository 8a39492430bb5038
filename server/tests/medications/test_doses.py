import json
from dataclasses import asdict
from datetime import UTC, date, datetime
from pathlib import Path
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from pydantic import ValidationError
from pydantic.alias_generators import to_camel

from linnet.clock import to_epoch_milliseconds
from linnet.medications.doses import count_doses, list_scheduled_doses
from linnet.records.dose_logs import DoseLog, DoseStatus
from linnet.records.medications import Medication, MedicationContent, MedicationPhase

# src/medications/doses.test.ts checks the app against the same file.
CASES = json.loads(Path(__file__).with_name("dose_cases.json").read_text())
LONDON = ZoneInfo("Europe/London")
PHASE = {
    "dose": "500 mg",
    "schedule": ["08:00"],
    "startDate": "0001-01-01",
    "endDate": None,
    "weekdays": None,
}

parametrize_cases = pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])


def parse_instant(text):
    return to_epoch_milliseconds(datetime.fromisoformat(text))


def build_medication(case):
    return Medication(
        id=uuid4(),
        phases=[PHASE | phase for phase in case["phases"]],
        as_needed=case.get("asNeeded", False),
        active="stoppedAt" not in case,
        stopped_at=parse_instant(case["stoppedAt"]) if "stoppedAt" in case else None,
        untracked_doses=case.get("untrackedDoses"),
        created_at=parse_instant(case["createdAt"]) if "createdAt" in case else 0,
    )


@parametrize_cases
def test_counts_match_the_shared_case(case):
    medication = build_medication(case)
    logs = [
        DoseLog(
            medication_id=medication.id,
            scheduled_date=date.fromisoformat(log["date"]),
            scheduled_time=log["time"],
            status=DoseStatus(log["status"]),
        )
        for log in case["logs"]
    ]
    dates = map(date.fromisoformat, case["range"])

    counts = count_doses(medication, logs, *dates, LONDON, datetime.fromisoformat(case["now"]))

    assert {to_camel(name): count for name, count in asdict(counts).items()} == case["counts"]


@parametrize_cases
def test_last_dose_matches_the_shared_case(case):
    dates = map(date.fromisoformat, case["range"])

    doses = list_scheduled_doses(build_medication(case), *dates, LONDON)

    expected = [(parse_instant(dose["at"]), dose["dose"]) for dose in case["lastDoses"]]
    assert [(dose.scheduled_at, dose.dose) for dose in doses[-len(expected) :]] == expected


@pytest.mark.parametrize("day", [date.min, date.max])
def test_extreme_dates_do_not_overflow(day):
    medication = build_medication({"phases": [PHASE]})

    counts = count_doses(medication, [], day, day, ZoneInfo("Pacific/Auckland"), datetime.now(UTC))

    assert counts.scheduled == 1


def test_overlapping_phases_are_invalid():
    phases = [PHASE | {"endDate": "2027-03-20"}, PHASE | {"startDate": "2027-03-20"}]

    with pytest.raises(ValidationError, match="after the previous endDate"):
        MedicationContent(
            name="Dexamethasone", phases=phases, as_needed=False, instructions=None, active=True
        )


def test_duplicate_times_are_invalid():
    with pytest.raises(ValidationError, match="without duplicates"):
        MedicationPhase.model_validate(PHASE | {"schedule": ["08:00", "08:00"]})
