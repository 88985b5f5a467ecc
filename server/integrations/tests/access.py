from tests.route_access import RouteAccess

# No user may call it: it takes only an API key.
ROUTE_ACCESS = {"GET /integration/changes": RouteAccess(frozenset())}
