"""Survey answers, which are parsed and represented by the template version they belong to."""

import math
from collections.abc import Mapping
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ErrorDetail

from core.serializers import AnyField, FiniteFloatField, NormalizedTextField
from core.text import convert_digits_to_ascii
from fieldwork.models import SurveyField, SurveyFieldType, SurveyTemplate
from fieldwork.serializers.stamps import LocationFixSerializer
from photos.serializers import PhotoUrlField

MAX_TEXT_LENGTH = 1000

ANSWERS_SCHEMA = {
    "type": "object",
    "description": "By field key. A photo is a URL, a date is ISO 8601, a choice is its option.",
    "additionalProperties": {
        "oneOf": [
            {"type": "string"},
            {"type": "number"},
            {"$ref": "#/components/schemas/LocationFix"},
        ]
    },
}


class NumberAnswerField(FiniteFloatField):
    def to_internal_value(self, data: Any) -> float:
        is_text = isinstance(data, str)
        return super().to_internal_value(convert_digits_to_ascii(data) if is_text else data)


class DateAnswerField(serializers.DateField):
    def to_internal_value(self, value: Any) -> Any:
        """Answers are stored as JSON, which has no type for dates."""
        return super().to_internal_value(value).isoformat()


def build_answer_field(survey_field: SurveyField) -> AnyField:
    required = survey_field.required
    match survey_field.type:
        case SurveyFieldType.NUMBER:
            return NumberAnswerField(
                min_value=-math.inf if survey_field.min_value is None else survey_field.min_value,
                max_value=math.inf if survey_field.max_value is None else survey_field.max_value,
                required=required,
            )
        case SurveyFieldType.CHOICE:
            return serializers.ChoiceField(survey_field.options, required=required)
        case SurveyFieldType.PHOTO:
            return PhotoUrlField(is_signed=True, required=required)
        case SurveyFieldType.GPS:
            return LocationFixSerializer(required=required)
        case SurveyFieldType.DATE:
            return DateAnswerField(required=required)
    return NormalizedTextField(max_length=MAX_TEXT_LENGTH, required=required)


class AnswersSerializer(serializers.Serializer[Any]):
    """Unlike `ApiSerializer`, it never converts the case of a key."""

    def __init__(self, *args: Any, template: SurveyTemplate, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.template = template

    def get_fields(self) -> dict[str, AnyField]:
        survey_fields = self.template.survey_fields.all()
        return {field.key: build_answer_field(field) for field in survey_fields}


def is_blank(answer: object) -> bool:
    """0 is an answer."""
    return answer is None or (isinstance(answer, str) and not answer.strip())


def parse_answers(template: SurveyTemplate, answers: dict[str, Any]) -> dict[str, Any]:
    """Return the answers to store, or raise an error that names every invalid one."""
    given_answers = {key: answer for key, answer in answers.items() if not is_blank(answer)}
    serializer = AnswersSerializer(data=given_answers, template=template)
    serializer.is_valid()
    errors = dict(serializer.errors)
    for key in given_answers.keys() - serializer.fields.keys():
        errors[key] = [ErrorDetail("The template has no such field.", code="unknown_field")]
    if errors:
        raise serializers.ValidationError({"answers": errors})
    return dict(serializer.validated_data)


def represent_answers(
    template: SurveyTemplate, answers: dict[str, Any], context: Mapping[str, Any]
) -> dict[str, Any]:
    fields = AnswersSerializer(template=template, context=context).fields
    return {key: fields[key].to_representation(answer) for key, answer in answers.items()}
