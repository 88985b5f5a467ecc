import pytest

from reports.tests.factories import ReportFactory


@pytest.fixture
def report(agency):
    return ReportFactory(agency=agency)
