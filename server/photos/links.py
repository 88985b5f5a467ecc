"""Photo URLs. An agency photo's URL carries a signature that expires."""

import re
from urllib.parse import urlsplit

from django.core.signing import Signer
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from core.ids import ID_PATTERN

PHOTO_PATH_PATTERN = re.compile(rf"/media/({ID_PATTERN})")
# A signature is valid in its own period and the next, so a URL is stable enough to be cached.
SIGNATURE_PERIOD_SECONDS = 30 * 60


def get_current_period() -> int:
    return int(timezone.now().timestamp()) // SIGNATURE_PERIOD_SECONDS


def sign_photo_id(photo_id: str, period: int) -> str:
    return Signer(salt="photos").signature(f"{photo_id}:{period}")


def is_signature_valid(photo_id: str, signature: str) -> bool:
    period = get_current_period()
    return any(
        constant_time_compare(signature, sign_photo_id(photo_id, valid_period))
        for valid_period in (period, period - 1)
    )


def build_photo_path(photo_id: str, *, is_thumbnail: bool = False, is_signed: bool = False) -> str:
    path = f"/media/{photo_id}/thumbnail" if is_thumbnail else f"/media/{photo_id}"
    if is_signed:
        return f"{path}?signature={sign_photo_id(photo_id, get_current_period())}"
    return path


def parse_photo_id(url: str) -> str:
    """The id in a URL that `POST /media` returned. The URL is never requested."""
    match = PHOTO_PATH_PATTERN.fullmatch(urlsplit(url).path)
    if match is None:
        raise ValueError(f"URL path must match {PHOTO_PATH_PATTERN.pattern}")
    return match[1]
