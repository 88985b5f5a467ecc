from django.db.models import QuerySet

from core.errors import InvalidInputError
from fieldwork.models import FieldUpdate, ReviewStatus
from photos.models import Photo, PhotoVisibility
from photos.services import store_files
from reports.models import PublicReport


def select_completion_updates(report: PublicReport) -> QuerySet[FieldUpdate]:
    """The updates whose photo can be published: the owning agency's approved work, newest first."""
    return FieldUpdate.objects.filter(
        task__report=report, agency=report.agency_id, review_status=ReviewStatus.APPROVED
    ).order_by("-effective_at")


def publish_completion_photo(report: PublicReport, update_id: str) -> Photo:
    """A public copy with no owner. A stamp is data on the update, so the pixels hold none."""
    update = select_completion_updates(report).filter(pk=update_id).first()
    if update is None:
        raise InvalidInputError(
            "completion_photo_unavailable",
            f"completionUpdateId {update_id} is not an approved update of report {report.id}",
            field="completionUpdateId",
        )
    public_copy = Photo(visibility=PhotoVisibility.PUBLIC)
    with update.photo.image.open() as image, update.photo.thumbnail.open() as thumbnail:
        store_files(public_copy, jpeg=image.read(), webp_thumbnail=thumbnail.read())
    return public_copy
