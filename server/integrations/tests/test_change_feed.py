from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event

import pytest
from django.db import connections, transaction

from accounts.tests.factories import AgencyFactory
from billing.tests.factories import BillFactory
from fieldwork.tests.factories import FieldUpdateFactory
from history.models import HistoryEntry
from history.services import save_with_history
from integrations.tests.api_keys import create_key_client, issue_secret
from projects.tests.factories import PackageFactory, ProjectFactory
from reports.tests.factories import post_report
from tests.clients import create_client, get_error
from tests.concurrency import run_overlapping
from tests.queries import count_queries

PATH = "/integration/changes"
TIMEOUT_SECONDS = 30


@pytest.fixture
def consumer(agency):
    return create_key_client(issue_secret(agency))


@pytest.fixture
def project(agency):
    return ProjectFactory(agency=agency, external_ref="ERP-17")


def rename_project(project, name):
    project.name = name
    save_with_history(project, actor=None)


def read_page(consumer, **query):
    return consumer.get(PATH, query).json()


def list_names(page):
    return [change["after"]["name"] for change in page["results"]]


@contextmanager
def hold_transaction(*, on_enter, on_exit=lambda: None):
    """Run both functions in one transaction on another connection, which spans the block."""
    has_started, should_commit = Event(), Event()

    def run_transaction():
        try:
            with transaction.atomic():
                on_enter()
                has_started.set()
                should_commit.wait(TIMEOUT_SECONDS)
                on_exit()
        finally:
            connections.close_all()

    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(run_transaction)
        has_started.wait(TIMEOUT_SECONDS)
        try:
            yield
        finally:
            should_commit.set()
        future.result()


def test_change_has_both_values_and_the_external_reference(consumer, project):
    project.status = "completed"
    save_with_history(project, actor=None)

    [change] = read_page(consumer)["results"]

    assert (change["entityType"], change["entityId"]) == ("project", project.id)
    assert (change["before"]["status"], change["after"]["status"]) == ("active", "completed")
    assert change["externalRef"] == "ERP-17"


def test_approval_delivers_the_progress_of_update_package_and_project(
    consumer, project, supervisor
):
    update = FieldUpdateFactory(package=PackageFactory(project=project), progress_pct=40)

    create_client(supervisor).post(f"/updates/{update.id}/approve")

    assert [
        (change["entityType"], change["after"]["progressPct"], change["externalRef"])
        for change in read_page(consumer)["results"]
    ] == [("field_update", 40, "ERP-17"), ("package", 40, "ERP-17"), ("project", 40, "ERP-17")]


def test_bill_change_has_the_external_reference_of_its_project(consumer, project):
    save_with_history(BillFactory(contract__project=project), actor=None, action="verified")

    [change] = read_page(consumer)["results"]

    assert (change["entityType"], change["externalRef"]) == ("payment_record", "ERP-17")


def test_report_change_has_no_reporter_or_description(consumer, citizen):
    post_report(create_client(citizen), description="Pothole outside my house")

    response = consumer.get(PATH)

    assert [change["entityType"] for change in response.json()["results"]] == ["public_report"]
    assert citizen.id not in response.text
    assert "my house" not in response.text


def test_feed_leaves_out_accounts(consumer, manager):
    save_with_history(manager, actor=None, action="updated")

    assert read_page(consumer)["results"] == []


def test_feed_leaves_out_another_agency(consumer):
    rename_project(ProjectFactory(), "Secret")

    assert read_page(consumer)["results"] == []


def test_cursor_continues_after_the_page(consumer, project):
    for name in "ABC":
        rename_project(project, name)

    first_page = read_page(consumer, limit=2)
    second_page = read_page(consumer, limit=2, cursor=first_page["next"])

    assert (list_names(first_page), first_page["hasMore"]) == (["A", "B"], True)
    assert (list_names(second_page), second_page["hasMore"]) == (["C"], False)


def test_empty_page_returns_a_cursor_that_resumes(consumer, project):
    rename_project(project, "A")
    empty_page = read_page(consumer, cursor=read_page(consumer)["next"])
    rename_project(project, "B")

    assert list_names(read_page(consumer, cursor=empty_page["next"])) == ["B"]


def test_empty_feed_returns_a_cursor_that_resumes(consumer, project):
    cursor = read_page(consumer)["next"]
    rename_project(project, "A")

    assert list_names(read_page(consumer, cursor=cursor)) == ["A"]


def test_page_can_be_read_again(consumer, project):
    rename_project(project, "A")

    assert read_page(consumer) == read_page(consumer)


def test_cursor_of_another_agency_is_refused(consumer, project):
    rename_project(project, "A")
    cursor = read_page(consumer)["next"]

    response = create_key_client(issue_secret(AgencyFactory())).get(PATH, {"cursor": cursor})

    assert get_error(response) == (409, "unknown_cursor")


def test_cursor_that_a_restored_database_never_issued_is_refused(consumer):
    assert get_error(consumer.get(PATH, {"cursor": "900.4000"})) == (409, "unknown_cursor")


@pytest.mark.parametrize("query", [{"cursor": "abc"}, {"cursor": "9" * 30 + ".1"}, {"limit": 1001}])
def test_malformed_query_is_refused(consumer, query):
    assert get_error(consumer.get(PATH, query)) == (400, "invalid_input")


def test_query_count_is_constant(consumer, agency, project):
    rename_project(project, "A")
    read_page(consumer)
    query_count = count_queries(consumer, PATH)
    for other_project in ProjectFactory.create_batch(3, agency=agency):
        rename_project(other_project, "B")

    assert count_queries(consumer, PATH) == query_count


@pytest.mark.django_db(transaction=True)
def test_change_that_commits_late_is_delivered_after_the_cursor(consumer, agency, project):
    other_project = ProjectFactory(agency=agency)

    with hold_transaction(on_enter=lambda: rename_project(project, "Written first")):
        rename_project(other_project, "Committed first")
        first_page = read_page(consumer)
    second_page = read_page(consumer, cursor=first_page["next"])

    assert list_names(first_page) == ["Committed first"]
    assert list_names(second_page) == ["Written first"]


@pytest.mark.django_db(transaction=True)
def test_changes_to_one_record_arrive_in_commit_order(consumer, agency, project):
    with hold_transaction(
        on_enter=lambda: ProjectFactory(agency=agency),
        on_exit=lambda: rename_project(project, "Second"),
    ):
        rename_project(project, "First")

    assert list_names(read_page(consumer)) == ["First", "Second"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_consumers_read_one_order(consumer, agency, project):
    other_consumer = create_key_client(issue_secret(agency))
    rename_project(project, "Committed first")

    def read_after_late_commit():
        HistoryEntry.objects.create(
            id=0, agency_id=agency.id, entity_type="project", after={"name": "Written first"}
        )
        return read_page(other_consumer)

    page = run_overlapping(lambda: read_page(consumer), read_after_late_commit)

    assert list_names(page) == ["Committed first", "Written first"]
