import pytest

from accounts.tests.factories import LAT, AgencyFactory
from fieldwork.tests.factories import TaskFactory
from notifications.models import Notification
from reports.tests.factories import ReportFactory
from tests.clients import create_client, create_racing_clients, get_error, get_result_ids
from tests.concurrency import run_overlapping
from triage.tests.requests import post_bulk_status, post_status, reload_report


@pytest.fixture
def target(agency):
    return ReportFactory(agency=agency)


def post_merge(client, report, target):
    return post_status(client, report, "duplicate", duplicateOf=target.id)


def follow_reports(client, *reports):
    for report in reports:
        client.put(f"/reports/{report.id}/follow", {})


def test_merge_links_the_duplicate_to_its_target(supervisor_client, report, target):
    body = post_merge(supervisor_client, report, target).json()

    assert (body["status"], body["duplicateOf"]) == ("duplicate", target.id)


def test_merge_moves_followers_and_counts_each_once(supervisor_client, report, target):
    follow_reports(create_client(), report)
    follow_reports(create_client(), report, target)

    post_merge(supervisor_client, report, target)

    assert (reload_report(report).follower_count, reload_report(target).follower_count) == (0, 2)


def test_merge_notifies_the_moved_followers(client, supervisor_client, report, target):
    follow_reports(client, report)

    post_merge(supervisor_client, report, target)

    notification = Notification.objects.get()
    assert (notification.type, notification.params["report_id"]) == ("report_merged", target.id)


def test_follow_after_a_merge_goes_to_the_target(client, supervisor_client, report, target):
    post_merge(supervisor_client, report, target)

    follow_reports(client, report)

    assert get_result_ids(client.get("/me/reports?relation=followed")) == [target.id]


def test_duplicate_is_shown_as_followed_to_a_follower_of_its_target(
    client, supervisor_client, report, target
):
    post_merge(supervisor_client, report, target)

    body = client.put(f"/reports/{report.id}/follow", {}).json()

    assert (body["id"], body["isFollowing"], body["followerCount"]) == (report.id, True, 0)


def test_unfollow_after_a_merge_removes_the_moved_follow(client, supervisor_client, report, target):
    follow_reports(client, report)
    post_merge(supervisor_client, report, target)

    body = client.delete(f"/reports/{report.id}/follow").json()

    assert (body["isFollowing"], reload_report(target).follower_count) == (False, 0)


def test_merging_a_target_repoints_its_duplicates(supervisor_client, agency, report, target):
    final_target = ReportFactory(agency=agency)
    post_merge(supervisor_client, report, target)

    post_merge(supervisor_client, target, final_target)

    assert reload_report(report).duplicate_of_id == final_target.id


def test_duplicate_cannot_be_a_target(supervisor_client, report, target):
    post_merge(supervisor_client, report, target)

    response = post_merge(supervisor_client, target, report)

    assert get_error(response) == (409, "merge_target_closed")


@pytest.mark.django_db(transaction=True)
def test_opposite_concurrent_merges_form_no_cycle(supervisor, report, target):
    first, second = create_racing_clients(supervisor)

    response = run_overlapping(
        lambda: post_merge(first, report, target), lambda: post_merge(second, target, report)
    )

    assert get_error(response) == (409, "merge_target_closed")


def test_report_cannot_be_its_own_target(supervisor_client, report):
    assert get_error(post_merge(supervisor_client, report, report)) == (400, "duplicate_of_self")


def test_merge_requires_a_target(supervisor_client, report):
    response = post_status(supervisor_client, report, "duplicate")

    assert get_error(response) == (400, "duplicate_of_required")


def test_unknown_target_is_refused(supervisor_client, report):
    response = post_status(supervisor_client, report, "duplicate", duplicateOf="missing")

    assert get_error(response) == (400, "unknown_id")


def test_another_agencys_report_cannot_be_a_target(supervisor_client, report):
    response = post_merge(supervisor_client, report, ReportFactory(agency=AgencyFactory()))

    assert get_error(response) == (403, "report_other_agency")


def test_merge_claims_an_unrouted_target(supervisor_client, agency, report):
    target = ReportFactory(agency=None)

    post_merge(supervisor_client, report, target)

    assert reload_report(target).agency_id == agency.id


def test_bulk_merge_moves_every_follower(supervisor_client, agency, target):
    reports = ReportFactory.create_batch(3, agency=agency)
    for report in reports:
        follow_reports(create_client(), report)

    post_bulk_status(supervisor_client, reports, "duplicate", duplicateOf=target.id)

    assert (target.duplicates.count(), reload_report(target).follower_count) == (3, 3)


def test_candidates_are_open_nearby_reports_of_the_agency(supervisor_client, agency, report):
    unrouted = ReportFactory(agency=None, lat=LAT + 0.002)
    nearest = ReportFactory(agency=agency, lat=LAT + 0.001)
    ReportFactory(agency=agency, lat=LAT + 0.02)
    ReportFactory(agency=agency, status="fixed")
    ReportFactory(agency=AgencyFactory())

    response = supervisor_client.get(f"/reports/{report.id}/merge-candidates")

    assert get_result_ids(response) == [nearest.id, unrouted.id]


def test_merge_cancels_the_open_tasks_of_the_duplicate_only(supervisor_client, report, target):
    for task_report in (report, target):
        TaskFactory(agency=report.agency, report=task_report)

    post_merge(supervisor_client, report, target)

    assert (report.tasks.get().status, target.tasks.get().status) == ("cancelled", "open")
