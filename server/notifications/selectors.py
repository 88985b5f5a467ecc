from django.db.models import QuerySet

from notifications.models import Notification

MAX_UNREAD_COUNT = 100


def select_inbox(recipient_key: str, *, is_unread_only: bool = False) -> QuerySet[Notification]:
    inbox = Notification.objects.filter(recipient_key=recipient_key).order_by("-created_at", "id")
    return inbox.filter(is_read=False) if is_unread_only else inbox


def count_unread(recipient_key: str) -> int:
    unread = select_inbox(recipient_key, is_unread_only=True).order_by()
    return unread[:MAX_UNREAD_COUNT].count()
