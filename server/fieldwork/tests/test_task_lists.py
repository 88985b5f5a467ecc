from datetime import UTC, date, datetime, timedelta

import pytest
import time_machine
from django.utils import timezone

from accounts.tests.factories import UserFactory
from assets.tests.factories import AssetFactory
from fieldwork.tests.factories import (
    FieldUpdateFactory,
    SurveyResponseFactory,
    SurveyTemplateFactory,
    TaskFactory,
)
from projects.tests.factories import ContractFactory, PackageFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client, get_result_ids
from tests.queries import count_queries


@pytest.fixture
def add_task(field_user):
    return lambda **values: TaskFactory(agency=field_user.agency, assignee=field_user, **values)


def test_tasks_are_ordered_by_status_with_returned_first(field_client, add_task):
    for status in ("cancelled", "open", "approved", "returned", "submitted"):
        add_task(id=status, status=status)

    task_ids = get_result_ids(field_client.get("/tasks"))

    assert task_ids == ["returned", "open", "submitted", "approved", "cancelled"]


def test_open_tasks_are_ordered_by_due_date(field_client, add_task):
    add_task(id="later", due_date=date(2027, 2, 2))
    add_task(id="sooner", due_date=date(2027, 2, 1))

    assert get_result_ids(field_client.get("/tasks")) == ["sooner", "later"]


def test_field_staff_list_only_their_own_tasks(field_client, add_task, agency):
    add_task(id="own")
    TaskFactory(agency=agency)

    assert get_result_ids(field_client.get("/tasks")) == ["own"]


def test_supervisors_filter_tasks_by_assignee(supervisor_client, add_task, field_user):
    add_task(id="assigned")
    TaskFactory(agency=field_user.agency)

    response = supervisor_client.get("/tasks", {"assigneeId": field_user.id})

    assert get_result_ids(response) == ["assigned"]


def test_overdue_tasks_need_work_and_were_due_before_today_in_dhaka(supervisor, add_task):
    add_task(id="overdue", due_date=date(2027, 1, 10))
    add_task(due_date=date(2027, 1, 11))
    add_task(due_date=date(2027, 1, 10), status="submitted")

    with time_machine.travel(datetime(2027, 1, 10, 19, tzinfo=UTC)):
        response = create_client(supervisor).get("/tasks", {"isOverdue": "true"})

    assert get_result_ids(response) == ["overdue"]


def test_task_counts_cover_active_statuses_and_overdue(supervisor_client, add_task):
    add_task(status="returned", due_date=date(2020, 1, 1))
    add_task(status="open", due_date=date(2999, 1, 1))
    add_task(status="approved")

    counts = supervisor_client.get("/task-counts").json()

    assert counts == {"returned": 1, "open": 1, "submitted": 0, "overdue": 1}


def test_offline_tasks_leave_out_long_closed_tasks(field_client, add_task):
    add_task(id="open")
    add_task(id="recent", status="approved", closed_at=timezone.now() - timedelta(days=6))
    add_task(status="approved", closed_at=timezone.now() - timedelta(days=8))

    assert get_result_ids(field_client.get("/offline/tasks")) == ["open", "recent"]


def test_offline_tasks_of_a_supervisor_are_only_their_own(supervisor_client, add_task):
    add_task()

    assert get_result_ids(supervisor_client.get("/offline/tasks")) == []


def test_task_detail_carries_the_latest_template_version(field_client, add_task, agency):
    first_version = SurveyTemplateFactory(agency=agency)
    SurveyTemplateFactory(agency=agency, series_id=first_version.series_id, version=2)
    task = add_task(survey_template=first_version)

    assert field_client.get(f"/tasks/{task.id}").json()["surveyTemplate"]["version"] == 2


def test_task_detail_hides_the_updates_of_others_from_a_contractor(agency):
    contractor = UserFactory(agency=agency, is_contractor=True)
    task = TaskFactory(agency=agency, assignee=contractor)
    FieldUpdateFactory(agency=agency, task=task)

    assert create_client(contractor).get(f"/tasks/{task.id}").json()["updates"] == []


@pytest.mark.parametrize("path", ["/tasks", "/offline/tasks", "/updates", "/survey-responses"])
def test_list_makes_a_constant_number_of_queries(field_client, add_task, site, package, path):
    def add_task_with_submissions():
        scope = {"site": site, "project": site.project, "asset": AssetFactory(agency=site.agency)}
        task = add_task(
            package=package,
            report=ReportFactory(agency=site.agency),
            survey_template=SurveyTemplateFactory(agency=site.agency),
            **scope,
        )
        FieldUpdateFactory(task=task, package=package, **scope)
        SurveyResponseFactory(task=task, agency=site.agency, **scope)

    add_task_with_submissions()
    query_count = count_queries(field_client, path)
    add_task_with_submissions()

    assert count_queries(field_client, path) == query_count


def test_contractor_lists_no_task_of_a_contract_that_they_lost(agency):
    contractor = UserFactory(agency=agency, is_contractor=True)
    listed_contract = ContractFactory(project__agency=agency)
    listed_contract.contractor_users.add(contractor)
    project = listed_contract.project
    listed_task, _ = (
        TaskFactory(
            agency=agency,
            assignee=contractor,
            project=project,
            package=PackageFactory(project=project, contract=contract),
        )
        for contract in (listed_contract, ContractFactory(project=project))
    )

    assert get_result_ids(create_client(contractor).get("/tasks")) == [listed_task.id]


def test_offline_task_carries_what_a_submission_needs(field_client, add_task, site, package):
    add_task(
        site=site,
        package=package,
        report=ReportFactory(id="report-1"),
        survey_template=SurveyTemplateFactory(agency=site.agency),
    )

    [task] = field_client.get("/offline/tasks").json()["results"]

    assert task["target"] == {
        "kind": "site",
        "name": "Banani primary school",
        "lat": 23.7925,
        "lng": 90.4078,
        "radiusM": 200,
    }
    assert (task["packageId"], task["report"]["id"]) == (package.id, "report-1")
    assert [field["key"] for field in task["surveyTemplate"]["fields"]] == ["remarks"]


def test_task_shows_nothing_of_a_hidden_report(field_client, add_task):
    task = add_task(report=ReportFactory(is_hidden=True))

    report = field_client.get(f"/tasks/{task.id}").json()["report"]

    assert (report["description"], report["thumbnailUrl"]) == ("", None)
