from tests.route_access import EVERYONE, RouteAccess

ROUTE_ACCESS = {"GET /health": RouteAccess(EVERYONE)}
