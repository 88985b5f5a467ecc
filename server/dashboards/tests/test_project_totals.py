from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from accounts.tests.factories import UserFactory
from billing.tests.factories import BillFactory, create_package
from fieldwork.models import FieldUpdate
from fieldwork.tests.factories import FieldUpdateFactory
from history.models import HistoryEntry
from projects.tests.factories import ContractFactory
from review.services import approve_submission
from tests.clients import create_client
from tests.queries import count_read_rows


@pytest.fixture
def contract(agency):
    return ContractFactory(project__agency=agency)


def get_totals(user, contract):
    return create_client(user).get(f"/projects/{contract.project_id}/totals").json()


def approve_update(package, progress_pct, reviewer, time):
    with time_machine.travel(f"{time} +0600", tick=False):
        update = FieldUpdateFactory(package=package, progress_pct=progress_pct)
        approve_submission(FieldUpdate, update.id, reviewer=reviewer)


def test_progress_has_the_last_value_of_each_local_day(supervisor, contract):
    package = create_package(contract)
    approve_update(package, 10, supervisor, "2026-08-01 09:00")
    approve_update(package, 20, supervisor, "2026-08-01 23:00")
    approve_update(package, 45, supervisor, "2026-08-02 01:00")

    assert get_totals(supervisor, contract)["progress"] == [
        {"date": "2026-08-01", "progressPct": 20},
        {"date": "2026-08-02", "progressPct": 45},
    ]


def create_progress_entries(project, *, count, interval):
    first_time = datetime(2025, 1, 1, tzinfo=UTC)
    HistoryEntry.objects.bulk_create(
        HistoryEntry(
            entity_type="project",
            entity_id=project.id,
            after={"progressPct": 50},
            at=first_time + index * interval,
        )
        for index in range(count)
    )


def test_progress_has_the_last_366_days_with_a_change(supervisor, contract):
    create_progress_entries(contract.project, count=367, interval=timedelta(days=1))

    points = get_totals(supervisor, contract)["progress"]

    assert (len(points), points[0]["date"]) == (366, "2025-01-02")


def test_progress_does_not_read_every_entry_of_a_day(supervisor_client, contract):
    create_progress_entries(contract.project, count=1000, interval=timedelta(minutes=3))

    path = f"/projects/{contract.project_id}/totals"

    assert count_read_rows(supervisor_client, path, HistoryEntry) < 10


def test_package_has_its_approval_time_and_pending_count(supervisor, contract):
    package = create_package(contract)
    approve_update(package, 10, supervisor, "2026-08-01 09:00")
    FieldUpdateFactory.create_batch(2, package=package)

    assert get_totals(supervisor, contract)["packages"] == [
        {"id": package.id, "approvedAt": "2026-08-01T09:00:00+06:00", "pendingCount": 2}
    ]


def test_amounts_add_up_the_projects_contracts(supervisor, contract):
    BillFactory(contract=contract, status="paid", amount=300)
    BillFactory(contract=contract, status="draft", amount=1)
    BillFactory(contract__project=contract.project, status="verified", amount=20)

    assert get_totals(supervisor, contract)["amounts"] == {
        "contractValue": "2000000.00",
        "verifiedAmount": "20.00",
        "paidAmount": "300.00",
    }


def test_field_staff_get_no_amounts(field_user, contract):
    assert get_totals(field_user, contract)["amounts"] is None


def test_contractor_gets_the_amounts_of_listed_contracts_only(agency, contract):
    BillFactory(contract__project=contract.project, status="paid")
    contractor = UserFactory(agency=agency, is_contractor=True)
    contractor.contracts.add(contract)

    assert get_totals(contractor, contract)["amounts"] == {
        "contractValue": "1000000.00",
        "verifiedAmount": "0.00",
        "paidAmount": "0.00",
    }
