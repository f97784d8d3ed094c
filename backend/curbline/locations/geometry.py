from math import asin, cos, radians, sin, sqrt
from typing import Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func, type_coerce

EARTH_RADIUS_M = 6_371_008.8

Degrees = SQLColumnExpression[float | None] | float


class Position(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


def get_distance_m(start: Position, end: Position) -> float:
    """Return the great-circle distance by the haversine formula."""
    latitude_term = sin(radians(end.lat - start.lat) / 2) ** 2
    longitude_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = latitude_term + cos(radians(start.lat)) * cos(radians(end.lat)) * longitude_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1.0)))


def build_haversine_expression(from_degrees: Degrees, to_degrees: Degrees) -> ColumnElement[float]:
    """Uses the cosine, because PostgreSQL raises when the squared sine of a tiny angle underflows."""
    return (1 - func.cosd(type_coerce(to_degrees, Double) - from_degrees, type_=Double)) * 0.5


def build_distance_m_expression(
    from_lat: Degrees, from_lng: Degrees, to_lat: Degrees, to_lng: Degrees
) -> ColumnElement[float]:
    """Return `get_distance_m` as SQL, so that a query can sort by it."""
    latitude_term = build_haversine_expression(from_lat, to_lat)
    longitude_term = build_haversine_expression(from_lng, to_lng)
    haversine = latitude_term + func.cosd(from_lat) * func.cosd(to_lat) * longitude_term
    # Rounding can take the haversine of antipodal points above 1, where asin raises.
    return type_coerce(2 * EARTH_RADIUS_M * func.asin(func.sqrt(func.least(haversine, 1.0))), Double[float]())
