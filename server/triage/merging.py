"""A duplicate always points at a report that is not itself a duplicate."""

from collections.abc import Sequence

from accounts.models import User
from core.errors import InvalidInputError
from history.services import save_with_history
from reports.events import publish_report_change
from reports.follows import update_follower_count
from reports.locks import lock_selected_reports
from reports.models import OPEN_STATUSES, PublicReport, ReportStatus
from reports.ownership import claim_report
from reports.status_changes import apply_status_change, build_report_conflict


def lock_reports_for_merge(report_ids: Sequence[str], target_id: str) -> None:
    """A merge changes the reports, their target, and the duplicates that point at the reports."""
    duplicates = PublicReport.objects.filter(duplicate_of__in=report_ids)
    lock_selected_reports(
        lambda: {*report_ids, target_id, *duplicates.values_list("pk", flat=True)}
    )


def claim_merge_target(
    target_id: str | None, report_ids: Sequence[str], *, agency_id: str, actor: User | None
) -> PublicReport:
    """Lock the target together with the reports that will be merged into it."""
    if target_id is None:
        raise InvalidInputError(
            "duplicate_of_required", "status duplicate needs duplicateOf", field="duplicateOf"
        )
    if target_id in report_ids:
        raise InvalidInputError(
            "duplicate_of_self", "duplicateOf must be another report", field="duplicateOf"
        )
    lock_reports_for_merge(report_ids, target_id)
    target = claim_report(target_id, agency_id=agency_id, actor=actor, field="duplicateOf")
    if target.status not in OPEN_STATUSES:
        raise build_report_conflict(
            "merge_target_closed", f"duplicateOf must be open, got {target.status}", target
        )
    return target


def move_followers(report: PublicReport, target: PublicReport) -> None:
    report.follows.filter(owner_key__in=target.follows.values("owner_key")).delete()
    report.follows.update(report=target)
    update_follower_count(report)
    update_follower_count(target)


def merge_report(
    report: PublicReport, target: PublicReport, *, actor: User | None, note: str
) -> None:
    """The caller has called `lock_reports_for_merge`."""
    report.duplicate_of = target
    apply_status_change(report, status=ReportStatus.DUPLICATE, actor=actor, note=note)
    move_followers(report, target)
    for duplicate in report.duplicates.order_by("pk"):
        duplicate.duplicate_of = target
        save_with_history(duplicate, actor=actor)
    publish_report_change(target)
