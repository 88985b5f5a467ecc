"""Builds the JSON of `MapPinsSerializer` directly; for 500 pins DRF is slower than the queries."""

from collections.abc import Sequence
from typing import Any

from accounts.models import User
from core.text import convert_to_camel_case
from dashboards.map import grid
from dashboards.map.layers import LayerSource, build_layer_sources
from dashboards.models import MapLayer

MAX_PINS_PER_LAYER = 500
# Edge cells reach outside the viewport, so up to this count the viewport may still hold few.
MAX_COUNT_FOR_PIN_QUERY = 2 * MAX_PINS_PER_LAYER

JsonObject = dict[str, Any]


def read_pins(source: LayerSource, limit: int | None = None) -> list[JsonObject]:
    columns = ("id", "lat", "lng", *source.columns)
    json_names = [convert_to_camel_case(column) for column in columns]
    rows = source.records.values_list(*columns)[:limit]
    return [dict(zip(json_names, row, strict=True)) for row in rows]


def count_live_cells(source: LayerSource, viewport: grid.Viewport) -> list[grid.Cell]:
    if source.layer == MapLayer.PROJECTS:
        rows = source.records.values_list("id", "lat", "lng")
        return grid.group_into_cells(((lat, lng) for _, lat, lng in rows), viewport)
    return grid.count_cells(source.records, viewport)


def build_weighted_point(layer: MapLayer, cell: grid.Cell) -> JsonObject:
    return {
        "layer": layer.value,
        "lat": cell.lat_sum // cell.record_count / grid.MICRODEGREES_PER_DEGREE,
        "lng": cell.lng_sum // cell.record_count / grid.MICRODEGREES_PER_DEGREE,
        "count": cell.record_count,
    }


def read_layer(
    source: LayerSource, viewport: grid.Viewport
) -> tuple[list[JsonObject], list[JsonObject]]:
    """The layer's pins and its weighted points. At most one of the two lists has items."""
    if source.stored_cells is None or viewport.level not in grid.STORED_LEVELS:
        # A live count costs as much as the pins, which usually make it unnecessary.
        pins = read_pins(source, MAX_PINS_PER_LAYER + 1)
        if len(pins) <= MAX_PINS_PER_LAYER:
            return pins, []
        cells = count_live_cells(source, viewport)
    else:
        cells = grid.read_stored_cells(source.stored_cells, viewport)
        if 0 < sum(cell.record_count for cell in cells) <= MAX_COUNT_FOR_PIN_QUERY:
            # The count bounds this query. A LIMIT would make the planner try a sequential scan.
            pins = read_pins(source)
            if len(pins) <= MAX_PINS_PER_LAYER:
                return pins, []
    return [], [build_weighted_point(source.layer, cell) for cell in cells]


def get_map_pins(
    *,
    user: User | None,
    viewport: grid.Viewport,
    layers: Sequence[str],
    categories: Sequence[str],
    statuses: Sequence[str],
    is_weighted: bool,
) -> JsonObject:
    pins_by_layer: JsonObject = {layer: [] for layer in MapLayer.values}
    weighted_points = []
    for source in build_layer_sources(user, viewport, categories, statuses):
        if layers and source.layer not in layers:
            continue
        if is_weighted:
            pins_by_layer[source.layer], layer_points = read_layer(source, viewport)
            weighted_points += layer_points
        else:
            pins_by_layer[source.layer] = read_pins(source, MAX_PINS_PER_LAYER)
    return {**pins_by_layer, "weightedPoints": weighted_points}
