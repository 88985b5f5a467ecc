from datetime import timedelta

import pytest
from django.db import transaction
from django.utils import timezone

from accounts.callers import build_user_key
from notifications.models import Notification, NotificationType
from notifications.services import create_notifications
from notifications.tasks import delete_expired_notifications
from notifications.tests.factories import NotificationFactory
from tests.clients import get_result_ids
from tests.queries import count_queries


@pytest.fixture
def recipient_key(citizen):
    return build_user_key(citizen.id)


def get_unread_count(client):
    return client.get("/notifications/unread-count").json()["count"]


def create_task_notifications(recipient_keys):
    create_notifications(
        recipient_keys=recipient_keys,
        type=NotificationType.TASK_ASSIGNED,
        params={"task_id": "task-1", "title": "Clear the drain"},
    )


def test_inbox_returns_type_and_parameters(citizen_client, recipient_key):
    create_task_notifications([recipient_key, recipient_key])

    [notification] = citizen_client.get("/notifications").json()["results"]

    assert notification["type"] == "task_assigned"
    assert {name: value for name, value in notification["params"].items() if value} == {
        "taskId": "task-1",
        "title": "Clear the drain",
    }


def test_rollback_stores_no_notification(recipient_key):
    with transaction.atomic():
        create_task_notifications([recipient_key])
        transaction.set_rollback(True)

    assert Notification.objects.count() == 0


def test_inbox_lists_only_own_notifications_newest_first(citizen_client, recipient_key):
    older, newer = NotificationFactory.create_batch(2, recipient_key=recipient_key)
    NotificationFactory()

    assert get_result_ids(citizen_client.get("/notifications")) == [newer.id, older.id]


def test_inbox_filters_unread_notifications(citizen_client, recipient_key):
    unread = NotificationFactory(recipient_key=recipient_key)
    NotificationFactory(recipient_key=recipient_key, is_read=True)

    assert get_result_ids(citizen_client.get("/notifications?isUnreadOnly=true")) == [unread.id]


def test_inbox_query_count_is_constant(citizen_client, recipient_key):
    NotificationFactory.create_batch(5, recipient_key=recipient_key)

    assert count_queries(citizen_client, "/notifications") == 2


def test_unread_count_stops_at_one_hundred(citizen_client, recipient_key):
    Notification.objects.bulk_create(
        NotificationFactory.build_batch(101, recipient_key=recipient_key)
    )

    assert get_unread_count(citizen_client) == 100


@pytest.mark.parametrize(("id_count", "unread_count"), [(0, 2), (1, 1)])
def test_mark_read_applies_to_the_listed_ids(citizen_client, recipient_key, id_count, unread_count):
    notifications = NotificationFactory.create_batch(2, recipient_key=recipient_key)

    ids = [notification.id for notification in notifications[:id_count]]
    citizen_client.post("/notifications/read", {"ids": ids})

    assert get_unread_count(citizen_client) == unread_count


def test_mark_read_without_ids_applies_to_the_whole_inbox(citizen_client, recipient_key):
    NotificationFactory.create_batch(2, recipient_key=recipient_key)

    citizen_client.post("/notifications/read", {})

    assert get_unread_count(citizen_client) == 0


def test_mark_read_ignores_another_recipients_id(client, citizen_client, recipient_key):
    notification = NotificationFactory(recipient_key=recipient_key)

    client.post("/notifications/read", {"ids": [notification.id]})

    assert get_unread_count(citizen_client) == 1


def test_cleanup_deletes_notifications_after_180_days(db):
    NotificationFactory(created_at=timezone.now() - timedelta(days=181))
    recent = NotificationFactory(created_at=timezone.now() - timedelta(days=179))

    delete_expired_notifications()

    assert list(Notification.objects.all()) == [recent]
