from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_anyone
from core.pagination import CursorPagination
from notifications.selectors import count_unread, select_inbox
from notifications.serializers import (
    InboxQuerySerializer,
    MarkReadSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)
from notifications.services import mark_notifications_read


class InboxView(ApiView):
    access_rules = {"GET": allow_anyone}
    pagination_class = CursorPagination

    @extend_schema(parameters=[InboxQuerySerializer], responses=NotificationSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The notifications of the signed-in user or of the anonymous phone, newest first."""
        inbox = select_inbox(self.caller.owner_key, **self.parse_query(InboxQuerySerializer))
        return self.build_page_response(NotificationSerializer, inbox)


class UnreadCountView(ApiView):
    access_rules = {"GET": allow_anyone}

    @extend_schema(responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        unread_count = count_unread(self.caller.owner_key)
        return self.build_response(UnreadCountSerializer, {"count": unread_count})


class MarkReadView(ApiView):
    access_rules = {"POST": allow_anyone}
    is_own_account = True

    @extend_schema(request=MarkReadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = self.parse_body(MarkReadSerializer)
        mark_notifications_read(recipient_key=self.caller.owner_key, **body)
        return Response(status=204)
