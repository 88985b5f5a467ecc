from projects.tests.factories import ProgrammeFactory, ProjectFactory, TenderFactory
from tests.route_access import (
    ALL_STAFF,
    EMPLOYEES,
    OTHER_AGENCY,
    SUPERVISORS_AND_AUDITORS,
    RouteAccess,
    RouteRequest,
)


def build_project_request(agency):
    return RouteRequest({"id": ProjectFactory(agency=agency).id})


ROUTE_ACCESS = {
    "GET /programmes": RouteAccess(
        ALL_STAFF, lambda agency: RouteRequest(private_id=ProgrammeFactory(agency=agency).id)
    ),
    "GET /projects": RouteAccess(
        ALL_STAFF, lambda agency: RouteRequest(private_id=ProjectFactory(agency=agency).id)
    ),
    "GET /projects/{id}": RouteAccess(EMPLOYEES, build_project_request),
    "GET /tenders": RouteAccess(
        SUPERVISORS_AND_AUDITORS | OTHER_AGENCY,
        lambda agency: RouteRequest(private_id=TenderFactory(project__agency=agency).id),
    ),
    "GET /tenders/{id}": RouteAccess(
        SUPERVISORS_AND_AUDITORS,
        lambda agency: RouteRequest({"id": TenderFactory(project__agency=agency).id}),
    ),
}
