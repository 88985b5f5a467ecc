from typing import Any

from django.db.models import QuerySet

from accounts.models import User
from accounts.scoping import scope_queryset
from core.queues import Queue, sum_counts
from fieldwork.models import ReviewStatus
from fieldwork.selectors.submissions import select_survey_responses, select_updates

SUBMISSION_SELECTORS = {
    "field_update": select_updates,
    "survey_response": select_survey_responses,
}


def build_submission_queue(
    user: User,
    *,
    review_status: str = ReviewStatus.PENDING,
    type: str | None = None,
    is_flagged: bool = False,
    project_id: str | None = None,
) -> Queue:
    """Pending submissions that `user` may decide, oldest first; decided ones, newest first."""
    is_pending = review_status == ReviewStatus.PENDING

    def filter_rows(rows: QuerySet[Any]) -> QuerySet[Any]:
        rows = scope_queryset(rows, user).filter(review_status=review_status)
        if is_pending:
            rows = rows.exclude(submitter=user)
        if is_flagged:
            rows = rows.exclude(flags=[])
        return rows.filter(project_id=project_id) if project_id else rows

    partitions = [
        filter_rows(select_rows())
        for row_type, select_rows in SUBMISSION_SELECTORS.items()
        if type in (None, row_type)
    ]
    return Queue(partitions=partitions, time_field="synced_at", is_newest_first=not is_pending)


def count_pending_submissions(user: User) -> dict[str, int]:
    counts = {
        row_type: build_submission_queue(user, type=row_type).count_rows()
        for row_type in SUBMISSION_SELECTORS
    }
    return {
        **counts,
        "pending": sum_counts(counts.values()),
        "flagged": build_submission_queue(user, is_flagged=True).count_rows(),
    }
