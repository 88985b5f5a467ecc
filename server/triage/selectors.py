from collections.abc import Sequence
from typing import Any

from django.db.models import Count, Q, QuerySet

from accounts.models import Agency, User
from core.filters import build_search_filter
from core.queues import Queue, sum_counts
from core.references import get_record
from fieldwork.models import FieldUpdate, ReviewStatus
from history.models import HistoryEntry
from history.services import get_entity_type
from reports.models import OPEN_STATUSES, PublicReport, ReportStatus
from reports.nearby import select_nearby_reports
from reports.ownership import validate_agency_access
from reports.selectors import SUMMARY_COLUMNS

MERGE_RADIUS_M = 1000
SIMILAR_RADIUS_M = 100
MAX_COMPLETION_PHOTOS = 6


def build_triage_filter(user: User) -> Q:
    return Q(agency=user.agency_id) | Q(agency=None)


def build_report_queue(
    user: User,
    *,
    statuses: Sequence[str] = (),
    categories: Sequence[str] = (),
    routing: str = "all",
    is_flagged: bool = False,
    order: str = "newest",
) -> Queue:
    """With no `statuses`, the open reports; flagged reports are listed in every status."""
    reports = PublicReport.objects.only(*SUMMARY_COLUMNS, "flag_count", "previous_report_id")
    if categories:
        reports = reports.filter(category__in=categories)
    own, unrouted = reports.filter(agency=user.agency_id), reports.filter(agency=None)
    agency_reports = {"own": [own], "unrouted": [unrouted], "all": [own, unrouted]}[routing]
    if is_flagged:
        partitions = [
            rows.filter(flag_count__gt=0, status__in=statuses or ReportStatus.values)
            for rows in agency_reports
        ]
    else:
        partitions = [
            rows.filter(status=status)
            for rows in agency_reports
            for status in set(statuses or OPEN_STATUSES)
        ]
    return Queue(partitions=partitions, time_field="created_at", is_newest_first=order == "newest")


def count_queued_reports(user: User) -> dict[str, int]:
    own_counts, unrouted_counts = (
        {
            status.value: build_report_queue(user, statuses=[status], routing=routing).count_rows()
            for status in OPEN_STATUSES
        }
        for routing in ("own", "unrouted")
    )
    return {
        **{
            status: sum_counts([own_count, unrouted_counts[status]])
            for status, own_count in own_counts.items()
        },
        "open": sum_counts([*own_counts.values(), *unrouted_counts.values()]),
        "unrouted": sum_counts(unrouted_counts.values()),
        "flagged": build_report_queue(user, is_flagged=True).count_rows(),
    }


def get_triage_report(report_id: str, user: User) -> PublicReport:
    report = get_record(PublicReport.objects.defer("point"), report_id)
    validate_agency_access(report, user.agency_id)
    return report


def select_merge_candidates(
    report: PublicReport, user: User, *, radius_m: float = MERGE_RADIUS_M
) -> QuerySet[PublicReport]:
    reports = select_nearby_reports(
        lat=report.lat, lng=report.lng, radius_m=radius_m, statuses=OPEN_STATUSES
    )
    return reports.filter(build_triage_filter(user)).exclude(pk=report.pk)


def select_completion_updates(report: PublicReport) -> QuerySet[FieldUpdate]:
    """The updates whose photo can be published: the owning agency's approved work, newest first."""
    return FieldUpdate.objects.filter(
        task__report=report, agency=report.agency_id, review_status=ReviewStatus.APPROVED
    ).order_by("-effective_at")


def select_similar_reports(report: PublicReport, user: User) -> QuerySet[PublicReport]:
    candidates = select_merge_candidates(report, user, radius_m=SIMILAR_RADIUS_M)
    return candidates.filter(category=report.category)


def select_entries(report: PublicReport, action: str) -> QuerySet[HistoryEntry]:
    """Newest first."""
    entries = HistoryEntry.objects.filter(
        entity_type=get_entity_type(PublicReport), entity_id=report.id, action=action
    )
    return entries.order_by("-id")


def find_hide_reason(report: PublicReport) -> str:
    """Why the report's present agency hid it, or "" when it is public or another agency hid it."""
    # Hiding a hidden report again does not give an agency the right to restore it.
    entries = select_entries(report, "hidden").filter(before__isHidden=False)
    entry = entries.first() if report.is_hidden else None
    return entry.reason if entry and entry.agency_id == report.agency_id else ""


def find_transfer_reason(report: PublicReport) -> str:
    """Why the report came to its present agency, or "" when it was never transferred."""
    entry = select_entries(report, "transferred").first()
    return entry.reason if entry else ""


def get_triage_detail(report: PublicReport) -> dict[str, Any]:
    flag_counts = (
        report.flags.filter(is_resolved=False).values("reason").annotate(count=Count("pk"))
    )
    return {
        "flags": flag_counts.order_by("-count", "reason"),
        "completion_updates": select_completion_updates(report)[:MAX_COMPLETION_PHOTOS],
        "hide_reason": find_hide_reason(report),
        "transfer_reason": find_transfer_reason(report),
    }


def select_other_agencies(user: User, *, search_text: str) -> QuerySet[Agency]:
    agencies = Agency.objects.defer("area_polygon").exclude(pk=str(user.agency_id))
    matches_text = build_search_filter(search_text, "name", "name_bn")
    return agencies.filter(matches_text).order_by("name", "id")
