import pytest

from accounts.tests.factories import LAT, LNG
from assets.models import Asset
from assets.tests.factories import AssetFactory
from fieldwork.selectors.asset_register import select_register_assets
from fieldwork.tests.requests import offset_lat
from tests.clients import get_result_ids


def test_register_lists_assets_within_5_km_of_a_task_nearest_first(field_client, task):
    for distance_m in (4900, 100, 5100):
        AssetFactory(id=f"at-{distance_m}", agency=task.agency, lat=offset_lat(distance_m))

    assert get_result_ids(field_client.get("/offline/assets")) == ["at-100", "at-4900"]


def test_limited_register_holds_the_nearest_assets(field_user, task):
    for distance_m in (900, 50, 3000, 400):
        AssetFactory(id=f"at-{distance_m}", agency=task.agency, lat=offset_lat(distance_m))

    assets = select_register_assets(field_user, limit=3)

    assert [asset.id for asset in assets] == ["at-50", "at-400", "at-900"]


def test_register_leaves_out_assets_of_another_agency(field_client, task):
    AssetFactory()

    assert get_result_ids(field_client.get("/offline/assets")) == []


def test_register_is_empty_without_tasks(field_client, agency):
    AssetFactory(agency=agency)

    assert get_result_ids(field_client.get("/offline/assets")) == []


def test_register_holds_at_most_5000_assets(field_user, task):
    assets = AssetFactory.build_batch(5001, agency=task.agency, lat=LAT, lng=LNG)
    Asset.objects.bulk_create(assets)

    assert select_register_assets(field_user).count() == 5000


@pytest.mark.parametrize("path", ["/offline/tasks", "/offline/assets"])
def test_offline_dataset_is_compressed(field_client, task, path):
    AssetFactory.create_batch(3, agency=task.agency)

    response = field_client.get(path, headers={"Accept-Encoding": "gzip"})

    assert response["Content-Encoding"] == "gzip"
