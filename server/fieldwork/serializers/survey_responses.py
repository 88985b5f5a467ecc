from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.serializers import IdField
from fieldwork.models import SurveyFieldType, SurveyResponse
from fieldwork.serializers.answers import ANSWERS_SCHEMA, parse_answers, represent_answers
from fieldwork.serializers.stamps import PhotoStampSerializer
from fieldwork.serializers.submissions import (
    SubmissionDetailSerializer,
    SubmissionInputSerializer,
    SubmissionSummarySerializer,
)
from fieldwork.serializers.survey_templates import SurveyTemplateSerializer
from fieldwork.services.references import resolve_template
from photos.serializers import PhotoUrlField


@extend_schema_field(ANSWERS_SCHEMA)
class AnswersField(serializers.DictField):
    pass


class SurveyResponseInputSerializer(SubmissionInputSerializer):
    template_id = IdField(help_text="The version that the answers were filled in.")
    answers = AnswersField()
    photo_stamps = serializers.DictField(child=PhotoStampSerializer(), required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        template = resolve_template(
            self.context["request"].user, attrs["template_id"], "templateId"
        )
        answers = parse_answers(template, attrs["answers"])
        photo_fields = template.survey_fields.filter(type=SurveyFieldType.PHOTO)
        photo_keys = answers.keys() & set(photo_fields.values_list("key", flat=True))
        stamps = attrs.get("photo_stamps", {})
        photo_stamps = {key: stamp for key, stamp in stamps.items() if key in photo_keys}
        return {**attrs, "answers": answers, "photo_stamps": photo_stamps}


class SurveyResponseSummarySerializer(SubmissionSummarySerializer):
    """Reads rows from `select_survey_responses`."""

    template_id = serializers.CharField()
    template_title = serializers.CharField(source="template.title")
    template_title_bn = serializers.CharField(source="template.title_bn", allow_blank=True)
    thumbnail_url = PhotoUrlField(
        source="photo_id", is_signed=True, is_thumbnail=True, allow_null=True
    )
    accuracy_m = serializers.FloatField(allow_null=True)
    distance_m = serializers.FloatField(allow_null=True)
    radius_m = serializers.IntegerField(allow_null=True)


class AnsweredSurveyResponseSerializer(SurveyResponseSummarySerializer):
    answers = serializers.SerializerMethodField()

    @extend_schema_field(ANSWERS_SCHEMA)
    def get_answers(self, response: SurveyResponse) -> dict[str, Any]:
        return represent_answers(response.template, response.answers, self.context)


class SurveyResponseSerializer(AnsweredSurveyResponseSerializer, SubmissionDetailSerializer):
    template = SurveyTemplateSerializer()
    photo_stamps = serializers.DictField(child=PhotoStampSerializer())
    lat = serializers.FloatField(
        allow_null=True, help_text="The position farthest from the target."
    )
    lng = serializers.FloatField(allow_null=True)
    target_lat = serializers.FloatField(allow_null=True)
    target_lng = serializers.FloatField(allow_null=True)
