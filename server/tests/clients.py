from rest_framework.test import APIClient

from accounts.tokens import start_session
from core.ids import generate_id

DEVICE_ID = "test-device-id-0123456789abcdef"


def create_client(user=None, *, device_id=None, address="127.0.0.1"):
    """One phone: a JSON client with its own deviceId, signed in when `user` is given."""
    client = APIClient(headers={"deviceId": device_id or generate_id()}, REMOTE_ADDR=address)
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access}")
    return client


def get_error(response):
    return response.status_code, response.json()["code"]


def get_result_ids(response):
    return [result["id"] for result in response.json()["results"]]


def create_racing_clients(user=None, *, device_id=None):
    """Two phones at different addresses, so that neither waits for the other's rate counter."""
    return [
        create_client(user, device_id=device_id, address=address)
        for address in ("192.0.2.1", "192.0.2.2")
    ]
