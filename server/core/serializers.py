import math
from copy import copy, deepcopy
from datetime import datetime
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from core.geometry import MAX_LATITUDE, MAX_LONGITUDE
from core.ids import ID_PATTERN
from core.text import convert_to_camel_case, normalize_text

AnyField = serializers.Field[Any, Any, Any, Any]


def copy_field(field: AnyField) -> AnyField:
    """DRF's `deepcopy` runs each constructor again, which costs more than a typical query."""
    if isinstance(field, serializers.BaseSerializer):
        return deepcopy(field)
    clone = copy(field)
    if isinstance(clone, (serializers.ListField, serializers.DictField)):
        clone.child = copy_field(clone.child)
        clone.child.parent = clone  # type: ignore[assignment]
    return clone


class ApiSerializer(serializers.Serializer[Any]):
    """Fields are declared and validated in snake_case, and named in camelCase in JSON.

    Per-field checks go in the field's `validators`: DRF would look for `validate_<camelCase>`.
    """

    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, declared_field in self._declared_fields.items():
            field = copy_field(declared_field)
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.DateTimeField):
                # Without it, DRF looks up the active time zone for every value.
                field.timezone = timezone.get_default_timezone()
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif json_name != name:
                field.source = field.source or name
            fields[json_name] = field
        return fields


class IdField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(rf"^{ID_PATTERN}$", **kwargs)


class NormalizedTextField(serializers.CharField):
    """User text, whose length is counted in code points after trimming and NFC normalisation."""

    def to_internal_value(self, data: Any) -> str:
        return normalize_text(super().to_internal_value(data))


class FiniteFloatField(serializers.FloatField):
    """NaN compares false with every bound, so `min_value` and `max_value` do not reject it."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if isinstance(data, bool) or not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_LATITUDE, max_value=MAX_LATITUDE, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-MAX_LONGITUDE, max_value=MAX_LONGITUDE, **kwargs)


class DateTimeInputField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        """DRF reports an overflow only for a value that has an offset."""
        try:
            return super().enforce_timezone(value)
        except OverflowError:
            self.fail("overflow")


class ErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    detail = serializers.CharField()
    params = serializers.DictField(required=False)

    def get_fields(self) -> dict[str, AnyField]:
        # A declared attribute named `fields` would shadow `Serializer.fields`.
        codes_by_field = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField())
        )
        return {**super().get_fields(), "fields": codes_by_field}


class HealthSerializer(ApiSerializer):
    status = serializers.ChoiceField(["ok"])
