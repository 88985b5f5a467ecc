"""The one place where a report's status changes."""

from django.db import transaction
from django.utils import timezone

from accounts.callers import build_user_key
from accounts.models import User
from core.errors import ConflictError
from history.services import save_with_history
from notifications.models import NotificationType
from notifications.services import NotificationParams, create_notifications
from reports.events import list_follower_keys, publish_report_change
from reports.models import OPEN_STATUSES, PublicReport, ReportStatus, TimelineEvent

NEXT_STATUSES: dict[str, ReportStatus] = {
    ReportStatus.SUBMITTED: ReportStatus.ACKNOWLEDGED,
    ReportStatus.ACKNOWLEDGED: ReportStatus.ASSIGNED,
    ReportStatus.ASSIGNED: ReportStatus.IN_PROGRESS,
    ReportStatus.IN_PROGRESS: ReportStatus.FIXED,
}
DISMISSAL_STATUSES = (ReportStatus.REJECTED, ReportStatus.DUPLICATE)


def build_report_conflict(code: str, detail: str, report: PublicReport) -> ConflictError:
    """A 409 that carries the report's current status."""
    return ConflictError(code, detail, params={"reportId": report.id, "status": report.status})


def validate_report_is_open(report: PublicReport) -> None:
    if report.status not in OPEN_STATUSES:
        raise build_report_conflict(
            "report_closed", f"Report {report.id} has the final status {report.status}", report
        )


def validate_transition(report: PublicReport, status: str) -> None:
    validate_report_is_open(report)
    if status != NEXT_STATUSES[report.status] and status not in DISMISSAL_STATUSES:
        raise build_report_conflict(
            "invalid_transition",
            f"Report {report.id} cannot move from {report.status} to {status}",
            report,
        )


def notify_followers(
    report: PublicReport, *, actor: User | None, type: NotificationType, params: NotificationParams
) -> None:
    recipient_keys = set(list_follower_keys(report))
    if actor is not None:
        recipient_keys.discard(build_user_key(actor.id))
    create_notifications(
        recipient_keys=recipient_keys,
        type=type,
        params={"report_id": report.id, "category": report.category, **params},
    )


@transaction.atomic(savepoint=False)
def apply_status_change(
    report: PublicReport, *, status: str, actor: User | None, note: str = ""
) -> None:
    """Move `report`, which the caller has locked and authorised, to `status`.

    `note` is public: it appears on the timeline, and is the reason of a rejection.
    """
    validate_transition(report, status)
    report.status = status
    report.updated_at = timezone.now()
    if status not in OPEN_STATUSES:
        report.closed_at = report.updated_at
    save_with_history(report, actor=actor, action="status_changed", reason=note)
    TimelineEvent.objects.create(
        report=report, status=status, agency_id=report.agency_id, note=note, at=report.updated_at
    )
    if report.duplicate_of_id is None:
        notify_followers(
            report,
            actor=actor,
            type=NotificationType.REPORT_STATUS_CHANGED,
            params={"status": status},
        )
    else:
        notify_followers(
            report,
            actor=actor,
            type=NotificationType.REPORT_MERGED,
            params={"report_id": report.duplicate_of_id},
        )
    publish_report_change(report)
