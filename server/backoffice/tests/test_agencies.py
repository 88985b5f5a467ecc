import json

import pytest
from django.contrib.gis.geos import Point
from django.core.exceptions import ValidationError
from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.models import Agency
from accounts.tests.factories import AgencyFactory
from backoffice.boundaries import parse_boundary
from backoffice.tests.pages import (
    get_admin_url,
    get_form_errors,
    list_records,
    log_in,
    submit_form,
)
from history.models import HistoryEntry


def build_square(west, south, side=1):
    east, north = west + side, south + side
    return [[west, south], [east, south], [east, north], [west, north], [west, south]]


def build_polygon(*rings, **members):
    return {"type": "Polygon", "coordinates": rings, **members}


def build_feature(geometry):
    return {"type": "Feature", "properties": {}, "geometry": geometry}


def build_crs(name):
    return {"type": "name", "properties": {"name": name}}


def parse_document(document):
    return parse_boundary(json.dumps(document).encode())


SQUARE = build_square(90, 23)
POLYGON = build_polygon(SQUARE)


def build_upload(document=POLYGON):
    return SimpleUploadedFile("area.geojson", json.dumps(document).encode())


@pytest.mark.parametrize(
    "document",
    [
        POLYGON,
        {"type": "MultiPolygon", "coordinates": [[SQUARE]]},
        build_feature(POLYGON),
        {"type": "FeatureCollection", "features": [build_feature(POLYGON)]},
        build_polygon(SQUARE, crs=build_crs("urn:ogc:def:crs:OGC:1.3:CRS84")),
        build_polygon([[*position, 12.5] for position in SQUARE]),
    ],
)
def test_boundary_accepts_each_geojson_form(document):
    assert parse_document(document).extent == (90, 23, 91, 24)


def test_boundary_keeps_holes():
    boundary = parse_document(build_polygon(SQUARE, build_square(90.25, 23.25, 0.5)))

    assert not boundary.contains(Point(90.5, 23.5))


def test_boundary_merges_adjacent_features():
    features = [build_feature(POLYGON), build_feature(build_polygon(build_square(91, 23)))]

    boundary = parse_document({"type": "FeatureCollection", "features": features})

    assert (len(boundary), boundary.area) == (1, 2)


@pytest.mark.parametrize(
    ("document", "cause"),
    [
        (build_polygon(build_square(230000, 2630000)), "projected"),
        (build_polygon(build_square(23, 90)), "other order"),
        (build_polygon(SQUARE, crs=build_crs("EPSG:32646")), "another coordinate system"),
        (build_polygon(SQUARE, crs={"type": "link"}), "another coordinate system"),
        (build_polygon([[90, 23], [91, 24], [91, 23], [90, 24], [90, 23]]), "Self-intersection"),
        (build_polygon(SQUARE[:-1]), "not closed"),
        (build_polygon([["90", "23"]] * 4), "two numbers"),
        ({"type": "LineString", "coordinates": SQUARE}, 'the type "LineString"'),
        ({"type": "FeatureCollection", "features": []}, "not empty"),
        (build_feature(None), "no geometry"),
    ],
)
def test_invalid_boundary_is_refused_with_its_cause(document, cause):
    with pytest.raises(ValidationError, match=cause):
        parse_document(document)


@pytest.mark.parametrize("document", [{"type": "\ud800"}, build_polygon(["\ud800"] * 4)])
def test_message_escapes_a_lone_surrogate_that_utf8_cannot_encode(document):
    with pytest.raises(ValidationError) as error:
        parse_document(document)

    assert error.value.message.isascii()


def test_boundary_that_is_not_json_is_refused():
    with pytest.raises(ValidationError, match="not valid JSON"):
        parse_boundary(b"<kml/>")


def test_superuser_creates_an_agency_with_history(superuser):
    submit_form(superuser, Agency, name="East", boundary_file=build_upload(), categories="pothole")

    agency = Agency.objects.get()
    assert (agency.area_polygon.extent, agency.categories) == ((90, 23, 91, 24), ["pothole"])
    assert HistoryEntry.objects.get(entity_id=agency.id).action == "created"


def test_new_agency_needs_a_boundary(superuser):
    assert list(get_form_errors(submit_form(superuser, Agency, name="East"))) == ["boundary_file"]


def test_rename_keeps_the_boundary(superuser, agency):
    submit_form(superuser, agency, name="East")

    agency.refresh_from_db()
    assert (agency.name, agency.area_polygon.extent) == ("East", (90.3, 23.76, 90.5, 23.9))


def test_new_boundary_is_recorded_in_history(superuser, agency):
    submit_form(superuser, agency, boundary_file=build_upload())

    assert HistoryEntry.objects.get(entity_id=agency.id).action == "boundary_changed"


def test_manager_lists_only_their_own_agency(manager):
    AgencyFactory()

    assert list_records(manager, Agency) == [manager.agency]


def test_manager_views_their_agency_and_cannot_change_it(manager):
    browser, url = log_in(manager), get_admin_url(manager.agency, "change")

    assert (browser.get(url).status_code, browser.post(url).status_code) == (200, 403)
