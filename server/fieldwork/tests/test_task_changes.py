from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from fieldwork.models import Task
from fieldwork.services.task_status import cancel_report_tasks, lock_task, refresh_task_status
from fieldwork.tests.factories import FieldUpdateFactory, SurveyResponseFactory, TaskFactory
from history.models import HistoryEntry
from notifications.models import Notification
from reports.tests.factories import ReportFactory
from tests.clients import get_error


def add_update(task, *, age_hours=0, **values):
    captured_at = timezone.now() - timedelta(hours=age_hours)
    return FieldUpdateFactory(agency=task.agency, task=task, captured_at=captured_at, **values)


def get_refreshed_task(task):
    refresh_task_status(lock_task(task.id), actor=task.created_by)
    return Task.objects.get(pk=task.id)


def test_reassignment_notifies_the_new_assignee(supervisor_client, task, agency):
    assignee = UserFactory(agency=agency)

    response = supervisor_client.patch(f"/tasks/{task.id}", {"assigneeId": assignee.id})

    assert response.json()["assigneeId"] == assignee.id
    assert Notification.objects.get().recipient_key == f"user.{assignee.id}"


def test_due_date_change_is_recorded_in_history(supervisor_client, task):
    supervisor_client.patch(f"/tasks/{task.id}", {"dueDate": "2027-02-14"})

    entry = HistoryEntry.objects.get(entity_id=task.id)
    assert (entry.before["dueDate"], entry.after["dueDate"]) == ("2027-01-31", "2027-02-14")


def test_supervisor_cancels_a_task(supervisor_client, task):
    response = supervisor_client.patch(f"/tasks/{task.id}", {"status": "cancelled"})

    assert response.json()["status"] == "cancelled"


def test_a_caller_cannot_set_another_status(supervisor_client, task):
    response = supervisor_client.patch(f"/tasks/{task.id}", {"status": "approved"})

    assert response.json()["fields"] == {"status": ["invalid_choice"]}


@pytest.mark.parametrize("status", ["approved", "cancelled"])
def test_a_closed_task_cannot_change(supervisor_client, agency, status):
    task = TaskFactory(agency=agency, status=status)

    response = supervisor_client.patch(f"/tasks/{task.id}", {"dueDate": "2027-02-14"})

    assert get_error(response) == (409, "task_closed")


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("open", "cancelled"),
        ("submitted", "cancelled"),
        ("returned", "cancelled"),
        ("approved", "approved"),
    ],
)
def test_cancel_report_tasks_keeps_only_approved_tasks(agency, status, expected_status):
    task = TaskFactory(agency=agency, report=ReportFactory(agency=agency), status=status)

    cancel_report_tasks(task.report_id, actor=None)

    assert Task.objects.get().status == expected_status


@pytest.mark.parametrize(
    ("review_status", "expected_status"),
    [("pending", "submitted"), ("returned", "returned"), ("approved", "approved")],
)
def test_task_follows_the_last_captured_submission(task, review_status, expected_status):
    add_update(task, age_hours=1, review_status=review_status)
    add_update(task, age_hours=5, review_status="returned")

    assert get_refreshed_task(task).status == expected_status


def test_task_follows_a_survey_response_captured_after_an_update(task):
    add_update(task, age_hours=1, review_status="approved")
    SurveyResponseFactory(agency=task.agency, task=task)

    assert get_refreshed_task(task).status == "submitted"


def test_a_future_capture_time_counts_as_the_time_of_receipt(task):
    received_at = timezone.now() - timedelta(hours=2)
    add_update(task, age_hours=-100, synced_at=received_at, review_status="returned")
    add_update(task, age_hours=1)

    assert get_refreshed_task(task).status == "submitted"


def test_a_resubmission_counts_even_when_its_clock_is_behind(task):
    returned_update = add_update(task, age_hours=1, review_status="returned")
    add_update(task, age_hours=100, supersedes=returned_update)

    assert get_refreshed_task(task).status == "submitted"


def test_a_returned_task_carries_the_comment(task):
    add_update(task, review_status="returned", review_comment="Show the full wall.")

    assert get_refreshed_task(task).return_comment == "Show the full wall."


def test_a_cancelled_task_stays_cancelled(agency):
    task = TaskFactory(agency=agency, status="cancelled")
    add_update(task, review_status="approved")

    assert get_refreshed_task(task).status == "cancelled"
