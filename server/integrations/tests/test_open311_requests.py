from datetime import UTC, datetime, timedelta
from xml.etree import ElementTree

import pytest
from django.utils import timezone

from accounts.tests.factories import AgencyFactory
from reports.models import TimelineEvent
from reports.tests.factories import ReportFactory
from tests.queries import count_queries

BASE = "/open311/v2"


def list_request_ids(client, **query):
    response = client.get(f"{BASE}/requests.json", query)
    return [request["service_request_id"] for request in response.json()]


def create_report(report_id, *, age_days=0, **values):
    created_at = timezone.now() - timedelta(days=age_days)
    return ReportFactory(id=report_id, created_at=created_at, **values)


def read_xml_description(client, report):
    response = client.get(f"{BASE}/requests/{report.id}.xml")
    return ElementTree.fromstring(response.content).findtext("request/description")


@pytest.mark.parametrize(
    ("suffix", "content_type"),
    [
        (".xml", "text/xml; charset=utf-8"),
        (".json", "application/json; charset=utf-8"),
        ("", "text/xml; charset=utf-8"),
    ],
)
def test_suffix_selects_the_content_type(client, suffix, content_type):
    response = client.get(f"{BASE}/services{suffix}", headers={"Accept": "text/html"})

    assert response["Content-Type"] == content_type


def test_xml_has_a_declaration(client):
    assert client.get(f"{BASE}/services.xml").text.startswith("<?xml version=")


def test_discovery_names_the_endpoint_and_its_formats(client):
    root = ElementTree.fromstring(client.get(f"{BASE}/discovery.xml").content)

    assert root.findtext("endpoints/endpoint/url") == "http://testserver/open311/v2"
    formats = root.iterfind("endpoints/endpoint/formats/format")
    assert [element.text for element in formats] == ["text/xml", "application/json"]


def test_service_has_the_standard_fields(client):
    root = ElementTree.fromstring(client.get(f"{BASE}/services.xml").content)

    service = {element.tag: element.text for element in root.find("service")}
    assert list(service) == [
        "service_code",
        "service_name",
        "description",
        "metadata",
        "type",
        "keywords",
        "group",
    ]
    assert (service["service_code"], service["metadata"]) == ("pothole", "false")


def test_jurisdiction_lists_only_its_services(client):
    agency = AgencyFactory(categories=["water_supply"])

    response = client.get(f"{BASE}/services.json", {"jurisdiction_id": agency.id})

    assert [service["service_code"] for service in response.json()] == ["water_supply"]


def test_service_definition_has_no_attributes(client):
    response = client.get(f"{BASE}/services/pothole.json")

    assert response.json() == {"service_code": "pothole", "attributes": []}


def test_request_has_exactly_the_public_fields(client, agency, citizen):
    at = datetime(2027, 1, 5, 4, 30, tzinfo=UTC)
    report = ReportFactory(
        id="r1",
        agency=agency,
        reporter=citizen,
        status="rejected",
        photo_ids=["p1"],
        created_at=at,
        updated_at=at,
    )
    TimelineEvent.objects.create(report=report, status="submitted")
    TimelineEvent.objects.create(report=report, status="rejected", note="Private road")

    assert client.get(f"{BASE}/requests/r1.json").json() == [
        {
            "service_request_id": "r1",
            "status": "closed",
            "status_notes": "Private road",
            "service_name": "Pothole",
            "service_code": "pothole",
            "description": "Deep pothole at the school gate",
            "agency_responsible": "North City Works",
            "requested_datetime": "2027-01-05T10:30:00+06:00",
            "updated_datetime": "2027-01-05T10:30:00+06:00",
            "address": None,
            "lat": 23.7925,
            "long": 90.4078,
            "media_url": "http://testserver/media/p1",
        }
    ]


def test_hidden_report_has_no_description_or_photo(client):
    ReportFactory(is_hidden=True)

    [request] = client.get(f"{BASE}/requests.json").json()

    assert (request["description"], request["media_url"]) == ("", None)


