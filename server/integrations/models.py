from django.db import models
from django.db.models import Q

from accounts.models import AgencyOwnedModel
from core.ids import ID_MAX_LENGTH
from core.models import ClientCreatedModel
from history.models import HistoryEntry
from reports.models import PublicReport


class ApiKey(AgencyOwnedModel):
    name = models.CharField(max_length=100, help_text="The system that will use this key.")
    prefix = models.CharField("starts with", max_length=20, editable=False)
    secret_hash = models.CharField(max_length=64, unique=True, editable=False)
    is_active = models.BooleanField("active", default=True, editable=False)
    last_used_at = models.DateTimeField("last used", null=True, editable=False)

    history_fields = ("name", "is_active")

    class Meta:
        verbose_name = "API key"

    def __str__(self) -> str:
        return self.name


class FeedEntry(models.Model):
    """A history entry's position in its agency's change feed. A trigger on history inserts it."""

    history_entry = models.OneToOneField(
        HistoryEntry, models.DO_NOTHING, primary_key=True, db_constraint=False, related_name="+"
    )
    agency_id = models.CharField(max_length=ID_MAX_LENGTH)
    position = models.BigIntegerField(null=True, help_text="Null until a consumer reads it.")

    class Meta:
        indexes = [
            models.Index(
                fields=["agency_id", "history_entry"],
                condition=Q(position=None),
                name="feed_pending",
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["agency_id", "position"],
                condition=Q(position__isnull=False),
                name="feed_position_is_unique",
            ),
        ]


class Open311Update(AgencyOwnedModel, ClientCreatedModel):
    """An update that an agency's system posted. `id` is a hash of the agency and `update_id`."""

    update_id = models.CharField(max_length=200, help_text="The sender's id.")
    response_id = models.CharField(
        max_length=ID_MAX_LENGTH, help_text="The id that Nojor answered."
    )
    api_key = models.ForeignKey(ApiKey, models.PROTECT, related_name="+", db_index=False)
    report = models.ForeignKey(PublicReport, models.PROTECT, related_name="+")
    status = models.CharField(max_length=20)
    updated_datetime = models.DateTimeField(null=True, help_text="By the sender's clock.")
