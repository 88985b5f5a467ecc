import factory

from notifications.models import Notification, NotificationType


class NotificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Notification

    recipient_key = "user.someone"
    type = NotificationType.REPORT_STATUS_CHANGED
    params = factory.Dict({"report_id": "report-1", "category": "pothole", "status": "fixed"})
