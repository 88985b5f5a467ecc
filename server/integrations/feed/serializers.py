from rest_framework import serializers

from core.serializers import ApiSerializer
from integrations.feed.services import CURSOR_PATTERN, INITIAL_CURSOR

DEFAULT_LIMIT = 100
MAX_LIMIT = 1000


class ChangeQuerySerializer(ApiSerializer):
    cursor = serializers.RegexField(CURSOR_PATTERN, default=INITIAL_CURSOR)
    limit = serializers.IntegerField(min_value=1, max_value=MAX_LIMIT, default=DEFAULT_LIMIT)


class FeedChangeSerializer(ApiSerializer):
    id = serializers.IntegerField(source="entry.id")
    cursor = serializers.CharField(help_text="Resumes after this change.")
    entity_type = serializers.CharField(source="entry.entity_type")
    entity_id = serializers.CharField(source="entry.entity_id")
    project_id = serializers.CharField(source="entry.project_id", allow_null=True)
    external_ref = serializers.CharField(
        allow_null=True, help_text="The project's current id in the agency's other systems."
    )
    action = serializers.CharField(source="entry.action")
    before = serializers.DictField(source="entry.before", allow_null=True)
    after = serializers.DictField(source="entry.after", allow_null=True)
    reason = serializers.CharField(source="entry.reason", allow_blank=True)
    at = serializers.DateTimeField(source="entry.at")


class FeedPageSerializer(ApiSerializer):
    results = FeedChangeSerializer(many=True)
    next = serializers.CharField(help_text="The cursor of the next request. Never null.")
    has_more = serializers.BooleanField()
