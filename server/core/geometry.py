"""Web Mercator (EPSG:3857) is the plane of every spatial index. Its unit is not the metre."""

import math
from collections.abc import Iterable

from django.contrib.gis.db.models import PointField
from django.contrib.gis.geos import Point
from django.db.models import BooleanField, F, Func, Value
from django.db.models.functions import Ln, Radians, Tan

MERCATOR_SRID = 3857
MERCATOR_RADIUS = 6_378_137.0
# The projection is undefined at the poles.
MAX_LATITUDE = 85.0
MAX_LONGITUDE = 180.0

# West, south, east and north, in projected units.
Box = tuple[float, float, float, float]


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


def build_bounding_box(lat: float, lng: float, radius_m: float) -> Box:
    """The projected square that contains the circle of `radius_m` around a location."""
    x, y = project_coordinates(lat, lng)
    radius = radius_m / get_metres_per_unit(lat)
    return x - radius, y - radius, x + radius, y + radius


def format_box(box: Box) -> str:
    """Text, because a GEOS polygon takes longer to build than its query takes to run."""
    west, south, east, north = box
    return f"SRID={MERCATOR_SRID};LINESTRING({west} {south}, {east} {north})"


class Overlaps(Func):
    template = "(%(expressions)s)"
    arg_joiner = " && "
    output_field = BooleanField()


def build_box_filter(box: Box) -> Overlaps:
    """Matches a `point` in `box`, through its index."""
    return Overlaps("point", Value(format_box(box)))


def build_any_box_filter(boxes: Iterable[Box]) -> Overlaps:
    """One bitmap scan serves all `boxes`, but cannot order by distance as a KNN scan does."""
    box_texts = Value([format_box(box) for box in boxes])
    return Overlaps("point", Func(box_texts, template="ANY(%(expressions)s::text[]::geometry[])"))
