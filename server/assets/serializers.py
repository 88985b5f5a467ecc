from rest_framework import serializers

from assets.codes import CODE_MAX_LENGTH
from assets.models import AssetType, Condition
from core.pagination import PageQuerySerializer
from core.serializers import ApiSerializer, IdField


class AssetQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(
        max_length=CODE_MAX_LENGTH,
        allow_blank=True,
        default="",
        help_text="Words of an asset's or a component's name, or a code or part of one.",
    )
    agency_id = IdField(required=False)


class AssetSummarySerializer(ApiSerializer):
    id = serializers.CharField()
    agency_id = serializers.CharField()
    qr_code = serializers.CharField()
    type = serializers.ChoiceField(AssetType.values)
    name = serializers.CharField()
    site_name = serializers.CharField(allow_null=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    condition = serializers.ChoiceField(Condition.values)


class AssetMatchSerializer(AssetSummarySerializer):
    matched_component_name = serializers.CharField(allow_null=True)


class ComponentSerializer(ApiSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    condition = serializers.ChoiceField(Condition.values)
    checked_at = serializers.DateTimeField(allow_null=True)


class AssetSerializer(AssetSummarySerializer):
    components = ComponentSerializer(source="active_components", many=True)
