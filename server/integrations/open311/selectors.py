from collections.abc import Sequence
from datetime import datetime

from django.db.models import QuerySet

from accounts.models import Agency
from core.errors import NotFoundError
from integrations.open311.statuses import CLOSED_STATUSES
from reports.models import OPEN_STATUSES, PublicReport, TimelineEvent
from reports.selectors import select_report_summaries

REPORT_STATUSES_BY_REQUEST_STATUS = {"open": OPEN_STATUSES, "closed": CLOSED_STATUSES}


def find_jurisdiction(jurisdiction_id: str) -> Agency | None:
    """An empty `jurisdiction_id` means every agency."""
    if not jurisdiction_id:
        return None
    agency = Agency.objects.defer("area_polygon").filter(pk=jurisdiction_id).first()
    if agency is None:
        raise NotFoundError(f"jurisdiction_id {jurisdiction_id} does not exist")
    return agency


def select_requests(agency: Agency | None) -> QuerySet[PublicReport]:
    reports = select_report_summaries().order_by("-created_at", "-id")
    return reports.filter(agency=agency) if agency else reports


def list_requests(
    agency: Agency | None,
    *,
    categories: Sequence[str],
    statuses: Sequence[str],
    date_range: tuple[datetime, datetime],
    row_slice: slice,
) -> list[PublicReport]:
    reports = select_requests(agency).filter(created_at__range=date_range)
    if categories:
        reports = reports.filter(category__in=categories)
    if len(set(statuses)) == 1:
        reports = reports.filter(status__in=REPORT_STATUSES_BY_REQUEST_STATUS[statuses[0]])
    return list(reports[row_slice])


def find_latest_notes(reports: Sequence[PublicReport]) -> dict[str, str]:
    """The note of each report's last timeline event, by report id."""
    events = TimelineEvent.objects.filter(report__in=reports).order_by("report_id", "-id")
    return dict(events.distinct("report_id").values_list("report_id", "note"))


def find_agency_names(reports: Sequence[PublicReport]) -> dict[str | None, str]:
    agencies = Agency.objects.filter(pk__in={report.agency_id for report in reports})
    return dict(agencies.values_list("pk", "name"))


def list_updates(
    agency_id: str, *, date_range: tuple[datetime, datetime], row_slice: slice
) -> list[TimelineEvent]:
    """Oldest first, which is the order in which a client applies them."""
    events = TimelineEvent.objects.filter(agency=agency_id, at__range=date_range)
    return list(events.order_by("at", "id")[row_slice])


def find_completion_photo_ids(report_ids: Sequence[str]) -> dict[str, str | None]:
    reports = PublicReport.objects.filter(pk__in=report_ids, is_hidden=False)
    return dict(reports.values_list("pk", "completion_photo_id"))
