from functools import cached_property
from typing import Any

from rest_framework import serializers

from core.ids import generate_id
from core.origin import get_origin
from core.serializers import ApiSerializer, IdField
from photos.links import build_photo_path, parse_photo_id


class PhotoUrlField(serializers.CharField):
    """A photo id in Python and an absolute URL in JSON, in both directions."""

    def __init__(self, *, is_thumbnail: bool = False, is_signed: bool = False, **kwargs: Any):
        super().__init__(**kwargs)
        self.is_thumbnail = is_thumbnail
        self.is_signed = is_signed

    @cached_property
    def origin(self) -> str:
        return get_origin(self.context["request"])

    def to_representation(self, value: str) -> str:
        path = build_photo_path(value, is_thumbnail=self.is_thumbnail, is_signed=self.is_signed)
        return self.origin + path

    def to_internal_value(self, data: Any) -> str:
        try:
            return parse_photo_id(super().to_internal_value(data))
        except ValueError as error:
            raise serializers.ValidationError(str(error), code="invalid") from error


class PhotoUploadSerializer(ApiSerializer):
    id = IdField(default=generate_id)
    photo = serializers.FileField(allow_empty_file=True)


class PhotoSerializer(ApiSerializer):
    id = serializers.CharField()
    url = PhotoUrlField(source="id")
    thumbnail_url = PhotoUrlField(source="id", is_thumbnail=True)


class PhotoQuerySerializer(ApiSerializer):
    signature = serializers.CharField(default="", max_length=100)
