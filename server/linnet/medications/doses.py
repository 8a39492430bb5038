"""Expands schedules and counts doses by the same rules as src/medications in the app."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from linnet.clock import to_epoch_milliseconds
from linnet.records.dose_logs import DoseLog, DoseStatus
from linnet.records.medications import Medication, MedicationPhase

MISSED_AFTER = timedelta(hours=2)


@dataclass(frozen=True, slots=True)
class ScheduledDose:
    scheduled_date: date
    scheduled_time: str
    # Epoch milliseconds.
    scheduled_at: int
    dose: str
    # False in a cycle that the patient has not confirmed.
    is_confirmed: bool


@dataclass(frozen=True, slots=True)
class DoseCounts:
    # Includes doses that are in no other count: not yet overdue, in an unconfirmed cycle, or from
    # before they were entered.
    scheduled: int
    taken: int
    skipped: int
    not_recorded: int
    taken_as_needed: int


def list_scheduled_doses(
    medication: Medication, first_date: date, last_date: date, time_zone: ZoneInfo
) -> list[ScheduledDose]:
    """Return the doses from first_date to last_date inclusive, in schedule order."""
    if medication.as_needed:
        return []
    doses = [
        ScheduledDose(
            scheduled_date=day,
            scheduled_time=clock_time,
            scheduled_at=to_epoch_milliseconds(
                datetime.combine(day, time.fromisoformat(clock_time), time_zone)
            ),
            dose=phase.dose,
            is_confirmed=phase.cycle is None or phase.cycle.is_confirmed,
        )
        for phase in map(MedicationPhase.model_validate, medication.phases)
        for day in _list_dose_dates(phase, first_date, last_date)
        for clock_time in phase.schedule
    ]
    if medication.active:
        return doses
    return [dose for dose in doses if dose.scheduled_at < (medication.stopped_at or 0)]


def count_doses(
    medication: Medication,
    logs: Iterable[DoseLog],
    first_date: date,
    last_date: date,
    time_zone: ZoneInfo,
    now: datetime,
) -> DoseCounts:
    """Count doses from first_date to last_date inclusive. Unrelated logs are ignored."""
    own_logs = [
        log
        for log in logs
        if log.medication_id == medication.id and first_date <= log.scheduled_date <= last_date
    ]
    scheduled_logs = [log for log in own_logs if log.scheduled_time is not None]
    doses = list_scheduled_doses(medication, first_date, last_date, time_zone)
    missed_until = to_epoch_milliseconds(now) - MISSED_AFTER // timedelta(milliseconds=1)
    return DoseCounts(
        scheduled=len(doses),
        taken=sum(log.status is DoseStatus.TAKEN for log in scheduled_logs),
        skipped=sum(log.status is DoseStatus.SKIPPED for log in scheduled_logs),
        not_recorded=sum(
            dose.scheduled_at <= missed_until and _is_tracked(medication, dose)
            for dose in _list_unrecorded_doses(doses, own_logs)
        ),
        taken_as_needed=len(own_logs) - len(scheduled_logs),
    )


def _is_tracked(medication: Medication, dose: ScheduledDose) -> bool:
    date_time = f"{dose.scheduled_date}T{dose.scheduled_time}"
    return (
        dose.is_confirmed
        and dose.scheduled_at >= medication.created_at
        and date_time not in (medication.untracked_doses or [])
    )


def _list_dose_dates(phase: MedicationPhase, first_date: date, last_date: date) -> list[date]:
    start_date = max(phase.start_date, first_date)
    end_date = min(phase.end_date or last_date, last_date)
    dates = map(date.fromordinal, range(start_date.toordinal(), end_date.toordinal() + 1))
    return [day for day in dates if phase.weekdays is None or day.isoweekday() in phase.weekdays]


def _list_unrecorded_doses(doses: list[ScheduledDose], logs: list[DoseLog]) -> list[ScheduledDose]:
    """A log whose time has left the schedule replaces its day's nearest unrecorded dose."""
    doses_by_date: dict[date, dict[str, ScheduledDose]] = defaultdict(dict)
    for dose in doses:
        doses_by_date[dose.scheduled_date][dose.scheduled_time] = dose

    moved_times = []
    for log in logs:
        if log.scheduled_time is None:
            continue
        if doses_by_date[log.scheduled_date].pop(log.scheduled_time, None) is None:
            moved_times.append((log.scheduled_date, log.scheduled_time))
    for day, moved_time in sorted(moved_times):
        if day_doses := doses_by_date[day]:
            del day_doses[_find_nearest_time(day_doses, moved_time)]
    return [dose for day_doses in doses_by_date.values() for dose in day_doses.values()]


def _find_nearest_time(clock_times: Iterable[str], target_time: str) -> str:
    target_minute = _to_minute_of_day(target_time)
    return min(clock_times, key=lambda value: abs(_to_minute_of_day(value) - target_minute))


def _to_minute_of_day(clock_time: str) -> int:
    parsed_time = time.fromisoformat(clock_time)
    return parsed_time.hour * 60 + parsed_time.minute
