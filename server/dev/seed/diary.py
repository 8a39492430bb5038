from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import get_date, get_instant
from linnet.records.appointments import AppointmentContent, AppointmentStatus
from linnet.records.base import ParentType
from linnet.records.questions import QuestionContent
from linnet.records.treatments import TreatmentContent, TreatmentKind
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

_CLINIC = "Neuro-oncology clinic"

# kind, title, start and end offsets in days, notes
_TREATMENTS = [
    (TreatmentKind.SURGERY, "Craniotomy", -145, -145, "Most of the tumour was removed."),
    (TreatmentKind.RADIOTHERAPY, "Radiotherapy, 30 sessions", -117, -77, "Tired from week 4."),
    (TreatmentKind.CHEMOTHERAPY, "Temozolomide cycles", -53, None, "Six cycles are planned."),
]

# title, day offset, time, location, clinician, notes
_APPOINTMENTS = [
    ("Surgery follow-up", -131, "11:00", "Neurosurgery", "Surgeon", "The wound is healing well."),
    ("Mask fitting", -124, "09:15", "Radiotherapy unit", None, None),
    ("Oncology review", -38, "14:00", _CLINIC, "Oncologist", "Bloods are fine for cycle 2."),
    ("Speech therapy", -30, "10:00", "Therapy centre", "Speech therapist", None),
    ("Epilepsy nurse", -24, "15:30", _CLINIC, "Epilepsy nurse", "Keep a note of each seizure."),
    ("MRI scan", -10, "08:30", "Imaging, ground floor", None, None),
    ("MRI results", 4, "10:30", _CLINIC, "Oncologist", "Bring the list of medications."),
    ("Blood test", 13, "08:45", "GP surgery", None, "Before the next cycle."),
]

# text, appointment title, medication name, answer
_QUESTIONS = [
    ("Can I lower the steroids?", "MRI results", "Dexamethasone", None),
    ("What does the scan show compared with last time?", "MRI results", None, None),
    ("Is it safe to fly in the spring?", "Oncology review", None, "Yes. Take a letter with you."),
    ("Who can I talk to about going back to work?", None, None, None),
]


def seed_diary(session: Session, accounts: SeedAccounts) -> None:
    patient_id = accounts.patient_id
    save_records(session, patient_id, _build_treatments(patient_id))
    save_records(session, patient_id, _build_appointments(patient_id))
    save_records(session, patient_id, _build_questions(patient_id))


def _build_treatments(patient_id: UUID) -> dict[UUID, TreatmentContent]:
    return {
        derive_id(patient_id, "seed", title): TreatmentContent(
            kind=kind,
            title=title,
            start_date=get_date(start_offset),
            end_date=get_date(end_offset) if end_offset else None,
            notes=notes,
        )
        for kind, title, start_offset, end_offset, notes in _TREATMENTS
    }


def _build_appointments(patient_id: UUID) -> dict[UUID, AppointmentContent]:
    return {
        derive_id(patient_id, "seed", title): AppointmentContent(
            title=title,
            starts_at=get_instant(day_offset, clock_time),
            location=location,
            clinician=clinician,
            notes=notes,
            status=AppointmentStatus.UPCOMING if day_offset > 0 else AppointmentStatus.DONE,
        )
        for title, day_offset, clock_time, location, clinician, notes in _APPOINTMENTS
    }


def _build_questions(patient_id: UUID) -> dict[UUID, QuestionContent]:
    return {
        uuid4(): QuestionContent(
            text=text,
            answered=answer is not None,
            answer=answer,
            appointment_id=derive_id(patient_id, "seed", appointment) if appointment else None,
            parent_type=ParentType.MEDICATION if medication else None,
            parent_id=derive_id(patient_id, "seed", medication) if medication else None,
            trial_id=None,
            sort_order=index,
        )
        for index, (text, appointment, medication, answer) in enumerate(_QUESTIONS)
    }
