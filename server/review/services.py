"""Decisions on field updates and survey responses."""

from django.db import transaction
from django.utils import timezone

from accounts.callers import build_user_key
from accounts.models import User
from accounts.scoping import get_scoped_record
from billing.reopening import apply_update_reopening
from core.errors import AccessDeniedError, ConflictError, InvalidInputError
from core.notes import require_text
from fieldwork.models import FieldUpdate, ReviewStatus, SurveyResponse
from fieldwork.services.task_status import lock_task, refresh_task_status
from history.services import get_entity_type, save_with_history
from notifications.models import NotificationType
from notifications.services import create_notifications, publish_change
from reports.locks import lock_report
from reports.models import ReportStatus
from review.effects import refresh_asset_condition, refresh_package_progress
from triage.services import StatusChange, change_report_statuses

Reviewable = FieldUpdate | SurveyResponse

# The history action and the notification of each status that a decision can set.
DECISIONS = {
    ReviewStatus.APPROVED: ("approved", NotificationType.SUBMISSION_APPROVED),
    ReviewStatus.RETURNED: ("returned", NotificationType.SUBMISSION_RETURNED),
    ReviewStatus.PENDING: ("reopened", NotificationType.SUBMISSION_REOPENED),
}


def lock_submission(
    model: type[Reviewable], submission_id: str, *, reviewer: User, expected_status: ReviewStatus
) -> Reviewable:
    """Lock the submission's task and then the submission, the order in which a submit does."""
    submissions = model._default_manager.all()
    task_id = get_scoped_record(submissions, reviewer, submission_id).task_id
    task = lock_task(task_id) if task_id else None
    submission = submissions.select_for_update(no_key=True).get(pk=submission_id)
    submission.task = task

    if submission.submitter_id == reviewer.id:
        raise AccessDeniedError(
            f"Submission {submission_id} was made by the reviewer", code="own_submission"
        )
    if submission.review_status != expected_status:
        raise ConflictError(
            "already_reviewed" if expected_status == ReviewStatus.PENDING else "not_approved",
            f"reviewStatus must be {expected_status}, got {submission.review_status}",
            params={"status": submission.review_status},
        )
    return submission


def get_submission_title(submission: Reviewable) -> str:
    if submission.task is not None:
        return submission.task.title
    location = submission.site or submission.asset
    return location.name if location else ""


def record_decision(
    submission: Reviewable, *, status: ReviewStatus, reviewer: User, comment: str
) -> None:
    action, notification_type = DECISIONS[status]
    submission.review_status = status
    submission.review_comment = comment
    submission.reviewed_by = reviewer
    submission.reviewed_at = timezone.now()
    save_with_history(submission, actor=reviewer, action=action, reason=comment)
    if submission.task is not None:
        refresh_task_status(submission.task, actor=reviewer)
    create_notifications(
        recipient_keys=[build_user_key(submission.submitter_id)],
        type=notification_type,
        params={
            "submission_type": get_entity_type(type(submission)),
            "submission_id": submission.id,
            "task_id": submission.task_id,
            "title": get_submission_title(submission),
        },
    )
    publish_change(submission)


@transaction.atomic
def approve_submission(model: type[Reviewable], submission_id: str, *, reviewer: User) -> None:
    submission = lock_submission(
        model, submission_id, reviewer=reviewer, expected_status=ReviewStatus.PENDING
    )
    record_decision(submission, status=ReviewStatus.APPROVED, reviewer=reviewer, comment="")
    if isinstance(submission, FieldUpdate):
        refresh_package_progress(submission, actor=reviewer)
        refresh_asset_condition(submission, actor=reviewer)


@transaction.atomic
def approve_update_and_fix_report(update_id: str, *, reviewer: User) -> None:
    """Approve work on a citizen report, and close the report with that photo; both or neither."""
    update = get_scoped_record(FieldUpdate.objects.select_related("task"), reviewer, update_id)
    if update.task is None or update.task.report_id is None:
        raise InvalidInputError(
            "invalid_input", f"Update {update_id} is not about a report", field="marksReportFixed"
        )
    # Closing cancels the report's other tasks, whose locks must precede the package's.
    report = lock_report(update.task.report_id)
    list(report.tasks.select_for_update(no_key=True).order_by("pk"))
    approve_submission(FieldUpdate, update_id, reviewer=reviewer)
    change = StatusChange(status=ReportStatus.FIXED, completion_update_id=update_id)
    change_report_statuses([report.id], change, agency_id=update.agency_id, actor=reviewer)


@transaction.atomic
def return_submission(
    model: type[Reviewable], submission_id: str, *, reviewer: User, comment: str
) -> None:
    submission = lock_submission(
        model, submission_id, reviewer=reviewer, expected_status=ReviewStatus.PENDING
    )
    comment = require_text(comment, field="comment")
    record_decision(submission, status=ReviewStatus.RETURNED, reviewer=reviewer, comment=comment)


@transaction.atomic
def reopen_submission(
    model: type[Reviewable], submission_id: str, *, reviewer: User, reason: str
) -> None:
    """Withdraw an approval. The pending submission keeps `reason` as its review comment."""
    submission = lock_submission(
        model, submission_id, reviewer=reviewer, expected_status=ReviewStatus.APPROVED
    )
    reason = require_text(reason, field="reason")
    record_decision(submission, status=ReviewStatus.PENDING, reviewer=reviewer, comment=reason)
    if isinstance(submission, FieldUpdate):
        apply_update_reopening(update=submission, actor=reviewer, reason=reason)
        refresh_package_progress(submission, actor=reviewer)
        refresh_asset_condition(submission, actor=reviewer)
