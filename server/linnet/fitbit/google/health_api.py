"""Reads daily values from the Google Health API v4. Every end_date is exclusive."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date

from httpx import Auth

from linnet.fitbit.errors import FitbitRequestError
from linnet.fitbit.google.endpoints import get_endpoints
from linnet.fitbit.google.responses import (
    Page,
    Point,
    RestingHeartRatePoint,
    SleepPoint,
    StepsRollup,
)
from linnet.fitbit.google.transport import parse_body, send_request

MAX_ROLLUP_DAY_COUNT = 90
MAX_PAGE_COUNT = 100


def check_profile(auth: Auth) -> None:
    """Raise FitbitProfileError if the Google account has no Google Health profile."""
    send_request("GET", _build_url("identity"), auth=auth)


def fetch_steps(auth: Auth, start_date: date, end_date: date) -> dict[date, int]:
    body = {
        "range": {"start": _to_civil_time(start_date), "end": _to_civil_time(end_date)},
        "windowSizeDays": 1,
    }
    url = _build_url("dataTypes/steps/dataPoints:dailyRollUp")
    rollup = parse_body(send_request("POST", url, auth=auth, json=body), StepsRollup)
    return {
        point.civil_start_time.date.to_date(): point.steps.count_sum
        for point in rollup.rollup_data_points
        if point.steps.count_sum is not None
    }


def fetch_sleep_minutes(auth: Auth, start_date: date, end_date: date) -> dict[date, int]:
    """Sum the sessions, naps included, that end on each local date."""
    date_filter = _build_filter("sleep.interval.civil_end_time", start_date, end_date)
    minutes_by_date: dict[date, int] = defaultdict(int)
    for point in _fetch_points(auth, "sleep", date_filter, Page[SleepPoint]):
        if minutes := point.sleep.summary.minutes_asleep:
            minutes_by_date[point.sleep.interval.get_local_end_date()] += minutes
    return minutes_by_date


def fetch_resting_heart_rates(auth: Auth, start_date: date, end_date: date) -> dict[date, int]:
    date_filter = _build_filter("daily_resting_heart_rate.date", start_date, end_date)
    points = _fetch_points(
        auth, "daily-resting-heart-rate", date_filter, Page[RestingHeartRatePoint]
    )
    rates = (point.daily_resting_heart_rate for point in points)
    return {rate.date.to_date(): rate.beats_per_minute for rate in rates}


def _fetch_points(
    auth: Auth, data_type: str, date_filter: str, page_schema: type[Page[Point]]
) -> Iterator[Point]:
    url = _build_url(f"dataTypes/{data_type}/dataPoints:reconcile")
    parameters = {"filter": date_filter}
    for _ in range(MAX_PAGE_COUNT):
        page = parse_body(send_request("GET", url, auth=auth, params=parameters), page_schema)
        yield from page.data_points
        if not page.next_page_token:
            return
        parameters["pageToken"] = page.next_page_token
    raise FitbitRequestError(f"More than {MAX_PAGE_COUNT} pages: data_type={data_type}")


def _build_url(path: str) -> str:
    return f"{get_endpoints().api_url}/v4/users/me/{path}"


def _build_filter(field: str, start_date: date, end_date: date) -> str:
    return f'{field} >= "{start_date}" AND {field} < "{end_date}"'


def _to_civil_time(day: date) -> dict[str, dict[str, int]]:
    return {"date": {"year": day.year, "month": day.month, "day": day.day}}
