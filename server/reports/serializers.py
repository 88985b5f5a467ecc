from typing import Any

from rest_framework import serializers

from accounts.serializers import AgencySerializer
from core.categories import ReportCategory
from core.serializers import (
    ApiSerializer,
    FiniteFloatField,
    IdField,
    LatitudeField,
    LongitudeField,
    NormalizedTextField,
)
from photos.serializers import PhotoUrlField
from reports.models import FlagReason, ReportStatus

DEFAULT_RADIUS_M = 5000
MAX_RADIUS_M = 20_000


class ReportFilterSerializer(ApiSerializer):
    category = serializers.ListField(
        child=serializers.ChoiceField(ReportCategory.values), source="categories", default=list
    )
    status = serializers.ListField(
        child=serializers.ChoiceField(ReportStatus.values), source="statuses", default=list
    )


class ReportQuerySerializer(ReportFilterSerializer):
    lat = LatitudeField(required=False)
    lng = LongitudeField(required=False)
    radius = FiniteFloatField(
        source="radius_m", min_value=1, max_value=MAX_RADIUS_M, default=DEFAULT_RADIUS_M
    )
    asset_id = IdField(required=False, help_text="Lists this asset's open reports instead.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        missing_names = [name for name in ("lat", "lng") if name not in attrs]
        if missing_names and "asset_id" not in attrs:
            errors = dict.fromkeys(missing_names, "Required without assetId.")
            raise serializers.ValidationError(errors, code="required")
        return attrs


class MyReportsQuerySerializer(ApiSerializer):
    relation = serializers.ChoiceField(["own", "followed"], default="own")


class ReportSubmissionSerializer(ApiSerializer):
    id = IdField()
    category = serializers.ChoiceField(ReportCategory.values)
    description = NormalizedTextField(min_length=10, max_length=500)
    photo_urls = serializers.ListField(
        child=PhotoUrlField(), source="photo_ids", min_length=1, max_length=3
    )
    lat = LatitudeField()
    lng = LongitudeField()
    asset_id = IdField(required=False, allow_null=True)
    component_id = IdField(required=False, allow_null=True)
    asset_code = serializers.CharField(
        required=False,
        allow_null=True,
        max_length=200,
        help_text="A code that was scanned offline. An unknown code is dropped.",
    )
    previous_report_id = IdField(
        required=False, allow_null=True, help_text="The fixed report whose problem is back."
    )


class FollowSerializer(ApiSerializer):
    push_token = serializers.CharField(required=False, allow_null=True, max_length=200)


class FlagSerializer(ApiSerializer):
    reason = serializers.ChoiceField(FlagReason.values, default=FlagReason.OTHER.value)


class ReportSummarySerializer(ApiSerializer):
    id = serializers.CharField()
    category = serializers.ChoiceField(ReportCategory.values)
    status = serializers.ChoiceField(ReportStatus.values)
    description = serializers.CharField(source="public_description", allow_blank=True)
    thumbnail_url = PhotoUrlField(source="thumbnail_photo_id", is_thumbnail=True, allow_null=True)
    photo_urls = serializers.ListField(child=PhotoUrlField(), source="public_photo_ids")
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    distance_m = serializers.IntegerField(allow_null=True, help_text="Set in the nearby feed.")
    agency_id = serializers.CharField(allow_null=True)
    asset_id = serializers.CharField(allow_null=True)
    component_id = serializers.CharField(allow_null=True)
    follower_count = serializers.IntegerField()
    is_hidden = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    updated_at = serializers.DateTimeField()


class TimelineEventSerializer(ApiSerializer):
    status = serializers.ChoiceField(ReportStatus.values)
    at = serializers.DateTimeField()
    agency = AgencySerializer(allow_null=True)
    note = serializers.CharField(allow_blank=True)


class ReportSerializer(ReportSummarySerializer):
    agency = AgencySerializer(allow_null=True)
    asset_name = serializers.CharField(source="asset.name", allow_null=True)
    component_name = serializers.CharField(source="component.name", allow_null=True)
    duplicate_of = serializers.CharField(source="duplicate_of_id", allow_null=True)
    previous_report_id = serializers.CharField(allow_null=True)
    completion_photo_url = PhotoUrlField(source="public_completion_photo_id", allow_null=True)
    is_following = serializers.BooleanField()
    is_own = serializers.BooleanField()
    timeline = TimelineEventSerializer(source="timeline_events", many=True)
