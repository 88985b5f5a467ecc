"""Which agency may act on a report."""

from accounts.models import User
from core.errors import AccessDeniedError
from history.services import save_with_history
from reports.events import publish_report_change
from reports.locks import lock_report
from reports.models import PublicReport


def validate_agency_access(report: PublicReport, agency_id: str | None, *, field: str = "") -> None:
    if report.agency_id not in (None, agency_id):
        raise AccessDeniedError(
            f"Report {report.id} belongs to another agency", code="report_other_agency", field=field
        )


def claim_report(
    report_id: str, *, agency_id: str, actor: User | None, field: str = ""
) -> PublicReport:
    """Lock a report of the agency. An unrouted one becomes the agency's, if the action commits."""
    report = lock_report(report_id, field=field)
    validate_agency_access(report, agency_id, field=field)
    if report.agency_id is None:
        report.agency_id = agency_id
        save_with_history(report, actor=actor, action="claimed")
        publish_report_change(report, previous_agency_ids=[None])
    return report
