from collections.abc import Iterator
from typing import Annotated

from pydantic import StringConstraints
from sqlalchemy import Select, case, func, select, union
from sqlalchemy.orm import Session, aliased

from linnet.schemas import ApiModel, CountryCode, WithoutNul
from linnet.towns.areas import split_area
from linnet.towns.distance import build_distance_km
from linnet.towns.models import Town
from linnet.towns.names import to_search_name

MAX_RESULT_COUNT = 12
MIN_QUERY_LENGTH = 2
MAX_NEARBY_CITY_DISTANCE_KM = 80
# Added to the trigram similarity of a city, and of a town in the home country.
SIMILARITY_BONUS = 0.15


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
    for query in _generate_queries(request):
        if towns := _load_matches(session, query):
            return towns
    return []


def _generate_queries(request: TownSearchRequest) -> Iterator[Select[Town]]:
    """Yield each reading of request.query, from the most literal to a misspelling."""
    whole_name = to_search_name(request.query)
    first_part = to_search_name(request.query.partition(",")[0])
    if len(first_part) < MIN_QUERY_LENGTH:
        return
    yield _select_by_name(whole_name, request.country)
    if name_and_area := split_area(whole_name):
        name, area = name_and_area
        query = _select_by_name(name, request.country).where(Town.country_code == area.country_code)
        yield query.where(Town.region == area.region) if area.region else query
    if first_part != whole_name:
        yield _select_by_name(first_part, request.country)
    yield _select_by_similarity(first_part, request.country)


def _select_by_name(name: str, home_country: str | None) -> Select[Town]:
    """Match the start of a name, whole words inside it, or a city's name in another language."""
    matching_ids = union(
        select(Town.id).where(Town.search_name.like(f"{name}%")),
        select(Town.id).where(Town.search_name.like(f"% {name}")),
        select(Town.id).where(Town.search_name.like(f"% {name} %")),
        select(Town.id).where(Town.is_city, Town.alternative_names.contains([name])),
    )
    # "Newcastle" means Newcastle upon Tyne more often than a village of exactly that name.
    is_longer_word = Town.search_name.regexp_match(rf"^{name}\w")
    is_likely = (Town.search_name == name) | (Town.is_city & ~is_longer_word)
    is_abroad = Town.country_code.is_distinct_from(home_country)
    query = select(Town).where(Town.id.in_(matching_ids))
    return query.order_by(is_abroad, is_likely.desc(), Town.population.desc())


def _select_by_similarity(name: str, home_country: str | None) -> Select[Town]:
    score = (
        func.similarity(Town.search_name, name)
        + case((Town.country_code == home_country, SIMILARITY_BONUS), else_=0)
        + case((Town.is_city, SIMILARITY_BONUS), else_=0)
    )
    query = select(Town).where(Town.search_name.bool_op("%")(name))
    return query.order_by(score.desc(), Town.population.desc())


def _load_matches(session: Session, query: Select[Town]) -> list[TownMatch]:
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
    query = query.with_only_columns(*Town.__table__.columns, nearby_city)
    rows = session.execute(query.limit(MAX_RESULT_COUNT))
    return [TownMatch.model_validate(row) for row in rows]
