"""An agency's two answers to a flagged report."""

from django.db import transaction

from accounts.models import User
from core.notes import require_text
from history.services import save_with_history
from photos.models import Photo, PhotoVisibility
from reports.events import publish_report_change
from reports.flags import resolve_flags
from reports.ownership import claim_report


@transaction.atomic
def hide_report(report_id: str, *, reason: str, agency_id: str, actor: User | None) -> None:
    """Withdraw the description and every public photo. The report itself stays listed."""
    report = claim_report(report_id, agency_id=agency_id, actor=actor)
    reason = require_text(reason, field="reason")
    photos = Photo.objects.filter(pk__in=[*report.photo_ids, report.completion_photo_id])
    photos.update(visibility=PhotoVisibility.HIDDEN)
    report.is_hidden = True
    report.completion_photo = None
    resolve_flags(report)
    save_with_history(report, actor=actor, action="hidden", reason=reason)
    publish_report_change(report)


@transaction.atomic
def dismiss_flags(report_id: str, *, agency_id: str, actor: User | None) -> None:
    report = claim_report(report_id, agency_id=agency_id, actor=actor)
    if report.flag_count == 0:
        return
    resolve_flags(report)
    save_with_history(report, actor=actor, action="flags_dismissed")
    publish_report_change(report)
