from accounts.tests.factories import UserFactory
from tests.route_access import (
    ALL_STAFF,
    EVERYONE,
    OTHER_AGENCY,
    SUPERVISORS_AND_AUDITORS,
    RouteAccess,
    RouteRequest,
)

ROUTE_ACCESS = {
    "POST /auth/login": RouteAccess(EVERYONE),
    "POST /auth/refresh": RouteAccess(EVERYONE),
    "POST /auth/logout": RouteAccess(EVERYONE),
    "POST /auth/code": RouteAccess(EVERYONE),
    "POST /auth/verify": RouteAccess(EVERYONE),
    "POST /auth/password": RouteAccess(ALL_STAFF),
    "GET /staff": RouteAccess(
        SUPERVISORS_AND_AUDITORS | OTHER_AGENCY,
        lambda agency: RouteRequest(private_id=UserFactory(agency=agency).id),
    ),
}
