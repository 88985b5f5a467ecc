from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_anyone
from dashboards.map.selectors import get_map_pins
from dashboards.map.serializers import MapPinsSerializer, MapQuerySerializer


class MapPinsView(ApiView):
    access_rules = {"GET": allow_anyone}

    @extend_schema(parameters=[MapQuerySerializer], responses=MapPinsSerializer)
    def get(self, request: Request) -> Response:
        """The pins in a viewport. A layer with over 500 there returns weighted points instead."""
        return Response(get_map_pins(user=self.caller.user, **self.parse_query(MapQuerySerializer)))
