import math
import re

from sqlalchemy import select
from sqlalchemy.orm import Session

from linnet.errors import NotFoundError
from linnet.trials.comparison import compare_age, compare_requirement
from linnet.trials.models import Trial, TrialDocument, TrialLocation
from linnet.trials.schemas import (
    ComparedRequirement,
    Coordinates,
    TrialContent,
    TrialParticipant,
    TrialRecord,
    TrialSite,
)
from linnet.trials.search import build_overviews
from linnet.trials.search_query import build_location_distance_km

_REGISTRY_ID = re.compile(r"NCT\d{8}")


def build_trial_record(
    session: Session, trial_id: str, participant: TrialParticipant
) -> TrialRecord:
    """Raise NotFoundError if trial_id has never been imported."""
    trial = session.get(Trial, trial_id.upper())
    if trial is None:
        raise NotFoundError(f"Trial not found: trial_id={trial_id}")
    content = TrialContent.model_validate(session.get_one(TrialDocument, trial.id).content)
    if participant.origin:
        _set_distances(session, trial.id, content.sites, participant.origin)
    content.sites.sort(key=_get_site_order)
    (overview,) = build_overviews(session, [trial], participant)
    return TrialRecord(
        **overview.model_dump(),
        **content.model_dump(exclude={"requirements"}),
        updated_on=trial.updated_on,
        registry_url=_build_registry_url(trial.id),
        age_requirement=compare_age(trial, participant),
        requirements=[
            ComparedRequirement(
                **item.model_dump(),
                outcome=compare_requirement(item.kind, item.value, participant.details),
            )
            for item in content.requirements
        ],
    )


def _build_registry_url(trial_id: str) -> str | None:
    is_registered = _REGISTRY_ID.fullmatch(trial_id)
    return f"https://clinicaltrials.gov/study/{trial_id}" if is_registered else None


def _set_distances(
    session: Session, trial_id: str, sites: list[TrialSite], origin: Coordinates
) -> None:
    rows = session.execute(
        select(
            TrialLocation.latitude, TrialLocation.longitude, build_location_distance_km(origin)
        ).where(TrialLocation.trial_id == trial_id)
    )
    distances_km = {Coordinates.model_validate(row): row[2] for row in rows}
    for site in sites:
        site.distance_km = distances_km.get(site.coordinates) if site.coordinates else None


def _get_site_order(site: TrialSite) -> tuple[bool, float, str, str]:
    distance_km = math.inf if site.distance_km is None else site.distance_km
    return not site.status.is_open, distance_km, site.country or "", site.city or ""
