from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.scoping import scope_queryset
from assets.models import Condition
from core.serializers import (
    FiniteFloatField,
    IdField,
    LatitudeField,
    LongitudeField,
    NormalizedTextField,
)
from fieldwork.models import FieldUpdate
from fieldwork.selectors.submissions import select_earlier_approved_updates
from fieldwork.serializers.submissions import (
    SubmissionDetailSerializer,
    SubmissionInputSerializer,
    SubmissionQuerySerializer,
    SubmissionSummarySerializer,
)
from photos.serializers import PhotoUrlField

MAX_NOTE_LENGTH = 1000


class FieldUpdateQuerySerializer(SubmissionQuerySerializer):
    package_id = IdField(required=False)
    contract_id = IdField(required=False)


class FieldUpdateInputSerializer(SubmissionInputSerializer):
    package_id = IdField(required=False, allow_null=True)
    photo_url = PhotoUrlField(source="photo_id")
    photo_lat = LatitudeField()
    photo_lng = LongitudeField()
    accuracy_m = FiniteFloatField(min_value=0, required=False, allow_null=True)
    is_mocked = serializers.BooleanField(required=False)
    progress_pct = serializers.IntegerField(min_value=0, max_value=100)
    note = NormalizedTextField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)
    component_id = IdField(required=False, allow_null=True)
    condition = serializers.ChoiceField(
        Condition.values,
        required=False,
        allow_null=True,
        help_text="Of the component, or else of the asset. Approval applies it.",
    )


class FieldUpdateSummarySerializer(SubmissionSummarySerializer):
    """Reads rows from `select_updates`."""

    package_id = serializers.CharField(allow_null=True)
    package_name = serializers.CharField(source="package.name", allow_null=True)
    photo_url = PhotoUrlField(source="photo_id", is_signed=True)
    thumbnail_url = PhotoUrlField(source="photo_id", is_signed=True, is_thumbnail=True)
    photo_lat = serializers.FloatField()
    photo_lng = serializers.FloatField()
    accuracy_m = serializers.FloatField(allow_null=True)
    distance_m = serializers.FloatField()
    radius_m = serializers.IntegerField()
    progress_pct = serializers.IntegerField()
    note = serializers.CharField(allow_blank=True)
    component_id = serializers.CharField(allow_null=True)
    component_name = serializers.CharField(source="component.name", allow_null=True)
    condition = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(Condition.values, allow_null=True))
    def get_condition(self, update: FieldUpdate) -> str | None:
        return update.condition or None


class FieldUpdateSerializer(FieldUpdateSummarySerializer, SubmissionDetailSerializer):
    target_lat = serializers.FloatField()
    target_lng = serializers.FloatField()
    previous_approved_update = serializers.SerializerMethodField()

    @extend_schema_field(FieldUpdateSummarySerializer(allow_null=True))
    def get_previous_approved_update(self, update: FieldUpdate) -> Any:
        user = self.context["request"].user
        previous = scope_queryset(select_earlier_approved_updates(update), user).first()
        return previous and FieldUpdateSummarySerializer(previous, context=self.context).data
