from collections.abc import Callable, Collection

from django.db import transaction

from core.references import get_record
from reports.models import PublicReport


def lock_report(report_id: str, *, field: str = "") -> PublicReport:
    return get_record(PublicReport.objects.select_for_update(no_key=True), report_id, field=field)


def lock_reports(report_ids: Collection[str]) -> list[PublicReport]:
    """A transaction that changes several reports calls this first, so that two cannot deadlock."""
    reports = PublicReport.objects.filter(pk__in=report_ids).defer("point").order_by("pk")
    return list(reports.select_for_update(no_key=True))


def lock_selected_reports(select_ids: Callable[[], set[str]]) -> list[PublicReport]:
    """`lock_reports` for a set of reports that a concurrent merge can change.

    If the set has changed by the time its locks are granted, they are released and taken again:
    adding a lock to those already held would break the id order.
    """
    while True:
        with transaction.atomic():
            report_ids = select_ids()
            reports = lock_reports(report_ids)
            if select_ids() == report_ids:
                return reports
            transaction.set_rollback(True)
