import hashlib
import re
from dataclasses import dataclass

from accounts.models import User
from core.errors import InvalidInputError

DEVICE_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{16,128}")


def hash_device_id(device_id: str) -> str:
    """A deviceId is a long random secret, so an unsalted hash cannot be reversed."""
    if not DEVICE_ID_PATTERN.fullmatch(device_id):
        raise InvalidInputError(
            "invalid_device_id", f"The deviceId header must match {DEVICE_ID_PATTERN.pattern}"
        )
    return hashlib.sha256(device_id.encode()).hexdigest()


def build_user_key(user_id: str) -> str:
    return f"user.{user_id}"


def build_device_key(device_hash: str) -> str:
    return f"device.{device_hash}"


@dataclass(frozen=True)
class Caller:
    """Who sent a request: a signed-in user, an anonymous device, or neither."""

    user: User | None = None
    device_hash: str = ""

    @property
    def is_identified(self) -> bool:
        return self.user is not None or bool(self.device_hash)

    @property
    def owner_key(self) -> str:
        """The owner of the caller's uploads, follows and notifications."""
        if self.user is not None:
            return build_user_key(self.user.id)
        if not self.device_hash:
            raise InvalidInputError(
                "invalid_device_id", "An anonymous request needs the deviceId header"
            )
        return build_device_key(self.device_hash)
