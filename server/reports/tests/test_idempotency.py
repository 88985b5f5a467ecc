from datetime import timedelta

import pytest

from history.models import HistoryEntry
from photos.tasks import delete_expired_photos
from photos.tests.factories import post_photo
from reports.models import PublicReport
from reports.tests.factories import ReportFactory, build_report_body, post_report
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


def test_conflict_discloses_nothing_of_the_stored_report(client):
    ReportFactory(id="report-1")

    assert post_report(client, id="report-1").json() == {
        "code": "id_conflict",
        "detail": "id report-1 is already in use",
        "fields": {"id": ["id_conflict"]},
    }


def test_report_is_accepted_after_its_expired_photo_is_uploaded_again(client, time_machine):
    body = build_report_body(client, photoUrls=[post_photo(client, id="photo-1").json()["url"]])
    time_machine.shift(timedelta(days=8))
    delete_expired_photos()
    assert get_error(client.post("/reports", body)) == (400, "photo_not_found")

    post_photo(client, id="photo-1")

    assert client.post("/reports", body).status_code == 201
