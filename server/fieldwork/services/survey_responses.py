from dataclasses import asdict, dataclass, field
from datetime import datetime
from typing import Any

from accounts.callers import build_user_key
from accounts.models import User
from core.errors import InvalidInputError
from core.idempotency import create_once
from fieldwork.location import (
    LocationFix,
    LocationTarget,
    calculate_distance_m,
    find_location_target,
)
from fieldwork.models import SurveyFieldType, SurveyResponse, SurveyTemplate, Task
from fieldwork.services.flags import detect_flags
from fieldwork.services.references import resolve_template
from fieldwork.services.submissions import SubmissionRequest, finish_submission, start_submission
from photos.models import PhotoVisibility
from photos.services import attach_photos


@dataclass(frozen=True, kw_only=True)
class SurveyResponseRequest(SubmissionRequest):
    template_id: str
    # Both are keyed by field key, and hold JSON values that are valid for the template.
    answers: dict[str, Any]
    photo_stamps: dict[str, Any] = field(default_factory=dict)


def validate_task_template(task: Task, template: SurveyTemplate) -> None:
    """Any version of the task's form is accepted: the phone may not have the newest."""
    if task.survey_template is None or task.survey_template.series_id != template.series_id:
        raise InvalidInputError(
            "template_mismatch",
            f"templateId {template.id} is not a version of the survey of task {task.id}",
            field="templateId",
        )


def set_location_check(
    response: SurveyResponse, fixes: list[LocationFix], target: LocationTarget | None
) -> None:
    if not fixes:
        return
    fix = fixes[0]
    if target is not None:
        fix = max(fixes, key=lambda candidate: calculate_distance_m(candidate, target))
        response.target_lat = target.lat
        response.target_lng = target.lng
        response.radius_m = target.radius_m
        response.distance_m = calculate_distance_m(fix, target)
    response.lat = fix.lat
    response.lng = fix.lng
    response.accuracy_m = fix.accuracy_m


def submit_survey_response(
    *,
    submitter: User,
    request: SurveyResponseRequest,
    device_time: datetime | None = None,
) -> tuple[SurveyResponse, bool]:
    """Return the response, and whether this call created it."""
    owner_key = build_user_key(submitter.id)
    template = resolve_template(submitter, request.template_id, "templateId")

    def list_answers(field_type: SurveyFieldType) -> list[Any]:
        return [
            request.answers[survey_field.key]
            for survey_field in template.survey_fields.all()
            if survey_field.type == field_type and survey_field.key in request.answers
        ]

    def fill_response(response: SurveyResponse) -> None:
        scope = start_submission(response, submitter=submitter, request=request)
        if response.task:
            validate_task_template(response.task, template)
        photo_ids = list_answers(SurveyFieldType.PHOTO)
        attach_photos(
            photo_ids, owner_key=owner_key, visibility=PhotoVisibility.AGENCY, field="answers"
        )
        stamp_fixes = [stamp["fix"] for stamp in request.photo_stamps.values() if stamp["fix"]]
        fixes = [LocationFix(**fix) for fix in list_answers(SurveyFieldType.GPS) + stamp_fixes]
        report = response.task.report if response.task else None
        target = find_location_target(site=scope.site, report=report, asset=scope.asset)

        response.template = template
        response.answers = request.answers
        response.photo_stamps = request.photo_stamps
        response.photo_id = photo_ids[0] if photo_ids else None
        set_location_check(response, fixes, target)
        response.flags = detect_flags(
            response, fixes=fixes, target=target, photo_ids=photo_ids, device_time=device_time
        )
        finish_submission(response)

    return create_once(
        SurveyResponse,
        record_id=request.id,
        owner_key=owner_key,
        payload=asdict(request),
        create=fill_response,
    )
