from rest_framework import serializers

from core.serializers import ApiSerializer, IdField
from dashboards.history.vocabulary import ACTIONS, ENTITY_TYPES, SNAPSHOT_FIELDS


class HistoryQuerySerializer(ApiSerializer):
    entity_type = serializers.ChoiceField(ENTITY_TYPES, required=False)
    entity_id = IdField(required=False)
    project_id = IdField(required=False)
    from_date = serializers.DateField(required=False)
    to_date = serializers.DateField(required=False)


class RecordNameSerializer(ApiSerializer):
    id = serializers.CharField()
    entity_type = serializers.ChoiceField(ENTITY_TYPES)
    name = serializers.CharField(allow_blank=True, help_text="For a report, its category.")
    name_bn = serializers.CharField(allow_blank=True)
    progress_pct = serializers.IntegerField(allow_null=True, help_text="Set for a field update.")


class HistoryEntrySerializer(ApiSerializer):
    id = serializers.IntegerField(source="entry.id")
    entity_type = serializers.ChoiceField(ENTITY_TYPES, source="entry.entity_type")
    entity_id = serializers.CharField(source="entry.entity_id")
    project_id = serializers.CharField(source="entry.project_id", allow_null=True)
    actor_id = serializers.CharField(source="entry.actor_id", allow_null=True)
    action = serializers.ChoiceField(ACTIONS, source="entry.action")
    before = serializers.DictField(source="entry.before", allow_null=True)
    after = serializers.DictField(source="entry.after", allow_null=True)
    reason = serializers.CharField(source="entry.reason", allow_blank=True)
    at = serializers.DateTimeField(source="entry.at")
    changed_fields = serializers.ListField(child=serializers.ChoiceField(SNAPSHOT_FIELDS))
    names = RecordNameSerializer(
        many=True, help_text="The actor, the entity, and the records in the changed fields."
    )
