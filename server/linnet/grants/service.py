from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from linnet.auth.models import Account
from linnet.errors import InvalidRequestError, NotFoundError
from linnet.grants.invitations import send_invitation
from linnet.grants.models import CarerGrant, GrantStatus
from linnet.grants.schemas import Grant, GrantScope, Invitation
from linnet.records.profiles import Profile
from linnet.sync.notifications import notify_accounts
from linnet.sync.storage import lock_counter

MAX_CARER_COUNT = 15


class OwnAddressError(InvalidRequestError):
    code = "own_address"


class AlreadyInvitedError(InvalidRequestError):
    code = "already_invited"


class TooManyCarersError(InvalidRequestError):
    code = "too_many_carers"


def list_grants(session: Session, patient_id: UUID) -> list[Grant]:
    """Return the invited and active grants of patient_id, oldest first."""
    is_current = (CarerGrant.patient_id == patient_id) & (CarerGrant.status != GrantStatus.REVOKED)
    return _load_grants(session, is_current)


def create_grant(session: Session, patient_id: UUID, invitation: Invitation) -> Grant:
    """Invite a carer. A revoked grant for the address is reused, so its version keeps rising."""
    # Serialises concurrent invitations, which could otherwise both pass the checks.
    lock_counter(session, patient_id)
    _check_can_invite(session, patient_id, invitation.carer_email)

    identity = {"patient_id": patient_id, "carer_email": invitation.carer_email}
    revoked_grant = session.scalar(select(CarerGrant).filter_by(**identity))
    grant = revoked_grant or CarerGrant(**identity)
    grant.areas = list(invitation.areas)
    grant.permission = invitation.permission
    grant.status = GrantStatus.INVITED
    session.add(grant)
    session.flush()

    send_invitation(session, grant)
    _publish_change(session, grant)
    return _load_grants(session, CarerGrant.id == grant.id)[0]


def update_grant(session: Session, patient_id: UUID, grant_id: UUID, scope: GrantScope) -> None:
    grant = _lock_current_grant(session, patient_id, grant_id)
    if (grant.areas, grant.permission) != (scope.areas, scope.permission):
        grant.areas = list(scope.areas)
        grant.permission = scope.permission
        _publish_change(session, grant)


def resend_invitation(session: Session, patient_id: UUID, grant_id: UUID) -> None:
    send_invitation(session, _lock_current_grant(session, patient_id, grant_id))


def revoke_grant(session: Session, patient_id: UUID, grant_id: UUID) -> None:
    _mark_revoked(session, _lock_grant(session, patient_id=patient_id, id=grant_id))


def leave_patient(session: Session, carer_id: UUID, patient_id: UUID) -> None:
    _mark_revoked(session, _lock_grant(session, patient_id=patient_id, carer_id=carer_id))


def _check_can_invite(session: Session, patient_id: UUID, carer_email: str) -> None:
    if carer_email == session.get_one(Account, patient_id).email:
        raise OwnAddressError("carerEmail must differ from the caller's address")
    grants = list_grants(session, patient_id)
    if any(grant.carer_email == carer_email for grant in grants):
        raise AlreadyInvitedError("carerEmail already has an invited or active grant")
    if len(grants) >= MAX_CARER_COUNT:
        raise TooManyCarersError(f"A patient can have at most {MAX_CARER_COUNT} carers")


def _load_grants(session: Session, condition: ColumnElement[bool]) -> list[Grant]:
    is_carer_profile = (Profile.owner_id == CarerGrant.carer_id) & (Profile.id == Profile.owner_id)
    rows = session.execute(
        select(*CarerGrant.__table__.columns, Profile.display_name.label("carer_name"))
        .outerjoin(Profile, is_carer_profile)
        .where(condition)
        .order_by(CarerGrant.created_at)
    )
    return [Grant.model_validate(row) for row in rows]


def _lock_grant(session: Session, **column_values: UUID) -> CarerGrant:
    grant = session.scalar(select(CarerGrant).filter_by(**column_values).with_for_update())
    if grant is None:
        raise NotFoundError(f"Grant not found: {column_values}")
    return grant


def _lock_current_grant(session: Session, patient_id: UUID, grant_id: UUID) -> CarerGrant:
    grant = _lock_grant(session, patient_id=patient_id, id=grant_id)
    if grant.status is GrantStatus.REVOKED:
        raise NotFoundError(f"Grant is revoked: grant_id={grant_id}")
    return grant


def _mark_revoked(session: Session, grant: CarerGrant) -> None:
    grant.status = GrantStatus.REVOKED
    _publish_change(session, grant)


def _publish_change(session: Session, grant: CarerGrant) -> None:
    """Make the carer's devices sync now, and replace their copy of the patient's rows."""
    grant.version += 1
    if grant.carer_id is not None:
        notify_accounts(session, grant.patient_id, [grant.carer_id])
