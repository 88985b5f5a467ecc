from django.db import models
from django.db.models import Q

from accounts.models import AgencyOwnedModel, User
from assets.models import Asset
from core.models import ClientCreatedModel
from fieldwork.models.survey_templates import SurveyTemplate
from projects.models import Package, Project, Site
from reports.models import PublicReport


class TaskStatus(models.TextChoices):
    OPEN = "open"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    APPROVED = "approved"
    CANCELLED = "cancelled"


ACTIVE_TASK_STATUSES = (TaskStatus.RETURNED, TaskStatus.OPEN, TaskStatus.SUBMITTED)


class Task(AgencyOwnedModel, ClientCreatedModel):
    title = models.CharField(max_length=200)
    status = models.CharField(max_length=20, choices=TaskStatus, default=TaskStatus.OPEN)
    due_date = models.DateField()
    return_comment = models.TextField(blank=True, help_text="Set while the status is returned.")
    assignee = models.ForeignKey(User, models.PROTECT, related_name="+")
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
            models.Index(fields=["assignee", "status", "due_date"], name="task_by_assignee"),
            models.Index(fields=["agency", "status", "due_date"], name="task_by_agency"),
        ]

    def __str__(self) -> str:
        return self.title

    @classmethod
    def get_contractor_filter(cls, user: User) -> Q:
        return Q(assignee=user)
