"""An agency's decisions on citizen reports. `actor` is None for the agency's own systems."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone

from accounts.models import Agency, User
from accounts.scoping import scope_queryset
from core.errors import AccessDeniedError, InvalidInputError
from core.notes import require_text
from core.references import get_record
from fieldwork.models import TaskStatus
from fieldwork.services.task_status import cancel_report_tasks
from fieldwork.services.tasks import TaskRequest, create_task
from history.services import build_history_entry, save_with_history, take_snapshot
from notifications.models import NotificationType
from reports.events import publish_report_change
from reports.locks import lock_report, lock_reports
from reports.models import OPEN_STATUSES, ReportStatus, TimelineEvent
from reports.ownership import claim_report
from reports.status_changes import (
    apply_status_change,
    build_report_conflict,
    notify_followers,
    validate_report_is_open,
    validate_transition,
)
from triage.completion_photos import publish_completion_photo
from triage.merging import claim_merge_target, merge_report


@dataclass(frozen=True, kw_only=True)
class StatusChange:
    status: str
    note: str = ""
    # Required for `rejected`.
    reason: str = ""
    # Required for `duplicate`.
    duplicate_of: str | None = None
    # With `fixed`, the approved update whose photo is published.
    completion_update_id: str | None = None


def build_public_note(change: StatusChange) -> str:
    if change.status != ReportStatus.REJECTED:
        return change.note
    return f"{require_text(change.reason, field='reason')}\n{change.note}".strip()


@transaction.atomic
def change_report_statuses(
    report_ids: Sequence[str], change: StatusChange, *, agency_id: str, actor: User | None
) -> None:
    """Apply `change` to every report, or to none when one of them refuses it."""
    note = build_public_note(change)
    target = None
    if change.status == ReportStatus.DUPLICATE:
        target = claim_merge_target(
            change.duplicate_of, report_ids, agency_id=agency_id, actor=actor
        )
    else:
        lock_reports(report_ids)

    for report_id in dict.fromkeys(report_ids):
        report = claim_report(report_id, agency_id=agency_id, actor=actor)
        validate_transition(report, change.status)
        if change.status == ReportStatus.FIXED and change.completion_update_id:
            report.completion_photo = publish_completion_photo(report, change.completion_update_id)
        if target is None:
            apply_status_change(report, status=change.status, actor=actor, note=note)
        else:
            merge_report(report, target, actor=actor, note=note)
        if change.status not in OPEN_STATUSES:
            cancel_report_tasks(report.id, actor=actor)


@transaction.atomic
def start_assigned_report(report_id: str, change: StatusChange, *, assignee: User) -> None:
    """The only status change that field staff can make."""
    report = lock_report(report_id)
    own_tasks = scope_queryset(
        report.tasks.filter(assignee=assignee, agency=report.agency_id), assignee
    )
    is_assignee = own_tasks.exclude(status=TaskStatus.CANCELLED).exists()
    if change.status != ReportStatus.IN_PROGRESS or not is_assignee:
        raise AccessDeniedError(
            "Field staff can only set in_progress, on a report assigned to them"
        )
    apply_status_change(report, status=change.status, actor=assignee, note=change.note)


@transaction.atomic
def assign_report(request: TaskRequest, *, actor: User, expected_status: str | None = None) -> None:
    """Claim `request.report_id` and create its task, which moves the report to `assigned`.

    A report that is already assigned gains another task and keeps its status. `expected_status`
    prevents that when two supervisors assign one report at the same time.
    """
    report = claim_report(str(request.report_id), agency_id=str(actor.agency_id), actor=actor)
    _, is_created = create_task(actor=actor, request=request)
    # `report` holds the status from before the task. A repeated request is not a conflict.
    if is_created and expected_status not in (None, report.status):
        raise build_report_conflict(
            "report_changed", f"expectedStatus is {expected_status}, got {report.status}", report
        )


def resolve_transfer_target(target_agency_id: str, *, agency_id: str) -> Agency:
    target = get_record(Agency.objects.defer("area_polygon"), target_agency_id, field="agencyId")
    if target.id == agency_id:
        raise InvalidInputError(
            "transfer_to_own_agency", "agencyId must be another agency", field="agencyId"
        )
    return target


@transaction.atomic
def transfer_report(
    report_id: str, *, target_agency_id: str, reason: str, agency_id: str, actor: User | None
) -> None:
    """The report keeps its status. Only the two agencies see `reason`."""
    report = claim_report(report_id, agency_id=agency_id, actor=actor)
    reason = require_text(reason, field="reason")
    target = resolve_transfer_target(target_agency_id, agency_id=agency_id)
    validate_report_is_open(report)
    cancel_report_tasks(report.id, actor=actor)

    # History is agency data, so each side gets an entry, and only the sender's names the actor.
    before = take_snapshot(report)
    after = {**before, "agencyId": target.id}
    build_history_entry(
        report, actor=actor, action="transferred", before=before, after=after, reason=reason
    ).save()
    report.agency = target
    report.updated_at = timezone.now()
    save_with_history(report, actor=None, action="transferred", reason=reason)

    TimelineEvent.objects.create(report=report, status=report.status, agency=target)
    notify_followers(
        report,
        actor=actor,
        type=NotificationType.REPORT_TRANSFERRED,
        params={"agency_name": target.name, "agency_name_bn": target.name_bn},
    )
    publish_report_change(report, previous_agency_ids=[agency_id])
