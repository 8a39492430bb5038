"""The fields that Linnet reads from Google Health API v4 responses. Empty ones are omitted."""

import datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, StringConstraints

from linnet.schemas import ApiModel

Point = TypeVar("Point", bound=ApiModel)


class CivilDate(ApiModel):
    year: int
    month: int
    day: int

    def to_date(self) -> datetime.date:
        return datetime.date(self.year, self.month, self.day)


class CivilDateTime(ApiModel):
    date: CivilDate


class StepsTotal(ApiModel):
    count_sum: int | None = None


class StepsPoint(ApiModel):
    civil_start_time: CivilDateTime
    steps: StepsTotal = StepsTotal()


class StepsRollup(ApiModel):
    rollup_data_points: tuple[StepsPoint, ...] = ()


class SleepInterval(ApiModel):
    end_time: AwareDatetime
    end_utc_offset: Annotated[str, StringConstraints(pattern=r"^-?[0-9]+s$")] = "0s"
    civil_end_time: CivilDateTime | None = None

    def get_local_end_date(self) -> datetime.date:
        if self.civil_end_time is not None:
            return self.civil_end_time.date.to_date()
        offset = datetime.timedelta(seconds=int(self.end_utc_offset.removesuffix("s")))
        return self.end_time.astimezone(datetime.timezone(offset)).date()


class SleepSummary(ApiModel):
    minutes_asleep: int | None = None


class SleepSession(ApiModel):
    interval: SleepInterval
    summary: SleepSummary = SleepSummary()


class SleepPoint(ApiModel):
    sleep: SleepSession


class RestingHeartRate(ApiModel):
    date: CivilDate
    beats_per_minute: int


class RestingHeartRatePoint(ApiModel):
    daily_resting_heart_rate: RestingHeartRate


class Page(ApiModel, Generic[Point]):
    data_points: tuple[Point, ...] = ()
    next_page_token: str | None = None
