from rest_framework.test import APIClient

from integrations.keys.services import issue_api_key
from integrations.models import ApiKey


def issue_secret(agency, name="Accounts system"):
    return issue_api_key(ApiKey(agency=agency, name=name), actor=None)


def create_key_client(secret):
    return APIClient(headers={"X-API-Key": secret})
