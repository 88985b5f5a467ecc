from celery import shared_task

from photos.services import delete_expired_batch


@shared_task
def delete_expired_photos() -> None:
    while delete_expired_batch() > 0:
        pass
