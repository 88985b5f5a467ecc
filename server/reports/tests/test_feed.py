from datetime import UTC, datetime

import pytest
from django.db import connection

from accounts.tests.factories import LAT, LNG
from assets.tests.factories import AssetFactory
from reports.nearby import select_nearby_reports
from reports.tests.factories import ReportFactory
from tests.clients import get_error, get_result_ids
from tests.queries import count_queries

METRES_PER_DEGREE = 111_320


def create_report(report_id, *, metres_north=0, metres_east=0, **fields):
    lat = LAT + metres_north / METRES_PER_DEGREE
    lng = LNG + metres_east / (METRES_PER_DEGREE * 0.915)
    return ReportFactory(id=report_id, lat=lat, lng=lng, **fields)


def get_feed(client, **query):
    return client.get("/reports", {"lat": LAT, "lng": LNG, **query})


def test_nearest_report_comes_first(client):
    create_report("far", metres_north=900)
    create_report("near", metres_east=100)

    assert get_result_ids(get_feed(client)) == ["near", "far"]


def test_newest_comes_first_at_equal_distance(client):
    create_report("old", created_at=datetime(2027, 1, 1, 0, 0, 0, tzinfo=UTC))
    create_report("new", created_at=datetime(2027, 1, 1, 0, 0, 1, tzinfo=UTC))

    assert get_result_ids(get_feed(client)) == ["new", "old"]


def test_feed_is_a_circle_of_5_km(client):
    create_report("inside", metres_north=4980)
    create_report("outside", metres_north=5020)
    create_report("corner", metres_north=4000, metres_east=4000)

    assert get_result_ids(get_feed(client)) == ["inside"]


def test_distance_is_in_metres(client):
    create_report("report", metres_north=1200.5)

    assert get_feed(client).json()["results"][0]["distanceM"] == 1200


def test_radius_narrows_the_feed(client):
    create_report("inside", metres_north=90)
    create_report("outside", metres_north=110)

    assert get_result_ids(get_feed(client, radius=100)) == ["inside"]


def test_category_filter(client):
    create_report("pothole")
    create_report("light", category="streetlight")

    assert get_result_ids(get_feed(client, category="streetlight")) == ["light"]


def test_status_filter_takes_several_values(client):
    create_report("submitted")
    create_report("fixed", status="fixed", metres_north=1)
    create_report("rejected", status="rejected", metres_north=2)

    assert get_result_ids(get_feed(client, status=["fixed", "rejected"])) == ["fixed", "rejected"]


@pytest.mark.parametrize(("page", "expected_count", "expected_next"), [(1, 20, 2), (2, 1, None)])
def test_page_holds_20_reports(client, page, expected_count, expected_next):
    ReportFactory.create_batch(21)

    feed = get_feed(client, page=page).json()

    assert (len(feed["results"]), feed["next"]) == (expected_count, expected_next)


def test_coordinates_accept_bangla_digits(client):
    create_report("report")

    assert get_result_ids(get_feed(client, lat="২৩.৭৯২৫", lng="৯০.৪০৭৮")) == ["report"]


@pytest.mark.parametrize(
    "query", [{"lat": ""}, {"lat": "inf"}, {"radius": 20_001}, {"page": 501}, {"status": "new"}]
)
def test_invalid_query_gets_400(client, query):
    assert get_error(get_feed(client, **query)) == (400, "invalid_input")


def test_asset_filter_lists_its_open_reports(client):
    asset = AssetFactory()
    create_report("open", asset=asset)
    create_report("fixed", asset=asset, status="fixed")
    create_report("unrelated")

    assert get_result_ids(client.get("/reports", {"assetId": asset.id})) == ["open"]


def test_page_takes_one_query(client):
    ReportFactory.create_batch(3)

    assert count_queries(client, f"/reports?lat={LAT}&lng={LNG}") == 1


def test_index_can_supply_the_order_without_a_sort(db):
    with connection.cursor() as cursor:
        cursor.execute("SET LOCAL enable_sort = off")

    plan = select_nearby_reports(lat=LAT, lng=LNG, radius_m=5000)[:21].explain()

    assert "Sort" not in plan
