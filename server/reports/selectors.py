from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet, Value
from django.db.models.functions import Coalesce

from accounts.callers import Caller
from core.references import get_record
from reports.models import OPEN_STATUSES, Follow, PublicReport, TimelineEvent

SUMMARY_COLUMNS = (
    "category",
    "description",
    "photo_ids",
    "status",
    "lat",
    "lng",
    "agency_id",
    "asset_id",
    "component_id",
    "follower_count",
    "is_hidden",
    "created_at",
    "updated_at",
)


def select_report_summaries() -> QuerySet[PublicReport]:
    return PublicReport.objects.only(*SUMMARY_COLUMNS)


def build_reporter_filter(caller: Caller) -> Q:
    if caller.user is not None:
        return Q(reporter=caller.user)
    return Q(device_hash=caller.device_hash) & ~Q(device_hash="")


def select_open_asset_reports(asset_id: str) -> QuerySet[PublicReport]:
    reports = select_report_summaries().filter(asset_id=asset_id, status__in=OPEN_STATUSES)
    return reports.order_by("-created_at", "id")


def select_own_reports(caller: Caller) -> QuerySet[PublicReport]:
    reports = select_report_summaries().filter(build_reporter_filter(caller))
    return reports.order_by("-created_at", "id")


def select_followed_reports(caller: Caller) -> QuerySet[PublicReport]:
    """Other people's reports that the caller follows, most recently followed first."""
    return (
        select_report_summaries()
        .filter(follows__owner_key=caller.owner_key)
        .annotate(followed_at=F("follows__created_at"))
        .exclude(build_reporter_filter(caller))
        .order_by("-followed_at", "id")
    )


def get_report_detail(report_id: str, caller: Caller) -> PublicReport:
    """The report with its timeline, and `is_following` and `is_own` for the caller."""
    timeline = (
        TimelineEvent.objects.select_related("agency").defer("agency__area_polygon").order_by("id")
    )
    reports = (
        PublicReport.objects.select_related("agency", "asset", "component")
        .defer("point", "agency__area_polygon", "asset__point")
        .prefetch_related(Prefetch("timeline_events", timeline))
    )
    if not caller.is_identified:
        return get_record(
            reports.annotate(is_following=Value(False), is_own=Value(False)), report_id
        )
    # The follows of a duplicate are on its target.
    followed_id = Coalesce(OuterRef("duplicate_of_id"), OuterRef("pk"))
    follows = Follow.objects.filter(report=followed_id, owner_key=caller.owner_key)
    own_reports = PublicReport.objects.filter(build_reporter_filter(caller), pk=OuterRef("pk"))
    return get_record(
        reports.annotate(is_following=Exists(follows), is_own=Exists(own_reports)), report_id
    )
