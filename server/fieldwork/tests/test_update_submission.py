import pytest

from accounts.tests.factories import UserFactory
from assets.tests.factories import AssetFactory, ComponentFactory
from fieldwork.models import FieldUpdate, Task
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from fieldwork.tests.requests import build_update_body, post_update, upload_unique_photo
from history.models import HistoryEntry
from projects.tests.factories import PackageFactory, SiteFactory
from reports.models import PublicReport
from reports.tests.factories import ReportFactory
from tests.clients import create_client, create_racing_clients, get_error
from tests.concurrency import run_overlapping


@pytest.fixture
def report_task(field_user):
    report = ReportFactory(agency=field_user.agency, status="assigned")
    return TaskFactory(agency=field_user.agency, assignee=field_user, report=report)


def test_update_takes_its_package_and_site_from_the_task(field_client, task):
    update = post_update(field_client, taskId=task.id).json()

    assert (update["packageId"], update["siteId"]) == (task.package_id, task.site_id)


def test_update_makes_its_task_submitted(field_client, task):
    post_update(field_client, taskId=task.id)

    assert Task.objects.get().status == "submitted"


def test_update_records_history_for_itself_and_its_task(field_client, task):
    post_update(field_client, taskId=task.id)

    entries = set(HistoryEntry.objects.values_list("entity_type", "action"))
    assert entries == {("field_update", "created"), ("task", "status_changed")}


def test_update_keeps_its_capture_time(field_client, task):
    response = post_update(field_client, taskId=task.id, capturedAt="2026-12-30T09:12:00+06:00")

    assert response.json()["capturedAt"] == "2026-12-30T09:12:00+06:00"


def test_submitter_and_status_are_never_taken_from_the_payload(field_client, task, supervisor):
    values = {"submitterId": supervisor.id, "reviewStatus": "approved"}

    update = post_update(field_client, taskId=task.id, **values).json()

    assert (update["submitterId"], update["reviewStatus"]) == (task.assignee_id, "pending")


def test_retry_with_another_device_time_writes_nothing(field_client, task):
    body = build_update_body(field_client, taskId=task.id)
    field_client.post("/updates", body)

    response = field_client.post("/updates", body, headers={"deviceTime": "2001-01-01T00:00:00Z"})

    assert (response.status_code, response.json()["flags"]) == (200, [])
    assert HistoryEntry.objects.count() == 2


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_create_one_update(field_user, task):
    first, second = create_racing_clients(field_user)
    body = build_update_body(first, taskId=task.id)

    response = run_overlapping(
        lambda: first.post("/updates", body), lambda: second.post("/updates", body)
    )

    assert (response.status_code, FieldUpdate.objects.count()) == (200, 1)


def test_an_id_of_another_user_gives_id_conflict(field_client, supervisor_client, site):
    body = build_update_body(field_client, siteId=site.id)
    field_client.post("/updates", body)

    assert get_error(supervisor_client.post("/updates", body)) == (409, "id_conflict")


def test_a_user_who_never_had_the_task_is_denied(task, agency):
    response = post_update(create_client(UserFactory(agency=agency)), taskId=task.id)

    assert get_error(response) == (403, "task_not_assigned")


@pytest.mark.parametrize(
    ("field", "factory"),
    [
        ("taskId", TaskFactory),
        ("siteId", SiteFactory),
        ("packageId", PackageFactory),
        ("assetId", AssetFactory),
    ],
)
def test_update_denies_an_id_of_another_agency(field_client, task, field, factory):
    response = post_update(field_client, **{"taskId": task.id, field: factory().id})

    assert (response.status_code, list(response.json()["fields"])) == (403, [field])


def test_contractor_cannot_update_a_package_outside_their_contracts(package, agency):
    client = create_client(UserFactory(agency=agency, is_contractor=True))

    assert post_update(client, packageId=package.id).status_code == 403


def test_update_rejects_the_upload_of_another_user(field_client, supervisor_client, task):
    photo_url = upload_unique_photo(supervisor_client)

    response = post_update(field_client, taskId=task.id, photoUrl=photo_url)

    assert get_error(response) == (400, "photo_not_found")


