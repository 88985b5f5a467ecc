from typing import Any

from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import Agency
from core.categories import ReportCategory
from core.errors import InvalidInputError, NotFoundError
from core.origin import get_origin
from core.references import get_record
from integrations.open311 import documents, inputs, selectors
from integrations.open311.base_view import Open311View
from integrations.open311.services import PostedUpdate, receive_update


def get_jurisdiction(request: Request) -> Agency | None:
    return selectors.find_jurisdiction(request.query_params.get("jurisdiction_id", ""))


def list_service_codes(request: Request) -> list[str]:
    agency = get_jurisdiction(request)
    return agency.categories if agency and agency.categories else ReportCategory.values


class DiscoveryView(Open311View):
    def get(self, request: Request, format: str = "") -> Response:
        base_url = f"{get_origin(request)}/open311/v2"
        return Response({"discovery": documents.build_discovery(base_url)})


class ServiceListView(Open311View):
    def get(self, request: Request, format: str = "") -> Response:
        services = [documents.build_service(code) for code in list_service_codes(request)]
        return Response({"services": services})


class ServiceDefinitionView(Open311View):
    def get(self, request: Request, id: str, format: str = "") -> Response:
        if id not in list_service_codes(request):
            raise NotFoundError(f"service_code {id} does not exist")
        return Response({"service_definition": {"service_code": id, "attributes": []}})


class RequestListView(Open311View):
    def get(self, request: Request, format: str = "") -> Response:
        agency = get_jurisdiction(request)
        report_ids = self.parse_query(inputs.RequestIdQuerySerializer)["service_request_id"]
        if report_ids:
            reports = list(selectors.select_requests(agency).filter(pk__in=report_ids))
        else:
            query = self.parse_query(inputs.RequestQuerySerializer)
            reports = selectors.list_requests(agency, **query)
        return Response(
            {"service_requests": documents.build_requests(reports, get_origin(request))}
        )

    def post(self, request: Request, format: str = "") -> Response:
        raise InvalidInputError(
            "not_supported",
            "POST requests is not supported, because a report needs an uploaded photo. "
            "Use POST /media and POST /reports.",
        )


class RequestDetailView(Open311View):
    def get(self, request: Request, id: str, format: str = "") -> Response:
        report = get_record(selectors.select_requests(get_jurisdiction(request)), id)
        return Response(
            {"service_requests": documents.build_requests([report], get_origin(request))}
        )


class UpdateListView(Open311View):
    def get(self, request: Request, format: str = "") -> Response:
        agency_id = self.require_api_key().agency_id
        events = selectors.list_updates(agency_id, **self.parse_query(inputs.RangeQuerySerializer))
        updates = documents.build_updates(events, get_origin(request))
        return Response({"service_request_updates": updates})

    def post(self, request: Request, format: str = "") -> Response:
        api_key = self.require_api_key()
        update = PostedUpdate(**self.parse_body(inputs.PostedUpdateSerializer))
        record = receive_update(update, api_key=api_key)
        return Response({"service_request_updates": [{"update_id": record.response_id}]})


class UnknownResourceView(Open311View):
    def http_method_not_allowed(self, request: Any, *args: Any, **kwargs: Any) -> Any:
        raise NotFoundError("No Open311 resource matches the path")
