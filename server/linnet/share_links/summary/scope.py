"""Decides which rows a share link exposes. Every summary query filters by match_rows."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, BigInteger, ColumnElement, case, func, literal, true

from linnet.clock import to_epoch_milliseconds
from linnet.records.appointments import Appointment
from linnet.records.areas import Area
from linnet.records.base import SyncedModel
from linnet.records.conditions import Condition
from linnet.records.dose_logs import DoseLog
from linnet.records.entries import Entry
from linnet.records.medications import Medication
from linnet.records.questions import Question
from linnet.records.trackers import Tracker
from linnet.records.treatments import Treatment, TreatmentKind
from linnet.records.wearable_samples import WearableSample


@dataclass(frozen=True)
class SummaryScope:
    patient_id: UUID
    areas: frozenset[Area]
    first_date: date
    last_date: date
    time_zone: ZoneInfo

    @property
    def day_count(self) -> int:
        return (self.last_date - self.first_date).days + 1

    def get_date(self, day_index: int) -> date:
        return self.first_date + timedelta(days=day_index)

    def to_local_time(self, epoch_milliseconds: int) -> datetime:
        return datetime.fromtimestamp(epoch_milliseconds / 1000, self.time_zone)

    def match_rows(self, model: type[SyncedModel]) -> ColumnElement[bool]:
        """Match the patient's rows of model that are in a shared area and overlap the dates."""
        is_shared = (model.owner_id == self.patient_id) & model.area.in_(self.areas)
        return is_shared & self.date_conditions[model]

    def select_entry_day_index(self) -> ColumnElement[int]:
        """Return each entry's local day, from 0. PostgreSQL may not know the zone by name."""
        day_starts = [self._get_day_start(index) for index in range(1, self.day_count + 1)]
        thresholds = literal(day_starts, ARRAY(BigInteger))
        return func.width_bucket(Entry.recorded_at, thresholds).label("day_index")

    @cached_property
    def date_conditions(self) -> dict[type[SyncedModel], ColumnElement[bool]]:
        first_instant = self._get_day_start(0)
        last_instant = self._get_day_start(self.day_count) - 1
        # Without an end date, surgery lasts one day and other treatments are ongoing.
        treatment_end = func.coalesce(
            Treatment.end_date,
            case((Treatment.kind == TreatmentKind.SURGERY, Treatment.start_date), else_=date.max),
        )
        return {
            Appointment: Appointment.starts_at.between(first_instant, last_instant),
            Condition: Condition.since.is_(None) | (Condition.since <= self.last_date),
            DoseLog: DoseLog.scheduled_date.between(self.first_date, self.last_date),
            Entry: Entry.recorded_at.between(first_instant, last_instant),
            # A medication's dates are in its phases, which summarise_medications filters.
            Medication: true(),
            Question: ~Question.answered & (Question.created_at <= last_instant),
            Tracker: true(),
            Treatment: (Treatment.start_date <= self.last_date)
            & (treatment_end >= self.first_date),
            WearableSample: WearableSample.date.between(self.first_date, self.last_date),
        }

    def _get_day_start(self, day_index: int) -> int:
        midnight = datetime.combine(self.get_date(day_index), time.min, self.time_zone)
        return to_epoch_milliseconds(midnight)
