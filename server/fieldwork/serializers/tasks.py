from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.categories import ReportCategory
from core.serializers import ApiSerializer, IdField, NormalizedTextField
from fieldwork.models import Task, TaskStatus
from fieldwork.serializers.survey_responses import AnsweredSurveyResponseSerializer
from fieldwork.serializers.survey_templates import SurveyTemplateSerializer
from fieldwork.serializers.updates import FieldUpdateSummarySerializer
from photos.serializers import PhotoUrlField
from reports.models import ReportStatus


class TaskQuerySerializer(ApiSerializer):
    assignee_id = IdField(required=False)
    project_id = IdField(required=False)
    report_id = IdField(required=False)
    status = serializers.ListField(
        child=serializers.ChoiceField(TaskStatus.values), source="statuses", default=list
    )
    is_overdue = serializers.BooleanField(default=False)


class NewTaskSerializer(ApiSerializer):
    id = IdField(required=False, help_text="The id of the new task.")
    title = NormalizedTextField(max_length=200)
    assignee_id = IdField()
    due_date = serializers.DateField()
    project_id = IdField(required=False, allow_null=True)
    package_id = IdField(required=False, allow_null=True)
    site_id = IdField(required=False, allow_null=True)
    asset_id = IdField(required=False, allow_null=True)
    survey_template_id = IdField(required=False, allow_null=True)


class TaskInputSerializer(NewTaskSerializer):
    report_id = IdField(required=False, allow_null=True)


class TaskChangeSerializer(ApiSerializer):
    assignee_id = IdField(required=False)
    due_date = serializers.DateField(required=False)
    status = serializers.ChoiceField([TaskStatus.CANCELLED.value], required=False)


class TaskCountsSerializer(ApiSerializer):
    returned = serializers.IntegerField()
    open = serializers.IntegerField()
    submitted = serializers.IntegerField()
    overdue = serializers.IntegerField()


class LocationTargetSerializer(ApiSerializer):
    kind = serializers.ChoiceField(["site", "report", "asset"])
    name = serializers.CharField(allow_blank=True, help_text="Empty for a report.")
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radius_m = serializers.IntegerField()


class TaskSummarySerializer(ApiSerializer):
    """Reads rows from `select_task_summaries`."""

    id = serializers.CharField()
    title = serializers.CharField()
    status = serializers.ChoiceField(TaskStatus.values)
    due_date = serializers.DateField()
    return_comment = serializers.CharField(allow_blank=True)
    assignee_id = serializers.CharField()
    assignee_name = serializers.CharField(source="assignee.name")
    project_id = serializers.CharField(allow_null=True)
    project_name = serializers.CharField(source="project.name", allow_null=True)
    package_id = serializers.CharField(allow_null=True)
    package_name = serializers.CharField(source="package.name", allow_null=True)
    site_id = serializers.CharField(allow_null=True)
    report_id = serializers.CharField(allow_null=True)
    asset_id = serializers.CharField(allow_null=True)
    survey_template_id = serializers.CharField(allow_null=True)
    target = LocationTargetSerializer(allow_null=True)


class TaskReportSerializer(ApiSerializer):
    id = serializers.CharField()
    category = serializers.ChoiceField(ReportCategory.values)
    status = serializers.ChoiceField(ReportStatus.values)
    description = serializers.CharField(source="public_description", allow_blank=True)
    thumbnail_url = PhotoUrlField(source="thumbnail_photo_id", is_thumbnail=True, allow_null=True)


class TaskComponentSerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()


class TaskAssetSerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    components = TaskComponentSerializer(many=True)


class TaskSerializer(TaskSummarySerializer):
    """Reads rows from `add_task_details`, and `latest_templates` from the context."""

    created_by = serializers.CharField(source="created_by_id")
    created_by_name = serializers.CharField(source="created_by.name")
    created_at = serializers.DateTimeField()
    package_progress_pct = serializers.IntegerField(source="package.progress_pct", allow_null=True)
    report = TaskReportSerializer(allow_null=True)
    asset = TaskAssetSerializer(allow_null=True)
    survey_template = serializers.SerializerMethodField(help_text="The latest version.")
    updates = FieldUpdateSummarySerializer(source="recent_updates", many=True)
    survey_responses = AnsweredSurveyResponseSerializer(source="recent_survey_responses", many=True)

    @extend_schema_field(SurveyTemplateSerializer(allow_null=True))
    def get_survey_template(self, task: Task) -> Any:
        if task.survey_template is None:
            return None
        template = self.context["latest_templates"][task.survey_template.series_id]
        return SurveyTemplateSerializer(template).data
