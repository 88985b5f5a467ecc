import pytest

from reports.tests.factories import build_report_body, post_report
from tests.clients import DEVICE_ID, create_client, create_racing_clients, get_error
from tests.concurrency import run_overlapping


@pytest.fixture(autouse=True)
def start_one_minute_before_dhaka_midnight(time_machine):
    time_machine.move_to("2027-01-10T17:59:00Z", tick=False)


def post_reports(client, report_count):
    return [post_report(client).status_code for _ in range(report_count)]


def test_device_is_refused_its_eleventh_report(client):
    assert post_reports(client, 10) == [201] * 10
    assert get_error(post_report(client)) == (429, "daily_limit_reached")


def test_signed_in_citizen_is_refused_the_thirty_first_report(citizen):
    assert post_reports(create_client(citizen), 31) == [201] * 30 + [429]


def test_limit_resets_at_local_midnight(client, time_machine):
    post_reports(client, 10)
    time_machine.shift(60)

    assert post_report(client).status_code == 201


def test_limit_is_per_device(client):
    post_reports(client, 10)

    assert post_report(create_client()).status_code == 201


def test_refused_report_does_not_count(client):
    post_reports(client, 9)
    post_report(client, assetId="unknown")

    assert post_report(client).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_concurrent_requests():
    first, second = create_racing_clients(device_id=DEVICE_ID)
    post_reports(first, 9)
    first_body, second_body = build_report_body(first), build_report_body(second)

    response = run_overlapping(
        lambda: first.post("/reports", first_body), lambda: second.post("/reports", second_body)
    )

    assert get_error(response) == (429, "daily_limit_reached")
