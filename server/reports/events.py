from collections.abc import Iterable

from notifications.services import publish_change
from reports.models import PublicReport


def list_follower_keys(report: PublicReport) -> list[str]:
    return list(report.follows.values_list("owner_key", flat=True))


def publish_report_change(
    report: PublicReport, *, previous_agency_ids: Iterable[str | None] = ()
) -> None:
    publish_change(
        report, recipient_keys=list_follower_keys(report), previous_agency_ids=previous_agency_ids
    )
