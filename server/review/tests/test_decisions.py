import pytest

from fieldwork.tests.factories import FieldUpdateFactory, SurveyResponseFactory, TaskFactory
from history.models import HistoryEntry
from notifications.models import Notification
from review.tests.requests import post_decision
from tests.clients import create_client, get_error
from tests.concurrency import run_overlapping


@pytest.fixture(params=[FieldUpdateFactory, SurveyResponseFactory], ids=["update", "response"])
def submission(request, agency):
    task = TaskFactory(agency=agency, status="submitted", title="Borehole to 120 m")
    return request.param(agency=agency, task=task, submitter=task.assignee)


def get_task_status(submission):
    submission.task.refresh_from_db()
    return submission.task.status


def test_approval_approves_the_submission_and_its_task(supervisor, submission):
    response = post_decision(supervisor, submission, "approve")

    assert (response.json()["reviewStatus"], get_task_status(submission)) == (
        "approved",
        "approved",
    )


def test_approval_is_recorded_in_history(supervisor, submission):
    post_decision(supervisor, submission, "approve")

    entry = HistoryEntry.objects.get(entity_id=submission.id)
    assert (entry.action, entry.actor_id) == ("approved", supervisor.id)


def test_return_passes_the_comment_to_the_task(supervisor, submission):
    post_decision(supervisor, submission, "return", comment="Show the full wall")

    assert get_task_status(submission) == "returned"
    assert submission.task.return_comment == "Show the full wall"


@pytest.mark.parametrize("body", [{}, {"comment": " \n\t\u200b"}])
def test_return_requires_a_visible_comment(supervisor, submission, body):
    response = post_decision(supervisor, submission, "return", **body)

    assert get_error(response) == (400, "comment_required")
    assert get_task_status(submission) == "submitted"


def test_decision_notifies_the_submitter(supervisor, submission):
    post_decision(supervisor, submission, "return", comment="Show the full wall")

    notification = Notification.objects.get(recipient_key=f"user.{submission.submitter_id}")
    assert notification.type == "submission_returned"
    assert notification.params["title"] == "Borehole to 120 m"


def test_approval_is_final_for_a_supervisor(supervisor, submission):
    post_decision(supervisor, submission, "approve")

    response = post_decision(supervisor, submission, "return", comment="Wrong site")

    assert get_error(response) == (409, "already_reviewed")
    assert response.json()["params"] == {"status": "approved"}


def test_nobody_reviews_their_own_submission(manager):
    update = FieldUpdateFactory(agency=manager.agency, submitter=manager)

    assert get_error(post_decision(manager, update, "approve")) == (403, "own_submission")


def test_cancelled_task_stays_cancelled(supervisor, agency):
    update = FieldUpdateFactory(agency=agency, task=TaskFactory(agency=agency, status="cancelled"))

    post_decision(supervisor, update, "approve")

    assert get_task_status(update) == "cancelled"


def test_task_follows_the_last_captured_submission(supervisor, submission):
    FieldUpdateFactory(agency=submission.agency, task=submission.task)

    post_decision(supervisor, submission, "approve")

    assert get_task_status(submission) == "submitted"


def test_reopening_makes_the_submission_pending_again(manager, submission):
    post_decision(manager, submission, "approve")

    response = post_decision(manager, submission, "reopen", reason="Wrong site")

    assert (response.json()["reviewStatus"], get_task_status(submission)) == (
        "pending",
        "submitted",
    )


def test_reopening_is_recorded_with_its_reason(manager, submission):
    post_decision(manager, submission, "approve")

    post_decision(manager, submission, "reopen", reason="Wrong site")

    assert HistoryEntry.objects.get(action="reopened").reason == "Wrong site"


def test_reopening_requires_a_reason(manager, submission):
    post_decision(manager, submission, "approve")

    assert get_error(post_decision(manager, submission, "reopen")) == (400, "reason_required")


def test_only_an_approved_submission_can_be_reopened(manager, submission):
    response = post_decision(manager, submission, "reopen", reason="Wrong site")

    assert get_error(response) == (409, "not_approved")


def test_unknown_submission_gets_404(supervisor):
    assert create_client(supervisor).post("/updates/missing/approve").status_code == 404


@pytest.mark.django_db(transaction=True)
def test_second_of_two_concurrent_decisions_gets_409(supervisor, manager, agency):
    update = FieldUpdateFactory(agency=agency)

    response = run_overlapping(
        lambda: post_decision(supervisor, update, "approve"),
        lambda: post_decision(manager, update, "return", comment="Wrong site"),
    )

    assert get_error(response) == (409, "already_reviewed")


@pytest.mark.parametrize(
    ("decisions", "expected_type"),
    [(["approve"], "submission_approved"), (["approve", "reopen"], "submission_reopened")],
)
def test_approval_and_reopening_notify_the_submitter(manager, submission, decisions, expected_type):
    for decision in decisions:
        post_decision(manager, submission, decision, reason="Wrong site")

    notification = Notification.objects.get(type=expected_type)
    assert notification.recipient_key == f"user.{submission.submitter_id}"


def test_returned_submission_carries_its_comment(supervisor, submission):
    body = post_decision(supervisor, submission, "return", comment="Show the full wall").json()

    assert (body["reviewStatus"], body["reviewComment"]) == ("returned", "Show the full wall")
