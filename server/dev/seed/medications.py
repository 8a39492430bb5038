from random import Random
from uuid import UUID

from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import TIME_ZONE, get_date, get_instant
from linnet.clock import get_current_time, to_epoch_milliseconds
from linnet.medications.doses import list_scheduled_doses
from linnet.records.dose_logs import DoseLogContent, DoseStatus
from linnet.records.medications import (
    Medication,
    MedicationContent,
    MedicationCycle,
    MedicationPhase,
)
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

_MINUTE_MS = 60_000
# The patient began recording doses on this day.
_ENTERED_DAY_OFFSET = -56
_FIRST_CYCLE_DAY_OFFSET = -53
_UNRECORDED_FRACTION = 0.03

# name, dose, day offset, time
_AS_NEEDED_DOSES = [
    ("Ondansetron", "8 mg", -53, "21:00"),
    ("Ondansetron", "8 mg", -25, "21:05"),
    ("Ondansetron", "8 mg", -24, "20:55"),
    ("Ondansetron", "8 mg", -21, "21:10"),
]


def seed_medications(session: Session, accounts: SeedAccounts) -> None:
    patient_id = accounts.patient_id
    contents = {
        derive_id(patient_id, "seed", content.name): content for content in _build_regimen()
    }
    save_records(session, patient_id, contents)
    for medication_id in contents:
        medication = session.get_one(Medication, (patient_id, medication_id))
        medication.created_at = get_instant(_ENTERED_DAY_OFFSET, "00:00")
        save_records(session, patient_id, _build_scheduled_logs(medication))
    save_records(session, patient_id, _build_as_needed_logs(patient_id))


def _build_regimen() -> list[MedicationContent]:
    twice_daily = ["08:00", "20:00"]
    levetiracetam = [
        _build_phase("250 mg", twice_daily, -155, 14),
        _build_phase("500 mg", twice_daily, -141),
    ]
    dexamethasone = [
        _build_phase(dose, ["09:30"], -20 + 14 * index, 14)
        for index, dose in enumerate(["4 mg", "2 mg", "1 mg", "0.5 mg"])
    ]
    temozolomide = [_build_cycle(number) for number in range(1, 7)]
    co_trimoxazole = _build_phase("960 mg", ["08:00"], -117, 41)
    co_trimoxazole.weekdays = [1, 3, 5]
    return [
        MedicationContent(
            name=name,
            phases=phases,
            as_needed=not phases[0].schedule,
            instructions=instructions,
            active=True,
        )
        for name, phases, instructions in [
            ("Levetiracetam", levetiracetam, None),
            ("Dexamethasone", dexamethasone, "With food"),
            ("Temozolomide", temozolomide, "On an empty stomach"),
            ("Co-trimoxazole", [co_trimoxazole], None),
            ("Ondansetron", [_build_phase("8 mg", [], -117)], "For sickness"),
            ("Midazolam", [_build_phase("10 mg", [], -140)], "Follow my seizure plan"),
        ]
    ]


def _build_phase(
    dose: str, schedule: list[str], start_offset: int, day_count: int | None = None
) -> MedicationPhase:
    return MedicationPhase(
        dose=dose,
        schedule=schedule,
        start_date=get_date(start_offset),
        end_date=get_date(start_offset + day_count - 1) if day_count else None,
        weekdays=None,
    )


def _build_cycle(number: int) -> MedicationPhase:
    start_offset = _FIRST_CYCLE_DAY_OFFSET + 28 * (number - 1)
    phase = _build_phase("280 mg" if number == 1 else "360 mg", ["22:00"], start_offset, 5)
    phase.cycle = MedicationCycle(number=number, length_days=28, is_confirmed=start_offset <= 0)
    return phase


def _build_scheduled_logs(medication: Medication) -> dict[UUID, DoseLogContent]:
    random = Random(medication.name)
    # Leaves a dose that has just become due for the developer to record.
    recorded_until = to_epoch_milliseconds(get_current_time()) - 60 * _MINUTE_MS
    doses = list_scheduled_doses(medication, get_date(_ENTERED_DAY_OFFSET), get_date(0), TIME_ZONE)
    return {
        derive_id(
            medication.owner_id, medication.id, dose.scheduled_date, dose.scheduled_time
        ): DoseLogContent(
            medication_id=medication.id,
            scheduled_date=dose.scheduled_date,
            scheduled_time=dose.scheduled_time,
            taken_at=dose.scheduled_at + random.randint(-5, 25) * _MINUTE_MS,
            status=DoseStatus.TAKEN,
            dose=dose.dose,
        )
        for dose in doses
        if dose.scheduled_at < recorded_until and random.random() > _UNRECORDED_FRACTION
    }


def _build_as_needed_logs(patient_id: UUID) -> dict[UUID, DoseLogContent]:
    return {
        derive_id(patient_id, "seed", name, day_offset): DoseLogContent(
            medication_id=derive_id(patient_id, "seed", name),
            scheduled_date=get_date(day_offset),
            scheduled_time=None,
            taken_at=get_instant(day_offset, clock_time),
            status=DoseStatus.TAKEN,
            dose=dose,
        )
        for name, dose, day_offset, clock_time in _AS_NEEDED_DOSES
    }
