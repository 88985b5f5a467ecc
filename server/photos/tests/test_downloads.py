from datetime import UTC, datetime, timedelta

import pytest

from photos.links import build_photo_path
from photos.tests.factories import PhotoFactory, upload_photo_url
from tests.clients import create_client


def test_public_photo_is_served_to_an_image_request(client):
    response = client.get(f"/media/{PhotoFactory().id}", headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_uploader_reads_an_unattached_photo(client):
    assert client.get(upload_photo_url(client)).status_code == 200


def test_another_device_cannot_read_an_unattached_photo(client):
    assert create_client().get(upload_photo_url(client)).status_code == 404


def test_agency_photo_needs_a_signature(client):
    photo = PhotoFactory(visibility="agency")

    assert client.get(build_photo_path(photo.id)).status_code == 404


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 200), (60, 404)])
def test_signed_url_expires_within_an_hour(client, time_machine, age_minutes, expected_status):
    path = build_photo_path(PhotoFactory(visibility="agency").id, is_signed=True)
    time_machine.move_to(datetime.now(UTC) + timedelta(minutes=age_minutes))

    assert client.get(path).status_code == expected_status


def test_signature_of_another_photo_is_refused(client):
    photo, other_photo = PhotoFactory.create_batch(2, visibility="agency")
    path = build_photo_path(other_photo.id, is_signed=True).replace(other_photo.id, photo.id)

    assert client.get(path).status_code == 404


def test_photo_is_cached_only_by_the_phone(client):
    assert client.get(f"/media/{PhotoFactory().id}")["Cache-Control"] == "private, max-age=86400"
