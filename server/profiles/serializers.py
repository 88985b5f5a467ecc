from rest_framework import serializers

from accounts.serializers import DigitsField
from core.serializers import ApiSerializer, NormalizedTextField


class ProfileUpdateSerializer(ApiSerializer):
    name = NormalizedTextField(
        required=False,
        allow_blank=True,
        max_length=200,
        help_text="Citizens only. The agency sets the names of its staff.",
    )
    phone = DigitsField(r"^\+?[0-9][0-9 -]{4,28}$", required=False, allow_blank=True)
    push_token = serializers.CharField(required=False, allow_null=True, max_length=200)


class DeviceRecordsSerializer(ApiSerializer):
    report_count = serializers.IntegerField()
    follow_count = serializers.IntegerField(help_text="Follows of other people's reports.")
