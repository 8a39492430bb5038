"""Template filters. The page is in British English."""

from datetime import date, datetime


def format_day(day: date) -> str:
    return f"{day.day}\N{NO-BREAK SPACE}{day:%b}"


def format_date(day: date) -> str:
    return f"{format_day(day)}\N{NO-BREAK SPACE}{day.year}"


def format_date_time(local_time: datetime) -> str:
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_number(value: float) -> str:
    return f"{value:,.6f}".rstrip("0").removesuffix(".")


def format_seconds(total_seconds: int) -> str:
    return _format_base_60(total_seconds, "min", "s")


def format_minutes(total_minutes: float) -> str:
    return _format_base_60(round(total_minutes), "h", "min")


def _format_base_60(total: int, major_unit: str, minor_unit: str) -> str:
    major, minor = divmod(total, 60)
    if major == 0:
        return f"{minor} {minor_unit}"
    return f"{major} {major_unit} {minor} {minor_unit}" if minor else f"{major} {major_unit}"


FILTERS = {
    "day": format_day,
    "date": format_date,
    "date_time": format_date_time,
    "number": format_number,
    "seconds": format_seconds,
    "minutes": format_minutes,
}
