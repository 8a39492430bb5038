from sqlalchemy.orm import Session

from dev.seed.accounts import SeedAccounts
from dev.seed.dates import get_date
from linnet.records.medications import MedicationContent, MedicationPhase
from linnet.sync.rows import derive_id
from linnet.sync.server_writes import save_records

# name, dose, schedule, start offset in days, instructions
_MEDICATIONS = [
    ("Levetiracetam", "500 mg", ["08:00", "20:00"], -155, None),
    ("Dexamethasone", "2 mg", ["09:30"], -20, "With food"),
]


def seed_medications(session: Session, accounts: SeedAccounts) -> None:
    medications = {
        derive_id(accounts.patient_id, "seed", name): MedicationContent(
            name=name,
            phases=[
                MedicationPhase(
                    dose=dose,
                    schedule=schedule,
                    start_date=get_date(start_offset),
                    end_date=None,
                    weekdays=None,
                )
            ],
            as_needed=False,
            instructions=instructions,
            active=True,
        )
        for name, dose, schedule, start_offset, instructions in _MEDICATIONS
    }
    save_records(session, accounts.patient_id, medications)
