"""Builds the SQL that filters and orders trials."""

from collections.abc import Iterator
from functools import reduce
from operator import add

from sqlalchemy import ColumnElement, Select, Subquery, case, func, or_, select

from linnet.records.profiles import TrialDetails
from linnet.towns.distance import KM_PER_DEGREE_OF_LATITUDE, build_distance_km
from linnet.trials.comparison import list_possible_ages, list_values_with_outcome
from linnet.trials.eligibility.requirements import RequirementKind
from linnet.trials.keywords import ParsedKeyword
from linnet.trials.models import TEXT_SEARCH_CONFIGURATION, Trial, TrialLocation, TrialWords
from linnet.trials.schemas import (
    OPEN_STATUSES,
    ComparisonOutcome,
    Coordinates,
    TrialSearchRequest,
    TrialStatus,
)
from linnet.tumours.recognition import ROOT_FAMILY, list_broader_families

# A shorter word is more likely an abbreviation than unfinished: "CAR" must not find "carcinoma".
MIN_PREFIX_LENGTH = 5


def build_search_query(request: TrialSearchRequest, keyword: ParsedKeyword) -> Select[str]:
    """Select the ids of all matching trials, in order."""
    if keyword.trial_id:
        # Someone who has a trial's number needs to see it, even if it is closed or far away.
        return select(Trial.id).where(
            Trial.id == keyword.trial_id, Trial.status != TrialStatus.UNLISTED
        )
    query = select(Trial.id).where(*_generate_filters(request, keyword))
    if keyword.term_groups:
        query = query.join(TrialWords).where(_match_terms(keyword.term_groups))
    if request.origin and (request.radius_km or request.sort == "distance"):
        distances = _select_distances(request.origin, request)
        query = query.join(
            distances, distances.c.trial_id == Trial.id, isouter=request.radius_km is None
        )
        if request.sort == "distance":
            query = query.order_by(distances.c.distance_km)
    return _order_by_fit(query, request.details, keyword)


def build_location_distance_km(origin: Coordinates) -> ColumnElement[float]:
    return build_distance_km(
        TrialLocation.latitude, TrialLocation.longitude, origin.latitude, origin.longitude
    )


def _generate_filters(
    request: TrialSearchRequest, keyword: ParsedKeyword
) -> Iterator[ColumnElement[bool]]:
    if request.include_closed:
        yield Trial.status != TrialStatus.UNLISTED
    else:
        yield Trial.status.in_(OPEN_STATUSES)
    if ages := list_possible_ages(request):
        # Someone aged 0 may have reached a minimum of 6 months.
        yield or_(Trial.minimum_age_years.is_(None), Trial.minimum_age_years < max(ages) + 1)
        yield or_(Trial.maximum_age_years.is_(None), Trial.maximum_age_years >= min(ages))
    if request.phases:
        yield Trial.phases.overlap(request.phases)
    if keyword.families:
        yield or_(
            Trial.families_with_broader.overlap(keyword.families),
            Trial.families.overlap(sorted(list_broader_families(keyword.families))),
        )


def _match_terms(term_groups: list[list[str]]) -> ColumnElement[bool]:
    text_query = _build_text_query(term_groups)
    # A query of only stop words, such as "that has", is empty and would match nothing.
    return or_(func.numnode(text_query) == 0, TrialWords.text_vector.bool_op("@@")(text_query))


def _build_text_query(term_groups: list[list[str]]) -> ColumnElement[str]:
    """Terms hold only letters, digits and spaces, so none contains a tsquery operator."""
    groups = [[term.replace(" ", " & ") for term in group] for group in term_groups]
    last_typed_word = term_groups[-1][0].split()[-1]
    if len(last_typed_word) >= MIN_PREFIX_LENGTH:
        groups[-1][0] += ":*"
    expression = " & ".join(f"({' | '.join(group)})" for group in groups)
    return func.to_tsquery(TEXT_SEARCH_CONFIGURATION, expression)


def _select_distances(origin: Coordinates, request: TrialSearchRequest) -> Subquery:
    distance_km = build_location_distance_km(origin)
    query = select(TrialLocation.trial_id, func.min(distance_km).label("distance_km")).where(
        TrialLocation.is_open.in_([True, False] if request.include_closed else [True])
    )
    if request.radius_km:
        margin = request.radius_km / KM_PER_DEGREE_OF_LATITUDE
        query = query.where(
            TrialLocation.latitude.between(origin.latitude - margin, origin.latitude + margin),
            distance_km <= request.radius_km,
        )
    return query.group_by(TrialLocation.trial_id).subquery()


def _order_by_fit(
    query: Select[str], details: TrialDetails | None, keyword: ParsedKeyword
) -> Select[str]:
    query = query.order_by(Trial.status.in_(OPEN_STATUSES).desc())
    if mismatches := _list_outcome_conditions(ComparisonOutcome.MISMATCH, details):
        query = query.order_by(_count_true(mismatches))
    if keyword.term_groups:
        is_topic = TrialWords.topic_vector.bool_op("@@")(_build_text_query(keyword.term_groups))
        query = query.order_by(is_topic.desc())
    if keyword.families:
        close_families = sorted(list_broader_families(keyword.families) - {ROOT_FAMILY})
        query = query.order_by(
            case(
                (Trial.title_families.overlap(keyword.families), 0),
                (Trial.families_with_broader.overlap(keyword.families), 1),
                (Trial.families.overlap(close_families), 2),
                else_=3,
            )
        )
    if matches := _list_outcome_conditions(ComparisonOutcome.MATCH, details):
        query = query.order_by(_count_true(matches).desc())
    return query.order_by(
        Trial.status != TrialStatus.RECRUITING,
        # Trials of medicines have a phase. Surveys and registries have none.
        func.cardinality(Trial.phases) == 0,
        Trial.updated_on.desc().nulls_last(),
        Trial.id,
    )


def _list_outcome_conditions(
    outcome: ComparisonOutcome, details: TrialDetails | None
) -> list[ColumnElement[bool]]:
    return [
        Trial.__table__.columns[kind].in_(values)
        for kind in RequirementKind
        if (values := list_values_with_outcome(kind, outcome, details))
    ]


def _count_true(conditions: list[ColumnElement[bool]]) -> ColumnElement[int]:
    return reduce(add, (case((condition, 1), else_=0) for condition in conditions))
