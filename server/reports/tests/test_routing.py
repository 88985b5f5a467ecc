import pytest
from django.contrib.gis.geos import MultiPolygon, Polygon

from accounts.models import Agency
from accounts.tests.factories import AgencyFactory, build_area
from assets.tests.factories import AssetFactory
from reports.routing import find_agency_id_for_location
from reports.tests.factories import post_report

pytestmark = pytest.mark.django_db


def route_pothole(lat=5, lng=5, **options):
    return find_agency_id_for_location(lat=lat, lng=lng, category="pothole", **options)


def create_nested_agencies(**ward_options):
    AgencyFactory(id="city", area_polygon=build_area(0, 0, 10, 10))
    AgencyFactory(id="ward", area_polygon=build_area(4, 4, 6, 6), **ward_options)


def test_location_outside_every_area_is_unrouted():
    create_nested_agencies()

    assert route_pothole(lat=11) is None


def test_location_in_a_hole_is_unrouted():
    shell, hole = Polygon.from_bbox((0, 0, 10, 10)), Polygon.from_bbox((4, 4, 6, 6))
    AgencyFactory(area_polygon=MultiPolygon(Polygon(shell[0], hole[0])))

    assert route_pothole() is None


def test_any_part_of_a_multipolygon_matches():
    parts = Polygon.from_bbox((0, 0, 1, 1)), Polygon.from_bbox((4, 4, 6, 6))
    AgencyFactory(id="islands", area_polygon=MultiPolygon(*parts))

    assert route_pothole() == "islands"


def test_smallest_area_is_preferred():
    create_nested_agencies()

    assert route_pothole() == "ward"


def test_category_takes_precedence_over_area():
    create_nested_agencies(categories=["water_supply"])

    assert route_pothole() == "city"


def test_asset_owner_takes_precedence_over_category():
    create_nested_agencies(categories=["water_supply"])

    assert route_pothole(asset_agency_id="ward") == "ward"


def test_asset_owner_must_contain_the_location():
    create_nested_agencies()

    assert route_pothole(lat=8, asset_agency_id="ward") == "city"


def test_report_on_a_scanned_asset_goes_to_the_assets_owner(client):
    create_nested_agencies()
    asset = AssetFactory(agency=Agency.objects.get(pk="city"))

    assert post_report(client, lat=5, lng=5, assetId=asset.id).json()["agencyId"] == "city"
