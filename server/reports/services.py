from dataclasses import asdict, dataclass
from datetime import datetime, time, timedelta

from django.utils import timezone

from accounts.callers import Caller
from accounts.services import lock_user
from assets.models import Asset
from assets.selectors import find_asset_by_code
from assets.services import validate_component
from core.errors import InvalidInputError, LimitReachedError
from core.idempotency import create_once
from core.rate_limits import increment_counter
from core.references import get_record
from history.services import save_with_history
from notifications.services import publish_change
from photos.models import PhotoVisibility
from photos.services import attach_photos
from reports.models import Follow, PublicReport, ReportStatus, TimelineEvent
from reports.routing import find_agency_id_for_location

DAILY_LIMIT_PER_DEVICE = 10
DAILY_LIMIT_PER_USER = 30


@dataclass(frozen=True, kw_only=True)
class ReportSubmission:
    id: str
    category: str
    description: str
    photo_ids: list[str]
    lat: float
    lng: float
    asset_id: str | None = None
    component_id: str | None = None
    asset_code: str | None = None
    previous_report_id: str | None = None


def enforce_daily_limit(caller: Caller) -> None:
    limit = DAILY_LIMIT_PER_USER if caller.user else DAILY_LIMIT_PER_DEVICE
    tomorrow = timezone.localdate() + timedelta(days=1)
    midnight = timezone.make_aware(datetime.combine(tomorrow, time.min))
    if increment_counter(f"reports:{caller.owner_key}", expires_at=midnight) > limit:
        raise LimitReachedError(
            "daily_limit_reached",
            f"At most {limit} reports are accepted per day",
            params={"limit": limit},
        )


def resolve_asset(submission: ReportSubmission) -> Asset | None:
    """A code scanned offline is dropped when unknown; an unknown id is an error."""
    if submission.asset_id is None:
        return find_asset_by_code(submission.asset_code) if submission.asset_code else None
    return get_record(Asset.objects.all(), submission.asset_id, field="assetId")


def validate_previous_report(report_id: str) -> None:
    if not PublicReport.objects.filter(pk=report_id, status=ReportStatus.FIXED).exists():
        raise InvalidInputError(
            "unknown_id",
            f"previousReportId {report_id} is not a fixed report",
            field="previousReportId",
        )


def submit_report(*, caller: Caller, submission: ReportSubmission) -> tuple[PublicReport, bool]:
    """Return the report, and whether this call created it."""

    def create_report(report: PublicReport) -> None:
        if caller.user is not None:
            # A concurrent deletion of the account would otherwise miss this report's photos.
            lock_user(caller.user)
        enforce_daily_limit(caller)
        asset = resolve_asset(submission)
        if submission.component_id:
            validate_component(submission.component_id, asset)
        if submission.previous_report_id:
            validate_previous_report(submission.previous_report_id)
        attach_photos(
            submission.photo_ids,
            owner_key=caller.owner_key,
            visibility=PhotoVisibility.PUBLIC,
            field="photoUrls",
        )

        report.category = submission.category
        report.description = submission.description
        report.photo_ids = submission.photo_ids
        report.lat = submission.lat
        report.lng = submission.lng
        report.asset = asset
        report.component_id = submission.component_id
        report.previous_report_id = submission.previous_report_id
        report.reporter = caller.user
        report.device_hash = "" if caller.user else caller.device_hash
        report.agency_id = find_agency_id_for_location(
            lat=submission.lat,
            lng=submission.lng,
            category=submission.category,
            asset_agency_id=asset.agency_id if asset else None,
        )
        report.follower_count = 1
        # No actor, even for staff: history must not identify a reporter.
        save_with_history(report, actor=None)
        Follow.objects.create(report=report, owner_key=caller.owner_key)
        TimelineEvent.objects.create(
            report=report, status=report.status, agency_id=report.agency_id, at=report.created_at
        )
        publish_change(report)

    return create_once(
        PublicReport,
        record_id=submission.id,
        owner_key=caller.owner_key,
        payload=asdict(submission),
        create=create_report,
    )
