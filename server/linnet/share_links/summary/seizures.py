from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from linnet.records.areas import Area
from linnet.records.entries import Entry
from linnet.share_links.summary.scope import SummaryScope

RECENT_SEIZURE_COUNT = 3


@dataclass(frozen=True)
class SeizureSummary:
    count: int
    rescue_count: int
    longest_seconds: int | None
    # Newest first.
    recent_entries: Sequence[Entry]
    counts_by_day_index: dict[int, int]


def summarise_seizures(session: Session, scope: SummaryScope) -> SeizureSummary | None:
    is_seizure = scope.match_rows(Entry) & (Entry.area == Area.SEIZURES)
    days = session.execute(
        select(
            scope.select_entry_day_index(),
            func.count().label("seizure_count"),
            func.count().filter(Entry.rescue_medication_given.is_(True)).label("rescue_count"),
            func.max(Entry.seizure_duration_sec).label("longest_seconds"),
        )
        .where(is_seizure)
        .group_by("day_index")
    ).all()
    if not days:
        return None

    newest_first = select(Entry).where(is_seizure).order_by(Entry.recorded_at.desc())
    return SeizureSummary(
        count=sum(day.seizure_count for day in days),
        rescue_count=sum(day.rescue_count for day in days),
        longest_seconds=max(filter(None, (day.longest_seconds for day in days)), default=None),
        recent_entries=session.scalars(newest_first.limit(RECENT_SEIZURE_COUNT)).all(),
        counts_by_day_index={day.day_index: day.seizure_count for day in days},
    )
