"""Settings of the server for the test that starts from an empty database."""

from nojor_dev.e2e_settings import *  # noqa: F403
from nojor_dev.e2e_settings import DATABASES

DATABASES["default"]["NAME"] += "_empty"
