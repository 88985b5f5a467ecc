"""Development settings: defaults for one machine, and in-process stand-ins when Redis is unset."""

import os
from pathlib import Path

PROJECT_DIRECTORY = Path(__file__).resolve().parents[3]

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-never-used-in-production")
os.environ.setdefault("ALLOWED_HOSTS", "*")
os.environ.setdefault("DATABASE_URL", "postgis:///nojor")
os.environ.setdefault("REDIS_URL", "")
os.environ.setdefault("MEDIA_ROOT", str(PROJECT_DIRECTORY / ".local" / "media"))
os.environ.setdefault("PROXY_COUNT", "0")

from config.settings import *  # noqa: E402, F403
from config.settings import INSTALLED_APPS, MIDDLEWARE, REDIS_URL  # noqa: E402

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "nojor_dev"]
ROOT_URLCONF = "nojor_dev.urls"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
WHITENOISE_USE_FINDERS = True
STATIC_ROOT = None
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = False
# The warning about GDAL before 3.9 concerns a server that others can reach.
SILENCED_SYSTEM_CHECKS = ["gis.W001"]

# The browser preview runs on another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "deviceid", "devicetime"]
CORS_EXPOSE_HEADERS = ["retry-after"]

if not REDIS_URL:
    CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
    CELERY_BROKER_URL = "memory://localhost/"
    CELERY_TASK_ALWAYS_EAGER = True