@pytest.mark.parametrize(
    "description",
    ["</description><status>x</status>", "]]> &amp; <!-- &", "=SUM(A1)", "রাস্তায় গর্ত 🚧"],
)
def test_description_stays_text_in_xml(client, description):
    assert read_xml_description(client, ReportFactory(description=description)) == description


def test_characters_that_xml_forbids_are_replaced(client):
    report = ReportFactory(description="a\x01b\x0bc\x1bd\uffffe")

    assert read_xml_description(client, report) == "a\ufffdb\ufffdc\ufffdd\ufffde"


def test_default_is_the_last_90_days_newest_first(client):
    create_report("old", age_days=91)
    create_report("earlier", age_days=89)
    create_report("later")

    assert list_request_ids(client) == ["later", "earlier"]


@pytest.mark.parametrize(
    ("query", "expected_ids"),
    [
        ({"status": "open"}, ["drain"]),
        ({"status": "closed"}, ["light", "pothole"]),
        ({"status": "open,closed"}, ["drain", "light", "pothole"]),
        ({"service_code": "pothole,blocked_drain"}, ["drain", "pothole"]),
        ({"jurisdiction_id": "north"}, ["light"]),
        ({"page_size": 2, "page": 2}, ["pothole"]),
        ({"status": "", "start_date": "", "page": ""}, ["drain", "light", "pothole"]),
    ],
)
def test_query_filters_requests(client, query, expected_ids):
    create_report("pothole", status="fixed")
    create_report(
        "light", category="streetlight", status="rejected", agency=AgencyFactory(id="north")
    )
    create_report("drain", category="blocked_drain", status="in_progress")

    assert list_request_ids(client, **query) == expected_ids


@pytest.mark.parametrize("offset", ["%2B06:00", "+06:00"])
def test_start_date_honours_its_offset(client, offset):
    ReportFactory(id="before", created_at=datetime(2026, 3, 1, 3, 59, tzinfo=UTC))
    ReportFactory(id="after", created_at=datetime(2026, 3, 1, 4, 1, tzinfo=UTC))

    response = client.get(f"{BASE}/requests.json?start_date=2026-03-01T10:00:00{offset}")

    assert [request["service_request_id"] for request in response.json()] == ["after"]


def test_ids_override_other_filters(client):
    create_report("old", age_days=400)
    create_report("new")
    create_report("unlisted")

    assert list_request_ids(client, service_request_id="old,new", status="closed") == ["new", "old"]


@pytest.mark.parametrize(
    ("path", "status_code"),
    [
        ("requests.json?start_date=2026-01-01T00:00:00Z&end_date=2026-04-02T00:00:00Z", 400),
        ("requests.json?start_date=2026-02-01T00:00:00Z&end_date=2026-01-01T00:00:00Z", 400),
        ("requests.json?start_date=yesterday", 400),
        ("requests.json?end_date=0001-01-02T00:00:00Z", 400),
        ("requests.json?status=pending", 400),
        ("requests.json?page_size=1001", 400),
        ("requests.json?page=11", 400),
        ("requests.json?jurisdiction_id=unknown", 404),
        ("requests/unknown.json", 404),
        ("services/unknown.json", 404),
        ("tokens/1.json", 404),
    ],
)
def test_invalid_request_gets_an_open311_error(client, path, status_code):
    response = client.get(f"{BASE}/{path}")

    assert (response.status_code, response.json()[0]["code"]) == (status_code, status_code)


def test_xml_error_is_well_formed_when_it_quotes_a_control_character(client):
    response = client.get(f"{BASE}/requests.xml", {"jurisdiction_id": "<\x02"})

    description = ElementTree.fromstring(response.content).findtext("error/description")
    assert description == "jurisdiction_id <\ufffd does not exist"


def test_posting_a_request_is_refused(client):
    response = client.post(f"{BASE}/requests.json")

    assert response.status_code == 400
    assert "needs an uploaded photo" in response.json()[0]["description"]


def test_query_count_is_constant(client, agency):
    ReportFactory(agency=agency)
    query_count = count_queries(client, f"{BASE}/requests.xml")
    ReportFactory.create_batch(3, agency=AgencyFactory())

    assert count_queries(client, f"{BASE}/requests.xml") == query_count
