"""The square grid on which the map counts records. A cell's side is 2**level microdegrees."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any, NamedTuple

from django.db.models import Count, F, IntegerField, Q, QuerySet, Sum
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast

from core.geometry import build_box_filter, project_coordinates
from dashboards.models import MapCell

MICRODEGREES_PER_DEGREE = 1e6
# Sides from 228 m to 34 degrees. A viewport with smaller cells is small enough to count live.
STORED_LEVELS = range(11, 26)
MAX_CELLS_PER_SIDE = 16


class Cell(NamedTuple):
    record_count: int
    lat_sum: int
    lng_sum: int


def convert_to_microdegrees(degrees: float) -> int:
    return round(degrees * MICRODEGREES_PER_DEGREE)


@dataclass(frozen=True)
class Viewport:
    west: float
    south: float
    east: float
    north: float

    @property
    def level(self) -> int:
        """The finest level at which the longer side spans under `MAX_CELLS_PER_SIDE` cells."""
        span = convert_to_microdegrees(max(self.east - self.west, self.north - self.south))
        return (span // MAX_CELLS_PER_SIDE).bit_length()

    def get_cell_index(self, degrees: float) -> int:
        return convert_to_microdegrees(degrees) >> self.level

    def build_coordinate_filter(self) -> Q:
        return Q(lng__range=(self.west, self.east), lat__range=(self.south, self.north))

    def build_location_filter(self) -> Q:
        """The exact coordinate filter, with a condition that the spatial index can serve."""
        south_west = project_coordinates(self.south, self.west)
        north_east = project_coordinates(self.north, self.east)
        return Q(build_box_filter((*south_west, *north_east))) & self.build_coordinate_filter()


def read_stored_cells(cells: QuerySet[MapCell], viewport: Viewport) -> list[Cell]:
    """The non-empty cells that touch `viewport`, whose level must be in `STORED_LEVELS`."""
    get_index = viewport.get_cell_index
    rows = (
        cells.filter(
            level=viewport.level,
            # A list makes one index descent per column; a range would scan every latitude.
            x__in=range(get_index(viewport.west), get_index(viewport.east) + 1),
            y__range=(get_index(viewport.south), get_index(viewport.north)),
        )
        .values_list("x", "y")
        .annotate(Sum("record_count"), Sum("lat_sum"), Sum("lng_sum"))
    )
    return [Cell(count, lat_sum, lng_sum) for _, _, count, lat_sum, lng_sum in rows if count]


def build_microdegrees_expression(field_name: str) -> Combinable:
    return Cast(F(field_name) * MICRODEGREES_PER_DEGREE, IntegerField())


def count_cells(records: QuerySet[Any], viewport: Viewport) -> list[Cell]:
    """The non-empty cells of `records`, counted by the database at the time of the call."""
    lat = build_microdegrees_expression("lat")
    lng = build_microdegrees_expression("lng")
    rows = (
        records.annotate(x=lng.bitrightshift(viewport.level), y=lat.bitrightshift(viewport.level))
        .values_list("x", "y")
        .annotate(record_count=Count("*"), lat_sum=Sum(lat), lng_sum=Sum(lng))
    )
    return [Cell(*figures) for _, _, *figures in rows]


def group_into_cells(locations: Iterable[tuple[float, float]], viewport: Viewport) -> list[Cell]:
    """`count_cells` for (lat, lng) pairs that are aggregates, which SQL cannot group again."""
    cells: dict[tuple[int, int], Cell] = {}
    for lat, lng in locations:
        index = viewport.get_cell_index(lng), viewport.get_cell_index(lat)
        cell = cells.get(index, Cell(0, 0, 0))
        cells[index] = Cell(
            cell.record_count + 1,
            cell.lat_sum + convert_to_microdegrees(lat),
            cell.lng_sum + convert_to_microdegrees(lng),
        )
    return list(cells.values())
