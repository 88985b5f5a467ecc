"""Open311's parameters, which keep their snake_case names."""

import re
from datetime import UTC, datetime, timedelta
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from django.utils import timezone
from rest_framework import serializers

from core.categories import ReportCategory
from core.notes import build_note_field
from core.serializers import DateTimeInputField, IdField
from integrations.open311.statuses import REPORT_STATUSES_BY_POSTED_STATUS

MAX_DATE_RANGE = timedelta(days=90)
MAX_PAGE_SIZE = 1000
# The database reads every row before an offset, so deeper rows need a narrower date range.
MAX_RESULT_COUNT = 10_000
MAX_ID_COUNT = 100
# A `+` that the client did not percent-encode arrives as a space.
UNENCODED_OFFSET_PATTERN = re.compile(r"(T[0-9:.]+) (\d\d:?\d\d)$")


class Open311DateTimeField(DateTimeInputField):
    # The bounds keep date arithmetic from overflowing.
    default_validators = [
        MinValueValidator(datetime(1900, 1, 1, tzinfo=UTC)),
        MaxValueValidator(datetime(9000, 1, 1, tzinfo=UTC)),
    ]

    def to_internal_value(self, value: Any) -> datetime:
        return super().to_internal_value(UNENCODED_OFFSET_PATTERN.sub(r"\1+\2", value))


class CommaListField(serializers.ListField):
    def to_internal_value(self, data: Any) -> list[Any]:
        items = [item.strip() for parameter in data for item in parameter.split(",")]
        return super().to_internal_value([item for item in items if item])


class PostedStatusField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        name = super().to_internal_value(data).upper()
        if name not in REPORT_STATUSES_BY_POSTED_STATUS:
            raise serializers.ValidationError(
                f"Must be one of {', '.join(REPORT_STATUSES_BY_POSTED_STATUS)}."
            )
        return REPORT_STATUSES_BY_POSTED_STATUS[name]


class RangeQuerySerializer(serializers.Serializer[Any]):
    start_date = Open311DateTimeField(required=False)
    end_date = Open311DateTimeField(required=False)
    page = serializers.IntegerField(min_value=1, default=1)
    page_size = serializers.IntegerField(
        min_value=1, max_value=MAX_PAGE_SIZE, default=MAX_PAGE_SIZE
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Replace the four parameters by `date_range` and `row_slice`."""
        start, end = attrs.pop("start_date", None), attrs.pop("end_date", None)
        end = end or (start + MAX_DATE_RANGE if start else timezone.now())
        start = start or end - MAX_DATE_RANGE
        if not timedelta(0) <= end - start <= MAX_DATE_RANGE:
            raise serializers.ValidationError(
                {"end_date": f"Must be 0 to {MAX_DATE_RANGE.days} days after start_date."}
            )
        page, page_size = attrs.pop("page"), attrs.pop("page_size")
        offset = (page - 1) * page_size
        if offset >= MAX_RESULT_COUNT:
            raise serializers.ValidationError(
                {"page": f"Paging stops at {MAX_RESULT_COUNT} results; narrow the date range."}
            )
        return {**attrs, "date_range": (start, end), "row_slice": slice(offset, offset + page_size)}


class RequestQuerySerializer(RangeQuerySerializer):
    service_code = CommaListField(
        child=serializers.ChoiceField(ReportCategory.values), source="categories", default=list
    )
    status = CommaListField(
        child=serializers.ChoiceField(["open", "closed"]), source="statuses", default=list
    )


class RequestIdQuerySerializer(serializers.Serializer[Any]):
    service_request_id = CommaListField(child=IdField(), max_length=MAX_ID_COUNT, default=list)


class PostedUpdateSerializer(serializers.Serializer[Any]):
    """Other parameters, such as `media_url` and the author's name, are ignored."""

    service_request_id = IdField(source="report_id")
    update_id = serializers.CharField(max_length=200)
    status = PostedStatusField()
    description = build_note_field("Public. The reason for NO_FURTHER_ACTION.")
    updated_datetime = Open311DateTimeField(required=False)
    duplicate_of = IdField(required=False)
