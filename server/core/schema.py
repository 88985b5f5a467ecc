from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the common error response to every operation."""

    def _get_response_bodies(self, direction: Any = "response") -> dict[str, Any]:
        responses: dict[str, Any] = super()._get_response_bodies(direction)
        error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
        error_response = {
            "description": "Error",
            "content": {"application/json": {"schema": error_schema}},
        }
        return {"default": error_response, **responses}
