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
    minutes, seconds = divmod(total_seconds, 60)
    if minutes == 0:
        return f"{seconds} s"
    return f"{minutes} min {seconds} s" if seconds else f"{minutes} min"


def format_minutes(total_minutes: float) -> str:
    hours, minutes = divmod(round(total_minutes), 60)
    return f"{hours}h {minutes}m" if minutes else f"{hours}h"


FILTERS = {
    "day": format_day,
    "date": format_date,
    "date_time": format_date_time,
    "number": format_number,
    "seconds": format_seconds,
    "minutes": format_minutes,
}
