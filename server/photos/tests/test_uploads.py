from datetime import UTC, datetime, timedelta

import pytest
from django.core.files.storage import default_storage

from photos.models import Photo
from photos.tasks import delete_expired_photos
from photos.tests.factories import PhotoFactory, build_image_bytes, post_photo
from tests.clients import create_client, get_error


def test_upload_returns_its_urls(client):
    response = post_photo(client, id="photo-1")

    assert response.status_code == 201
    assert response.json() == {
        "id": "photo-1",
        "url": "http://testserver/media/photo-1",
        "thumbnailUrl": "http://testserver/media/photo-1/thumbnail",
    }


def test_repeated_upload_creates_nothing(client):
    post_photo(client, id="photo-1")

    response = post_photo(client, id="photo-1")

    assert (response.status_code, Photo.objects.count()) == (200, 1)


def test_same_id_with_other_content_is_a_conflict(client):
    post_photo(client, id="photo-1")

    response = post_photo(client, build_image_bytes(color="red"), id="photo-1")

    assert get_error(response) == (409, "id_conflict")


def test_same_id_from_another_device_is_a_conflict(client):
    post_photo(client, id="photo-1")

    assert get_error(post_photo(create_client(), id="photo-1")) == (409, "id_conflict")


def test_empty_file_gets_400(client):
    assert get_error(post_photo(client, b"")) == (400, "invalid_photo")


@pytest.mark.parametrize("byte_count", [10 * 1024 * 1024 + 1, 11 * 1024 * 1024])
def test_file_over_10_megabytes_gets_413(client, byte_count):
    assert get_error(post_photo(client, bytes(byte_count))) == (413, "photo_too_large")


def test_device_is_throttled_after_60_unattached_uploads(client):
    post_photo(client)
    owner_key = Photo.objects.get().owner_key
    PhotoFactory.create_batch(59, owner_key=owner_key, visibility="unattached")

    response = post_photo(client)

    assert get_error(response) == (429, "throttled")
    assert response["Retry-After"] == "3600"


def test_unattached_photo_and_its_files_are_deleted_after_7_days(
    db, time_machine, django_capture_on_commit_callbacks
):
    photo = PhotoFactory(visibility="unattached")
    time_machine.move_to(datetime.now(UTC) + timedelta(days=7, seconds=1))

    with django_capture_on_commit_callbacks(execute=True):
        delete_expired_photos()

    assert Photo.objects.count() == 0
    assert not default_storage.exists(photo.image.name)


@pytest.mark.parametrize(("visibility", "age_days"), [("unattached", 6), ("public", 8)])
def test_cleanup_keeps_recent_and_attached_photos(db, time_machine, visibility, age_days):
    PhotoFactory(visibility=visibility)
    time_machine.move_to(datetime.now(UTC) + timedelta(days=age_days))

    delete_expired_photos()

    assert Photo.objects.count() == 1


def test_format_is_detected_from_the_content_and_not_the_file_name(client):
    url = post_photo(client, build_image_bytes(image_format="PNG")).json()["thumbnailUrl"]

    assert client.get(url)["Content-Type"] == "image/webp"
