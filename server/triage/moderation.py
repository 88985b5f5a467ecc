"""Hiding and restoring a report's content, and dismissing its flags."""

from django.db import transaction

from accounts.models import User
from core.errors import AccessDeniedError
from core.notes import require_text
from history.services import save_with_history
from photos.models import Photo, PhotoVisibility
from reports.events import publish_report_change
from reports.flags import resolve_flags
from reports.models import PublicReport
from reports.ownership import claim_report
from triage.selectors import find_hide_reason


def set_content_hidden(report: PublicReport, *, is_hidden: bool) -> None:
    photos = Photo.objects.filter(pk__in=[*report.photo_ids, report.completion_photo_id])
    photos.update(visibility=PhotoVisibility.HIDDEN if is_hidden else PhotoVisibility.PUBLIC)
    report.is_hidden = is_hidden


@transaction.atomic
def hide_report(report_id: str, *, reason: str, agency_id: str, actor: User | None) -> None:
    """Withdraw the description and every public photo. The report itself stays listed."""
    report = claim_report(report_id, agency_id=agency_id, actor=actor)
    reason = require_text(reason, field="reason")
    set_content_hidden(report, is_hidden=True)
    resolve_flags(report)
    save_with_history(report, actor=actor, action="hidden", reason=reason)
    publish_report_change(report)


@transaction.atomic
def restore_report(report_id: str, *, reason: str, agency_id: str, actor: User | None) -> None:
    """Undo `hide_report`. Only the agency that hid the content knows what it would publish."""
    report = claim_report(report_id, agency_id=agency_id, actor=actor)
    reason = require_text(reason, field="reason")
    if not report.is_hidden:
        return
    if not find_hide_reason(report):
        raise AccessDeniedError(f"Report {report.id} was hidden by another agency")
    set_content_hidden(report, is_hidden=False)
    save_with_history(report, actor=actor, action="restored", reason=reason)
    publish_report_change(report)


@transaction.atomic
def dismiss_flags(report_id: str, *, agency_id: str, actor: User | None) -> None:
    report = claim_report(report_id, agency_id=agency_id, actor=actor)
    if report.flag_count == 0:
        return
    resolve_flags(report)
    save_with_history(report, actor=actor, action="flags_dismissed")
    publish_report_change(report)
