"""Web Mercator (EPSG:3857) is the plane of every spatial index. Its unit is not the metre."""

import math

from django.contrib.gis.db.models import PointField
from django.contrib.gis.geos import Point, Polygon
from django.db.models import F, Func, Value
from django.db.models.functions import Ln, Radians, Tan

MERCATOR_SRID = 3857
MERCATOR_RADIUS = 6_378_137.0
# The projection is undefined at the poles.
MAX_LATITUDE = 85.0
MAX_LONGITUDE = 180.0


def project_point(lat: float, lng: float) -> Point:
    x = MERCATOR_RADIUS * math.radians(lng)
    y = MERCATOR_RADIUS * math.log(math.tan(math.pi / 4 + math.radians(lat) / 2))
    return Point(x, y, srid=MERCATOR_SRID)


def build_projection_expression() -> Func:
    """`project_point` in SQL. Unlike ST_Transform, it reads no table while a dump is restored."""
    x = MERCATOR_RADIUS * Radians(F("lng"))
    y = MERCATOR_RADIUS * Ln(Tan(math.pi / 4 + Radians(F("lat")) / 2.0))
    point_field: PointField[Point, Point] = PointField(srid=MERCATOR_SRID)
    point = Func(x, y, function="ST_MakePoint", output_field=point_field)
    return Func(point, Value(MERCATOR_SRID), function="ST_SetSRID", output_field=point_field)


def get_metres_per_unit(lat: float) -> float:
    return math.cos(math.radians(lat))


def build_bounding_square(lat: float, lng: float, radius_m: float) -> Polygon:
    """The projected square that contains the circle of `radius_m` around a location."""
    x, y = project_point(lat, lng).coords
    radius = radius_m / get_metres_per_unit(lat)
    square = Polygon.from_bbox((x - radius, y - radius, x + radius, y + radius))
    square.srid = MERCATOR_SRID
    return square
