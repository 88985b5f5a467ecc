from urllib.parse import quote

import pytest

from assets.tests.factories import AssetFactory, ComponentFactory
from projects.tests.factories import SiteFactory
from reports.tests.factories import post_report
from tests.clients import get_error


def get_by_code(client, code):
    return client.get(f"/assets/by-qr/{quote(code, safe='')}")


def test_public_view_has_no_project_or_contract_data(client):
    site = SiteFactory(name="Banani primary school")
    asset = AssetFactory(agency=site.agency, site=site, name="School pump", qr_code="WP-19")
    component = ComponentFactory(asset=asset, condition="broken")

    assert client.get(f"/assets/{asset.id}").json() == {
        "id": asset.id,
        "agencyId": site.agency_id,
        "qrCode": "WP-19",
        "type": "pump",
        "name": "School pump",
        "siteName": "Banani primary school",
        "lat": 23.7925,
        "lng": 90.4078,
        "condition": "good",
        "components": [
            {"id": component.id, "name": "Handle", "condition": "broken", "checkedAt": None}
        ],
    }


def test_detail_omits_archived_components(client):
    component = ComponentFactory(is_archived=True)

    assert client.get(f"/assets/{component.asset_id}").json()["components"] == []


def test_unknown_id_is_not_found(client):
    assert get_error(client.get("/assets/unknown")) == (404, "not_found")


@pytest.mark.parametrize(
    "code", ["7K2M-9QXD-4T", "7k2m9qxd4t", "7-K2M9QXD4-T", " 7K2M 9QXD 4T ", "৭K২M-৯QXD-৪T"]
)
def test_code_matches_ignoring_case_hyphens_spaces_and_digit_script(client, code):
    asset = AssetFactory(qr_code="7K2M-9QXD-4T")

    assert get_by_code(client, code).json()["id"] == asset.id


def test_imported_code_with_slashes_resolves_unchanged(client):
    AssetFactory(qr_code="DPHE/dhk/0042")

    assert get_by_code(client, "DPHE/dhk/0042").json()["qrCode"] == "DPHE/dhk/0042"


@pytest.mark.parametrize(
    "code",
    ["7K2M", "https://example.org/7K2M-9QXD-4T?a=1", "a/b/../c", "%", "---", "a\nb", "7" * 3000],
    ids=["prefix", "url", "slashes", "wildcard", "hyphens", "line break", "long"],
)
def test_unregistered_code_is_not_found(client, code):
    AssetFactory(qr_code="7K2M-9QXD-4T")

    assert get_error(get_by_code(client, code)) == (404, "not_found")


def test_archived_asset_is_not_registered(client):
    AssetFactory(qr_code="WP-19", is_archived=True)

    assert get_error(get_by_code(client, "WP-19")) == (404, "not_found")


def test_report_resolves_a_code_scanned_offline(client):
    asset = AssetFactory(qr_code="7K2M-9QXD-4T")

    assert post_report(client, assetCode="7k2m9qxd4t").json()["assetId"] == asset.id
