"""Limits by IP address are high and retryable, because a carrier's phones share one address."""

import pytest

from core.models import RateCounter
from photos.tests.factories import post_photo
from tests.clients import create_client, get_error

pytestmark = pytest.mark.django_db

REQUESTS = {
    "upload": (post_photo, 600),
    "report": (lambda client: client.post("/reports", {}), 600),
    "follow": (lambda client: client.put("/reports/unknown/follow"), 600),
    "flag": (lambda client: client.post("/reports/unknown/flag"), 600),
    "verification": (
        lambda client: client.post("/auth/verify", {"email": "a@example.org", "code": "000000"}),
        1000,
    ),
}


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to("2027-01-10T06:00:00Z", tick=False)


@pytest.mark.parametrize(("send_request", "limit"), REQUESTS.values(), ids=REQUESTS)
def test_address_is_throttled_only_past_its_limit(send_request, limit):
    send_request(create_client())
    RateCounter.objects.update(use_count=limit - 1)

    assert send_request(create_client()).status_code != 429
    assert get_error(send_request(create_client())) == (429, "throttled")


def test_another_address_has_its_own_limit():
    post_photo(create_client())
    RateCounter.objects.update(use_count=600)

    assert post_photo(create_client(address="192.0.2.1")).status_code == 201
