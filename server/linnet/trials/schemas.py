from datetime import date
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, StringConstraints, model_validator

from linnet.records.profiles import BirthYear, TrialDetails
from linnet.schemas import ApiModel, WithoutNul
from linnet.trials.eligibility.criteria import CriteriaSection
from linnet.trials.eligibility.requirements import TrialRequirement

TRIAL_ID_PATTERN = r"^[A-Za-z0-9-]{1,40}$"

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Phase = Annotated[int, Field(ge=1, le=4)]


class TrialStatus(StrEnum):
    RECRUITING = "recruiting"
    NOT_YET_RECRUITING = "not_yet_recruiting"
    BY_INVITATION = "by_invitation"
    SUSPENDED = "suspended"
    CLOSED = "closed"
    UNKNOWN = "unknown"
    # Absent from the last complete import.
    UNLISTED = "unlisted"

    @property
    def is_open(self) -> bool:
        return self in OPEN_STATUSES


OPEN_STATUSES = (TrialStatus.RECRUITING, TrialStatus.NOT_YET_RECRUITING)


class ComparisonOutcome(StrEnum):
    MATCH = "match"
    MISMATCH = "mismatch"
    UNKNOWN = "unknown"


class Coordinates(ApiModel):
    model_config = ConfigDict(frozen=True)

    latitude: Latitude
    longitude: Longitude


class TrialParticipant(ApiModel):
    """The person whom trials are compared with. The server does not store it."""

    age: Annotated[int, Field(ge=0, le=130)] | None = None
    # Used when age is absent. It gives two possible ages.
    birth_year: BirthYear | None = None
    details: TrialDetails | None = None
    latitude: Latitude | None = None
    longitude: Longitude | None = None

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        if (self.latitude is None) != (self.longitude is None):
            raise ValueError("latitude and longitude must be given together")
        return self

    @property
    def origin(self) -> Coordinates | None:
        if self.latitude is None or self.longitude is None:
            return None
        return Coordinates(latitude=self.latitude, longitude=self.longitude)


class TrialComparisonRequest(TrialParticipant):
    trial_id: Annotated[str, StringConstraints(pattern=TRIAL_ID_PATTERN)]


class TrialSearchRequest(TrialParticipant):
    keyword: Annotated[str, StringConstraints(max_length=200), WithoutNul] | None = None
    # radiusKm and sort="distance" have no effect without coordinates.
    radius_km: Annotated[float, Field(gt=0, le=40_000)] | None = None
    phases: Annotated[list[Phase], Field(max_length=4)] | None = None
    include_closed: bool = False
    sort: Literal["fit", "distance"] = "fit"
    offset: Annotated[int, Field(ge=0, le=1_000_000)] = 0
    limit: Annotated[int, Field(ge=1, le=100)] = 20


class NearestSite(ApiModel):
    city: str | None
    distance_km: float


class TrialOverview(ApiModel):
    trial_id: str
    title: str
    status: TrialStatus
    phases: list[int]
    site_count: int
    countries: list[str]
    nearest_site: NearestSite | None
    match_count: int
    mismatch_count: int
    unknown_count: int


class TrialListSource(ApiModel):
    name: str
    updated_on: date


class TrialSearchResponse(ApiModel):
    items: list[TrialOverview]
    total_count: int
    next_offset: int | None
    # The tumour families that the keyword was read as.
    tumour_families: list[str]
    # None if no trials have been imported.
    source: TrialListSource | None


class TrialContact(ApiModel):
    name: str | None
    phone: str | None
    phone_extension: str | None
    email: str | None


class TrialSite(ApiModel):
    facility: str | None
    city: str | None
    country: str | None
    status: TrialStatus
    coordinates: Coordinates | None
    contacts: list[TrialContact]
    distance_km: float | None = None


class TrialDescription(ApiModel):
    source_name: str
    summary: str
    sponsor: str | None
    is_observational: bool
    sex: Literal["ALL", "FEMALE", "MALE"]
    conditions: list[str]
    interventions: list[str]
    criteria: list[CriteriaSection]
    contacts: list[TrialContact]
    sites: list[TrialSite]


class TrialContent(TrialDescription):
    requirements: list[TrialRequirement]


class ComparedRequirement(TrialRequirement):
    outcome: ComparisonOutcome


class AgeRequirement(ApiModel):
    minimum_years: float | None
    maximum_years: float | None
    outcome: ComparisonOutcome


class TrialRecord(TrialOverview, TrialDescription):
    updated_on: date | None
    registry_url: str | None
    age_requirement: AgeRequirement | None
    requirements: list[ComparedRequirement]
