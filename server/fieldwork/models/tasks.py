from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Case, Q, When

from accounts.models import AgencyOwnedModel, User
from assets.models import Asset
from core.ids import ID_MAX_LENGTH
from core.models import ClientCreatedModel
from fieldwork.location import LocationTarget, find_location_target
from fieldwork.models.survey_templates import SurveyTemplate
from projects.models import Package, Project, Site
from reports.models import PublicReport


class TaskStatus(models.TextChoices):
    OPEN = "open"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    APPROVED = "approved"
    CANCELLED = "cancelled"


# The assignee has work to do, so only these can be overdue.
ACTIONABLE_TASK_STATUSES = (TaskStatus.RETURNED, TaskStatus.OPEN)
ACTIVE_TASK_STATUSES = (*ACTIONABLE_TASK_STATUSES, TaskStatus.SUBMITTED)
STATUS_RANKS: dict[str, int] = {
    status: rank
    for rank, status in enumerate(
        (*ACTIVE_TASK_STATUSES, TaskStatus.APPROVED, TaskStatus.CANCELLED)
    )
}
# Active tasks have no `closed_at`, so they sort by due date, and closed ones newest first.
TASK_LIST_ORDER = ("status_rank", "-closed_at", "due_date", "id")


class Task(AgencyOwnedModel, ClientCreatedModel):
    title = models.CharField(max_length=200)
    status = models.CharField(max_length=20, choices=TaskStatus, default=TaskStatus.OPEN)
    status_rank = models.GeneratedField(
        expression=Case(*(When(status=status, then=rank) for status, rank in STATUS_RANKS.items())),
        output_field=models.IntegerField(),
        db_persist=True,
    )
    due_date = models.DateField()
    closed_at = models.DateTimeField(null=True, help_text="Set while approved or cancelled.")
    return_comment = models.TextField(blank=True, help_text="Set while the status is returned.")
    assignee = models.ForeignKey(User, models.PROTECT, related_name="+")
    # They may have captured work while offline, which is still accepted.
    previous_assignee_ids = ArrayField(models.CharField(max_length=ID_MAX_LENGTH), default=list)
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+")
    project = models.ForeignKey(Project, models.PROTECT, null=True, related_name="tasks")
    package = models.ForeignKey(Package, models.PROTECT, null=True, related_name="tasks")
    site = models.ForeignKey(Site, models.PROTECT, null=True, related_name="tasks")
    report = models.ForeignKey(PublicReport, models.PROTECT, null=True, related_name="tasks")
    asset = models.ForeignKey(Asset, models.PROTECT, null=True, related_name="tasks")
    survey_template = models.ForeignKey(SurveyTemplate, models.PROTECT, null=True, related_name="+")

    history_fields = ("title", "status", "due_date", "assignee_id", "report_id")

    class Meta:
        indexes = [
            models.Index(fields=["assignee", *TASK_LIST_ORDER], name="task_list_by_assignee"),
            models.Index(fields=["agency", *TASK_LIST_ORDER], name="task_list_by_agency"),
            models.Index(fields=["agency", "status", "due_date"], name="task_by_agency"),
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def target(self) -> LocationTarget | None:
        return find_location_target(site=self.site, report=self.report, asset=self.asset)

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        """A task shows its site and its package's progress, so it leaves with its contract."""
        projects = Project.objects.filter(Project.get_contractor_filter(user))
        packages = Package.objects.filter(Package.get_contractor_filter(user))
        return (
            Q(assignee=user)
            & (Q(project=None) | Q(project__in=projects))
            & (Q(package=None) | Q(package__in=packages))
        )
