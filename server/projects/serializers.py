from rest_framework import serializers

from core.serializers import ApiSerializer, IdField, NormalizedTextField
from projects.models import ProjectStatus, TenderStatus


class ProjectQuerySerializer(ApiSerializer):
    programme_id = IdField(required=False)
    q = NormalizedTextField(source="search_text", required=False, allow_blank=True, max_length=200)


class ProjectFilterSerializer(ApiSerializer):
    project_id = IdField(required=False)


class ProgrammeSerializer(ApiSerializer):
    id = serializers.CharField()
    agency_id = serializers.CharField()
    name = serializers.CharField()
    start_date = serializers.DateField()


class PackageSerializer(ApiSerializer):
    id = serializers.CharField()
    project_id = serializers.CharField()
    contract_id = serializers.CharField(allow_null=True)
    name = serializers.CharField()
    progress_pct = serializers.IntegerField()


class SiteSerializer(ApiSerializer):
    id = serializers.CharField()
    project_id = serializers.CharField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radius_m = serializers.IntegerField()


class ProjectSummarySerializer(ApiSerializer):
    id = serializers.CharField()
    agency_id = serializers.CharField()
    programme_id = serializers.CharField()
    programme_name = serializers.CharField(source="programme.name")
    name = serializers.CharField()
    status = serializers.ChoiceField(ProjectStatus.values)
    progress_pct = serializers.FloatField()
    external_ref = serializers.CharField(allow_blank=True)


class ProjectSerializer(ProjectSummarySerializer):
    is_archived = serializers.BooleanField()
    packages = PackageSerializer(many=True)
    sites = SiteSerializer(many=True)


class TenderSerializer(ApiSerializer):
    id = serializers.CharField()
    project_id = serializers.CharField()
    project_name = serializers.CharField(source="project.name")
    contract_id = serializers.CharField(allow_null=True, help_text="The awarded contract.")
    reference = serializers.CharField()
    open_date = serializers.DateField()
    close_date = serializers.DateField()
    status = serializers.ChoiceField(TenderStatus.values)
