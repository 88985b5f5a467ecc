import pytest

from accounts.callers import build_device_key, hash_device_id
from notifications.tests.factories import NotificationFactory
from reports.tests.factories import ReportFactory, build_report_body, post_report
from tests.clients import DEVICE_ID, create_client, get_error, get_result_ids


@pytest.fixture
def anonymous_client(db):
    return create_client(device_id=DEVICE_ID)


@pytest.fixture
def citizen_client(citizen):
    return create_client(citizen, device_id=DEVICE_ID)


def test_counts_cover_this_phones_reports_and_other_follows(anonymous_client, citizen_client):
    post_report(anonymous_client)
    post_report(create_client())
    for report in ReportFactory.create_batch(2):
        anonymous_client.put(f"/reports/{report.id}/follow", {})

    assert citizen_client.get("/me/device-records").json() == {"reportCount": 1, "followCount": 2}


def test_signing_in_attaches_nothing(anonymous_client, citizen_client):
    post_report(anonymous_client)

    assert get_result_ids(citizen_client.get("/me/reports")) == []


def test_attach_moves_reports_from_the_phone_to_the_account(
    anonymous_client, citizen_client, citizen
):
    report_id = post_report(anonymous_client).json()["id"]

    citizen_client.post("/me/device-records")

    assert get_result_ids(create_client(citizen).get("/me/reports")) == [report_id]
    assert get_result_ids(anonymous_client.get("/me/reports")) == []


def test_attach_moves_follows(anonymous_client, citizen_client):
    path = f"/reports/{ReportFactory().id}"
    anonymous_client.put(f"{path}/follow", {})

    citizen_client.post("/me/device-records")

    assert citizen_client.get(path).json()["isFollowing"] is True
    assert anonymous_client.get(path).json()["isFollowing"] is False


def test_attach_counts_a_report_that_both_follow_once(anonymous_client, citizen_client):
    path = f"/reports/{ReportFactory().id}"
    anonymous_client.put(f"{path}/follow", {})
    citizen_client.put(f"{path}/follow", {})

    citizen_client.post("/me/device-records")

    assert citizen_client.get(path).json()["followerCount"] == 1


def test_attach_moves_the_inbox(citizen_client):
    notification = NotificationFactory(recipient_key=build_device_key(hash_device_id(DEVICE_ID)))

    citizen_client.post("/me/device-records")

    assert get_result_ids(citizen_client.get("/notifications")) == [notification.id]


def test_retry_of_an_attached_report_is_still_idempotent(anonymous_client, citizen_client):
    body = build_report_body(anonymous_client)
    anonymous_client.post("/reports", body)
    citizen_client.post("/me/device-records")

    assert anonymous_client.post("/reports", body).status_code == 200


def test_attach_needs_the_device_header(citizen_client):
    response = citizen_client.post("/me/device-records", HTTP_DEVICEID="")

    assert get_error(response) == (400, "invalid_device_id")
