from collections import Counter
from collections.abc import Sequence

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from linnet.trials.comparison import compare_age, compare_requirement
from linnet.trials.eligibility.requirements import RequirementKind
from linnet.trials.keywords import ParsedKeyword, parse_keyword
from linnet.trials.models import Trial, TrialLocation, TrialSource
from linnet.trials.schemas import (
    ComparisonOutcome,
    Coordinates,
    NearestSite,
    TrialListSource,
    TrialOverview,
    TrialParticipant,
    TrialSearchRequest,
    TrialSearchResponse,
)
from linnet.trials.search_query import build_location_distance_km, build_search_query

NEARBY_RADIUS_KM = 400


def find_trials(session: Session, request: TrialSearchRequest) -> TrialSearchResponse:
    keyword = parse_keyword(request.keyword or "")
    trial_ids, total_count = _find_page(session, request, keyword)
    end_offset = request.offset + len(trial_ids)
    trials = session.scalars(select(Trial).where(Trial.id.in_(trial_ids)))
    ordered_trials = sorted(trials, key=lambda trial: trial_ids.index(trial.id))
    source = session.scalar(select(TrialSource))
    return TrialSearchResponse(
        items=build_overviews(session, ordered_trials, request),
        total_count=total_count,
        next_offset=end_offset if end_offset < total_count else None,
        tumour_families=keyword.families,
        source=TrialListSource.model_validate(source) if source else None,
    )


def build_overviews(
    session: Session, trials: Sequence[Trial], participant: TrialParticipant
) -> list[TrialOverview]:
    origin = participant.origin
    nearest_sites = _find_nearest_sites(session, trials, origin) if origin else {}
    return [_build_overview(trial, participant, nearest_sites.get(trial.id)) for trial in trials]


def _find_page(
    session: Session, request: TrialSearchRequest, keyword: ParsedKeyword
) -> tuple[list[str], int]:
    """Return the page's trial ids, and the number of matches on all pages."""
    if request.origin and request.sort == "distance" and request.radius_km is None:
        # If nearby trials fill the page, the distances to all other sites are not needed.
        nearby_request = request.model_copy(update={"radius_km": NEARBY_RADIUS_KM})
        trial_ids, _ = _find_page(session, nearby_request, keyword)
        if len(trial_ids) == request.limit:
            return trial_ids, _count_matches(session, request, keyword)

    query = build_search_query(request, keyword).add_columns(func.count().over())
    rows = session.execute(query.offset(request.offset).limit(request.limit)).all()
    if rows:
        return [row[0] for row in rows], rows[0][1]
    return [], _count_matches(session, request, keyword) if request.offset else 0


def _count_matches(session: Session, request: TrialSearchRequest, keyword: ParsedKeyword) -> int:
    matches = build_search_query(request, keyword).order_by(None).subquery()
    return session.scalars(select(func.count()).select_from(matches)).one()


def _find_nearest_sites(
    session: Session, trials: Sequence[Trial], origin: Coordinates
) -> dict[str, NearestSite]:
    distance_km = build_location_distance_km(origin).label("distance_km")
    rows = session.execute(
        select(TrialLocation.trial_id, TrialLocation.city, distance_km)
        .where(TrialLocation.trial_id.in_([trial.id for trial in trials]))
        .ext(distinct_on(TrialLocation.trial_id))
        .order_by(TrialLocation.trial_id, distance_km)
    )
    return {row.trial_id: NearestSite.model_validate(row) for row in rows}


def _build_overview(
    trial: Trial, participant: TrialParticipant, nearest_site: NearestSite | None
) -> TrialOverview:
    outcome_counts = Counter(
        compare_requirement(kind, value, participant.details)
        for kind in RequirementKind
        if (value := getattr(trial, kind))
    )
    if age_requirement := compare_age(trial, participant):
        outcome_counts[age_requirement.outcome] += 1
    return TrialOverview(
        trial_id=trial.id,
        title=trial.title,
        status=trial.status,
        phases=trial.phases,
        site_count=trial.site_count,
        countries=trial.countries,
        nearest_site=nearest_site,
        match_count=outcome_counts[ComparisonOutcome.MATCH],
        mismatch_count=outcome_counts[ComparisonOutcome.MISMATCH],
        unknown_count=outcome_counts[ComparisonOutcome.UNKNOWN],
    )
