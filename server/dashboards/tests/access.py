from dashboards.tests.map_requests import CITY_BBOX
from projects.tests.factories import SiteFactory
from tests.route_access import EVERYONE, RouteAccess, RouteRequest


def build_map_request(agency):
    site = SiteFactory(project__agency=agency)
    return RouteRequest(query={"bbox": CITY_BBOX}, private_id=site.project_id)


ROUTE_ACCESS = {
    "GET /map/pins": RouteAccess(EVERYONE, build_map_request),
}
