import hashlib
import secrets
from datetime import timedelta

from django.utils import timezone

from accounts.models import User
from history.services import save_with_history
from integrations.models import ApiKey

SECRET_PREFIX = "nojor_"
SECRET_BYTE_COUNT = 32
VISIBLE_CHARACTER_COUNT = len(SECRET_PREFIX) + 4
# Spares most requests a write.
LAST_USE_RESOLUTION = timedelta(minutes=1)


def hash_secret(secret: str) -> str:
    """A secret has 256 random bits, so an unsalted hash cannot be reversed."""
    return hashlib.sha256(secret.encode()).hexdigest()


def issue_api_key(api_key: ApiKey, *, actor: User | None) -> str:
    """Save the new `api_key` and return its secret, which is not stored."""
    secret = SECRET_PREFIX + secrets.token_urlsafe(SECRET_BYTE_COUNT)
    api_key.prefix = secret[:VISIBLE_CHARACTER_COUNT]
    api_key.secret_hash = hash_secret(secret)
    save_with_history(api_key, actor=actor)
    return secret


def revoke_api_key(api_key: ApiKey, *, actor: User | None) -> None:
    api_key.is_active = False
    save_with_history(api_key, actor=actor, action="deactivated")


def authenticate_api_key(secret: str) -> ApiKey | None:
    """Return the active key that has `secret`, and record its use."""
    api_key = ApiKey.objects.filter(secret_hash=hash_secret(secret), is_active=True).first()
    if api_key is None:
        return None
    now = timezone.now()
    if api_key.last_used_at is None or now - api_key.last_used_at > LAST_USE_RESOLUTION:
        ApiKey.objects.filter(pk=api_key.pk).update(last_used_at=now)
    return api_key