def test_update_photo_needs_its_signature(field_client, client, task):
    signed_url = post_update(field_client, taskId=task.id).json()["photoUrl"]

    assert client.get(signed_url).status_code == 200
    assert client.get(signed_url.split("?")[0]).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("progressPct", 101),
        ("progressPct", -1),
        ("photoLat", None),
        ("accuracyM", -1),
        ("capturedAt", "0001-01-01T00:00:00+06:00"),
        ("note", "a\x00b"),
    ],
)
def test_update_names_an_invalid_field(field_client, task, field, value):
    response = post_update(field_client, taskId=task.id, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_update_needs_a_location_target(field_client):
    assert get_error(post_update(field_client)) == (400, "location_required")


def test_first_update_moves_the_report_to_in_progress(field_client, report_task):
    post_update(field_client, taskId=report_task.id)

    assert PublicReport.objects.get().status == "in_progress"


def test_second_update_leaves_the_report_in_progress(field_client, report_task):
    post_update(field_client, taskId=report_task.id)

    assert post_update(field_client, taskId=report_task.id).json()["reportStatus"] == "in_progress"


def test_update_of_a_cancelled_task_does_not_move_the_report(field_client, report_task):
    Task.objects.update(status="cancelled")

    assert post_update(field_client, taskId=report_task.id).json()["reportStatus"] == "assigned"


def test_resubmission_keeps_the_returned_update(field_client, task):
    returned = FieldUpdateFactory(package=task.package, task=task, review_status="returned")

    update = post_update(field_client, taskId=task.id, supersedesId=returned.id).json()

    assert update["supersedesId"] == returned.id
    assert FieldUpdate.objects.get(pk=returned.id).review_status == "returned"


def test_returned_update_names_its_resubmission(field_client, task):
    returned = FieldUpdateFactory(package=task.package, task=task, review_status="returned")

    update = post_update(field_client, taskId=task.id, supersedesId=returned.id).json()

    assert field_client.get(f"/updates/{returned.id}").json()["supersededById"] == update["id"]


def test_resubmission_cannot_supersede_an_update_of_another_task(field_client, task):
    returned = FieldUpdateFactory(package=task.package, review_status="returned")

    response = post_update(field_client, taskId=task.id, supersedesId=returned.id)

    assert get_error(response) == (400, "invalid_supersedes")


def test_condition_is_not_applied_before_approval(field_client, agency):
    component = ComponentFactory(asset__agency=agency)
    values = {"assetId": component.asset_id, "componentId": component.id, "condition": "broken"}

    update = post_update(field_client, **values).json()

    component.refresh_from_db()
    assert (update["condition"], component.condition) == ("broken", "good")


def test_update_rejects_a_component_of_another_asset(field_client, agency):
    values = {"assetId": AssetFactory(agency=agency).id, "componentId": ComponentFactory().id}

    assert get_error(post_update(field_client, **values)) == (400, "component_not_in_asset")


def test_condition_needs_an_asset(field_client, task):
    response = post_update(field_client, taskId=task.id, condition="poor")

    assert get_error(response) == (400, "condition_without_asset")


def test_resubmission_makes_a_returned_task_submitted(field_client, task):
    returned = FieldUpdateFactory(package=task.package, task=task, review_status="returned")
    Task.objects.update(status="returned", return_comment="Show the full wall")

    post_update(field_client, taskId=task.id, supersedesId=returned.id)

    assert Task.objects.values_list("status", "return_comment").get() == ("submitted", "")


def test_update_keeps_its_position_and_note(field_client, task):
    values = {"photoLat": 23.793, "photoLng": 90.408, "accuracyM": 12.5, "note": "Casing fitted"}

    update = post_update(field_client, taskId=task.id, **values).json()

    assert {name: update[name] for name in values} == values


def test_update_is_stamped_with_its_receipt_time(field_client, task, time_machine):
    time_machine.move_to("2027-01-10T06:05:00Z", tick=False)

    update = post_update(field_client, taskId=task.id, syncedAt="2020-01-01T00:00:00Z").json()

    assert update["syncedAt"] == "2027-01-10T12:05:00+06:00"


def test_progress_accepts_bangla_digits(field_client, task):
    assert post_update(field_client, taskId=task.id, progressPct="৫৫").json()["progressPct"] == 55
