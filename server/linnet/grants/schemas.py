from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from linnet.grants.models import GrantStatus, Permission
from linnet.records.areas import Area
from linnet.schemas import ApiModel, EmailAddress


def _normalise_areas(areas: list[Area]) -> list[Area]:
    """Remove duplicates and sort, so that equal selections compare equal."""
    return [area for area in Area if area in areas]


AreaSelection = Annotated[
    list[Area], Field(min_length=1, max_length=len(Area)), AfterValidator(_normalise_areas)
]


class GrantScope(ApiModel):
    areas: AreaSelection
    permission: Permission


class Invitation(GrantScope):
    carer_email: EmailAddress


class Grant(GrantScope):
    id: UUID
    carer_email: str
    # None until the carer has signed in and completed onboarding.
    carer_name: str | None
    status: GrantStatus


class GrantList(ApiModel):
    items: list[Grant]
