"""Open311's conventions for formats, parameters, keys and errors."""

from collections.abc import Iterable
from typing import Any

from django.http import QueryDict
from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import FormParser, MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from core.error_responses import handle_api_exception
from core.errors import AccessDeniedError
from integrations.keys.authentication import API_KEY_HEADER
from integrations.keys.services import authenticate_api_key
from integrations.models import ApiKey
from integrations.open311.renderers import Open311JsonRenderer, Open311XmlRenderer


class SuffixNegotiation(DefaultContentNegotiation):
    """The path suffix alone selects the format. Without one, it is XML."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = Open311JsonRenderer() if format_suffix == "json" else Open311XmlRenderer()
        return renderer, renderer.media_type


def handle_open311_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    api_response = handle_api_exception(error, context)
    if api_response is None:
        return None
    status_code = api_response.status_code if api_response.status_code in (403, 404) else 400
    body = {"errors": [{"code": status_code, "description": api_response.data["detail"]}]}
    return Response(body, status=status_code)


class Open311View(ApiView):
    # The standard specifies these routes, so the OpenAPI file leaves them out.
    schema = None
    authentication_classes = ()
    permission_classes = (AllowAny,)
    parser_classes = (FormParser, MultiPartParser)
    renderer_classes = (Open311XmlRenderer, Open311JsonRenderer)
    content_negotiation_class = SuffixNegotiation

    def get_exception_handler(self) -> Any:
        return handle_open311_exception

    def get_parameter(self, name: str) -> str:
        """A POST can have `api_key` and `jurisdiction_id` in its body or in its query."""
        form: QueryDict = self.request.POST
        return form.get(name) or self.request.query_params.get(name) or ""

    def require_api_key(self) -> ApiKey:
        secret = self.get_parameter("api_key") or self.request.headers.get(API_KEY_HEADER, "")
        api_key = authenticate_api_key(secret)
        if api_key is None:
            raise AccessDeniedError("api_key is missing, unknown or revoked")
        if self.get_parameter("jurisdiction_id") not in ("", api_key.agency_id):
            raise AccessDeniedError("api_key does not belong to jurisdiction_id")
        return api_key
