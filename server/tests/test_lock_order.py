"""A merge locks a report and its duplicates in id order. No other write may deadlock with it."""

import pytest

from accounts.callers import Caller
from accounts.models import User
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from profiles.services import attach_device, delete_account
from reports.follows import follow_report
from reports.locks import lock_report
from reports.models import Follow, PublicReport
from reports.tests.factories import ReportFactory
from review.services import approve_update_and_fix_report
from tests.concurrency import run_overlapping
from triage.services import StatusChange, change_report_statuses

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def original(agency):
    return ReportFactory(id="report2", agency=agency, status="in_progress")


def create_duplicate(original, **overrides):
    return ReportFactory(id="report1", status="duplicate", duplicate_of=original, **overrides)


def run_during_merge(write):
    run_overlapping(
        lambda: lock_report("report1"), write, before_commit=lambda: lock_report("report2")
    )


def merge_reports(report, target):
    change = StatusChange(status="duplicate", duplicate_of=target.id)
    change_report_statuses([report.id], change, agency_id=report.agency_id, actor=None)


def test_approval_that_fixes_a_report_completes_during_a_merge(original, supervisor, agency):
    create_duplicate(original)
    update = FieldUpdateFactory(agency=agency, task=TaskFactory(agency=agency, report=original))

    run_during_merge(lambda: approve_update_and_fix_report(update.id, reviewer=supervisor))

    assert PublicReport.objects.get(pk=original.id).status == "fixed"


def test_device_attachment_completes_during_a_merge(original, citizen):
    device = Caller(device_hash="a" * 64)
    duplicate = create_duplicate(original, device_hash=device.device_hash)
    follow_report(caller=device, report_id=original.id)

    run_during_merge(lambda: attach_device(citizen=citizen, device=device))

    assert PublicReport.objects.get(pk=duplicate.id).reporter == citizen


def test_account_deletion_completes_during_a_merge(original, citizen):
    create_duplicate(original, reporter=citizen)
    follow_report(caller=Caller(user=citizen), report_id=original.id)

    run_during_merge(lambda: delete_account(citizen=citizen))

    assert not User.objects.filter(role="citizen").exists()


def test_follow_of_a_duplicate_completes_during_a_merge(agency):
    target = ReportFactory(id="report1", agency=agency)
    duplicate = ReportFactory(id="report2", status="duplicate", duplicate_of=target)

    run_during_merge(
        lambda: follow_report(caller=Caller(device_hash="a" * 64), report_id=duplicate.id)
    )

    assert Follow.objects.get().report == target


def test_merge_of_a_report_that_has_just_gained_a_duplicate_does_not_deadlock(agency):
    first, second, third = (ReportFactory(id=f"report{index}", agency=agency) for index in "123")

    run_overlapping(
        lambda: merge_reports(first, second),
        lambda: merge_reports(second, third),
        next_write=lambda: lock_report(first.id),
        before_commit=lambda: lock_report(second.id),
    )

    assert set(third.duplicates.all()) == {first, second}


def test_account_deletion_recounts_the_target_of_a_concurrent_merge(agency, citizen):
    report, target = ReportFactory.create_batch(2, agency=agency)
    follow_report(caller=Caller(user=citizen), report_id=report.id)

    run_overlapping(lambda: merge_reports(report, target), lambda: delete_account(citizen=citizen))

    assert PublicReport.objects.get(pk=target.id).follower_count == 0


def test_device_attachment_recounts_the_target_of_a_concurrent_merge(agency, citizen):
    report, target = ReportFactory.create_batch(2, agency=agency)
    device = Caller(device_hash="a" * 64)
    follow_report(caller=device, report_id=report.id)
    follow_report(caller=Caller(user=citizen), report_id=target.id)

    run_overlapping(
        lambda: merge_reports(report, target),
        lambda: attach_device(citizen=citizen, device=device),
    )

    assert PublicReport.objects.get(pk=target.id).follower_count == 1


def test_follow_during_a_merge_goes_to_the_target(agency):
    report, target = ReportFactory.create_batch(2, agency=agency)

    run_overlapping(
        lambda: merge_reports(report, target),
        lambda: follow_report(caller=Caller(device_hash="a" * 64), report_id=report.id),
    )

    assert Follow.objects.get().report == target
