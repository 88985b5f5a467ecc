from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GistIndex
from django.db import models
from django.db.models import F, Func, Q
from django.utils import timezone

from accounts.models import Agency, User
from assets.models import Asset, Component
from core.categories import ReportCategory
from core.ids import ID_MAX_LENGTH
from core.models import BaseModel, ClientCreatedModel, LocatedModel
from photos.models import Photo, PhotoVisibility


class ReportStatus(models.TextChoices):
    SUBMITTED = "submitted"
    ACKNOWLEDGED = "acknowledged"
    ASSIGNED = "assigned"
    IN_PROGRESS = "in_progress", "In progress"
    FIXED = "fixed"
    REJECTED = "rejected"
    DUPLICATE = "duplicate"


OPEN_STATUSES = (
    ReportStatus.SUBMITTED,
    ReportStatus.ACKNOWLEDGED,
    ReportStatus.ASSIGNED,
    ReportStatus.IN_PROGRESS,
)


class EpochSeconds(Func):
    # The explicit time zone makes the expression immutable, as a generated column requires.
    template = "date_part('epoch', %(expressions)s AT TIME ZONE 'UTC')"
    output_field = models.FloatField()


def build_filtered_feed_indexes() -> list[GistIndex]:
    """One partial index for each choice of the feed's category filter and status filter.

    `report_nearby` would visit every report in the radius when few of them match. The trailing
    columns let an index apply the other filter without reading the table.
    """
    order = ["point", "created_epoch"]
    closed_statuses = [status for status in ReportStatus.values if status not in OPEN_STATUSES]
    definitions = [
        *((value, Q(category=value), ["status"]) for value in ReportCategory.values),
        *((value, Q(status=value), ["category"]) for value in closed_statuses),
        ("open", Q(status__in=OPEN_STATUSES), ["category", "status"]),
    ]
    return [
        GistIndex(fields=[*order, *columns], condition=condition, name=f"report_nearby_{name}")
        for name, condition, columns in definitions
    ]


class PublicReport(BaseModel, ClientCreatedModel, LocatedModel):
    category = models.CharField(max_length=20, choices=ReportCategory)
    description = models.TextField()
    photo_ids = ArrayField(models.CharField(max_length=ID_MAX_LENGTH))
    status = models.CharField(max_length=20, choices=ReportStatus, default=ReportStatus.SUBMITTED)
    agency = models.ForeignKey(
        Agency, models.PROTECT, null=True, blank=True, related_name="+", db_index=False
    )
    asset = models.ForeignKey(Asset, models.PROTECT, null=True, blank=True, related_name="reports")
    component = models.ForeignKey(
        Component, models.PROTECT, null=True, blank=True, related_name="+", db_index=False
    )
    duplicate_of = models.ForeignKey(
        "self", models.PROTECT, null=True, blank=True, related_name="duplicates"
    )
    previous_report = models.ForeignKey(
        "self", models.PROTECT, null=True, blank=True, related_name="+", db_index=False
    )
    completion_photo = models.ForeignKey(
        Photo, models.PROTECT, null=True, blank=True, related_name="+"
    )
    # At most one of these two is set: the account or the anonymous device that sent the report.
    reporter = models.ForeignKey(User, models.SET_NULL, null=True, blank=True, related_name="+")
    device_hash = models.CharField(max_length=64, blank=True)
    follower_count = models.PositiveIntegerField(default=0)
    flag_count = models.PositiveIntegerField(default=0, db_default=0, help_text="Unresolved flags")
    is_hidden = models.BooleanField(default=False)
    updated_at = models.DateTimeField(default=timezone.now)
    closed_at = models.DateTimeField(null=True, blank=True)
    created_epoch = models.GeneratedField(
        expression=EpochSeconds(F("created_at")), output_field=models.FloatField(), db_persist=True
    )

    history_fields = (
        "category",
        "status",
        "lat",
        "lng",
        "agency_id",
        "asset_id",
        "component_id",
        "duplicate_of_id",
        "previous_report_id",
        "is_hidden",
        "flag_count",
    )

    class Meta:
        indexes = [
            GistIndex(fields=["point", "created_epoch"], name="report_nearby"),
            *build_filtered_feed_indexes(),
            models.Index(
                fields=["agency", "status", "category", "created_at"], name="report_by_category"
            ),
            models.Index(fields=["created_at"], name="report_list"),
            models.Index(fields=["agency", "created_at"], name="report_list_by_agency"),
            models.Index(fields=["agency", "status", "created_at"], name="report_by_agency"),
            models.Index(
                fields=["agency", "closed_at"],
                include=["created_at"],
                condition=Q(status=ReportStatus.FIXED),
                name="report_fixed",
            ),
            # `agency IS NULL` cannot read `report_by_agency` in `created_at` order.
            models.Index(
                fields=["status", "created_at"], condition=Q(agency=None), name="report_unrouted"
            ),
            models.Index(
                fields=["agency", "created_at"],
                condition=Q(flag_count__gt=0),
                name="report_flagged",
            ),
            models.Index(
                fields=["device_hash", "created_at"],
                condition=~Q(device_hash=""),
                name="report_by_device",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(status=ReportStatus.DUPLICATE, duplicate_of__isnull=False)
                | (~Q(status=ReportStatus.DUPLICATE) & Q(duplicate_of=None)),
                name="report_duplicate_has_target",
            ),
        ]

    @property
    def public_description(self) -> str:
        return "" if self.is_hidden else self.description

    @property
    def public_photo_ids(self) -> list[str]:
        return [] if self.is_hidden else self.photo_ids

    @property
    def public_completion_photo_id(self) -> str | None:
        """A completion photo that is published after the report was hidden stays public."""
        photo = self.completion_photo if self.is_hidden else None
        is_photo_hidden = photo is not None and photo.visibility == PhotoVisibility.HIDDEN
        return None if is_photo_hidden else self.completion_photo_id

    @property
    def thumbnail_photo_id(self) -> str | None:
        return None if self.is_hidden else self.photo_ids[0]


class TimelineEvent(models.Model):
    """One public step of a report. It names an agency and never a person.

    An event that repeats the previous status is a transfer to `agency`.
    """

    report = models.ForeignKey(PublicReport, models.CASCADE, related_name="timeline_events")
    status = models.CharField(max_length=20, choices=ReportStatus)
    agency = models.ForeignKey(Agency, models.PROTECT, null=True, related_name="+", db_index=False)
    note = models.TextField(blank=True)
    at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(fields=["agency", "at"], name="timeline_by_agency")]


class Follow(BaseModel):
    report = models.ForeignKey(PublicReport, models.CASCADE, related_name="follows", db_index=False)
    owner_key = models.CharField(max_length=80)
    push_token = models.CharField(max_length=200, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["report", "owner_key"], name="follow_is_unique"),
        ]
        indexes = [models.Index(fields=["owner_key", "created_at"], name="follow_by_owner")]


class FlagReason(models.TextChoices):
    OFFENSIVE = "offensive"
    PRIVATE_INFORMATION = "private_information"
    SPAM = "spam"
    OTHER = "other"


class ReportFlag(models.Model):
    report = models.ForeignKey(PublicReport, models.CASCADE, related_name="flags", db_index=False)
    sender_hash = models.CharField(max_length=64, help_text="Differs from report to report")
    reason = models.CharField(max_length=20, choices=FlagReason)
    is_resolved = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["report", "sender_hash"], name="flag_is_unique"),
        ]
