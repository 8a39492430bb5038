from datetime import date
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from linnet.records.base import SyncedModel, create_owner_index
from linnet.schemas import ApiModel, CountryCode, LongText, ShortText

BirthYear = Annotated[int, Field(ge=1900, le=2200)]


class Role(StrEnum):
    PATIENT = "patient"
    CARER = "carer"


class TrialDetails(ApiModel):
    """Optional facts that trial requirements are compared with. None means "not sure"."""

    disease_setting: Literal["newly_diagnosed", "recurrent"] | None
    idh_status: Literal["wildtype", "mutant"] | None
    mgmt_status: Literal["methylated", "unmethylated"] | None
    ecog: Annotated[int, Field(ge=0, le=4)] | None
    has_had_bevacizumab: bool | None


class ProfileContent(ApiModel):
    # None until onboarding is complete.
    display_name: ShortText | None
    role: Role
    diagnosis_text: ShortText | None
    diagnosis_code: ShortText | None
    diagnosis_date: date | None
    tumour_type: ShortText | None
    birth_year: BirthYear | None
    country: CountryCode | None
    time_zone: ShortText
    trial_details: TrialDetails | None
    care_team_name: ShortText | None
    care_team_phone: ShortText | None
    allergies: LongText | None
    seizure_plan: LongText | None


NEW_PROFILE = ProfileContent.model_validate(
    dict.fromkeys(ProfileContent.model_fields) | {"role": Role.PATIENT, "time_zone": "UTC"}
)


class Profile(SyncedModel):
    """One row an account, with id equal to owner_id."""

    __tablename__ = "profiles"
    __table_args__ = (create_owner_index("revision"),)

    display_name: Mapped[str | None]
    role: Mapped[Role]
    diagnosis_text: Mapped[str | None]
    diagnosis_code: Mapped[str | None]
    diagnosis_date: Mapped[date | None]
    tumour_type: Mapped[str | None]
    birth_year: Mapped[int | None]
    country: Mapped[str | None]
    time_zone: Mapped[str]
    trial_details: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB)
    care_team_name: Mapped[str | None]
    care_team_phone: Mapped[str | None]
    allergies: Mapped[str | None]
    seizure_plan: Mapped[str | None]
