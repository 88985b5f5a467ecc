from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.pagination import CursorPagination
from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    def get_paginated_name(self, serializer_name: str) -> str:
        """The type of `next` depends on the pagination, so one serializer can need two schemas."""
        is_cursor = isinstance(getattr(self.view, "paginator", None), CursorPagination)
        return f"{serializer_name}CursorPage" if is_cursor else f"{serializer_name}Page"

    def _get_response_bodies(self, direction: Any = "response") -> dict[str, Any]:
        """Add the common error response to every operation."""
        responses: dict[str, Any] = super()._get_response_bodies(direction)
        error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
        error_response = {
            "description": "Error",
            "content": {"application/json": {"schema": error_schema}},
        }
        return {"default": error_response, **responses}
