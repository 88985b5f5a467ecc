from reports.tests.factories import ReportFactory
from tests.route_access import EVERYONE, EVERYONE_BUT_AUDITORS, RouteAccess, RouteRequest


def build_report_request(agency):
    return RouteRequest({"id": ReportFactory(agency=agency).id})


ROUTE_ACCESS = {
    "GET /reports": RouteAccess(EVERYONE),
    "POST /reports": RouteAccess(EVERYONE_BUT_AUDITORS),
    "GET /reports/{id}": RouteAccess(EVERYONE, build_report_request),
    "PUT /reports/{id}/follow": RouteAccess(EVERYONE_BUT_AUDITORS, build_report_request),
    "DELETE /reports/{id}/follow": RouteAccess(EVERYONE_BUT_AUDITORS, build_report_request),
    "POST /reports/{id}/flag": RouteAccess(EVERYONE_BUT_AUDITORS, build_report_request),
    "GET /me/reports": RouteAccess(EVERYONE),
}
