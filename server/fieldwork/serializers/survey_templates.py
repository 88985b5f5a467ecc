from rest_framework import serializers

from core.serializers import AnyField, ApiSerializer
from fieldwork.models import SurveyFieldType

SerializerFields = dict[str, AnyField]


class SurveyFieldSerializer(ApiSerializer):
    key = serializers.CharField()
    label_bn = serializers.CharField(allow_blank=True)
    type = serializers.ChoiceField(SurveyFieldType.values)
    options = serializers.ListField(child=serializers.CharField())
    options_bn = serializers.ListField(child=serializers.CharField())
    min_value = serializers.FloatField(allow_null=True)
    max_value = serializers.FloatField(allow_null=True)

    def get_fields(self) -> SerializerFields:
        # Declared attributes with these names would shadow those of `Field`.
        shadowing_fields: SerializerFields = {
            "label": serializers.CharField(),
            "required": serializers.BooleanField(),
        }
        return super().get_fields() | shadowing_fields


class SurveyTemplateSerializer(ApiSerializer):
    id = serializers.CharField()
    agency_id = serializers.CharField(allow_null=True, help_text="Null for a ready-made form.")
    series_id = serializers.CharField()
    version = serializers.IntegerField()
    title = serializers.CharField()
    title_bn = serializers.CharField(allow_blank=True)

    def get_fields(self) -> SerializerFields:
        # A declared attribute named `fields` would shadow `Serializer.fields`.
        survey_fields = SurveyFieldSerializer(source="survey_fields", many=True)
        return {**super().get_fields(), "fields": survey_fields}
