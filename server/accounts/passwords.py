"""The throttled password check that the API and the back office share."""

import math
from datetime import timedelta
from typing import Any

from django.contrib.auth.backends import ModelBackend
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from accounts.models import User
from core.rate_limits import enforce_rate_limit, get_client_address, refund_rate_limit

THROTTLE_WINDOW = timedelta(minutes=15)
FAILURES_PER_USERNAME = 10
# High, because a mobile carrier puts thousands of phones behind one address.
FAILURES_PER_ADDRESS = 300


def check_credentials(*, username: str, password: str, client_address: str) -> User | None:
    """The active user with these credentials. Raises `Throttled` after too many failures.

    An attempt is counted first and refunded on success, so concurrent guesses cannot exceed a
    limit. Call it outside a transaction, whose rollback would erase the count.
    """
    limits_by_key = {
        f"password-address:{client_address}": FAILURES_PER_ADDRESS,
        f"password-username:{User.normalize_username(username)}": FAILURES_PER_USERNAME,
    }
    for key, limit in limits_by_key.items():
        enforce_rate_limit(key, limit=limit, window=THROTTLE_WINDOW)
    user = ModelBackend().authenticate(None, username=username, password=password)
    if user is not None:
        for key in limits_by_key:
            refund_rate_limit(key, window=THROTTLE_WINDOW)
    return user


class ThrottledModelBackend(ModelBackend):
    """Applies the API's limits to the back office's login form."""

    def authenticate(
        self,
        request: HttpRequest | None,
        username: str | None = None,
        password: str | None = None,
        **kwargs: Any,
    ) -> User | None:
        try:
            return check_credentials(
                username=username or "",
                password=password or "",
                client_address=get_client_address(request) if request else "",
            )
        except Throttled as error:
            minutes = math.ceil(getattr(error, "wait", 0) / 60)
            # Django's login form shows a ValidationError above its fields.
            raise ValidationError(
                f"Too many attempts. Try again in {minutes} min.", code="throttled"
            ) from error
