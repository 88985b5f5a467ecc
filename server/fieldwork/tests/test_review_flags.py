from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from assets.tests.factories import AssetFactory
from fieldwork.models import Task
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from fieldwork.tests.requests import offset_lat, post_update
from photos.tests.factories import upload_photo_url
from projects.models import Site
from projects.tests.factories import ContractFactory, PackageFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client


@pytest.fixture
def get_flags(field_client, task):
    def submit_update(**values):
        response = post_update(field_client, taskId=task.id, **values)
        assert response.status_code == 201
        return response.json()["flags"]

    return submit_update


@pytest.mark.parametrize(
    ("distance_m", "expected_flags"), [(199.9, []), (200.1, ["off_site"]), (500, ["off_site"])]
)
def test_off_site_means_farther_than_the_radius(get_flags, distance_m, expected_flags):
    assert get_flags(photoLat=offset_lat(distance_m)) == expected_flags


def test_location_check_is_stored_at_receipt(field_client, task):
    update_id = post_update(field_client, taskId=task.id, photoLat=offset_lat(500)).json()["id"]
    Site.objects.update(lat=offset_lat(500), radius_m=900)

    update = field_client.get(f"/updates/{update_id}").json()

    assert (round(update["distanceM"]), update["radiusM"]) == (500, 200)


def test_site_is_the_target_even_with_a_report(field_client, task):
    Task.objects.update(report=ReportFactory(agency=task.agency, lat=offset_lat(900)))

    assert post_update(field_client, taskId=task.id).json()["distanceM"] == 0


def test_report_pin_is_the_target_without_a_site(field_client, field_user):
    report = ReportFactory(agency=field_user.agency, lat=offset_lat(300))
    task = TaskFactory(agency=field_user.agency, assignee=field_user, report=report)

    update = post_update(field_client, taskId=task.id).json()

    assert (round(update["distanceM"]), update["radiusM"]) == (300, 200)


def test_asset_is_the_target_without_a_site(field_client, agency):
    asset = AssetFactory(agency=agency, lat=offset_lat(150))

    update = post_update(field_client, assetId=asset.id).json()

    assert (round(update["distanceM"]), update["radiusM"]) == (150, 200)


@pytest.mark.parametrize(
    ("accuracy_m", "expected_flags"), [(100, []), (101, ["low_accuracy"]), (None, ["low_accuracy"])]
)
def test_low_accuracy_means_worse_than_100_m_or_unknown(get_flags, accuracy_m, expected_flags):
    assert get_flags(accuracyM=accuracy_m) == expected_flags


def test_mock_location_is_flagged(get_flags):
    assert get_flags(isMocked=True) == ["mock_location"]


@pytest.mark.parametrize(
    ("skew_minutes", "expected_flags"), [(4, []), (6, ["clock_skew"]), (-6, ["clock_skew"])]
)
def test_clock_skew_means_over_5_minutes_at_send_time(get_flags, skew_minutes, expected_flags):
    device_time = timezone.now() + timedelta(minutes=skew_minutes)

    assert get_flags(headers={"deviceTime": device_time.isoformat()}) == expected_flags


def test_an_old_capture_time_is_not_clock_skew(get_flags):
    assert get_flags(capturedAt=(timezone.now() - timedelta(days=3)).isoformat()) == []


def test_a_future_capture_time_is_clock_skew(get_flags):
    assert get_flags(capturedAt="2099-01-01T00:00:00Z") == ["clock_skew"]


def test_an_unreadable_device_time_does_not_block(get_flags):
    assert get_flags(headers={"deviceTime": "Invalid Date"}) == []


def test_second_use_of_the_same_bytes_is_a_duplicate_photo(get_flags, field_client):
    first_url, second_url = upload_photo_url(field_client), upload_photo_url(field_client)

    assert get_flags(photoUrl=first_url) == []
    assert get_flags(photoUrl=second_url) == ["duplicate_photo"]


@pytest.mark.parametrize(
    ("progress_pct", "expected_flags"), [(60, []), (59, ["progress_decreased"])]
)
def test_progress_below_the_last_approved_is_flagged(
    get_flags, package, progress_pct, expected_flags
):
    FieldUpdateFactory(package=package, progress_pct=60, review_status="approved")

    assert get_flags(progressPct=progress_pct) == expected_flags


def test_progress_captured_before_a_higher_approved_one_is_not_flagged(get_flags, package):
    FieldUpdateFactory(package=package, progress_pct=60, review_status="approved")
    captured_at = timezone.now() - timedelta(days=2)

    assert get_flags(progressPct=40, capturedAt=captured_at.isoformat()) == []


def test_update_of_a_cancelled_task_is_accepted_and_flagged(get_flags, supervisor_client, task):
    supervisor_client.patch(f"/tasks/{task.id}", {"status": "cancelled"})

    assert get_flags() == ["task_changed"]
    assert Task.objects.get().status == "cancelled"


@pytest.mark.parametrize("is_contractor", [False, True])
def test_update_of_a_reassigned_task_is_accepted_and_flagged(
    supervisor_client, field_user, site, is_contractor
):
    previous_assignee = UserFactory(agency=site.agency, is_contractor=is_contractor)
    task = TaskFactory(agency=site.agency, assignee=previous_assignee, site=site)
    supervisor_client.patch(f"/tasks/{task.id}", {"assigneeId": field_user.id})

    response = post_update(create_client(previous_assignee), taskId=task.id)

    assert (response.status_code, response.json()["flags"]) == (201, ["task_changed"])


@pytest.mark.parametrize(("is_listed", "expected_flags"), [(True, []), (False, ["task_changed"])])
def test_update_of_a_contractor_is_flagged_after_the_contract_is_withdrawn(
    site, is_listed, expected_flags
):
    contractor = UserFactory(agency=site.agency, is_contractor=True)
    contract = ContractFactory(project=site.project)
    contract.contractor_users.set([contractor] if is_listed else [])
    package = PackageFactory(project=site.project, contract=contract)
    task = TaskFactory(
        agency=site.agency, assignee=contractor, project=site.project, package=package, site=site
    )

    response = post_update(create_client(contractor), taskId=task.id)

    assert (response.status_code, response.json()["flags"]) == (201, expected_flags)


def test_off_site_uses_the_radius_of_the_site(get_flags):
    Site.objects.update(radius_m=600)

    assert get_flags(photoLat=offset_lat(500)) == []
