from datetime import timedelta

from django.utils import timezone

from accounts.callers import Caller
from core.geometry import get_metres_per_unit
from core.ids import generate_id
from fieldwork.models import FieldUpdate
from fieldwork.services.tasks import TaskRequest
from fieldwork.services.updates import UpdateRequest, submit_update
from nojor_dev.demo.context import Demo
from nojor_dev.demo.report_samples import REPORT_SAMPLES, ReportSample
from nojor_dev.demo.working_time import move_to_workday
from reports.follows import follow_report
from reports.models import PublicReport
from reports.services import ReportSubmission, submit_report
from review.services import approve_submission
from triage.services import StatusChange, assign_report, change_report_statuses

METRES_PER_DEGREE = 111_320


def get_report_id(key: str) -> str:
    return f"demo-report-{key}"


def create_report(demo: Demo, sample: ReportSample, seed: int) -> PublicReport:
    caller = demo.create_device_caller()
    (lat, lng), (north_m, east_m) = sample.origin, sample.offset_m
    submission = ReportSubmission(
        id=get_report_id(sample.key),
        category=sample.category,
        description=sample.description,
        photo_ids=[
            demo.upload_photo(caller, sample.category, seed=seed + 100 * index).id
            for index in range(sample.photo_count)
        ],
        lat=lat + north_m / METRES_PER_DEGREE,
        lng=lng + east_m / METRES_PER_DEGREE / get_metres_per_unit(lat),
    )
    report, _ = submit_report(caller=caller, submission=submission)
    for _ in range(sample.follower_count - 1):
        follow_report(caller=demo.create_device_caller(), report_id=report.id)
    return report


def change_status(demo: Demo, report: PublicReport, change: StatusChange) -> None:
    supervisor = demo.users[f"{report.agency_id}.supervisor"]
    change_report_statuses([report.id], change, agency_id=str(report.agency_id), actor=supervisor)


def assign_task(demo: Demo, report: PublicReport, sample: ReportSample) -> None:
    request = TaskRequest(
        id=f"{report.id}-task",
        title=sample.task_title,
        assignee_id=demo.users[sample.assignee].id,
        due_date=move_to_workday(timezone.localdate() + timedelta(days=4), step_days=1),
        report_id=report.id,
    )
    assign_report(request, actor=demo.users[f"{report.agency_id}.supervisor"])


def submit_repair(demo: Demo, report: PublicReport, sample: ReportSample, seed: int) -> FieldUpdate:
    submitter = demo.users[sample.assignee]
    photo = demo.upload_photo(Caller(submitter), sample.category, progress_pct=100, seed=seed)
    request = UpdateRequest(
        id=generate_id(),
        task_id=f"{report.id}-task",
        captured_at=timezone.now(),
        photo_id=photo.id,
        photo_lat=report.lat + 0.0001,
        photo_lng=report.lng,
        accuracy_m=7,
        progress_pct=100,
        note=sample.note,
    )
    update, _ = submit_update(submitter=submitter, request=request)
    return update


def load_report(demo: Demo, sample: ReportSample, seed: int) -> None:
    """Replay the sample's steps at decreasing fractions of its age."""
    with demo.backdate(days=sample.age_days):
        report = create_report(demo, sample, seed)
    if sample.status == "submitted":
        return

    if not sample.task_title:
        change = StatusChange(
            status=sample.status,
            note="" if sample.status == "rejected" else sample.note,
            reason=sample.note,
            duplicate_of=sample.duplicate_of and get_report_id(sample.duplicate_of),
        )
        with demo.backdate(days=sample.age_days * 0.8):
            return change_status(demo, report, change)

    with demo.backdate(days=sample.age_days * 0.96):
        change_status(demo, report, StatusChange(status="acknowledged"))
    with demo.backdate(days=sample.age_days * 0.9):
        assign_task(demo, report, sample)
    if sample.status == "in_progress":
        with demo.backdate(days=sample.age_days * 0.05):
            change_status(demo, report, StatusChange(status="in_progress", note=sample.note))
    if sample.status == "fixed":
        with demo.backdate(days=sample.age_days * 0.55):
            update = submit_repair(demo, report, sample, seed)
        with demo.backdate(days=sample.age_days * 0.45):
            approve_submission(FieldUpdate, update.id, reviewer=demo.users["north.supervisor"])
            change = StatusChange(status="fixed", note=sample.note, completion_update_id=update.id)
            change_status(demo, report, change)


def load_records(demo: Demo) -> None:
    for seed, sample in enumerate(REPORT_SAMPLES, start=1):
        load_report(demo, sample, seed)
