from reports.tests.access import build_report_request
from reports.tests.factories import ReportFactory
from tests.route_access import (
    OTHER_AGENCY,
    SUPERVISORS,
    SUPERVISORS_AND_AUDITORS,
    RouteAccess,
    RouteRequest,
)

ALL_SUPERVISORS = SUPERVISORS_AND_AUDITORS | OTHER_AGENCY


def declare_action(**body):
    return RouteAccess(
        SUPERVISORS, lambda agency: RouteRequest({"id": ReportFactory(agency=agency).id}, body=body)
    )


def build_bulk_request(agency):
    report_ids = [ReportFactory(agency=agency).id]
    return RouteRequest(body={"reportIds": report_ids, "status": "acknowledged"})


ROUTE_ACCESS = {
    "POST /reports/{id}/status": declare_action(status="acknowledged"),
    "POST /reports/{id}/assign": declare_action(
        title="Patch the pothole", assigneeId="unknown-user-id", dueDate="2027-01-31"
    ),
    "POST /reports/{id}/transfer": declare_action(agencyId="unknown-agency-id"),
    "POST /reports/{id}/hide": declare_action(reason="Shows a face"),
    "POST /reports/{id}/restore": declare_action(reason="Hid the wrong report"),
    "POST /reports/{id}/dismiss-flags": declare_action(),
    "GET /reports/{id}/triage": RouteAccess(SUPERVISORS_AND_AUDITORS, build_report_request),
    "GET /reports/{id}/merge-candidates": RouteAccess(
        SUPERVISORS_AND_AUDITORS, build_report_request
    ),
    "GET /reports/{id}/similar": RouteAccess(SUPERVISORS_AND_AUDITORS, build_report_request),
    "GET /triage/reports": RouteAccess(
        ALL_SUPERVISORS, lambda agency: RouteRequest(private_id=ReportFactory(agency=agency).id)
    ),
    "GET /triage/counts": RouteAccess(ALL_SUPERVISORS),
    "POST /triage/status": RouteAccess(SUPERVISORS, build_bulk_request),
    "GET /triage/agencies": RouteAccess(ALL_SUPERVISORS),
}
