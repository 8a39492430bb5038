from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from linnet.grants.schemas import AreaSelection
from linnet.schemas import ApiModel, ShortText

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2999, 12, 31)

# A named alias gets its own OpenAPI schema, from which the app's form takes these limits.
LinkLifetimeDays = TypeAliasType("LinkLifetimeDays", Annotated[int, Field(ge=1, le=30)])


class SummarySelection(ApiModel):
    """What a summary shows. Both dates are inclusive, in the patient's time zone."""

    areas: AreaSelection
    range_from: date
    range_to: date

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        if not MIN_DATE <= self.range_from <= self.range_to <= MAX_DATE:
            raise ValueError(f"Dates must satisfy {MIN_DATE} <= rangeFrom <= rangeTo <= {MAX_DATE}")
        return self


class ShareLinkRequest(SummarySelection):
    label: ShortText | None = None
    lifetime_days: LinkLifetimeDays = 7


class ShareLinkDetails(SummarySelection):
    id: UUID
    label: str | None
    expires_at: datetime
    opened_count: int


class ShareLinkList(ApiModel):
    items: list[ShareLinkDetails]


class IssuedShareLink(ApiModel):
    """The only response that contains the token, as the last segment of url."""

    id: UUID
    url: str
    expires_at: datetime
