from datetime import timedelta

from django.utils import timezone

from nojor_dev.demo.context import Demo
from notifications.models import Notification


def load_records(demo: Demo) -> None:
    """The other areas' services create the notifications. Those of earlier days have been read."""
    Notification.objects.update(is_published=True)
    Notification.objects.filter(created_at__lt=timezone.now() - timedelta(days=2)).update(
        is_read=True
    )
