import importlib
import time
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from accounts.models import Agency
from nojor_dev.demo.context import Demo

# Modules of `nojor_dev.demo`. Each one's `load_records` can use the records of those before it.
AREAS = (
    # One line for each area.
    "accounts",
    "projects",
    "assets",
    "reports",
    "flags",
    "fieldwork",
    "billing",
    "notifications",
)


class Command(BaseCommand):
    help = "Load the demo agencies and their records, unless the database has an agency."

    def handle(self, *args: Any, **options: Any) -> None:
        if Agency.objects.exists():
            return
        demo = Demo()
        with transaction.atomic():
            for area in AREAS:
                started_at = time.perf_counter()
                importlib.import_module(f"nojor_dev.demo.{area}").load_records(demo)
                self.stdout.write(f"Loaded demo {area} in {time.perf_counter() - started_at:.1f} s")
