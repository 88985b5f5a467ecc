"""The steps that field updates and survey responses share."""

from dataclasses import dataclass
from datetime import datetime

from accounts.models import User
from core.errors import AccessDeniedError, InvalidInputError
from core.references import get_record
from fieldwork.models import FieldUpdate, ReviewStatus, SurveyResponse, Task
from fieldwork.services.flags import is_task_changed
from fieldwork.services.references import WorkScope, resolve_work_scope
from fieldwork.services.task_status import lock_task, refresh_task_status
from history.services import save_with_history
from notifications.services import publish_change
from reports.locks import lock_report
from reports.models import ReportStatus
from reports.status_changes import apply_status_change


@dataclass(frozen=True, kw_only=True)
class SubmissionRequest:
    id: str
    captured_at: datetime
    task_id: str | None = None
    site_id: str | None = None
    asset_id: str | None = None
    supersedes_id: str | None = None


def lock_assigned_task(submitter: User, task_id: str) -> Task:
    """Lock the task and its report. A previous assignee may not know of the reassignment."""
    task = get_record(Task.objects.all(), task_id, field="taskId")
    if task.agency_id != submitter.agency_id:
        raise AccessDeniedError(f"Task {task_id} belongs to another agency", field="taskId")
    report = lock_report(task.report_id) if task.report_id else None
    task = lock_task(task_id)
    task.report = report
    if submitter.id not in (task.assignee_id, *task.previous_assignee_ids):
        raise AccessDeniedError(
            f"Task {task_id} was never assigned to the caller",
            code="task_not_assigned",
            field="taskId",
        )
    return task


def resolve_submission_scope(
    submitter: User, task: Task | None, request: SubmissionRequest, package_id: str | None
) -> WorkScope:
    """With a task, the task decides the scope. The request's ids are checked either way."""
    requested_scope = resolve_work_scope(
        submitter, package_id=package_id, site_id=request.site_id, asset_id=request.asset_id
    )
    if task is None:
        return requested_scope
    return WorkScope(
        project=task.project,
        package=task.package,
        site=task.site,
        asset=task.asset or requested_scope.asset,
    )


def validate_superseded(submission: FieldUpdate | SurveyResponse, superseded_id: str) -> None:
    candidates = type(submission).objects.filter(
        pk=superseded_id, task=submission.task, review_status=ReviewStatus.RETURNED
    )
    if submission.task is None:
        candidates = candidates.filter(submitter=submission.submitter)
    if not candidates.exists():
        raise InvalidInputError(
            "invalid_supersedes",
            f"supersedesId {superseded_id} is not a returned submission of the same work",
            field="supersedesId",
        )


def start_submission(
    submission: FieldUpdate | SurveyResponse,
    *,
    submitter: User,
    request: SubmissionRequest,
    package_id: str | None = None,
) -> WorkScope:
    """Fill in the fields that all submissions have, and return what the submission is about."""
    task = lock_assigned_task(submitter, request.task_id) if request.task_id else None
    scope = resolve_submission_scope(submitter, task, request, package_id)
    submission.agency_id = str(submitter.agency_id)
    submission.submitter = submitter
    submission.task = task
    submission.project = scope.project
    submission.site = scope.site
    submission.asset = scope.asset
    submission.captured_at = request.captured_at
    if request.supersedes_id:
        validate_superseded(submission, request.supersedes_id)
        submission.supersedes_id = request.supersedes_id
    return scope


def finish_submission(submission: FieldUpdate | SurveyResponse) -> None:
    """Save the submission, and advance its task and the task's report."""
    submitter = submission.submitter
    save_with_history(submission, actor=submitter)
    publish_change(submission)
    task = submission.task
    if task is None:
        return
    refresh_task_status(task, actor=submitter)
    report = task.report
    if (
        report is not None
        and report.status == ReportStatus.ASSIGNED
        and report.agency_id == task.agency_id
        and not is_task_changed(submission)
    ):
        apply_status_change(report, status=ReportStatus.IN_PROGRESS, actor=submitter)
