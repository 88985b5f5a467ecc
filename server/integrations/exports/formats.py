"""Encoders that turn batches of rows into chunks of a file."""

import csv
import json
import re
from collections.abc import Iterable, Iterator
from datetime import datetime
from io import StringIO
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder

from core.text import format_datetime
from integrations.exports.batches import Row

# Without it, Excel does not read the file as UTF-8.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_START_PATTERN = re.compile(r"[\t\r]|\s*[=+\-@]")


class ExportJsonEncoder(DjangoJSONEncoder):
    def default(self, value: Any) -> Any:
        return format_datetime(value) if isinstance(value, datetime) else super().default(value)


def encode_json(value: Any) -> str:
    return json.dumps(value, cls=ExportJsonEncoder, ensure_ascii=False)


def format_cell(value: Any) -> Any:
    """Only text gets the apostrophe that stops a formula, so a negative number stays a number."""
    match value:
        case str():
            return f"'{value}" if FORMULA_START_PATTERN.match(value) else value
        case list():
            return format_cell(" ".join(value))
        case bool() | dict():
            return encode_json(value)
        case datetime():
            return format_datetime(value.replace(microsecond=0))
    return value


def encode_csv_rows(rows: Iterable[Iterable[Any]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(map(format_cell, row) for row in rows)
    return output.getvalue()


def encode_csv(column_names: Iterable[str], batches: Iterable[list[Row]]) -> Iterator[str]:
    yield BYTE_ORDER_MARK + encode_csv_rows([column_names])
    for batch in batches:
        yield encode_csv_rows(row.values() for row in batch)


def build_feature(row: Row) -> dict[str, Any]:
    properties = dict(row)
    lat, lng = properties.pop("lat"), properties.pop("lng")
    geometry = None if lat is None else {"type": "Point", "coordinates": [lng, lat]}
    return {"type": "Feature", "id": row["id"], "geometry": geometry, "properties": properties}


def encode_geojson(batches: Iterable[list[Row]]) -> Iterator[str]:
    yield '{"type": "FeatureCollection", "features": [\n'
    separator = ""
    for batch in batches:
        yield separator + ",\n".join(encode_json(build_feature(row)) for row in batch)
        separator = ",\n"
    yield "\n]}\n"
