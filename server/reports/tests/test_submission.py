import pytest
from rest_framework.test import APIClient

from accounts.callers import hash_device_id
from assets.tests.factories import AssetFactory, ComponentFactory
from history.models import HistoryEntry
from photos.tests.factories import upload_photo_url
from reports.models import PublicReport
from reports.tests.factories import ReportFactory, build_report_body, post_report
from tests.clients import DEVICE_ID, create_client, get_error


def test_new_report_is_submitted_at_its_pin(client):
    response = post_report(client, lat=23.8, lng=90.41)

    report = response.json()
    assert response.status_code == 201
    assert (report["status"], report["lat"], report["lng"]) == ("submitted", 23.8, 90.41)


def test_timeline_starts_with_the_routed_agency(client, agency):
    (event,) = post_report(client).json()["timeline"]

    assert (event["status"], event["agency"]["name"]) == ("submitted", "North City Works")


def test_reporter_follows_the_report(client):
    report = post_report(client).json()

    assert (report["isFollowing"], report["isOwn"], report["followerCount"]) == (True, True, 1)


def test_attached_photo_is_public(client):
    (photo_url,) = post_report(client).json()["photoUrls"]

    assert create_client().get(photo_url).status_code == 200


def test_status_and_agency_in_the_payload_are_ignored(client):
    report = post_report(client, status="fixed", agencyId="other").json()

    assert (report["status"], report["agencyId"]) == ("submitted", None)


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"description": "  too short  "}, {"description": ["min_length"]}),
        ({"description": "a" * 501}, {"description": ["max_length"]}),
        ({"description": "NUL \0 in the text"}, {"description": ["null_characters_not_allowed"]}),
        ({"category": "volcano"}, {"category": ["invalid_choice"]}),
        ({"lat": 91}, {"lat": ["max_value"]}),
        ({"lat": "nan"}, {"lat": ["invalid"]}),
        ({"lng": -181}, {"lng": ["min_value"]}),
        ({"id": "a/b"}, {"id": ["invalid"]}),
        ({"photoUrls": []}, {"photoUrls": ["min_length"]}),
        ({"photoUrls": ["/media/a"] * 4}, {"photoUrls": ["max_length"]}),
        ({"photoUrls": ["http://localhost/cat.jpg"]}, {"photoUrls.0": ["invalid"]}),
    ],
)
def test_invalid_input_names_its_field(client, overrides, expected_fields):
    response = post_report(client, **overrides)

    assert (response.status_code, response.json()["fields"]) == (400, expected_fields)


def test_description_length_counts_code_points(client):
    assert post_report(client, description="🕳" * 500).status_code == 201


def test_description_length_is_counted_after_composition(client):
    decomposed_vowel = "\u09c7\u09be"

    response = post_report(client, description=decomposed_vowel * 5)

    assert response.json()["fields"] == {"description": ["min_length"]}


def test_anonymous_report_needs_a_device_id(client):
    response = APIClient().post("/reports", build_report_body(client), format="json")

    assert get_error(response) == (400, "invalid_device_id")


def test_another_devices_upload_cannot_be_attached(client):
    response = post_report(client, photoUrls=[upload_photo_url(create_client())])

    assert get_error(response) == (400, "photo_not_found")


def test_photo_cannot_be_attached_twice(client):
    photo_urls = post_report(client).json()["photoUrls"]

    assert get_error(post_report(client, photoUrls=photo_urls)) == (400, "photo_already_used")


def test_component_of_another_asset_gets_400(client):
    response = post_report(client, assetId=AssetFactory().id, componentId=ComponentFactory().id)

    assert get_error(response) == (400, "component_not_in_asset")


def test_known_asset_code_links_the_asset(client):
    asset = AssetFactory()

    assert post_report(client, assetCode=asset.qr_code).json()["assetId"] == asset.id


def test_unknown_asset_code_is_dropped(client):
    assert post_report(client, assetCode="UNKNOWN").json()["assetId"] is None


def test_report_links_to_a_fixed_report(client):
    ReportFactory(id="earlier", status="fixed")

    assert post_report(client, previousReportId="earlier").json()["previousReportId"] == "earlier"


def test_report_cannot_link_to_an_open_report(client):
    response = post_report(client, previousReportId=ReportFactory().id)

    assert get_error(response) == (400, "unknown_id")


def test_device_id_is_neither_stored_nor_returned(db):
    device_id = "secret-device-id-0123456789abcdef"

    response = post_report(create_client(device_id=device_id))

    assert device_id not in str([response.json(), *PublicReport.objects.values()])


def test_public_detail_does_not_identify_the_reporter(client, citizen):
    report_id = post_report(create_client(citizen)).json()["id"]

    assert citizen.id not in client.get(f"/reports/{report_id}").content.decode()


def test_history_omits_the_reporter_and_the_description(field_user):
    post_report(create_client(field_user), description="My private words")

    entry = str(HistoryEntry.objects.values().get())
    assert field_user.id not in entry
    assert "private" not in entry


@pytest.mark.parametrize("character_count", [10, 500])
def test_description_at_a_length_limit_is_accepted(client, character_count):
    assert post_report(client, description="a" * character_count).status_code == 201


def test_three_photos_keep_their_order(client):
    photo_urls = [upload_photo_url(client) for _ in range(3)]

    assert post_report(client, photoUrls=photo_urls).json()["photoUrls"] == photo_urls


def test_report_names_its_asset_and_component(client):
    component = ComponentFactory(name="Handle", asset__name="School pump")

    report = post_report(client, assetId=component.asset_id, componentId=component.id).json()

    assert (report["assetName"], report["componentName"]) == ("School pump", "Handle")


def test_device_hash_is_in_neither_the_response_nor_the_history(db):
    response = post_report(create_client(device_id=DEVICE_ID))

    assert hash_device_id(DEVICE_ID) not in str([response.json(), *HistoryEntry.objects.values()])
