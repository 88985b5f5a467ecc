from rest_framework import serializers

from core.categories import ReportCategory
from core.serializers import ApiSerializer, IdField
from notifications.models import NotificationType
from notifications.selectors import MAX_UNREAD_COUNT


class NotificationParamsSerializer(ApiSerializer):
    """A parameter that the notification's type does not use is null."""

    report_id = serializers.CharField(allow_null=True)
    category = serializers.ChoiceField(ReportCategory.values, allow_null=True)
    status = serializers.CharField(allow_null=True)
    agency_name = serializers.CharField(allow_null=True)
    agency_name_bn = serializers.CharField(allow_null=True, allow_blank=True)
    task_id = serializers.CharField(allow_null=True)
    title = serializers.CharField(allow_null=True, allow_blank=True)
    submission_type = serializers.ChoiceField(["field_update", "survey_response"], allow_null=True)
    submission_id = serializers.CharField(allow_null=True)


class NotificationSerializer(ApiSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(NotificationType.values)
    params = NotificationParamsSerializer()
    is_read = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class InboxQuerySerializer(ApiSerializer):
    is_unread_only = serializers.BooleanField(default=False)


class UnreadCountSerializer(ApiSerializer):
    count = serializers.IntegerField(help_text=f"At most {MAX_UNREAD_COUNT}.")


class MarkReadSerializer(ApiSerializer):
    ids = serializers.ListField(
        child=IdField(), required=False, max_length=100, help_text="Omit it to mark all as read."
    )


class SocketMessageSerializer(ApiSerializer):
    type = serializers.ChoiceField(["authenticate", "ping"])
    access = serializers.CharField(required=False)
    device_id = serializers.CharField(required=False)
