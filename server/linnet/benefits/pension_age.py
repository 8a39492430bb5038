"""UK State Pension age, which rises from 66 to 67 between 2026 and 2028."""

from calendar import monthrange
from datetime import date

TRANSITION_AGE = 66
FIRST_AFFECTED_BIRTH_DATE = date(1960, 4, 6)


def get_state_pension_date(birth_date: date) -> date:
    """Each band of birth dates, from the 6th to the 5th, adds a month to age 66, up to age 67."""
    band_number = _get_month_index(birth_date) - _get_month_index(FIRST_AFFECTED_BIRTH_DATE)
    if birth_date.day >= FIRST_AFFECTED_BIRTH_DATE.day:
        band_number += 1
    age_in_months = TRANSITION_AGE * 12 + min(max(band_number, 0), 12)
    year, month_offset = divmod(_get_month_index(birth_date) + age_in_months, 12)
    _, last_day = monthrange(year, month_offset + 1)
    return date(year, month_offset + 1, min(birth_date.day, last_day))


def _get_month_index(day: date) -> int:
    return day.year * 12 + day.month - 1
