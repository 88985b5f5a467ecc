import pytest

from accounts.tests.factories import UserFactory
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from history.models import HistoryEntry
from notifications.models import Notification
from projects.tests.factories import ProjectFactory
from reports.models import PublicReport
from reports.tests.factories import ReportFactory, post_report
from tests.clients import create_client, get_error
from triage.services import StatusChange, change_report_statuses
from triage.tests.requests import post_bulk_status, post_status, reload_report


@pytest.mark.parametrize(
    ("status", "next_status"),
    [
        ("submitted", "acknowledged"),
        ("acknowledged", "assigned"),
        ("assigned", "in_progress"),
        ("in_progress", "fixed"),
    ],
)
def test_status_moves_one_step_along_the_chain(supervisor_client, agency, status, next_status):
    response = post_status(
        supervisor_client, ReportFactory(agency=agency, status=status), next_status
    )

    assert response.json()["status"] == next_status


@pytest.mark.parametrize("status", ["submitted", "acknowledged", "in_progress", "fixed"])
def test_illegal_transition_is_refused_with_the_current_status(supervisor_client, agency, status):
    report = ReportFactory(agency=agency, status="acknowledged")

    response = post_status(supervisor_client, report, status)

    assert get_error(response) == (409, "invalid_transition")
    assert response.json()["params"] == {"reportId": report.id, "status": "acknowledged"}


@pytest.mark.parametrize("status", ["fixed", "rejected", "duplicate"])
def test_final_status_cannot_change(supervisor_client, agency, report, status):
    target = report if status == "duplicate" else None
    closed_report = ReportFactory(agency=agency, status=status, duplicate_of=target)

    response = post_status(supervisor_client, closed_report, "rejected", reason="Private land")

    assert get_error(response) == (409, "report_closed")


@pytest.mark.parametrize("status", ["submitted", "acknowledged", "assigned", "in_progress"])
def test_any_open_report_can_be_rejected_with_a_public_reason(supervisor_client, agency, status):
    report = ReportFactory(agency=agency, status=status)

    response = post_status(supervisor_client, report, "rejected", reason="Private land")

    assert response.json()["timeline"][-1]["note"] == "Private land"


@pytest.mark.parametrize("body", [{}, {"reason": ""}, {"reason": " \n\u200c\u00a0"}])
def test_rejection_requires_a_visible_reason(supervisor_client, report, body):
    response = post_status(supervisor_client, report, "rejected", **body)

    assert get_error(response) == (400, "reason_required")


def test_timeline_names_the_agency_and_no_person(client, supervisor, supervisor_client, report):
    post_status(supervisor_client, report, "acknowledged", note="Crew comes on Monday")

    response = client.get(f"/reports/{report.id}")

    event = response.json()["timeline"][-1]
    assert (event["agency"]["name"], event["note"]) == ("North City Works", "Crew comes on Monday")
    assert supervisor.name not in response.text
    assert supervisor.id not in response.text


def test_status_change_is_recorded_in_history(supervisor, supervisor_client, report):
    post_status(supervisor_client, report, "acknowledged")

    entry = HistoryEntry.objects.get(entity_id=report.id, action="status_changed")
    assert (entry.before["status"], entry.after["status"]) == ("submitted", "acknowledged")
    assert entry.actor_id == supervisor.id


def test_status_change_notifies_followers_other_than_the_actor(client, supervisor_client, report):
    for follower in (client, supervisor_client):
        follower.put(f"/reports/{report.id}/follow", {})

    post_status(supervisor_client, report, "acknowledged")

    notification = Notification.objects.get()
    assert notification.recipient_key.startswith("device.")
    assert notification.params == {
        "report_id": report.id,
        "category": "pothole",
        "status": "acknowledged",
    }


def test_agency_system_changes_a_status_without_an_actor(agency, report):
    change = StatusChange(status="acknowledged")

    change_report_statuses([report.id], change, agency_id=agency.id, actor=None)

    assert reload_report(report).status == "acknowledged"


def test_closing_sets_the_closing_time(supervisor_client, report):
    post_status(supervisor_client, report, "rejected", reason="Private land")

    assert reload_report(report).closed_at == reload_report(report).updated_at


def test_closing_cancels_open_tasks_and_keeps_approved_ones(supervisor_client, agency):
    report = ReportFactory(agency=agency, status="in_progress")
    for status in ("open", "approved"):
        TaskFactory(agency=agency, report=report, status=status)

    post_status(supervisor_client, report, "fixed")

    assert sorted(report.tasks.values_list("status", flat=True)) == ["approved", "cancelled"]


