from reports.models import OPEN_STATUSES, ReportStatus

CLOSED_STATUSES = tuple(status for status in ReportStatus if status not in OPEN_STATUSES)

# FixMyStreet's extended statuses. Its client reads a plain `closed` as fixed.
UPDATE_STATUSES: dict[str, str] = {
    ReportStatus.SUBMITTED: "open",
    ReportStatus.ACKNOWLEDGED: "investigating",
    ReportStatus.ASSIGNED: "action_scheduled",
    ReportStatus.IN_PROGRESS: "in_progress",
    ReportStatus.FIXED: "fixed",
    ReportStatus.REJECTED: "no_further_action",
    ReportStatus.DUPLICATE: "duplicate",
}
REPORT_STATUSES_BY_POSTED_STATUS: dict[str, str] = {
    **{name.upper(): status for status, name in UPDATE_STATUSES.items()},
    "CLOSED": ReportStatus.FIXED,
}
