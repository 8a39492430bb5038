from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.clock import get_current_time
from linnet.medications.doses import DoseCounts, count_doses
from linnet.records.dose_logs import DoseLog
from linnet.records.medications import Medication, MedicationPhase
from linnet.share_links.summary.scope import SummaryScope

MedicationStatus = Literal["current", "between_phases", "not_started", "ended"]


@dataclass(frozen=True)
class DoseChange:
    phase: MedicationPhase
    # None if the earlier phase is outside the summary's dates.
    previous_phase: MedicationPhase | None


@dataclass(frozen=True)
class MedicationSummary:
    """A medication as it stood today, or on the summary's last date if that is earlier."""

    id: UUID
    name: str
    instructions: str | None
    as_needed: bool
    status: MedicationStatus
    # Whether doses were due within the summary's dates before the day the medication was entered.
    is_entered_late: bool
    # Each of these five is None unless it falls within the summary's dates.
    entry_date: date | None
    start_date: date | None
    end_date: date | None
    phase: MedicationPhase | None
    latest_change: DoseChange | None
    counts: DoseCounts


def summarise_medications(session: Session, scope: SummaryScope) -> list[MedicationSummary]:
    """Return the medications whose course or dose logs overlap the dates, ended ones last."""
    logs = session.scalars(select(DoseLog).where(scope.match_rows(DoseLog))).all()
    medications = session.scalars(select(Medication).where(scope.match_rows(Medication)))
    summaries = filter(None, (_summarise_medication(row, logs, scope) for row in medications))
    return sorted(summaries, key=lambda item: (item.status == "ended", item.name.casefold()))


def _summarise_medication(
    medication: Medication, logs: Sequence[DoseLog], scope: SummaryScope
) -> MedicationSummary | None:
    phases = [MedicationPhase.model_validate(phase) for phase in medication.phases]
    start_date = phases[0].start_date
    end_date = phases[-1].end_date or date.max
    stop_date = (
        date.max if medication.active else scope.to_local_time(medication.stopped_at or 0).date()
    )
    last_dose_date = min(end_date, stop_date)
    has_logs = any(log.medication_id == medication.id for log in logs)
    if not has_logs and not _overlaps_scope(start_date, last_dose_date, scope):
        return None

    now = get_current_time()
    entry_date = scope.to_local_time(medication.created_at).date()
    status_date = min(now.astimezone(scope.time_zone).date(), scope.last_date)
    started_phases = [phase for phase in phases if phase.start_date <= min(status_date, stop_date)]
    has_ended = end_date < status_date or stop_date <= status_date
    # The latest phase that has started, or else the next one.
    candidates = (phase for phase in started_phases[-1:] + phases if phase.start_date <= stop_date)
    return MedicationSummary(
        id=medication.id,
        name=medication.name,
        instructions=medication.instructions,
        as_needed=medication.as_needed,
        status="ended" if has_ended else _get_ongoing_status(started_phases, status_date),
        is_entered_late=entry_date > max(start_date, scope.first_date),
        entry_date=_filter_date(entry_date, scope),
        start_date=_filter_date(start_date, scope),
        end_date=_filter_date(last_dose_date, scope),
        phase=next((phase for phase in candidates if _is_phase_shared(phase, scope)), None),
        latest_change=_find_latest_change(started_phases, scope),
        counts=count_doses(
            medication, logs, scope.first_date, scope.last_date, scope.time_zone, now
        ),
    )


def _get_ongoing_status(
    started_phases: list[MedicationPhase], status_date: date
) -> MedicationStatus:
    if not started_phases:
        return "not_started"
    is_in_phase = status_date <= (started_phases[-1].end_date or date.max)
    return "current" if is_in_phase else "between_phases"


def _find_latest_change(phases: list[MedicationPhase], scope: SummaryScope) -> DoseChange | None:
    changes = [
        DoseChange(phase, previous if _is_phase_shared(previous, scope) else None)
        for previous, phase in pairwise(phases)
        if phase.start_date >= scope.first_date and _get_dosage(previous) != _get_dosage(phase)
    ]
    return changes[-1] if changes else None


def _get_dosage(phase: MedicationPhase) -> tuple[str, int, list[int] | None]:
    """Return the amount and frequency. Moving a dose to another time is not a dose change."""
    return (phase.dose, len(phase.schedule), phase.weekdays)


def _filter_date(day: date, scope: SummaryScope) -> date | None:
    return day if _overlaps_scope(day, day, scope) else None


def _is_phase_shared(phase: MedicationPhase, scope: SummaryScope) -> bool:
    return _overlaps_scope(phase.start_date, phase.end_date or date.max, scope)


def _overlaps_scope(start_date: date, end_date: date, scope: SummaryScope) -> bool:
    return max(start_date, scope.first_date) <= min(end_date, scope.last_date)
