"""A merge locks a report and its duplicates in id order. No other write may deadlock with it."""

import pytest

from accounts.callers import Caller
from accounts.models import User
from fieldwork.tests.factories import FieldUpdateFactory, TaskFactory
from profiles.services import attach_device, delete_account
from reports.follows import follow_report
from reports.locks import lock_report
from reports.models import PublicReport
from reports.tests.factories import ReportFactory
from review.services import approve_update_and_fix_report
from tests.concurrency import run_overlapping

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
