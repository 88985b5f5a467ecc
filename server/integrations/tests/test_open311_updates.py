import socket
from urllib.parse import urlencode
from xml.etree import ElementTree

import pytest
from django.test import Client

from accounts.tests.factories import AgencyFactory
from fieldwork.tests.factories import TaskFactory
from history.models import HistoryEntry
from integrations.models import ApiKey
from integrations.tests.api_keys import issue_secret
from notifications.models import Notification
from photos.tests.factories import PhotoFactory
from reports.models import Follow, PublicReport, TimelineEvent
from reports.tests.factories import ReportFactory
from tests.concurrency import run_overlapping

PATH = "/open311/v2/servicerequestupdates"


@pytest.fixture
def secret(agency):
    return issue_secret(agency)


@pytest.fixture
def report(agency):
    return ReportFactory(agency=agency)


def post_update(secret, report, status, *, suffix="json", **values):
    form = {
        "api_key": secret,
        "service_request_id": report.id,
        "update_id": "ERP-1",
        "status": status,
        "updated_datetime": "2027-01-05T10:30:00+06:00",
        "description": "Patched by the road crew",
        **values,
    }
    return Client().post(
        f"{PATH}.{suffix}", urlencode(form), content_type="application/x-www-form-urlencoded"
    )


def list_updates(secret, **query):
    return Client().get(f"{PATH}.json", {"api_key": secret, **query}).json()


def list_steps(report):
    return list(report.timeline_events.order_by("id").values_list("status", "note"))


def get_status(report):
    return PublicReport.objects.get(pk=report.pk).status


def test_update_records_each_step_and_notes_the_last(secret, report):
    post_update(secret, report, "FIXED")

    assert list_steps(report) == [
        ("acknowledged", ""),
        ("assigned", ""),
        ("in_progress", ""),
        ("fixed", "Patched by the road crew"),
    ]


def test_history_has_each_step_with_no_actor(secret, report):
    post_update(secret, report, "ACTION_SCHEDULED")

    entries = HistoryEntry.objects.filter(entity_id=report.id).order_by("id")
    assert list(entries.values_list("after__status", "actor_id")) == [
        ("acknowledged", None),
        ("assigned", None),
    ]


@pytest.mark.parametrize(
    ("posted_status", "expected_status"),
    [
        ("INVESTIGATING", "acknowledged"),
        ("in_progress", "in_progress"),
        ("CLOSED", "fixed"),
        ("NO_FURTHER_ACTION", "rejected"),
    ],
)
def test_posted_status_maps_to_a_report_status(secret, report, posted_status, expected_status):
    post_update(secret, report, posted_status)

    assert get_status(report) == expected_status


def test_update_notifies_followers(secret, report):
    Follow.objects.create(report=report, owner_key="device.follower")

    post_update(secret, report, "INVESTIGATING")

    notification = Notification.objects.get()
    assert (notification.recipient_key, notification.params["status"]) == (
        "device.follower",
        "acknowledged",
    )


def test_closing_update_cancels_open_tasks(secret, agency, report):
    task = TaskFactory(agency=agency, report=report)

    post_update(secret, report, "FIXED")

    task.refresh_from_db()
    assert task.status == "cancelled"


def test_repeat_returns_the_same_id_and_writes_nothing(secret, report):
    first_response = post_update(secret, report, "FIXED")
    entry_count = HistoryEntry.objects.count()

    repeat = post_update(secret, report, "FIXED", updated_datetime="2027-01-05T11:00:00+06:00")

    assert (repeat.status_code, repeat.json()) == (200, first_response.json())
    assert HistoryEntry.objects.count() == entry_count


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_apply_once(agency, report):
    # With one key, the second request would wait for the first to record the key's use.
    first_secret, second_secret = issue_secret(agency), issue_secret(agency)

    response = run_overlapping(
        lambda: post_update(first_secret, report, "INVESTIGATING"),
        lambda: post_update(second_secret, report, "INVESTIGATING"),
    )

    assert response.json() == [{"update_id": str(report.timeline_events.get().id)}]


def test_update_id_cannot_be_reused_for_another_update(secret, report):
    post_update(secret, report, "INVESTIGATING")

    response = post_update(secret, report, "FIXED")

    assert response.json() == [
        {"code": 400, "description": "update_id ERP-1 was already used for a different update"}
    ]


def test_two_agencies_can_use_one_update_id(secret, report):
    other_report = ReportFactory(agency=AgencyFactory())
    post_update(secret, report, "FIXED")

    post_update(issue_secret(other_report.agency), other_report, "FIXED")

    assert get_status(other_report) == "fixed"


