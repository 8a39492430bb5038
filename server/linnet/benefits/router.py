from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI

from linnet.auth.dependencies import get_caller_id
from linnet.benefits.rule_files import get_rules_by_country
from linnet.benefits.schemas import BenefitCheck, BenefitCheckRequest, BenefitCountryList
from linnet.benefits.service import list_countries, run_check
from linnet.clock import get_current_time


@asynccontextmanager
async def _load_rules(_: FastAPI) -> AsyncIterator[None]:
    """Fail at start-up, not on the first request, when a rules file is invalid."""
    get_rules_by_country()
    yield


router = APIRouter(
    prefix="/benefits",
    tags=["benefits"],
    dependencies=[Depends(get_caller_id)],
    lifespan=_load_rules,
)


@router.get("/countries")
async def list_benefit_countries() -> BenefitCountryList:
    """List the covered countries, with their regions and income bands."""
    return BenefitCountryList(items=list_countries())


@router.post("/check")
async def check_benefits(body: BenefitCheckRequest) -> BenefitCheck:
    """List the benefits that the answers do not rule out. Nothing is stored."""
    return run_check(body, get_current_time().date())
