from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import ColumnElement, func, select, union
from sqlalchemy.orm import Session, aliased

from linnet.schemas import ApiModel, CountryCode, WithoutNul
from linnet.towns.distance import build_distance_km
from linnet.towns.models import Town
from linnet.towns.names import to_search_name

MAX_RESULT_COUNT = 12
MIN_QUERY_LENGTH = 2
MAX_NEARBY_CITY_DISTANCE_KM = 80


class TownSearchRequest(ApiModel):
    query: Annotated[str, StringConstraints(max_length=200), WithoutNul]
    # Towns in this country come first.
    country: CountryCode | None = None


class TownMatch(ApiModel):
    id: int
    name: str
    region: str | None
    country_code: str
    # Tells apart towns of one name. None for a city, and for a town far from any.
    nearby_city: str | None
    latitude: float
    longitude: float


class TownSearchResponse(ApiModel):
    items: list[TownMatch]


def find_towns(session: Session, request: TownSearchRequest) -> list[TownMatch]:
    """Match the start of a name, or a city's name in another language, or else a misspelling."""
    name = to_search_name(request.query.partition(",")[0])
    if len(name) < MIN_QUERY_LENGTH:
        return []
    has_prefix = Town.search_name.like(f"{name}%")
    matching_ids = union(
        select(Town.id).where(has_prefix),
        select(Town.id).where(Town.is_city, Town.alternative_names.contains([name])),
    )
    return _select_towns(
        session, Town.id.in_(matching_ids), (Town.search_name == name).desc(), request.country
    ) or _select_towns(
        session,
        Town.search_name.bool_op("%")(name),
        func.similarity(Town.search_name, name).desc(),
        request.country,
    )


def _select_towns(
    session: Session,
    condition: ColumnElement[bool],
    order: ColumnElement[bool] | ColumnElement[float],
    home_country: str | None,
) -> list[TownMatch]:
    towns = (
        select(Town)
        .where(condition)
        .order_by(Town.country_code.is_distinct_from(home_country), order, Town.population.desc())
        .limit(MAX_RESULT_COUNT)
    )
    city = aliased(Town)
    distance_km = build_distance_km(city.latitude, city.longitude, Town.latitude, Town.longitude)
    nearby_city = (
        select(city.name)
        .where(city.is_city, ~Town.is_city, city.country_code == Town.country_code)
        .where(distance_km <= MAX_NEARBY_CITY_DISTANCE_KM)
        .order_by(distance_km)
        .limit(1)
        .label("nearby_city")
    )
    rows = session.execute(towns.with_only_columns(*Town.__table__.columns, nearby_city))
    return [TownMatch.model_validate(row) for row in rows]
