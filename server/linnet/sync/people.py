from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.grants.models import CarerGrant, GrantStatus
from linnet.records.profiles import Profile
from linnet.sync.schemas import Person, SharedPatient


def list_shared_patients(session: Session, carer_id: UUID) -> list[SharedPatient]:
    rows = session.execute(
        select(Profile.id, Profile.display_name, CarerGrant.areas, CarerGrant.permission)
        .join(CarerGrant, CarerGrant.patient_id == Profile.owner_id)
        .where(CarerGrant.carer_id == carer_id, CarerGrant.status == GrantStatus.ACTIVE)
        .where(Profile.id == Profile.owner_id)
        .order_by(Profile.id)
    )
    return [SharedPatient.model_validate(row) for row in rows]


def list_carers(session: Session, patient_id: UUID) -> list[Person]:
    """Include revoked carers, whose entries still show their name."""
    rows = session.execute(
        select(Profile.id, Profile.display_name)
        .join(CarerGrant, CarerGrant.carer_id == Profile.owner_id)
        .where(CarerGrant.patient_id == patient_id, Profile.id == Profile.owner_id)
        .order_by(Profile.id)
    )
    return [Person.model_validate(row) for row in rows]
