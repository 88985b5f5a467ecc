"""Review flags tell the reviewer what to check. They never block a submission."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from accounts.scoping import scope_queryset
from fieldwork.location import LocationFix, LocationTarget, calculate_distance_m
from fieldwork.models import ReviewFlag, Submission, Task, TaskStatus
from photos.models import Photo, PhotoVisibility

MAX_ACCURACY_M = 100
MAX_CLOCK_SKEW = timedelta(minutes=5)


def is_clock_skewed(submission: Submission, device_time: datetime | None) -> bool:
    """A capture time in the future shows a clock that was corrected only before sending."""
    if submission.captured_at - submission.synced_at > MAX_CLOCK_SKEW:
        return True
    return device_time is not None and abs(device_time - submission.synced_at) > MAX_CLOCK_SKEW


def has_duplicate_photo(photo_ids: Sequence[str]) -> bool:
    """Whether another record already has a photo with the same bytes."""
    content_hashes = Photo.objects.filter(pk__in=photo_ids).values("content_hash")
    other_photos = Photo.objects.filter(content_hash__in=content_hashes).exclude(pk__in=photo_ids)
    return other_photos.exclude(visibility=PhotoVisibility.UNATTACHED).exists()


def is_task_changed(submission: Submission) -> bool:
    """Whether the task was cancelled or reassigned, or has left its contractor's contracts."""
    task, submitter = submission.task, submission.submitter
    if task is None:
        return False
    if task.status == TaskStatus.CANCELLED or task.assignee_id != submitter.id:
        return True
    return (
        submitter.is_contractor
        and not scope_queryset(Task.objects.filter(pk=task.id), submitter).exists()
    )


def detect_flags(
    submission: Submission,
    *,
    fixes: Sequence[LocationFix],
    target: LocationTarget | None,
    photo_ids: Sequence[str],
    device_time: datetime | None,
    is_progress_decreased: bool = False,
) -> list[str]:
    conditions = {
        ReviewFlag.OFF_SITE: target is not None
        and any(calculate_distance_m(fix, target) > target.radius_m for fix in fixes),
        ReviewFlag.LOW_ACCURACY: any(
            fix.accuracy_m is None or fix.accuracy_m > MAX_ACCURACY_M for fix in fixes
        ),
        ReviewFlag.MOCK_LOCATION: any(fix.is_mocked for fix in fixes),
        ReviewFlag.CLOCK_SKEW: is_clock_skewed(submission, device_time),
        ReviewFlag.DUPLICATE_PHOTO: has_duplicate_photo(photo_ids),
        ReviewFlag.PROGRESS_DECREASED: is_progress_decreased,
        ReviewFlag.TASK_CHANGED: is_task_changed(submission),
    }
    return [flag.value for flag, is_raised in conditions.items() if is_raised]
