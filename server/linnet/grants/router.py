from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from linnet.auth.dependencies import CallerId
from linnet.database import SessionDep
from linnet.grants import service
from linnet.grants.schemas import Grant, GrantList, GrantScope, Invitation

router = APIRouter(tags=["grants"])

GrantId = Annotated[UUID, Path(alias="grantId")]
PatientId = Annotated[UUID, Path(alias="patientId")]


@router.get("/grants")
def list_grants(caller_id: CallerId, session: SessionDep) -> GrantList:
    """Return the caller's invited and active carers."""
    return GrantList(items=service.list_grants(session, caller_id))


@router.post("/grants", status_code=201)
def create_grant(body: Invitation, caller_id: CallerId, session: SessionDep) -> Grant:
    """Invite a carer by e-mail. The grant is active at once if the address has an account."""
    return service.create_grant(session, caller_id, body)


@router.put("/grants/{grantId}", status_code=204)
def update_grant(
    grant_id: GrantId, body: GrantScope, caller_id: CallerId, session: SessionDep
) -> None:
    service.update_grant(session, caller_id, grant_id, body)


@router.post("/grants/{grantId}/resend", status_code=204)
def resend_invitation(grant_id: GrantId, caller_id: CallerId, session: SessionDep) -> None:
    service.resend_invitation(session, caller_id, grant_id)


@router.delete("/grants/{grantId}", status_code=204)
def revoke_grant(grant_id: GrantId, caller_id: CallerId, session: SessionDep) -> None:
    """End a carer's access, or cancel their invitation. Repeating it succeeds."""
    service.revoke_grant(session, caller_id, grant_id)


@router.delete("/shared-patients/{patientId}", status_code=204)
def leave_patient(patient_id: PatientId, caller_id: CallerId, session: SessionDep) -> None:
    """Revoke the grant that the caller holds from patientId."""
    service.leave_patient(session, caller_id, patient_id)
