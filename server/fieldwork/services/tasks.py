from dataclasses import asdict, dataclass, field
from datetime import date

from django.db import transaction

from accounts.callers import build_user_key
from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from core.errors import ConflictError, InvalidInputError
from core.idempotency import create_once
from core.ids import generate_id
from fieldwork.models import ACTIVE_TASK_STATUSES, Task, TaskStatus
from fieldwork.services.references import resolve_template, resolve_work_scope
from fieldwork.services.task_status import cancel_task
from history.services import save_with_history
from notifications.models import NotificationType
from notifications.services import create_notifications, publish_change
from projects.models import Package, Project
from reports.models import PublicReport, ReportStatus
from reports.ownership import claim_report
from reports.status_changes import NEXT_STATUSES, apply_status_change, validate_report_is_open


@dataclass(frozen=True, kw_only=True)
class TaskRequest:
    id: str = field(default_factory=generate_id)
    title: str
    assignee_id: str
    due_date: date
    project_id: str | None = None
    package_id: str | None = None
    site_id: str | None = None
    report_id: str | None = None
    asset_id: str | None = None
    survey_template_id: str | None = None


def resolve_assignee(task: Task, *, actor: User, assignee_id: str) -> User:
    assignee = get_scoped_record(User.objects.all(), actor, assignee_id, field="assigneeId")
    if not assignee.is_active or assignee.is_read_only:
        raise InvalidInputError(
            "assignee_unavailable",
            f"User {assignee_id} is deactivated or read-only",
            field="assigneeId",
        )
    for model, record_id in ((Project, task.project_id), (Package, task.package_id)):
        if record_id and not scope_queryset(model.objects.filter(pk=record_id), assignee).exists():
            raise InvalidInputError(
                "assignee_outside_contract",
                f"{model.__name__} {record_id} is outside the contracts of user {assignee_id}",
                field="assigneeId",
            )
    return assignee


def mark_report_assigned(actor: User, report_id: str) -> PublicReport:
    """Record each step up to `assigned` that the report has not taken yet."""
    report = claim_report(report_id, agency_id=str(actor.agency_id), actor=actor, field="reportId")
    validate_report_is_open(report)
    while report.status in (ReportStatus.SUBMITTED, ReportStatus.ACKNOWLEDGED):
        apply_status_change(report, status=NEXT_STATUSES[report.status], actor=actor)
    return report


def notify_assignee(task: Task, *, actor: User) -> None:
    if task.assignee_id != actor.id:
        create_notifications(
            recipient_keys=[build_user_key(task.assignee_id)],
            type=NotificationType.TASK_ASSIGNED,
            params={"task_id": task.id, "title": task.title},
        )


def create_task(*, actor: User, request: TaskRequest) -> tuple[Task, bool]:
    """Return the task, and whether this call created it."""

    def fill_task(task: Task) -> None:
        if not (
            request.site_id or request.report_id or request.asset_id or request.survey_template_id
        ):
            raise InvalidInputError(
                "location_required",
                "A task without surveyTemplateId needs siteId, reportId or assetId",
                field="siteId",
            )
        scope = resolve_work_scope(
            actor,
            project_id=request.project_id,
            package_id=request.package_id,
            site_id=request.site_id,
            asset_id=request.asset_id,
        )
        if request.report_id:
            task.report = mark_report_assigned(actor, request.report_id)
        if request.survey_template_id:
            task.survey_template = resolve_template(
                actor, request.survey_template_id, "surveyTemplateId"
            )
        task.project = scope.project
        task.package = scope.package
        task.site = scope.site
        task.asset = scope.asset
        task.title = request.title
        task.due_date = request.due_date
        task.created_by = actor
        task.assignee = resolve_assignee(task, actor=actor, assignee_id=request.assignee_id)
        task.agency_id = str(actor.agency_id)
        save_with_history(task, actor=actor)
        notify_assignee(task, actor=actor)
        publish_change(task)

    return create_once(
        Task,
        record_id=request.id,
        owner_key=build_user_key(actor.id),
        payload=asdict(request),
        create=fill_task,
    )


@transaction.atomic
def update_task(
    *,
    actor: User,
    task_id: str,
    assignee_id: str | None = None,
    due_date: date | None = None,
    status: str | None = None,
) -> None:
    """Reassign, reschedule or cancel a task. `cancelled` is the only `status` a caller can set."""
    task = get_scoped_record(Task.objects.select_for_update(no_key=True), actor, task_id)
    if task.status not in ACTIVE_TASK_STATUSES:
        raise ConflictError(
            "task_closed", f"Task {task_id} is {task.status}", params={"status": task.status}
        )
    previous_assignee_key = build_user_key(task.assignee_id)
    if due_date is not None:
        task.due_date = due_date
        save_with_history(task, actor=actor)
    if assignee_id is not None and assignee_id != task.assignee_id:
        task.previous_assignee_ids = sorted({*task.previous_assignee_ids, task.assignee_id})
        task.assignee = resolve_assignee(task, actor=actor, assignee_id=assignee_id)
        save_with_history(task, actor=actor, action="reassigned")
        notify_assignee(task, actor=actor)
    if status == TaskStatus.CANCELLED:
        cancel_task(task, actor=actor)
    publish_change(task, recipient_keys=[previous_assignee_key])
