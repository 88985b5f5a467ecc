from collections.abc import Sequence
from datetime import timedelta

from django.db.models import Prefetch, Q, QuerySet
from django.utils import timezone

from accounts.models import User
from accounts.scoping import scope_queryset
from assets.models import Component
from core.queues import MAX_COUNT
from fieldwork.models import (
    ACTIONABLE_TASK_STATUSES,
    ACTIVE_TASK_STATUSES,
    STATUS_RANKS,
    TASK_LIST_ORDER,
    Task,
)
from fieldwork.selectors.submissions import select_survey_responses, select_updates

RECENT_SUBMISSION_COUNT = 10
OFFLINE_CLOSED_TASK_AGE = timedelta(days=7)


def build_status_filter(statuses: Sequence[str]) -> Q:
    """Filters on the rank, because the list indexes hold it and not the status."""
    return Q(status_rank__in=[STATUS_RANKS[status] for status in statuses])


def select_task_summaries() -> QuerySet[Task]:
    return (
        Task.objects.select_related("assignee", "project", "package", "site", "report", "asset")
        .defer("site__point", "report__point", "asset__point")
        .order_by(*TASK_LIST_ORDER)
    )


def add_task_details(tasks: QuerySet[Task], user: User) -> QuerySet[Task]:
    """Load what `TaskSerializer` reads, with only the submissions that `user` may read."""
    updates = scope_queryset(select_updates(), user)[:RECENT_SUBMISSION_COUNT]
    answered_responses = select_survey_responses().prefetch_related("template__survey_fields")
    responses = scope_queryset(answered_responses, user)[:RECENT_SUBMISSION_COUNT]
    components = Component.objects.filter(is_archived=False).order_by("name")
    return tasks.select_related("created_by", "survey_template").prefetch_related(
        Prefetch("fieldupdates", updates, to_attr="recent_updates"),
        Prefetch("surveyresponses", responses, to_attr="recent_survey_responses"),
        Prefetch("asset__components", components),
    )


def filter_tasks(
    user: User, *, statuses: Sequence[str] = (), is_overdue: bool = False, **column_filters: str
) -> QuerySet[Task]:
    """Supervisors list the agency's tasks, and field staff their own."""
    tasks = scope_queryset(select_task_summaries(), user).filter(**column_filters)
    if not user.is_supervisor:
        tasks = tasks.filter(assignee=user)
    if statuses:
        tasks = tasks.filter(build_status_filter(statuses))
    if is_overdue:
        tasks = tasks.filter(
            build_status_filter(ACTIONABLE_TASK_STATUSES), due_date__lt=timezone.localdate()
        )
    return tasks


def count_tasks(user: User, *, statuses: Sequence[str] = (), is_overdue: bool = False) -> int:
    """At most `MAX_COUNT`."""
    tasks = filter_tasks(user, statuses=statuses, is_overdue=is_overdue)
    return tasks.values("pk")[:MAX_COUNT].count()


def count_task_groups(user: User) -> dict[str, int]:
    """The number of tasks of each active status, and of overdue ones."""
    counts = {status.value: count_tasks(user, statuses=[status]) for status in ACTIVE_TASK_STATUSES}
    return {**counts, "overdue": count_tasks(user, is_overdue=True)}


def select_offline_tasks(user: User) -> QuerySet[Task]:
    is_recently_closed = Q(closed_at__gte=timezone.now() - OFFLINE_CLOSED_TASK_AGE)
    own_tasks = filter_tasks(user, assignee_id=user.id)
    return own_tasks.filter(build_status_filter(ACTIVE_TASK_STATUSES) | is_recently_closed)
