from collections import defaultdict
from collections.abc import Hashable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from linnet.records.appointments import Appointment
from linnet.records.areas import Area
from linnet.records.base import SyncedModel
from linnet.records.conditions import Condition
from linnet.records.profiles import Profile
from linnet.records.questions import Question
from linnet.records.treatments import Treatment
from linnet.records.wearable_samples import WearableMetric
from linnet.share_links.models import ShareLink
from linnet.share_links.summary.medications import MedicationSummary, summarise_medications
from linnet.share_links.summary.scope import SummaryScope
from linnet.share_links.summary.seizures import SeizureSummary, summarise_seizures
from linnet.share_links.summary.trackers import DayValues, TrackerSummary, summarise_trackers
from linnet.share_links.summary.wearables import summarise_wearables

Model = TypeVar("Model", bound=SyncedModel)

_list_time_zone_names = cache(available_timezones)


@dataclass(frozen=True)
class Summary:
    scope: SummaryScope
    profile: Profile
    # Epoch milliseconds of the latest change to a shared row.
    updated_at: int | None
    medications: list[MedicationSummary]
    seizures: SeizureSummary | None
    trackers: list[TrackerSummary]
    wearables: dict[WearableMetric, list[DayValues]]
    treatments: Sequence[Treatment]
    appointments: Sequence[Appointment]
    conditions: Sequence[Condition]
    questions: Sequence[Question]

    def group_appointments(self) -> list[list[Appointment]]:
        """Put repeats that differ only in time, such as radiotherapy sessions, in one group."""
        groups: dict[Hashable, list[Appointment]] = defaultdict(list)
        for row in self.appointments:
            details = (row.title, row.clinician, row.location, row.notes, row.status)
            groups[row.series_id or row.id, details].append(row)
        return list(groups.values())

    def list_record_titles(self) -> dict[UUID, str]:
        """Return the titles that a question may cite: only those of records in this summary."""
        titles = {medication.id: medication.name for medication in self.medications}
        titles |= {treatment.id: treatment.title for treatment in self.treatments}
        return titles | {appointment.id: appointment.title for appointment in self.appointments}


def build_summary(session: Session, link: ShareLink) -> Summary:
    profile = session.get_one(Profile, (link.patient_id, link.patient_id))
    is_zone_known = profile.time_zone in _list_time_zone_names()
    scope = SummaryScope(
        patient_id=link.patient_id,
        areas=frozenset(map(Area, link.areas)),
        first_date=link.range_from,
        last_date=link.range_to,
        time_zone=ZoneInfo(profile.time_zone if is_zone_known else "UTC"),
    )
    return Summary(
        scope=scope,
        profile=profile,
        updated_at=_get_latest_update(session, scope),
        medications=summarise_medications(session, scope),
        seizures=summarise_seizures(session, scope),
        trackers=summarise_trackers(session, scope),
        wearables=summarise_wearables(session, scope),
        treatments=_list_rows(session, scope, Treatment, Treatment.start_date.desc()),
        appointments=_list_rows(session, scope, Appointment, Appointment.starts_at.desc()),
        conditions=_list_rows(session, scope, Condition, Condition.label),
        questions=_list_rows(session, scope, Question, Question.sort_order),
    )


def _list_rows(
    session: Session, scope: SummaryScope, model: type[Model], order: SQLColumnExpression[object]
) -> Sequence[Model]:
    return session.scalars(select(model).where(scope.match_rows(model)).order_by(order)).all()


def _get_latest_update(session: Session, scope: SummaryScope) -> int | None:
    latest_updates = [
        select(func.max(model.updated_at)).where(scope.match_rows(model)).scalar_subquery()
        for model in scope.date_conditions
    ]
    updated_at: int | None = session.scalar(select(func.greatest(*latest_updates)))
    return updated_at
