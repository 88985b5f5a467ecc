"""The figures of one project that come from its history, field updates and bills."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db import connection
from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from accounts.models import User
from accounts.scoping import get_scoped_record, scope_queryset
from billing.models import PaymentRecord, PaymentStatus
from billing.permissions import allow_bill_readers
from billing.verification import ZERO
from fieldwork.models import FieldUpdate, ReviewStatus
from projects.models import Contract, Package, Project
from projects.selectors import select_packages

MAX_PROGRESS_POINTS = 366

# One descent of the `history_of_projects` index for each day, from the newest day backwards.
# GROUP BY would read every entry of the project.
PROGRESS_POINTS_SQL = """
WITH RECURSIVE point (day_start, progress_pct) AS (
    SELECT 'infinity'::timestamptz, NULL::float
    UNION ALL
    SELECT date_trunc('day', entry.at, %(time_zone)s), (entry.after ->> 'progressPct')::float
    FROM point, LATERAL (
        SELECT at, after FROM history_historyentry
        WHERE entity_type = 'project' AND entity_id = %(project_id)s AND at < point.day_start
        ORDER BY at DESC, id DESC
        LIMIT 1
    ) AS entry
)
SELECT (day_start AT TIME ZONE %(time_zone)s)::date, progress_pct FROM point
WHERE isfinite(day_start)
LIMIT %(limit)s
"""


@dataclass(frozen=True)
class ProgressPoint:
    date: date
    progress_pct: float


@dataclass(frozen=True)
class BilledAmounts:
    contract_value: Decimal
    verified_amount: Decimal
    paid_amount: Decimal


@dataclass(frozen=True)
class ProjectTotals:
    progress: list[ProgressPoint]
    packages: QuerySet[Package]
    amounts: BilledAmounts | None


def list_progress_points(project: Project) -> list[ProgressPoint]:
    """The project's progress at the end of each day on which it was changed, oldest first."""
    parameters: dict[str, str | int] = {
        "project_id": project.id,
        "time_zone": timezone.get_default_timezone_name(),
        "limit": MAX_PROGRESS_POINTS,
    }
    with connection.cursor() as cursor:
        cursor.execute(PROGRESS_POINTS_SQL, parameters)
        return [ProgressPoint(*row) for row in reversed(cursor.fetchall())]


def select_package_reviews(project: Project, user: User) -> QuerySet[Package]:
    """Packages with `approved_at`, of the update that sets their progress, and `pending_count`."""
    updates = FieldUpdate.objects.filter(package=OuterRef("pk"))
    approved_updates = updates.filter(review_status=ReviewStatus.APPROVED).order_by("-effective_at")
    pending_counts = (
        updates.filter(review_status=ReviewStatus.PENDING)
        .values("package")
        .annotate(count=Count("*"))
        .values("count")
    )
    return (
        select_packages(user)
        .filter(project=project)
        .annotate(
            approved_at=Subquery(approved_updates.values("reviewed_at")[:1]),
            pending_count=Coalesce(Subquery(pending_counts), 0),
        )
    )


def calculate_billed_amounts(project: Project, user: User) -> BilledAmounts:
    """Over the contracts that `user` may read, without the archived ones."""
    contracts = scope_queryset(Contract.objects.filter(project=project, is_archived=False), user)
    return BilledAmounts(
        **contracts.aggregate(contract_value=Sum("value", default=ZERO)),
        **PaymentRecord.objects.filter(contract__in=contracts).aggregate(
            verified_amount=Sum("amount", filter=Q(status=PaymentStatus.VERIFIED), default=ZERO),
            paid_amount=Sum("amount", filter=Q(status=PaymentStatus.PAID), default=ZERO),
        ),
    )


def calculate_project_totals(project_id: str, user: User) -> ProjectTotals:
    project = get_scoped_record(Project.objects.all(), user, project_id)
    return ProjectTotals(
        progress=list_progress_points(project),
        packages=select_package_reviews(project, user),
        amounts=calculate_billed_amounts(project, user) if allow_bill_readers(user) else None,
    )
