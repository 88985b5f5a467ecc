from assets.tests.factories import AssetFactory
from tests.route_access import EVERYONE, RouteAccess, RouteRequest

ROUTE_ACCESS = {
    "GET /assets": RouteAccess(EVERYONE),
    "GET /assets/{id}": RouteAccess(
        EVERYONE, lambda agency: RouteRequest({"id": AssetFactory(agency=agency).id})
    ),
    "GET /assets/by-qr/{code}": RouteAccess(
        EVERYONE, lambda agency: RouteRequest({"code": AssetFactory(agency=agency).qr_code})
    ),
}
