"""Sends submissions the way the app does."""

import itertools
import math

from django.utils import timezone

from accounts.tests.factories import LAT, LNG
from core.ids import generate_id
from fieldwork.location import EARTH_RADIUS_M
from photos.tests.factories import build_image_bytes, upload_photo_url

image_widths = itertools.count(16)


def offset_lat(distance_m):
    """The latitude that is `distance_m` north of the factories' default location."""
    return LAT + math.degrees(distance_m / EARTH_RADIUS_M)


def upload_unique_photo(client):
    return upload_photo_url(client, build_image_bytes(size=(next(image_widths), 16)))


def build_update_body(client, **overrides):
    return {
        "id": generate_id(),
        "photoUrl": overrides.pop("photoUrl", None) or upload_unique_photo(client),
        "photoLat": LAT,
        "photoLng": LNG,
        "accuracyM": 8,
        "capturedAt": timezone.now().isoformat(),
        "progressPct": 55,
        **overrides,
    }


def post_update(client, *, headers=None, **overrides):
    return client.post("/updates", build_update_body(client, **overrides), headers=headers)


def build_response_body(template, answers, **overrides):
    return {
        "id": generate_id(),
        "templateId": template.id,
        "answers": answers,
        "capturedAt": timezone.now().isoformat(),
        **overrides,
    }


def post_survey_response(client, template, answers, **overrides):
    return client.post("/survey-responses", build_response_body(template, answers, **overrides))