@pytest.mark.parametrize("posted_status", ["OPEN", "IN_PROGRESS"])
def test_reached_status_keeps_its_text_in_history_only(secret, agency, posted_status):
    report = ReportFactory(agency=agency, status="in_progress")

    response = post_update(secret, report, posted_status, description="Waiting for tar")

    assert (response.status_code, list_steps(report)) == (200, [])
    assert HistoryEntry.objects.get(entity_id=report.id).reason == "Waiting for tar"


def test_closed_report_cannot_be_reopened(secret, agency):
    report = ReportFactory(agency=agency, status="fixed")

    assert post_update(secret, report, "OPEN").status_code == 400


def test_duplicate_merges_into_its_target(secret, agency, report):
    target = ReportFactory(agency=agency)

    post_update(secret, report, "DUPLICATE", duplicate_of=target.id)

    assert list(target.duplicates.all()) == [report]


@pytest.mark.parametrize(
    ("status", "values"),
    [
        ("DUPLICATE", {"duplicate_of": ""}),
        ("DUPLICATE", {"duplicate_of": "unknown"}),
        ("NO_FURTHER_ACTION", {"description": " "}),
        ("REOPEN", {}),
        ("FIXED", {"update_id": ""}),
        ("FIXED", {"description": "x" * 501}),
        ("FIXED", {"description": "a\0b"}),
        ("FIXED", {"updated_datetime": "Tuesday"}),
    ],
)
def test_invalid_update_changes_nothing(secret, report, status, values):
    response = post_update(secret, report, status, **values)

    assert (response.status_code, get_status(report)) == (400, "submitted")


def test_update_claims_an_unrouted_report(secret, agency):
    report = ReportFactory()

    post_update(secret, report, "INVESTIGATING")

    assert PublicReport.objects.get().agency == agency


def test_key_cannot_update_a_report_of_another_agency(report):
    response = post_update(issue_secret(AgencyFactory()), report, "FIXED")

    assert (response.status_code, get_status(report)) == (403, "submitted")


def test_key_cannot_name_another_jurisdiction(secret, report):
    response = post_update(secret, report, "FIXED", jurisdiction_id=AgencyFactory().id)

    assert response.status_code == 403


@pytest.mark.parametrize("wrong_secret", ["", "nojor_unknown"])
def test_wrong_key_gets_403(report, wrong_secret):
    response = post_update(wrong_secret, report, "FIXED", suffix="xml")

    assert response.status_code == 403
    assert ElementTree.fromstring(response.content).findtext("error/code") == "403"


def test_revoked_key_cannot_list_updates(secret):
    ApiKey.objects.update(is_active=False)

    assert list_updates(secret)[0]["code"] == 403


def test_media_url_is_never_fetched(secret, report):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.setblocking(False)
        media_url = f"http://127.0.0.1:{listener.getsockname()[1]}/photo.jpg"

        assert post_update(secret, report, "FIXED", media_url=media_url).status_code == 200
        with pytest.raises(BlockingIOError):
            listener.accept()


def test_list_has_extended_statuses_oldest_first(secret, report):
    post_update(secret, report, "FIXED")

    assert [update["status"] for update in list_updates(secret)] == [
        "investigating",
        "action_scheduled",
        "in_progress",
        "fixed",
    ]


def test_posted_update_is_listed_under_the_returned_id(secret, report):
    response = post_update(secret, report, "FIXED", suffix="xml")

    update_id = ElementTree.fromstring(response.content).findtext("request_update/update_id")
    assert list_updates(secret)[-1]["update_id"] == update_id


def test_list_leaves_out_another_agency(secret, report):
    post_update(secret, report, "FIXED")

    assert list_updates(issue_secret(AgencyFactory())) == []


def test_list_honours_the_date_range(secret, agency, report):
    for status, at in [("submitted", "2026-03-01T00:00Z"), ("rejected", "2026-03-03T00:00Z")]:
        TimelineEvent.objects.create(report=report, agency=agency, status=status, at=at)

    updates = list_updates(secret, start_date="2026-03-02T00:00Z", end_date="2026-03-04T00:00Z")

    assert [update["status"] for update in updates] == ["no_further_action"]


@pytest.mark.parametrize(
    ("is_hidden", "expected_url"), [(False, "http://testserver/media/done"), (True, None)]
)
def test_fixed_update_links_the_completion_photo_unless_hidden(
    secret, agency, is_hidden, expected_url
):
    report = ReportFactory(completion_photo=PhotoFactory(id="done"), is_hidden=is_hidden)
    TimelineEvent.objects.create(report=report, agency=agency, status="fixed")

    assert list_updates(secret)[0]["media_url"] == expected_url
