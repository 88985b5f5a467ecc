from datetime import UTC, datetime
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from core.serializers import (
    ApiSerializer,
    DateTimeInputField,
    FiniteFloatField,
    LatitudeField,
    LongitudeField,
)

# Earlier than any phone's clock can be set.
EARLIEST_CAPTURE_TIME = datetime(1900, 1, 1, tzinfo=UTC)


class CaptureTimeField(DateTimeInputField):
    """A wrong clock must not block a submission, so any time that a phone can show is valid."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validators=[MinValueValidator(EARLIEST_CAPTURE_TIME)], **kwargs)


class LocationFixSerializer(ApiSerializer):
    lat = LatitudeField()
    lng = LongitudeField()
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True, default=None)
    is_mocked = serializers.BooleanField(default=False)


class PhotoStampSerializer(ApiSerializer):
    captured_at = CaptureTimeField()
    fix = LocationFixSerializer(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """A stamp is stored as JSON, which has no type for times."""
        return {**attrs, "captured_at": attrs["captured_at"].astimezone(UTC).isoformat()}
