import json
from urllib.request import Request, urlopen

import pytest
from websockets.sync.client import connect

from accounts.tokens import start_session
from notifications.models import Notification
from notifications.tests.factories import NotificationFactory
from notifications.tests.service_stack import ServiceStack
from reports.tests.factories import ReportFactory
from tests.clients import DEVICE_ID, create_client

# The app gives up on a request after this long.
REQUEST_TIMEOUT_SECONDS = 20
DELIVERY_TIMEOUT_SECONDS = 120


@pytest.fixture
def set_clock():
    """Keeps the real clock, by which the stack's processes check tokens."""


@pytest.fixture
def stack(transactional_db, tmp_path):
    service_stack = ServiceStack(tmp_path)
    try:
        service_stack.start()
        yield service_stack
    finally:
        service_stack.stop()


def post_status(stack, supervisor, report, status):
    request = Request(
        f"http://127.0.0.1:{stack.api_port}/reports/{report.id}/status",
        json.dumps({"status": status}).encode(),
        {
            "Authorization": f"Bearer {start_session(supervisor).access}",
            "Content-Type": "application/json",
            "X-Forwarded-Proto": "https",
        },
    )
    with urlopen(request, timeout=REQUEST_TIMEOUT_SECONDS) as response:
        return json.load(response)["status"]


def receive_message(socket, message_type):
    while True:
        message = json.loads(socket.recv(DELIVERY_TIMEOUT_SECONDS))
        if message["type"] == message_type:
            return message


def test_status_change_during_a_redis_outage_notifies_after_redis_returns(stack, supervisor):
    report = ReportFactory(agency=supervisor.agency, status="assigned")
    create_client(device_id=DEVICE_ID).put(f"/reports/{report.id}/follow", {})

    with connect(f"ws://127.0.0.1:{stack.api_port}/ws", proxy=None) as socket:
        socket.send(json.dumps({"type": "authenticate", "deviceId": DEVICE_ID}))
        receive_message(socket, "ready")
        # These two deliveries show that beat and the API are connected before the outage.
        NotificationFactory(recipient_key=report.follows.get().owner_key)
        receive_message(socket, "notification")
        post_status(stack, supervisor, report, "in_progress")
        receive_message(socket, "notification")

        stack.stop_process("redis")
        status = post_status(stack, supervisor, report, "fixed")
        stack.start_redis()
        message = receive_message(socket, "notification")

    assert status == "fixed"
    assert Notification.objects.get(pk=message["id"]).params["status"] == "fixed"
