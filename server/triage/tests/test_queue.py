from datetime import UTC, datetime

import pytest

from accounts.tests.factories import AgencyFactory
from reports.models import PublicReport
from reports.tests.factories import ReportFactory
from tests.clients import get_error, get_result_ids
from tests.queries import count_queries


@pytest.fixture
def mixed_reports(agency):
    """Created in this order."""
    ReportFactory(id="new", agency=agency)
    ReportFactory(id="unrouted", agency=None, category="footpath")
    ReportFactory(id="assigned", agency=agency, status="assigned", previous_report_id="new")
    ReportFactory(id="fixed-flagged", agency=agency, status="fixed", flag_count=1)
    ReportFactory(id="other-agency", agency=AgencyFactory(), flag_count=1)


def create_reports(count, **values):
    reports = ReportFactory.build_batch(count, photo_ids=["photo"], **values)
    return PublicReport.objects.bulk_create(reports)


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ("", ["assigned", "unrouted", "new"]),
        ("order=oldest", ["new", "unrouted", "assigned"]),
        ("status=submitted", ["unrouted", "new"]),
        ("status=fixed&status=fixed", ["fixed-flagged"]),
        ("category=footpath", ["unrouted"]),
        ("routing=unrouted", ["unrouted"]),
        ("routing=own", ["assigned", "new"]),
        ("isFlagged=true", ["fixed-flagged"]),
    ],
)
@pytest.mark.usefixtures("mixed_reports")
def test_queue_applies_its_filters(supervisor_client, query, expected_ids):
    assert get_result_ids(supervisor_client.get(f"/triage/reports?{query}")) == expected_ids


@pytest.mark.usefixtures("mixed_reports")
def test_queue_shows_the_link_to_a_previous_report(supervisor_client):
    row = supervisor_client.get("/triage/reports?status=assigned").json()["results"][0]

    assert row["previousReportId"] == "new"


@pytest.mark.usefixtures("mixed_reports")
def test_counts_cover_the_agency_and_unrouted_reports(supervisor_client):
    assert supervisor_client.get("/triage/counts").json() == {
        "open": 3,
        "submitted": 2,
        "acknowledged": 0,
        "assigned": 1,
        "inProgress": 0,
        "unrouted": 1,
        "flagged": 1,
    }


def test_counts_stop_at_1000(supervisor_client, agency):
    create_reports(1001, agency=agency)

    assert supervisor_client.get("/triage/counts").json()["submitted"] == 1000


@pytest.mark.parametrize("order", ["newest", "oldest"])
def test_pages_list_reports_of_one_instant_exactly_once(supervisor_client, agency, order):
    created_at = datetime(2027, 1, 1, tzinfo=UTC)
    reports = create_reports(15, agency=agency, created_at=created_at)
    reports += create_reports(15, agency=None, created_at=created_at)

    first_page = supervisor_client.get("/triage/reports", {"order": order})
    last_page = supervisor_client.get(
        "/triage/reports", {"order": order, "cursor": first_page.json()["next"]}
    )

    listed_ids = get_result_ids(first_page) + get_result_ids(last_page)
    assert sorted(listed_ids) == sorted(report.id for report in reports)
    assert last_page.json()["next"] is None


@pytest.mark.parametrize("cursor", ["abc", "20271399000000000000.abc"])
def test_invalid_cursor_is_refused(supervisor_client, cursor):
    response = supervisor_client.get("/triage/reports", {"cursor": cursor})

    assert get_error(response) == (400, "invalid_input")


def test_query_count_does_not_grow_with_the_page(supervisor_client, agency, report):
    single_row_count = count_queries(supervisor_client, "/triage/reports")
    create_reports(10, agency=agency)

    assert count_queries(supervisor_client, "/triage/reports") == single_row_count
