import pytest

from reports.tests.factories import ReportFactory
from tests.clients import create_client


@pytest.fixture
def supervisor_client(supervisor):
    return create_client(supervisor)


@pytest.fixture
def report(agency):
    return ReportFactory(agency=agency)
