from core.errors import InvalidInputError
from photos.models import Photo, PhotoVisibility
from photos.services import store_files
from reports.models import PublicReport
from triage.selectors import select_completion_updates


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
