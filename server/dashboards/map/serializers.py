from typing import Any

from rest_framework import serializers

from assets.models import AssetType, Condition
from core.categories import ReportCategory
from core.geometry import MAX_LATITUDE, MAX_LONGITUDE
from core.serializers import ApiSerializer
from dashboards.map.grid import Viewport
from dashboards.models import MapLayer
from projects.models import ProjectStatus
from reports.models import ReportStatus
from reports.serializers import ReportFilterSerializer


def parse_viewport(bbox: str) -> Viewport:
    try:
        west, south, east, north = map(float, bbox.split(","))
    except ValueError as error:
        raise serializers.ValidationError({"bbox": "Expected four numbers."}) from error
    # NaN fails both chains of comparisons.
    if not (-MAX_LONGITUDE <= west <= east <= MAX_LONGITUDE and -90 <= south <= north <= 90):
        raise serializers.ValidationError({"bbox": "Expected degrees, the south-west ones first."})
    south, north = (min(max(lat, -MAX_LATITUDE), MAX_LATITUDE) for lat in (south, north))
    return Viewport(west, south, east, north)


class MapQuerySerializer(ReportFilterSerializer):
    bbox = serializers.CharField(max_length=200, help_text="west,south,east,north in degrees.")
    layer = serializers.ListField(
        child=serializers.ChoiceField(MapLayer.values),
        source="layers",
        default=list,
        help_text="The default is every layer. Sites and projects are empty for the public.",
    )
    is_weighted = serializers.BooleanField(
        default=True, help_text="If false, a layer with over 500 records returns 500 of them."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        attrs["viewport"] = parse_viewport(attrs.pop("bbox"))
        return attrs


class PinSerializer(ApiSerializer):
    id = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class ReportPinSerializer(PinSerializer):
    category = serializers.ChoiceField(ReportCategory.values)
    status = serializers.ChoiceField(ReportStatus.values)


class AssetPinSerializer(PinSerializer):
    name = serializers.CharField()
    type = serializers.ChoiceField(AssetType.values)
    condition = serializers.ChoiceField(Condition.values)


class SitePinSerializer(PinSerializer):
    name = serializers.CharField()
    project_id = serializers.CharField()
    project_name = serializers.CharField()


class ProjectPinSerializer(PinSerializer):
    name = serializers.CharField()
    status = serializers.ChoiceField(ProjectStatus.values)
    progress_pct = serializers.FloatField()


class WeightedPointSerializer(ApiSerializer):
    """The records of one layer in one grid cell, at their mean location."""

    layer = serializers.ChoiceField(MapLayer.values)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    count = serializers.IntegerField()


class MapPinsSerializer(ApiSerializer):
    reports = ReportPinSerializer(many=True)
    assets = AssetPinSerializer(many=True)
    sites = SitePinSerializer(many=True)
    projects = ProjectPinSerializer(many=True)
    weighted_points = WeightedPointSerializer(many=True)
