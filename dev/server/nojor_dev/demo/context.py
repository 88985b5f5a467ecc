import random
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, date, datetime, timedelta

import time_machine
from django.utils import timezone

from accounts.callers import Caller, hash_device_id
from accounts.models import Agency, User
from core.ids import generate_id
from nojor_dev.demo.photos import get_photo_content
from nojor_dev.demo.working_time import move_to_workday, subtract_working_time
from photos.models import Photo
from photos.services import upload_photo


class Demo:
    """What the area modules share while they load."""

    def __init__(self) -> None:
        self.now = timezone.now()
        self.rng = random.Random(1)
        self.agencies: dict[str, Agency] = {}
        self.users: dict[str, User] = {}
        self.photo_count = 0

    @contextmanager
    def backdate(self, *, days: float = 0, hours: float = 0) -> Iterator[datetime]:
        """Set the clock back, so that services write past timestamps and history."""
        moment = subtract_working_time(self.now, days + hours / 24).astimezone(UTC)
        with time_machine.travel(moment):
            yield moment

    def get_workday(self, *, day_offset: int) -> date:
        """The date `day_offset` days from today, moved further from today if it is a weekend."""
        day = timezone.localdate(self.now) + timedelta(days=day_offset)
        return move_to_workday(day, step_days=-1 if day_offset < 0 else 1)

    def create_device_caller(self) -> Caller:
        """Return a new anonymous phone, which has its own daily limits."""
        return Caller(device_hash=hash_device_id(generate_id()))

    def upload_photo(
        self, caller: Caller, subject: str, *, progress_pct: int = 0, seed: int | None = None
    ) -> Photo:
        """Upload an unattached photo. The arguments are those of `pictures.draw_picture`."""
        self.photo_count += 1
        content = get_photo_content(
            subject, seed=self.photo_count if seed is None else seed, progress_pct=progress_pct
        )
        photo, _ = upload_photo(caller=caller, photo_id=generate_id(), content=content)
        return photo
