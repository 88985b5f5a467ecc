"""An agency's workload. Every query reads a bounded number of rows, however large the tables."""

from dataclasses import dataclass
from datetime import timedelta
from statistics import median

from django.db.models import QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.scoping import scope_queryset
from core.queues import MAX_COUNT
from fieldwork.selectors.tasks import count_tasks
from reports.models import OPEN_STATUSES, PublicReport, ReportStatus
from review.selectors import build_submission_queue
from triage.selectors import build_report_queue

FIX_WINDOW_DAYS = 90
FIX_SAMPLE_LIMIT = 1000


@dataclass(frozen=True)
class StatusCount:
    status: str
    count: int


@dataclass(frozen=True)
class Overview:
    open_reports: list[StatusCount]
    median_days_to_fix: float | None
    fix_sample_count: int
    pending_review_count: int
    overdue_task_count: int
    count_limit: int
    fix_window_days: int


def list_days_to_fix(reports: QuerySet[PublicReport]) -> list[float]:
    """The days from receipt to fix of each of the most recently fixed reports."""
    window_start = timezone.now() - timedelta(days=FIX_WINDOW_DAYS)
    periods = (
        reports.filter(status=ReportStatus.FIXED, closed_at__gte=window_start)
        .order_by("-closed_at")
        .values_list("created_at", "closed_at")[:FIX_SAMPLE_LIMIT]
    )
    return [(end - start) / timedelta(days=1) for start, end in periods if end is not None]


def calculate_overview(user: User) -> Overview:
    """Each count uses the selector of the list that it opens, so that the two agree."""
    days_to_fix = list_days_to_fix(scope_queryset(PublicReport.objects.all(), user))
    return Overview(
        open_reports=[
            StatusCount(status, build_report_queue(user, statuses=[status]).count_rows())
            for status in OPEN_STATUSES
        ],
        median_days_to_fix=round(median(days_to_fix), 1) if days_to_fix else None,
        fix_sample_count=len(days_to_fix),
        fix_window_days=FIX_WINDOW_DAYS,
        pending_review_count=build_submission_queue(user).count_rows(),
        overdue_task_count=count_tasks(user, is_overdue=True),
        count_limit=MAX_COUNT,
    )
