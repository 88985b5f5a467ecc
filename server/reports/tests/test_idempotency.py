import pytest

from history.models import HistoryEntry
from reports.models import PublicReport
from reports.tests.factories import build_report_body, post_report
from tests.clients import DEVICE_ID, create_client, create_racing_clients, get_error
from tests.concurrency import run_overlapping


def test_repeat_returns_the_current_report(client):
    body = build_report_body(client)
    client.post("/reports", body)
    PublicReport.objects.update(status="acknowledged")

    response = client.post("/reports", body)

    assert (response.status_code, response.json()["status"]) == (200, "acknowledged")


def test_repeat_creates_no_report_and_no_history(client):
    body = build_report_body(client)

    client.post("/reports", body)
    client.post("/reports", body)

    assert (PublicReport.objects.count(), HistoryEntry.objects.count()) == (1, 1)


def test_repeats_do_not_use_the_daily_limit(client):
    body = build_report_body(client)
    for _ in range(11):
        client.post("/reports", body)

    assert post_report(client).status_code == 201


def test_same_id_with_another_payload_is_a_conflict(client):
    body = build_report_body(client)
    client.post("/reports", body)

    response = client.post("/reports", {**body, "category": "other"})

    assert get_error(response) == (409, "id_conflict")


def test_same_id_from_another_device_is_a_conflict(client):
    body = build_report_body(client)
    client.post("/reports", body)

    assert get_error(create_client().post("/reports", body)) == (409, "id_conflict")


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_report():
    first, second = create_racing_clients(device_id=DEVICE_ID)
    body = build_report_body(first)

    response = run_overlapping(
        lambda: first.post("/reports", body), lambda: second.post("/reports", body)
    )

    assert (response.status_code, PublicReport.objects.count()) == (200, 1)
