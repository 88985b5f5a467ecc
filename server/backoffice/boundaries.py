"""Reads an agency's boundary from GeoJSON.

The geometry is built from the coordinates with GEOS. An upload never reaches GDAL, whose versions
before 3.9 open the file or URL that a `crs` member names.
"""

import json
import re
from typing import Any

from django.contrib.gis.geos import GeometryCollection, MultiPolygon, Polygon
from django.core.exceptions import ValidationError

from core.geometry import MAX_LATITUDE, MAX_LONGITUDE

WGS84_SRID = 4326
WGS84_NAME_PATTERN = re.compile(r"(CRS:?84|[:/]4326)$", re.IGNORECASE)
MIN_RING_LENGTH = 4
EXPORT_HINT = "Export the boundary as GeoJSON in WGS 84 (EPSG:4326)."

Position = tuple[float, float]


def require_list(value: Any, name: str) -> list[Any]:
    if not isinstance(value, list) or not value:
        raise ValidationError(f"The {name} must be a list that is not empty. {EXPORT_HINT}")
    return value


def parse_position(value: Any) -> Position:
    numbers = value[:2] if isinstance(value, list) else []
    if len(numbers) < 2 or any(type(number) not in (int, float) for number in numbers):
        raise ValidationError(
            "A point must be two numbers, [longitude, latitude], "
            f"but one is {json.dumps(value)[:60]}."
        )
    lng, lat = numbers
    if not (abs(lng) <= MAX_LONGITUDE and abs(lat) <= MAX_LATITUDE):
        raise ValidationError(
            f"The point {numbers} is not [longitude, latitude] in degrees: the file is projected, "
            f"or has the two in the other order. {EXPORT_HINT}"
        )
    return lng, lat


def parse_ring(value: Any) -> list[Position]:
    ring = [parse_position(position) for position in require_list(value, "points of a ring")]
    if len(ring) < MIN_RING_LENGTH or ring[0] != ring[-1]:
        raise ValidationError(
            f"The ring that starts at {list(ring[0])} is not closed. It needs at least "
            f"{MIN_RING_LENGTH} points, and its last point must repeat the first."
        )
    return ring


def parse_polygon(value: Any) -> Polygon:
    polygon = Polygon(*(parse_ring(ring) for ring in require_list(value, "rings of a polygon")))
    if not polygon.valid:
        raise ValidationError(
            f"A polygon is invalid: {polygon.valid_reason}. Repair it in a GIS program, such as "
            "with Fix Geometries in QGIS."
        )
    return polygon


def check_crs(crs: Any) -> None:
    match crs:
        case None:
            return
        case {"properties": {"name": str(name)}} if WGS84_NAME_PATTERN.search(name):
            return
    raise ValidationError(
        f"The file uses another coordinate system: {json.dumps(crs)[:120]}. {EXPORT_HINT}"
    )


def collect_polygons(node: Any) -> list[Polygon]:
    if not isinstance(node, dict):
        raise ValidationError(f"The file, or a feature in it, has no geometry. {EXPORT_HINT}")
    check_crs(node.get("crs"))
    match node.get("type"):
        case "FeatureCollection":
            features = require_list(node.get("features"), "features")
            return [polygon for feature in features for polygon in collect_polygons(feature)]
        case "Feature":
            return collect_polygons(node.get("geometry"))
        case "MultiPolygon":
            parts = require_list(node.get("coordinates"), "coordinates")
            return [parse_polygon(part) for part in parts]
        case "Polygon":
            return [parse_polygon(node.get("coordinates"))]
    raise ValidationError(
        "A boundary is a Polygon, MultiPolygon, Feature or FeatureCollection, "
        f"but the file has the type {json.dumps(node.get('type'))[:40]}."
    )


def parse_boundary(content: bytes) -> MultiPolygon:
    """The union of all polygons in `content`. Raises `ValidationError` with the cause."""
    try:
        polygons = collect_polygons(json.loads(content))
    except (ValueError, RecursionError) as error:
        raise ValidationError(f"The file is not valid JSON ({error}). {EXPORT_HINT}") from error
    area = GeometryCollection(polygons).unary_union
    boundary = area if isinstance(area, MultiPolygon) else MultiPolygon(area)
    boundary.srid = WGS84_SRID
    return boundary
