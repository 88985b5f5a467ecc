from dashboards.tests.map_requests import CITY_BBOX
from history.services import save_with_history
from projects.tests.access import build_project_request
from projects.tests.factories import ProjectFactory, SiteFactory
from tests.route_access import (
    EMPLOYEES,
    EVERYONE,
    OTHER_AGENCY,
    SUPERVISORS_AND_AUDITORS,
    RouteAccess,
    RouteRequest,
)


def build_map_request(agency):
    site = SiteFactory(project__agency=agency)
    return RouteRequest(query={"bbox": CITY_BBOX}, private_id=site.project_id)


def build_history_request(agency):
    project = ProjectFactory(agency=agency)
    save_with_history(project, actor=None, action="updated")
    return RouteRequest(query={"entityId": project.id}, private_id=project.id)


ROUTE_ACCESS = {
    "GET /map/pins": RouteAccess(EVERYONE, build_map_request),
    "GET /overview": RouteAccess(SUPERVISORS_AND_AUDITORS | OTHER_AGENCY),
    "GET /projects/{id}/totals": RouteAccess(EMPLOYEES, build_project_request),
    "GET /history": RouteAccess(SUPERVISORS_AND_AUDITORS | OTHER_AGENCY, build_history_request),
}
