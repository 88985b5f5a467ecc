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
    OFF_SITE = "off_site", "Off-site"
    LOW_ACCURACY = "low_accuracy", "Weak GPS"
    MOCK_LOCATION = "mock_location", "Simulated location"
    CLOCK_SKEW = "clock_skew", "Wrong clock"
    DUPLICATE_PHOTO = "duplicate_photo", "Photo used before"
    PROGRESS_DECREASED = "progress_decreased", "Progress went down"
    TASK_CHANGED = "task_changed", "Task changed"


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
                fields=["project", "review_status", "synced_at"], name="update_queue_by_project"
            ),
            models.Index(
                fields=["agency", "review_status", "synced_at"],
                condition=~Q(flags=[]),
                name="update_queue_flagged",
            ),
            models.Index(
                fields=["package", "review_status", "effective_at"], name="update_by_package"
            ),
            models.Index(fields=["agency", "effective_at"], name="update_list"),
            models.Index(
                fields=["agency", "review_status", "effective_at"], name="update_list_by_status"
            ),
            models.Index(fields=["project", "effective_at"], name="update_list_by_project"),
            models.Index(fields=["asset", "effective_at"], name="update_list_by_asset"),
            models.Index(fields=["package", "effective_at"], name="update_list_by_package"),
            models.Index(fields=["site", "effective_at"], name="update_list_by_site"),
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
    # By field key. A photo answer is the photo's id, and has its stamp in `photo_stamps`.
    answers = models.JSONField()
    photo_stamps = models.JSONField(default=dict)
    # The first photo answer, for lists.
    photo = models.ForeignKey(Photo, models.PROTECT, null=True, related_name="+")
    # The location check of the recorded position that is farthest from the target.
    lat = models.FloatField(null=True)
    lng = models.FloatField(null=True)
    accuracy_m = models.FloatField(null=True)
    target_lat = models.FloatField(null=True)
    target_lng = models.FloatField(null=True)
    distance_m = models.FloatField(null=True)
    radius_m = models.PositiveIntegerField(null=True)

    history_fields = ("review_status", "template_id", "task_id", "flags")

    class Meta:
        indexes = [
            models.Index(fields=["agency", "review_status", "synced_at"], name="response_queue"),
            models.Index(
                fields=["project", "review_status", "synced_at"], name="response_queue_by_project"
            ),
            models.Index(
                fields=["agency", "review_status", "synced_at"],
                condition=~Q(flags=[]),
                name="response_queue_flagged",
            ),
            models.Index(fields=["agency", "effective_at"], name="response_list"),
            models.Index(fields=["project", "effective_at"], name="response_list_by_project"),
        ]

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(submitter=user)
