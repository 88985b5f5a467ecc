from rest_framework import serializers

from core.notes import build_note_field
from core.queues import MAX_COUNT
from core.serializers import ApiSerializer, IdField, NormalizedTextField
from fieldwork.serializers.tasks import NewTaskSerializer
from photos.serializers import PhotoUrlField
from reports.models import FlagReason, ReportStatus
from reports.serializers import ReportFilterSerializer, ReportSummarySerializer

MAX_BULK_REPORTS = 100


class StatusChangeSerializer(ApiSerializer):
    status = serializers.ChoiceField(ReportStatus.values)
    note = build_note_field("Shown on the public timeline.")
    reason = build_note_field("Required for `rejected`. Shown on the public timeline.")
    duplicate_of = IdField(required=False, allow_null=True, help_text="Required for `duplicate`.")


class SingleStatusChangeSerializer(StatusChangeSerializer):
    completion_update_id = IdField(
        required=False,
        allow_null=True,
        help_text="With `fixed`, publishes a copy of this approved update's photo.",
    )


class BulkStatusChangeSerializer(StatusChangeSerializer):
    report_ids = serializers.ListField(child=IdField(), min_length=1, max_length=MAX_BULK_REPORTS)


class AssignmentSerializer(NewTaskSerializer):
    expected_status = serializers.ChoiceField(
        ReportStatus.values,
        required=False,
        help_text="The request is refused when the report has another status.",
    )


class TriageReasonSerializer(ApiSerializer):
    reason = build_note_field("Required. Kept in the history, and not public.")


class TransferSerializer(TriageReasonSerializer):
    agency_id = IdField()


class AgencyQuerySerializer(ApiSerializer):
    q = NormalizedTextField(source="search_text", default="", allow_blank=True, max_length=100)


class ReportQueueQuerySerializer(ReportFilterSerializer):
    routing = serializers.ChoiceField(["all", "own", "unrouted"], default="all")
    is_flagged = serializers.BooleanField(default=False)
    order = serializers.ChoiceField(["newest", "oldest"], default="newest")


class QueuedReportSerializer(ReportSummarySerializer):
    flag_count = serializers.IntegerField()
    previous_report_id = serializers.CharField(allow_null=True)


class ReportCountsSerializer(ApiSerializer):
    """The agency's reports together with the unrouted ones. A count stops at its maximum."""

    open = serializers.IntegerField(max_value=MAX_COUNT)
    submitted = serializers.IntegerField(max_value=MAX_COUNT)
    acknowledged = serializers.IntegerField(max_value=MAX_COUNT)
    assigned = serializers.IntegerField(max_value=MAX_COUNT)
    in_progress = serializers.IntegerField(max_value=MAX_COUNT)
    unrouted = serializers.IntegerField(max_value=MAX_COUNT)
    flagged = serializers.IntegerField(max_value=MAX_COUNT)


class FlagCountSerializer(ApiSerializer):
    reason = serializers.ChoiceField(FlagReason.values)
    count = serializers.IntegerField()


class CompletionUpdateSerializer(ApiSerializer):
    id = serializers.CharField()
    thumbnail_url = PhotoUrlField(source="photo_id", is_thumbnail=True, is_signed=True)
    captured_at = serializers.DateTimeField()
    progress_pct = serializers.IntegerField()


class TriageDetailSerializer(ApiSerializer):
    flags = FlagCountSerializer(many=True)
    completion_updates = CompletionUpdateSerializer(many=True)
    hide_reason = serializers.CharField(
        allow_blank=True, help_text="Set while the agency can restore the hidden content."
    )
    transfer_reason = serializers.CharField(allow_blank=True)
