import os
import re
import secrets
import subprocess
import sys

import environ
from django.conf import settings
from django.utils.module_loading import import_string


def run_deploy_check(**overrides):
    class ExampleEnvironment(environ.Env):
        ENVIRON = {"PATH": os.environ["PATH"], **overrides}

    ExampleEnvironment.read_env(settings.BASE_DIR / ".env.example")
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--tag=security"],
        cwd=settings.BASE_DIR,
        env=ExampleEnvironment.ENVIRON,
        capture_output=True,
        text=True,
    )


def test_example_environment_with_a_secret_passes_the_deploy_check():
    result = run_deploy_check(SECRET_KEY=secrets.token_urlsafe(50))

    # gis.W001 describes the machine's GDAL, not the settings.
    issue_ids = set(re.findall(r"\((\w+\.[WE]\d+)\)", result.stderr)) - {"gis.W001"}
    assert (result.returncode, issue_ids) == (0, set())


def test_example_environment_without_a_secret_is_refused():
    assert "SECRET_KEY must have at least 50 characters, got 0" in run_deploy_check().stderr


def test_every_scheduled_task_exists():
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert [import_string(name).name for name in task_names] == task_names
