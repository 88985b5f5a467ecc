"""Ids are `demo-task-<key>`, `demo-update-<key>` and `demo-response-<key>`."""

import math
import random
from dataclasses import asdict
from datetime import timedelta
from typing import Any

from django.utils import timezone

from accounts.callers import Caller
from fieldwork.location import EARTH_RADIUS_M, LocationFix
from fieldwork.models import FieldUpdate, SurveyResponse, Task, TaskStatus
from fieldwork.services.survey_responses import SurveyResponseRequest, submit_survey_response
from fieldwork.services.tasks import TaskRequest, create_task, update_task
from fieldwork.services.updates import UpdateRequest, submit_update
from nojor_dev.demo.context import Demo
from nojor_dev.demo.fieldwork_samples import (
    REPAIR,
    REPAIR_TASK_ID,
    TASKS,
    SubmissionSample,
    TaskSample,
)
from review.services import approve_submission, return_submission

CAPTURE_TO_RECEIPT = timedelta(minutes=25)
RECEIPT_TO_DECISION_DAYS = 0.2


def build_fix(task: Task, sample: SubmissionSample) -> LocationFix:
    """A position `distance_m` east of the task's target."""
    target = task.target
    assert target is not None
    rng = random.Random(sample.key)
    distance_m = sample.distance_m or rng.randint(8, 70)
    parallel_radius_m = EARTH_RADIUS_M * math.cos(math.radians(target.lat))
    return LocationFix(
        lat=target.lat,
        lng=target.lng + math.degrees(distance_m / parallel_radius_m),
        accuracy_m=sample.accuracy_m or rng.randint(4, 18),
        is_mocked=sample.is_mocked,
    )


def submit_sample(
    demo: Demo, task: Task, sample: SubmissionSample, supersedes_id: str | None
) -> FieldUpdate | SurveyResponse:
    photo = demo.upload_photo(
        Caller(task.assignee), sample.picture, progress_pct=sample.progress_pct, seed=sample.seed
    )
    fix = build_fix(task, sample)
    device_time = timezone.now() - timedelta(hours=sample.clock_skew_hours)
    captured_at = device_time - CAPTURE_TO_RECEIPT
    common: dict[str, Any] = {
        "task_id": task.id,
        "captured_at": captured_at,
        "supersedes_id": supersedes_id,
    }
    if task.survey_template_id:
        response = SurveyResponseRequest(
            id=f"demo-response-{sample.key}",
            template_id=task.survey_template_id,
            answers={**sample.answers, "photo": photo.id, "location": asdict(fix)},
            photo_stamps={"photo": {"captured_at": captured_at.isoformat(), "fix": asdict(fix)}},
            **common,
        )
        return submit_survey_response(submitter=task.assignee, request=response)[0]
    update = UpdateRequest(
        id=f"demo-update-{sample.key}",
        photo_id=photo.id,
        photo_lat=fix.lat,
        photo_lng=fix.lng,
        accuracy_m=fix.accuracy_m,
        is_mocked=fix.is_mocked,
        progress_pct=sample.progress_pct,
        note=sample.note,
        condition=sample.condition,
        **common,
    )
    return submit_update(submitter=task.assignee, request=update, device_time=device_time)[0]


def load_submissions(demo: Demo, task: Task, samples: tuple[SubmissionSample, ...]) -> None:
    returned_id = None
    for sample in samples:
        with demo.backdate(days=sample.age_days):
            submission = submit_sample(demo, task, sample, returned_id)
        model, reviewer = type(submission), task.created_by
        returned_id = None
        with demo.backdate(days=sample.age_days - RECEIPT_TO_DECISION_DAYS):
            if sample.decision == "approve":
                approve_submission(model, submission.id, reviewer=reviewer)
            elif sample.decision:
                return_submission(model, submission.id, reviewer=reviewer, comment=sample.decision)
                returned_id = submission.id


def load_task(demo: Demo, sample: TaskSample) -> None:
    assignee = demo.users[sample.assignee]
    creator_role = "manager" if assignee.is_supervisor else "supervisor"
    creator = demo.users[f"{assignee.agency_id}.{creator_role}"]
    request = TaskRequest(
        id=f"demo-task-{sample.key}",
        title=sample.title,
        assignee_id=assignee.id,
        due_date=demo.get_workday(day_offset=sample.due_in_days),
        site_id=sample.site and f"demo-site-{sample.site}",
        package_id=sample.package and f"demo-package-{sample.package}",
        asset_id=sample.asset and f"demo-asset-{sample.asset}",
        survey_template_id=sample.survey,
    )
    with demo.backdate(days=sample.age_days):
        task, _ = create_task(actor=creator, request=request)
    if sample.is_cancelled:
        with demo.backdate(days=sample.age_days / 2):
            update_task(actor=creator, task_id=task.id, status=TaskStatus.CANCELLED)
    load_submissions(demo, task, sample.submissions)


def load_records(demo: Demo) -> None:
    for sample in TASKS:
        load_task(demo, sample)
    load_submissions(demo, Task.objects.get(pk=REPAIR_TASK_ID), (REPAIR,))
