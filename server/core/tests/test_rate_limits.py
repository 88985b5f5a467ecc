from datetime import timedelta

import pytest
from rest_framework.exceptions import Throttled

from core.models import RateCounter
from core.rate_limits import enforce_rate_limit
from core.tasks import delete_expired_rate_counters

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def use_limit_at_ten_seconds_past(time_machine):
    time_machine.move_to("2027-01-10T06:00:10Z", tick=False)
    use_limit()


def use_limit():
    enforce_rate_limit("address:127.0.0.1", limit=1, window=timedelta(minutes=1))


def test_exceeded_limit_names_the_seconds_until_the_next_window():
    with pytest.raises(Throttled) as error:
        use_limit()

    assert error.value.wait == 50


def test_next_window_has_its_own_counter(time_machine):
    time_machine.shift(50)

    use_limit()

    assert list(RateCounter.objects.values_list("use_count", flat=True)) == [1, 1]


def test_counter_does_not_store_the_address():
    assert "127.0.0.1" not in RateCounter.objects.get().key


def test_expired_counters_are_deleted(time_machine):
    time_machine.shift(51)

    delete_expired_rate_counters()

    assert RateCounter.objects.count() == 0
