from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

KM_PER_MILE = 1.609344
# Rounded down, so that a band of latitude derived from it contains the whole radius.
KM_PER_DEGREE_OF_LATITUDE = 111

Degrees = SQLColumnExpression[float] | float


def build_distance_km(
    latitude: Degrees, longitude: Degrees, other_latitude: Degrees, other_longitude: Degrees
) -> ColumnElement[float]:
    """Return the great-circle distance. earthdistance's <@> operator gives it in miles."""
    distance_to = func.point(longitude, latitude).op("<@>", return_type=Double[float]())
    return distance_to(func.point(other_longitude, other_latitude)) * KM_PER_MILE
