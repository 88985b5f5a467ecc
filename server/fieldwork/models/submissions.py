from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Least
from django.utils import timezone

from accounts.models import AgencyOwnedModel, User
from assets.models import Asset, Component, Condition
from core.models import ClientCreatedModel
from fieldwork.models.survey_templates import SurveyTemplate
from fieldwork.models.tasks import Task
from photos.models import Photo
from projects.models import Package, Project, Site


class ReviewStatus(models.TextChoices):
    PENDING = "pending"
    RETURNED = "returned"
    APPROVED = "approved"


class ReviewFlag(models.TextChoices):
    OFF_SITE = "off_site"
    LOW_ACCURACY = "low_accuracy"
    MOCK_LOCATION = "mock_location"
    CLOCK_SKEW = "clock_skew"
    DUPLICATE_PHOTO = "duplicate_photo"
    PROGRESS_DECREASED = "progress_decreased"
    TASK_CHANGED = "task_changed"


class Submission(AgencyOwnedModel, ClientCreatedModel):
    """Evidence from the field that a supervisor reviews."""

    submitter = models.ForeignKey(User, models.PROTECT, related_name="+")
    task = models.ForeignKey(Task, models.PROTECT, null=True, related_name="%(class)ss")
    project = models.ForeignKey(Project, models.PROTECT, null=True, related_name="%(class)ss")
    site = models.ForeignKey(Site, models.PROTECT, null=True, related_name="%(class)ss")
    asset = models.ForeignKey(Asset, models.PROTECT, null=True, related_name="%(class)ss")
    supersedes = models.ForeignKey("self", models.PROTECT, null=True, related_name="+")
    captured_at = models.DateTimeField()
    synced_at = models.DateTimeField(default=timezone.now)
    # A phone whose clock runs ahead must not make its submission the latest one for ever.
    effective_at = models.GeneratedField(
        expression=Least(F("captured_at"), F("synced_at")),
        output_field=models.DateTimeField(),
        db_persist=True,
    )
    flags = ArrayField(models.CharField(max_length=20, choices=ReviewFlag), default=list)
    review_status = models.CharField(
        max_length=20, choices=ReviewStatus, default=ReviewStatus.PENDING
    )
    review_comment = models.TextField(blank=True)
    reviewed_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    reviewed_at = models.DateTimeField(null=True)

    class Meta:
        abstract = True


class FieldUpdate(Submission):
    package = models.ForeignKey(Package, models.PROTECT, null=True, related_name="fieldupdates")
    photo = models.ForeignKey(Photo, models.PROTECT, related_name="+")
    photo_lat = models.FloatField()
    photo_lng = models.FloatField()
    accuracy_m = models.FloatField(null=True)
    progress_pct = models.PositiveSmallIntegerField()
    note = models.TextField(blank=True)
    component = models.ForeignKey(Component, models.PROTECT, null=True, related_name="+")
    condition = models.CharField(max_length=10, choices=Condition, blank=True)
    # The location check as it stood at receipt, so that moving a site changes no evidence.
    target_lat = models.FloatField()
    target_lng = models.FloatField()
    distance_m = models.FloatField()
    radius_m = models.PositiveIntegerField()

    history_fields = ("review_status", "progress_pct", "package_id", "task_id", "flags")

    class Meta:
        indexes = [
            models.Index(fields=["agency", "review_status", "synced_at"], name="update_queue"),
            models.Index(
                fields=["package", "review_status", "effective_at"], name="update_by_package"
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(progress_pct__lte=100), name="update_progress_is_percentage"
            ),
        ]

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        packages = Package.objects.filter(Package.get_contractor_filter(user))
        return Q(package__in=packages) | Q(package=None, submitter=user)


class SurveyResponse(Submission):
    template = models.ForeignKey(SurveyTemplate, models.PROTECT, related_name="responses")
    answers = models.JSONField()

    history_fields = ("review_status", "template_id", "task_id", "flags")

    class Meta:
        indexes = [
            models.Index(fields=["agency", "review_status", "synced_at"], name="response_queue"),
        ]

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(submitter=user)
