"""The single source of authorisation decisions about a patient's data."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from linnet.errors import ForbiddenError
from linnet.grants.models import CarerGrant, GrantStatus, Permission
from linnet.records.areas import TRACKER_AREAS, Area


@dataclass(frozen=True)
class Access:
    """What caller_id may do with the rows of patient_id. An area of None is owner-only."""

    caller_id: UUID
    patient_id: UUID
    readable_areas: frozenset[Area] = frozenset()
    writable_areas: frozenset[Area] = frozenset()
    grant_version: int = 0

    @property
    def is_owner(self) -> bool:
        return self.caller_id == self.patient_id

    def can_read(self, area: Area | None) -> bool:
        return self.is_owner or area in self.readable_areas

    def can_write(self, area: Area | None, author_id: UUID) -> bool:
        """A carer writes only rows that they authored."""
        return self.is_owner or (area in self.writable_areas and author_id == self.caller_id)


def get_access(session: Session, caller_id: UUID, patient_id: UUID) -> Access:
    """Raise ForbiddenError unless caller_id is patient_id or holds an active grant from them."""
    if caller_id == patient_id:
        return Access(caller_id, patient_id)
    grant = session.scalar(_select_grants(patient_id).where(CarerGrant.carer_id == caller_id))
    if grant is None:
        raise ForbiddenError(f"No active grant: patient_id={patient_id}")
    return _build_carer_access(caller_id, grant)


def list_accesses(session: Session, patient_id: UUID) -> list[Access]:
    """Return the access of patient_id and of each of their active carers."""
    grants = session.scalars(_select_grants(patient_id))
    carer_accesses = [_build_carer_access(g.carer_id, g) for g in grants if g.carer_id is not None]
    return [Access(patient_id, patient_id), *carer_accesses]


def _select_grants(patient_id: UUID) -> Select[CarerGrant]:
    return select(CarerGrant).where(
        CarerGrant.patient_id == patient_id, CarerGrant.status == GrantStatus.ACTIVE
    )


def _build_carer_access(carer_id: UUID, grant: CarerGrant) -> Access:
    areas = frozenset(map(Area, grant.areas))
    return Access(
        caller_id=carer_id,
        patient_id=grant.patient_id,
        readable_areas=areas,
        writable_areas=areas & TRACKER_AREAS if grant.permission is Permission.ADD else frozenset(),
        grant_version=grant.version,
    )