def test_assignee_can_start_the_work(field_user, agency):
    report = ReportFactory(agency=agency, status="assigned")
    TaskFactory(agency=agency, report=report, assignee=field_user)

    response = post_status(create_client(field_user), report, "in_progress")

    assert response.json()["status"] == "in_progress"


def test_assignee_cannot_mark_the_report_fixed(field_user, agency):
    report = ReportFactory(agency=agency, status="in_progress")
    TaskFactory(agency=agency, report=report, assignee=field_user)

    assert post_status(create_client(field_user), report, "fixed").status_code == 403


def test_field_user_with_a_cancelled_task_cannot_start_the_work(field_user, agency):
    report = ReportFactory(agency=agency, status="assigned")
    TaskFactory(agency=agency, report=report, assignee=field_user, status="cancelled")

    assert post_status(create_client(field_user), report, "in_progress").status_code == 403


def test_contractor_whose_contract_was_withdrawn_cannot_start_the_work(agency):
    contractor = UserFactory(agency=agency, is_contractor=True)
    report = ReportFactory(agency=agency, status="assigned")
    TaskFactory(
        agency=agency, report=report, assignee=contractor, project=ProjectFactory(agency=agency)
    )

    assert post_status(create_client(contractor), report, "in_progress").status_code == 403


def test_bulk_change_applies_to_every_report(supervisor_client, agency):
    reports = [ReportFactory(agency=agency), ReportFactory(agency=None)]

    post_bulk_status(supervisor_client, reports, "acknowledged")

    assert [reload_report(report).status for report in reports] == ["acknowledged"] * 2


def test_bulk_change_applies_to_none_when_one_report_refuses(supervisor_client, agency, report):
    fixed_report = ReportFactory(agency=agency, status="fixed")

    response = post_bulk_status(supervisor_client, [report, fixed_report], "acknowledged")

    assert response.json()["params"] == {"reportId": fixed_report.id, "status": "fixed"}
    assert reload_report(report).status == "submitted"
    assert not HistoryEntry.objects.exists()


def test_bulk_change_refuses_more_than_100_reports(supervisor_client, report):
    response = post_bulk_status(supervisor_client, [report] * 101, "acknowledged")

    assert response.json()["fields"] == {"reportIds": ["max_length"]}


def create_report_update(agency, review_status="approved"):
    report = ReportFactory(agency=agency, status="in_progress")
    task = TaskFactory(agency=agency, report=report)
    return report, FieldUpdateFactory(agency=agency, task=task, review_status=review_status)


def test_completion_photo_is_a_public_copy(client, supervisor_client, agency):
    report, update = create_report_update(agency)

    response = post_status(supervisor_client, report, "fixed", completionUpdateId=update.id)

    assert client.get(response.json()["completionPhotoUrl"]).content == update.photo.image.read()
    assert client.get(f"/media/{update.photo_id}").status_code == 404
    assert reload_report(report).completion_photo.owner_key == ""


def test_pending_update_cannot_be_the_completion_photo(supervisor_client, agency):
    report, update = create_report_update(agency, review_status="pending")

    response = post_status(supervisor_client, report, "fixed", completionUpdateId=update.id)

    assert get_error(response) == (400, "completion_photo_unavailable")
    assert reload_report(report).status == "in_progress"


def test_update_of_another_report_cannot_be_the_completion_photo(supervisor_client, agency):
    report, _ = create_report_update(agency)
    _, other_update = create_report_update(agency)

    response = post_status(supervisor_client, report, "fixed", completionUpdateId=other_update.id)

    assert get_error(response) == (400, "completion_photo_unavailable")


def test_triage_detail_offers_approved_photos(supervisor_client, agency):
    report, update = create_report_update(agency)
    FieldUpdateFactory(agency=agency, task=update.task)

    detail = supervisor_client.get(f"/reports/{report.id}/triage").json()

    assert [candidate["id"] for candidate in detail["completionUpdates"]] == [update.id]


def test_reporter_is_notified_when_the_report_is_fixed(client, supervisor_client):
    report = PublicReport(id=post_report(client).json()["id"])
    PublicReport.objects.update(status="in_progress")

    post_status(supervisor_client, report, "fixed")

    [notification] = client.get("/notifications").json()["results"]
    assert (notification["type"], notification["params"]["status"]) == (
        "report_status_changed",
        "fixed",
    )
