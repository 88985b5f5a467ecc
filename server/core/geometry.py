"""Web Mercator (EPSG:3857) is the plane of every spatial index. Its unit is not the metre."""

import math

from django.contrib.gis.db.models import PointField
from django.contrib.gis.geos import Point
from django.db.models import BooleanField, F, Func, Value
from django.db.models.functions import Ln, Radians, Tan

MERCATOR_SRID = 3857
MERCATOR_RADIUS = 6_378_137.0
# The projection is undefined at the poles.
MAX_LATITUDE = 85.0
MAX_LONGITUDE = 180.0


def project_coordinates(lat: float, lng: float) -> tuple[float, float]:
    x = MERCATOR_RADIUS * math.radians(lng)
    y = MERCATOR_RADIUS * math.log(math.tan(math.pi / 4 + math.radians(lat) / 2))
    return x, y


def project_point(lat: float, lng: float) -> Point:
    return Point(*project_coordinates(lat, lng), srid=MERCATOR_SRID)


def build_projection_expression() -> Func:
    """`project_point` in SQL. Unlike ST_Transform, it reads no table while a dump is restored."""
    x = MERCATOR_RADIUS * Radians(F("lng"))
    y = MERCATOR_RADIUS * Ln(Tan(math.pi / 4 + Radians(F("lat")) / 2.0))
    point_field: PointField[Point, Point] = PointField(srid=MERCATOR_SRID)
    point = Func(x, y, function="ST_MakePoint", output_field=point_field)
    return Func(point, Value(MERCATOR_SRID), function="ST_SetSRID", output_field=point_field)


def get_metres_per_unit(lat: float) -> float:
    return math.cos(math.radians(lat))


def build_box_filter(west: float, south: float, east: float, north: float) -> Func:
    """Matches a `point` in projected bounds, through its index.

    The box is text because a GEOS polygon takes longer to build than the query takes to run.
    """
    diagonal = f"SRID={MERCATOR_SRID};LINESTRING({west} {south}, {east} {north})"
    return Func(
        "point",
        Value(diagonal),
        template="(%(expressions)s::geometry)",
        arg_joiner=" && ",
        output_field=BooleanField(),
    )
