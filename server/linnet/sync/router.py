from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from linnet.auth.dependencies import CallerId
from linnet.database import SessionDep
from linnet.grants.access import get_access
from linnet.sync.live import serve_live_updates
from linnet.sync.people import list_carers, list_shared_patients
from linnet.sync.pull import render_pull_page
from linnet.sync.push import apply_push
from linnet.sync.schemas import People, PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])
router.add_api_websocket_route("/live", serve_live_updates)


@router.post("/push")
def push_rows(body: PushRequest, caller_id: CallerId, session: SessionDep) -> PushResponse:
    """Merge changed rows, parents first. Repeating a push changes nothing."""
    access = get_access(session, caller_id, body.patient_id or caller_id)
    return apply_push(session, access, body.rows)


@router.get("/pull", response_model=PullResponse)
def pull_rows(
    caller_id: CallerId,
    session: SessionDep,
    patient_id: Annotated[UUID | None, Query(alias="patientId")] = None,
    since: Annotated[int, Query(ge=0)] = 0,
) -> Response:
    """Return one page of the readable rows whose revision is above since."""
    access = get_access(session, caller_id, patient_id or caller_id)
    return Response(render_pull_page(session, access, since), media_type="application/json")


@router.get("/people")
def list_people(caller_id: CallerId, session: SessionDep) -> People:
    """Return the patients who share with the caller, and the caller's own carers."""
    return People(
        patients=list_shared_patients(session, caller_id), carers=list_carers(session, caller_id)
    )
