from tests.route_access import EVERYONE, RouteAccess

ROUTE_ACCESS = {
    "GET /notifications": RouteAccess(EVERYONE),
    "GET /notifications/unread-count": RouteAccess(EVERYONE),
    "POST /notifications/read": RouteAccess(EVERYONE),
}
