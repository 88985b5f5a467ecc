"""The dataset that a phone stores for work without a network."""

from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff
from assets.serializers import AssetSerializer
from core.pagination import PagePagination, PageQuerySerializer
from fieldwork.selectors.asset_register import select_register_assets
from fieldwork.selectors.tasks import add_task_details, select_offline_tasks
from fieldwork.serializers.tasks import TaskSerializer
from fieldwork.views.tasks import TaskView


class OfflineTaskPagination(PagePagination):
    page_size = 100


class OfflineAssetPagination(PagePagination):
    # A page must download within the app's 20 s timeout on a 2G connection.
    page_size = 500


@method_decorator(gzip_page, name="dispatch")
class OfflineTaskListView(TaskView):
    access_rules = {"GET": allow_staff}
    pagination_class = OfflineTaskPagination

    @extend_schema(responses=TaskSerializer(many=True))
    def get(self, request: Request) -> Response:
        """The detail of the caller's active tasks, and of those closed in the last 7 days."""
        tasks = add_task_details(select_offline_tasks(self.user), self.user)
        return self.get_paginated_response(self.serialize_tasks(self.get_page(tasks)))


@method_decorator(gzip_page, name="dispatch")
class OfflineAssetListView(ApiView):
    access_rules = {"GET": allow_staff}
    pagination_class = OfflineAssetPagination

    @extend_schema(responses=AssetSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Up to 5,000 of the agency's assets within 5 km of the caller's tasks, nearest first."""
        limit = OfflineAssetPagination.get_row_limit(self.parse_query(PageQuerySerializer)["page"])
        assets = select_register_assets(self.user, limit=limit)
        return self.build_page_response(AssetSerializer, assets)
