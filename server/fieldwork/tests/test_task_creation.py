import pytest

from accounts.tests.factories import AgencyFactory, UserFactory
from assets.tests.factories import AssetFactory
from fieldwork.models import Task
from fieldwork.tests.factories import SurveyTemplateFactory
from history.models import HistoryEntry
from notifications.models import Notification
from projects.tests.factories import PackageFactory, ProjectFactory, SiteFactory
from reports.tests.factories import ReportFactory
from tests.clients import get_error


@pytest.fixture
def body(field_user, site):
    return {
        "id": "task-1",
        "title": "Borehole to 120 m",
        "assigneeId": field_user.id,
        "dueDate": "2027-01-31",
        "siteId": site.id,
    }


def test_create_task_takes_the_project_from_the_site(supervisor_client, body, site):
    response = supervisor_client.post("/tasks", body)

    assert (response.status_code, response.json()["status"]) == (201, "open")
    assert response.json()["projectId"] == site.project_id


def test_create_task_notifies_the_assignee(supervisor_client, body, field_user):
    supervisor_client.post("/tasks", body)

    notification = Notification.objects.get(recipient_key=f"user.{field_user.id}")
    assert notification.params == {"task_id": "task-1", "title": "Borehole to 120 m"}


def test_repeated_create_task_writes_nothing(supervisor_client, body):
    supervisor_client.post("/tasks", body)

    assert supervisor_client.post("/tasks", body).status_code == 200
    assert HistoryEntry.objects.filter(entity_id="task-1").count() == 1
    assert Notification.objects.count() == 1


def test_create_task_rejects_a_used_id_with_another_payload(supervisor_client, body):
    supervisor_client.post("/tasks", body)

    response = supervisor_client.post("/tasks", {**body, "title": "Other work"})

    assert get_error(response) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("field", "factory"),
    [
        ("assigneeId", UserFactory),
        ("projectId", ProjectFactory),
        ("packageId", PackageFactory),
        ("siteId", SiteFactory),
        ("assetId", AssetFactory),
        ("reportId", lambda: ReportFactory(agency=AgencyFactory())),
        ("surveyTemplateId", SurveyTemplateFactory),
    ],
)
def test_create_task_denies_an_id_outside_the_agency(supervisor_client, body, field, factory):
    response = supervisor_client.post("/tasks", {**body, field: factory().id})

    assert (response.status_code, list(response.json()["fields"])) == (403, [field])
    assert not Task.objects.exists()


def test_create_task_rejects_a_package_of_another_project(supervisor_client, body, agency):
    package = PackageFactory(project__agency=agency)

    response = supervisor_client.post("/tasks", {**body, "packageId": package.id})

    assert get_error(response) == (400, "project_mismatch")


def test_create_task_needs_a_location(supervisor_client, body):
    response = supervisor_client.post("/tasks", {**body, "siteId": None})

    assert get_error(response) == (400, "location_required")


@pytest.mark.parametrize(
    "values", [{"is_active": False}, {"role": "manager", "is_read_only": True}]
)
def test_create_task_rejects_an_assignee_who_cannot_submit(supervisor_client, body, agency, values):
    assignee = UserFactory(agency=agency, **values)

    response = supervisor_client.post("/tasks", {**body, "assigneeId": assignee.id})

    assert get_error(response) == (400, "assignee_unavailable")


def test_create_task_rejects_a_contractor_of_another_project(supervisor_client, body, agency):
    contractor = UserFactory(agency=agency, is_contractor=True)

    response = supervisor_client.post("/tasks", {**body, "assigneeId": contractor.id})

    assert get_error(response) == (400, "assignee_outside_contract")


def test_create_task_moves_a_submitted_report_to_assigned(supervisor_client, body, agency):
    report = ReportFactory(agency=agency)

    supervisor_client.post("/tasks", {**body, "siteId": None, "reportId": report.id})

    statuses = list(report.timeline_events.order_by("id").values_list("status", flat=True))
    assert statuses[-2:] == ["acknowledged", "assigned"]


def test_create_task_rejects_a_closed_report(supervisor_client, body, agency):
    report = ReportFactory(agency=agency, status="fixed")

    response = supervisor_client.post("/tasks", {**body, "reportId": report.id})

    assert get_error(response) == (409, "report_closed")


def test_create_task_claims_an_unrouted_report(supervisor_client, body, agency):
    report = ReportFactory(agency=None)

    supervisor_client.post("/tasks", {**body, "reportId": report.id})

    report.refresh_from_db()
    assert (report.agency_id, report.status) == (agency.id, "assigned")


def test_create_task_names_an_unknown_report(supervisor_client, body):
    response = supervisor_client.post("/tasks", {**body, "reportId": "missing"})

    assert response.json()["fields"] == {"reportId": ["unknown_id"]}


def test_creator_and_status_are_never_taken_from_the_payload(supervisor, supervisor_client, body):
    values = {"createdBy": body["assigneeId"], "status": "approved"}

    task = supervisor_client.post("/tasks", {**body, **values}).json()

    assert (task["createdBy"], task["status"]) == (supervisor.id, "open")
