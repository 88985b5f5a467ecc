from datetime import UTC, datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled

from core.models import RateCounter


@transaction.atomic
def increment_counter(key: str, *, expires_at: datetime) -> int:
    """Count one use of `key` in the window that ends at `expires_at`, and return the total.

    Inside a transaction, concurrent callers wait for it to end, and a rollback undoes the use.
    """
    # Keys contain IP and mail addresses, which must not be stored.
    hashed_key = salted_hmac("rate", f"{key}:{expires_at.timestamp()}", algorithm="sha256")
    counter, _ = RateCounter.objects.select_for_update().get_or_create(
        key=hashed_key.hexdigest(), defaults={"expires_at": expires_at}
    )
    counter.use_count += 1
    counter.save(update_fields=["use_count"])
    return counter.use_count


def enforce_rate_limit(key: str, *, limit: int, window: timedelta) -> None:
    """Count one use of `key`, and raise a retryable 429 past `limit` uses in a fixed window."""
    now = timezone.now()
    window_seconds = window.total_seconds()
    window_end = datetime.fromtimestamp(
        (now.timestamp() // window_seconds + 1) * window_seconds, UTC
    )
    if increment_counter(key, expires_at=window_end) > limit:
        raise Throttled(wait=(window_end - now).total_seconds())
