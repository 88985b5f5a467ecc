from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.authentication import SessionTokenAuthentication
from integrations.feed.serializers import ChangeQuerySerializer, FeedPageSerializer
from integrations.feed.services import read_changes
from integrations.keys.authentication import ApiKeyAuthentication, ApiKeyScheme, HasApiKey
from integrations.models import ApiKey


class ChangeFeedView(ApiView):
    """Changes to the projects, progress, reports and bills of the key's agency."""

    # A user's valid token gets 403, as on any other route that its role cannot call.
    authentication_classes = (ApiKeyAuthentication, SessionTokenAuthentication)
    permission_classes = (HasApiKey,)

    @extend_schema(
        parameters=[ChangeQuerySerializer],
        responses=FeedPageSerializer,
        auth=[{ApiKeyScheme.name: []}],  # type: ignore[list-item]
    )
    def get(self, request: Request) -> Response:
        agency_id = cast(ApiKey, request.auth).agency_id
        page = read_changes(agency_id, **self.parse_query(ChangeQuerySerializer))
        return self.build_response(FeedPageSerializer, page)
