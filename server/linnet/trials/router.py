from typing import Annotated

from fastapi import APIRouter, Depends, Path

from linnet.auth.dependencies import get_auth_session
from linnet.database import SessionDep
from linnet.towns.search import TownSearchRequest, TownSearchResponse, find_towns
from linnet.trials.detail import build_trial_record
from linnet.trials.schemas import (
    TRIAL_ID_PATTERN,
    TrialComparisonRequest,
    TrialParticipant,
    TrialRecord,
    TrialSearchRequest,
    TrialSearchResponse,
)
from linnet.trials.search import find_trials

router = APIRouter(tags=["trials"], dependencies=[Depends(get_auth_session)])

TrialIdPath = Annotated[str, Path(alias="trialId", pattern=TRIAL_ID_PATTERN)]


@router.post("/trials/search")
def search_trials(body: TrialSearchRequest, session: SessionDep) -> TrialSearchResponse:
    return find_trials(session, body)


@router.get("/trials/{trialId}")
def get_trial(trial_id: TrialIdPath, session: SessionDep) -> TrialRecord:
    return build_trial_record(session, trial_id, TrialParticipant())


@router.post("/trials/compare")
def compare_trial(body: TrialComparisonRequest, session: SessionDep) -> TrialRecord:
    """Return a trial with outcomes and distances for a participant, keeping both out of the URL."""
    return build_trial_record(session, body.trial_id, body)


@router.post("/towns/search")
def search_towns(body: TownSearchRequest, session: SessionDep) -> TownSearchResponse:
    return TownSearchResponse(items=find_towns(session, body))
