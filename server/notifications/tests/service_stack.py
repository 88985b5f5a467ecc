"""The production processes on free loopback ports, with a Redis that a test can stop."""

import os
import socket
import subprocess
import sys
import time
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

START_TIMEOUT_SECONDS = 120


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until_listening(port):
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with socket.socket() as probe:
            if probe.connect_ex(("127.0.0.1", port)) == 0:
                return
        time.sleep(0.1)
    raise TimeoutError(f"Nothing listens on port {port} after {START_TIMEOUT_SECONDS} s")


def build_test_database_url():
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


class ServiceStack:
    def __init__(self, directory):
        self.directory = directory
        self.redis_port = find_free_port()
        self.api_port = find_free_port()
        self.processes = {}

    def start_process(self, name, command):
        environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": build_test_database_url(),
            "REDIS_URL": f"redis://127.0.0.1:{self.redis_port}/0",
        }
        self.processes[name] = subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment)

    def stop_process(self, name):
        process = self.processes.pop(name)
        process.kill()
        process.wait()

    def start_redis(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.redis_port), "--save", ""]
        self.start_process("redis", ["redis-server", *options, "--dir", self.directory])
        wait_until_listening(self.redis_port)

    def start(self):
        self.start_redis()
        celery = [sys.executable, "-m", "celery", "--app", "config"]
        worker_options = ["--pool", "solo", "--without-gossip", "--without-mingle"]
        self.start_process("worker", [*celery, "worker", *worker_options])
        self.start_process("beat", [*celery, "beat", "--schedule", self.directory / "schedule"])
        uvicorn = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
        self.start_process("api", [*uvicorn, "--port", str(self.api_port)])
        wait_until_listening(self.api_port)

    def stop(self):
        for name in list(self.processes):
            self.stop_process(name)
