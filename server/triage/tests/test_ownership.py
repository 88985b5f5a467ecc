"""Claiming, assigning and transferring."""

import pytest

from accounts.tests.factories import AgencyFactory, UserFactory
from fieldwork.tests.factories import TaskFactory
from history.models import HistoryEntry
from notifications.models import Notification
from reports.tests.factories import ReportFactory
from tests.clients import create_client, get_error, get_result_ids
from tests.concurrency import run_overlapping
from triage.tests.requests import post_assignment, post_status, reload_report


def post_transfer(client, report, agency, reason="This road belongs to the south"):
    return client.post(f"/reports/{report.id}/transfer", {"agencyId": agency.id, "reason": reason})


def test_first_action_claims_an_unrouted_report(supervisor_client, agency):
    response = post_status(supervisor_client, ReportFactory(agency=None), "acknowledged")

    assert response.json()["agencyId"] == agency.id


def test_refused_action_does_not_claim(supervisor_client):
    report = ReportFactory(agency=None)

    post_status(supervisor_client, report, "fixed")

    assert reload_report(report).agency_id is None


@pytest.mark.django_db(transaction=True)
def test_second_of_two_concurrent_claims_is_refused(supervisor_client):
    report = ReportFactory(agency=None)
    other_client = create_client(UserFactory(role="supervisor"))

    response = run_overlapping(
        lambda: post_status(supervisor_client, report, "acknowledged"),
        lambda: post_status(other_client, report, "acknowledged"),
    )

    assert get_error(response) == (403, "report_other_agency")


def test_assign_records_acknowledged_and_assigned(supervisor_client, field_user):
    response = post_assignment(supervisor_client, ReportFactory(agency=None), field_user)

    assert [event["status"] for event in response.json()["timeline"]] == [
        "acknowledged",
        "assigned",
    ]


def test_assign_creates_the_task(supervisor_client, report, field_user):
    post_assignment(supervisor_client, report, field_user)

    task = report.tasks.get()
    assert (task.title, task.status, task.assignee) == ("Patch the pothole", "open", field_user)


def test_repeated_assignment_creates_one_task(supervisor_client, report, field_user):
    body = {"id": "task-1", "expectedStatus": "submitted"}
    post_assignment(supervisor_client, report, field_user, **body)

    response = post_assignment(supervisor_client, report, field_user, **body)

    assert (response.status_code, report.tasks.count()) == (200, 1)


def test_assignment_that_lost_a_race_creates_no_task(supervisor_client, report, field_user):
    post_assignment(supervisor_client, report, field_user)

    response = post_assignment(supervisor_client, report, field_user, expectedStatus="submitted")

    assert get_error(response) == (409, "report_changed")
    assert (response.json()["params"]["status"], report.tasks.count()) == ("assigned", 1)


def test_assigning_another_agencys_user_changes_nothing(supervisor_client):
    report = ReportFactory(agency=None)

    response = post_assignment(supervisor_client, report, UserFactory())

    assert response.status_code == 403
    assert (reload_report(report).status, reload_report(report).agency_id) == ("submitted", None)


def test_closed_report_cannot_be_assigned(supervisor_client, agency, field_user):
    report = ReportFactory(agency=agency, status="fixed")

    response = post_assignment(supervisor_client, report, field_user)

    assert get_error(response) == (409, "report_closed")


def test_transfer_moves_the_report_and_keeps_its_reason_private(supervisor_client, report):
    response = post_transfer(supervisor_client, report, AgencyFactory(name="South City Works"))

    assert response.json()["timeline"][-1]["agency"]["name"] == "South City Works"
    assert "This road belongs" not in response.text


def test_receiving_agency_reads_the_transfer_reason(supervisor_client, report):
    recipient = UserFactory(role="supervisor")
    post_transfer(supervisor_client, report, recipient.agency)

    detail = create_client(recipient).get(f"/reports/{report.id}/triage").json()

    assert detail["transferReason"] == "This road belongs to the south"


def test_transfer_is_in_the_history_of_both_agencies(supervisor, supervisor_client, report):
    south = AgencyFactory()

    post_transfer(supervisor_client, report, south)

    entries = HistoryEntry.objects.filter(action="transferred").values_list("agency_id", "actor_id")
    assert set(entries) == {(supervisor.agency_id, supervisor.id), (south.id, None)}


def test_transfer_cancels_open_tasks(supervisor_client, agency, report):
    TaskFactory(agency=agency, report=report)

    post_transfer(supervisor_client, report, AgencyFactory())

    assert report.tasks.get().status == "cancelled"


def test_transfer_notifies_followers(client, supervisor_client, report):
    client.put(f"/reports/{report.id}/follow", {})

    post_transfer(supervisor_client, report, AgencyFactory(name="South City Works"))

    notification = Notification.objects.get(type="report_transferred")
    assert notification.params["agency_name"] == "South City Works"


def test_transfer_requires_a_reason(supervisor_client, report):
    response = post_transfer(supervisor_client, report, AgencyFactory(), reason=" ")

    assert get_error(response) == (400, "reason_required")


def test_transfer_to_the_own_agency_is_refused(supervisor_client, agency, report):
    response = post_transfer(supervisor_client, report, agency)

    assert get_error(response) == (400, "transfer_to_own_agency")


def test_closed_report_cannot_be_transferred(supervisor_client, agency):
    report = ReportFactory(agency=agency, status="fixed")

    response = post_transfer(supervisor_client, report, AgencyFactory())

    assert get_error(response) == (409, "report_closed")


def test_agency_search_leaves_out_the_own_agency(supervisor_client):
    south = AgencyFactory(name="South City Works")
    AgencyFactory(name="Water Board")

    assert get_result_ids(supervisor_client.get("/triage/agencies?q=city")) == [south.id]
