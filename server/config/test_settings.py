"""Settings for pytest, mypy and schema generation: no Redis and no deployment variables."""

import os

os.environ.setdefault("DATABASE_URL", "postgis:///nojor")
os.environ.update(
    SECRET_KEY="test-only-secret-key-that-signs-nothing-outside-tests",
    ALLOWED_HOSTS="testserver",
    REDIS_URL="",
    MEDIA_ROOT="",
)

from config.settings import *  # noqa: F403
from config.settings import STORAGES

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {**STORAGES, "default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
SECURE_SSL_REDIRECT = False
SILENCED_SYSTEM_CHECKS = ["gis.W001"]
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://localhost/"
CELERY_TASK_ALWAYS_EAGER = True
