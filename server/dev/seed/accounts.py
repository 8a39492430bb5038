from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from dev.seed.dates import TIME_ZONE, get_date
from linnet.auth.accounts import get_or_create_account
from linnet.grants.models import CarerGrant, GrantStatus, Permission
from linnet.records.areas import Area
from linnet.records.profiles import NEW_PROFILE, Role
from linnet.sync.server_writes import save_records

PATIENT_EMAIL = "patient@example.com"
CARER_EMAIL = "carer@example.com"


@dataclass(frozen=True)
class SeedAccounts:
    patient_id: UUID
    carer_id: UUID


def seed_accounts(session: Session) -> SeedAccounts:
    patient_id = _create_account(
        session,
        PATIENT_EMAIL,
        display_name="Sam",
        diagnosis_text="Glioblastoma",
        diagnosis_code="C71.9",
        diagnosis_date=get_date(-152),
        tumour_type="Glioblastoma",
        birth_year=get_date(0).year - 58,
        care_team_name="Neuro-oncology nurses",
        care_team_phone="0113 496 0123",
        allergies="Penicillin (rash)",
        seizure_plan="Stay with me and time it. Put something soft under my head. "
        "If it lasts 5 minutes, give my rescue medication and call 999.",
    )
    carer_id = _create_account(session, CARER_EMAIL, display_name="Alex", role=Role.CARER)
    session.add(
        CarerGrant(
            patient_id=patient_id,
            carer_email=CARER_EMAIL,
            carer_id=carer_id,
            areas=[Area.APPOINTMENTS, Area.MEDICATIONS, Area.SYMPTOMS, Area.SEIZURES, Area.MOOD],
            permission=Permission.ADD,
            status=GrantStatus.ACTIVE,
        )
    )
    return SeedAccounts(patient_id, carer_id)


def _create_account(session: Session, email: str, **profile_fields: object) -> UUID:
    account_id = get_or_create_account(session, email).id
    fields = {"country": "GB", "time_zone": TIME_ZONE.key, **profile_fields}
    save_records(session, account_id, {account_id: NEW_PROFILE.model_copy(update=fields)})
    return account_id
