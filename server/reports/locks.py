from collections.abc import Collection

from core.references import get_record
from reports.models import PublicReport


def lock_report(report_id: str, *, field: str = "") -> PublicReport:
    return get_record(PublicReport.objects.select_for_update(no_key=True), report_id, field=field)


def lock_reports(report_ids: Collection[str]) -> list[PublicReport]:
    """A transaction that changes several reports calls this first, so that two cannot deadlock."""
    reports = PublicReport.objects.filter(pk__in=report_ids).defer("point").order_by("pk")
    return list(reports.select_for_update(no_key=True))
