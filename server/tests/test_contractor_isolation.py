"""A contractor that shares a project, a site and an asset with another contract."""

import pytest

from accounts.tests.factories import UserFactory
from assets.tests.factories import AssetFactory
from billing.tests.factories import BillFactory, create_approved_update
from dashboards.tests.map_requests import CITY_BBOX
from fieldwork.tests.factories import TaskFactory
from projects.tests.factories import ContractFactory, ProjectFactory, SiteFactory
from tests.clients import create_client


def create_work(site, asset, **task_fields):
    """A contract with a package, a task, an approved update and a bill. Returns their ids."""
    contract = ContractFactory(project=site.project)
    update = create_approved_update(contract, 40, site=site, asset=asset)
    update.task = TaskFactory(
        agency=site.agency, project=site.project, site=site, package=update.package, **task_fields
    )
    update.save()
    return {
        "contract": contract.id,
        "package": update.package_id,
        "task": update.task_id,
        "update": update.id,
        "photo": update.photo_id,
        "bill": BillFactory(contract=contract, updates=[update]).id,
    }


@pytest.fixture
def scenario(agency):
    contractor = UserFactory(agency=agency, is_contractor=True)
    site = SiteFactory(project__agency=agency)
    asset = AssetFactory(agency=agency, site=site)
    other_site = SiteFactory(project=ProjectFactory(agency=agency))
    other_ids = create_work(site, asset) | {"site": other_site.id, "project": other_site.project_id}
    own_ids = create_work(site, asset, assignee=contractor)
    contractor.contracts.add(own_ids["contract"])
    own_ids |= {"site": site.id, "project": site.project_id, "asset": asset.id}
    return create_client(contractor), own_ids, other_ids


@pytest.mark.parametrize(
    ("path", "expected_record"),
    [
        ("/projects", "project"),
        ("/projects/{project}", "package"),
        ("/projects/{project}/totals", "package"),
        ("/contracts?projectId={project}", "contract"),
        ("/payments?projectId={project}", "bill"),
        ("/payments/{bill}", "photo"),
        ("/tasks?projectId={project}", "task"),
        ("/tasks/{task}", "update"),
        ("/offline/tasks", "task"),
        ("/updates?siteId={site}", "photo"),
        ("/updates?assetId={asset}", "update"),
        ("/updates/{update}", "photo"),
        (f"/map/pins?bbox={CITY_BBOX}", "site"),
    ],
)
def test_response_has_only_the_listed_contracts_records(scenario, path, expected_record):
    client, own_ids, other_ids = scenario

    content = client.get(path.format(**own_ids)).content.decode()

    assert own_ids[expected_record] in content
    assert [name for name, record_id in other_ids.items() if record_id in content] == []


@pytest.mark.parametrize(
    "path",
    [
        "/projects/{project}",
        "/contracts/{contract}",
        "/payments/{bill}",
        "/payments/{bill}/evidence-link",
        "/tasks/{task}",
        "/updates/{update}",
    ],
)
def test_record_of_an_unlisted_contract_is_denied(scenario, path):
    client, _, other_ids = scenario

    assert client.get(path.format(**other_ids)).status_code == 403


def test_photo_of_an_unlisted_contract_is_not_served(scenario):
    client, _, other_ids = scenario

    assert client.get(f"/media/{other_ids['photo']}").status_code == 404
