from django.db import models
from django.db.models import Q

from core.models import BaseModel


class NotificationType(models.TextChoices):
    """Each comment lists the keys of `params`."""

    # report_id, category, status
    REPORT_STATUS_CHANGED = "report_status_changed"
    # report_id (the target of the merge), category
    REPORT_MERGED = "report_merged"
    # report_id, category, agency_name, agency_name_bn (the new agency)
    REPORT_TRANSFERRED = "report_transferred"
    # task_id, title
    TASK_ASSIGNED = "task_assigned"
    # submission_type (field_update or survey_response), submission_id, task_id or None, title
    SUBMISSION_APPROVED = "submission_approved"
    SUBMISSION_RETURNED = "submission_returned"
    SUBMISSION_REOPENED = "submission_reopened"


class Notification(BaseModel):
    """A type and its parameters. The app writes the sentence in the reader's language."""

    recipient_key = models.CharField(max_length=80)
    type = models.CharField(max_length=40, choices=NotificationType)
    params = models.JSONField()
    is_read = models.BooleanField(default=False)
    is_published = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["recipient_key", "created_at"], name="notification_inbox"),
            models.Index(
                fields=["recipient_key"], condition=Q(is_read=False), name="notification_unread"
            ),
            models.Index(
                fields=["created_at"],
                condition=Q(is_published=False),
                name="notification_unpublished",
            ),
            models.Index(fields=["created_at"], name="notification_by_age"),
        ]
