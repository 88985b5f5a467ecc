"""Lists return {results, next} and never run COUNT."""

from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from django.db import DataError
from django.db.models import QuerySet
from rest_framework import pagination, serializers
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.errors import InvalidInputError
from core.serializers import ApiSerializer

MAX_PAGE_NUMBER = 500


def build_list_schema(results_schema: dict[str, Any], next_type: str) -> dict[str, Any]:
    return {
        "type": "object",
        "required": ["results", "next"],
        "properties": {"results": results_schema, "next": {"type": next_type, "nullable": True}},
    }


def build_cursor_error() -> InvalidInputError:
    return InvalidInputError(
        "invalid_input", "cursor must be the `next` value of this list", field="cursor"
    )


class PageQuerySerializer(ApiSerializer):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)


class PagePagination(pagination.BasePagination):
    """Numbered pages of an ordered queryset, for orders that a cursor cannot express."""

    page_size = 20
    next_page: int | None = None

    @classmethod
    def get_row_limit(cls, page: int) -> int:
        """The rows up to the end of `page`, and one more that shows whether a next page exists."""
        return page * cls.page_size + 1

    def paginate_queryset(
        self, queryset: QuerySet[Any, Any], request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = PageQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        page = query.validated_data["page"]
        offset = (page - 1) * self.page_size
        rows = list(queryset[offset : self.get_row_limit(page)])
        if len(rows) > self.page_size and page < MAX_PAGE_NUMBER:
            self.next_page = page + 1
        return rows[: self.page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_page})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return build_list_schema(schema, "integer")

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        page_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_NUMBER}
        return [{"name": "page", "in": "query", "required": False, "schema": page_schema}]


class CursorPagination(pagination.CursorPagination):
    """Pages in the queryset's own order, which stay stable while rows are added or removed."""

    page_size = 20

    def get_ordering(
        self, request: Request, queryset: QuerySet[Any, Any], view: APIView | None
    ) -> tuple[str, ...]:
        return tuple(str(field_name) for field_name in queryset.query.order_by)

    def paginate_queryset(
        self, queryset: QuerySet[Any, Any], request: Request, view: APIView | None = None
    ) -> list[Any] | None:
        try:
            return super().paginate_queryset(queryset, request, view)
        except (DataError, NotFound, ValidationError, ValueError) as error:
            raise build_cursor_error() from error

    def get_paginated_response(self, data: Any) -> Response:
        next_link = self.get_next_link()
        next_cursor = parse_qs(urlsplit(next_link).query)["cursor"][0] if next_link else None
        return Response({"results": data, "next": next_cursor})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return build_list_schema(schema, "string")
