from unittest.mock import patch

import pytest
from django.db import connection

from accounts.tests.factories import AgencyFactory, CitizenFactory, UserFactory
from tests.clients import create_client
from tests.flush import build_flush_statements


@pytest.fixture(autouse=True, scope="session")
def _flush_with_delete():
    with patch.object(type(connection.ops), "sql_flush", build_flush_statements):
        yield


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """Every test starts at noon in Dhaka on one date, so none depends on when it runs."""
    time_machine.move_to("2027-01-10T06:00:00Z", tick=True)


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


@pytest.fixture
def citizen_client(citizen):
    return create_client(citizen)


@pytest.fixture
def field_client(field_user):
    return create_client(field_user)


@pytest.fixture
def supervisor_client(supervisor):
    return create_client(supervisor)


@pytest.fixture
def manager_client(manager):
    return create_client(manager)
