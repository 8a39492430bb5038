from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_epoch_milliseconds(instant: datetime) -> int:
    return round(instant.timestamp() * 1000)
