import pytest

from accounts.tests.factories import AgencyFactory, CitizenFactory, UserFactory
from tests.clients import create_client


@pytest.fixture
def client(db):
    """An anonymous phone."""
    return create_client()


@pytest.fixture
def agency(db):
    return AgencyFactory(name="North City Works")


@pytest.fixture
def citizen(db):
    return CitizenFactory()


@pytest.fixture
def field_user(agency):
    return UserFactory(agency=agency, role="field")


@pytest.fixture
def supervisor(agency):
    return UserFactory(agency=agency, role="supervisor")


@pytest.fixture
def manager(agency):
    return UserFactory(agency=agency, role="manager")
