from datetime import UTC, datetime, timedelta

from django.db import transaction
from django.db.models import F
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.exceptions import Throttled
from rest_framework.throttling import BaseThrottle

from core.models import RateCounter


def get_client_address(request: HttpRequest) -> str:
    """The caller's IP address, as the last of the PROXY_COUNT trusted proxies saw it."""
    return str(BaseThrottle().get_ident(request))  # type: ignore[arg-type]


def hash_counter_key(key: str, expires_at: datetime) -> str:
    # Keys contain IP and mail addresses, which must not be stored.
    return salted_hmac("rate", f"{key}:{expires_at.timestamp()}", algorithm="sha256").hexdigest()


def get_window_end(now: datetime, window: timedelta) -> datetime:
    window_seconds = window.total_seconds()
    return datetime.fromtimestamp((now.timestamp() // window_seconds + 1) * window_seconds, UTC)


@transaction.atomic
def increment_counter(key: str, *, expires_at: datetime) -> int:
    """Count one use of `key` in the window that ends at `expires_at`, and return the total.

    Inside a transaction, concurrent callers wait for it to end, and a rollback undoes the use.
    """
    counter, _ = RateCounter.objects.select_for_update().get_or_create(
        key=hash_counter_key(key, expires_at), defaults={"expires_at": expires_at}
    )
    counter.use_count += 1
    counter.save(update_fields=["use_count"])
    return counter.use_count


def enforce_rate_limit(key: str, *, limit: int, window: timedelta) -> None:
    """Count one use of `key`, and raise a retryable 429 past `limit` uses in a fixed window."""
    now = timezone.now()
    window_end = get_window_end(now, window)
    if increment_counter(key, expires_at=window_end) > limit:
        raise Throttled(wait=(window_end - now).total_seconds())


def refund_rate_limit(key: str, *, window: timedelta) -> None:
    """Take back one use that `enforce_rate_limit` counted in the current window."""
    hashed_key = hash_counter_key(key, get_window_end(timezone.now(), window))
    RateCounter.objects.filter(key=hashed_key, use_count__gt=0).update(use_count=F("use_count") - 1)
