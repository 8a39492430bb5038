from fastapi import APIRouter, Depends

from linnet.auth.dependencies import get_auth_session
from linnet.conditions.schemas import ConditionQuery, ConditionResults
from linnet.conditions.search import find_conditions
from linnet.database import SessionDep

router = APIRouter(
    prefix="/conditions", tags=["conditions"], dependencies=[Depends(get_auth_session)]
)


@router.post("/search")
def search_conditions(body: ConditionQuery, session: SessionDep) -> ConditionResults:
    """Find ICD-10-CM entries by name or code, best match first."""
    return ConditionResults(items=find_conditions(session, body.query, body.prefers_tumour_types))
