from photos.tests.factories import PhotoFactory
from tests.route_access import EVERYONE, EVERYONE_BUT_AUDITORS, RouteAccess, RouteRequest


def build_photo_request(agency):
    return RouteRequest({"id": PhotoFactory().id})


ROUTE_ACCESS = {
    "POST /media": RouteAccess(EVERYONE_BUT_AUDITORS),
    "GET /media/{id}": RouteAccess(EVERYONE, build_photo_request),
    "GET /media/{id}/thumbnail": RouteAccess(EVERYONE, build_photo_request),
}
