import pytest

from history.models import HistoryEntry
from reports.models import Follow, PublicReport
from reports.tests.factories import ReportFactory, post_report
from tests.clients import create_client, create_racing_clients, get_error, get_result_ids
from tests.concurrency import run_overlapping
from tests.queries import count_queries


@pytest.fixture
def follow_path(db):
    return f"/reports/{ReportFactory(id='followed').id}/follow"


def get_follow_state(response):
    return response.json()["isFollowing"], response.json()["followerCount"]


def test_following_twice_counts_once(client, follow_path):
    client.put(follow_path)

    assert get_follow_state(client.put(follow_path)) == (True, 1)


def test_unfollow_leaves_other_followers(client, follow_path):
    create_client().put(follow_path)
    client.put(follow_path)

    assert get_follow_state(client.delete(follow_path)) == (False, 1)


def test_unfollow_without_a_follow_changes_nothing(client, follow_path):
    assert get_follow_state(client.delete(follow_path)) == (False, 0)


def test_follow_stores_the_push_token(client, follow_path):
    client.put(follow_path, {"pushToken": "token-1"})

    assert Follow.objects.get().push_token == "token-1"


def test_following_an_unknown_report_gets_404(client):
    assert get_error(client.put("/reports/unknown/follow")) == (404, "not_found")


@pytest.mark.django_db(transaction=True)
def test_concurrent_follows_are_both_counted(follow_path):
    first, second = create_racing_clients()

    run_overlapping(lambda: first.put(follow_path), lambda: second.put(follow_path))

    assert PublicReport.objects.get().follower_count == 2


def test_my_reports_lists_own_reports_newest_first(client):
    post_report(client, id="first")
    post_report(client, id="second")
    post_report(create_client(), id="other")

    assert get_result_ids(client.get("/me/reports")) == ["second", "first"]


def test_followed_list_leaves_out_own_reports(client, follow_path):
    post_report(client)
    client.put(follow_path)

    assert get_result_ids(client.get("/me/reports?relation=followed")) == ["followed"]


def test_signed_in_citizen_sees_own_reports_on_another_phone(citizen):
    post_report(create_client(citizen), id="own")

    assert get_result_ids(create_client(citizen).get("/me/reports")) == ["own"]


def test_followed_list_continues_at_its_cursor(client):
    for index in range(21):
        client.put(f"/reports/{ReportFactory(id=f'report-{index}').id}/follow")
    cursor = client.get("/me/reports?relation=followed").json()["next"]

    response = client.get("/me/reports", {"relation": "followed", "cursor": cursor})

    assert get_result_ids(response) == ["report-0"]


def test_my_reports_takes_one_query(client):
    post_report(client)
    post_report(client)

    assert count_queries(client, "/me/reports") == 1


def test_follow_and_unfollow_are_in_history_without_an_actor(field_client, follow_path):
    field_client.put(follow_path)
    field_client.delete(follow_path)

    entries = HistoryEntry.objects.order_by("id").values_list("action", "actor_id")
    assert list(entries) == [("followed", None), ("unfollowed", None)]
