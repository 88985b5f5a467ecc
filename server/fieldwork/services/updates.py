from dataclasses import asdict, dataclass
from datetime import datetime

from accounts.callers import build_user_key
from accounts.models import User
from assets.services import validate_component
from core.errors import InvalidInputError
from core.idempotency import create_once
from fieldwork.location import LocationFix, calculate_distance_m, find_location_target
from fieldwork.models import FieldUpdate
from fieldwork.selectors.submissions import select_earlier_approved_updates
from fieldwork.services.flags import detect_flags
from fieldwork.services.submissions import SubmissionRequest, finish_submission, start_submission
from photos.models import PhotoVisibility
from photos.services import attach_photos


@dataclass(frozen=True, kw_only=True)
class UpdateRequest(SubmissionRequest):
    photo_id: str
    photo_lat: float
    photo_lng: float
    accuracy_m: float | None = None
    is_mocked: bool = False
    progress_pct: int
    note: str = ""
    package_id: str | None = None
    component_id: str | None = None
    condition: str | None = None


def set_condition(update: FieldUpdate, request: UpdateRequest) -> None:
    if request.condition and update.asset is None:
        raise InvalidInputError(
            "condition_without_asset", "condition needs an asset", field="condition"
        )
    if request.component_id:
        validate_component(request.component_id, update.asset)
    update.component_id = request.component_id
    update.condition = request.condition or ""


def is_progress_decreased(update: FieldUpdate) -> bool:
    previous_update = select_earlier_approved_updates(update).first() if update.package else None
    return previous_update is not None and update.progress_pct < previous_update.progress_pct


def submit_update(
    *, submitter: User, request: UpdateRequest, device_time: datetime | None = None
) -> tuple[FieldUpdate, bool]:
    """Return the update, and whether this call created it."""
    owner_key = build_user_key(submitter.id)
    fix = LocationFix(
        lat=request.photo_lat,
        lng=request.photo_lng,
        accuracy_m=request.accuracy_m,
        is_mocked=request.is_mocked,
    )

    def fill_update(update: FieldUpdate) -> None:
        scope = start_submission(
            update, submitter=submitter, request=request, package_id=request.package_id
        )
        report = update.task.report if update.task else None
        target = find_location_target(site=scope.site, report=report, asset=scope.asset)
        if target is None:
            raise InvalidInputError(
                "location_required", "An update needs a site, a report or an asset", field="siteId"
            )
        set_condition(update, request)
        attach_photos(
            [request.photo_id],
            owner_key=owner_key,
            visibility=PhotoVisibility.AGENCY,
            field="photoUrl",
        )

        update.package = scope.package
        update.photo_id = request.photo_id
        update.photo_lat = fix.lat
        update.photo_lng = fix.lng
        update.accuracy_m = fix.accuracy_m
        update.progress_pct = request.progress_pct
        update.note = request.note
        update.target_lat = target.lat
        update.target_lng = target.lng
        update.radius_m = target.radius_m
        update.distance_m = calculate_distance_m(fix, target)
        update.flags = detect_flags(
            update,
            fixes=[fix],
            target=target,
            photo_ids=[request.photo_id],
            device_time=device_time,
            is_progress_decreased=is_progress_decreased(update),
        )
        finish_submission(update)

    return create_once(
        FieldUpdate,
        record_id=request.id,
        owner_key=owner_key,
        payload=asdict(request),
        create=fill_update,
    )
