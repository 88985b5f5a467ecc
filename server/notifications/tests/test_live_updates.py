import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator

from accounts.callers import build_user_key
from accounts.models import User
from accounts.services import deactivate_user, set_password, sign_out
from accounts.tests.factories import UserFactory
from accounts.tokens import start_session
from config.asgi import application
from fieldwork.tests.factories import TaskFactory
from notifications import consumers
from notifications.models import Notification, NotificationType
from notifications.services import create_notifications, publish_change
from notifications.tasks import publish_notifications
from notifications.tests.factories import NotificationFactory
from projects.tests.factories import ContractFactory
from reports.events import publish_report_change
from reports.tests.factories import ReportFactory, post_report
from tests.clients import DEVICE_ID, create_client

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


def run_sync(function, *args, **kwargs):
    return sync_to_async(function)(*args, **kwargs)


@pytest.fixture
async def open_socket():
    sockets = []

    async def connect_socket():
        socket = WebsocketCommunicator(application, "/ws")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        return socket

    yield connect_socket
    for socket in sockets:
        await socket.disconnect()


@pytest.fixture
def authenticate(open_socket):
    async def open_authenticated_socket(user=None, **credentials):
        if user is not None:
            credentials["access"] = (await run_sync(start_session, user)).access
        socket = await open_socket()
        await socket.send_json_to({"type": "authenticate", **credentials})
        assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
        return socket

    return open_authenticated_socket


async def receive_events(socket):
    """Every event so far: a pong is queued behind them in the channel layer."""
    await socket.send_json_to({"type": "ping"})
    events = []
    while (event := await socket.receive_json_from(TIMEOUT_SECONDS)) != {"type": "pong"}:
        events.append(event)
    return events


async def receive_event_ids(socket):
    return [event["id"] for event in await receive_events(socket)]


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


async def test_new_report_reaches_its_agencys_staff_as_an_id(client, field_user, authenticate):
    socket = await authenticate(field_user)

    report_id = (await run_sync(post_report, client)).json()["id"]

    assert await receive_events(socket) == [
        {"type": "change", "entityType": "public_report", "id": report_id}
    ]


async def test_report_does_not_reach_another_agency_or_a_non_follower(agency, authenticate):
    manager_socket = await authenticate(await run_sync(UserFactory, role="manager"))
    device_socket = await authenticate(deviceId=DEVICE_ID)

    await run_sync(publish_report_change, await run_sync(ReportFactory, agency=agency))

    assert await receive_events(manager_socket) == []
    assert await receive_events(device_socket) == []


async def test_unrouted_report_reaches_only_supervisors(supervisor, field_user, authenticate):
    supervisor_socket, field_socket = await authenticate(supervisor), await authenticate(field_user)
    report = await run_sync(ReportFactory)

    await run_sync(publish_report_change, report)

    assert await receive_event_ids(supervisor_socket) == [report.id]
    assert await receive_events(field_socket) == []


async def test_transferred_report_reaches_its_previous_agency(agency, supervisor, authenticate):
    socket = await authenticate(supervisor)
    report = await run_sync(lambda: ReportFactory(agency=UserFactory().agency))

    await run_sync(publish_report_change, report, previous_agency_ids=[agency.id])

    assert await receive_event_ids(socket) == [report.id]


async def test_report_reaches_an_anonymous_follower(authenticate):
    report = await run_sync(ReportFactory)
    await run_sync(create_client(device_id=DEVICE_ID).put, f"/reports/{report.id}/follow", {})
    socket = await authenticate(deviceId=DEVICE_ID)

    await run_sync(publish_report_change, report)

    assert await receive_event_ids(socket) == [report.id]


async def test_contract_does_not_reach_field_staff(agency, supervisor, field_user, authenticate):
    supervisor_socket, field_socket = await authenticate(supervisor), await authenticate(field_user)
    contract = await run_sync(ContractFactory, agency=agency)

    await run_sync(publish_change, contract)

    assert await receive_event_ids(supervisor_socket) == [contract.id]
    assert await receive_events(field_socket) == []


async def test_contractor_receives_only_readable_records(agency, authenticate):
    contractor = await run_sync(UserFactory, agency=agency, is_contractor=True)
    socket = await authenticate(contractor)
    own_task = await run_sync(TaskFactory, agency=agency, assignee=contractor)

    await run_sync(publish_change, await run_sync(TaskFactory, agency=agency))
    await run_sync(publish_change, own_task)

    assert await receive_event_ids(socket) == [own_task.id]


async def test_notification_reaches_only_its_recipient(field_user, supervisor, authenticate):
    field_socket, supervisor_socket = await authenticate(field_user), await authenticate(supervisor)

    await run_sync(
        create_notifications,
        recipient_keys=[build_user_key(field_user.id)],
        type=NotificationType.TASK_ASSIGNED,
        params={"task_id": "task-1", "title": "Clear the drain"},
    )

    notification = await Notification.objects.aget()
    assert await receive_events(field_socket) == [{"type": "notification", "id": notification.id}]
    assert await receive_events(supervisor_socket) == []


async def test_periodic_task_publishes_a_missed_notification_once(citizen, authenticate):
    socket = await authenticate(citizen)
    notification = await run_sync(NotificationFactory, recipient_key=build_user_key(citizen.id))

    await run_sync(publish_notifications)
    await run_sync(publish_notifications)

    assert await receive_event_ids(socket) == [notification.id]


@pytest.mark.parametrize(
    "end_access",
    [
        lambda tokens: sign_out(refresh=tokens.refresh),
        lambda tokens: set_password(user=tokens.user, password="monsoon culvert", actor=None),
        lambda tokens: deactivate_user(user=tokens.user, actor=None),
    ],
    ids=["logout", "password_change", "deactivation"],
)
async def test_ending_access_closes_the_socket(field_user, authenticate, end_access):
    tokens = await run_sync(start_session, field_user)
    socket = await authenticate(access=tokens.access)

    await run_sync(end_access, tokens)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("changes", [{"is_active": False}, {"role": "field"}])
async def test_ping_closes_a_socket_whose_user_lost_access(supervisor, authenticate, changes):
    socket = await authenticate(supervisor)
    await User.objects.filter(pk=supervisor.pk).aupdate(**changes)

    await socket.send_json_to({"type": "ping"})

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    ("text", "close_code"),
    [
        ('{"type": "authenticate", "access": "expired"}', 4401),
        ('{"type": "authenticate", "pushToken": "a-push-token-is-not-a-credential"}', 4400),
        ('{"type": "authenticate", "deviceId": "short"}', 4400),
        ('{"type": "ping"}', 4400),
        ("[]", 4400),
        ("not JSON", 4400),
    ],
)
async def test_invalid_first_message_closes_the_socket(open_socket, text, close_code):
    socket = await open_socket()

    await socket.send_to(text)

    assert await receive_close_code(socket) == close_code


async def test_socket_that_never_authenticates_is_closed(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await open_socket()) == 4408
