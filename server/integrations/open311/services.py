"""Updates that an agency's own system posts."""

import hashlib
from dataclasses import dataclass
from datetime import datetime

from core.errors import ConflictError, InvalidInputError
from core.idempotency import create_once
from core.ids import generate_id
from core.notes import require_text
from history.services import save_with_history
from integrations.models import ApiKey, Open311Update
from reports.models import OPEN_STATUSES, PublicReport, ReportStatus
from reports.ownership import claim_report
from reports.status_changes import DISMISSAL_STATUSES, validate_report_is_open
from triage.merging import lock_reports_for_merge
from triage.services import StatusChange, change_report_statuses

STATUS_CHAIN: tuple[str, ...] = (*OPEN_STATUSES, ReportStatus.FIXED)


@dataclass(frozen=True, kw_only=True)
class PostedUpdate:
    report_id: str
    update_id: str
    # A `ReportStatus`.
    status: str
    description: str = ""
    updated_datetime: datetime | None = None
    duplicate_of: str | None = None


def build_status_change(update: PostedUpdate) -> StatusChange:
    if update.status == ReportStatus.REJECTED:
        reason = require_text(update.description, field="description")
        return StatusChange(status=update.status, reason=reason)
    if update.status != ReportStatus.DUPLICATE:
        return StatusChange(status=update.status, note=update.description)
    if update.duplicate_of is None:
        raise InvalidInputError(
            "duplicate_of_required",
            "status DUPLICATE needs duplicate_of, the service_request_id of the original",
        )
    return StatusChange(
        status=update.status, note=update.description, duplicate_of=update.duplicate_of
    )


def list_steps(report: PublicReport, change: StatusChange) -> list[StatusChange]:
    """The steps from the report's status to `change`: none if it is at or past that status."""
    if (report.status, report.duplicate_of_id) == (change.status, change.duplicate_of):
        return []
    validate_report_is_open(report)
    if change.status in DISMISSAL_STATUSES:
        return [change]
    statuses = STATUS_CHAIN[
        STATUS_CHAIN.index(report.status) + 1 : STATUS_CHAIN.index(change.status) + 1
    ]
    return [
        change if status == change.status else StatusChange(status=status) for status in statuses
    ]


def apply_update(update: PostedUpdate, *, agency_id: str) -> str:
    """Return the id under which `GET servicerequestupdates` lists the update, or an unused id."""
    change = build_status_change(update)
    if change.duplicate_of is not None:
        lock_reports_for_merge([update.report_id], change.duplicate_of)
    report = claim_report(update.report_id, agency_id=agency_id, actor=None)
    steps = list_steps(report, change)
    if not steps:
        # The public timeline holds only status changes, so the text goes to history.
        if update.description:
            save_with_history(report, actor=None, action="updated", reason=update.description)
        return generate_id()
    for step in steps:
        change_report_statuses([report.id], step, agency_id=agency_id, actor=None)
    return str(report.timeline_events.latest("id").id)


def receive_update(update: PostedUpdate, *, api_key: ApiKey) -> Open311Update:
    """Apply `update` once for each agency and `update_id`, whichever of its keys repeats it."""
    agency_id = api_key.agency_id

    def create_record(record: Open311Update) -> None:
        record.response_id = apply_update(update, agency_id=agency_id)
        record.agency_id = agency_id
        record.api_key = api_key
        record.update_id = update.update_id
        record.report_id = update.report_id
        record.status = update.status
        record.updated_datetime = update.updated_datetime
        record.save()

    try:
        record, _ = create_once(
            Open311Update,
            record_id=hashlib.sha256(f"{agency_id}:{update.update_id}".encode()).hexdigest(),
            owner_key=agency_id,
            # Without `updated_datetime`, which a sender may set again for each attempt.
            payload={**vars(update), "updated_datetime": None},
            create=create_record,
        )
    except ConflictError as error:
        if error.code != "id_conflict":
            raise
        raise ConflictError(
            error.code, f"update_id {update.update_id} was already used for a different update"
        ) from error
    return record
