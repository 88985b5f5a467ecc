from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from core.background import send_group_messages
from notifications.models import Notification

BATCH_SIZE = 500
NOTIFICATION_LIFETIME = timedelta(days=180)


@shared_task
def broadcast_change(event: dict[str, str], staff_groups: list[str], owner_keys: list[str]) -> None:
    staff_message = {"type": "send_staff_change", **event}
    owner_message = {"type": "send_change", **event}
    send_group_messages(
        [(group, staff_message) for group in staff_groups]
        + [(owner_key, owner_message) for owner_key in owner_keys]
    )


@transaction.atomic
def publish_notification_batch() -> int:
    """Announce up to BATCH_SIZE rows and return how many. A Redis error leaves them unpublished."""
    unpublished = Notification.objects.filter(is_published=False).order_by("created_at")
    recipient_keys_by_id = dict(
        unpublished.select_for_update(skip_locked=True).values_list("id", "recipient_key")[
            :BATCH_SIZE
        ]
    )
    send_group_messages(
        (recipient_key, {"type": "send_notification", "notification_id": notification_id})
        for notification_id, recipient_key in recipient_keys_by_id.items()
    )
    Notification.objects.filter(pk__in=recipient_keys_by_id).update(is_published=True)
    return len(recipient_keys_by_id)


@shared_task
def publish_notifications() -> None:
    """Runs after each write, and periodically for the rows written while Redis was down."""
    while publish_notification_batch() == BATCH_SIZE:
        pass


@shared_task
def delete_expired_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - NOTIFICATION_LIFETIME).delete()
