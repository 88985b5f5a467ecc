import hashlib
from collections.abc import Sequence
from datetime import timedelta

from django.core.files.base import ContentFile
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import Throttled

from accounts.callers import Caller
from core.errors import InvalidInputError
from core.idempotency import acquire_transaction_lock, create_once
from core.ids import generate_id
from photos.images import encode_photo
from photos.models import Photo, PhotoVisibility
from photos.selectors import select_unattached_photos

UNATTACHED_LIFETIME = timedelta(days=7)
# Counted over one day, so that photos of refused reports cannot block a phone for a week.
UNATTACHED_LIMIT_WINDOW = timedelta(days=1)
MAX_UNATTACHED_PER_DEVICE = 60
MAX_UNATTACHED_PER_USER = 300
UNATTACHED_RETRY_SECONDS = 3600


def enforce_unattached_limit(caller: Caller) -> None:
    acquire_transaction_lock(f"uploads:{caller.owner_key}")
    limit = MAX_UNATTACHED_PER_USER if caller.user else MAX_UNATTACHED_PER_DEVICE
    recent_uploads = select_unattached_photos().filter(
        owner_key=caller.owner_key, created_at__gt=timezone.now() - UNATTACHED_LIMIT_WINDOW
    )
    if recent_uploads.count() >= limit:
        raise Throttled(UNATTACHED_RETRY_SECONDS, f"At most {limit} uploads can be unattached.")


def store_files(photo: Photo, *, jpeg: bytes, webp_thumbnail: bytes) -> None:
    # Client ids can differ only in case, which some file systems ignore.
    file_stem = generate_id()
    photo.image.save(f"{file_stem}.jpg", ContentFile(jpeg), save=False)
    photo.thumbnail.save(f"{file_stem}.webp", ContentFile(webp_thumbnail), save=False)
    photo.save()


def upload_photo(*, caller: Caller, photo_id: str, content: bytes) -> tuple[Photo, bool]:
    content_hash = hashlib.sha256(content).hexdigest()

    def create_photo(photo: Photo) -> None:
        enforce_unattached_limit(caller)
        encoded = encode_photo(content)
        photo.owner_key = caller.owner_key
        photo.content_hash = content_hash
        store_files(photo, jpeg=encoded.jpeg, webp_thumbnail=encoded.webp_thumbnail)

    return create_once(
        Photo,
        record_id=photo_id,
        owner_key=caller.owner_key,
        payload={"content_hash": content_hash},
        create=create_photo,
    )


@transaction.atomic(savepoint=False)
def attach_photos(
    photo_ids: Sequence[str], *, owner_key: str, visibility: PhotoVisibility, field: str
) -> None:
    """Claim the owner's uploads for one record. `field` names them in the request."""
    photos = Photo.objects.filter(pk__in=photo_ids, owner_key=owner_key)
    visibilities = list(
        photos.select_for_update().order_by("pk").values_list("visibility", flat=True)
    )
    if len(visibilities) < len(set(photo_ids)):
        raise InvalidInputError(
            "photo_not_found", f"{field} must name the caller's own uploads", field=field
        )
    if visibilities.count(PhotoVisibility.UNATTACHED) < len(photo_ids):
        raise InvalidInputError(
            "photo_already_used", f"{field} names a photo that is already attached", field=field
        )
    photos.update(visibility=visibility)


@transaction.atomic
def delete_expired_batch(batch_size: int = 500) -> int:
    """Delete up to `batch_size` expired unattached photos, and return how many."""
    expired_photos = list(
        select_unattached_photos()
        .filter(created_at__lt=timezone.now() - UNATTACHED_LIFETIME)
        .select_for_update(skip_locked=True)[:batch_size]
    )
    Photo.objects.filter(pk__in=[photo.pk for photo in expired_photos]).delete()

    def delete_files() -> None:
        for photo in expired_photos:
            photo.image.delete(save=False)
            photo.thumbnail.delete(save=False)

    transaction.on_commit(delete_files)
    return len(expired_photos)
