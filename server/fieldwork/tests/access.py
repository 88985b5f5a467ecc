from fieldwork.tests.factories import (
    FieldUpdateFactory,
    SurveyResponseFactory,
    TaskFactory,
)
from tests.route_access import (
    ALL_STAFF,
    EMPLOYEES,
    OTHER_AGENCY,
    SUPERVISORS,
    RouteAccess,
    RouteRequest,
)

WRITING_STAFF = ALL_STAFF - {"auditor"}


def build_list_access(factory):
    return RouteAccess(ALL_STAFF, lambda agency: RouteRequest(private_id=factory(agency=agency).id))


def build_detail_access(factory, allowed_callers=EMPLOYEES):
    return RouteAccess(
        allowed_callers, lambda agency: RouteRequest({"id": factory(agency=agency).id}, body={})
    )


ROUTE_ACCESS = {
    "GET /tasks": build_list_access(TaskFactory),
    "POST /tasks": RouteAccess(SUPERVISORS | OTHER_AGENCY),
    "GET /tasks/{id}": build_detail_access(TaskFactory),
    "PATCH /tasks/{id}": build_detail_access(TaskFactory, SUPERVISORS),
    "GET /task-counts": RouteAccess(ALL_STAFF),
    "GET /updates": build_list_access(FieldUpdateFactory),
    "POST /updates": RouteAccess(WRITING_STAFF),
    "GET /updates/{id}": build_detail_access(FieldUpdateFactory),
    "GET /survey-templates": RouteAccess(ALL_STAFF),
    "GET /survey-responses": build_list_access(SurveyResponseFactory),
    "POST /survey-responses": RouteAccess(WRITING_STAFF),
    "GET /survey-responses/{id}": build_detail_access(SurveyResponseFactory),
    "GET /offline/tasks": build_list_access(TaskFactory),
    "GET /offline/assets": RouteAccess(ALL_STAFF),
}
