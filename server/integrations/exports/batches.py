from collections.abc import Iterator, Mapping
from typing import Any

from django.db.models import Q, QuerySet

BATCH_SIZE = 1000

Row = dict[str, Any]


def iterate_batches(
    records: QuerySet[Any], columns: Mapping[str, Any], *, order_field: str = "pk"
) -> Iterator[list[Row]]:
    """Yield every record as `{column name: value}`, for columns that are paths or expressions.

    Each batch is one short query that resumes after the previous one, so no statement reaches a
    timeout and no transaction stays open. `order_field` must be indexed and must never change.
    """
    rows = records.order_by(order_field, "pk").values_list(order_field, "pk", *columns.values())
    remaining_rows = rows
    while batch := list(remaining_rows[:BATCH_SIZE]):
        yield [dict(zip(columns, row[2:], strict=True)) for row in batch]
        if len(batch) < BATCH_SIZE:
            return
        last_value, last_id = batch[-1][:2]
        remaining_rows = rows.filter(
            Q(**{f"{order_field}__gte": last_value}),
            Q(**{f"{order_field}__gt": last_value}) | Q(pk__gt=last_id),
        )
