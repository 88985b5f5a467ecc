import pytest
from django.apps import apps

from accounts.callers import Caller, build_user_key
from accounts.models import User
from accounts.tests.factories import LAT, LNG
from history.models import HistoryEntry
from notifications.tests.factories import NotificationFactory
from photos.models import Photo
from photos.tests.factories import PhotoFactory, upload_photo_url
from profiles.services import delete_account
from reports.follows import follow_report
from reports.models import Follow, PublicReport
from reports.services import ReportSubmission, submit_report
from reports.tests.factories import ReportFactory, post_report
from tests.clients import create_client
from tests.concurrency import run_overlapping


def list_models_containing(text):
    return [
        model.__name__
        for model in apps.get_models()
        if model._meta.managed and text in str(list(model._default_manager.values_list()))
    ]


def test_deletion_removes_the_user_and_ends_access(citizen, citizen_client):
    assert citizen_client.delete("/me").status_code == 204

    assert not User.objects.filter(pk=citizen.pk).exists()
    assert citizen_client.get("/me").status_code == 401


def test_deletion_keeps_reports_and_their_photos_public(client, citizen_client):
    report = post_report(citizen_client).json()

    citizen_client.delete("/me")

    assert client.get(f"/reports/{report['id']}").json()["description"] == report["description"]
    assert client.get(report["photoUrls"][0]).status_code == 200


def test_deletion_leaves_the_user_id_only_in_its_history_entry(citizen, citizen_client):
    post_report(citizen_client)
    upload_photo_url(citizen_client)
    citizen_client.post(f"/reports/{ReportFactory().id}/flag", {"reason": "spam"})
    NotificationFactory(recipient_key=build_user_key(citizen.id))

    citizen_client.delete("/me")

    assert list_models_containing(citizen.id) == ["HistoryEntry"]
    assert list_models_containing(citizen.email) == []
    assert HistoryEntry.objects.get(entity_id=citizen.id).before is None


def test_deletion_clears_the_device_hash_and_digests_of_attached_reports(citizen):
    device_id = "shared-phone-device-id-0123456789abcdef"
    post_report(create_client(device_id=device_id))
    citizen_client = create_client(citizen, device_id=device_id)
    citizen_client.post("/me/device-records")

    citizen_client.delete("/me")

    assert PublicReport.objects.values_list("device_hash", "request_digest").get() == ("", "")
    assert Photo.objects.values_list("owner_key", "request_digest").get() == ("", "")


def test_deletion_lowers_follower_counts(client, citizen_client):
    path = f"/reports/{post_report(client).json()['id']}"
    citizen_client.put(f"{path}/follow", {})

    citizen_client.delete("/me")

    assert client.get(path).json()["followerCount"] == 1


@pytest.mark.django_db(transaction=True)
def test_deletion_unlinks_a_report_that_is_being_sent(citizen):
    caller = Caller(user=User.objects.get(pk=citizen.pk))
    photo = PhotoFactory(visibility="unattached", owner_key=caller.owner_key)
    submission = ReportSubmission(
        id="report1",
        category="pothole",
        description="Deep pothole",
        photo_ids=[photo.id],
        lat=LAT,
        lng=LNG,
    )

    run_overlapping(
        lambda: submit_report(caller=caller, submission=submission),
        lambda: delete_account(citizen=citizen),
    )

    assert Photo.objects.values_list("owner_key", "request_digest").get() == ("", "")


@pytest.mark.django_db(transaction=True)
def test_follow_that_overlaps_the_deletion_is_not_stored(citizen):
    caller, report = Caller(user=User.objects.get(pk=citizen.pk)), ReportFactory()

    run_overlapping(
        lambda: delete_account(citizen=citizen),
        lambda: follow_report(caller=caller, report_id=report.id),
    )

    assert not Follow.objects.exists()
