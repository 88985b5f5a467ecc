from collections.abc import Iterable
from typing import TypedDict

from core.background import enqueue_on_commit
from core.models import BaseModel
from history.services import get_entity_type
from notifications.groups import list_staff_groups
from notifications.models import Notification, NotificationType
from notifications.selectors import select_inbox
from notifications.tasks import broadcast_change, publish_notifications


class NotificationParams(TypedDict, total=False):
    """`NotificationType` lists the keys that each type takes."""

    report_id: str
    category: str
    status: str
    agency_name: str
    agency_name_bn: str
    task_id: str | None
    title: str
    submission_type: str
    submission_id: str


def create_notifications(
    *, recipient_keys: Iterable[str], type: NotificationType, params: NotificationParams
) -> None:
    """Store one row for each owner key in the caller's transaction, and deliver after commit."""
    notifications = [
        Notification(recipient_key=recipient_key, type=type, params=params)
        for recipient_key in set(recipient_keys)
    ]
    if notifications:
        Notification.objects.bulk_create(notifications, batch_size=1000)
        enqueue_on_commit(publish_notifications)


def publish_change(
    record: BaseModel,
    *,
    recipient_keys: Iterable[str] = (),
    previous_agency_ids: Iterable[str | None] = (),
) -> None:
    """After commit, send the id of `record` to the staff who may read it and to `recipient_keys`.

    `previous_agency_ids` names an agency that has just lost the record, or None for a report
    that was unrouted. The event is lost while Redis is down; clients refetch when they reconnect.
    """
    entity_type = get_entity_type(type(record))
    agency_ids = {getattr(record, "agency_id", None), *previous_agency_ids}
    staff_groups = [
        group for agency_id in agency_ids for group in list_staff_groups(entity_type, agency_id)
    ]
    event = {"model": record._meta.label, "entity_type": entity_type, "entity_id": record.id}
    enqueue_on_commit(broadcast_change, event, staff_groups, list(recipient_keys))


def mark_notifications_read(*, recipient_key: str, ids: list[str] | None = None) -> None:
    """Mark the notifications with `ids` as read, or the whole inbox when `ids` is None."""
    unread = select_inbox(recipient_key, is_unread_only=True)
    if ids is not None:
        unread = unread.filter(pk__in=ids)
    unread.update(is_read=True)
