from tests.route_access import SIGNED_IN, RouteAccess

CITIZENS = frozenset({"citizen"})

ROUTE_ACCESS = {
    "GET /me": RouteAccess(SIGNED_IN),
    "PATCH /me": RouteAccess(SIGNED_IN),
    "DELETE /me": RouteAccess(CITIZENS),
    "GET /me/device-records": RouteAccess(CITIZENS),
    "POST /me/device-records": RouteAccess(CITIZENS),
}
