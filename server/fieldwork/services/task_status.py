"""A task's status follows its submissions, until the task is cancelled."""

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from fieldwork.models import (
    ACTIVE_TASK_STATUSES,
    FieldUpdate,
    ReviewStatus,
    Submission,
    SurveyResponse,
    Task,
    TaskStatus,
)
from history.services import save_with_history
from notifications.services import publish_change

TASK_STATUS_BY_REVIEW_STATUS: dict[str, TaskStatus] = {
    ReviewStatus.PENDING: TaskStatus.SUBMITTED,
    ReviewStatus.RETURNED: TaskStatus.RETURNED,
    ReviewStatus.APPROVED: TaskStatus.APPROVED,
}


def lock_task(task_id: str) -> Task:
    return Task.objects.select_for_update(no_key=True).get(pk=task_id)


def find_latest_submission(task: Task) -> Submission | None:
    """The last one captured. A superseded one never counts, whatever the phone's clock said."""
    candidates: list[Submission] = []
    for submissions in (
        FieldUpdate.objects.filter(task=task),
        SurveyResponse.objects.filter(task=task),
    ):
        superseded_ids = submissions.exclude(supersedes=None).values("supersedes")
        current_submissions = submissions.exclude(pk__in=superseded_ids)
        candidates += current_submissions.order_by("-effective_at", "-synced_at")[:1]
    return max(candidates, key=lambda submission: submission.effective_at, default=None)


@transaction.atomic(savepoint=False)
def refresh_task_status(task: Task, *, actor: User) -> None:
    """Call after a submission of `task` is saved. `task` must come from `lock_task`."""
    submission = find_latest_submission(task)
    if submission is None or task.status == TaskStatus.CANCELLED:
        return
    previous_status = task.status
    task.status = TASK_STATUS_BY_REVIEW_STATUS[submission.review_status]
    task.return_comment = submission.review_comment if task.status == TaskStatus.RETURNED else ""
    is_changed = task.status != previous_status
    if is_changed:
        task.closed_at = timezone.now() if task.status == TaskStatus.APPROVED else None
    save_with_history(task, actor=actor, action="status_changed" if is_changed else "")
    publish_change(task)


def cancel_task(task: Task, *, actor: User | None) -> None:
    task.status = TaskStatus.CANCELLED
    task.return_comment = ""
    task.closed_at = timezone.now()
    save_with_history(task, actor=actor, action="cancelled")
    publish_change(task)


@transaction.atomic(savepoint=False)
def cancel_report_tasks(report_id: str, *, actor: User | None) -> None:
    """Cancel the tasks of a report that are neither approved nor already cancelled."""
    tasks = Task.objects.filter(report_id=report_id, status__in=ACTIVE_TASK_STATUSES)
    for task in tasks.select_for_update(no_key=True).order_by("pk"):
        cancel_task(task, actor=actor)
