"""Work queues whose rows come from several index ranges or tables.

One query with OR would sort every matching row. Each range is read separately instead, in index
order and one page deep, so the cost does not grow with the length of the queue.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from django.db.models import Q, QuerySet
from django.db.models.functions import Collate
from rest_framework import pagination, serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.ids import ID_PATTERN
from core.pagination import build_cursor_error, build_list_schema
from core.serializers import ApiSerializer

MAX_COUNT = 1000
CURSOR_TIME_FORMAT = "%Y%m%d%H%M%S%f"

Position = tuple[datetime, str]


@dataclass(frozen=True, kw_only=True)
class Queue:
    """`partitions` are disjoint, and an index yields each of them in `time_field` order."""

    partitions: Sequence[QuerySet[Any]]
    time_field: str
    is_newest_first: bool = False

    def get_position(self, row: Any) -> Position:
        return getattr(row, self.time_field), row.pk

    def select_rows_after(self, rows: QuerySet[Any], position: Position | None) -> QuerySet[Any]:
        # The C collation orders ids as Python does.
        rows = rows.alias(sort_id=Collate("pk", "C"))
        if position is not None:
            time, record_id = position
            lookup = "lt" if self.is_newest_first else "gt"
            rows = rows.filter(
                Q(**{f"{self.time_field}__{lookup}e": time}),
                Q(**{f"{self.time_field}__{lookup}": time})
                | Q(**{f"sort_id__{lookup}": record_id}),
            )
        prefix = "-" if self.is_newest_first else ""
        return rows.order_by(f"{prefix}{self.time_field}", f"{prefix}sort_id")

    def list_rows(self, *, after: Position | None, limit: int) -> list[Any]:
        rows = [
            row
            for partition in self.partitions
            for row in self.select_rows_after(partition, after)[:limit]
        ]
        return sorted(rows, key=self.get_position, reverse=self.is_newest_first)[:limit]

    def count_rows(self) -> int:
        """At most `MAX_COUNT`. The ordering keeps the planner on the index."""
        return sum_counts(
            partition.order_by(self.time_field).values(self.time_field)[:MAX_COUNT].count()
            for partition in self.partitions
        )


def sum_counts(counts: Iterable[int]) -> int:
    return min(sum(counts), MAX_COUNT)


class CursorQuerySerializer(ApiSerializer):
    cursor = serializers.RegexField(rf"^[0-9]{{20}}\.{ID_PATTERN}$", required=False)


def parse_cursor(cursor: str) -> Position:
    time_text, record_id = cursor.split(".")
    try:
        return datetime.strptime(time_text, CURSOR_TIME_FORMAT).replace(tzinfo=UTC), record_id
    except ValueError as error:
        raise build_cursor_error() from error


class QueuePagination(pagination.BasePagination):
    """Pages of a `Queue`, which stay stable while rows are decided and leave it."""

    page_size = 20
    next_cursor: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        queue: Queue = queryset
        query = CursorQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        cursor = query.validated_data.get("cursor")
        rows = queue.list_rows(
            after=parse_cursor(cursor) if cursor else None, limit=self.page_size + 1
        )
        if len(rows) > self.page_size:
            time, record_id = queue.get_position(rows[self.page_size - 1])
            self.next_cursor = f"{time.astimezone(UTC):{CURSOR_TIME_FORMAT}}.{record_id}"
        return rows[: self.page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return build_list_schema(schema, "string")

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        return [{"name": "cursor", "in": "query", "required": False, "schema": {"type": "string"}}]
