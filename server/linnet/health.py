from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from linnet.database import SessionDep
from linnet.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthStatus(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDep) -> HealthStatus:
    """Answer 503 when PostgreSQL is unreachable. Sync keeps working without Redis."""
    session.execute(select(1))
    return HealthStatus(status="ok")
