from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_supervisors
from core.pagination import CursorPagination
from dashboards.history.selectors import add_names, select_history
from dashboards.history.serializers import HistoryEntrySerializer, HistoryQuerySerializer


class HistoryListView(ApiView):
    access_rules = {"GET": allow_supervisors}
    pagination_class = CursorPagination

    @extend_schema(parameters=[HistoryQuerySerializer], responses=HistoryEntrySerializer(many=True))
    def get(self, request: Request) -> Response:
        """The agency's history, newest first."""
        entries = select_history(self.user, **self.parse_query(HistoryQuerySerializer))
        named_entries = add_names(self.get_page(entries), self.user)
        return self.get_paginated_response(HistoryEntrySerializer(named_entries, many=True).data)
