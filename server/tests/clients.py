from rest_framework.test import APIClient

from accounts.tokens import start_session
from core.ids import generate_id


def create_client(user=None, *, device_id=None):
    """One phone: a JSON client with its own deviceId, signed in when `user` is given."""
    client = APIClient(headers={"deviceId": device_id or generate_id()})
    client.default_format = "json"
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user).access}")
    return client


def get_error(response):
    return response.status_code, response.json()["code"]


def get_result_ids(response):
    return [result["id"] for result in response.json()["results"]]
