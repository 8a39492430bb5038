"""The base class and field types that all API schemas share."""

from datetime import date
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MEGABYTE = 1_048_576
YEAR_3000_EPOCH_MILLISECONDS = 32_503_680_000_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


def _remove_nul_characters(value: object) -> object:
    """PostgreSQL cannot store U+0000, which text pasted from a PDF can contain."""
    return value.replace("\x00", "") if isinstance(value, str) else value


WithoutNul = BeforeValidator(_remove_nul_characters)

ShortText = Annotated[str, StringConstraints(min_length=1, max_length=200), WithoutNul]
MediumText = Annotated[str, StringConstraints(min_length=1, max_length=1_000), WithoutNul]
LongText = Annotated[str, StringConstraints(min_length=1, max_length=20_000), WithoutNul]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
EpochMilliseconds = Annotated[int, Field(ge=0, le=YEAR_3000_EPOCH_MILLISECONDS)]


def check_date_order(start_date: date, end_date: date | None) -> None:
    if end_date is not None and end_date < start_date:
        raise ValueError("endDate must not be before startDate")
