"""The parts of a ClinicalTrials.gov API v2 study that Linnet reads."""

import re
from datetime import date
from typing import Annotated, Literal

from pydantic import BeforeValidator, Field, StringConstraints

from linnet.schemas import ApiModel, WithoutNul
from linnet.trials.schemas import TRIAL_ID_PATTERN, Latitude, Longitude

_UNITS_PER_YEAR = {"year": 1, "month": 12, "week": 52, "day": 365, "hour": 8760, "minute": 525600}
_AGE = re.compile(rf"(\d{{1,6}}) ({'|'.join(_UNITS_PER_YEAR)})s?")


def _parse_age(value: object) -> float | None:
    if value in (None, "", "N/A"):
        return None
    if match := _AGE.fullmatch(str(value).strip().lower()):
        return int(match[1]) / _UNITS_PER_YEAR[match[2]]
    raise ValueError('Age must be an integer and a unit, such as "18 Years"')


def _complete_date(value: object) -> object:
    """Read "2026" and "2026-03" as the first day of that period."""
    return f"{value}-01-01"[:10] if isinstance(value, str) else value


Text = Annotated[str, WithoutNul]
AgeInYears = Annotated[float | None, BeforeValidator(_parse_age)]


class Identification(ApiModel):
    nct_id: Annotated[str, StringConstraints(pattern=TRIAL_ID_PATTERN, to_upper=True)]
    brief_title: Annotated[str, StringConstraints(min_length=1, max_length=600), WithoutNul]
    official_title: Text = ""
    acronym: Text = ""

    @property
    def titles(self) -> list[str]:
        return [self.brief_title, self.official_title]


class DateStruct(ApiModel):
    value: Annotated[date | None, BeforeValidator(_complete_date), Field(alias="date")] = None


class Status(ApiModel):
    overall_status: Text
    last_update_post_date_struct: DateStruct = DateStruct()


class Sponsor(ApiModel):
    name: Text | None = None


class Sponsors(ApiModel):
    lead_sponsor: Sponsor = Sponsor()


class Description(ApiModel):
    brief_summary: Text = ""


class Conditions(ApiModel):
    conditions: tuple[Text, ...] = ()
    keywords: tuple[Text, ...] = ()


class Design(ApiModel):
    study_type: Text = ""
    phases: tuple[Text, ...] = ()


class Intervention(ApiModel):
    name: Text = ""
    other_names: tuple[Text, ...] = ()


class Interventions(ApiModel):
    interventions: tuple[Intervention, ...] = ()


class Eligibility(ApiModel):
    eligibility_criteria: Text = ""
    sex: Literal["ALL", "FEMALE", "MALE"] = "ALL"
    minimum_age: AgeInYears = None
    maximum_age: AgeInYears = None


class Contact(ApiModel):
    name: Text | None = None
    phone: Text | None = None
    phone_ext: Text | None = None
    email: Text | None = None


class GeoPoint(ApiModel):
    lat: Latitude
    lon: Longitude


class Location(ApiModel):
    facility: Text | None = None
    status: Text | None = None
    city: Text | None = None
    country: Text | None = None
    geo_point: GeoPoint | None = None
    contacts: tuple[Contact, ...] = ()


class ContactsLocations(ApiModel):
    central_contacts: tuple[Contact, ...] = ()
    locations: tuple[Location, ...] = ()


class Protocol(ApiModel):
    identification_module: Identification
    status_module: Status
    sponsor_collaborators_module: Sponsors = Sponsors()
    description_module: Description = Description()
    conditions_module: Conditions = Conditions()
    design_module: Design = Design()
    arms_interventions_module: Interventions = Interventions()
    eligibility_module: Eligibility = Eligibility()
    contacts_locations_module: ContactsLocations = ContactsLocations()


class Study(ApiModel):
    protocol_section: Protocol
