from collections.abc import Sequence
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.api_view import ApiView
from accounts.permissions import allow_staff, allow_supervisors
from accounts.scoping import get_scoped_record
from fieldwork.models import Task
from fieldwork.selectors.survey_templates import find_latest_templates
from fieldwork.selectors.tasks import (
    add_task_details,
    count_task_groups,
    filter_tasks,
    select_task_summaries,
)
from fieldwork.serializers.tasks import (
    TaskChangeSerializer,
    TaskCountsSerializer,
    TaskInputSerializer,
    TaskQuerySerializer,
    TaskSerializer,
    TaskSummarySerializer,
)
from fieldwork.services.tasks import TaskRequest, create_task, update_task


class TaskView(ApiView):
    """The base of views that answer with the detail of tasks."""

    def serialize_tasks(self, tasks: Sequence[Task]) -> Any:
        series_ids = {task.survey_template.series_id for task in tasks if task.survey_template}
        latest_templates = find_latest_templates(series_ids)
        context = {**self.get_serializer_context(), "latest_templates": latest_templates}
        return TaskSerializer(tasks, many=True, context=context).data

    def build_task_response(self, task_id: str, *, is_created: bool = False) -> Response:
        tasks = add_task_details(select_task_summaries(), self.user)
        task = get_scoped_record(tasks, self.user, task_id)
        return Response(self.serialize_tasks([task])[0], status=201 if is_created else 200)


class TaskListView(TaskView):
    access_rules = {"GET": allow_staff, "POST": allow_supervisors}

    @extend_schema(parameters=[TaskQuerySerializer], responses=TaskSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        """Tasks by status, returned ones first. Field staff get only their own."""
        tasks = filter_tasks(self.user, **self.parse_query(TaskQuerySerializer))
        return self.build_page_response(TaskSummarySerializer, tasks)

    @extend_schema(
        request=TaskInputSerializer, responses={200: TaskSerializer, 201: TaskSerializer}
    )
    def post(self, request: Request) -> Response:
        """Create a task. A repeat of the same request answers 200 and creates nothing."""
        task_request = TaskRequest(**self.parse_body(TaskInputSerializer))
        task, is_created = create_task(actor=self.user, request=task_request)
        return self.build_task_response(task.id, is_created=is_created)


class TaskDetailView(TaskView):
    access_rules = {"GET": allow_staff, "PATCH": allow_supervisors}

    @extend_schema(responses=TaskSerializer)
    def get(self, request: Request, id: str) -> Response:
        return self.build_task_response(id)

    @extend_schema(request=TaskChangeSerializer, responses=TaskSerializer)
    def patch(self, request: Request, id: str) -> Response:
        """Reassign, reschedule or cancel a task that is neither approved nor cancelled."""
        update_task(actor=self.user, task_id=id, **self.parse_body(TaskChangeSerializer))
        return self.build_task_response(id)


class TaskCountsView(ApiView):
    access_rules = {"GET": allow_staff}

    @extend_schema(responses=TaskCountsSerializer)
    def get(self, request: Request) -> Response:
        """Counts of the tasks that the caller can list. Each count stops at 1,000."""
        return self.build_response(TaskCountsSerializer, count_task_groups(self.user))
