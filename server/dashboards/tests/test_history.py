import pytest
import time_machine

from accounts.tests.factories import UserFactory
from billing.tests.factories import BillFactory, create_approved_update
from dashboards.history.names import MODELS_BY_ENTITY_TYPE, list_names
from fieldwork.tests.factories import TaskFactory
from history.services import save_with_history
from projects.tests.factories import ContractFactory, PackageFactory, ProjectFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client, get_error
from tests.queries import count_queries


@pytest.fixture
def list_history(supervisor):
    return lambda **query: create_client(supervisor).get("/history", query).json()["results"]


def record_change(record, actor=None, **values):
    for name, value in values.items():
        setattr(record, name, value)
    save_with_history(record, actor=actor, action="updated")
    return record


def get_entity_ids(entries):
    return [entry["entityId"] for entry in entries]


def get_names(entry):
    return {name["id"]: name["name"] for name in entry["names"]}


def test_entry_lists_only_the_fields_that_changed(agency, list_history):
    record_change(ProjectFactory(agency=agency), status="suspended")

    [entry] = list_history()

    assert entry["changedFields"] == ["status"]
    assert (entry["before"]["status"], entry["after"]["status"]) == ("active", "suspended")


def test_entry_names_its_actor_entity_and_changed_references(agency, list_history):
    actor, first, second = (UserFactory(agency=agency, name=name) for name in "ABC")
    task = TaskFactory(agency=agency, title="Clear the drain", assignee=first)
    record_change(task, actor, assignee=second)

    [entry] = list_history()

    assert get_names(entry) == {
        task.id: "Clear the drain",
        actor.id: "A",
        first.id: "B",
        second.id: "C",
    }


def test_bill_entry_names_its_updates(agency, manager, list_history):
    contract = ContractFactory(project__agency=agency)
    update = create_approved_update(contract, 40)
    bill = BillFactory(contract=contract)
    create_client(manager).patch(f"/payments/{bill.id}", {"updateIds": [update.id]})

    [entry] = list_history()

    assert get_names(entry)[update.id] == update.package.name


def test_bill_entry_names_its_unchanged_contract(agency, list_history):
    contract = ContractFactory(project__agency=agency, number="W-19/2026")
    record_change(BillFactory(contract=contract), bill_no="7")

    [entry] = list_history()

    assert get_names(entry)[contract.id] == "W-19/2026"


def test_report_is_named_by_its_category_and_not_its_text(agency, list_history):
    report = record_change(ReportFactory(agency=agency))

    assert get_names(list_history()[0]) == {report.id: "pothole"}


def test_staff_of_another_agency_are_not_named(agency, list_history):
    actor = UserFactory(role="supervisor")
    record_change(ReportFactory(agency=agency), actor)

    assert actor.id not in get_names(list_history()[0])


@pytest.mark.parametrize("entity_type", sorted(MODELS_BY_ENTITY_TYPE))
def test_every_entity_type_has_a_name_query(supervisor, entity_type):
    assert list_names(entity_type, {"unknown"}, supervisor) == []


def test_history_is_filtered_by_project_and_entity_type(agency, list_history):
    package = record_change(PackageFactory(project__agency=agency))
    record_change(package.project)
    record_change(PackageFactory(project__agency=agency))

    entries = list_history(projectId=package.project_id, entityType="package")

    assert get_entity_ids(entries) == [package.id]


def test_date_filters_are_inclusive_local_days(agency, list_history):
    projects = ProjectFactory.create_batch(4, agency=agency)
    times = ["08-01 23:59", "08-02 00:00", "08-03 23:59", "08-04 00:00"]
    for project, time in zip(projects, times, strict=True):
        with time_machine.travel(f"2026-{time} +0600"):
            record_change(project)

    entries = list_history(fromDate="2026-08-02", toDate="2026-08-03")

    assert get_entity_ids(entries) == [projects[2].id, projects[1].id]


def test_extreme_dates_are_accepted(agency, list_history):
    record_change(ProjectFactory(agency=agency))

    assert len(list_history(fromDate="0001-01-01", toDate="9999-12-31")) == 1


def test_report_history_includes_entries_from_before_routing(agency, list_history):
    report = record_change(ReportFactory())
    record_change(report, agency=agency)

    assert len(list_history(entityId=report.id)) == 2


def test_record_of_another_agency_has_no_history(list_history):
    assert list_history(entityId=record_change(ProjectFactory()).id) == []


def test_project_of_another_agency_is_denied(supervisor):
    response = create_client(supervisor).get("/history", {"projectId": ProjectFactory().id})

    assert get_error(response) == (403, "access_denied")


@time_machine.travel("2026-08-01 09:00 +0600", tick=False)
def test_pages_cover_simultaneous_entries_once(agency, supervisor):
    project = ProjectFactory(agency=agency)
    for _ in range(25):
        record_change(project)
    client = create_client(supervisor)

    first_page = client.get("/history").json()
    second_page = client.get("/history", {"cursor": first_page["next"]}).json()

    assert len({entry["id"] for entry in first_page["results"] + second_page["results"]}) == 25
    assert second_page["next"] is None


def test_query_count_does_not_grow_with_the_entries(agency, supervisor):
    client = create_client(supervisor)
    record_change(ProjectFactory(agency=agency), supervisor)
    query_count = count_queries(client, "/history")
    for project in ProjectFactory.create_batch(3, agency=agency):
        record_change(project, supervisor)

    assert count_queries(client, "/history") == query_count
