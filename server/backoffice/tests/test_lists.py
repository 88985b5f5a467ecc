import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from backoffice.tests.pages import get_admin_url, list_records, log_in
from backoffice.tests.records import BUILDERS
from projects.models import Programme
from projects.tests.factories import ProgrammeFactory
from reports.models import PublicReport
from tests.queries import count_queries


@pytest.mark.parametrize("model", BUILDERS)
def test_list_makes_a_constant_number_of_queries(manager, model):
    browser, url = log_in(manager), get_admin_url(model, "changelist")
    BUILDERS[model](manager.agency)
    initial_count = count_queries(browser, url)

    BUILDERS[model](manager.agency)

    assert count_queries(browser, url) == initial_count


def test_list_counts_at_most_ten_thousand_rows(manager):
    browser = log_in(manager)

    with CaptureQueriesContext(connection) as queries:
        browser.get(get_admin_url(PublicReport, "changelist"))

    (count_sql,) = [query["sql"] for query in queries if "COUNT(" in query["sql"]]
    assert "LIMIT 10000" in count_sql


def test_archived_records_are_listed_only_on_request(manager):
    programme = ProgrammeFactory(agency=manager.agency, is_archived=True)

    assert list_records(manager, Programme) == []
    assert list_records(manager, Programme, archived="yes") == [programme]


@pytest.mark.parametrize(("name", "text"), [("Ward 19", "১৯"), ("ওয়ার্ড ১৯", "19")])
def test_search_ignores_the_digit_script(manager, name, text):
    programme = ProgrammeFactory(agency=manager.agency, name=name)
    ProgrammeFactory(agency=manager.agency, name="Ward 20")

    assert list_records(manager, Programme, q=text) == [programme]
