from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from linnet.clock import to_epoch_milliseconds

TIME_ZONE = ZoneInfo("Europe/London")


def get_date(day_offset: int) -> date:
    return datetime.now(TIME_ZONE).date() + timedelta(days=day_offset)


def get_instant(day_offset: int, clock_time: str) -> int:
    local_time = datetime.combine(get_date(day_offset), time.fromisoformat(clock_time), TIME_ZONE)
    return to_epoch_milliseconds(local_time)
