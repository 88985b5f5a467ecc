from fieldwork.tests.factories import FieldUpdateFactory, SurveyResponseFactory
from tests.route_access import (
    MANAGERS,
    OTHER_AGENCY,
    SUPERVISORS,
    SUPERVISORS_AND_AUDITORS,
    RouteAccess,
    RouteRequest,
)


def build_update_request(agency):
    return RouteRequest({"id": FieldUpdateFactory(agency=agency).id})


def build_response_request(agency):
    return RouteRequest({"id": SurveyResponseFactory(agency=agency).id})


ROUTE_ACCESS = {
    "POST /updates/{id}/approve": RouteAccess(SUPERVISORS, build_update_request),
    "POST /updates/{id}/return": RouteAccess(SUPERVISORS, build_update_request),
    "POST /updates/{id}/reopen": RouteAccess(MANAGERS, build_update_request),
    "POST /survey-responses/{id}/approve": RouteAccess(SUPERVISORS, build_response_request),
    "POST /survey-responses/{id}/return": RouteAccess(SUPERVISORS, build_response_request),
    "POST /survey-responses/{id}/reopen": RouteAccess(MANAGERS, build_response_request),
    "GET /review/submissions": RouteAccess(
        SUPERVISORS_AND_AUDITORS | OTHER_AGENCY,
        lambda agency: RouteRequest(private_id=FieldUpdateFactory(agency=agency).id),
    ),
    "GET /review/counts": RouteAccess(SUPERVISORS_AND_AUDITORS | OTHER_AGENCY),
}
