from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.notes import build_note_field
from core.queues import MAX_COUNT
from core.serializers import ApiSerializer, IdField
from fieldwork.models import ReviewStatus, Submission
from fieldwork.serializers.submissions import SubmissionSummarySerializer
from history.services import get_entity_type
from photos.serializers import PhotoUrlField
from review.selectors import SUBMISSION_SELECTORS

SUBMISSION_TYPES = list(SUBMISSION_SELECTORS)


class ApproveUpdateSerializer(ApiSerializer):
    marks_report_fixed = serializers.BooleanField(
        required=False, help_text="Also closes the task's report, and publishes the photo on it."
    )


class ReturnSerializer(ApiSerializer):
    comment = build_note_field("Required. Tells the submitter what to correct.")


class ReopenSerializer(ApiSerializer):
    reason = build_note_field("Required. Kept in the history.")


class SubmissionQueueQuerySerializer(ApiSerializer):
    review_status = serializers.ChoiceField(ReviewStatus.values, default=ReviewStatus.PENDING.value)
    type = serializers.ChoiceField(SUBMISSION_TYPES, required=False)
    is_flagged = serializers.BooleanField(default=False)
    project_id = IdField(required=False)


class QueuedSubmissionSerializer(SubmissionSummarySerializer):
    """A field update or a survey response. The fields of the other type are null."""

    type = serializers.SerializerMethodField()
    thumbnail_url = PhotoUrlField(
        source="photo_id", is_signed=True, is_thumbnail=True, allow_null=True
    )
    package_name = serializers.CharField(source="package.name", allow_null=True)
    progress_pct = serializers.IntegerField(allow_null=True)
    template_title = serializers.CharField(source="template.title", allow_null=True)
    template_title_bn = serializers.CharField(source="template.title_bn", allow_null=True)

    @extend_schema_field(serializers.ChoiceField(SUBMISSION_TYPES))
    def get_type(self, submission: Submission) -> str:
        return get_entity_type(type(submission))


class SubmissionCountsSerializer(ApiSerializer):
    """Pending submissions that the caller may decide. A count stops at its maximum."""

    pending = serializers.IntegerField(max_value=MAX_COUNT)
    field_update = serializers.IntegerField(max_value=MAX_COUNT)
    survey_response = serializers.IntegerField(max_value=MAX_COUNT)
    flagged = serializers.IntegerField(max_value=MAX_COUNT)
