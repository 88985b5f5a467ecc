from datetime import UTC, datetime

import pytest

from assets.tests.factories import AssetFactory, ComponentFactory
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from history.models import HistoryEntry
from projects.tests.factories import PackageFactory
from reports.tests.factories import ReportFactory
from review.tests.requests import post_decision
from tests.clients import get_error
from tests.concurrency import run_overlapping


@pytest.fixture
def package(agency):
    """One of its project's two packages."""
    package = PackageFactory(project__agency=agency)
    PackageFactory(project=package.project)
    return package


def get_day(day):
    return datetime(2026, 12, day, tzinfo=UTC)


def get_progress(package):
    package.refresh_from_db()
    package.project.refresh_from_db()
    return package.progress_pct, package.project.progress_pct


def approve_update(reviewer, **values):
    update = FieldUpdateFactory(agency=reviewer.agency, **values)
    post_decision(reviewer, update, "approve")
    return update


def get_condition(record):
    record.refresh_from_db()
    return record.condition


def test_project_progress_is_the_mean_with_0_for_a_package_without_updates(supervisor, package):
    approve_update(supervisor, package=package, progress_pct=55)

    assert get_progress(package) == (55, 27.5)


def test_last_captured_update_counts_and_not_the_last_approved(supervisor, package):
    approve_update(supervisor, package=package, progress_pct=40, captured_at=get_day(2))
    approve_update(supervisor, package=package, progress_pct=60, captured_at=get_day(1))

    assert get_progress(package) == (40, 20)


def test_capture_time_after_receipt_counts_as_the_receipt_time(supervisor, package):
    approve_update(
        supervisor, package=package, progress_pct=90, captured_at=get_day(30), synced_at=get_day(1)
    )
    approve_update(supervisor, package=package, progress_pct=40, captured_at=get_day(2))

    assert get_progress(package) == (40, 20)


def test_returned_update_does_not_count(supervisor, package):
    post_decision(supervisor, FieldUpdateFactory(package=package), "return", comment="Wrong site")

    assert get_progress(package) == (0, 0)


def test_update_without_a_package_does_not_count(supervisor, package):
    approve_update(supervisor, project=package.project, progress_pct=80)

    assert get_progress(package) == (0, 0)


def test_reopening_restores_the_earlier_progress(manager, package):
    approve_update(manager, package=package, progress_pct=40, captured_at=get_day(1))
    update = approve_update(manager, package=package, progress_pct=60, captured_at=get_day(2))

    post_decision(manager, update, "reopen", reason="Wrong site")

    assert get_progress(package) == (40, 20)


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_in_one_project_both_count(supervisor, package):
    first_update, second_update = (
        FieldUpdateFactory(package=project_package, progress_pct=60)
        for project_package in package.project.packages.all()
    )

    run_overlapping(
        lambda: post_decision(supervisor, first_update, "approve"),
        lambda: post_decision(supervisor, second_update, "approve"),
    )

    assert get_progress(package) == (60, 60)


def test_approval_applies_the_asset_condition(supervisor, agency):
    asset = AssetFactory(agency=agency)

    approve_update(supervisor, asset=asset, condition="broken")

    assert get_condition(asset) == "broken"


def test_approval_stores_when_the_asset_was_checked(supervisor, agency):
    asset = AssetFactory(agency=agency)

    approve_update(supervisor, asset=asset, condition="broken", captured_at=get_day(4))

    asset.refresh_from_db()
    assert asset.checked_at == get_day(4)


def test_component_condition_leaves_the_asset_unchanged(supervisor, agency):
    component = ComponentFactory(asset__agency=agency)

    approve_update(
        supervisor,
        asset=component.asset,
        component=component,
        condition="poor",
        captured_at=get_day(4),
    )

    assert (get_condition(component), get_condition(component.asset)) == ("poor", "good")
    assert component.checked_at == get_day(4)


def test_older_condition_does_not_replace_a_newer_one(supervisor, agency):
    asset = AssetFactory(agency=agency)
    approve_update(supervisor, asset=asset, condition="fair", captured_at=get_day(2))

    approve_update(supervisor, asset=asset, condition="broken", captured_at=get_day(1))

    assert get_condition(asset) == "fair"


def test_reopening_restores_the_earlier_approved_condition(manager, agency):
    asset = AssetFactory(agency=agency)
    approve_update(manager, asset=asset, condition="fair", captured_at=get_day(1))
    update = approve_update(manager, asset=asset, condition="broken", captured_at=get_day(2))

    post_decision(manager, update, "reopen", reason="Wrong pump")

    assert get_condition(asset) == "fair"


def create_report_update(agency, report_status):
    task = TaskFactory(agency=agency, report=ReportFactory(agency=agency, status=report_status))
    return FieldUpdateFactory(agency=agency, task=task)


def test_approval_alone_leaves_the_report_open(supervisor, agency):
    response = post_decision(supervisor, create_report_update(agency, "in_progress"), "approve")

    assert response.json()["reportStatus"] == "in_progress"


def test_approval_can_fix_the_report_with_its_photo(client, supervisor, agency):
    update = create_report_update(agency, "in_progress")

    post_decision(supervisor, update, "approve", marksReportFixed=True)

    report = client.get(f"/reports/{update.task.report_id}").json()
    assert report["status"] == "fixed"
    assert client.get(report["completionPhotoUrl"]).status_code == 200


def test_update_stays_pending_when_its_report_cannot_be_fixed(supervisor, agency):
    update = create_report_update(agency, "rejected")

    response = post_decision(supervisor, update, "approve", marksReportFixed=True)

    update.refresh_from_db()
    assert (get_error(response), update.review_status) == ((409, "report_closed"), "pending")


def test_update_without_a_report_cannot_fix_one(supervisor, agency):
    update = FieldUpdateFactory(agency=agency)

    response = post_decision(supervisor, update, "approve", marksReportFixed=True)

    assert get_error(response) == (400, "invalid_input")


def test_approval_records_the_progress_of_package_and_project_in_history(supervisor, package):
    approve_update(supervisor, package=package, progress_pct=55)

    entries = HistoryEntry.objects.filter(action="progress_changed", project_id=package.project_id)
    assert set(entries.values_list("entity_type", "after__progressPct")) == {
        ("package", 55),
        ("project", 27.5),
    }
