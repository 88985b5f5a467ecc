from django.db.models import QuerySet

from accounts.callers import Caller
from core.errors import NotFoundError
from photos.links import is_signature_valid
from photos.models import Photo, PhotoVisibility


def can_read_photo(photo: Photo, caller: Caller, signature: str) -> bool:
    match photo.visibility:
        case PhotoVisibility.PUBLIC:
            return True
        case PhotoVisibility.AGENCY:
            return is_signature_valid(photo.id, signature)
        case PhotoVisibility.UNATTACHED:
            return caller.is_identified and caller.owner_key == photo.owner_key
    return False


def get_readable_photo(photo_id: str, *, caller: Caller, signature: str) -> Photo:
    photo = Photo.objects.filter(pk=photo_id).first()
    if photo is None or not can_read_photo(photo, caller, signature):
        raise NotFoundError(f"Photo {photo_id} does not exist or is not readable")
    return photo


def select_unattached_photos() -> QuerySet[Photo]:
    return Photo.objects.filter(visibility=PhotoVisibility.UNATTACHED)
