"""The dataset that a phone stores for work without a network."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import allow_staff
from core.pagination import PagePagination
from fieldwork.selectors.tasks import select_offline_tasks
from fieldwork.serializers.tasks import TaskSerializer
from fieldwork.views.tasks import TaskView


class OfflineTaskPagination(PagePagination):
    page_size = 100


class OfflineTaskListView(TaskView):
    access_rules = {"GET": allow_staff}
    pagination_class = OfflineTaskPagination

    @extend_schema(responses=TaskSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The detail of the caller's active tasks, and of those closed in the last 7 days."""
        tasks = self.paginate_queryset(select_offline_tasks(self.user)) or []
        return self.get_paginated_response(self.serialize_tasks(tasks))
