from tests.route_access import EVERYONE, RouteAccess

ROUTE_ACCESS = {
    "POST /auth/login": RouteAccess(EVERYONE),
    "POST /auth/refresh": RouteAccess(EVERYONE),
}
