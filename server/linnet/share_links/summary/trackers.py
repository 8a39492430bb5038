from collections import defaultdict
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from linnet.records.areas import Area
from linnet.records.entries import Entry
from linnet.records.trackers import Tracker, TrackerType
from linnet.share_links.summary.scope import SummaryScope


@dataclass(frozen=True)
class DayValues:
    day_index: int
    mean: float
    first: float
    last: float
    minimum: float
    maximum: float

    @classmethod
    def from_single_value(cls, day_index: int, value: float) -> "DayValues":
        return cls(day_index, value, value, value, value, value)


@dataclass(frozen=True)
class ChoiceFrequency:
    choice: str
    entry_count: int
    first_recorded_at: int
    last_recorded_at: int


@dataclass(frozen=True)
class TrackerSummary:
    tracker: Tracker
    # In date order. Empty for a choice tracker.
    days: list[DayValues]
    # Most frequent first. Empty for the other types.
    choices: list[ChoiceFrequency]


def summarise_trackers(session: Session, scope: SummaryScope) -> list[TrackerSummary]:
    """Return each tracker other than seizures. An archived one needs entries within the dates."""
    days_by_tracker = _aggregate_days(session, scope)
    choices_by_tracker = _aggregate_choices(session, scope)
    trackers = session.scalars(
        select(Tracker)
        .where(scope.match_rows(Tracker), Tracker.area != Area.SEIZURES)
        .order_by(Tracker.name)
    )
    summaries = [
        TrackerSummary(tracker, days_by_tracker[tracker.id], choices_by_tracker[tracker.id])
        for tracker in trackers
    ]
    return [item for item in summaries if item.days or item.choices or not item.tracker.archived]


def _aggregate_days(session: Session, scope: SummaryScope) -> defaultdict[UUID, list[DayValues]]:
    ordered_values = func.array_agg(aggregate_order_by(Entry.value, Entry.recorded_at))
    rows = session.execute(
        select(Entry.tracker_id, Entry.value_type, scope.select_entry_day_index(), ordered_values)
        .where(scope.match_rows(Entry), Entry.value.is_not(None))
        .group_by(Entry.tracker_id, Entry.value_type, "day_index")
        .order_by("day_index")
    )
    days_by_tracker = defaultdict(list)
    for tracker_id, value_type, day_index, stored_values in rows:
        # The query excludes NULL values.
        values = cast(list[float], stored_values)
        days_by_tracker[tracker_id].append(_summarise_day(value_type, day_index, values))
    return days_by_tracker


def _summarise_day(value_type: TrackerType, day_index: int, values: list[float]) -> DayValues:
    match value_type:
        case TrackerType.COUNT:
            return DayValues.from_single_value(day_index, sum(values))
        case TrackerType.BOOLEAN:
            return DayValues.from_single_value(day_index, max(values))
        case _:
            mean = sum(values) / len(values)
            return DayValues(day_index, mean, values[0], values[-1], min(values), max(values))


def _aggregate_choices(
    session: Session, scope: SummaryScope
) -> defaultdict[UUID, list[ChoiceFrequency]]:
    rows = session.execute(
        select(
            Entry.tracker_id,
            Entry.choice,
            func.count(),
            func.min(Entry.recorded_at),
            func.max(Entry.recorded_at),
        )
        .where(scope.match_rows(Entry), Entry.choice.is_not(None))
        .group_by(Entry.tracker_id, Entry.choice)
        .order_by(func.count().desc(), Entry.choice)
    )
    choices_by_tracker = defaultdict(list)
    for tracker_id, choice, entry_count, first_recorded_at, last_recorded_at in rows:
        frequency = ChoiceFrequency(str(choice), entry_count, first_recorded_at, last_recorded_at)
        choices_by_tracker[tracker_id].append(frequency)
    return choices_by_tracker
