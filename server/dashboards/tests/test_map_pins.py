import pytest

from accounts.tests.factories import UserFactory
from assets.models import Asset
from assets.tests.factories import AssetFactory
from dashboards.tests.map_requests import (
    CITY_BBOX,
    STREET_BBOX,
    WORLD_BBOX,
    get_pin_ids,
    get_pins,
    insert_reports,
)
from projects.models import Project, Site
from projects.tests.factories import ContractFactory, ProjectFactory, SiteFactory
from reports.tests.factories import ReportFactory
from tests.clients import create_client, get_error
from tests.queries import count_queries

LOCATION = {"lat": 23.7925, "lng": 90.4078}


def get_weights(client, **query):
    return sorted(point["count"] for point in get_pins(client, **query)["weightedPoints"])


def test_public_sees_reports_and_assets_only(client):
    report = ReportFactory()
    asset = AssetFactory(name="School pump")
    SiteFactory()

    assert get_pins(client) == {
        "reports": [{"id": report.id, **LOCATION, "category": "pothole", "status": "submitted"}],
        "assets": [
            {"id": asset.id, **LOCATION, "name": "School pump", "type": "pump", "condition": "good"}
        ],
        "sites": [],
        "projects": [],
        "weightedPoints": [],
    }


def test_staff_see_the_sites_of_their_agency_only(field_user):
    site = SiteFactory(name="School", project__name="Safe water", project__agency=field_user.agency)
    SiteFactory()

    assert get_pins(create_client(field_user))["sites"] == [
        {
            "id": site.id,
            **LOCATION,
            "name": "School",
            "projectId": site.project_id,
            "projectName": "Safe water",
        }
    ]


def test_project_is_at_the_mean_location_of_its_sites(manager):
    project = ProjectFactory(name="Safe water", agency=manager.agency)
    SiteFactory(project=project, lat=23.75, lng=90.25)
    SiteFactory(project=project, lat=23.875, lng=90.5)
    SiteFactory()

    assert get_pins(create_client(manager))["projects"] == [
        {
            "id": project.id,
            "lat": 23.8125,
            "lng": 90.375,
            "name": "Safe water",
            "status": "active",
            "progressPct": 0,
        }
    ]


def test_contractor_sees_only_the_projects_of_listed_contracts(agency):
    contractor = UserFactory(agency=agency, is_contractor=True)
    site, _ = SiteFactory.create_batch(2, project__agency=agency)
    ContractFactory(project=site.project).contractor_users.add(contractor)
    client = create_client(contractor)

    assert get_pin_ids(client, "sites") == [site.id]
    assert get_pin_ids(client, "projects") == [site.project_id]


def test_archived_records_have_no_pin(manager):
    AssetFactory(is_archived=True)
    SiteFactory(project__agency=manager.agency, is_archived=True)
    SiteFactory(project__agency=manager.agency, project__is_archived=True)

    assert not any(get_pins(create_client(manager)).values())


def test_report_just_outside_the_viewport_has_no_pin(client):
    ReportFactory(lng=90.500001)

    assert get_pin_ids(client, "reports") == []


def test_category_and_status_filter_reports(client):
    report = ReportFactory(category="footpath", status="fixed")
    ReportFactory(category="footpath")
    ReportFactory(status="fixed")

    assert get_pin_ids(client, "reports", category="footpath", status="fixed") == [report.id]


def test_layer_that_is_not_requested_is_empty(client):
    ReportFactory()

    assert get_pin_ids(client, "reports", layer="assets") == []


def test_500_reports_are_pins_even_with_more_just_outside(client):
    insert_reports(500)
    insert_reports(100, lng=90.500001)

    assert len(get_pin_ids(client, "reports")) == 500


@pytest.mark.parametrize("bbox", [STREET_BBOX, CITY_BBOX, WORLD_BBOX])
def test_501_reports_become_a_weighted_point(client, bbox):
    insert_reports(501)

    pins = get_pins(client, bbox)

    assert pins["reports"] == []
    assert pins["weightedPoints"] == [{"layer": "reports", **LOCATION, "count": 501}]


def test_weighted_point_is_at_the_mean_of_negative_coordinates(client):
    insert_reports(300, lat=-10, lng=-50)
    insert_reports(300, lat=-12, lng=-54)

    assert get_pins(client, WORLD_BBOX)["weightedPoints"] == [
        {"layer": "reports", "lat": -11, "lng": -52, "count": 600}
    ]


@pytest.mark.parametrize("bbox", [STREET_BBOX, CITY_BBOX])
def test_weights_count_only_reports_that_match_the_filters(client, bbox):
    insert_reports(510, category="footpath", status="fixed")
    insert_reports(7, category="footpath")
    insert_reports(5, status="fixed")

    assert get_weights(client, bbox=bbox, category="footpath", status="fixed") == [510]


def test_each_layer_is_weighted_on_its_own(client, agency):
    report = ReportFactory()
    Asset.objects.bulk_create(AssetFactory.build_batch(501, agency=agency))

    assert get_pin_ids(client, "reports") == [report.id]
    assert get_weights(client) == [501]


def test_sites_and_projects_are_weighted_too(manager):
    programme = ProjectFactory(agency=manager.agency).programme
    projects = ProjectFactory.build_batch(501, agency=manager.agency, programme=programme)
    Project.objects.bulk_create(projects)
    Site.objects.bulk_create(SiteFactory.build(project=project) for project in projects)

    assert get_weights(create_client(manager)) == [501, 501]


def test_unweighted_request_returns_500_of_the_reports_at_one_location(client):
    insert_reports(501)

    assert len(get_pin_ids(client, "reports", isWeighted="false")) == 500


def test_public_request_makes_two_queries_per_layer(client):
    insert_reports(5)
    AssetFactory.create_batch(5)

    assert count_queries(client, f"/map/pins?bbox={CITY_BBOX}") == 4


@pytest.mark.parametrize(
    "bbox", ["", "1,2,3", "a,b,c,d", "nan,0,1,1", "0,0,inf,1", "2,0,1,1", "0,2,1,1", "0,0,181,1"]
)
def test_invalid_bbox_is_refused(client, bbox):
    assert get_error(client.get("/map/pins", {"bbox": bbox})) == (400, "invalid_input")
