"""Settings of the end-to-end and screenshot server, which shares nothing with `npm run dev`."""

import os
from pathlib import Path

from nojor_dev.settings import *  # noqa: F403
from nojor_dev.settings import DATABASES

STATE_DIRECTORY = Path(os.environ["TEST_STATE_DIRECTORY"])

DATABASES["default"]["NAME"] += "_e2e"
CELERY_TASK_DEFAULT_QUEUE = DATABASES["default"]["NAME"]
MEDIA_ROOT = str(STATE_DIRECTORY / "media")
EMAIL_BACKEND = "django.core.mail.backends.filebased.EmailBackend"
EMAIL_FILE_PATH = STATE_DIRECTORY / "mail"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
