from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from core.ids import ID_MAX_LENGTH


class HistoryEntry(models.Model):
    """One change to one record. A database trigger refuses UPDATE and DELETE.

    Ids are plain columns, not foreign keys, so deleting an account never changes an entry.
    """

    entity_type = models.CharField(max_length=40)
    entity_id = models.CharField(max_length=ID_MAX_LENGTH)
    agency_id = models.CharField(max_length=ID_MAX_LENGTH, null=True)
    project_id = models.CharField(max_length=ID_MAX_LENGTH, null=True)
    actor_id = models.CharField(max_length=ID_MAX_LENGTH, null=True)
    action = models.CharField(max_length=40)
    before = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    after = models.JSONField(null=True, encoder=DjangoJSONEncoder)
    reason = models.TextField(blank=True)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        verbose_name_plural = "history"
        indexes = [
            models.Index(fields=["entity_id", "at"], name="history_by_entity"),
            # Finds the last entry of each day for a progress chart without reading the table.
            models.Index(
                fields=["entity_id", "at", "id"],
                name="history_of_projects",
                condition=models.Q(entity_type="project"),
            ),
            models.Index(fields=["agency_id", "at"], name="history_by_agency"),
            models.Index(fields=["agency_id", "entity_type", "at"], name="history_by_type"),
            models.Index(
                fields=["project_id", "at"],
                name="history_by_project",
                condition=models.Q(project_id__isnull=False),
            ),
        ]
