"""Settings of the fault simulation's server, which has its own database and no Redis."""

import os
from datetime import timedelta

os.environ["REDIS_URL"] = ""

from nojor_dev.settings import *  # noqa: F403
from nojor_dev.settings import DATABASES, PROJECT_DIRECTORY, SIMPLE_JWT

DATABASES["default"]["NAME"] += "_simulation"
MEDIA_ROOT = str(PROJECT_DIRECTORY / ".local" / "simulation" / "media")
# Tokens expire many times within one run.
SIMPLE_JWT["ACCESS_TOKEN_LIFETIME"] = timedelta(seconds=5)
