"""What field updates and survey responses have in common."""

from rest_framework import serializers

from core.serializers import ApiSerializer, IdField
from fieldwork.models import FieldUpdate, ReviewFlag, ReviewStatus, SurveyResponse
from fieldwork.selectors.submissions import find_resubmission_id
from fieldwork.serializers.stamps import CaptureTimeField
from reports.models import ReportStatus


class SubmissionQuerySerializer(ApiSerializer):
    task_id = IdField(required=False)
    asset_id = IdField(required=False)
    project_id = IdField(required=False)
    site_id = IdField(required=False)
    review_status = serializers.ListField(
        child=serializers.ChoiceField(ReviewStatus.values), source="review_statuses", default=list
    )


class SubmissionInputSerializer(ApiSerializer):
    id = IdField()
    task_id = IdField(required=False, allow_null=True, help_text="Decides the site and package.")
    site_id = IdField(required=False, allow_null=True)
    asset_id = IdField(required=False, allow_null=True)
    supersedes_id = IdField(
        required=False, allow_null=True, help_text="The returned submission that this corrects."
    )
    captured_at = CaptureTimeField()


class SubmissionSummarySerializer(ApiSerializer):
    id = serializers.CharField()
    task_id = serializers.CharField(allow_null=True)
    task_title = serializers.CharField(source="task.title", allow_null=True)
    project_id = serializers.CharField(allow_null=True)
    project_name = serializers.CharField(source="project.name", allow_null=True)
    site_id = serializers.CharField(allow_null=True)
    site_name = serializers.CharField(source="site.name", allow_null=True)
    asset_id = serializers.CharField(allow_null=True)
    asset_name = serializers.CharField(source="asset.name", allow_null=True)
    submitter_id = serializers.CharField()
    submitter_name = serializers.CharField(source="submitter.name")
    supersedes_id = serializers.CharField(allow_null=True)
    captured_at = serializers.DateTimeField()
    synced_at = serializers.DateTimeField()
    flags = serializers.ListField(child=serializers.ChoiceField(ReviewFlag.values))
    review_status = serializers.ChoiceField(ReviewStatus.values)
    review_comment = serializers.CharField(allow_blank=True)
    reviewed_at = serializers.DateTimeField(allow_null=True)


class SubmissionDetailSerializer(ApiSerializer):
    reviewed_by_name = serializers.CharField(source="reviewed_by.name", allow_null=True)
    report_id = serializers.CharField(source="task.report_id", allow_null=True)
    report_status = serializers.ChoiceField(
        ReportStatus.values, source="task.report.status", allow_null=True
    )
    superseded_by_id = serializers.SerializerMethodField(help_text="The latest resubmission.")

    def get_superseded_by_id(self, submission: FieldUpdate | SurveyResponse) -> str | None:
        return find_resubmission_id(submission)
