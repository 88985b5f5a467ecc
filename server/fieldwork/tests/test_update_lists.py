from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.tests.factories import UserFactory
from assets.tests.factories import AssetFactory
from fieldwork.tests.factories import FieldUpdateFactory
from projects.tests.factories import ContractFactory, PackageFactory
from tests.clients import create_client, get_result_ids


def subtract_days(day_count):
    return timezone.now() - timedelta(days=day_count)


@pytest.fixture
def contract_package(site):
    return PackageFactory(project=site.project, contract=ContractFactory(project=site.project))


@pytest.mark.parametrize(
    "name", ["taskId", "assetId", "siteId", "projectId", "packageId", "contractId", "reviewStatus"]
)
def test_updates_are_filtered(supervisor_client, task, contract_package, name):
    asset = AssetFactory(agency=task.agency)
    FieldUpdateFactory(agency=task.agency)
    FieldUpdateFactory(
        id="match",
        package=contract_package,
        task=task,
        asset=asset,
        site=task.site,
        review_status="approved",
    )
    values = {
        "taskId": task.id,
        "assetId": asset.id,
        "siteId": task.site_id,
        "projectId": task.project_id,
        "packageId": contract_package.id,
        "contractId": contract_package.contract_id,
        "reviewStatus": "approved",
    }

    assert get_result_ids(supervisor_client.get("/updates", {name: values[name]})) == ["match"]


def test_updates_are_paged_from_the_last_captured(supervisor_client, package, field_user):
    for age_days in range(21):
        FieldUpdateFactory(
            id=f"age-{age_days}",
            package=package,
            submitter=field_user,
            captured_at=subtract_days(age_days),
        )

    cursor = supervisor_client.get("/updates").json()["next"]

    assert get_result_ids(supervisor_client.get("/updates", {"cursor": cursor})) == ["age-20"]


def test_contractor_lists_only_updates_of_their_contracts(package, contract_package):
    contractor = UserFactory(agency=package.agency, is_contractor=True)
    contractor.contracts.add(contract_package.contract)
    FieldUpdateFactory(id="listed", package=contract_package)
    FieldUpdateFactory(package=package)

    assert get_result_ids(create_client(contractor).get("/updates")) == ["listed"]


def test_detail_carries_the_approved_update_captured_just_before(supervisor_client, package):
    for age_days, review_status in (
        (5, "approved"),
        (4, "approved"),
        (3, "returned"),
        (1, "approved"),
    ):
        FieldUpdateFactory(
            id=f"age-{age_days}",
            package=package,
            captured_at=subtract_days(age_days),
            review_status=review_status,
        )
    update = FieldUpdateFactory(package=package, captured_at=subtract_days(2))

    detail = supervisor_client.get(f"/updates/{update.id}").json()

    assert detail["previousApprovedUpdate"]["id"] == "age-4"
