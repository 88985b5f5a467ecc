from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import AgencyFactory
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client


@pytest.fixture
def get_overview(supervisor):
    return lambda: create_client(supervisor).get("/overview").json()


def create_fixed_report(agency, *, days_to_fix, days_since_fix=0):
    closed_at = timezone.now() - timedelta(days=days_since_fix)
    created_at = closed_at - timedelta(days=days_to_fix)
    ReportFactory(agency=agency, status="fixed", created_at=created_at, closed_at=closed_at)


def test_open_reports_are_counted_by_status(agency, get_overview):
    for status in ["submitted", "submitted", "in_progress", "rejected"]:
        ReportFactory(agency=agency, status=status)
    ReportFactory(agency=AgencyFactory())

    assert get_overview()["openReports"] == [
        {"status": "submitted", "count": 2},
        {"status": "acknowledged", "count": 0},
        {"status": "assigned", "count": 0},
        {"status": "in_progress", "count": 1},
    ]


def test_median_is_of_the_reports_fixed_in_the_last_90_days(agency, get_overview):
    for days_to_fix in [1, 2, 5, 200]:
        create_fixed_report(agency, days_to_fix=days_to_fix)
    create_fixed_report(agency, days_to_fix=50, days_since_fix=91)

    overview = get_overview()

    assert (overview["medianDaysToFix"], overview["fixSampleCount"]) == (3.5, 4)


def test_median_is_null_without_a_fixed_report(get_overview):
    assert get_overview()["medianDaysToFix"] is None


def test_pending_reviews_are_counted(agency, get_overview):
    FieldUpdateFactory(agency=agency)
    FieldUpdateFactory(agency=agency, review_status="approved")
    FieldUpdateFactory()

    assert get_overview()["pendingReviewCount"] == 1


def test_only_open_and_returned_tasks_past_their_due_date_are_overdue(agency, get_overview):
    today = timezone.localdate()
    for status in ["open", "returned", "submitted", "approved", "cancelled"]:
        TaskFactory(agency=agency, status=status, due_date=today - timedelta(days=1))
    TaskFactory(agency=agency, due_date=today)

    assert get_overview()["overdueTaskCount"] == 2
